import { COSTS } from '@dalmasil/contract';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationFallback } from '../../components/chat';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { EmptyState, Screen } from '../../components/ui';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';
import { OpenInvite } from './OpenInvite';
import { useEnterRoom } from './useEnterRoom';

export const RoomWaitingScreen = observer(function RoomWaitingScreen({
  route,
  navigation,
}: ScreenProps<'RoomWaiting'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.sessionId);
  const { session } = conversation;
  useEnterRoom(session?.status === 'open' ? session.id : null);

  if (session?.room && session.status === 'waiting')
    return <OpenInvite session={session} room={session.room} />;
  return (
    <Screen ground="night" title={t('common.sessionTypes.compatRoom')} right={<BalanceButton compact />}>
      <ConversationFallback conversation={conversation} />
      {session?.status === 'closed' && (
        <EmptyState
          tellerId={session.tellerId}
          title={t('room.closed.title')}
          message={t('room.closed.refunded', { count: COSTS.compatRoom })}
          action={{
            label: t('room.closed.again'),
            variant: 'primary',
            onPress: () => navigation.replace('CompatibilitySetup', { mode: 'together' }),
          }}
        />
      )}
    </Screen>
  );
});
