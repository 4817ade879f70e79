import type { Message, ReplyFailure } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import type { Counter } from './freeCalls';
import { MESSAGE } from './messages';
import type { Terms } from './terms';

/** A try whose instance has not renewed it for this long is taken for dead. */
const LEASE = `now() + interval '15 seconds'`;
const PREVIEW_CHARACTERS = 120;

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

const APPEND = `
  with turn as (
    update sessions set revision = revision + 1, last_seq = greatest(last_seq, $3), updated_at = $4
    where id = $1 and revision = $2 returning id, revision, owner_id
  ), opened as (
    insert into open_tries (id, session_id, message_id, revision, payer_id, cost, item, counters, lease_until)
    select $6::uuid, turn.id, $7, turn.revision, turn.owner_id, $8, $9, $10, ${LEASE}
    from turn where $6::uuid is not null returning *
  ), spent as (
    insert into ledger (user_id, delta, reason, ref_id, item, created_at)
    select payer_id, -cost, 'spend', id, item, $4 from opened where cost > 0 and not $11
  ), allowed as (
    insert into allowance_uses (kind, subject_id, slot, try_id, payer_id)
    select u.kind, u."subjectId", u.slot, opened.id, opened.payer_id
    from opened, json_to_recordset($12) u (kind text, "subjectId" uuid, slot integer)
  ), counted as (
    insert into free_calls (day, key, calls, cap)
    select c.day, c.key, 1, c.cap
    from opened, jsonb_to_recordset(counters) c (day date, key text, cap bigint) where cost = 0
    on conflict (day, key) do update set calls = free_calls.calls + 1, cap = excluded.cap
  )
  insert into messages as m
    (session_id, id, seq, revision, sender_id, kind, reply_to, text, status, rights_charged, try_id, created_at)
  select turn.id, n.id, n.seq, turn.revision, n."senderId", n.kind, n."replyTo", n.text,
    case when opened.id is null then 'done' else 'streaming' end, coalesce(opened.cost, 0), opened.id, $4
  from turn,
    json_to_recordset($5) n (id uuid, seq integer, "senderId" uuid, kind text, "replyTo" uuid, text text)
    left join opened on opened.message_id = n.id
  on conflict (session_id, id) do update set revision = excluded.revision, status = excluded.status,
    failure = null, rights_charged = excluded.rights_charged, try_id = excluded.try_id
  returning ${MESSAGE} as message`;

/**
 * Stores messages and, with a try, takes its charge and opens its reply, all in one statement.
 * Stores nothing, and gives no messages, if the session is no longer at the revision that was read.
 */
export async function appendMessages(
  sql: Sql,
  session: { id: string; revision: number },
  messages: NewMessage[],
  at: Date,
  attempt?: NewTry,
): Promise<Message[]> {
  const rows = await sql.query<{ message: Message }>(APPEND, [
    session.id,
    session.revision,
    Math.max(...messages.map((message) => message.seq)),
    at,
    JSON.stringify(messages),
    attempt?.id,
    attempt?.messageId,
    attempt?.cost,
    attempt?.item,
    JSON.stringify(attempt?.counters),
    attempt?.prepaid,
    JSON.stringify(attempt?.uses),
  ]);
  return rows.map((row) => row.message).sort((a, b) => a.seq - b.seq);
}

export type Outcome = Pick<Message, 'text' | 'citations' | 'suggestions' | 'failure'>;

export function failedWith(failure: ReplyFailure): Outcome {
  return { text: '', citations: [], suggestions: [], failure };
}

function previewOf(markdown: string): string {
  const plain = markdown
    .replace(/^\s*(?:[#>]+|[-*]|\d+\.)\s+|[*`]/gm, '')
    .replace(/\s+/g, ' ')
    .trim();
  return Array.from(plain).slice(0, PREVIEW_CHARACTERS).join('');
}

const END = `
  with ended as (
    delete from open_tries where id = $1 returning *
  ), turn as (
    update sessions s set revision = s.revision + 1, preview = coalesce(nullif($6, ''), s.preview)
    from ended where s.id = ended.session_id returning s.revision
  ), written as (
    update messages m set revision = turn.revision, text = $2, citations = $3, suggestions = $4, failure = $5::text,
      status = case when $5::text is null then 'done' else 'failed' end,
      rights_charged = case when $5::text is null then m.rights_charged else 0 end
    from ended, turn where m.session_id = ended.session_id and m.id = ended.message_id and m.try_id = ended.id
    returning m.status, ${MESSAGE} as message
  ), lost as (
    select * from ended where not exists (select from written where status = 'done')
  ), refunded as (
    insert into ledger (user_id, delta, reason, ref_id, item, created_at)
    select payer_id, cost, 'refund', id, item, $7 from lost where cost > 0
  ), given_back as (
    delete from allowance_uses u using lost where u.try_id = lost.id
  ), counted as (
    insert into free_calls (day, key, calls, cap)
    select c.day, c.key, 1, c.cap
    from lost, jsonb_to_recordset(counters) c (day date, key text, cap bigint) where cost > 0
    on conflict (day, key) do update set calls = least(free_calls.calls + 1, excluded.cap), cap = excluded.cap
  )
  select (select message from written), coalesce((select cost from lost), 0) as refunded from ended`;

export interface EndedTry {
  /** Null if the session was deleted meanwhile. */
  message: Message | null;
  refunded: number;
}

/** Stores the reply, or fails and refunds it, in one statement. Gives nothing if it had ended already. */
export function endTry(sql: Sql, tryId: string, outcome: Outcome, at: Date): Promise<EndedTry | undefined> {
  const { text, citations, suggestions, failure } = outcome;
  const values = [
    tryId,
    text,
    JSON.stringify(citations),
    JSON.stringify(suggestions),
    failure,
    previewOf(text),
    at,
  ];
  return sql.one<EndedTry>(END, values);
}

/** Renews leases and saves the text so far, for clients that poll. Gives the tries that are still open. */
export async function renewTries(sql: Sql, tries: { id: string; text: string }[]): Promise<Set<string>> {
  const rows = await sql.query<{ id: string }>(
    `with renewed as (
       update open_tries set lease_until = ${LEASE}
       where id in (select id from open_tries where id = any($1) for update skip locked)
       returning id, session_id, message_id
     ), saved as (
       update messages m set text = mine.text
       from renewed join unnest($1::uuid[], $2::text[]) mine (id, text) using (id)
       where m.session_id = renewed.session_id and m.id = renewed.message_id and m.text <> mine.text
     )
     select id from open_tries where id = any($1)`,
    [tries.map(({ id }) => id), tries.map(({ text }) => text)],
  );
  return new Set(rows.map((row) => row.id));
}

export interface OpenTry {
  id: string;
  sessionId: string;
}

export function findDeadTries(sql: Sql): Promise<OpenTry[]> {
  return sql.query('select id, session_id as "sessionId" from open_tries where lease_until < now()');
}

export function findTriesOf(sql: Sql, sessionId: string): Promise<OpenTry[]> {
  return sql.query('select id, session_id as "sessionId" from open_tries where session_id = $1', [sessionId]);
}
