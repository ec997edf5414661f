import { blankRecord, mediaOf, titleOf, type Edit, type Ledger, type RecordContent } from '@fleetlog/shared';
import type { OutboxItem } from '../outbox/item';
import type { Replica } from '../replica';
import { recordEdit } from './open-record';
import { commentEdit } from './record-actions';

/** Work that the server refused or lost, kept until the user decides. */
export interface UnsentWork {
  id: string;
  heading: string;
  /** The text that would be lost with it. */
  text: string;
  mediaCount: number;
  reason: string;
  maySaveToUnit: boolean;
}

function describe(edit: Edit, ledger: Ledger): Pick<UnsentWork, 'heading' | 'text'> {
  const titleOfRecord = (id: string): string => titleOf(ledger.records.get(id) ?? { title: '' });
  switch (edit.entity) {
    case 'comment':
      return { heading: `Comment on ${titleOfRecord(edit.payload.installationId)}`, text: edit.payload.body };
    case 'installation':
      if (edit.op === 'delete') return { heading: `Deletion of ${titleOfRecord(edit.entityId)}`, text: '' };
      return { heading: titleOf(edit.payload), text: edit.payload.description };
    case 'equipment': {
      const knownName = ledger.units.get(edit.entityId)?.name;
      if (edit.op === 'delete') {
        return {
          heading: `${edit.payload?.mergeInto ? 'Combining' : 'Deletion'} of ${knownName ?? 'a unit'}`,
          text: '',
        };
      }
      const { name, fleetNumber, make, model, serialNumber, qrValue } = edit.payload;
      return {
        heading: knownName ? `Change to ${knownName}` : (name ?? 'Change to a unit'),
        text: [name, fleetNumber, make, model, serialNumber, qrValue].filter(Boolean).join(' · '),
      };
    }
  }
}

export function unsentWorkOf(items: readonly OutboxItem[], ledger: Ledger): UnsentWork[] {
  return items.flatMap(({ edit, refusal }) => {
    if (!refusal) return [];
    const isUpsert = edit.op === 'upsert';
    return {
      id: edit.id,
      ...describe(edit, ledger),
      mediaCount: isUpsert && edit.entity === 'installation' ? mediaOf(edit.payload).length : 0,
      reason: refusal.detail,
      maySaveToUnit: isUpsert && edit.entity !== 'equipment',
    };
  });
}

/** Each goes after what it hangs from, and deletions last. */
function rankOf({ op, entity }: Edit): number {
  return op === 'upsert' ? { equipment: 0, installation: 1, comment: 2 }[entity] : entity === 'equipment' ? 4 : 3;
}

export class UnsentActions {
  constructor(private readonly replica: Replica) {}

  sendAgain(ids: string[]): Promise<void> {
    const { ledger, outbox } = this.replica;
    const items = this.setAside(ids).sort((a, b) => rankOf(a.edit) - rankOf(b.edit) || a.position - b.position);
    // If its owner has sent a unit again by now, this device's older copy must not overwrite it.
    const lacking = items.filter(({ edit, isTeammatesUnit }) => !isTeammatesUnit || !ledger.units.has(edit.entityId));
    return this.exchange(
      items,
      lacking.map(({ refusal, ...item }) => ({ ...item, position: outbox.nextPosition() })),
    );
  }

  discard(id: string): Promise<void> {
    return this.exchange(this.setAside([id]), []);
  }

  /** Makes a new draft of it, with the comments that were refused along with it, and returns the draft's id. */
  async saveToUnit(id: string, unitId: string): Promise<string> {
    const [item] = this.setAside([id]);
    const content = item && this.asDraft(item, unitId);
    if (!content) throw new Error('Only a record or a comment can be saved to another unit.');

    const { outbox, ports } = this.replica;
    const installationId = ports.newId();
    const replaced = [item];
    const intents = [recordEdit(installationId, content, 0)];
    for (const other of outbox.items()) {
      if (
        other.refusal &&
        other.edit.entity === 'comment' &&
        other.edit.payload.installationId === item.edit.entityId
      ) {
        replaced.push(other);
        intents.push(commentEdit(ports.newId(), { ...other.edit.payload, installationId }));
      }
    }
    await this.exchange(
      replaced,
      intents.map((intent) => this.replica.itemFor(intent)),
    );
    return installationId;
  }

  private asDraft({ edit, savedAt }: OutboxItem, equipmentId: string): RecordContent | undefined {
    if (edit.op === 'delete' || edit.entity === 'equipment') return undefined;
    if (edit.entity === 'installation') return { ...edit.payload, equipmentId, submitRequested: false };
    return { ...blankRecord(equipmentId, savedAt), title: 'Unsent comment', description: edit.payload.body };
  }

  private setAside(ids: string[]): OutboxItem[] {
    return ids.flatMap((id) => this.replica.outbox.get(id) ?? []).filter(({ refusal }) => refusal);
  }

  private async exchange(removed: OutboxItem[], added: OutboxItem[]): Promise<void> {
    const { outbox, events } = this.replica;
    this.replica.rebase(() => outbox.exchange(removed, added));
    await outbox.flush();
    events.onWork();
  }
}
