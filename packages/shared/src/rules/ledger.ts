import type { Change } from '../model/change';
import type { Comment } from '../model/comment';
import type { Equipment } from '../model/equipment';
import type { Installation } from '../model/installation';
import type { Member, Team } from '../model/team';
import { Groups } from './groups';

/**
 * One team's rows in memory, with the indexes that the rules read. A phone holds every row;
 * the server holds those that one push touches. The indexes cover live rows only.
 */
export class Ledger {
  readonly teams = new Map<string, Team>();
  readonly members = new Map<string, Member>();
  readonly units = new Map<string, Equipment>();
  readonly records = new Map<string, Installation>();
  readonly comments = new Map<string, Comment>();

  readonly unitsByCode = new Map<string, Equipment>();
  readonly recordsByUnit = new Groups<Installation>();

  private readonly tables: Record<Change['entity'], Map<string, Change['data']>> = {
    team: this.teams,
    member: this.members,
    equipment: this.units,
    installation: this.records,
    comment: this.comments,
  };

  get(entity: Change['entity'], id: string): Change | undefined {
    const data = this.tables[entity].get(id);
    return data && ({ entity, data } as Change);
  }

  all(entity: Change['entity']): Change[] {
    return Array.from(this.tables[entity].values(), (data) => ({ entity, data }) as Change);
  }

  count(entity: Change['entity']): number {
    return this.tables[entity].size;
  }

  put(change: Change): void {
    const former = this.get(change.entity, change.data.id);
    if (former) this.unindex(former);
    this.tables[change.entity].set(change.data.id, change.data);
    this.index(change);
  }

  drop(entity: Change['entity'], id: string): void {
    const former = this.get(entity, id);
    if (former) this.unindex(former);
    this.tables[entity].delete(id);
  }

  /** The unit that now stands for `id`, followed through every merge. It may be deleted. */
  survivorOf(id: string): Equipment | undefined {
    return this.units.get(this.survivorIdOf(id));
  }

  /** The bound ends the walk even if rows from different moments form a ring. */
  protected survivorIdOf(id: string): string {
    let survivorId = id;
    for (let hops = 0; hops < this.units.size; hops++) {
      const next = this.units.get(survivorId)?.mergedInto;
      if (!next) break;
      survivorId = next;
    }
    return survivorId;
  }

  protected index({ entity, data }: Change): void {
    if (entity === 'equipment' && !data.deletedAt && data.qrValue !== null) this.unitsByCode.set(data.qrValue, data);
    if (entity === 'installation' && !data.deletedAt) this.recordsByUnit.add(data.equipmentId, data);
  }

  protected unindex({ entity, data }: Change): void {
    if (entity === 'equipment' && data.qrValue !== null && this.unitsByCode.get(data.qrValue) === data) {
      this.unitsByCode.delete(data.qrValue);
    }
    if (entity === 'installation') this.recordsByUnit.remove(data.equipmentId, data.id);
  }
}
