import { mediaOf } from '@fleetlog/shared';
import { expect } from 'vitest';
import format1 from './fixtures/store-format-1.json';
import { offline } from './support/network';
import { Phone } from './support/phone';
import { scan } from './support/work';
import type { Yard } from './support/yard';
import { test } from './support/yard-test';

async function phoneHolding(store: object, { scheduler, dice }: Yard): Promise<Phone> {
  const phone = new Phone({ user: format1.user, token: '' }, scheduler, dice.uuid);
  await phone.store.setMany(Object.entries(store).map(([key, value]) => [key, JSON.stringify(value)]));
  return phone;
}

// The fixture is of an app that died while handling a conflict. It stays as it is: later formats add their own.
test('a store of format 1 opens whole', async ({ yard }) => {
  const phone = await phoneHolding(format1.store, yard);
  await phone.restart(offline);
  const { fleet, status, uploads, unsent } = phone.engine.state;
  const [record, draft] = fleet.recordsOf(scan(phone, 'TAG-1')!).sort((a, b) => a.title.localeCompare(b.title));

  expect([fleet.team?.name, fleet.members().length]).toEqual(['North Yard', 2]);
  expect(fleet.units()).toMatchObject([{ name: 'Loader 7' }, { name: '装载机 8', qrValue: 'TAG-2' }]);
  expect([record.title, draft.title]).toEqual(['Radio', 'Unsynced media: Radio']);
  expect(fleet.commentsOf(record.id)).toMatchObject([
    { body: 'Check the fuse', critical: true },
    { body: 'Unsynced edit\nStep: Bracket\nDescription: From ben' },
  ]);
  expect(uploads.get(mediaOf(draft)[0].id)).toMatchObject({ state: 'pending', sizeBytes: 300 });
  expect(unsent).toMatchObject([{ heading: 'Late work', reason: 'The unit was deleted.' }]);
  expect(status).toMatchObject({ pending: 4, failed: 1, unitsComplete: true, historyComplete: true });
});

test('a store of a newer format is refused, and left as it is', async ({ yard }) => {
  const formatKey = Object.keys(format1.store).find((key) => key.endsWith('/format'))!;
  const phone = await phoneHolding({ ...format1.store, [formatKey]: 2 }, yard);
  const before = new Map(phone.store.values);
  await expect(phone.launch()).rejects.toThrow('Update the app');
  expect(phone.store.values).toEqual(before);
});
