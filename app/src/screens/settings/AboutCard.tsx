import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow } from '../../components/ui';
import { useStores } from '../../store/StoreProvider';

export const LEGAL_PAGES = [
  { page: 'disclaimer', icon: 'info' },
  { page: 'privacy', icon: 'shield' },
  { page: 'licenses', icon: 'file-text' },
] as const;

export const ContactRow = observer(function ContactRow(): ReactElement | null {
  const { t } = useTranslation();
  const { config, snackbar } = useStores();
  const supportEmail = config.value?.supportEmail;
  if (!supportEmail) return null;

  async function write(address: string): Promise<void> {
    try {
      await openURL(`mailto:${address}`);
    } catch {
      // The phone has no mail app.
      await setStringAsync(address);
      snackbar.show(t('common.copied'));
    }
  }

  return (
    <ListRow
      icon="mail"
      title={t('settings.contact')}
      subtitle={supportEmail}
      onPress={() => write(supportEmail)}
    />
  );
});

export function AboutCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card flush>
      {LEGAL_PAGES.map(({ page, icon }) => (
        <ListRow
          key={page}
          icon={icon}
          title={t(`legal.titles.${page}`)}
          onPress={() => navigation.navigate('Legal', { page })}
        />
      ))}
      <ContactRow />
    </Card>
  );
}
