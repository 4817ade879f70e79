import type { Page } from '@dalmasil/contract';
import type { z } from 'zod';
import { Refusal } from './problem';

/** The sort key that a cursor holds, or null on the first page. */
export function readCursor<Key>(cursor: string | undefined, schema: z.ZodType<Key>): Key | null {
  if (!cursor) return null;
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_input', 'cursor: not one that this list gave');
  }
}

/** Makes a page from up to `limit + 1` rows. The extra row only shows that there are more. */
export function toPage<Row>(rows: Row[], limit: number, keyOf: (row: Row) => unknown): Page<Row> {
  if (rows.length <= limit) return { items: rows, next: null };
  const next = Buffer.from(JSON.stringify(keyOf(rows[limit - 1]))).toString('base64url');
  return { items: rows.slice(0, limit), next };
}
