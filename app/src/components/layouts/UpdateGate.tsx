import Constants from 'expo-constants';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { isOlderVersion } from '../../helpers/versions';
import { useStores } from '../../store/StoreProvider';
import { UpdateNeeded } from './UpdateNeeded';

/** Stops a phone app that is older than the server supports. The web build comes from that server. */
export const UpdateGate = observer(function UpdateGate({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const config = useStores().config.value;
  const version = Constants.expoConfig?.version;
  const minimum = config?.minimumAppVersion;
  if (Platform.OS === 'web' || !version || !minimum || !isOlderVersion(version, minimum)) return children;
  return <UpdateNeeded storeUrl={Platform.select(config.storeUrls)} />;
});
