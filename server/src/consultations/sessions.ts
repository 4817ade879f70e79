import { LIMITS, type Message, type Room, type Session } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/problem';
import { MESSAGE } from './messages';

/** The row `s` of `sessions`, as a SessionSummary. */
export const SUMMARY = `s.id, s.owner_id as "ownerId", s.type, s.topic, s.teller_id as "tellerId",
  s.profile_ids as "profileIds", s.status, s.names, s.preview,
  s.created_at as "createdAt", s.updated_at as "updatedAt"`;

/** Session $1, if user $2 may see it. */
export const VISIBLE_SESSION = 'sessions s where s.id = $1 and $2 in (s.owner_id, s.partner_id)';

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

export async function readSession({ db, publicUrl }: Reader, id: string, userId: string): Promise<Session> {
  const row = await db.one<SessionRow>(`select ${SESSION} from ${VISIBLE_SESSION}`, [id, userId]);
  return toSession(row ?? notFound('session'), publicUrl);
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

/** The session, its replies under way, and the messages that changed after a revision, at one instant. */
export async function readChanges(
  { db, publicUrl }: Reader,
  id: string,
  userId: string,
  after: number | null,
): Promise<Changes | null> {
  const row = await db.one<SessionRow & { messages: Message[] | null }>(
    `select ${SESSION},
       (select json_agg(${MESSAGE} order by m.seq) from messages m
        where m.session_id = s.id and m.id = any(array(
          select message_id from open_tries where session_id = s.id and (revision <= $3::bigint or $3 is null)
          union all select id from messages
          where session_id = s.id and revision > $3 and revision <= $3 + ${LIMITS.maxPageSize}))) as messages
     from ${VISIBLE_SESSION}`,
    [id, userId, after],
  );
  if (!row) return null;
  const { messages, ...session } = row;
  const revision = Math.min(session.revision, (after ?? Infinity) + LIMITS.maxPageSize);
  return { session: toSession(session, publicUrl), messages: messages ?? [], revision };
}
