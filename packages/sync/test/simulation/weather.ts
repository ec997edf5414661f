import type { PullPage } from '@fleetlog/shared';
import type { Dice } from '../support/dice';
import {
  answering,
  losingAnswers,
  nameOf,
  offline,
  online,
  only,
  PULL,
  PUSH,
  timingOut,
  type Send,
  type Signal,
} from '../support/network';
import { choose } from './histories';

/**
 * The server's pages hold more rows than a simulated team has, so this cuts some short. The cursor
 * of such a page is the server's, then `~`, then the one to read from again.
 */
function withShortPages(dice: Dice, send: Send): Send {
  return async (call) => {
    if (nameOf(call) === PUSH) return send({ ...call, body: String(call.body).replace(/~[\w.-]*"}$/, '"}') });
    if (nameOf(call) !== PULL) return send(call);

    const asked = new URLSearchParams(call.url.split('?')[1]);
    const [mark, since = mark] = (asked.get('since') ?? '').split('~');
    const seen = asked.get('seen')?.split('~')[0] ?? mark;
    const answer = await send({ ...call, url: `/sync?${new URLSearchParams({ since, seen })}` });
    if (answer.status !== 200 || dice.chance(75)) return answer;

    const { changes, cursor }: PullPage = JSON.parse(answer.body.toString());
    if (changes.length < 2) return answer;
    const page = { changes: changes.slice(0, -dice.between(1, changes.length - 1)), cursor: `${cursor}~${since}` };
    return { ...answer, body: Buffer.from(JSON.stringify({ ...page, hasMore: true })) };
  };
}

function patchy(dice: Dice): Signal {
  const delayed: (() => Promise<unknown>)[] = [];
  const arrivingLate: Signal = (call, send) => {
    delayed.push(() => send(call));
    return timingOut(call, send);
  };
  return async (call, send) => {
    if (dice.chance(40)) void delayed.shift()?.();
    return choose<Signal>(dice, [
      [10, online],
      [2, offline],
      [3, losingAnswers()],
      [2, losingAnswers(timingOut)],
      [1, answering(503)],
      [1, arrivingLate],
      [2, losingAnswers(online)],
    ])(call, send);
  };
}

const WEATHERS = {
  fair: () => online,
  offline: () => offline,
  patchy,
  'without answers': () => losingAnswers(),
  'without pulls': () => only(PULL, offline),
};

export type Weather = keyof typeof WEATHERS;

export function anyWeather(dice: Dice): Weather {
  return choose<Weather>(dice, [
    [3, 'fair'],
    [3, 'offline'],
    [4, 'patchy'],
    [1, 'without answers'],
    [1, 'without pulls'],
  ]);
}

/** `atServer` sees each call that gets through, as it is applied. */
export function signalIn(weather: Weather, dice: Dice, atServer = online): Signal {
  const signal = WEATHERS[weather](dice);
  return (call, send) =>
    signal(
      call,
      withShortPages(dice, (arrived) => atServer(arrived, send)),
    );
}
