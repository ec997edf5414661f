import { Groups, Ledger, type Change, type Comment, type Equipment, type Installation } from '@fleetlog/shared';
import { UnitDirectory, type Listing } from './unit-directory';

/** The ledger with the further indexes that screens and uploads read. */
export class DeviceLedger extends Ledger {
  readonly unitsByRefusedCode = new Groups<Equipment>();
  readonly commentsByRecord = new Groups<Comment>();
  readonly recordsByAwaitedFile = new Groups<Installation>();
  /** Built on first use, since a scan does not need it. */
  private directory?: UnitDirectory;

  get listings(): readonly Listing[] {
    this.directory ??= new UnitDirectory([...this.units.values()].filter((unit) => !unit.deletedAt));
    return this.directory.listings;
  }

  /** One edit can change several rows, and a page can end between them. The row that comes first speaks for the rest. */
  putPulled(change: Change): void {
    const { entity, data } = change;
    if (entity === 'installation') return this.putOnSurvivor(data);
    if (entity === 'equipment' && !data.deletedAt && data.qrValue !== null) {
      const holder = this.unitsByCode.get(data.qrValue);
      if (holder && holder.id !== data.id) this.put({ entity, data: { ...holder, qrValue: null } });
    }
    this.put(change);
    if (entity === 'equipment' && data.mergedInto) {
      for (const record of this.recordsByUnit.rowsUnder(data.id)) this.putOnSurvivor(record);
    }
  }

  private putOnSurvivor(record: Installation): void {
    const equipmentId = record.deletedAt ? record.equipmentId : this.survivorIdOf(record.equipmentId);
    this.put({
      entity: 'installation',
      data: equipmentId === record.equipmentId ? record : { ...record, equipmentId },
    });
  }

  protected override index(change: Change): void {
    super.index(change);
    const { entity, data } = change;
    if (entity === 'comment') this.commentsByRecord.add(data.installationId, data);
    if (entity === 'installation') for (const id of data.awaitedFiles) this.recordsByAwaitedFile.add(id, data);
    if (entity === 'equipment' && !data.deletedAt) {
      for (const value of data.refusedQrValues) this.unitsByRefusedCode.add(value, data);
      this.directory?.add(data);
    }
  }

  protected override unindex(change: Change): void {
    super.unindex(change);
    const { entity, data } = change;
    if (entity === 'comment') this.commentsByRecord.remove(data.installationId, data.id);
    if (entity === 'installation') for (const id of data.awaitedFiles) this.recordsByAwaitedFile.remove(id, data.id);
    if (entity === 'equipment' && !data.deletedAt) {
      for (const value of data.refusedQrValues) this.unitsByRefusedCode.remove(value, data.id);
      this.directory?.remove(data);
    }
  }
}
