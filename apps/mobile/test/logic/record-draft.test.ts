import { randomUUID } from 'node:crypto';
import { blankRecord, mediaOf, recordContentSchema, submitObstacles } from '@fleetlog/shared';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { faultsOf, storable } from '@/utils/draft-content';
import { RecordDraft } from '@/utils/record-draft';

const NOW = '2025-03-04T05:06:00.000Z';
const BLANK = blankRecord(randomUUID(), NOW);
const STEP = randomUUID();

function newPhoto() {
  return { id: randomUUID(), kind: 'photo', width: 4, height: 3, durationS: null, sizeBytes: 9, capturedAt: NOW };
}

const COMPLETE = { ...BLANK, title: 'Radio', siteName: 'Pit', steps: [{ id: STEP, caption: '', media: [newPhoto()] }] };

function openDraft(content, ports = {}) {
  const disk = { saves: [], isFull: false, isClosed: false };
  const record = {
    content,
    async save(saved) {
      if (disk.isFull || disk.isClosed) throw new Error('No room.');
      disk.saves.push(recordContentSchema.parse(saved));
    },
    close: async () => void (disk.isClosed = true),
  };
  const usual = { record, isNew: false, keepShot: async () => newPhoto(), onAttached() {}, now: () => NOW };
  return { disk, draft: new RecordDraft({ ...usual, ...ports }) };
}

function later(value) {
  return new Promise((resolve) => setTimeout(resolve, 5, value));
}

const text = fc
  .tuple(
    fc.constantFrom('', ' ', '\0', ' \0 '),
    fc.constantFrom('a', '🚜', 'a ', '\n'),
    fc.constantFrom(0, 0, 1, 60, 61, 301, 5001),
  )
  .map(([edge, piece, times]) => edge + piece.repeat(times) + edge);
const typedContent = fc.record({
  title: text,
  description: text,
  siteName: text,
  performedAt: fc.constantFrom(NOW, '2099-01-01T00:00:00.000Z'),
  techDetails: fc.array(fc.record({ id: fc.uuid(), label: text, value: text }), { maxLength: 3 }),
  steps: fc.array(fc.record({ id: fc.uuid(), caption: text, media: fc.constantFrom([], [newPhoto()]) }), {
    maxLength: 3,
  }),
});

test('whatever is typed can be stored, with every photo, and a text is changed only if its field is marked', () => {
  const tidy = (typed) => typed.replaceAll('\0', '').trim();
  fc.assert(
    fc.property(typedContent, (fields) => {
      const typed = { ...BLANK, ...fields };
      const stored = storable(typed, BLANK, NOW);
      const faults = faultsOf(typed, false, NOW);
      expect(recordContentSchema.parse(stored)).toEqual(stored);
      expect(mediaOf(stored)).toEqual(mediaOf(typed));
      for (const name of ['title', 'description', 'siteName']) {
        if (!faults[name]) expect(tidy(stored[name] ?? '')).toBe(tidy(typed[name]));
      }
      for (const [list, name] of [
        ['techDetails', 'label'],
        ['techDetails', 'value'],
        ['steps', 'caption'],
      ]) {
        const unmarked = typed[list].filter((row, n) => tidy(row[name]) && !faults[`${list}.${n}.${name}`]);
        for (const row of unmarked) expect(stored[list].find(({ id }) => id === row.id)[name]).toBe(tidy(row[name]));
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test('whatever is typed into a submitted record, what is stored is still submitted and complete', () => {
  const submitted = { ...COMPLETE, submitRequested: true };
  fc.assert(
    fc.property(typedContent, (fields) => {
      const stored = storable({ ...submitted, ...fields }, submitted, NOW);
      expect([stored.submitRequested, submitObstacles(stored, NOW)]).toEqual([true, []]);
      expect(mediaOf(stored)).toEqual(expect.arrayContaining(mediaOf(fields)));
    }),
    { seed: 1 },
  );
});

test('a burst of keystrokes is one write, with no press of Save', async () => {
  const { draft, disk } = openDraft(BLANK);
  for (const title of ['R', 'Ra', 'Radio']) draft.change({ title });
  await expect.poll(() => draft.state.isStored, { timeout: 20_000 }).toBe(true);
  expect(disk.saves).toMatchObject([{ title: 'Radio' }]);
});

test('an untouched record is stored only if it is new and the user asks', async () => {
  const [left, asked, old] = [
    openDraft(BLANK, { isNew: true }),
    openDraft(BLANK, { isNew: true }),
    openDraft(COMPLETE),
  ];
  await Promise.all([left.draft.close(), asked.draft.save(), old.draft.save()]);
  expect([left, asked, old].map(({ disk }) => disk.saves.length)).toEqual([0, 1, 0]);
});

test.each(['close', 'save', 'submit'])('%s waits for shots that the gallery has yet to hand over', async (ending) => {
  const { draft, disk } = openDraft(COMPLETE, { keepShot: () => later(newPhoto()) });
  void draft.attach(STEP, later([{ name: 'a' }, { name: 'b' }]));
  await draft[ending]();
  expect(mediaOf(disk.saves.at(-1))).toHaveLength(3);
});

test('a shot that is refused while a submit waits stops the submit, once, so that its message is seen', async () => {
  const { draft, disk } = openDraft(COMPLETE, { keepShot: () => Promise.reject(new Error('Too long.')) });
  void draft.attach(STEP, later([{ name: 'run.mov' }]));
  expect(await draft.submit()).toBe(false);
  expect([draft.state.refused, disk.saves]).toEqual([[{ stepId: STEP, name: 'run.mov', reason: 'Too long.' }], []]);
  expect(await draft.submit()).toBe(true);
});

test('a shot whose step was removed meanwhile gets a step of its own', async () => {
  const { draft, disk } = openDraft(COMPLETE);
  void draft.attach(STEP, later([{ name: 'a' }]));
  draft.removeRow('steps', STEP);
  await draft.close();
  expect(disk.saves.at(-1).steps).toMatchObject([{ media: [{ kind: 'photo' }] }]);
});

test('a gallery that fails says why, and holds up no later save', async () => {
  const { draft } = openDraft(COMPLETE);
  await expect(draft.attach(STEP, Promise.reject(new Error('No gallery.')))).rejects.toThrow('No gallery.');
  expect(await draft.submit()).toBe(true);
});

test('a submit that could not be written is not carried out by a later autosave', async () => {
  const { draft, disk } = openDraft(COMPLETE);
  disk.isFull = true;
  await expect(draft.submit()).rejects.toThrow('No room.');
  disk.isFull = false;
  draft.change({ title: 'Radio, half done' });
  await draft.close();
  expect(disk.saves).toMatchObject([{ title: 'Radio, half done', submitRequested: false }]);
});
