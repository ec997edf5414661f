import { describe, expect } from 'vitest';
import { offline } from './support/network';
import type { Phone } from './support/phone';
import { addUnit, changeUnit, link, scan } from './support/work';
import { test as yardTest } from './support/yard-test';

const GENERATED = 'EQ-3f9a1c07-52be-4d18-9a66-0c7e41d2b8f3';

const test = yardTest.extend<{ phone: Phone }>({
  phone: async ({ ada }, provide) => {
    await ada.connect(offline);
    await addUnit(ada, 'Loader 10', GENERATED, { fleetNumber: 'LD-10', make: 'Volvo', model: 'L-350' });
    await addUnit(ada, 'loader 9', 'Tag/0092', { fleetNumber: 'LD-109', serialNumber: 'KX 91-204' });
    await addUnit(ada, 'Yükleyici İ-7', null, { fleetNumber: '4107', serialNumber: '107' });
    await addUnit(ada, 'Самосвал', 'ПЛАСТИНА-5', { type: 'dump_truck', serialNumber: '88412' });
    await addUnit(ada, '装载机 🚜', null, { fleetNumber: '装-٣٣' });
    await provide(ada);
  },
});

const names = (units: { name: string }[]) => units.map(({ name }) => name);

describe('the list', () => {
  test.for<[string, string[]]>([
    ['', ['loader 9', 'Loader 10', 'Yükleyici İ-7', 'Самосвал', '装载机 🚜']],
    [' LOADER ', ['loader 9', 'Loader 10']],
    ['l350 volvo', ['Loader 10']],
    ['kx91204', ['loader 9']],
    ['YUKLEYICI ı7', ['Yükleyici İ-7']],
    ['САМОС', ['Самосвал']],
    ['载机', ['装载机 🚜']],
    ['🚜', ['装载机 🚜']],
    ['eq-52BE', ['Loader 10']],
    ['52b', []],
    ['.*', []],
  ])('searched for %j shows %j', ([text, found], { phone }) => {
    expect(names(phone.fleet.units({ text }))).toEqual(found);
  });

  test('filters by type and by "No code"', ({ phone }) => {
    expect(names(phone.fleet.units({ type: 'dump_truck' }))).toEqual(['Самосвал']);
    expect(names(phone.fleet.units({ withoutCode: true, text: '10' }))).toEqual(['Yükleyici İ-7']);
  });

  test('stays in name order as units are added, renamed and deleted', async ({ phone }) => {
    const [nine, ten] = phone.fleet.units();
    await changeUnit(phone, nine.id, { name: 'Loader 11' });
    await addUnit(phone, 'Loader 2');
    expect(names(phone.fleet.units({ text: 'loader' }))).toEqual(['Loader 2', 'Loader 10', 'Loader 11']);
    await phone.engine.units.remove(ten.id);
    await phone.connect();
    expect(names(phone.fleet.units({ text: 'loader' }))).toEqual(['Loader 2', 'Loader 11']);
    expect(phone.fleet.resolve(GENERATED)).toEqual({ kind: 'unknown', value: GENERATED, likely: [] });
  });
});

describe('part of a torn label', () => {
  test.for<[string, string[]]>([
    ['EQ-3F9A', ['Loader 10 code']],
    ['eq 0c7e', ['Loader 10 code']],
    ['ld 10', ['Loader 10 fleetNumber', 'loader 9 fleetNumber']],
    ['107', ['Yükleyici İ-7 serialNumber']],
    ['стина', ['Самосвал code']],
    ['装33', ['装载机 🚜 fleetNumber']],
    [' - ', []],
  ])('typed as %j offers %j', ([text, offered], { phone }) => {
    expect(phone.fleet.matchFragment(text).map(({ unit, field }) => `${unit.name} ${field}`)).toEqual(offered);
  });

  test('finds its unit from any four characters', ({ phone }) => {
    for (let start = 0; start <= GENERATED.length - 4; start++) {
      const matches = phone.fleet.matchFragment(GENERATED.slice(start, start + 4).toUpperCase());
      expect(names(matches.map(({ unit }) => unit))).toContain('Loader 10');
    }
  });
});

describe('an unknown code', () => {
  test.for<[string, string[]]>([
    ['TAG 0092', ['loader 9 similar-code']],
    ['пластина5', ['Самосвал similar-code']],
    ['ld10', ['Loader 10 fleet-number']],
    ['https://parts.example.com/m?sn=kx91/204', ['loader 9 serial-number']],
    ['https://parts.example.com/m?sn=KX91%2F204&l=EN', ['loader 9 serial-number']],
    ['100% S/N KX91204', ['loader 9 serial-number']],
    ['S/N 88412', []],
    ['***', []],
  ])('such as %j suggests %j, and opens nothing', ([value, suggested], { phone }) => {
    const outcome = phone.fleet.resolve(value);
    const likely = outcome.kind === 'unknown' && outcome.likely.map(({ unit, reason }) => `${unit.name} ${reason}`);
    expect(likely).toEqual(suggested);
  });

  test('suggests first the unit that it was refused to', async ({ ada, ben, loader }) => {
    await ben.connect(offline);
    await addUnit(ben, 'Dozer', 'tag2');
    await link(ben, loader, 'TAG-2');
    await link(ada, loader, 'TAG-3');
    await ben.connect();
    expect(scan(ben, 'TAG-3')).toBe(loader);
    expect(ben.fleet.resolve('TAG-2')).toMatchObject({
      likely: [{ unit: { id: loader }, reason: 'refused-code' }, { reason: 'similar-code' }],
    });
  });
});

test("a fleet or serial number is another unit's in any spelling, but never the unit's own or a blank", ({ phone }) => {
  const numbers = { fleetNumber: 'ｌｄ 10', serialNumber: 'kx91204' };
  const twins = phone.fleet.numberTwins(numbers);
  expect(twins).toMatchObject([
    { unit: { name: 'loader 9' }, field: 'serialNumber' },
    { unit: { name: 'Loader 10' }, field: 'fleetNumber' },
  ]);
  expect(phone.fleet.numberTwins(numbers, twins[0].unit.id)).toEqual([twins[1]]);
  expect(phone.fleet.numberTwins({ fleetNumber: '-', serialNumber: null })).toEqual([]);
});
