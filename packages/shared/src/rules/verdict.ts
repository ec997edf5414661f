import type { Change } from '../model/change';

export const CONFLICT_CODES = ['stale-version', 'qr-taken', 'qr-changed'] as const;
export const REJECTION_CODES = ['invalid', 'forbidden', 'locked', 'deleted', 'missing'] as const;
export type ConflictCode = (typeof CONFLICT_CODES)[number];
export type RejectionCode = (typeof REJECTION_CODES)[number];

/** Who makes an edit, and when. On the server both come from the server, never from a payload. */
export interface Occasion {
  userId: string;
  teamId: string;
  isAdmin: boolean;
  now: string;
}

/** `writes` are the rows to store, in order. `copies` are the rows that explain a refusal. */
export type Verdict = { writes: Change[]; version?: number; copies?: Change[] } & (
  | { status: 'applied' }
  | { status: 'conflict'; code: ConflictCode; detail: string }
  | { status: 'rejected'; code: RejectionCode; detail: string }
);

const REJECTIONS = {
  unitMissing: ['missing', 'The unit does not exist on the server.'],
  unitDeleted: ['deleted', 'The unit was deleted.'],
  unitIncomplete: ['invalid', 'A new unit needs a name and a type.'],
  unitNeedsAdmin: ['forbidden', 'Only an admin can delete or combine units.'],
  mergeIntoItself: ['invalid', 'A unit cannot be combined with itself.'],
  recordMissing: ['missing', 'The record does not exist on the server.'],
  recordDeleted: ['deleted', 'The record was deleted.'],
  recordOfAnother: ['forbidden', 'Only its author or an admin can change this record.'],
  recordLocked: ['locked', 'The record was submitted, so only an admin can change it.'],
  halfPosition: ['invalid', 'A position needs both a latitude and a longitude.'],
  commentExists: ['invalid', 'A comment cannot be changed once it is added.'],
} as const satisfies Record<string, readonly [RejectionCode, string]>;

export const CONFLICTS: Record<ConflictCode, string> = {
  'stale-version': 'Someone else changed this record first.',
  'qr-taken': 'Another unit already has this code.',
  'qr-changed': "Someone else changed this unit's code first.",
};

export function rejected(reason: keyof typeof REJECTIONS): Verdict {
  const [code, detail] = REJECTIONS[reason];
  return { status: 'rejected', code, detail, writes: [] };
}

export function invalid(detail: string): Verdict {
  return { status: 'rejected', code: 'invalid', detail, writes: [] };
}

export function conflict(code: ConflictCode, copies: Change[], writes: Change[] = []): Verdict {
  return { status: 'conflict', code, detail: CONFLICTS[code], copies, writes };
}

export function applied(writes: Change[]): Verdict {
  return { status: 'applied', writes };
}
