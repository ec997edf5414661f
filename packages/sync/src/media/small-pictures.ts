import { mediaOf, type Change, type Installation } from '@fleetlog/shared';
import type { EnginePorts } from '../ports';
import { Rerunnable } from '../turns';

const PARALLEL_DOWNLOADS = 4;

function heldPicturesOf(record: Installation | undefined): string[] {
  const ids: string[] = [];
  if (!record || record.deletedAt) return ids;
  for (const { thumbnailId: id } of mediaOf(record)) if (id && !record.awaitedFiles.includes(id)) ids.push(id);
  return ids;
}

/** Keeps every record's small pictures on the device, so that history and PDFs work with no signal. */
export class SmallPictures {
  private readonly runs = new Rerunnable(() => this.downloadWanted());
  private readonly downloads = new Map<string, Promise<void>>();
  /** The records that may lack a picture here, oldest first. */
  private readonly unchecked = new Set<string>();
  private readonly failed = new Set<string>();
  private onDevice?: Set<string>;
  private isStopped = false;

  constructor(
    private readonly ports: Pick<EnginePorts, 'api' | 'files'>,
    private readonly serverCopyOf: (recordId: string) => Installation | undefined,
  ) {}

  note(changes: Change[]): void {
    for (const { entity, data } of changes) if (entity === 'installation') this.unchecked.add(data.id);
  }

  /** A picture that cannot be fetched now is tried again after the next sync. */
  run(): Promise<void> {
    return this.runs.run().catch(() => undefined);
  }

  stop(): void {
    this.isStopped = true;
  }

  /** Fetches one picture ahead of its turn. Resolves to whether it is on the device. */
  async ensure(id: string): Promise<boolean> {
    return (await this.ports.files.sizeOf(id)) !== undefined || this.download(id);
  }

  private async download(id: string): Promise<boolean> {
    const { api, files } = this.ports;
    const download = this.downloads.get(id) ?? files.download(id, api.fileSource(id));
    this.downloads.set(id, download);
    try {
      await download;
      return true;
    } catch {
      return false;
    } finally {
      this.downloads.delete(id);
    }
  }

  private async downloadWanted(): Promise<void> {
    const onDevice = (this.onDevice ??= new Set(await this.ports.files.ids()));
    const missing = new Set<string>();
    for (const recordId of this.unchecked) {
      const lacking = heldPicturesOf(this.serverCopyOf(recordId)).filter((id) => !onDevice.has(id));
      for (const id of lacking) missing.add(id);
      if (lacking.length === 0) this.unchecked.delete(recordId);
    }

    // Taken from the end: the newest first, and last those that failed before, so that they block no others.
    const retries = [...this.failed].filter((id) => missing.delete(id));
    const queue = [...retries.reverse(), ...missing];
    const downloadUntilOneFails = async (): Promise<void> => {
      for (let id = queue.pop(); id && !this.isStopped; id = queue.pop()) {
        this.failed.delete(id);
        // Stopping keeps a lost signal from running through the whole queue.
        if (!(await this.ensure(id))) return void this.failed.add(id);
        onDevice.add(id);
      }
    };
    await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, downloadUntilOneFails));
  }
}
