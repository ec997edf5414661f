import { fileIdsOf, type Installation, type OpenUpload } from '@fleetlog/shared';
import { isRecordItem } from '../outbox/item';
import type { FileStore } from '../ports';
import type { Replica } from '../replica';
import type { Disk } from '../storage/disk';

/** An original outlives its upload by this long, so that it can be sent again to a server restored from a backup. */
const KEEP_ORIGINALS_MS = 14 * 24 * 60 * 60 * 1000;

export interface NewCapture extends OpenUpload {
  isSmallPicture: boolean;
}

export interface Capture extends NewCapture {
  keptAt: string;
}

/** The files made on this device. Whether one needs uploading is read from the records that await it. */
export class Captures {
  private readonly byId = new Map<string, Capture>();

  constructor(
    private readonly disk: Disk,
    private readonly files: FileStore,
    private readonly replica: Replica,
  ) {}

  async load(): Promise<void> {
    const stored = await this.disk.readMany<Capture>(this.disk.foundUnder(this.disk.keys.captures));
    for (const capture of stored) this.byId.set(capture.id, capture);
  }

  async add(files: NewCapture[]): Promise<void> {
    const captures = files.map((file) => ({ ...file, keptAt: this.replica.ports.clock.now() }));
    await this.disk.save(captures.map((capture) => [this.disk.keys.captures + capture.id, capture]));
    for (const capture of captures) this.byId.set(capture.id, capture);
  }

  awaited(): Capture[] {
    return [...this.byId.values()].filter(
      ({ id }) => this.isListedAsAwaited(id) && this.recordsAwaiting(id).length > 0,
    );
  }

  /** The server's own copy of a record says that it lacks this file. */
  isAwaitedByServer(fileId: string): boolean {
    const copies = this.recordsAwaiting(fileId).map(({ id }) => this.replica.overlay.confirmed('installation', id));
    return copies.some((copy) => copy?.awaitedFiles.includes(fileId));
  }

  /** Some record that awaits this file needs nothing more from this device. */
  isLastOfItsRecord(fileId: string, uploaded: ReadonlySet<string>): boolean {
    const isDone = (id: string): boolean => uploaded.has(id) || !this.byId.has(id);
    return this.recordsAwaiting(fileId).some(({ awaitedFiles }) => awaitedFiles.every(isDone));
  }

  /** Frees the room of old originals. Only after a whole pull is it known that nothing awaits them. */
  async sweep(): Promise<void> {
    const { outbox, ports, openRecords } = this.replica;
    const oldest = Date.parse(ports.clock.now()) - KEEP_ORIGINALS_MS;
    const old = [...this.byId.values()].filter(({ keptAt }) => Date.parse(keptAt) < oldest);
    if (old.length === 0 || openRecords.length > 0) return;

    const unconfirmed = outbox
      .items()
      .filter(isRecordItem)
      .flatMap(({ edit }) => fileIdsOf(edit.payload));
    const needed = new Set(unconfirmed);
    const spent = old.filter(({ id }) => !needed.has(id) && !this.isListedAsAwaited(id));
    for (const { id } of spent) this.byId.delete(id);
    for (const { id, isSmallPicture } of spent) if (!isSmallPicture) await this.files.remove(id);
    await this.disk.remove(spent.map(({ id }) => this.disk.keys.captures + id));
  }

  /** Deleted records count: a teammate's refused edit, saved to another unit, brings their files back. */
  private isListedAsAwaited(fileId: string): boolean {
    return this.replica.ledger.recordsByAwaitedFile.countUnder(fileId) > 0;
  }

  private recordsAwaiting(fileId: string): Installation[] {
    return this.replica.ledger.recordsByAwaitedFile.rowsUnder(fileId).filter(({ deletedAt }) => !deletedAt);
  }
}
