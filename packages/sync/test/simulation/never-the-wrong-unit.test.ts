import { expect } from 'vitest';
import type { Dice } from '../support/dice';
import { nameOf, PUSH, type Signal } from '../support/network';
import type { Phone } from '../support/phone';
import { addRecord, link, scan, unitFields } from '../support/work';
import { expectAgreement, type Yard } from '../support/yard';
import { choose, testHistories, type Crew, type Note } from './histories';
import { TagBoard, type Deed } from './tag-board';
import { anyWeather, signalIn } from './weather';

/** Few, so that people collide, and alike, so that any loose match shows. */
const TAGS = ['TAG-1', 'tag-1', 'TAG1', 'constructor', 'EQ-3f9a1c07-52be-4d18-9a66-0c7e41d2b8f3'];

async function act(phone: Phone, dice: Dice): Promise<Deed> {
  const { fleet, engine } = phone;
  const tag = dice.chance(80) ? dice.pick(TAGS) : null;
  const sawHolder = scan(phone, tag ?? '');
  const create = async (): Promise<Deed> => {
    const unit = await engine.units.create(unitFields('Loader'), { value: tag, takenFrom: sawHolder });
    return { did: 'create', unit, tag, sawTag: null, sawHolder };
  };
  if (fleet.unitCount < 2) return create();

  const { id: unit, qrValue: sawTag, refusedQrValues } = dice.pick(fleet.units());
  const [refused] = refusedQrValues;
  const into = scan(phone, refused ?? '') ?? dice.pick(fleet.units().filter(({ id }) => id !== unit)).id;
  const asAdmin = Number(fleet.isAdmin);
  return choose<() => Promise<Deed>>(dice, [
    [2, create],
    [tag === sawTag ? 0 : 9, () => link(phone, unit, tag).then(() => ({ did: 'tag', unit, tag, sawTag, sawHolder }))],
    [4, () => addRecord(phone, unit).then((record) => ({ did: 'log', unit, record }))],
    [asAdmin, () => engine.units.remove(unit).then(() => ({ did: 'scrap', unit }))],
    [2 * asAdmin, () => engine.units.combine(unit, into).then(() => ({ did: 'combine', unit, into }))],
    [
      refused ? 3 : 0,
      () => engine.units.dismissRefusedCode(unit, refused).then(() => ({ did: 'dismiss', unit, tag: refused })),
    ],
  ])();
}

function expectOneHolderEach(phone: Phone): void {
  const units = phone.fleet.units();
  const holders = TAGS.map((tag) => units.flatMap(({ id, qrValue }) => (qrValue === tag ? id : [])).join());
  expect(holders).toEqual(TAGS.map((tag) => scan(phone, tag) ?? ''));
}

function expectLinksOf(board: TagBoard, phone: Phone): void {
  const units = phone.fleet.units().map(({ id }) => id);
  const homes = units.flatMap((unit) => phone.fleet.recordsOf(unit).map(({ id }) => [id, unit]));
  expect(TAGS.map((tag) => scan(phone, tag))).toEqual(TAGS.map((tag) => board.holders.get(tag)));
  expect(units.sort()).toEqual([...board.inService].sort());
  expect(homes.sort()).toEqual([...board.recordHomes].filter(([, unit]) => board.inService.has(unit)).sort());
}

/** A refused code shows on the unit that claimed it, and on the one that holds it. */
function expectDisputesOf(board: TagBoard, { fleet }: Phone): void {
  for (const unit of fleet.units()) {
    const shown = fleet.disputesOf(unit).map(({ claimant, value }) => `${claimant.id} ${value}`);
    const due = [...board.refusals].filter((text) => text.startsWith(unit.id) || text.endsWith(` ${unit.qrValue}`));
    expect(shown.sort()).toEqual(due.sort());
  }
}

async function play(yard: Yard, crew: Crew, note: Note): Promise<void> {
  const { dice, scheduler } = yard;
  const phones = [await yard.phone(crew.ada), await yard.phone(crew.ben), await yard.phone(crew.cem)];

  // The model is told only what people did, and the order in which the server met their items.
  const deeds = new Map<string, Deed>();
  const arrivals: string[] = [];
  const noteArrivals: Signal = async (call, send) => {
    const answer = await send(call);
    if (nameOf(call) === PUSH) for (const { id } of JSON.parse(String(call.body)).items) arrivals.push(id);
    return answer;
  };
  let newestItem = '';
  for (const phone of phones) {
    phone.signal = signalIn('fair', dice, noteArrivals);
    phone.store.beforeWrite = (key) => {
      if (key.includes('/outbox/') && !phone.store.values.has(key)) newestItem = key.slice(-36);
    };
  }

  // With one person at work nothing is contested, so their phone must show just what they did, at every moment.
  const alone = dice.chance(20) ? new TagBoard() : undefined;
  for (let step = dice.between(8, dice.pick([20, 20, 40])); step > 0; step--) {
    const phone = alone ? phones[0] : dice.pick(phones);
    const who = phone.session.user.displayName;
    if (dice.chance(25)) {
      const weather = anyWeather(dice);
      note(`${who} is ${weather}`);
      phone.signal = signalIn(weather, dice, noteArrivals);
      phone.clock.advance(dice.pick([0, 5_000, 60_000]));
      phone.wake();
    } else {
      const deed = await scheduler.finish(act(phone, dice));
      note(`${who}: ${JSON.stringify(deed)}`);
      deeds.set(newestItem, deed);
      alone?.take(deed);
    }
    await scheduler.advance(dice.pick([0, 0, 1, 3, 8, 30]));
    phones.forEach(expectOneHolderEach);
    if (alone) expectLinksOf(alone, phone);
    if (alone) expectDisputesOf(alone, phone);
  }

  for (const phone of phones) phone.signal = signalIn('fair', dice, noteArrivals);
  await yard.settle();
  for (const phone of [...phones, ...phones.slice(0, 2)]) await scheduler.finish(phone.engine.retry());

  const board = new TagBoard();
  for (const id of arrivals) if (deeds.has(id) && board.take(deeds.get(id)!)) deeds.delete(id);
  const rows = await yard.rows();
  expect(new Map(rows.installation.map(({ id, equipmentId }) => [id, equipmentId]))).toEqual(board.recordHomes);
  expect(phones.flatMap(({ unsent }) => unsent.map(({ id }) => id)).sort()).toEqual([...deeds.keys()].sort());
  for (const phone of phones) {
    expect(phone.status.pending).toBe(0);
    expectAgreement(phone, rows);
    expectLinksOf(alone ?? board, phone);
    expectDisputesOf(alone ?? board, phone);
  }
}

testHistories('three phones end up with the links, disputes and records of an independent model', play);
