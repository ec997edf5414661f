import type { Change } from '../model/change';
import type { CommentPayload } from '../model/comment';
import { fileIdsOf, type Installation, type RecordContent } from '../model/installation';
import { nextStamps, touched } from './edit-stamps';
import type { Ledger } from './ledger';
import { submitObstacles } from './submit-rules';
import { applied, conflict, invalid, rejected, type Occasion, type Verdict } from './verdict';

type Editor = Pick<Occasion, 'userId' | 'isAdmin'>;

/** Editing, moving and deleting a record all take this one right. */
export function mayChangeRecord(record: Installation, { userId, isAdmin }: Editor): boolean {
  return isAdmin || (record.authorId === userId && record.status === 'draft');
}

function recordChange(data: Installation): Change {
  return { entity: 'installation', data };
}

function withoutRight(record: Installation, editor: Editor): Verdict {
  if (record.authorId !== editor.userId) return rejected('recordOfAnother');
  return { ...rejected('recordLocked'), copies: [recordChange(record)] };
}

function statusFor(submitRequested: boolean, awaitedFiles: string[]): Installation['status'] {
  return submitRequested && awaitedFiles.length === 0 ? 'submitted' : 'draft';
}

/** A file's arrival is no edit: it can complete a submission, and leaves the version alone. */
export function withFileArrived(record: Installation, fileId: string): Installation {
  const awaitedFiles = record.awaitedFiles.filter((id) => id !== fileId);
  return { ...record, awaitedFiles, status: statusFor(record.submitRequested, awaitedFiles) };
}

function filesToAwait(content: RecordContent, current: Installation | undefined, held: ReadonlySet<string>): string[] {
  const arrivedEarlier = current ? fileIdsOf(current).filter((id) => !current.awaitedFiles.includes(id)) : [];
  return [...new Set(fileIdsOf(content))].filter((id) => !held.has(id) && !arrivedEarlier.includes(id));
}

export function judgeRecordEdit(
  ledger: Ledger,
  { entityId: id, payload: content, version }: { entityId: string; payload: RecordContent; version: number },
  occasion: Occasion,
  heldFiles: ReadonlySet<string>,
): Verdict {
  const current = ledger.records.get(id);
  if (current) {
    if (current.deletedAt) return rejected('recordDeleted');
    if (!mayChangeRecord(current, occasion)) return withoutRight(current, occasion);
    if (version !== current.version) {
      return { ...conflict('stale-version', [recordChange(current)]), version: current.version };
    }
  }

  const unit = ledger.survivorOf(content.equipmentId);
  if (!unit) return rejected('unitMissing');
  if (unit.deletedAt) return rejected('unitDeleted');
  if (!current && version !== 0) return rejected('recordMissing');
  if ((content.latitude === null) !== (content.longitude === null)) return rejected('halfPosition');
  const obstacles = content.submitRequested ? submitObstacles(content, occasion.now) : [];
  if (obstacles.length > 0) return invalid(obstacles.map(({ message }) => message).join(' '));

  const awaitedFiles = filesToAwait(content, current, heldFiles);
  const record: Installation = {
    id,
    ...content,
    equipmentId: unit.id,
    teamId: occasion.teamId,
    authorId: current?.authorId ?? occasion.userId,
    status: statusFor(content.submitRequested, awaitedFiles),
    awaitedFiles,
    version: version + 1,
    createdAt: current?.createdAt ?? occasion.now,
    deletedAt: null,
    ...nextStamps(current, occasion),
  };
  return { status: 'applied', writes: [recordChange(record)], version: record.version };
}

export function judgeRecordDeletion(ledger: Ledger, id: string, occasion: Occasion): Verdict {
  const record = ledger.records.get(id);
  if (!record) return rejected('recordMissing');
  if (record.deletedAt) return applied([]);
  if (!mayChangeRecord(record, occasion)) return withoutRight(record, occasion);
  return applied([recordChange(touched({ ...record, deletedAt: occasion.now }, occasion))]);
}

export function judgeComment(ledger: Ledger, id: string, payload: CommentPayload, occasion: Occasion): Verdict {
  const record = ledger.records.get(payload.installationId);
  const existing = ledger.comments.get(id);
  if (existing) {
    return existing.authorId === occasion.userId && existing.body === payload.body
      ? applied([])
      : rejected('commentExists');
  }
  if (!record) return rejected('recordMissing');
  if (record.deletedAt) return rejected('recordDeleted');
  const { teamId, userId: authorId, now: createdAt } = occasion;
  return applied([{ entity: 'comment', data: { id, ...payload, teamId, authorId, createdAt } }]);
}
