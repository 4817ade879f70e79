import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
} from 'rate-limiter-flexible';
import type { Database } from './database';
import { Refusal } from './problem';

export interface Rate {
  times: number;
  seconds: number;
}

/** Counts one use by `who`, and refuses past the limit. */
export type Limit = (who: string) => Promise<void>;

export interface RateLimits {
  /** A limit times RATE_LIMIT_FACTOR. */
  scaled(times: number): number;
  /** Holds across instances. It takes a connection, so never call it inside a transaction. */
  shared(name: string, rate: Rate): Limit;
  /** Holds on this instance, and costs no query. */
  local(rate: Rate): Limit;
}

async function consume(limiter: RateLimiterAbstract, key: string): Promise<void> {
  try {
    await limiter.consume(key);
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfter = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new Refusal('rate_limited', 'Too many requests. Try again later.', { retryAfter });
  }
}

export function createRateLimits(db: Database, hash: (text: string) => string, factor: number): RateLimits {
  const scaled = (times: number): number => Math.ceil(times * factor);
  return {
    scaled,
    shared(name, { times, seconds }) {
      const limiter = new RateLimiterPostgres({
        storeClient: db.pool,
        storeType: 'pool',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: scaled(times),
        duration: seconds,
      });
      return (who) => consume(limiter, hash(who));
    },
    local({ times, seconds }) {
      const limiter = new RateLimiterMemory({ points: scaled(times), duration: seconds });
      return (who) => consume(limiter, who);
    },
  };
}
