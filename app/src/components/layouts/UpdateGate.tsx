import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { isOlderVersion } from '../../helpers/versions';
import { useStores } from '../../store/StoreProvider';
import { EmptyState, Screen } from '../ui';

/** Stops a phone app that is older than the server supports. The web build comes from that server. */
export const UpdateGate = observer(function UpdateGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const { t } = useTranslation();
  const config = useStores().config.value;
  const version = Constants.expoConfig?.version;
  const minimum = config?.minimumAppVersion;
  if (Platform.OS === 'web' || !version || !minimum || !isOlderVersion(version, minimum)) return children;

  const url = Platform.select(config.storeUrls);
  return (
    <Screen header={false}>
      <EmptyState
        icon="download"
        title={t('errors.update.title')}
        message={t('errors.update.message')}
        action={url ? { label: t('errors.update.action'), onPress: () => void openURL(url) } : undefined}
      />
    </Screen>
  );
});
