import { notFound } from '../platform/problem';
import { closeWaitingRoom } from '../rooms/closing';
import type { Desk } from './desk';
import type { Seat } from './live/presence';
import { VISIBLE_SESSION } from './sessions';

/** The owner deletes the session, and gets back what it had not answered. A partner only leaves. */
export async function deleteSession(
  { platform, hub, writer }: Desk,
  { sessionId, userId }: Seat,
): Promise<void> {
  const deleted = await platform.db.transaction(async (tx) => {
    const { owns } =
      (await tx.one<{ owns: boolean }>(`select s.owner_id = $2 as owns from ${VISIBLE_SESSION} for update`, [
        sessionId,
        userId,
      ])) ?? notFound('session');
    if (owns) {
      await closeWaitingRoom(tx, sessionId, platform.now());
      await tx.query('delete from sessions where id = $1', [sessionId]);
      await tx.query('delete from decks where id = $1 and user_id = $2', [sessionId, userId]);
      await tx.query(`delete from allowance_uses where subject_id = $1 and kind = 'partnerQuestion'`, [
        sessionId,
      ]);
    } else {
      await tx.query('update sessions set partner_id = null, revision = revision + 1 where id = $1', [
        sessionId,
      ]);
    }
    return owns;
  });
  if (deleted) await writer.interruptSession(sessionId);
  hub.announce(sessionId);
}
