import type { Facts, Message, SessionSummary } from '@dalmasil/contract';
import { batched } from '../platform/batched';
import type { AllowanceUse } from './allowances';
import type { Counter } from './freeCalls';
import { MESSAGE } from './messages';
import { SUMMARY } from './sessions';

/** The prompt holds the last 20 messages: ten questions with their answers. */
const EXCHANGES_IN_PROMPT = 10;

/** All that deciding on a reply and prompting it need, read at one revision of the session. */
export interface Situation extends SessionSummary {
  facts: Facts | null;
  revision: number;
  lastSeq: number;
  /** The revisions at which the replies under way were opened. */
  openTries: number[];
  allowancesUsed: AllowanceUse[];
  partnerQuestionLimit: number | null;
  refundLimitReached: boolean;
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

const ALLOWANCES_USED = `(
  select coalesce(json_agg(json_build_object('kind', kind, 'subjectId', subject_id, 'slot', slot)), '[]')
  from allowance_uses where subject_id = any(array[given.user_id, s.id, s.profile_ids[1]]))`;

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
  select n, ${SUMMARY}, s.facts, s.revision, s.last_seq as "lastSeq",
    ${ALLOWANCES_USED} as "allowancesUsed", ${EXCHANGES} as exchanges, ${FOUND} as found,
    array(select revision from open_tries where session_id = s.id) as "openTries",
    (select partner_question_limit from rooms where session_id = s.id) as "partnerQuestionLimit",
    coalesce((select calls >= given.cap from free_calls where day = given.day and key = given.key), false)
      as "refundLimitReached",
    (select text from messages where session_id = s.id and seq = 1 and kind = 'opening' and status = 'done') as opening
  from rows from (json_to_recordset($1) as (session_id uuid, user_id uuid, wanted text, day date, key text, cap bigint))
    with ordinality given (session_id, user_id, wanted, day, key, cap, n),
    lateral (select * from sessions where id = given.session_id and given.user_id in (owner_id, partner_id) limit 1) s`;

/** Small batches let PostgreSQL read several at once while the first is being acted on. */
const BATCH_SIZE = 8;

/** Null if the user has no such session. */
export const readSituation = batched<Lookup, Situation>((sql, lookups) => {
  const given = lookups.map(({ sessionId, userId, refunded, wanted }) => ({
    session_id: sessionId,
    user_id: userId,
    wanted: typeof wanted === 'string' ? wanted : wanted.id,
    ...refunded,
  }));
  return sql.query(SITUATIONS, [JSON.stringify(given)]);
}, BATCH_SIZE);
