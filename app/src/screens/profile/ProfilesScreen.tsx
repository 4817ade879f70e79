import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProfileRow } from '../../components/profile/ProfileRow';
import { ProfilesFallback } from '../../components/profile/ProfilesFallback';
import { Button, Card, EmptyState, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';

export const ProfilesScreen = observer(function ProfilesScreen({
  navigation,
}: ScreenProps<'Profiles'>): ReactElement {
  const { t } = useTranslation();
  const { profiles, connectivity } = useStores();
  const list = profiles.list.value;

  return (
    <Screen
      title={t('profile.list.title')}
      footer={
        <Button
          icon="plus"
          label={t('profile.list.add')}
          disabled={!connectivity.online}
          onPress={() => navigation.navigate('ProfileSetup')}
        />
      }
    >
      {!list && <ProfilesFallback />}
      {list?.length === 0 && (
        <EmptyState
          icon="users"
          title={t('profile.list.emptyTitle')}
          message={t('profile.list.emptyMessage')}
        />
      )}
      {list?.map((profile) => (
        <Card key={profile.id} flush>
          <ProfileRow
            profile={profile}
            onPress={() => navigation.navigate('ProfileSetup', { profileId: profile.id })}
          />
        </Card>
      ))}
    </Screen>
  );
});
