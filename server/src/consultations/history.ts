import { idSchema, type Page, type RouteRequest, type routes, type SessionSummary } from '@dalmasil/contract';
import { z } from 'zod';
import type { Sql } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';
import { SUMMARY } from './sessions';

const cursorSchema = z.tuple([z.int().min(0).max(Date.UTC(9999, 0)), idSchema]);

/** One seat's sessions. Each seat has its own index, so a page never reads more than a page. */
const bySeat = (seat: 'owner_id' | 'partner_id'): string => `(
  select ${SUMMARY} from sessions s
  where s.${seat} = $1 and (s.updated_at, s.id) < ($2, $3)
    and ($4::text[] is null or s.type = any($4))
    and ($5::text is null or s.teller_id = $5)
    and ($6::text is null
      or concat_ws(' ', array_to_string(s.names, ' '), s.facts ->> 'question') ilike $6
      or (select true from messages m where m.session_id = s.id and m.text ilike $6 limit 1))
  order by s.updated_at desc, s.id desc limit $7)`;

const HISTORY = `${bySeat('owner_id')} union all ${bySeat('partner_id')}
  order by "updatedAt" desc, id desc limit $7`;

export async function listSessions(
  sql: Sql,
  userId: string,
  { cursor, limit, type, tellerId, q }: RouteRequest<typeof routes.listSessions>['query'],
): Promise<Page<SessionSummary>> {
  const last = readCursor(cursor, cursorSchema);
  const before = last ? [new Date(last[0]), last[1]] : ['infinity', userId];
  const pattern = q && `%${q.replace(/[\\%_]/g, '\\$&')}%`;
  const rows = await sql.query<SessionSummary>(HISTORY, [
    userId,
    ...before,
    type,
    tellerId,
    pattern,
    limit + 1,
  ]);
  return toPage(rows, limit, (session) => [Date.parse(session.updatedAt), session.id]);
}

export async function findMissingSessions(sql: Sql, userId: string, ids: string[]): Promise<string[]> {
  const rows = await sql.query<{ id: string }>(
    'select id from sessions where id = any($1) and $2 in (owner_id, partner_id)',
    [ids, userId],
  );
  const held = new Set(rows.map((row) => row.id));
  return ids.filter((id) => !held.has(id));
}
