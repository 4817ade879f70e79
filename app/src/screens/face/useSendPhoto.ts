import { type ReplyFailure, routes, type Session } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { when } from 'mobx';
import { useState } from 'react';
import { newId } from '../../helpers/newId';
import { nextFocus } from '../../navigation/nextFocus';
import type { AppNavigation, StackParams } from '../../navigation/types';
import { useOpenSession } from '../../navigation/useOpenSession';
import { usePaidAction } from '../../navigation/usePaidAction';
import type { Conversation } from '../../store/conversation/Conversation';
import { useStores } from '../../store/StoreProvider';
import { asUpload } from './photo/preparePhoto';

export interface SentPhoto {
  step: 'sending' | 'failed' | 'unsupported';
  uri: string;
}

/** Waits for the reading's first words, or else for why it failed. An earlier try's failure doesn't count. */
async function failureToBegin(
  conversation: Conversation,
  { revision }: Session,
): Promise<ReplyFailure | null> {
  const release = conversation.watch();
  await when(() => {
    const { opening, gone } = conversation;
    if (gone || !opening) return gone;
    return opening.info.status === 'failed' ? opening.info.revision >= revision : opening.text !== '';
  });
  release();
  return conversation.opening?.info.failure ?? null;
}

/** Sends the photo, and leaves the screen only once the reading has begun, so a failure finds it still here. */
export function useSendPhoto({ tellerId, sessionId }: StackParams['Face']): {
  sent: SentPhoto | null;
  send(uri: string): Promise<void>;
} {
  const navigation = useNavigation<AppNavigation>();
  const { account, api, conversations } = useStores();
  const openSession = useOpenSession();
  const { run, busy } = usePaidAction();
  // One id for every try, so that sending again after a lost answer or a reload never pays twice.
  const [id] = useState(() => sessionId ?? newId());
  const [sent, setSent] = useState<SentPhoto | null>(null);

  async function read(uri: string): Promise<void> {
    setSent({ step: 'sending', uri });
    navigation.setParams({ sessionId: id });
    const file = await asUpload(uri);
    const session = conversations.adopt(await api.call(routes.readFace, { body: { id, tellerId }, file }));
    const failure = await failureToBegin(conversations.get(id), session);
    if (failure) {
      void account.refresh();
      setSent({ step: failure === 'images_unsupported' ? 'unsupported' : 'failed', uri });
    } else {
      if (!navigation.isFocused()) await nextFocus(navigation);
      openSession(session);
    }
  }

  return {
    sent: sent?.step === 'sending' && !busy ? null : sent,
    send: (uri) => run({ item: 'face' }, () => read(uri)),
  };
}
