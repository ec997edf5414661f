import { LIMITS } from '../limits';
import { mediaOf, type RecordContent } from '../model/installation';

export interface SubmitObstacle {
  field: 'title' | 'performedAt' | 'siteName' | 'steps';
  message: string;
}

/** What stands between a draft and its submission; empty when it may be submitted. */
export function submitObstacles(record: RecordContent, now: string): SubmitObstacle[] {
  const obstacles: SubmitObstacle[] = [];
  if (record.title.trim() === '') obstacles.push({ field: 'title', message: 'A title is required.' });
  if (Date.parse(record.performedAt) > Date.parse(now) + LIMITS.futureMinutes * 60_000) {
    obstacles.push({ field: 'performedAt', message: 'The date and time cannot be in the future.' });
  }
  if (record.latitude === null && !record.siteName?.trim()) {
    obstacles.push({ field: 'siteName', message: 'A site name is required when there is no GPS position.' });
  }
  if (mediaOf(record).length === 0) {
    obstacles.push({ field: 'steps', message: 'Add at least one step with a photo or video.' });
  }
  return obstacles;
}
