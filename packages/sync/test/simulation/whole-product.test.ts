import { mediaOf } from '@fleetlog/shared';
import { expect } from 'vitest';
import { DAY } from '../support/clock';
import { offline } from '../support/network';
import type { Phone } from '../support/phone';
import { server, type Backup } from '../support/server';
import { addUnit, sendAllAgain } from '../support/work';
import { expectAgreement, live, type Yard } from '../support/yard';
import { deletedText, expectAllOnServer, expectNothingTwice, traceOf } from './audit';
import { choose, testHistories, type Crew, type Note } from './histories';
import { Installer, type Saved } from './installer';
import { anyWeather, signalIn } from './weather';

/** Who signs in on each phone. The admin has two, and the last is passed around. */
const OWNERS = [['ada'], ['ada'], ['ben'], ['cem'], ['dee', 'ben']];

/** What the app may tell a user instead of saving. Any other error is a fault. */
const FAIR_REFUSAL = /Could not save on this device|cannot be in the future/;

class Shift {
  private readonly saved: Saved[] = [];
  private readonly installers = new Map<Phone, Installer>();
  private readonly busy = new Set<Installer>();
  private readonly backups: Backup[] = [];
  private readonly errors: Error[] = [];

  constructor(
    private readonly yard: Yard,
    private readonly crew: Crew,
    private readonly phones: Phone[],
    private readonly note: Note,
    /** A phone cannot send again what it had to evict, so a history has restores or full storage, not both. */
    private readonly hasRestores: boolean,
  ) {
    for (const phone of phones) this.installers.set(phone, new Installer(phone, yard.dice, this.saved));
  }

  async step(): Promise<void> {
    const { dice, scheduler } = this.yard;
    const phone = dice.pick(this.phones);
    const index = this.phones.indexOf(phone);
    const { id, teamId, displayName, isAdmin } = phone.session.user;
    const note = (event: string) => this.note(`${displayName} on phone ${index} ${event}`);
    if (phone.wasRefused) await this.signIn(phone, dice.pick(OWNERS[index]));
    if (!phone.isRunning) await this.launch(phone);

    const weather = anyWeather(dice);
    const room = dice.pick([Infinity, 0, dice.between(0, 6000)]);
    const mishaps: [weight: number, name: string, happen: () => unknown][] = [
      [8, `is ${weather}`, () => ((phone.signal = signalIn(weather, dice)), phone.wake())],
      [5, 'waits', () => phone.clock.advance(dice.pick([5_000, 60_000, 600_000]))],
      [4, 'is about to crash', () => phone.killAfterWrites(dice.between(0, 12))],
      [1, 'crashes', () => phone.kill()],
      [2, 'signs out', () => this.signIn(phone, dice.pick(OWNERS[index]))],
      [2, 'has a wrong clock', () => (phone.clock.wrongBy = DAY * dice.between(-6, 6) * (this.hasRestores ? 1 : 90))],
      [Number(!isAdmin), 'is removed', () => this.yard.api.removeMember(teamId, id).catch(() => 'already')],
      [this.hasRestores ? 0 : 4, `has ${room} bytes free`, () => (phone.store.capacity = phone.store.usedBytes + room)],
      [this.hasRestores ? 5 : 0, 'looks on', () => this.backUpOrRestore()],
    ];
    if (dice.chance(40)) {
      const [, name, happen] = choose(
        dice,
        mishaps.map((mishap) => [mishap[0], mishap]),
      );
      note(name);
      await happen();
    } else this.work(this.installers.get(phone)!, note);
    await scheduler.advance(dice.pick([1, 1, 3, 3, 10, 40]));
  }

  /** With room and signal, every user syncs, then rescues what their Team tab lists. Nothing else may be needed. */
  async audit(): Promise<void> {
    const { yard } = this;
    for (const phone of this.phones) {
      phone.signal = signalIn('fair', yard.dice);
      phone.store.capacity = Infinity;
      phone.store.beforeWrite = () => {};
    }
    await yard.settle();
    for (const [phone, installer] of this.installers) if (phone.isRunning) await installer.leaveEditor();
    await this.everyUserInTurn(async (phone) => {
      if (this.hasRestores && phone.unsent.length > 0) await Promise.all([sendAllAgain(phone), yard.settle()]);
      await Promise.all([this.rescue(phone), yard.settle()]);
    });
    // Rescued work can name files that a teammate's phone holds.
    const awaitsFiles = live((await yard.rows()).installation).some(({ awaitedFiles }) => awaitedFiles.length > 0);
    if (awaitsFiles) await this.everyUserInTurn(() => yard.settle());
    expect(this.errors).toEqual([]);
    await expectAllOnServer(this.saved, yard);

    const rows = await yard.rows();
    if (!this.hasRestores) expectNothingTwice(this.saved, rows);
    const pictures = live(rows.installation).flatMap((record) => mediaOf(record).map((item) => item.thumbnailId!));
    await this.everyUserInTurn(async (phone) => {
      expectAgreement(phone, rows);
      expect(phone.status).toMatchObject({ connection: 'online', pending: 0, historyComplete: true });
      expect(pictures.filter((id) => !phone.files.has(id))).toEqual([]);
      if (phone.status.isShortOfRoom) await phone.restart();
      await phone.restart(offline);
      expectAgreement(phone, rows);
    });
  }

  private work(installer: Installer, note: Note): void {
    if (this.busy.has(installer)) return;
    const [name, task] = installer.nextTask();
    note(name);
    this.busy.add(installer);
    void task()
      .then(() => note(`has saved; the last thing saved is ${this.saved.slice(-1).map(traceOf)}`))
      .catch((error) =>
        FAIR_REFUSAL.test(error.message) ? note(`is told: ${error.message}`) : this.errors.push(error),
      )
      .finally(() => this.busy.delete(installer));
  }

  private async backUpOrRestore(): Promise<void> {
    const { dice } = this.yard;
    if (this.backups.length === 0 || dice.chance(30)) {
      return this.note(`backup ${this.backups.push(await server.backUp())} is taken`);
    }
    const deleted = deletedText(await this.yard.rows());
    this.saved.push(...this.saved.splice(0).filter((saved) => !deleted.includes(traceOf(saved))));
    this.backups.length = dice.between(1, this.backups.length);
    this.note(`backup ${this.backups.length} is restored`);
    await server.restore(this.backups.at(-1)!);
  }

  private async launch(phone: Phone): Promise<void> {
    await this.yard.scheduler.finish(phone.launch());
    this.installers.set(phone, new Installer(phone, this.yard.dice, this.saved));
  }

  private async signIn(phone: Phone, name: string): Promise<void> {
    phone.store.beforeWrite = () => {};
    if (phone.isRunning) await this.yard.scheduler.finish(phone.engine.close());
    const { displayName } = phone.session.user;
    if (phone.wasRefused) this.crew[displayName] = await this.yard.signIn(displayName);
    phone.session = this.crew[name];
    await this.launch(phone);
  }

  private async everyUserInTurn(act: (phone: Phone) => Promise<void>): Promise<void> {
    for (const [index, phone] of this.phones.entries()) {
      const current = phone.session.user.displayName;
      for (const name of new Set([current, ...OWNERS[index]])) {
        phone.signal = signalIn('fair', this.yard.dice);
        if (name !== current || !phone.isRunning) await this.signIn(phone, name);
        await Promise.all([phone.engine.retry(), this.yard.settle()]);
        if (phone.wasRefused) {
          await this.signIn(phone, name);
          await Promise.all([phone.engine.retry(), this.yard.settle()]);
        }
        await act(phone);
      }
    }
  }

  private async rescue(phone: Phone): Promise<void> {
    const next = () => phone.unsent.find(({ maySaveToUnit }) => maySaveToUnit);
    if (!next()) return;
    const unitId = await addUnit(phone, 'Rescued work');
    for (let work = next(); work; work = next()) await phone.engine.unsent.saveToUnit(work.id, unitId);
  }
}

testHistories('five phones converge, and all that was saved is on the server or listed', async (yard, crew, note) => {
  const phones = [];
  for (const [name] of OWNERS) phones.push(await yard.phone(crew[name]));
  const shift = new Shift(yard, crew, phones, note, yard.dice.chance(40));
  for (let steps = yard.dice.between(10, yard.dice.pick([30, 30, 70])); steps > 0; steps--) await shift.step();
  await shift.audit();
});
