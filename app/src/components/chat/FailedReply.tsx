import type { Session } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePaidAction } from '../../navigation/usePaidAction';
import type { LiveMessage } from '../../store/conversation/Transcript';
import { useStores } from '../../store/StoreProvider';
import { Button } from '../ui';
import { Setback } from './Setback';
import { payerOf } from './payerOf';

interface FailedReplyProps {
  session: Session;
  message: LiveMessage;
}

export const FailedReply = observer(function FailedReply({
  session,
  message,
}: FailedReplyProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, connectivity, conversations } = useStores();
  const payer = payerOf(session, account.userId);
  const { run, busy } = usePaidAction(payer);
  const isOpening = message.info.kind === 'opening';

  function consolation(): string {
    if (payer) return t('chat.failure.refundedTo', { name: payer });
    if (!account.isMember) return t('chat.failure.notCounted');
    return t(isOpening ? 'chat.failure.notCharged' : 'chat.failure.refunded');
  }

  function retry(): void {
    // The photo was never kept, so a face reading needs it again.
    if (isOpening && session.type === 'face')
      return navigation.navigate('Face', { tellerId: session.tellerId, sessionId: session.id });
    const purpose = isOpening
      ? { item: session.type, topic: session.topic ?? undefined }
      : ({ item: 'question' } as const);
    void run(purpose, () => conversations.get(session.id).retry(message.id));
  }

  return (
    <Setback title={t(`chat.failure.${message.info.failure ?? 'model_failed'}`)} message={consolation()}>
      <Button
        compact
        variant="tinted"
        icon="refresh-cw"
        label={t('common.retry')}
        busy={busy}
        disabled={!connectivity.online}
        onPress={retry}
      />
    </Setback>
  );
});
