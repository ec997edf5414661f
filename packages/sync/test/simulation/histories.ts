import { beforeAll, test } from 'vitest';
import type { Dice } from '../support/dice';
import type { Session } from '../support/phone';
import { server, type Backup } from '../support/server';
import { Yard } from '../support/yard';

const FIRST_SEED = Number(process.env.SEED ?? 1);
const HISTORIES = Number(process.env.HISTORIES ?? 200);
const HISTORIES_PER_TEST = 50;

/** Tells the story that a failure prints. */
export type Note = (event: string) => void;

/** By name. The admins are ada and cem. */
export type Crew = Record<string, Session>;

/** Picks one of the actions, each as often as its weight. */
export function choose<Action>(dice: Dice, actions: [weight: number, action: Action][]): Action {
  return dice.pick(actions.flatMap(([weight, action]) => Array<Action>(weight).fill(action)));
}

export function testHistories(rule: string, play: (yard: Yard, crew: Crew, note: Note) => Promise<void>): void {
  const crew: Crew = {};
  let yard: Yard;
  let start: Backup;
  beforeAll(async () => {
    yard = await Yard.open();
    for (const name of ['ada', 'ben', 'cem', 'dee']) crew[name] = await yard.signIn(name);
    await yard.api.setAdmin(crew.cem.user.teamId, crew.cem.user.id, true);
    start = await server.backUp();
  });

  for (let first = FIRST_SEED; first < FIRST_SEED + HISTORIES; first += HISTORIES_PER_TEST) {
    const last = Math.min(first + HISTORIES_PER_TEST, FIRST_SEED + HISTORIES) - 1;
    test(`${rule} (seeds ${first} to ${last})`, { timeout: 600_000 }, async ({ task }) => {
      for (let seed = first; seed <= last; seed++) {
        await server.restore(start);
        const story: string[] = [];
        await play(yard.seeded(seed), { ...crew }, (event) => story.push(event)).catch((error: Error) => {
          const replay = `SEED=${seed} HISTORIES=1 npx vitest run ${task.file.name}`;
          console.error(`${story.join('\n')}\n\nTo replay: ${replay}`);
          throw error;
        });
      }
    });
  }
}
