import { openDatabase } from '@fleetlog/api';
import { beforeEach, describe, expect, test } from 'vitest';
import cases from '../../../packages/shared/test/fixtures/qr-cases.json';
import { crew } from './support/caller';
import { deleteUnit, editUnit, ids, newUnit, rejected, saveRecord } from './support/items';
import { serve } from './support/servers';

const server = await serve();
// Each test has its own team, so these ids and codes also show that teams share nothing.
const [a, b, c, record] = ids(4);
let admin, member;
beforeEach(async () => {
  ({ admin, member } = await crew(server));
  await member.save(newUnit(a, { qrValue: 'A' }), newUnit(b, { qrValue: 'B' }), newUnit(c));
});

const codesOf = (...units) => Promise.all(units.map(async (id) => (await admin.row(id)).qrValue));

test('each scanned text is stored as the phone would store it, or refused', async () => {
  for (const { why, scanned, stored } of cases) {
    const [id] = ids(1);
    const [result] = await member.push(newUnit(id, { qrValue: scanned }));
    expect(result, why).toMatchObject(stored === null ? rejected('invalid') : { status: 'applied' });
    expect((await member.row(id))?.qrValue, why).toBe(stored ?? undefined);
    await admin.push(deleteUnit(id));
  }
});

test('codes that a database might take for one another stay apart, each with one holder', async () => {
  const spellings = ['a', 'é', 'e\u0301', '1e3', '1000', '01000', 'null', '"a"', '%', '__proto__'];
  const oddUnits = ['x\ud800', 'x\ud801', 'x\ufffd', 'x\\ud800', 'x\u0001', 'x\ny', 'x\r\ny', '\u0001'.repeat(200)];
  const values = [...spellings, ...oddUnits];
  const units = ids(values.length);
  for (const [index, qrValue] of values.entries()) await member.save(newUnit(units[index], { qrValue }));
  expect(await codesOf(...units)).toEqual(values);
  const rivals = await member.push(...values.map((qrValue) => newUnit(undefined, { qrValue })));
  expect(rivals.map(({ code, changes }) => [code, changes[1].data.id])).toEqual(units.map((id) => ['qr-taken', id]));
});

test('the database itself refuses a second holder', async () => {
  const database = await openDatabase(server.settings);
  const sameCode = database.updateTable('entries').set({ code: '"A"' }).where('id', '=', b);
  await expect(sameCode.execute().finally(() => database.destroy())).rejects.toThrow(/unique/i);
});

describe('a claim', () => {
  test('for a deleted unit is rejected, and no holder changes', async () => {
    await admin.save(deleteUnit(c));
    expect(await member.push(editUnit(c, { qrValue: 'A', qrTakenFrom: a }))).toMatchObject([rejected('deleted')]);
    expect(await codesOf(a)).toEqual(['A']);
  });

  test('for the code that the unit has is applied, whatever the user saw', async () => {
    await member.save(editUnit(a, { qrValue: 'A', qrWas: 'older' }));
    expect(await codesOf(a)).toEqual(['A']);
  });

  test('on a unit whose code changed meanwhile loses only the code', async () => {
    const [replace, unlink] = await member.push(
      editUnit(a, { name: 'Renamed', qrValue: 'N', qrWas: 'older' }),
      editUnit(a, { qrValue: null }),
    );
    expect([replace, unlink]).toMatchObject(Array(2).fill({ status: 'conflict', code: 'qr-changed' }));
    expect(await admin.row(a)).toMatchObject({ name: 'Renamed', qrValue: 'A', refusedQrValues: ['N'] });
  });

  test('for a code that another unit holds loses only the code', async () => {
    const [twin] = ids(1);
    const items = [newUnit(twin, { qrValue: 'A', qrTakenFrom: b }), saveRecord(record, twin)];
    const { status, body } = await member.post('/sync/push', { items });
    expect(status).toBe(409);
    expect(body.results).toMatchObject([{ status: 'conflict', code: 'qr-taken' }, { status: 'applied' }]);
    expect(body.results[0].changes.map(({ data }) => data)).toEqual([await admin.row(twin), await admin.row(a)]);
    expect(await admin.row(twin)).toMatchObject({ qrValue: null, refusedQrValues: ['A'] });
  });

  test('that names the holder moves the code, and the records stay', async () => {
    await member.save(saveRecord(record, a), editUnit(c, { qrValue: 'A', qrTakenFrom: a }));
    expect(await codesOf(a, c)).toEqual([null, 'A']);
    expect((await admin.row(record)).equipmentId).toBe(a);
  });

  test('that is repeated does not take back a code that has since moved on', async () => {
    const move = editUnit(c, { qrValue: 'A', qrTakenFrom: a });
    await member.save(move, editUnit(a, { qrValue: 'A', qrTakenFrom: c }));
    await member.save(move);
    expect(await codesOf(a, c)).toEqual(['A', null]);
  });
});

test('two units swap codes within one push', async () => {
  await member.save(editUnit(a, { qrValue: 'B', qrWas: 'A', qrTakenFrom: b }), editUnit(b, { qrValue: 'A' }));
  expect(await codesOf(a, b)).toEqual(['B', 'A']);
});

test('a code is free again once it is unlinked or its unit is deleted', async () => {
  await admin.save(editUnit(a, { qrValue: null, qrWas: 'A' }));
  await admin.save(deleteUnit(b));
  await member.save(editUnit(c, { qrValue: 'A' }), editUnit(a, { qrValue: 'B' }));
  expect(await codesOf(a, c)).toEqual(['B', 'A']);
});

test('a refused value stays listed until it is linked or dismissed', async () => {
  await member.push(editUnit(c, { qrValue: 'A' }), editUnit(c, { qrValue: 'B' }), editUnit(c, { name: 'Renamed' }));
  await member.save(editUnit(c, { qrDismiss: 'A' }));
  expect((await admin.row(c)).refusedQrValues).toEqual(['B']);
  await member.save(editUnit(c, { qrValue: 'B', qrTakenFrom: b }));
  expect((await admin.row(c)).refusedQrValues).toEqual([]);
});

describe('combining units', () => {
  test('moves the records, those that arrive later too, and an earlier edit still applies', async () => {
    const [late] = ids(1);
    await member.save(saveRecord(record, c));
    await admin.save(deleteUnit(c, { mergeInto: b }));
    await admin.save(deleteUnit(b, { mergeInto: a }));
    expect(await admin.row(record)).toMatchObject({ equipmentId: a, version: 1, deletedAt: null });

    await member.save(saveRecord(record, c, { title: 'Edited' }, 1), saveRecord(late, c));
    expect(await admin.row(record)).toMatchObject({ equipmentId: a, title: 'Edited' });
    expect((await admin.row(late)).equipmentId).toBe(a);
  });

  test('takes an admin, and a target that is another live unit', async () => {
    expect(await member.push(deleteUnit(c, { mergeInto: a }))).toMatchObject([rejected('forbidden')]);
    await admin.save(deleteUnit(c, { mergeInto: a }), deleteUnit(b));
    const results = await admin.push(...[a, c, b, record].map((mergeInto) => deleteUnit(a, { mergeInto })));
    expect(results).toMatchObject(['invalid', 'invalid', 'deleted', 'missing'].map(rejected));
    expect((await admin.row(a)).deletedAt).toBeNull();
  });
});
