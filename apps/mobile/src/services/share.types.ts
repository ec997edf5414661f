export type FileKind = 'pdf' | 'png';

export interface OutgoingFile {
  uri: string;
  name: string;
  kind: FileKind;
}

/** Opens the phone's share sheet. A browser downloads the file. */
export type ShareFile = (file: OutgoingFile) => Promise<void>;
