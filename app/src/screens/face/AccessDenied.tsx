import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/ui';
import type { PhotoSource } from './photo/pickPhoto';

export function AccessDenied({ to, onClose }: { to: PhotoSource; onClose: () => void }): ReactElement {
  const { t } = useTranslation();

  function goToSettings(): void {
    onClose();
    void openSettings();
  }

  return (
    <Dialog
      visible
      icon={to === 'camera' ? 'camera-off' : 'image'}
      title={t(`face.denied.${to}.title`)}
      message={t(`face.denied.${to}.message`)}
      action={{ label: t('face.openSettings'), onPress: goToSettings }}
      onClose={onClose}
    />
  );
}
