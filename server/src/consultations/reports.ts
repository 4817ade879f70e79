import type { RouteRequest, routes } from '@dalmasil/contract';
import type { Platform } from '../platform/platform';
import { notFound } from '../platform/problem';
import type { Seat } from './live/presence';
import { VISIBLE_SESSION } from './sessions';

export async function reportMessage(
  { db, now }: Platform,
  { sessionId, userId }: Seat,
  { messageId, reason }: RouteRequest<typeof routes.reportMessage>['body'],
): Promise<void> {
  const filed = await db.one(
    `insert into reports (message_id, reporter_id, other_id, author, reason, text, created_at)
     select m.id, $2::uuid, coalesce(nullif(s.owner_id, $2), (select joiner_id from rooms where session_id = s.id)),
       case when m.sender_id is null then s.teller_id else 'partner' end, $4, m.text, $5
     from (select * from ${VISIBLE_SESSION}) s
     join messages m on m.session_id = s.id and m.id = $3 and m.sender_id is distinct from $2
     on conflict (reporter_id, message_id) do update set reason = excluded.reason, text = excluded.text
     returning message_id`,
    [sessionId, userId, messageId, reason, now()],
  );
  if (!filed) notFound('message to report');
}
