import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useOpenSession } from '../../navigation/useOpenSession';

/** Moves on to a room's chat as soon as there is a room to enter and the screen is in front. */
export function useEnterRoom(sessionId: string | null): void {
  const focused = useIsFocused();
  const openSession = useEffectEvent(useOpenSession());

  useEffect(() => {
    if (sessionId && focused) openSession({ id: sessionId, type: 'compatRoom', status: 'open' });
  }, [sessionId, focused]);
}
