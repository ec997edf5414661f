import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  blankRecord,
  describeIssues,
  editSchema,
  joinTeamSchema,
  recordContentSchema,
  signUpSchema,
  submitObstacles,
  timeSchema,
  unitFieldsSchema,
} from '../src';

fc.configureGlobal({ seed: 1, numRuns: 2000 });

const id = '3f9a1c07-52be-4d18-9a66-0c7e41d2b8f3';
const now = '2026-03-02T08:00:00.000Z';
const photo = { id, kind: 'photo', width: 4, height: 3, sizeBytes: 9, capturedAt: now };
const step = (...media: object[]) => ({ id, caption: '', media });
const detail = (label: string, value = '') => ({ id, label, value });
const record = {
  ...blankRecord(id, now),
  title: 'Radio',
  siteName: 'Pit',
  techDetails: [detail('Fuse')],
  steps: [step(photo)],
};

/** Every object and key inside a value. */
function placesIn(value: unknown): [Record<string, unknown>, string][] {
  if (!(value instanceof Object)) return [];
  return Object.entries(value).flatMap(
    ([key, inner]) => [[value, key], ...placesIn(inner)] as ReturnType<typeof placesIn>,
  );
}

test('an edit with any value in any place is refused with a reason, or read to a value that reads the same again', () => {
  const upsert = { id, entityId: id, op: 'upsert' };
  const edits = fc.constantFrom<object>(
    { ...upsert, entity: 'installation', version: 0, payload: record },
    { ...upsert, entity: 'equipment', payload: { name: 'A', make: 'B', qrValue: 'C', qrWas: null, qrTakenFrom: id } },
    { ...upsert, entity: 'comment', payload: { installationId: id, body: 'A', critical: true } },
    { ...upsert, entity: 'equipment', op: 'delete', payload: { mergeInto: id } },
  );
  fc.assert(
    fc.property(edits, fc.nat(), fc.jsonValue(), (valid, place, value) => {
      const edit = structuredClone(valid);
      const [holder, key] = placesIn(edit)[place % placesIn(edit).length];
      holder[key] = value;
      const { data, error } = editSchema.safeParse(edit);
      if (error) expect(describeIssues(error.issues)).not.toBe('');
      else expect(editSchema.parse(data)).toEqual(data);
    }),
  );
});

describe('a record', () => {
  test.each<[string, number, (size: number) => object]>([
    ['title', 120, (size) => ({ title: '🚜'.repeat(size) })],
    ['description', 5000, (size) => ({ description: '🚜'.repeat(size) })],
    ['detail label', 60, (size) => ({ techDetails: [detail('x'.repeat(size))] })],
    ['detail value', 500, (size) => ({ techDetails: [detail('Fuse', 'x'.repeat(size))] })],
    ['step caption', 300, (size) => ({ steps: [{ ...step(), caption: 'x'.repeat(size) }] })],
    ['list of details', 100, (size) => ({ techDetails: Array(size).fill(detail('Fuse')) })],
    ['list of steps', 100, (size) => ({ steps: Array(size).fill(step()) })],
    ['count of media', 60, (size) => ({ steps: [step(photo), step(...Array(size - 1).fill(photo))] })],
    ['video', 120, (size) => ({ steps: [step({ ...photo, kind: 'video', durationS: size + 0.2 })] })],
  ])('has a %s of at most %i, and the refusal names the limit', (_, limit, ofSize) => {
    expect(recordContentSchema.safeParse({ ...record, ...ofSize(limit) }).error).toBeUndefined();
    const { error } = recordContentSchema.safeParse({ ...record, ...ofSize(limit + 1) });
    expect(error?.issues).toMatchObject([{ message: expect.stringContaining(String(limit)) }]);
  });

  test.each([[Array(100_000).fill(null)], [[{ ...step(), media: Array(100_000).fill(null) }]]])(
    'with an enormous list is refused without a look inside',
    (steps) => expect(recordContentSchema.safeParse({ ...record, steps }).error?.issues.length).toBeLessThan(3),
  );

  test.each<[object, string[]]>([
    [{}, []],
    [{ performedAt: '2026-03-02T08:05:00.000Z' }, []],
    [{ performedAt: '2026-03-02T08:05:00.001Z' }, ['performedAt']],
    [{ siteName: null, latitude: 0, longitude: 0 }, []],
    [{ title: ' ', siteName: ' ', steps: [step()] }, ['title', 'siteName', 'steps']],
  ])('with %j has the submit obstacles %j', (change, fields) => {
    const obstacles = submitObstacles(recordContentSchema.parse({ ...record, ...change }), now);
    expect(obstacles.map(({ field }) => field)).toEqual(fields);
  });
});

test('a time in any zone is stored in one spelling, and one that does not exist is refused', () => {
  for (const time of [now, '2026-03-02T08:00:00Z', '2026-03-02T16:00:00.000000+08:00']) {
    expect(timeSchema.parse(time)).toBe(now);
  }
  for (const time of ['2026-02-30T08:00:00.000Z', '2026-03-02T08:00:00', '9999-12-31T23:00:00-08:00', 'today']) {
    expect(timeSchema.safeParse(time).error?.issues).toMatchObject([{ message: 'Enter a date and time.' }]);
  }
});

test('fields as people type them come out clean', () => {
  const fields = {
    name: ' Loader\0 7\n',
    type: 'loader',
    fleetNumber: ' ',
    make: '',
    model: null,
    serialNumber: ' 007',
  };
  expect(unitFieldsSchema.parse(fields)).toMatchObject({
    name: 'Loader 7',
    fleetNumber: null,
    make: null,
    serialNumber: '007',
  });
  expect(joinTeamSchema.parse({ inviteCode: ' ab3-ｋ9z\n' })).toEqual({ inviteCode: 'AB3K9Z' });
  expect(
    signUpSchema.parse({ email: ' Sam@Example.COM ', password: ' cafe\u0301 noir', displayName: ' Sam ' }),
  ).toEqual({
    email: 'sam@example.com',
    password: ' caf\u00e9 noir',
    displayName: 'Sam',
  });
});
