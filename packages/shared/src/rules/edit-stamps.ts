import type { Occasion } from './verdict';

export interface EditStamps {
  updatedAt: string;
  updatedBy: string;
  earlierEdits?: Record<string, string>;
}

/** A row that only one person ever edits, as most are, carries no `earlierEdits`. */
export function nextStamps(former: EditStamps | undefined, { now, userId }: Occasion): EditStamps {
  const stamps: EditStamps = { updatedAt: now, updatedBy: userId };
  if (former?.earlierEdits) stamps.earlierEdits = former.earlierEdits;
  if (former && former.updatedBy !== userId) {
    stamps.earlierEdits = { ...former.earlierEdits, [former.updatedBy]: former.updatedAt };
  }
  return stamps;
}

export function touched<Row extends EditStamps>(row: Row, occasion: Occasion): Row {
  return { ...row, ...nextStamps(row, occasion) };
}

/** When this user last changed the row, by the server's clock. */
export function lastEditBy(row: EditStamps | undefined, userId: string): string | undefined {
  return row?.updatedBy === userId ? row.updatedAt : row?.earlierEdits?.[userId];
}
