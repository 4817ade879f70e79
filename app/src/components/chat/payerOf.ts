import type { Session } from '@dalmasil/contract';

/** The name of whoever pays in a session, when that is somebody other than the user. */
export function payerOf(session: Session, userId: string | null): string | undefined {
  return session.room && session.ownerId !== userId ? session.names[0] : undefined;
}
