import type { RecordContent } from '@fleetlog/shared';
import type { Intent, OutboxItem } from '../outbox/item';
import type { Replica } from '../replica';

export function recordEdit(entityId: string, payload: RecordContent, version: number): Intent {
  return { entity: 'installation', op: 'upsert', entityId, payload, version };
}

/**
 * A record open in an editor. However often it is saved it is one outbox item, which starts from
 * the version that was on screen, and is pushed when the record is closed.
 */
export class OpenRecord {
  private readonly editId: string;
  private readonly after: string | undefined;
  private isOpen = true;

  constructor(
    private readonly replica: Replica,
    readonly id: string,
    /** As it stood when it was opened. */
    readonly content: RecordContent,
    private readonly version: number,
  ) {
    this.editId = replica.ports.newId();
    this.after = replica.overlay.shownEditOf(id);
    replica.openRecords.push(id);
    replica.held.set(this.editId, id);
  }

  /** Refuses only invalid content. If the record was locked or deleted meanwhile, the work is still kept. */
  async save(content: RecordContent): Promise<void> {
    if (!this.isOpen) throw new Error('This record is no longer open. Open it again to change it.');
    await this.replica.saveItems(
      () => [this.itemFor(content)],
      (verdict) => verdict.status === 'rejected' && verdict.code !== 'invalid',
    );
  }

  /** Saves already asked for finish first. */
  async close(): Promise<void> {
    if (!this.isOpen) return;
    this.isOpen = false;
    await this.replica.saves.finished();
    const { openRecords, held, events } = this.replica;
    openRecords.splice(openRecords.indexOf(this.id), 1);
    for (const [editId, recordId] of held) if (!openRecords.includes(recordId)) held.delete(editId);
    events.onWork();
  }

  private itemFor(content: RecordContent): OutboxItem {
    const item = this.replica.itemFor({ ...recordEdit(this.id, content, this.version), id: this.editId });
    const earlier = this.replica.outbox.get(this.editId);
    // It keeps its place in the queue, unless it moved to a unit whose creation may be further back.
    const keepsPlace = earlier && item.parents.every((unitId) => earlier.parents.includes(unitId));
    return { ...item, after: this.after, position: keepsPlace ? earlier.position : item.position };
  }
}
