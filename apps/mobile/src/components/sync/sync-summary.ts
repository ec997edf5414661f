import type { SyncStatus } from '@fleetlog/sync';
import type { TagProps } from '@/components/ui';
import { momentOf } from '@/utils/wording';

export function syncSummary({ connection, pending, failed, historyComplete }: SyncStatus, unsent: number): TagProps {
  if (failed + unsent > 0) return { label: `${failed + unsent} not sent`, tone: 'danger', icon: 'alert-circle' };
  if (connection === 'unreachable') {
    return { label: pending > 0 ? `Offline · ${pending}` : 'Offline', tone: 'caution', icon: 'cloud-offline' };
  }
  if (connection === 'failing') return { label: 'Sync problem', tone: 'caution', icon: 'warning' };
  if (pending > 0) return { label: `${pending} pending`, tone: 'info', icon: 'cloud-upload' };
  if (connection === 'untried' || !historyComplete) return { label: 'Syncing', tone: 'info', icon: 'sync' };
  return { label: 'Synced', tone: 'good', icon: 'cloud-done' };
}

export function lastSyncSentence({ lastSyncedAt }: SyncStatus): string {
  return lastSyncedAt ? `Last synced ${momentOf(lastSyncedAt)}.` : 'This device has not synced yet.';
}
