import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from './problems';

export const THROTTLE_SECONDS = 15 * 60;

/** Limits guessing. Only failures count, since a whole crew signs in from one address. */
export class GuessThrottle {
  private readonly bySubjectAtAddress = new RateLimiterMemory({ points: 8, duration: THROTTLE_SECONDS });
  private readonly bySubject = new RateLimiterMemory({ points: 18, duration: THROTTLE_SECONDS });
  private readonly byAddress = new RateLimiterMemory({ points: 200, duration: THROTTLE_SECONDS });

  /** Runs `guess`, which fails by finding nothing. */
  async attempt<Found>(
    subject: string,
    address: string,
    guess: () => Promise<Found | undefined>,
  ): Promise<Found | undefined> {
    const counters = [
      [this.bySubjectAtAddress, `${subject} ${address}`],
      [this.bySubject, subject],
      [this.byAddress, address],
    ] as const;

    async function refuseIfSpent(): Promise<void> {
      for (const [limiter, key] of counters) {
        const count = await limiter.get(key);
        if (count?.remainingPoints === 0 && count.msBeforeNext > 0) {
          throw new Refusal('throttled', undefined, { 'retry-after': Math.ceil(count.msBeforeNext / 1000) });
        }
      }
    }

    await refuseIfSpent();
    const found = await guess();
    // Guesses sent side by side all pass the first check. This one keeps their outcome from the sender.
    await refuseIfSpent();
    if (found === undefined) await Promise.all(counters.map(([limiter, key]) => limiter.penalty(key)));
    return found;
  }
}
