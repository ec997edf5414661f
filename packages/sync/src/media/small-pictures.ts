import { mediaOf, type Change } from '@fleetlog/shared';
import type { EnginePorts } from '../ports';
import { Rerunnable } from '../turns';

const PARALLEL_DOWNLOADS = 4;
const TRIES = 3;

/** Keeps every record's small pictures on the device, so that history and PDFs work with no signal. */
export class SmallPictures {
  private readonly runs = new Rerunnable(() => this.downloadWanted());
  private readonly unread: Change[][] = [];
  private readonly downloads = new Map<string, Promise<void>>();
  private wanted: { id: string; tries: number }[] = [];
  /** On the device, or already in `wanted`. */
  private known?: Set<string>;
  private isStopped = false;

  constructor(private readonly ports: Pick<EnginePorts, 'api' | 'files'>) {}

  note(changes: Change[]): void {
    this.unread.push(changes);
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
    const known = (this.known ??= new Set(await this.ports.files.ids()));
    for (const { entity, data } of this.unread.splice(0).flat()) {
      if (entity !== 'installation' || data.deletedAt) continue;
      for (const { thumbnailId: id } of mediaOf(data)) {
        if (!id || known.has(id) || data.awaitedFiles.includes(id)) continue;
        known.add(id);
        this.wanted.push({ id, tries: 0 });
      }
    }
    const failed = await Promise.all(Array.from({ length: PARALLEL_DOWNLOADS }, () => this.downloadUntilOneFails()));
    for (const picture of failed.flat()) {
      // One that is given up is wanted again with the next copy of its record, or the next app start.
      if (picture.tries < TRIES) this.wanted.unshift(picture);
      else known.delete(picture.id);
    }
  }

  /** Newest first. Stopping at a failure keeps a lost signal from running through the whole list. */
  private async downloadUntilOneFails(): Promise<SmallPictures['wanted']> {
    for (let next = this.wanted.pop(); next && !this.isStopped; next = this.wanted.pop()) {
      if (!(await this.ensure(next.id))) return [{ id: next.id, tries: next.tries + 1 }];
    }
    return [];
  }
}
