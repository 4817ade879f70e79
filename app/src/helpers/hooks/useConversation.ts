import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Conversation } from '../../store/conversation/Conversation';
import { useStores } from '../../store/StoreProvider';

/** Long enough for the next screen to take over the same stream. */
const HANDOVER_MS = 500;

/** A session's model, kept live while the screen is in front. */
export function useConversation(sessionId: string): Conversation {
  const conversation = useStores().conversations.get(sessionId);
  useFocusEffect(
    useCallback(() => {
      const release = conversation.watch();
      return () => void setTimeout(release, HANDOVER_MS);
    }, [conversation]),
  );
  return conversation;
}
