import { afterEach, expect, test, vi } from 'vitest';
import { drawOrder } from '@/labels/job';
import { stockOf } from '@/labels/stock';

const ZEBRA = stockOf('zebra', 'en');
const units = (count) => Array.from({ length: count }, (_, index) => ({ name: `Truck ${index}`, value: `T-${index}` }));
const orderOf = (ready) => ({ ready, count: ready.length, complete: vi.fn(() => ready) });

/** Every look at the clock finds 10 ms gone, as on a slow phone. */
function slowDown() {
  let now = 0;
  vi.spyOn(Date, 'now').mockImplementation(() => (now += 10));
}

afterEach(() => vi.restoreAllMocks());

test('a long job reports rising progress, and lets other work run after each report', async () => {
  slowDown();
  const events = [];
  const onProgress = (done, total) => {
    events.push(done / total);
    setTimeout(() => events.push('other work'));
  };
  const labels = await drawOrder(orderOf(units(30)), ZEBRA, { signal: new AbortController().signal, onProgress });

  expect(labels).toHaveLength(30);
  const shares = events.filter(Number.isFinite).toSorted();
  expect(events).toEqual(shares.flatMap((share) => [share, 'other work']));
  expect([shares[0] < 0.1, shares.at(-1) > 0.9, shares.at(-1) <= 1]).toEqual([true, true, true]);
});

test('a job that is cancelled early stops at once, and generates no code', async () => {
  slowDown();
  const order = orderOf(units(30));
  const controller = new AbortController();
  const onProgress = vi.fn(() => controller.abort());

  expect(await drawOrder(order, ZEBRA, { signal: controller.signal, onProgress })).toBeUndefined();
  expect(onProgress).toHaveBeenCalledOnce();
  expect(order.complete).not.toHaveBeenCalled();
});

test('a refused job names its densest code and a stock that holds them all, and generates no code', async () => {
  const dense = [130, 200, 140].map((length) => ({ name: `Shovel ${length}`, value: '🚜'.repeat(length) }));
  const order = orderOf([...units(2), ...dense]);

  const job = drawOrder(order, ZEBRA, { signal: new AbortController().signal, onProgress() {} });
  await expect(job).rejects.toThrow(/Shovel 200 .* fits on Avery L7165/);
  expect(order.complete).not.toHaveBeenCalled();
});
