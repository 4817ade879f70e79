import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConversationFallback, ReadingCard } from '../../components/chat';
import { FaceMap } from '../../components/face/FaceMap';
import { Button, NightCard, Notice, Screen } from '../../components/ui';
import { useConversation } from '../../helpers/hooks/useConversation';
import type { ScreenProps } from '../../navigation/types';

export const FaceResultScreen = observer(function FaceResultScreen({
  route,
  navigation,
}: ScreenProps<'FaceResult'>): ReactElement {
  const { t } = useTranslation();
  const conversation = useConversation(route.params.sessionId);
  const { session, opening } = conversation;
  const title = t('common.sessionTypes.face');

  if (!session) {
    return (
      <Screen title={title}>
        <ConversationFallback conversation={conversation} />
      </Screen>
    );
  }

  const map = (
    <NightCard>
      <FaceMap />
    </NightCard>
  );
  if (opening?.info.status === 'failed') {
    return (
      <Screen title={title}>
        <ReadingCard conversation={conversation} />
        <Notice icon="shield" message={t('errors.codes.photo_required')} />
        {map}
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('face.ask', { teller: t(`tellers.${session.tellerId}.name`) })}
          onPress={() => navigation.navigate('Chat', route.params, { pop: true })}
        />
      }
    >
      {map}
      <ReadingCard conversation={conversation} />
      {opening?.info.status === 'done' && <Notice icon="shield" message={t('face.photoGone')} />}
    </Screen>
  );
});
