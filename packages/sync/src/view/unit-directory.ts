import { looseKey, type Equipment } from '@fleetlog/shared';

/** A unit with the spellings that searches compare. */
export interface Listing {
  unit: Equipment;
  order: string;
  code: string;
  fleetNumber: string;
  serialNumber: string;
  words: string;
}

/** "Loader 9" before "Loader 10". Comparing these as plain text is far quicker than a collator on Hermes. */
function orderOf({ name, id }: Equipment): string {
  return `${looseKey(name.replace(/\d+/g, (digits) => digits.padStart(12, '0')))}\0${id}`;
}

function listingOf(unit: Equipment): Listing {
  const fleetNumber = looseKey(unit.fleetNumber ?? '');
  const serialNumber = looseKey(unit.serialNumber ?? '');
  const makeAndModel = looseKey(`${unit.make ?? ''}${unit.model ?? ''}`);
  const words = [looseKey(unit.name), fleetNumber, serialNumber, makeAndModel].join(' ');
  return { unit, order: orderOf(unit), code: looseKey(unit.qrValue ?? ''), fleetNumber, serialNumber, words };
}

/** The live units in name order, kept so as they change. */
export class UnitDirectory {
  readonly listings: Listing[];

  constructor(units: Equipment[]) {
    this.listings = units.map(listingOf).sort((a, b) => (a.order < b.order ? -1 : 1));
  }

  add(unit: Equipment): void {
    const listing = listingOf(unit);
    this.listings.splice(this.placeOf(listing.order), 0, listing);
  }

  remove(unit: Equipment): void {
    this.listings.splice(this.placeOf(orderOf(unit)), 1);
  }

  private placeOf(order: string): number {
    let [low, high] = [0, this.listings.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.listings[middle]?.order ?? '') < order) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
