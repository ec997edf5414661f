import type { FileSource } from '@fleetlog/sync';
import { del, get, keys, set } from 'idb-keyval';
import { NOT_THE_FILE, type FileAddress, type OpenMediaFiles } from './files.types';
import { durableStore } from './indexed-db.web';

async function fetchFile({ url, headers }: FileSource, signal?: AbortSignal): Promise<Blob> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) throw new Error(`The server answered with error ${response.status}.`);
  const file = await response.blob();
  if (file.type.startsWith('text/')) throw new Error(NOT_THE_FILE);
  return file;
}

function addressFor(file: Blob): FileAddress {
  const uri = URL.createObjectURL(file);
  return { uri, release: () => URL.revokeObjectURL(uri) };
}

function asDataAddress(file: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('The file cannot be read.'));
    reader.readAsDataURL(file);
  });
}

export const openMediaFiles: OpenMediaFiles = ({ teamId, id: userId }) => {
  const store = durableStore(`fleetlog-media/${teamId}/${userId}`);
  const find = (id: string): Promise<Blob | undefined> => get<Blob>(id, store);
  return {
    ids: () => keys<string>(store),
    sizeOf: async (id) => (await find(id))?.size,
    async read(id, offset, length) {
      const file = await find(id);
      if (!file) throw new Error('The file is missing on this device.');
      return file.slice(offset, offset + length).arrayBuffer();
    },
    download: async (id, source) => set(id, await fetchFile(source), store),
    remove: (id) => del(id, store),
    async keep(id, { file, mimeType }) {
      // A browser may store a picked file as a mere pointer to the user's own copy.
      const bytes = file instanceof File ? await new Response(file.stream()).blob() : file;
      await set(id, new Blob([bytes], { type: mimeType }), store);
    },
    addressOf: (id) => find(id).then((file) => file && addressFor(file)),
    inline: (id) => find(id).then((file) => file && asDataAddress(file)),
    // A browser's player cannot send the session's header, so a video too is fetched whole.
    borrow: async (_media, source, signal) => addressFor(await fetchFile(source, signal)),
  };
};
