/** What a person did, with what their screen showed at the time. */
export type Deed =
  | { did: 'create' | 'tag'; unit: string; tag: string | null; sawTag: string | null; sawHolder?: string }
  | { did: 'dismiss'; unit: string; tag: string }
  | { did: 'scrap'; unit: string }
  | { did: 'combine'; unit: string; into: string }
  | { did: 'log'; unit: string; record: string };

/** The rules of the QR link once more, as a board of tags on hooks. It imports nothing, so that it can disagree. */
export class TagBoard {
  readonly inService = new Set<string>();
  readonly holders = new Map<string, string>();
  /** Each is "unit tag". */
  readonly refusals = new Set<string>();
  readonly recordHomes = new Map<string, string>();
  private readonly combinedInto = new Map<string, string>();

  /** False if the deed is turned away, and changes nothing. */
  take(deed: Deed): boolean {
    if (deed.did === 'log') return this.log(deed.record, this.standIn(deed.unit));
    if (deed.did === 'combine') return this.combine(deed.unit, this.standIn(deed.into));
    if (deed.did === 'scrap') return this.retire(deed.unit);
    if (deed.did === 'create') this.inService.add(deed.unit);
    if (!this.inService.has(deed.unit)) return false;
    if (deed.did === 'dismiss') this.refusals.delete(`${deed.unit} ${deed.tag}`);
    else this.hang(deed);
    return true;
  }

  private tagOf(unit: string): string | undefined {
    return [...this.holders].find(([, holder]) => holder === unit)?.[0];
  }

  private standIn(unit: string): string {
    const next = this.combinedInto.get(unit);
    return next ? this.standIn(next) : unit;
  }

  private hang({ unit, tag, sawTag, sawHolder }: Extract<Deed, { sawTag: unknown }>): void {
    const [worn, holder] = [this.tagOf(unit), this.holders.get(tag ?? '')];
    if (holder === unit) return;
    const endsAnUnseenLink = (worn && worn !== sawTag) || (holder && holder !== sawHolder);
    if (endsAnUnseenLink) {
      if (tag) this.refusals.add(`${unit} ${tag}`);
      return;
    }
    if (worn) this.holders.delete(worn);
    if (tag) this.holders.set(tag, unit);
    this.refusals.delete(`${unit} ${tag}`);
  }

  private log(record: string, unit: string): boolean {
    if (this.inService.has(unit)) this.recordHomes.set(record, unit);
    return this.inService.has(unit);
  }

  private retire(unit: string): true {
    this.holders.delete(this.tagOf(unit) ?? '');
    this.inService.delete(unit);
    for (const refusal of this.refusals) if (refusal.startsWith(unit)) this.refusals.delete(refusal);
    return true;
  }

  private combine(unit: string, into: string): boolean {
    if (unit === into || !this.inService.has(into)) return false;
    if (!this.inService.has(unit)) return this.standIn(unit) === into;
    for (const [record, home] of this.recordHomes) if (home === unit) this.recordHomes.set(record, into);
    this.combinedInto.set(unit, into);
    return this.retire(unit);
  }
}
