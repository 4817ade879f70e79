import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';
import type { Logger } from './platform/log';

/** Instances that start together wait for each other. */
export async function migrate(databaseUrl: string, log: Logger): Promise<void> {
  const say = (message: string): void => log.debug(message);
  await runner({
    databaseUrl,
    // The same path from src/ and from the bundle in dist/.
    dir: fileURLToPath(new URL('../migrations', import.meta.url)),
    migrationsTable: 'migrations',
    direction: 'up',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    logger: { info: say, warn: say, error: say },
  });
}
