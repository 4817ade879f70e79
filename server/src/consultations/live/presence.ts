import type { Sql } from '../../platform/database';
import type { Hub } from './hub';

export interface Seat {
  sessionId: string;
  userId: string;
}

/** Who has a room on screen, through a stream or by polling, on any instance. */
export class Presence {
  constructor(
    private readonly sql: Sql,
    private readonly hub: Hub,
  ) {}

  /** Holds for 12 seconds, so it must be said again sooner. */
  async mark(seats: Seat[]): Promise<void> {
    if (seats.length === 0) return;
    await this.announcing(
      `with marked as (
         insert into presences (session_id, user_id, until)
         select distinct s.id, seat.user_id, now() + interval '12 seconds'
         from unnest($1::uuid[], $2::uuid[]) seat (session_id, user_id)
         join sessions s on s.id = seat.session_id and seat.user_id in (s.owner_id, s.partner_id)
         order by 1, 2
         on conflict (session_id, user_id) do update set until = excluded.until
         returning session_id, user_id
       )
       select session_id as "sessionId" from marked m
       where not exists (select from presences p where p.session_id = m.session_id and p.user_id = m.user_id)`,
      [seats.map((seat) => seat.sessionId), seats.map((seat) => seat.userId)],
    );
  }

  clear({ sessionId, userId }: Seat): Promise<void> {
    return this.announcing(
      'delete from presences where session_id = $1 and user_id = $2 returning session_id as "sessionId"',
      [sessionId, userId],
    );
  }

  clearLapsed(): Promise<void> {
    return this.announcing('delete from presences where until < now() returning session_id as "sessionId"');
  }

  private async announcing(change: string, values?: unknown[]): Promise<void> {
    const rows = await this.sql.query<{ sessionId: string }>(change, values);
    for (const { sessionId } of rows) this.hub.announce(sessionId);
  }
}
