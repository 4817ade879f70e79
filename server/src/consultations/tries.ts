import type { Message, ReplyFailure } from '@dalmasil/contract';
import type { Sql } from '../platform/database';
import { MESSAGE } from './messages';

/** A try whose instance has not renewed it for this long is taken for dead. */
export const LEASE = `now() + interval '15 seconds'`;
const PREVIEW_CHARACTERS = 120;

export interface Outcome extends Pick<Message, 'text' | 'citations' | 'suggestions' | 'failure'> {
  /** The text is our caring reply, which is free. */
  isCare?: true;
}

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
      kind = case when $8 and m.kind = 'answer' then 'care' else m.kind end,
      rights_charged = case when $5::text is null and not $8 then m.rights_charged else 0 end
    from ended, turn where m.session_id = ended.session_id and m.id = ended.message_id and m.try_id = ended.id
    returning m.status, ${MESSAGE} as message
  ), lost as (
    select * from ended where not exists (select from written where status = 'done' and not $8)
  ), refunded as (
    insert into ledger (user_id, delta, reason, ref_id, item, created_at)
    select payer_id, cost, 'refund', id, item, $7 from lost where cost > 0
  ), given_back as (
    delete from allowance_uses u using lost where u.try_id = lost.id
  ), counted as (
    insert into free_calls (day, key, calls, cap)
    select c.day, c.key, 1, c.cap
    from lost, jsonb_to_recordset(counters) c (day date, key text, cap bigint) where cost > 0 order by c.key
    on conflict (day, key) do update set calls = least(free_calls.calls + 1, excluded.cap), cap = excluded.cap
  )
  select (select message from written), coalesce((select cost from lost), 0) as refunded from ended`;

interface EndedTry {
  /** Null if the session was deleted meanwhile. */
  message: Message | null;
  refunded: number;
}

/** Stores the reply, or fails and refunds it, in one statement. Gives nothing if it had ended already. */
export function endTry(sql: Sql, tryId: string, outcome: Outcome, at: Date): Promise<EndedTry | undefined> {
  const { text, citations, suggestions, failure, isCare = false } = outcome;
  const values = [
    tryId,
    text,
    JSON.stringify(citations),
    JSON.stringify(suggestions),
    failure,
    isCare ? '' : previewOf(text),
    at,
    isCare,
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
