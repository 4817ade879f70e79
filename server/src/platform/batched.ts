import DataLoader from 'dataloader';
import type { Sql } from './database';

/** Which key a row is for, from 1, as `with ordinality` counts. */
export interface Numbered {
  n: number;
}

/** A look-up whose calls in one turn of the event loop share a query. Nothing is cached. */
export function batched<Key, Row>(
  read: (sql: Sql, keys: readonly Key[]) => Promise<(Row & Numbered)[]>,
  maxBatchSize = 500,
): (sql: Sql, key: Key) => Promise<Row | null> {
  const loaders = new WeakMap<Sql, DataLoader<Key, Row | null>>();

  async function readInOrder(sql: Sql, keys: readonly Key[]): Promise<(Row | null)[]> {
    const found = keys.map((): Row | null => null);
    for (const row of await read(sql, keys)) found[row.n - 1] = row;
    return found;
  }

  return (sql, key) => {
    const loader =
      loaders.get(sql) ??
      new DataLoader((keys) => readInOrder(sql, keys), {
        cache: false,
        batchScheduleFn: setImmediate,
        maxBatchSize,
      });
    loaders.set(sql, loader);
    return loader.load(key);
  };
}
