import { routes } from '@dalmasil/contract';
import { openSettings } from 'expo-linking';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { Dialog, NightCard, Screen } from '../../components/ui';
import { newId } from '../../helpers/newId';
import type { ScreenProps } from '../../navigation/types';
import { useOpenSession } from '../../navigation/useOpenSession';
import { usePaidAction } from '../../navigation/usePaidAction';
import { useStores } from '../../store/StoreProvider';
import type { PhotoSource } from './photo/pickPhoto';
import { asUpload } from './photo/preparePhoto';
import { PhotoActions } from './PhotoActions';
import { PhotoStage } from './PhotoStage';
import { PhotoTerms } from './PhotoTerms';
import { useCheckedPhoto } from './useCheckedPhoto';

export function FaceScreen({ route, navigation }: ScreenProps<'Face'>): ReactElement {
  const { tellerId, sessionId } = route.params;
  const { t } = useTranslation();
  const { api, conversations } = useStores();
  const openSession = useOpenSession();
  const { run, busy } = usePaidAction();
  // One id for every try, so that sending again after a lost answer never pays twice.
  const [id] = useState(() => sessionId ?? newId());
  const [denied, setDenied] = useState<PhotoSource | null>(null);
  const { photo, progress, choose, discard } = useCheckedPhoto(setDenied);

  async function send(uri: string): Promise<void> {
    const session = await run({ item: 'face' }, async () =>
      conversations.adopt(
        await api.call(routes.readFace, { body: { id, tellerId }, file: await asUpload(uri) }),
      ),
    );
    if (!session || !navigation.isFocused()) return;
    if (sessionId) navigation.goBack();
    else openSession(session);
  }

  function goToSettings(): void {
    setDenied(null);
    void openSettings();
  }

  return (
    <Screen
      title={t('common.sessionTypes.face')}
      right={<BalanceButton compact />}
      footer={
        <PhotoActions photo={photo} sending={busy} onChoose={choose} onDiscard={discard} onSend={send} />
      }
    >
      <NightCard>
        <PhotoStage photo={photo} progress={progress} />
      </NightCard>
      <PhotoTerms />
      {denied && (
        <Dialog
          visible
          icon="camera-off"
          title={t(`face.denied.${denied}.title`)}
          message={t(`face.denied.${denied}.message`)}
          action={{ label: t('face.openSettings'), onPress: goToSettings }}
          onClose={() => setDenied(null)}
        />
      )}
    </Screen>
  );
}
