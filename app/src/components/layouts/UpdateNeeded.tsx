import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../ui';

export function UpdateNeeded({ storeUrl }: { storeUrl?: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      header={false}
      footer={storeUrl && <Button label={t('errors.update.action')} onPress={() => void openURL(storeUrl)} />}
    >
      <EmptyState tellerId="daily" title={t('errors.update.title')} message={t('errors.update.message')} />
    </Screen>
  );
}
