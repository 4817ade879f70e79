import type { Platform } from '../platform/platform';
import { deleteUser } from './deletion';

const GUESTS_PER_RUN = 5_000;

/** Forgets what has run out, and the guests whom no token can reach any more. */
export async function cleanUpAccounts(platform: Platform): Promise<void> {
  const { db, now } = platform;
  await db.query('delete from sign_in_codes where expires_at <= $1', [now()]);
  await db.query('delete from departures where expires_at <= $1', [now()]);
  await db.query('delete from tokens where refresh_until <= $1', [now()]);
  const guests = await db.query<{ id: string }>(
    `select id from users
     where auth_id is null and not exists (select from tokens where user_id = users.id) limit $1`,
    [GUESTS_PER_RUN],
  );
  for (const { id } of guests) await deleteUser(platform, id);
}
