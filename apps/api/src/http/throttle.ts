import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import { Refusal } from './problems';

export const THROTTLE_SECONDS = 15 * 60;

/** Failures allowed in that time. One guesser is stopped well before the account's owner is. */
const FOR_SUBJECT_FROM_ADDRESS = 8;
const FOR_SUBJECT = 18;
/** Past the first, an address's failures are answered 429. Only past the second is the crew behind it stopped too. */
const FROM_ADDRESS = { warned: 18, stopped: 200 };

function throttled({ msBeforeNext }: RateLimiterRes): Refusal {
  return new Refusal('throttled', undefined, { 'retry-after': Math.ceil(msBeforeNext / 1000) });
}

/** Limits guessing at passwords or invite codes. Only failures count. */
export class GuessThrottle {
  private readonly failures = new RateLimiterMemory({ points: FROM_ADDRESS.stopped, duration: THROTTLE_SECONDS });

  /** Runs `guess`, which fails by finding nothing. */
  async attempt<Found>(
    subject: string,
    address: string,
    guess: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const allowances = new Map([
      [`from ${address}`, FROM_ADDRESS.stopped],
      [`from ${address} for ${subject}`, FOR_SUBJECT_FROM_ADDRESS],
      [`for ${subject}`, FOR_SUBJECT],
    ]);
    await this.refuseIfSpent(allowances);
    const found = await guess();
    // Guesses sent side by side all pass the first check. This one keeps their outcome from the sender.
    await this.refuseIfSpent(allowances);
    if (found !== undefined) return found;

    const [fromAddress] = await Promise.all(Array.from(allowances.keys(), (key) => this.failures.penalty(key)));
    if (fromAddress && fromAddress.consumedPoints > FROM_ADDRESS.warned) throw throttled(fromAddress);
    return undefined;
  }

  private async refuseIfSpent(allowances: Map<string, number>): Promise<void> {
    for (const [key, allowed] of allowances) {
      const count = await this.failures.get(key);
      if (count && count.consumedPoints >= allowed && count.msBeforeNext > 0) throw throttled(count);
    }
  }
}
