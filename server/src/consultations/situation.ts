import type { Facts, Message, SessionSummary } from '@dalmasil/contract';
import { batched, SMALL_BATCH } from '../platform/batched';
import type { Sql } from '../platform/database';
import type { AllowanceUse } from './allowances';
import type { Counter } from './freeCalls';
import { MESSAGE } from './messages';
import { parseFacts } from './recentFacts';
import { CONSULTATION, GIVEN_SESSION } from './sessions';

/** The prompt holds the last 20 messages: ten questions with their answers. */
const EXCHANGES_IN_PROMPT = 10;

/** What the asker has used up. */
interface Standing {
  allowancesUsed: AllowanceUse[];
  refundLimitReached: boolean;
}

/** All that deciding on a reply and prompting it need, read at one revision of the session. */
export interface Situation extends Omit<SessionSummary, 'preview' | 'createdAt' | 'updatedAt'>, Standing {
  facts: Facts | null;
  /** Null until the session is stored. */
  revision: number | null;
  lastSeq: number;
  /** The revisions at which the replies under way were opened. */
  openTries: number[];
  partnerQuestionLimit: number | null;
  opening: string | null;
  exchanges: { askerId: string; question: string; answer: string }[];
  /** The message that was asked for, with its reply or its question, in order. */
  found: Message[];
}

/** A message's id, the opening reading, or the latest reply. */
export type Wanted = { id: string } | 'opening' | 'last';

interface Lookup {
  sessionId: string;
  userId: string;
  refunded: Counter;
  wanted: Wanted;
}

/** `subjectIds` is the SQL for an array of those whose allowances count. */
const standingOf = (subjectIds: string): string => `
  (select coalesce(json_agg(json_build_object('kind', kind, 'subjectId', subject_id, 'slot', slot)), '[]')
    from allowance_uses where subject_id = any(${subjectIds})) as "allowancesUsed",
  coalesce((select calls >= given.cap from free_calls where day = given.day and key = given.key), false)
    as "refundLimitReached"`;

const EXCHANGES = `(
  select coalesce(json_agg(exchange order by seq), '[]') from (
    select a.seq, q.sender_id as "askerId", q.text as question, a.text as answer
    from messages a,
      lateral (select sender_id, text from messages where session_id = s.id and seq = a.seq - 1 limit 1) q
    where a.session_id = s.id and a.kind = 'answer' and a.status = 'done'
    order by a.seq desc limit ${EXCHANGES_IN_PROMPT}) exchange)`;

const WANTED_ID = `case given.wanted
  when 'opening' then (select id from messages where session_id = s.id and seq = 1)
  when 'last' then (select id from messages
    where session_id = s.id and kind in ('opening', 'answer') order by seq desc limit 1)
  else given.wanted::uuid end`;

const FOUND = `(
  select coalesce(json_agg(${MESSAGE} order by m.seq), '[]')
  from (select id, seq, reply_to from messages where session_id = s.id and id = ${WANTED_ID}) wanted
  join messages m on m.session_id = s.id and m.seq between wanted.seq - 1 and wanted.seq + 1
    and (m.id in (wanted.id, wanted.reply_to) or m.reply_to = wanted.id))`;

const SITUATIONS = `
  select n, ${CONSULTATION}, s.facts::text, s.revision, s.last_seq as "lastSeq",
    ${standingOf('array[given.user_id, s.id, s.profile_ids[1]]')},
    (select text from messages where session_id = s.id and seq = 1 and kind = 'opening' and status = 'done') as opening,
    ${EXCHANGES} as exchanges, ${FOUND} as found,
    array(select revision from open_tries where session_id = s.id) as "openTries",
    (select partner_question_limit from rooms where session_id = s.id) as "partnerQuestionLimit"
  from rows from (json_to_recordset($1) as (id uuid, user_id uuid, wanted text, day date, key text, cap bigint))
    with ordinality given (id, user_id, wanted, day, key, cap, n), ${GIVEN_SESSION}`;

type SituationRow = Omit<Situation, 'facts'> & { facts: string | null };

const findSituation = batched<Lookup, SituationRow>((sql, lookups) => {
  const given = lookups.map(({ sessionId, userId, refunded, wanted }) => ({
    id: sessionId,
    user_id: userId,
    wanted: typeof wanted === 'string' ? wanted : wanted.id,
    ...refunded,
  }));
  return sql.query(SITUATIONS, [JSON.stringify(given)]);
}, SMALL_BATCH);

/** Null if the user has no such session. */
export async function readSituation(sql: Sql, lookup: Lookup): Promise<Situation | null> {
  const row = await findSituation(sql, lookup);
  return row && { ...row, facts: row.facts === null ? null : parseFacts(row.facts) };
}

/** What a request says of the session that it opens. */
export type Heading = Pick<SessionSummary, 'id' | 'type' | 'tellerId'> &
  Partial<Pick<SessionSummary, 'topic' | 'profileIds'>>;

const STANDINGS = `
  select n, ${standingOf('given.subject_ids')}
  from rows from (json_to_recordset($1) as (id uuid, subject_ids uuid[], day date, key text, cap bigint))
    with ordinality given (id, subject_ids, day, key, cap, n)
  where (select id from sessions where id = given.id) is null`;

const readStanding = batched<Counter & { id: string; subject_ids: string[] }, Standing>((sql, given) =>
  sql.query(STANDINGS, [JSON.stringify(given)]),
);

/** A session that is not stored yet, and has no subject. Null if its id is taken. */
export async function firstSituation(
  sql: Sql,
  { id, type, tellerId, topic = null, profileIds = [] }: Heading,
  ownerId: string,
  refunded: Counter,
): Promise<Situation | null> {
  const standing = await readStanding(sql, { id, subject_ids: [ownerId, ...profileIds], ...refunded });
  return (
    standing && {
      id,
      ownerId,
      type,
      topic,
      tellerId,
      profileIds,
      status: type === 'compatRoom' ? 'waiting' : 'open',
      names: [],
      facts: null,
      revision: null,
      lastSeq: 0,
      openTries: [],
      partnerQuestionLimit: null,
      opening: null,
      exchanges: [],
      found: [],
      ...standing,
    }
  );
}
