import type { Comment } from '../model/comment';
import type { Media, RecordContent } from '../model/installation';

export interface Position {
  latitude: number;
  longitude: number;
  accuracyM: number | null;
}

export function positionOf({ latitude, longitude, accuracyM }: Pick<RecordContent, keyof Position>): Position | null {
  return latitude === null || longitude === null ? null : { latitude, longitude, accuracyM };
}

/** Five decimals are about a metre, in the form that any map's search box takes. */
export function positionText({ latitude, longitude, accuracyM }: Position): string {
  const point = `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`;
  return accuracyM === null ? point : `${point} (±${Math.ceil(accuracyM)} m)`;
}

export function durationText(seconds: number): string {
  const whole = Math.round(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

/** "Photo 2.1" is the first item of the second step: what the app, the PDF and a comment all call it. */
export function mediaName({ kind }: Pick<Media, 'kind'>, stepIndex: number, index: number): string {
  return `${kind === 'photo' ? 'Photo' : 'Video'} ${stepIndex + 1}.${index + 1}`;
}

/** Otherwise the thread keeps its order. */
export function criticalFirst(comments: readonly Comment[]): Comment[] {
  return [...comments].sort((a, b) => Number(b.critical) - Number(a.critical));
}
