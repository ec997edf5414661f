import { sql, type Kysely, type Migration } from 'kysely';

const STATEMENTS = [
  sql`create table teams (
    id text not null primary key,
    key bigint not null unique,
    name text not null,
    invite_code text not null unique,
    created_at text not null,
    position bigint not null,
    stamp text not null
  )`,
  sql`create table users (
    id text not null primary key,
    email text not null unique,
    display_name text not null,
    password_hash text not null,
    team_id text references teams (id),
    is_admin smallint not null,
    created_at text not null
  )`,
  sql`create index users_by_team on users (team_id)`,
  sql`create table sessions (
    token_hash text not null primary key,
    user_id text not null references users (id),
    created_at text not null
  )`,
  sql`create index sessions_by_user on sessions (user_id)`,
  sql`create table reset_tokens (
    token_hash text not null primary key,
    user_id text not null references users (id),
    expires_at text not null
  )`,
  sql`create table commits (
    team_id text not null,
    position bigint not null,
    stamp text not null,
    primary key (team_id, position)
  )`,
  sql`create table entries (
    team_key bigint not null,
    kind smallint not null,
    id text not null,
    lane smallint not null,
    position bigint not null,
    code text,
    parent_id text,
    awaited text,
    bytes integer not null,
    change text not null,
    primary key (team_key, kind, id)
  )`,
  sql`create unique index one_holder_per_code on entries (team_key, code) where code is not null`,
  // These two grow at one end only, so a push dirties a few of their pages and not one for each row.
  // The rare search by parent or by awaited file reads through the index instead.
  sql`create index entries_in_pull_order on entries (team_key, lane, position, bytes, parent_id)`,
  sql`create index entries_awaiting_files on entries (team_key, lane, position, awaited) where awaited is not null`,
  sql`create table receipts (
    team_key bigint not null,
    item_id text not null,
    outcome text not null,
    primary key (team_key, item_id)
  )`,
  sql`create table files (
    team_id text not null,
    id text not null,
    owner_id text not null references users (id),
    mime_type text not null,
    size_bytes integer not null,
    received_bytes integer not null,
    primary key (team_id, id)
  )`,
  sql`create table share_links (
    token_hash text not null primary key,
    team_id text not null,
    record_id text not null,
    expires_at text not null
  )`,
];

export const format1: Migration = {
  async up(database: Kysely<unknown>): Promise<void> {
    for (const statement of STATEMENTS) await statement.execute(database);
  },
};
