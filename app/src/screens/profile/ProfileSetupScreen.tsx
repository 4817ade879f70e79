import { observer } from 'mobx-react-lite';
import { useEffect, useState, type ReactElement } from 'react';
import { ProfilesFallback } from '../../components/profile/ProfilesFallback';
import { Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { ProfileForm } from './ProfileForm';

export const ProfileSetupScreen = observer(function ProfileSetupScreen({
  route,
  navigation,
}: ScreenProps<'ProfileSetup'>): ReactElement {
  const { account, profiles } = useStores();
  const { intent, profileId } = route.params ?? {};
  const profile = profiles.byId(profileId);
  // Whether a new profile is the user's own depends on the others, so the form waits for them.
  const [hadAccount] = useState(account.user !== null);
  const loading = hadAccount && profiles.list.value === undefined;
  const missing = profileId !== undefined && !profile;
  const deleted = missing && (profiles.list.value !== undefined || !account.user);

  useEffect(() => {
    if (deleted && navigation.isFocused()) navigation.goBack();
  }, [deleted, navigation]);

  if (!loading && !missing) return <ProfileForm profile={profile} intent={intent} />;
  return (
    <Screen>
      <ProfilesFallback />
    </Screen>
  );
});
