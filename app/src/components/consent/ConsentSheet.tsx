import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, ListRow, Sheet } from '../ui';
import { ProviderFacts } from './ProviderFacts';

const POINTS = [
  { point: 'age', icon: 'user-check' },
  { point: 'ai', icon: 'edit-3' },
  { point: 'transfer', icon: 'send' },
] as const;

export function ConsentSheet({ visible, onClose }: { visible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openPolicy(): void {
    onClose();
    navigation.navigate('Legal', { page: 'privacy' });
  }

  return (
    <Sheet visible={visible} title={t('onboarding.consent.title')} onClose={onClose}>
      {POINTS.map(({ point, icon }) => (
        <ListRow
          key={point}
          icon={icon}
          title={t(`onboarding.consent.${point}.title`)}
          subtitle={t(`onboarding.consent.${point}.body`)}
          style={styles.point}
        />
      ))}
      <ProviderFacts />
      <Button variant="tinted" compact label={t('legal.titles.privacy')} onPress={openPolicy} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  point: { alignItems: 'flex-start', minHeight: 0, paddingHorizontal: 0, paddingVertical: 2 },
});
