import { koreaDay } from '@dalmasil/contract';
import type { Caller } from '../platform/api';
import type { Platform } from '../platform/platform';
import { Refusal } from '../platform/problem';

const PER_USER = 20;
const PER_ADDRESS = 200;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface Asker extends Caller {
  address: string;
}

/** A row of `free_calls`. */
export interface Counter {
  day: string;
  key: string;
  cap: number;
}

export interface Counters {
  /** Free and refunded calls count toward these, and a full one stops free calls. */
  unpaid: Counter[];
  /** Refunded calls count toward this too. It alone stops paid calls, so others' use never does. */
  refunded: Counter;
}

export function countersFor(
  { now, hash, limits, settings }: Platform,
  asker: Pick<Asker, 'id' | 'address'>,
): Counters {
  const day = koreaDay(now());
  const counter = (key: string, cap: number): Counter => ({ day, key, cap: limits.scaled(cap) });
  const user = hash(asker.id);
  return {
    unpaid: [
      counter(`user:${user}`, PER_USER),
      counter(`address:${hash(asker.address)}`, PER_ADDRESS),
      counter('all', settings.FREE_CALLS_PER_DAY),
    ],
    refunded: counter(`refunded:${user}`, PER_USER),
  };
}

export function countedBy({ unpaid, refunded }: Counters, cost: number): Counter[] {
  return cost > 0 ? [...unpaid, refunded] : unpaid;
}

export function dailyLimitReached(now: Date): Refusal {
  const midnight = Date.parse(`${koreaDay(now)}T00:00:00+09:00`) + DAY_MS;
  const retryAfter = Math.ceil((midnight - now.getTime()) / 1000);
  return new Refusal('rate_limited', "Today's limit on free and refunded readings is reached.", {
    retryAfter,
  });
}

export async function forgetPastFreeCalls({ db, now }: Platform): Promise<void> {
  await db.query('delete from free_calls where day < $1', [koreaDay(now())]);
}
