import { test as plainTest } from 'vitest';
import type { Phone } from './phone';
import { addUnit } from './work';
import { Yard } from './yard';

/** `ada` is the admin's phone and `ben` a member's. Both know `loader`, a unit with the code TAG-1. */
export const test = plainTest.extend<{ yard: Yard; ada: Phone; ben: Phone; loader: string }>({
  yard: async ({ task: _ }, provide) => {
    const yard = await Yard.open();
    await provide(yard);
    await yard.settle();
  },
  ada: async ({ yard }, provide) => provide(await yard.phone('ada')),
  ben: async ({ yard }, provide) => provide(await yard.phone('ben')),
  loader: async ({ ada, ben }, provide) => {
    const id = await addUnit(ada, 'Loader 7', 'TAG-1');
    await ben.connect();
    ada.calls = [];
    ben.calls = [];
    await provide(id);
  },
});
