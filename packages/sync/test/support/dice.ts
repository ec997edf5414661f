import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

/** Random choices that one seed replays exactly. */
export class Dice {
  private readonly generator: ReturnType<typeof mersenne>;

  constructor(seed: number) {
    this.generator = mersenne(seed);
  }

  /** Both ends included. */
  between(least: number, most: number): number {
    return uniformInt(this.generator, least, most);
  }

  chance(percent: number): boolean {
    return this.between(1, 100) <= percent;
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.between(0, Math.max(0, items.length - 1))] as Item;
  }

  several<Item>(least: number, most: number, make: (index: number) => Item): Item[] {
    return Array.from({ length: this.between(least, most) }, (_, index) => make(index));
  }

  readonly uuid = (): string => {
    const hex = (digits: number): string => (16 ** digits + this.between(0, 16 ** digits - 1)).toString(16).slice(1);
    return `${hex(8)}-${hex(4)}-4${hex(3)}-${this.pick([...'89ab'])}${hex(3)}-${hex(6)}${hex(6)}`;
  };
}
