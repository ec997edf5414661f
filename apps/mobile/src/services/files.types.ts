import type { Media } from '@fleetlog/shared';
import type { FileSource, FileStore, TeamUser } from '@fleetlog/sync';

/** A Wi-Fi sign-in page answers every address, and must not be kept as a picture. */
export const NOT_THE_FILE = 'Something other than the server answered.';

/** A file that is not in the store. On a phone its `Blob` is an expo-file-system `File` in the cache. */
export interface LooseFile {
  file: Blob;
  mimeType: string;
}

/** What an image or a video player loads. */
export interface FileAddress {
  uri: string;
  /** Only for a video that is streamed from the server. */
  headers?: Record<string, string>;
  release?: () => void;
}

export interface MediaFiles extends FileStore {
  /** Moves the file into permanent storage. */
  keep(id: string, loose: LooseFile): Promise<void>;
  addressOf(id: string): Promise<FileAddress | undefined>;
  /** A picture as a `data:` address, the only kind that iOS prints. */
  inline(id: string): Promise<string | undefined>;
  /** Fetches a full file into room that the system may take back. */
  borrow(media: Pick<Media, 'id' | 'kind'>, source: FileSource, signal: AbortSignal): Promise<FileAddress>;
}

export type OpenMediaFiles = (user: TeamUser) => MediaFiles;
