import type { Message, Page, PageQuery } from '@dalmasil/contract';
import { z } from 'zod';
import type { Sql } from '../platform/database';
import { readCursor, toPage } from '../platform/paging';

/** The row `m` of `messages`, as a Message. */
export const MESSAGE = `json_build_object(
  'id', m.id, 'sessionId', m.session_id, 'seq', m.seq, 'revision', m.revision,
  'senderId', coalesce(m.sender_id::text, 'teller'),
  'role', case when m.sender_id is null then 'teller' else 'user' end,
  'kind', m.kind, 'replyTo', m.reply_to, 'text', m.text, 'status', m.status, 'failure', m.failure,
  'citations', m.citations, 'suggestions', m.suggestions, 'rightsCharged', m.rights_charged,
  'createdAt', to_char(m.created_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'))`;

const BEYOND_ANY_SEQ = 2 ** 31 - 1;

export async function readOpening(sql: Sql, sessionId: string): Promise<Message | undefined> {
  const rows = await sql.query<{ message: Message }>(
    `select ${MESSAGE} as message from messages m where m.session_id = $1 and m.seq = 1 and m.kind = 'opening'`,
    [sessionId],
  );
  return rows.at(0)?.message;
}

export async function listMessages(sql: Sql, sessionId: string, page: PageQuery): Promise<Page<Message>> {
  const rows = await sql.query<{ message: Message }>(
    `select ${MESSAGE} as message from messages m
     where m.session_id = $1 and m.seq < $2 order by m.seq desc limit $3`,
    [sessionId, readCursor(page.cursor, z.int32()) ?? BEYOND_ANY_SEQ, page.limit + 1],
  );
  const messages = rows.map((row) => row.message);
  return toPage(messages, page.limit, (message) => message.seq);
}
