import { del, get, keys, set } from 'idb-keyval';
import type { OpenMediaFiles } from './files.types';
import { durableStore } from './indexed-db.web';

export const openMediaFiles: OpenMediaFiles = ({ teamId, id: userId }) => {
  const store = durableStore(`fleetlog-media/${teamId}/${userId}`);
  return {
    ids: () => keys<string>(store),
    sizeOf: async (id) => (await get<Blob>(id, store))?.size,
    async read(id, offset, length) {
      const file = await get<Blob>(id, store);
      if (!file) throw new Error('The file is missing on this device.');
      return file.slice(offset, offset + length).arrayBuffer();
    },
    async download(id, { url, headers }) {
      const response = await fetch(url, { headers });
      if (!response.ok) throw new Error(`The server answered with error ${response.status}.`);
      await set(id, await response.blob(), store);
    },
    remove: (id) => del(id, store),
  };
};
