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

  const { id: sessionId, tellerId } = session;
  if (opening?.info.status === 'failed') {
    const chooseAgain = (): void => navigation.navigate('Face', { tellerId, sessionId });
    const takesNoImages = opening.info.failure === 'images_unsupported';
    return (
      <Screen
        title={title}
        footer={<Button icon="image" label={t('face.sendAgain')} onPress={chooseAgain} />}
      >
        <ReadingCard conversation={conversation} onRetry={chooseAgain} />
        <Notice message={t(takesNoImages ? 'face.takesNoImages' : 'errors.codes.photo_required')} />
      </Screen>
    );
  }

  return (
    <Screen
      title={title}
      footer={
        <Button
          label={t('face.ask', { teller: t(`tellers.${tellerId}.name`) })}
          onPress={() => navigation.navigate('Chat', { sessionId }, { pop: true })}
        />
      }
    >
      <NightCard>
        <FaceMap />
      </NightCard>
      <ReadingCard conversation={conversation} />
      {opening?.info.status === 'done' && <Notice icon="shield" message={t('face.photoGone')} />}
    </Screen>
  );
});
