import type { SessionSummary } from '@dalmasil/contract';
import { type Span, spanOf } from '../../components/history/sessionWords';

export interface Entry {
  session: SessionSummary;
  /** Given on the first row of a group. */
  heading?: string;
  endsGroup: boolean;
  timeFormat: string;
}

/** Groups sessions, which come newest first, by date. Only a group's first row needs a calendar. */
export function entriesOf(sessions: SessionSummary[], now: Date): Entry[] {
  let open: Span | undefined;
  return sessions.map((session, index) => {
    const span = open ?? spanOf(session.updatedAt, now);
    const heading = open ? undefined : span.name;
    const endsGroup = index === sessions.length - 1 || sessions[index + 1].updatedAt < span.since;
    open = endsGroup ? undefined : span;
    return { session, heading, endsGroup, timeFormat: span.timeFormat };
  });
}
