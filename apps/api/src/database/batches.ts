/** Keeps a statement on the widest table under SQLite's limit of 32,766 parameters. */
const BATCH = 2000;

/** Runs a statement for each batch of `values`, and for none if there are none. */
export async function inBatches<Value, Row>(
  values: Iterable<Value>,
  run: (batch: Value[]) => Promise<Row[]>,
): Promise<Row[]> {
  const all = [...values];
  const results: Row[][] = [];
  for (let start = 0; start < all.length; start += BATCH) results.push(await run(all.slice(start, start + BATCH)));
  return results.flat();
}
