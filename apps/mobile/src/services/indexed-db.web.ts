import { createStore, type UseStore } from 'idb-keyval';

/** By default a browser reports a write as done before it reaches the disk. */
export function durableStore(name: string): UseStore {
  const withStore = createStore(name, 'values');
  return (mode, callback) =>
    withStore('readonly', ({ transaction: { db } }) =>
      callback(db.transaction('values', mode, { durability: 'strict' }).objectStore('values')),
    );
}
