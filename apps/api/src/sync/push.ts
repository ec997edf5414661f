import {
  describeIssues,
  editSchema,
  fileIdsOf,
  idSchema,
  judgeEdit,
  type Change,
  type Edit,
  type PushAnswer,
  type PushResult,
} from '@fleetlog/shared';
import { z } from 'zod';
import type { Membership } from '../accounts/sessions';
import type { Database } from '../database/tables';
import { wholeFilesAmong } from '../media/files';
import { readMark, writeMark } from './cursor';
import { Entries } from './entries';
import { requireInHistory, writeAsMember } from './history';
import { loadLedger } from './load-ledger';
import { findReceipts, receiptFor, resultOf, storeReceipts, type Receipt } from './receipts';

/** `id` is as the client spelled it, and `key` is its receipt's. An item that is not an edit has a `fault`. */
interface Item {
  id: string;
  key: string;
  edit?: Edit;
  fault?: string;
}

const compiledEditSchema = z.compile(editSchema, { strict: true });

function readItem(sent: unknown): Item {
  const id = sent instanceof Object && 'id' in sent && typeof sent.id === 'string' ? sent.id : '';
  const { data: edit, error } = compiledEditSchema.safeParse(sent);
  if (edit) return { id, key: edit.id, edit };
  return { id, key: idSchema.safeParse(id).data ?? '', fault: describeIssues(error.issues) };
}

/** Judges the items in order, in memory, and stores all that they wrote in one commit. */
export function push(
  database: Database,
  membership: Membership,
  request: { items: unknown[]; seen?: string },
): Promise<PushAnswer> {
  const { teamId } = membership;
  const seen = request.seen ? readMark(request.seen) : undefined;
  const items = request.items.map(readItem);
  const keys = items.map(({ key }) => key);

  return writeAsMember(database, membership, async (history, occasion) => {
    const { transaction } = history;
    if (seen) await requireInHistory(transaction, teamId, history.team, seen);

    const earlier = await findReceipts(transaction, teamId, keys);
    const edits = items.flatMap(({ key, edit }) => (edit && !earlier.has(key) ? edit : []));
    const ledger = await loadLedger(new Entries(transaction, teamId), edits, earlier.values());
    const fileIds = edits.flatMap((edit) =>
      edit.entity === 'installation' && edit.op === 'upsert' ? fileIdsOf(edit.payload) : [],
    );
    const heldFiles = await wholeFilesAmong(transaction, teamId, fileIds);

    const issued = new Map<string, Receipt>();
    const writes: Change[] = [];
    const results = items.map(({ id, key, edit, fault }): PushResult => {
      const repeated = earlier.get(key) ?? issued.get(key);
      if (repeated) return resultOf(id, repeated, ledger);
      if (!edit) return { id, status: 'rejected', code: 'invalid', detail: fault };

      const verdict = judgeEdit(ledger, edit, occasion, heldFiles);
      if (verdict.status === 'rejected') {
        return { id, status: 'rejected', code: verdict.code, detail: verdict.detail, changes: verdict.copies };
      }
      for (const change of verdict.writes) {
        ledger.put(change);
        writes.push(change);
      }
      const receipt = receiptFor(verdict);
      issued.set(key, receipt);
      return resultOf(id, receipt, ledger);
    });

    await history.append(writes);
    await storeReceipts(transaction, teamId, issued);
    return { results, mark: writeMark(history.team) };
  });
}
