import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationFallback, ReadingCard } from '../../components/chat';
import { Spread } from '../../components/tarot/Spread';
import { Button, NightCard, Screen } from '../../components/ui';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';
import { CardMeanings } from './CardMeanings';
import { ShareSpreadButton } from './ShareSpreadButton';

export const TarotResultScreen = observer(function TarotResultScreen({
  route,
  navigation,
}: ScreenProps<'TarotResult'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.sessionId);
  const { session } = conversation;
  const title = t('common.sessionTypes.tarot');

  if (session?.facts?.kind !== 'tarot') {
    return (
      <Screen title={title}>
        <ConversationFallback conversation={conversation} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      right={<ShareSpreadButton facts={session.facts} />}
      footer={
        <Button
          label={t('tarot.ask', { teller: t(`tellers.${session.tellerId}.name`) })}
          onPress={() => navigation.navigate('Chat', route.params, { pop: true })}
        />
      }
    >
      <NightCard>
        <Spread draw={session.facts} />
      </NightCard>
      <ReadingCard conversation={conversation} />
      <CardMeanings draw={session.facts} />
    </Screen>
  );
});
