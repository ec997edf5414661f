import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { OpenMediaFiles } from './files.types';

export const openMediaFiles: OpenMediaFiles = ({ teamId, id: userId }) => {
  const folder = new Directory(Paths.document, 'media', teamId, userId);
  folder.create({ intermediates: true, idempotent: true });
  const fileOf = (id: string): File => new File(folder, id);

  return {
    ids: () => Promise.resolve(folder.list().map(({ name }) => name)),
    sizeOf: (id) => Promise.resolve(fileOf(id).exists ? fileOf(id).size : undefined),
    read(id, offset, length) {
      const handle = fileOf(id).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return Promise.resolve(handle.readBytes(length).slice().buffer);
      } finally {
        handle.close();
      }
    },
    async download(id, { url, headers }) {
      const partial = await File.downloadFileAsync(url, new File(Paths.cache, id), { headers, idempotent: true });
      await partial.move(fileOf(id), { overwrite: true });
    },
    remove: (id) => Promise.resolve(fileOf(id).exists ? fileOf(id).delete() : undefined),
  };
};
