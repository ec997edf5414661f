import { LIMITS, type Media, type RecordContent } from '@fleetlog/shared';
import type { OpenRecord } from '../../src';
import type { Dice } from '../support/dice';
import type { Phone } from '../support/phone';
import { addComment, addUnit, capture, changeUnit, link, sendAllAgain, stepWith } from '../support/work';
import { choose } from './histories';

/** Something that the app told its user was saved. */
export type Saved = { phone: Phone; userId: string } & (
  { kind: 'unit' | 'text' | 'comment'; word: string } | { kind: 'media'; media: Media }
);

/** A person at a phone. They only ever add text and pictures, so all that they save must turn up in the end. */
export class Installer {
  private editor?: { record: OpenRecord; content: RecordContent };

  constructor(
    readonly phone: Phone,
    private readonly dice: Dice,
    private readonly saved: Saved[],
  ) {}

  /** Picks something that the screen offers now. */
  nextTask(): [name: string, task: () => Promise<unknown>] {
    const { phone, dice } = this;
    const { fleet, engine } = phone;
    const unit = dice.pick(fleet.units())?.id;
    const other = dice.pick(fleet.units().filter(({ id }) => id !== unit))?.id;
    const records = fleet.units().flatMap(({ id }) => fleet.recordsOf(id));
    const record = dice.pick(records)?.id;
    const own = dice.pick(records.filter((each) => fleet.mayChange(each)))?.id;
    const refused = dice.pick(phone.unsent.filter(({ maySaveToUnit }) => maySaveToUnit))?.id;
    const tasks: [weight: number, isOffered: unknown, name: string, task: () => Promise<unknown>][] = [
      [unit ? 2 : 20, true, 'adds a unit', () => this.write('unit', (name) => addUnit(phone, name))],
      [1, unit, `edits unit ${unit}`, () => changeUnit(phone, unit, { model: `M${dice.between(1, 99)}` })],
      [2, unit, `links unit ${unit}`, () => link(phone, unit, `TAG-${dice.between(1, 4)}`)],
      [1, other && fleet.isAdmin, `deletes unit ${unit}`, () => engine.units.remove(unit)],
      [1, other && fleet.isAdmin, `combines ${unit} into ${other}`, () => engine.units.combine(unit, other)],
      [own ? 2 : 8, unit && !this.editor, `starts a record on ${unit}`, () => this.open(engine.records.start(unit))],
      [14, own && !this.editor, `edits record ${own}`, () => this.open(engine.records.open(own))],
      [10, this.editor, 'goes on editing', () => this.edit()],
      [5, this.editor, 'leaves the editor', () => this.leaveEditor()],
      [4, record, `comments on ${record}`, () => this.write('comment', (body) => addComment(phone, record, body))],
      [1, own, `deletes record ${own}`, () => engine.records.remove(own)],
      [4, phone.unsent.length, 'sends again', () => sendAllAgain(phone)],
      [2, refused && unit, `saves ${refused} to unit ${unit}`, () => engine.unsent.saveToUnit(refused, unit)],
    ];
    return choose(
      dice,
      tasks.map(([weight, isOffered, name, task]) => [isOffered ? weight : 0, [name, task]]),
    );
  }

  private get author() {
    return { phone: this.phone, userId: this.phone.session.user.id };
  }

  private async write(kind: 'unit' | 'text' | 'comment', save: (word: string) => Promise<unknown>): Promise<void> {
    const saved = { ...this.author, kind, word: `<${this.dice.uuid().slice(-12)}>` };
    await save(saved.word);
    this.saved.push(saved);
  }

  private open(record: OpenRecord): Promise<void> {
    this.editor = { record, content: record.content };
    return this.edit();
  }

  private async edit(): Promise<void> {
    const { dice, phone, author } = this;
    const editor = this.editor!;
    const media = dice.chance(25) ? await capture(phone, dice.pick(['photo', 'video'])) : undefined;
    await this.write('text', async (word) => {
      const content = structuredClone(editor.content);
      const padding = dice.chance(10) && content.description.length < LIMITS.comment ? ' 装'.repeat(1000) : '';
      if (media) content.steps.push({ ...stepWith(media), caption: word });
      else if (dice.chance(20)) content.techDetails.push({ id: dice.uuid(), label: 'Part', value: word });
      else content.description += `${padding} ${word}`;
      if (dice.chance(30)) content.submitRequested = !content.submitRequested && content.steps.length > 0;
      if (dice.chance(5)) content.equipmentId = dice.pick(phone.fleet.units())?.id ?? content.equipmentId;
      await editor.record.save({ ...content, title: 'Radio', siteName: 'North pit' });
      editor.content = content;
    });
    if (media) this.saved.push({ ...author, kind: 'media', media });
    if (dice.chance(65)) await this.leaveEditor();
  }

  async leaveEditor(): Promise<void> {
    await this.editor?.record.close();
    this.editor = undefined;
  }
}
