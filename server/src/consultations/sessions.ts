import { LIMITS, type Message, type Room, type Session } from '@dalmasil/contract';
import { batched, SMALL_BATCH } from '../platform/batched';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/problem';
import { MESSAGE } from './messages';

/** What the row `s` of `sessions` is, and whose. */
export const CONSULTATION = `s.id, s.owner_id as "ownerId", s.type, s.topic, s.teller_id as "tellerId",
  s.profile_ids as "profileIds", s.status, s.names`;

/** The row `s` of `sessions`, as a SessionSummary. */
export const SUMMARY = `${CONSULTATION}, s.preview, s.created_at as "createdAt", s.updated_at as "updatedAt"`;

/** Session $1, if user $2 may see it. */
export const VISIBLE_SESSION = 'sessions s where s.id = $1 and $2 in (s.owner_id, s.partner_id)';

/** The same for each row `given` of a batch, by its `id` and `user_id`. */
export const GIVEN_SESSION = `lateral (
  select * from sessions where id = given.id and given.user_id in (owner_id, partner_id) limit 1) s`;

export const INVITER_CAN_PAY = '(select rights > 0 from users where id = s.owner_id)';

const ROOM = `(select json_build_object(
    'inviteToken', r.invite_token, 'expiresAt', r.expires_at,
    'memberIds', array_remove(array[s.owner_id, s.partner_id], null),
    'presentIds', array(select p.user_id from presences p
      where p.session_id = s.id and p.user_id in (s.owner_id, s.partner_id) order by 1),
    'partnerQuestionLimit', r.partner_question_limit,
    'partnerQuestionsUsed', (select count(*) from allowance_uses
      where subject_id = s.id and kind = 'partnerQuestion'),
    'inviterCanPay', ${INVITER_CAN_PAY})
  from rooms r where r.session_id = s.id)`;

const SESSION = `${SUMMARY}, s.facts, ${ROOM} as room, s.revision, s.erased_revision as "erasedRevision"`;

type SessionRow = Omit<Session, 'room'> & { room: Omit<Room, 'inviteUrl'> | null };
type Reader = Pick<Platform, 'db' | 'publicUrl'>;

function toSession({ room, ...session }: SessionRow, publicUrl: string): Session {
  return {
    ...session,
    room: room && {
      ...room,
      inviteUrl: `${publicUrl}/join/${room.inviteToken}`,
      expiresAt: new Date(room.expiresAt).toISOString(),
    },
  };
}

export async function requireSession(sql: Sql, id: string, userId: string): Promise<void> {
  if (!(await sql.one(`select from ${VISIBLE_SESSION}`, [id, userId]))) notFound('session');
}

export interface Changes {
  session: Session;
  messages: Message[];
  /** How far `messages` reach. It is short of the session's revision when there are more. */
  revision: number;
}

const CHANGES = `
  select n, ${SESSION},
    (select json_agg(${MESSAGE} order by m.seq) from (
       select reply.* from open_tries t,
         lateral (select * from messages where session_id = s.id and id = t.message_id limit 1) reply
       where t.session_id = s.id and (t.revision <= after or after is null)
       union all select * from messages
       where session_id = s.id and revision > after and revision <= after + ${LIMITS.maxPageSize}) m) as messages
  from rows from (json_to_recordset($1) as (id uuid, "userId" uuid, after bigint))
    with ordinality given (id, user_id, after, n), ${GIVEN_SESSION}`;

const findChanges = batched<
  { id: string; userId: string; after: number | null },
  SessionRow & { messages: Message[] | null }
>((sql, given) => sql.query(CHANGES, [JSON.stringify(given)]), SMALL_BATCH);

/** The session, its replies under way, and the messages that changed after a revision, at one instant. */
export async function readChanges(
  { db, publicUrl }: Reader,
  id: string,
  userId: string,
  after: number | null,
): Promise<Changes | null> {
  const row = await findChanges(db, { id, userId, after });
  if (!row) return null;
  const { messages, ...session } = row;
  const revision = Math.min(session.revision, (after ?? Infinity) + LIMITS.maxPageSize);
  return { session: toSession(session, publicUrl), messages: messages ?? [], revision };
}

export async function readSession(reader: Reader, id: string, userId: string): Promise<Session> {
  return (await readChanges(reader, id, userId, null))?.session ?? notFound('session');
}
