import type { NamedBirth } from '@dalmasil/contract';
import { batched } from '../platform/batched';
import type { Sql } from '../platform/database';
import { notFound } from '../platform/problem';

const findBirth = batched<[id: string, userId: string], { birth: NamedBirth }>((sql, keys) =>
  sql.query(
    `select n, birth || jsonb_build_object('name', name) as birth
     from unnest($1::uuid[], $2::uuid[]) with ordinality given (id, user_id, n) join profiles using (id, user_id)`,
    [keys.map(([id]) => id), keys.map(([, userId]) => userId)],
  ),
);

export async function readBirth(sql: Sql, id: string, userId: string): Promise<NamedBirth> {
  return (await findBirth(sql, [id, userId]))?.birth ?? notFound('profile');
}
