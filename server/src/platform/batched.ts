import DataLoader from 'dataloader';
import { isOutage, type Sql } from './database';

/** Which key a row is for, from 1, as `with ordinality` counts. */
interface Numbered {
  n: number;
}

/** For large rows. PostgreSQL works on the next batches while the first is being acted on. */
export const SMALL_BATCH = 8;

/**
 * A statement whose calls in one turn of the event loop run as one. Nothing is cached. If PostgreSQL
 * refuses the batch, each call runs again alone, so that only those at fault fail.
 */
export function batched<Key, Row>(
  run: (sql: Sql, keys: readonly Key[]) => Promise<(Row & Numbered)[]>,
  maxBatchSize = 500,
): (sql: Sql, key: Key) => Promise<Row | null> {
  const loaders = new WeakMap<Sql, DataLoader<Key, Row | null>>();

  async function runInOrder(sql: Sql, keys: readonly Key[]): Promise<(Row | null | Error)[]> {
    try {
      const found = keys.map((): Row | null => null);
      for (const { n, ...row } of await run(sql, keys)) found[n - 1] = row as Row;
      return found;
    } catch (error) {
      if (keys.length === 1 || isOutage(error)) return keys.map(() => error as Error);
      return (await Promise.all(keys.map((key) => runInOrder(sql, [key])))).flat();
    }
  }

  return (sql, key) => {
    const loader =
      loaders.get(sql) ??
      new DataLoader((keys) => runInOrder(sql, keys), {
        cache: false,
        batchScheduleFn: setImmediate,
        maxBatchSize,
      });
    loaders.set(sql, loader);
    return loader.load(key);
  };
}
