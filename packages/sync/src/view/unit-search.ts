import { looseKey, type Equipment, type EquipmentType } from '@fleetlog/shared';
import type { Listing } from './unit-directory';

/** Shorter pieces of a code turn up in most uuids. */
const SHORTEST_CODE_FRAGMENT = 4;
const SHORTEST_TELLING_SERIAL = 6;

export interface UnitFilter {
  text?: string;
  type?: EquipmentType;
  withoutCode?: boolean;
}

function withoutPrefix(key: string): string {
  return key.length > 2 && key.startsWith('eq') ? key.slice(2) : key;
}

/** A person may type "EQ-" and then any piece that they can still read. */
function fragmentKey(text: string): string {
  return withoutPrefix(looseKey(text));
}

/** Every word must appear in the unit's name, numbers, make or model, or the whole text in its code. */
export function filterUnits(listings: readonly Listing[], { text = '', type, withoutCode }: UnitFilter): Equipment[] {
  const terms = text.split(/\s+/).map(looseKey).filter(Boolean);
  const fragment = fragmentKey(text);
  const symbols = text.trim();
  const hasText = ({ unit, words, code }: Listing): boolean =>
    terms.length === 0
      ? unit.name.includes(symbols)
      : terms.every((term) => words.includes(term)) ||
        (fragment.length >= SHORTEST_CODE_FRAGMENT && code.includes(fragment));

  const found: Equipment[] = [];
  for (const listing of listings) {
    const { unit } = listing;
    if ((!type || unit.type === type) && (!withoutCode || unit.qrValue === null) && hasText(listing)) found.push(unit);
  }
  return found;
}

const NUMBER_FIELDS = ['fleetNumber', 'serialNumber'] as const;
const FRAGMENT_FIELDS = [...NUMBER_FIELDS, 'code'] as const;

export interface FragmentMatch {
  unit: Equipment;
  field: (typeof FRAGMENT_FIELDS)[number];
}

function rankOf(key: string, fragment: string): 0 | 1 | 2 {
  const telling = withoutPrefix(key);
  return telling === fragment ? 0 : telling.startsWith(fragment) ? 1 : 2;
}

/** For what is left of a torn label: whole matches first, then those at the start, then the rest. */
export function matchFragment(listings: readonly Listing[], text: string): FragmentMatch[] {
  const fragment = fragmentKey(text);
  if (fragment === '') return [];
  const ranks: [FragmentMatch[], FragmentMatch[], FragmentMatch[]] = [[], [], []];
  for (const listing of listings) {
    let best: { rank: 0 | 1 | 2; field: FragmentMatch['field'] } | undefined;
    for (const field of FRAGMENT_FIELDS) {
      if (!listing[field].includes(fragment)) continue;
      const rank = rankOf(listing[field], fragment);
      if (!best || rank < best.rank) best = { rank, field };
    }
    if (best) ranks[best.rank].push({ unit: listing.unit, field: best.field });
  }
  return ranks[0].concat(ranks[1], ranks[2]);
}

const LIKELY_REASONS = ['refused-code', 'similar-code', 'fleet-number', 'serial-number'] as const;
export type LikelyReason = (typeof LIKELY_REASONS)[number];

export interface LikelyUnit {
  unit: Equipment;
  reason: LikelyReason;
}

/** Units that an unknown code probably belongs to, the strongest reason first. */
export function likelyUnits(listings: readonly Listing[], value: string): LikelyUnit[] {
  const key = looseKey(value);
  // In a maker's web address, the separators of a serial number are escaped.
  const unescaped = looseKey(value.replace(/%[23][\da-f]/gi, decodeURIComponent));
  const holds: Record<LikelyReason, (listing: Listing) => boolean> = {
    'refused-code': ({ unit }) => unit.refusedQrValues.includes(value),
    'similar-code': ({ code }) => key !== '' && code === key,
    'fleet-number': ({ fleetNumber }) => key !== '' && fleetNumber === key,
    'serial-number': ({ serialNumber }) =>
      serialNumber.length >= SHORTEST_TELLING_SERIAL &&
      (key.includes(serialNumber) || unescaped.includes(serialNumber)),
  };
  const likely: LikelyUnit[] = [];
  for (const listing of listings) {
    const reason = LIKELY_REASONS.find((candidate) => holds[candidate](listing));
    if (reason) likely.push({ unit: listing.unit, reason });
  }
  return likely.sort((a, b) => LIKELY_REASONS.indexOf(a.reason) - LIKELY_REASONS.indexOf(b.reason));
}

export type UnitNumbers = Pick<Equipment, (typeof NUMBER_FIELDS)[number]>;

export interface NumberTwin {
  unit: Equipment;
  field: keyof UnitNumbers;
}

export function numberTwins(listings: readonly Listing[], numbers: UnitNumbers, exceptId?: string): NumberTwin[] {
  const keys = { fleetNumber: looseKey(numbers.fleetNumber ?? ''), serialNumber: looseKey(numbers.serialNumber ?? '') };
  const twins: NumberTwin[] = [];
  for (const listing of listings) {
    const field = NUMBER_FIELDS.find((name) => keys[name] !== '' && keys[name] === listing[name]);
    if (field && listing.unit.id !== exceptId) twins.push({ unit: listing.unit, field });
  }
  return twins;
}
