import { randomBytes } from 'node:crypto';
import { expect } from 'vitest';
import { ids, saveRecord, submission } from './items';

const CHUNK_BYTES = 64 * 1024;

/** A phone that submits one record with a photo after another, and remembers what the server acknowledged. */
export class Installer {
  jobs = [];

  constructor(
    private caller,
    private unit,
  ) {}

  /** One call's worth of work. After a failure, the next step picks up where this one stopped. */
  async step() {
    if (this.isIdle) {
      const [record, photo] = ids(2);
      const item = saveRecord(record, this.unit, submission(photo));
      this.jobs.push({ record, photo, item, file: randomBytes(2.5 * CHUNK_BYTES), isSaved: false, sentBytes: 0 });
    }
    const job = this.jobs.at(-1);
    if (job.isSaved) return this.sendChunk(job);
    expect(await this.caller.push(job.item)).toMatchObject([{ status: 'applied', version: 1 }]);
    job.isSaved = true;
  }

  get isIdle() {
    const job = this.jobs.at(-1);
    return !job || job.sentBytes === job.file.length;
  }

  private async sendChunk(job) {
    const { photo, file } = job;
    await this.caller.open(photo, file.length);
    const offset = await this.caller.offsetOf(photo);
    expect(offset).toBeGreaterThanOrEqual(job.sentBytes);
    const end = Math.min(offset + CHUNK_BYTES, file.length);
    if (offset < end) expect((await this.caller.sendRange(photo, file, offset, end)).status).toBe(204);
    job.sentBytes = end;
  }
}

/** A phone that only ever follows its cursor. */
export class Reader {
  rows = {};
  private cursor = '';

  constructor(private caller) {}

  async step() {
    const { changes, cursor } = await this.caller.pull(this.cursor);
    for (const { data } of changes) this.rows[data.id] = data;
    this.cursor = cursor;
  }
}

export async function expectNothingLost(caller, installers, reader) {
  for (const installer of installers) while (!installer.isIdle) await installer.step();
  const newcomer = new Reader(caller);
  await Promise.all([reader.step(), newcomer.step()]);
  expect(reader.rows).toEqual(newcomer.rows);
  for (const { record, photo, file } of installers.flatMap(({ jobs }) => jobs)) {
    expect(reader.rows[record]).toMatchObject({ status: 'submitted', version: 1 });
    expect(await caller.holds(photo, file)).toBe(true);
  }
}
