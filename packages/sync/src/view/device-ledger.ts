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

  /** A page can bring a code's new holder before it brings the old one's row, and the newer word stands. */
  putPulled(change: Change): void {
    if (change.entity === 'equipment' && !change.data.deletedAt && change.data.qrValue !== null) {
      const holder = this.unitsByCode.get(change.data.qrValue);
      if (holder && holder.id !== change.data.id) this.put({ entity: 'equipment', data: { ...holder, qrValue: null } });
    }
    this.put(change);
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
