import type { KeyValueStore } from '@fleetlog/sync';
import { delMany, getMany, keys, setMany } from 'idb-keyval';
import { durableStore } from './indexed-db.web';

// In a browser AsyncStorage is localStorage, which is too small for a fleet.
const store = durableStore('fleetlog');

export const deviceStorage: KeyValueStore = {
  keys: () => keys<string>(store),
  getMany: (names) => getMany<string | undefined>(names, store),
  setMany: (entries) => setMany(entries, store),
  removeMany: (names) => delMany(names, store),
};
