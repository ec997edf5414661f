import type { Edit, Ledger, RejectionCode } from '@fleetlog/shared';

export interface Refusal {
  code: RejectionCode | 'server-restored';
  detail: string;
}

export interface OutboxItem {
  edit: Edit;
  position: number;
  savedAt: string;
  /** The rows and codes that it changes. */
  changes: string[];
  /** The rows that it hangs from. */
  parents: string[];
  /** The unconfirmed edit of the same record that this one started from. */
  after?: string;
  /** Set aside until the user decides what becomes of it. */
  refusal?: Refusal;
  /** After a restore: this record edit takes in every copy that the server stamped up to this time. */
  knownUpTo?: string;
  /** After a restore: a teammate's unit, listed only because this user's records hang from it. */
  isTeammatesUnit?: boolean;
}

export type RecordEdit = Extract<Edit, { entity: 'installation'; op: 'upsert' }>;
export type RecordItem = OutboxItem & { edit: RecordEdit };

type WithoutId<Variant> = Variant extends Edit ? Omit<Variant, 'id'> : never;
export type Intent = WithoutId<Edit>;

export function isRecordItem(item: OutboxItem): item is RecordItem {
  return item.edit.entity === 'installation' && item.edit.op === 'upsert';
}

function present(...keys: (string | null | undefined)[]): string[] {
  return [...new Set(keys.filter((key) => typeof key === 'string'))];
}

function codeKeys(...values: (string | null | undefined)[]): string[] {
  return present(...values).map((value) => `code:${value}`);
}

/** What an edit touches, read from the rows as they stand just before it. */
export function reachOf(edit: Edit, ledger: Ledger): Pick<OutboxItem, 'changes' | 'parents'> {
  const { entityId } = edit;
  if (edit.entity === 'comment') {
    const recordId = edit.payload.installationId;
    return { changes: [entityId], parents: present(recordId, ledger.records.get(recordId)?.equipmentId) };
  }
  if (edit.entity === 'installation') {
    const destination = edit.op === 'upsert' ? edit.payload.equipmentId : undefined;
    return { changes: [entityId], parents: present(ledger.records.get(entityId)?.equipmentId, destination) };
  }
  if (edit.op === 'delete') {
    const freedCode = codeKeys(ledger.units.get(entityId)?.qrValue);
    return { changes: [entityId, ...freedCode], parents: present(edit.payload?.mergeInto) };
  }
  const { qrValue, qrWas, qrTakenFrom } = edit.payload;
  return { changes: [...present(entityId, qrTakenFrom), ...codeKeys(qrValue, qrWas)], parents: [] };
}

/** The same content, starting from another version of the record. */
export function startingFrom(item: RecordItem, version: number): RecordItem {
  return { ...item, edit: { ...item.edit, version }, after: undefined };
}

/** A record edit and every later one built on it. The `latest` hold all that the user still meant to keep. */
export function lineageOf(root: RecordItem, items: readonly OutboxItem[]): { all: RecordItem[]; latest: RecordItem[] } {
  const all = [root];
  for (const item of items) {
    if (item.after && isRecordItem(item) && all.some(({ edit }) => edit.id === item.after)) all.push(item);
  }
  return { all, latest: all.filter(({ edit }) => !all.some(({ after }) => after === edit.id)) };
}
