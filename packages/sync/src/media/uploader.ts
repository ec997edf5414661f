import { ApiFailure, messageOf, usesAnAttempt } from '../api/failure';
import type { Attempts } from '../outbox/attempts';
import type { EnginePorts } from '../ports';
import { Rerunnable } from '../turns';
import type { Capture, Captures } from './captures';

/** A phone passes each chunk through base64, so they stay small. */
const CHUNK_BYTES = 1024 * 1024;

export interface Upload {
  state: 'pending' | 'uploading' | 'uploaded' | 'failed';
  sentBytes: number;
  sizeBytes: number;
  isSmallPicture: boolean;
  failure?: string;
}

export interface UploaderEvents {
  onProgress: () => void;
  /** A record's files are whole on the server, which may have completed a submission. */
  onUploaded: () => void;
  onCutOff: () => void;
}

function urgencyOf({ isSmallPicture, kind }: Capture): number {
  return isSmallPicture ? 2 : Number(kind === 'photo');
}

/** Sends awaited files one at a time: small pictures, then photos, then videos. It runs beside the sync of rows. */
export class Uploader {
  private readonly runs = new Rerunnable(() => this.uploadAll());
  private readonly sentBytes = new Map<string, number>();
  /** Whole on the server, though no pulled row says so yet. */
  private readonly uploaded = new Set<string>();
  private uploadedBeforePull: string[] = [];
  private activeId?: string;
  private isStopped = false;

  constructor(
    private readonly ports: Pick<EnginePorts, 'api' | 'files'>,
    private readonly captures: Captures,
    private readonly attempts: Attempts,
    private readonly events: UploaderEvents,
  ) {}

  run(): Promise<void> {
    return this.runs.run();
  }

  stop(): Promise<void> {
    this.isStopped = true;
    return this.runs.finished();
  }

  /** By file id, for the files of this device that a record awaits. */
  uploads(): Map<string, Upload> {
    return new Map(this.captures.awaited().map((capture) => [capture.id, this.describe(capture)]));
  }

  noteUploadedSoFar(): void {
    this.uploadedBeforePull = [...this.uploaded];
  }

  /** If a pull that began after an upload ended still shows the file awaited, the server has lost it. */
  resendLost(): void {
    for (const id of this.uploadedBeforePull) if (this.captures.isAwaitedByServer(id)) this.uploaded.delete(id);
  }

  private describe({ id, sizeBytes, isSmallPicture }: Capture): Upload {
    const upload = { sizeBytes, isSmallPicture, sentBytes: this.sentBytes.get(id) ?? 0 };
    const failure = this.attempts.failureOf(id);
    if (this.uploaded.has(id)) return { ...upload, state: 'uploaded' };
    if (failure !== undefined) return { ...upload, state: 'failed', failure };
    return { ...upload, state: id === this.activeId ? 'uploading' : 'pending' };
  }

  private nextCapture(): Capture | undefined {
    if (this.isStopped) return undefined;
    const due = this.captures.awaited().filter(({ id }) => !this.uploaded.has(id) && this.attempts.isDue(id));
    return due.sort((a, b) => urgencyOf(b) - urgencyOf(a))[0];
  }

  private async uploadAll(): Promise<void> {
    for (let capture = this.nextCapture(); capture; capture = this.nextCapture()) {
      try {
        await this.upload(capture);
      } catch (error) {
        if (!usesAnAttempt(error)) return this.events.onCutOff();
        await this.attempts.use([capture.id], messageOf(error));
      } finally {
        this.activeId = undefined;
        this.events.onProgress();
      }
    }
  }

  private async upload(capture: Capture): Promise<void> {
    const { api, files } = this.ports;
    const { id, kind, mimeType, sizeBytes } = capture;
    let offset = await api.openUpload({ id, kind, mimeType, sizeBytes });
    const wasWhole = offset === sizeBytes;
    this.activeId = id;
    while (offset < sizeBytes) {
      await this.noteOffset(id, offset);
      // A video gives way to a photo taken meanwhile, and stops if it is taken off its record.
      if (this.nextCapture() !== capture) return;
      if ((await files.sizeOf(id)) !== sizeBytes) {
        return this.attempts.giveUp(id, `The ${kind} file is missing on this device.`);
      }
      const bytes = await files.read(id, offset, Math.min(CHUNK_BYTES, sizeBytes - offset));
      const reached = await api.sendBytes(capture, offset, bytes);
      if (reached === offset) throw new ApiFailure('wrong-offset', 'The server took none of the bytes sent.');
      offset = reached;
    }
    await this.noteOffset(id, offset);
    this.uploaded.add(id);
    if (!wasWhole && this.captures.isLastOfItsRecord(id, this.uploaded)) this.events.onUploaded();
  }

  /** An upload that is still gaining ground is not failing. */
  private async noteOffset(id: string, offset: number): Promise<void> {
    const hasGained = offset > (this.sentBytes.get(id) ?? 0);
    this.sentBytes.set(id, offset);
    this.events.onProgress();
    if (hasGained) await this.attempts.forget([id]);
  }
}
