import type { Kysely } from 'kysely';

export interface Tables {
  users: {
    id: string;
    email: string;
    display_name: string;
    password_hash: string;
    team_id: string | null;
    is_admin: 0 | 1;
    created_at: string;
  };
  sessions: { token_hash: string; user_id: string; created_at: string };
  reset_tokens: { token_hash: string; user_id: string; expires_at: string };
  /** `position` and `stamp` are those of the team's latest commit. */
  teams: {
    id: string;
    key: number;
    name: string;
    invite_code: string;
    created_at: string;
    position: number;
    stamp: string;
  };
  /** A random stamp tells a commit from one that reached the same position in another history. */
  commits: { team_id: string; position: number; stamp: string };
  /** The latest state of each row that phones pull. */
  entries: {
    team_key: number;
    kind: number;
    id: string;
    lane: number;
    position: number;
    /** A live unit's code, as a JSON string. */
    code: string | null;
    /** A live record's unit, or a comment's record. */
    parent_id: string | null;
    /** The ends of the ids of the files that a live record awaits. */
    awaited: string | null;
    bytes: number;
    /** `{entity, data}` as JSON, exactly as a pull sends it. */
    change: string;
  };
  receipts: { team_key: number; item_id: string; outcome: string };
  files: {
    team_id: string;
    id: string;
    owner_id: string;
    mime_type: string;
    size_bytes: number;
    /** How many bytes are safely on disk. */
    received_bytes: number;
  };
  share_links: { token_hash: string; team_id: string; record_id: string; expires_at: string };
}

/** The database, or a transaction on it. */
export type Database = Kysely<Tables>;
