import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BalanceButton } from '../../components/layouts/BalanceButton';
import { Card, ListRow, Screen, Text } from '../../components/ui';
import { useStores } from '../../store/StoreProvider';
import { AboutCard } from './AboutCard';
import { AccountCard } from './AccountCard';
import { DisplayCard } from './DisplayCard';
import { LeavingCard } from './LeavingCard';
import { MorningNotificationRow } from './MorningNotificationRow';

export const SettingsScreen = observer(function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { account, profiles } = useStores();
  const count = profiles.all.length;

  return (
    <Screen tab title={t('common.tabs.settings')} right={account.isMember && <BalanceButton />}>
      <AccountCard />
      <Card flush>
        <ListRow
          icon="users"
          title={t('profile.list.title')}
          subtitle={count > 0 ? t('settings.profiles', { count }) : undefined}
          onPress={() => navigation.navigate('Profiles')}
        />
        <ListRow
          icon="shopping-bag"
          title={t('settings.store')}
          subtitle={t('settings.storeHint')}
          onPress={() => navigation.navigate('RightsStore')}
        />
      </Card>
      <Card flush>
        <MorningNotificationRow />
        <ListRow
          icon="grid"
          title={t('widget.guide.title')}
          onPress={() => navigation.navigate('WidgetGuide')}
        />
      </Card>
      <DisplayCard />
      <AboutCard />
      <LeavingCard />
      <Text variant="caption" color="quiet" align="center">
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </Text>
    </Screen>
  );
});
