import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { NightCard, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { AccessDenied } from './AccessDenied';
import type { PhotoSource } from './photo/pickPhoto';
import { PhotoActions } from './PhotoActions';
import { PhotoStage } from './PhotoStage';
import { PhotoTerms } from './PhotoTerms';
import { useCheckedPhoto } from './useCheckedPhoto';
import { useSendPhoto } from './useSendPhoto';

export function FaceScreen({ route }: ScreenProps<'Face'>): ReactElement {
  const { t } = useTranslation();
  const [denied, setDenied] = useState<PhotoSource | null>(null);
  const { photo, progress, choose, discard } = useCheckedPhoto(setDenied);
  const { sent, send } = useSendPhoto(route.params);
  const shown = photo.step === 'ready' && sent?.uri === photo.uri ? sent : photo;

  // The news of each step is at the top, and the user may have scrolled down to the terms.
  const page = useRef<ScrollView>(null);
  useEffect(() => void page.current?.scrollTo({ y: 0, animated: false }), [shown.step]);

  return (
    <Screen
      title={t('common.sessionTypes.face')}
      right={<BalanceButton compact />}
      scrollRef={page}
      footer={
        <PhotoActions
          photo={photo}
          sentStep={shown === sent ? sent.step : undefined}
          onChoose={choose}
          onDiscard={discard}
          onSend={send}
        />
      }
    >
      <NightCard>
        <PhotoStage photo={shown} progress={progress} />
      </NightCard>
      <PhotoTerms />
      {denied && <AccessDenied to={denied} onClose={() => setDenied(null)} />}
    </Screen>
  );
}
