import type { Desk } from '../consultations/desk';
import type { Sql } from '../platform/database';
import { addEntry } from '../rights/ledger';

/** Closes a room that nobody has joined, and refunds it. Any other session is left as it is. */
export async function closeWaitingRoom(tx: Sql, sessionId: string, at: Date): Promise<void> {
  const closed = await tx.one<{ userId: string; refId: string; delta: number }>(
    `update sessions s set status = 'closed', revision = revision + 1
     from rooms r where s.id = $1 and s.status = 'waiting' and r.session_id = s.id
     returning s.owner_id as "userId", r.charge_id as "refId", r.charge as delta`,
    [sessionId],
  );
  if (!closed) return;
  await tx.query('update rooms set charge_id = null where session_id = $1', [sessionId]);
  await addEntry(tx, { ...closed, reason: 'refund', item: 'compatRoom', at });
}

export async function cancelRoom({ platform, hub }: Desk, sessionId: string): Promise<void> {
  await platform.db.transaction((tx) => closeWaitingRoom(tx, sessionId, platform.now()));
  hub.announce(sessionId);
}

export async function closeExpiredRooms(desk: Desk): Promise<void> {
  const expired = await desk.platform.db.query<{ id: string }>(
    'select session_id as id from rooms where charge_id is not null and expires_at <= $1',
    [desk.platform.now()],
  );
  for (const { id } of expired) await cancelRoom(desk, id);
}
