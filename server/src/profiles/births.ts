import type { NamedBirth } from '@dalmasil/contract';
import { batched, type Numbered } from '../platform/batched';
import type { Sql } from '../platform/database';
import { notFound } from '../platform/problem';

/** Reads the birth of a user's profile. Reads that come together share a query. */
export function birthReader(sql: Sql): (id: string, userId: string) => Promise<NamedBirth> {
  const read = batched((keys: readonly [id: string, userId: string][]) =>
    sql.query<{ birth: NamedBirth } & Numbered>(
      `select n, birth || jsonb_build_object('name', name) as birth
       from unnest($1::uuid[], $2::uuid[]) with ordinality given (id, user_id, n) join profiles using (id, user_id)`,
      [keys.map(([id]) => id), keys.map(([, userId]) => userId)],
    ),
  );
  return async (id, userId) => (await read([id, userId]))?.birth ?? notFound('profile');
}
