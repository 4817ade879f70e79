import DataLoader from 'dataloader';

/** Which key a row is for, from 1, as `with ordinality` counts. */
export interface Numbered {
  n: number;
}

/** A look-up whose calls in one turn of the event loop share one query. Nothing is cached. */
export function batched<Key, Row extends Numbered>(
  read: (keys: readonly Key[]) => Promise<Row[]>,
): (key: Key) => Promise<Omit<Row, 'n'> | null> {
  const loader = new DataLoader(
    async (keys: readonly Key[]) => {
      const found = keys.map((): Omit<Row, 'n'> | null => null);
      for (const { n, ...row } of await read(keys)) found[n - 1] = row;
      return found;
    },
    { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 500 },
  );
  return (key) => loader.load(key);
}
