import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { radius } from '../../constants/theme';
import { errorText } from '../../helpers/errorText';
import type { AppNavigation } from '../../navigation/types';
import type { Conversation } from '../../store/conversation/Conversation';
import { Deferred, EmptyState, ErrorState, Skeleton, SkeletonCard } from '../ui';

/** A screen's body for as long as its conversation has no session to show. */
export const ConversationFallback = observer(function ConversationFallback({
  conversation: { state, error, refresh },
}: {
  conversation: Conversation;
}): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();

  if (state === 'ready') return null;
  if (state === 'loading') {
    return (
      <Deferred>
        <Skeleton height={120} radius={radius.card} />
        <SkeletonCard lines={6} />
      </Deferred>
    );
  }
  if (state === 'failed') return <ErrorState message={errorText(error)} onRetry={refresh} />;
  return (
    <EmptyState
      icon={state === 'gone' ? 'moon' : 'wifi-off'}
      title={t(`chat.states.${state}.title`)}
      message={t(`chat.states.${state}.message`)}
      action={{ label: t('chat.states.home'), onPress: () => navigation.popTo('Tabs', { screen: 'Home' }) }}
    />
  );
});
