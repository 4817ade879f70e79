import type { Facts, Message, SessionSummary } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import type { AllowanceUse } from './allowances';
import type { Counter } from './freeCalls';
import { MESSAGE } from './messages';
import { SUMMARY, VISIBLE_SESSION } from './sessions';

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

const SITUATION = `
  select ${SUMMARY}, s.facts, s.revision, s.last_seq as "lastSeq",
    array(select revision from open_tries where session_id = s.id) as "openTries",
    (select coalesce(json_agg(json_build_object('kind', kind, 'subjectId', subject_id, 'slot', slot)), '[]')
      from allowance_uses where subject_id = any(array[$2, s.id, s.profile_ids[1]])) as "allowancesUsed",
    (select partner_question_limit from rooms where session_id = s.id) as "partnerQuestionLimit",
    exists (select from free_calls where day = $3 and key = $4 and calls >= $5) as "refundLimitReached",
    (select text from messages
      where session_id = s.id and seq = 1 and kind = 'opening' and status = 'done') as opening,
    (select coalesce(json_agg(exchange order by seq), '[]') from (
      select a.seq, q.sender_id as "askerId", q.text as question, a.text as answer
      from messages a,
        lateral (select sender_id, text from messages where session_id = s.id and seq = a.seq - 1 limit 1) q
      where a.session_id = s.id and a.kind = 'answer' and a.status = 'done'
      order by a.seq desc limit ${EXCHANGES_IN_PROMPT}) exchange) as exchanges,
    (select coalesce(json_agg(${MESSAGE} order by m.seq), '[]')
      from messages w join messages m on m.session_id = s.id and m.seq between w.seq - 1 and w.seq + 1
      where w.session_id = s.id and (m.id = w.id or m.id = w.reply_to or m.reply_to = w.id)
        and w.id = case $7::text
          when 'opening' then (select id from messages where session_id = s.id and seq = 1)
          when 'last' then (select id from messages
            where session_id = s.id and kind in ('opening', 'answer') order by seq desc limit 1)
          else $6::uuid end) as found
  from ${VISIBLE_SESSION}`;

export function readSituation(
  sql: Sql,
  sessionId: string,
  userId: string,
  refunded: Counter,
  wanted: Wanted,
): Promise<Situation | undefined> {
  const which = typeof wanted === 'string' ? [null, wanted] : [wanted.id, 'id'];
  return sql.one<Situation>(SITUATION, [
    sessionId,
    userId,
    refunded.day,
    refunded.key,
    refunded.cap,
    ...which,
  ]);
}
