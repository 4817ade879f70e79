import { createHmac, createSecretKey } from 'node:crypto';
import { connectDatabase, type Database } from './database';
import { Jobs } from './jobs';
import type { Logger } from './log';
import { Metrics } from './metrics';
import { createRateLimits, type RateLimits } from './rateLimits';
import type { Settings } from './settings';

/** What every feature stands on. */
export interface Platform {
  settings: Settings;
  /** The base of the links that we hand out. */
  publicUrl: string;
  db: Database;
  log: Logger;
  /** The time for every rule that users meet. Leases alone go by PostgreSQL's clock. */
  now(): Date;
  /** A hash keyed with AUTH_SECRET, for what must be recognised but not kept. */
  hash(text: string): string;
  limits: RateLimits;
  jobs: Jobs;
  metrics: Metrics;
}

export function createPlatform(given: Pick<Platform, 'settings' | 'publicUrl' | 'log' | 'now'>): Platform {
  const { settings, log } = given;
  // One of the connections is the bus's.
  const db = connectDatabase(settings.DATABASE_URL, settings.DATABASE_CONNECTIONS - 1, log);
  const key = createSecretKey(settings.AUTH_SECRET, 'utf8');
  const hash = (text: string): string => createHmac('sha256', key).update(text).digest('base64url');
  const limits = createRateLimits(db, hash, settings.RATE_LIMIT_FACTOR);
  return { ...given, db, hash, limits, jobs: new Jobs(log), metrics: new Metrics() };
}
