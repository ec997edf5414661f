import { blankRecord, contentOf, type CommentPayload, type RecordContent } from '@fleetlog/shared';
import type { Intent } from '../outbox/item';
import type { Replica } from '../replica';
import { OpenRecord } from './open-record';

export function commentEdit(entityId: string, { installationId, body, critical }: CommentPayload): Intent {
  return { entity: 'comment', op: 'upsert', entityId, payload: { installationId, body, critical } };
}

export function recordDeletion(entityId: string): Intent {
  return { entity: 'installation', op: 'delete', entityId };
}

export class RecordActions {
  constructor(private readonly replica: Replica) {}

  /** Nothing is stored until its first save. */
  start(unitId: string): OpenRecord {
    const { newId, clock } = this.replica.ports;
    return new OpenRecord(this.replica, newId(), blankRecord(unitId, clock.now()), 0);
  }

  open(recordId: string): OpenRecord {
    const record = this.replica.ledger.records.get(recordId);
    if (!record) throw new Error('This record is not on this device.');
    return new OpenRecord(this.replica, recordId, contentOf(record), record.version);
  }

  moveToUnit(recordId: string, equipmentId: string): Promise<void> {
    return this.change(recordId, { equipmentId });
  }

  /** Also takes back a submission that is still waiting for its uploads. */
  revertToDraft(recordId: string): Promise<void> {
    return this.change(recordId, { submitRequested: false });
  }

  remove(recordId: string): Promise<void> {
    return this.replica.save(recordDeletion(recordId));
  }

  comment(comment: CommentPayload): Promise<void> {
    return this.replica.save(commentEdit(this.replica.ports.newId(), { ...comment, body: comment.body.trim() }));
  }

  private async change(recordId: string, change: Partial<RecordContent>): Promise<void> {
    const record = this.open(recordId);
    try {
      await record.save({ ...record.content, ...change });
    } finally {
      await record.close();
    }
  }
}
