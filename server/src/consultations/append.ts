import type { Message } from '@dalmasil/contract';
import { batched, SMALL_BATCH } from '../platform/batched';
import type { Counter } from './freeCalls';
import { MESSAGE } from './messages';
import type { Situation } from './situation';
import type { Terms } from './terms';
import { LEASE } from './tries';

export type NewMessage = Pick<Message, 'id' | 'seq' | 'kind' | 'replyTo' | 'text'> & {
  senderId: string | null;
};

export interface NewTry extends Terms {
  id: string;
  messageId: string;
  /** A free try counts toward these as it opens, and a paid one only if it is refunded. */
  counters: Counter[];
  /** The spend is in the ledger already, under this try's id. */
  prepaid: boolean;
}

interface Addition {
  /** As it was read. One with no revision is stored now. */
  session: Situation;
  messages: NewMessage[];
  at: Date;
  attempt?: NewTry;
}

/** Counters and balances are locked in order, so that two batches can't deadlock on them. */
const APPEND = `
  with given as (
    select distinct on ("sessionId") * from json_to_recordset($1) g (
      n integer, "sessionId" uuid, seen integer, "lastSeq" integer, messages json, at timestamptz,
      "ownerId" uuid, type text, topic text, "tellerId" text, "profileIds" uuid[], "readingOf" uuid, status text,
      names text[], facts json,
      id uuid, "messageId" uuid, cost integer, item text, uses json, counters jsonb, prepaid boolean)
  ), begun as (
    insert into sessions (id, owner_id, type, topic, teller_id, profile_ids, reading_of, status, names, facts,
      revision, last_seq, created_at, updated_at)
    select "sessionId", "ownerId", type, topic, "tellerId", "profileIds", "readingOf", status, names, facts,
      1, "lastSeq", at, at
    from given where seen is null on conflict (id) do nothing returning id, revision, owner_id
  ), continued as (
    update sessions s set revision = s.revision + 1, last_seq = greatest(s.last_seq, "lastSeq"), updated_at = at
    from given where s.id = any($2) and s.id = "sessionId" and s.revision = seen returning s.id, revision, owner_id
  ), turn as (
    select n, "sessionId", messages, at, given.id, "messageId", cost, item, uses, counters, prepaid, revision, owner_id
    from given join (table begun union all table continued) s on s.id = "sessionId"
  ), opened as (
    insert into open_tries (id, session_id, message_id, revision, payer_id, cost, item, counters, lease_until)
    select id, "sessionId", "messageId", revision, owner_id, cost, item, counters, ${LEASE}
    from turn where id is not null
  ), spent as (
    insert into ledger (user_id, delta, reason, ref_id, item, created_at)
    select owner_id, -cost, 'spend', id, item, at from turn where cost > 0 and not prepaid order by owner_id
  ), allowed as (
    insert into allowance_uses (kind, subject_id, slot, try_id, payer_id)
    select u.kind, u."subjectId", u.slot, id, owner_id
    from turn, json_to_recordset(uses) u (kind text, "subjectId" uuid, slot integer)
  ), counted as (
    insert into free_calls (day, key, calls, cap)
    select c.day, c.key, count(*), max(c.cap)
    from turn, jsonb_to_recordset(counters) c (day date, key text, cap bigint) where cost = 0
    group by c.day, c.key order by c.key
    on conflict (day, key) do update set calls = free_calls.calls + excluded.calls, cap = excluded.cap
  ), stored as (
    insert into messages as m
      (session_id, id, seq, revision, sender_id, kind, reply_to, text, status, rights_charged, try_id, created_at)
    select "sessionId", d.id, d.seq, revision, d."senderId", d.kind, d."replyTo", d.text,
      case when is_tried then 'streaming' else 'done' end, case when is_tried then cost else 0 end,
      case when is_tried then turn.id end, at
    from turn,
      json_to_recordset(messages) d (id uuid, seq integer, "senderId" uuid, kind text, "replyTo" uuid, text text),
      lateral (select d.id = "messageId") tried (is_tried)
    on conflict (session_id, id) do update set revision = excluded.revision, status = excluded.status,
      failure = null, rights_charged = excluded.rights_charged, try_id = excluded.try_id
    returning m.session_id, m.seq, ${MESSAGE} as message
  )
  select n, to_json(array(select message from stored where session_id = "sessionId" order by seq)) as messages from turn`;

function columnsOf({ ownerId, type, topic, tellerId, profileIds, status, names, facts }: Situation): object {
  const readingOf = facts?.kind === 'saju' ? profileIds[0] : null;
  return { ownerId, type, topic, tellerId, profileIds, readingOf, status, names, facts };
}

function givenRow({ session, messages, at, attempt }: Addition, index: number): object {
  return {
    n: index + 1,
    sessionId: session.id,
    seen: session.revision,
    lastSeq: messages.at(-1)?.seq ?? 0,
    messages,
    at,
    ...(session.revision === null && columnsOf(session)),
    ...attempt,
  };
}

/**
 * Stores messages and, with a try, takes its charge and opens its reply, all in one statement.
 * Stores nothing, and gives null, if the session is no longer as it was read.
 */
export const appendMessages = batched<Addition, { messages: Message[] }>((sql, additions) => {
  const sessionIds = additions.map(({ session }) => session.id);
  return sql.query(APPEND, [JSON.stringify(additions.map(givenRow)), sessionIds]);
}, SMALL_BATCH);
