import type { Person } from './client';
import type { Stack } from './stack';

/** Writes sessions straight to the database, an hour apart. They are named "손님 1", the newest, and up. */
export async function addPastSessions({ db }: Stack, { id }: Person, count: number) {
  const rows = await db.query<{ id: string }>(
    `insert into sessions (id, owner_id, type, teller_id, profile_ids, status, names, created_at, updated_at)
     select gen_random_uuid(), $1, 'saju', 'daily', '{}', 'open', array['손님 ' || n], at, at
     from generate_series(1, $2) n, lateral (select now() - n * interval '1 hour') moment (at)
     order by n returning id`,
    [id, count],
  );
  return rows.map((row) => row.id);
}
