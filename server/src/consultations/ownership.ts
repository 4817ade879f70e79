import type { Sql } from '../platform/database';
import { withoutName } from './redact';
import { endTry, failedWith, findTriesOf } from './tries';

/** Whoever invited this guest into their first room. */
export async function inviterOfGuest(tx: Sql, guestId: string): Promise<string | null> {
  const room = await tx.one<{ ownerId: string }>(
    `select s.owner_id as "ownerId" from rooms r join sessions s on s.id = r.session_id
     where r.joiner_id = $1 order by s.created_at limit 1`,
    [guestId],
  );
  return room?.ownerId ?? null;
}

const MOVES = [
  `update profiles set user_id = $2,
     is_self = is_self and not exists (select from profiles where user_id = $2 and is_self)
   where user_id = $1`,
  // Senders' ids change, so whoever holds these messages must read them again.
  `with moved as (
     update sessions set revision = revision + 1, erased_revision = revision + 1,
       owner_id = case when owner_id = $1 then $2::uuid else owner_id end,
       partner_id = case when partner_id = $1 then nullif($2::uuid, owner_id) else partner_id end
     where id in (select id from sessions where owner_id = $1 union select session_id from rooms where joiner_id = $1)
     returning id
   )
   update messages set sender_id = $2 where session_id in (select id from moved) and sender_id = $1`,
  'update rooms set joiner_id = $2 where joiner_id = $1',
  'update open_tries set payer_id = $2 where payer_id = $1',
  `with trial as (delete from allowance_uses where subject_id = $1)
   update allowance_uses set payer_id = $2 where payer_id = $1 and subject_id <> $1`,
  `update reports r set reporter_id = $2 where reporter_id = $1
     and not exists (select from reports where reporter_id = $2 and message_id = r.message_id)`,
  'update reports set other_id = $2 where other_id = $1',
];

/** Gives a guest's profiles, consultations and room seats to an account. */
export async function moveConsultations(tx: Sql, guestId: string, accountId: string): Promise<void> {
  // Waiting here for a question being stored lets the statements below see it.
  await tx.query('select from sessions where $1 in (owner_id, partner_id) for no key update', [guestId]);
  for (const move of MOVES) await tx.query(move, [guestId, accountId]);
}

interface JoinedRoom {
  id: string;
  names: [inviter: string, partner: string];
  preview: string;
}

async function eraseFromRoom(tx: Sql, room: JoinedRoom, userId: string, now: Date): Promise<void> {
  const [inviter, partner] = room.names;
  // A reply under way would store the name again.
  for (const { id } of await findTriesOf(tx, room.id)) await endTry(tx, id, failedWith('interrupted'), now);
  await tx.query(
    `with theirs as (delete from messages where session_id = $1 and sender_id = $2 returning id)
     delete from messages
     where session_id = $1 and reply_to in (select id from theirs) and (status = 'failed' or kind = 'care')`,
    [room.id, userId],
  );
  const replies = await tx.query<{ id: string; text: string }>(
    'select id, text from messages where session_id = $1 and sender_id is null',
    [room.id],
  );
  await tx.query(
    `update messages m set text = clean.text, citations = '[]', suggestions = '[]'
     from unnest($2::uuid[], $3::text[]) clean (id, text) where m.session_id = $1 and m.id = clean.id`,
    [room.id, replies.map(({ id }) => id), replies.map(({ text }) => withoutName(text, partner, inviter))],
  );
  await tx.query(
    `update sessions set partner_id = null, facts = null, names = names[1:1], profile_ids = profile_ids[1:1],
       preview = $2, revision = revision + 1, erased_revision = revision + 1
     where id = $1`,
    [room.id, withoutName(room.preview, partner, inviter)],
  );
}

/**
 * Takes a user out of other people's rooms. The sessions that they own go with their `users` row.
 * Gives the ids of both.
 */
export async function eraseConsultations(tx: Sql, userId: string, now: Date): Promise<string[]> {
  const rooms = await tx.query<JoinedRoom>(
    `select s.id, s.names, s.preview from rooms r join sessions s on s.id = r.session_id
     where r.joiner_id = $1 for no key update of s`,
    [userId],
  );
  for (const room of rooms) await eraseFromRoom(tx, room, userId, now);
  await tx.query('delete from presences where user_id = $1', [userId]);
  const owned = await tx.query<{ id: string }>('select id from sessions where owner_id = $1', [userId]);
  return [...rooms, ...owned].map(({ id }) => id);
}
