import {
  EQUIPMENT_TYPE_NAMES,
  EQUIPMENT_TYPES,
  generatedCode,
  type Edit,
  type Media,
  type RecordContent,
  type UnitFields,
} from '@fleetlog/shared';
import { Dice } from './dice';

export interface FleetSize {
  units: number;
  records: number;
}

export interface SampleFleet {
  units: { id: string; fields: UnitFields; qrValue: string }[];
  records: { id: string; content: RecordContent }[];
}

const MAKES = ['Caterpillar', 'Komatsu', 'Volvo', 'Liebherr', 'Hitachi', 'Wabtec', 'BelAZ', 'XCMG'];
const SITES = ['North pit', 'South pit', 'Crusher ramp', 'Workshop bay 2', 'Rail siding', 'Fuel bay', 'Şantiye 4'];
const KITS = ['Fatigue camera', 'Payload scale', 'Fire suppression', 'Proximity radar', 'Two-way radio', 'Auto-lube'];
const LABELS = ['Harness part no.', 'Firmware', 'Fuse rating', 'Bolt torque', 'Kit serial', 'Cable length'];
const VERBS = ['Mounted', 'Routed', 'Replaced', 'Sealed', 'Torqued', 'Tested', 'Crimped', 'Relocated', 'Calibrated'];
const PARTS = ['bracket', 'harness', 'antenna', 'control box', 'sensor', 'earth strap', 'display', 'relay', 'conduit'];
const PLACES = ['behind the seat', 'along the boom', 'under the deck', 'on the cab roof', 'by the isolator'];
const FIRST_DAY = Date.parse('2021-01-01T00:00:00Z');
const FOUR_YEARS_S = 4 * 365 * 24 * 60 * 60;

function sentence(dice: Dice): string {
  return `${dice.pick(VERBS)} the ${dice.pick(PARTS)} ${dice.pick(PLACES)}, ${dice.between(20, 900)} mm clear.`;
}

function sampleMedia(dice: Dice, capturedAt: string): Media {
  const file = { id: dice.uuid(), thumbnailId: dice.uuid(), capturedAt };
  return dice.chance(90)
    ? { ...file, kind: 'photo', width: 2048, height: 1536, durationS: null, sizeBytes: dice.between(3e5, 9e5) }
    : { ...file, kind: 'video', width: 1280, height: 720, durationS: dice.between(5, 120), sizeBytes: 3e7 };
}

/** A draft of about 1.4 KB as JSON. Its media are references only: no file stands behind them. */
export function sampleRecord(dice: Dice, equipmentId: string): RecordContent {
  const performedAt = new Date(FIRST_DAY + 1000 * dice.between(0, FOUR_YEARS_S)).toISOString();
  return {
    equipmentId,
    title: `${dice.pick(KITS)} ${dice.pick(['fitted', 'upgraded', 'replaced', 'rewired'])}`,
    performedAt,
    description: dice.several(1, 6, () => sentence(dice)).join(' '),
    latitude: dice.between(-23_400_000, -23_300_000) / 1e6,
    longitude: dice.between(119_600_000, 119_800_000) / 1e6,
    accuracyM: dice.between(3, 30),
    siteName: dice.pick(SITES),
    submitRequested: false,
    techDetails: dice.several(1, 4, (index) => ({
      id: dice.uuid(),
      label: LABELS[index + dice.between(0, 2)],
      value: `HX-${dice.between(100, 99_999)}`,
    })),
    steps: dice.several(1, 3, () => ({
      id: dice.uuid(),
      caption: sentence(dice),
      media: dice.several(0, 2, () => sampleMedia(dice, performedAt)),
    })),
  };
}

/** The same size and seed give the same fleet. */
export function sampleFleet(size: FleetSize, seed = 1): SampleFleet {
  const dice = new Dice(seed);
  const units = Array.from({ length: size.units }, (_, index) => {
    const type = dice.pick(EQUIPMENT_TYPES);
    const fields: UnitFields = {
      name: `${EQUIPMENT_TYPE_NAMES[type]} ${index + 1}`,
      type,
      fleetNumber: `${type.slice(0, 2).toUpperCase()}-${1000 + index}`,
      make: dice.pick(MAKES),
      model: `${dice.pick(['WL', 'HD', 'PC', 'EX'])}-${dice.between(100, 999)}`,
      serialNumber: `${dice.pick(['KX', 'ZT', 'AB'])}${dice.between(1e7, 1e8 - 1)}`,
    };
    return { id: dice.uuid(), fields, qrValue: generatedCode(dice.uuid()) };
  });
  const records = Array.from({ length: size.records }, () => ({
    id: dice.uuid(),
    content: sampleRecord(dice, dice.pick(units).id),
  }));
  return { units, records };
}

/** The push items that create a fleet, units first. */
export function editsOf({ units, records }: SampleFleet): Edit[] {
  return [
    ...units.map(({ id, fields, qrValue }): Edit => {
      return { id, entity: 'equipment', entityId: id, op: 'upsert', payload: { ...fields, qrValue } };
    }),
    ...records.map(({ id, content }): Edit => {
      return { id, entity: 'installation', entityId: id, op: 'upsert', payload: content, version: 0 };
    }),
  ];
}
