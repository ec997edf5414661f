import type { FileSource } from '@fleetlog/sync';
import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';
import { NOT_THE_FILE, type OpenMediaFiles } from './files.types';

/** iOS chooses its decoder by a file's extension. Small pictures are by far the most, so theirs is tried first. */
const EXTENSIONS = ['jpg', 'mp4', 'mov'] as const;

function extensionFor(mimeType: string): (typeof EXTENSIONS)[number] {
  if (mimeType.startsWith('image/')) return 'jpg';
  return mimeType === 'video/quicktime' ? 'mov' : 'mp4';
}

/** `File.slice` would read the whole file. */
function readPart(file: File, offset: number, length: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = offset;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

/** Android writes straight to the file that it is given, and leaves half of one there when the signal drops. */
async function downloadWhole({ url, headers }: FileSource, target: File, signal?: AbortSignal): Promise<void> {
  const partial = new File(Paths.cache, randomUUID());
  try {
    const whole = await File.downloadFileAsync(url, partial, { headers, signal });
    if (/^\s*</.test(String.fromCharCode(...readPart(whole, 0, 64)))) throw new Error(NOT_THE_FILE);
    await whole.move(target, { overwrite: true });
  } finally {
    if (partial.exists) partial.delete();
  }
}

/** No path is ever stored, since iOS moves the app's folder at each update. */
export const openMediaFiles: OpenMediaFiles = ({ teamId, id: userId }) => {
  const kept = new Directory(Paths.document, 'media', teamId, userId);
  const borrowed = new Directory(Paths.cache, 'media', teamId, userId);
  kept.create({ intermediates: true, idempotent: true });

  function find(id: string): File | undefined {
    for (const extension of EXTENSIONS) {
      const file = new File(kept, `${id}.${extension}`);
      if (file.exists) return file;
    }
    return undefined;
  }

  return {
    // `Directory.list` would block the screen while it made a native object for each of a fleet's pictures.
    ids: async () => (await readDirectoryAsync(kept.uri)).map((name) => name.slice(0, name.lastIndexOf('.'))),
    sizeOf: (id) => Promise.resolve(find(id)?.size),
    read(id, offset, length) {
      const file = find(id);
      if (!file) return Promise.reject(new Error('The file is missing on this device.'));
      // A copy, because a view's whole buffer is what gets sent.
      return Promise.resolve(readPart(file, offset, length).slice().buffer);
    },
    download: (id, source) => downloadWhole(source, new File(kept, `${id}.jpg`)),
    remove: (id) => Promise.resolve(find(id)?.delete()),
    keep: (id, { file, mimeType }) => (file as File).move(new File(kept, `${id}.${extensionFor(mimeType)}`)),
    addressOf(id) {
      const file = find(id);
      return Promise.resolve(file && { uri: file.uri });
    },
    async inline(id) {
      const file = find(id);
      return file && `data:image/jpeg;base64,${await file.base64()}`;
    },
    async borrow({ id, kind }, source, signal) {
      // The player starts on the first bytes, and has a cache of its own.
      if (kind === 'video') return { uri: source.url, headers: source.headers };
      borrowed.create({ intermediates: true, idempotent: true });
      const photo = new File(borrowed, `${id}.jpg`);
      if (!photo.exists) await downloadWhole(source, photo, signal);
      return { uri: photo.uri };
    },
  };
};
