import { MINUTE } from '@resident/contract/time';
import { Refusal } from '../errors';

export interface RateLimiter {
  /** Counts a call, and refuses it beyond the limit. `share` is how many people the caller may be. */
  count(caller: string, share?: number): void;
}

/** Counts per process, and forgets everything each minute. */
export function createRateLimiter(callsPerMinute: number, clock: () => Date): RateLimiter {
  const calls = new Map<string, number>();
  let since = 0;
  return {
    count(caller, share = 1) {
      if (callsPerMinute === 0) return;
      const now = clock().getTime();
      if (Math.abs(now - since) >= MINUTE) {
        since = now;
        calls.clear();
      }
      const count = (calls.get(caller) ?? 0) + 1;
      calls.set(caller, count);
      if (count > callsPerMinute * share) throw new Refusal('rate_limited');
    },
  };
}
