import { observer } from 'mobx-react-lite';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationFallback } from '../../components/chat';
import { ShareButton } from '../../components/share/ShareButton';
import { Button, Deferred, Screen } from '../../components/ui';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';
import { SajuResultView } from './SajuResultView';

export const SajuResultScreen = observer(function SajuResultScreen({
  route,
  navigation,
}: ScreenProps<'SajuResult'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.sessionId);
  const { session } = conversation;
  const facts = session?.facts;
  const isOfAnotherKind = Boolean(session) && facts?.kind !== 'saju';

  // An edited link can name any session, and Chat shows them all.
  useEffect(() => {
    if (isOfAnotherKind) navigation.replace('Chat', route.params);
  }, [isOfAnotherKind, navigation, route.params]);

  if (!session || facts?.kind !== 'saju') {
    return (
      <Screen title={t('common.sessionTypes.saju')}>
        <ConversationFallback conversation={conversation} />
      </Screen>
    );
  }

  const { name } = facts;
  const title = session.topic
    ? t('saju.topicTitle', { name, topic: t(`common.topics.${session.topic}`) })
    : t('saju.title', { name });
  const ask = t('saju.ask', { teller: t(`tellers.${session.tellerId}.name`) });

  return (
    <Screen
      title={title}
      right={<ShareButton facts={facts} />}
      footer={<Button label={ask} onPress={() => navigation.navigate('Chat', route.params)} />}
    >
      <Deferred>
        <SajuResultView key={session.id} conversation={conversation} session={session} facts={facts} />
      </Deferred>
    </Screen>
  );
});
