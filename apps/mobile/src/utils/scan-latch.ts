/** A second of looking away, less the time between two looks. */
const LOOK_AWAY_MS = 750;

/** A camera reads one label many times a second. This lets it through once, until it has been out of view. */
export class ScanLatch {
  /** Each label already let through, with the time since which it has been out of view. */
  private readonly absentSince = new Map<string, number | undefined>();

  get held(): string[] {
    return [...this.absentSince.keys()];
  }

  /** Takes all that one look saw, even nothing, and says whether any of it is new. */
  isNew(texts: string[], now: number): boolean {
    // Moving in on one of two labels that were read together is a new scan too.
    const hasOneLeft = [...this.absentSince.values()].some(
      (since) => since !== undefined && now - since >= LOOK_AWAY_MS,
    );
    if (hasOneLeft) this.absentSince.clear();
    for (const [text, since] of this.absentSince)
      this.absentSince.set(text, texts.includes(text) ? undefined : (since ?? now));
    return texts.some((text) => !this.absentSince.has(text));
  }

  hold(texts: string[]): void {
    this.absentSince.clear();
    for (const text of texts) this.absentSince.set(text, undefined);
  }

  /** Time with the camera off is not looking away. */
  resume(): void {
    this.hold(this.held);
  }
}
