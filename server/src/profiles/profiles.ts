import { randomUUID } from 'node:crypto';
import { koreaDay, LIMITS, type Profile, type ProfileInput } from '@dalmasil/contract';
import { computePillars, normalizeBirth } from '@dalmasil/saju';
import type { Birth } from '@dalmasil/saju/types';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound, Refusal } from '../platform/problem';

type ProfileRow = Omit<Profile, keyof Birth | 'pillars'> & { birth: Birth };

/** The user's profiles, or only the one with this id. */
export async function readProfiles({ db, now }: Platform, userId: string, id?: string): Promise<Profile[]> {
  const rows = await db.query<ProfileRow>(
    `select p.id, p.user_id as "userId", p.name, p.birth, p.is_self as "isSelf",
       not exists (select from allowance_uses where subject_id = p.id and kind = 'freeReading') as "freeReadingLeft",
       (select coalesce(json_agg(json_build_object('sessionId', id, 'topic', topic, 'tellerId', teller_id)
           order by created_at desc), '[]')
         from (select distinct on (topic, teller_id) id, topic, teller_id, created_at from sessions
           where reading_of = p.id order by topic, teller_id, created_at desc) latest) as readings
     from profiles p where p.user_id = $1 and ($2::uuid is null or p.id = $2)
     order by p.is_self desc, p.created_at, p.id`,
    [userId, id],
  );
  const today = koreaDay(now());
  return rows.map(({ birth, ...row }) => ({ ...row, ...birth, pillars: computePillars(birth, today) }));
}

/** The clean form of a birth. One that gives no chart is refused. */
function checkedBirth(typed: Birth, today: string): Birth {
  computePillars(typed, today);
  return normalizeBirth(typed);
}

/** Checks the birth, runs `write` with the user's other saves held off, and keeps one profile as their own. */
async function save(
  platform: Platform,
  userId: string,
  id: string,
  { name, isSelf, ...typed }: ProfileInput,
  write: (
    tx: Sql,
    values: [id: string, userId: string, name: string, birth: Birth, isSelf: boolean],
  ) => Promise<unknown>,
): Promise<Profile> {
  const birth = checkedBirth(typed, koreaDay(platform.now()));
  await platform.db.transaction(async (tx) => {
    await tx.query('select from users where id = $1 for no key update', [userId]);
    if (isSelf)
      await tx.query('update profiles set is_self = false where user_id = $2 and is_self and id <> $1', [
        id,
        userId,
      ]);
    await write(tx, [id, userId, name, birth, isSelf]);
    if (!(await tx.one('select from profiles where id = $1 and user_id = $2', [id, userId])))
      notFound('profile');
  });
  return (await readProfiles(platform, userId, id)).at(0) ?? notFound('profile');
}

export function createProfile(
  platform: Platform,
  userId: string,
  { id = randomUUID(), ...input }: ProfileInput & { id?: string },
): Promise<Profile> {
  return save(platform, userId, id, input, async (tx, values) => {
    const others = await tx.query('select from profiles where user_id = $2 and id <> $1', [id, userId]);
    if (others.length >= LIMITS.profiles) {
      throw new Refusal('too_many_profiles', `An account holds up to ${LIMITS.profiles} profiles.`);
    }
    await tx.query(
      `insert into profiles (id, user_id, name, birth, is_self, created_at)
       values ($1, $2, $3, $4, $5, $6) on conflict (id) do nothing`,
      [...values, platform.now()],
    );
  });
}

/** A birth with its defaults spelt out, so that naming a default is no change. */
const withDefaults = (birth: string): string =>
  `('{"timeMode": "standard", "dayBoundary": "zi"}' || ${birth})`;

export function updateProfile(
  platform: Platform,
  userId: string,
  id: string,
  input: ProfileInput,
): Promise<Profile> {
  return save(platform, userId, id, input, (tx, values) =>
    tx.query(
      `with outdated as (
         update sessions set reading_of = null where reading_of = (select id from profiles
           where id = $1 and user_id = $2 and ${withDefaults('birth')} <> ${withDefaults('$4::jsonb')})
       )
       update profiles set name = $3, birth = $4, is_self = $5 where id = $1 and user_id = $2`,
      values,
    ),
  );
}

export async function deleteProfile(sql: Sql, userId: string, id: string): Promise<void> {
  const deleted = await sql.one('delete from profiles where id = $1 and user_id = $2 returning id', [
    id,
    userId,
  ]);
  if (!deleted) notFound('profile');
}
