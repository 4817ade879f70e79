import type { Profile } from '@dalmasil/contract';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ProfileSheet } from '../../components/profile/ProfileSheet';
import { Chip } from '../../components/ui';
import { nextFocus } from '../../navigation/nextFocus';
import type { AppNavigation } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';

interface ProfileSwitchProps {
  profile: Profile;
  onChange: (profileId: string) => void;
}

export function ProfileSwitch({ profile: { name }, onChange }: ProfileSwitchProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<AppNavigation>();
  const { profiles } = useStores();
  const [open, setOpen] = useState(false);

  /** Whoever has been added by the time the user is back is the one to show. */
  async function add(): Promise<void> {
    const known = profiles.all.map(({ id }) => id);
    navigation.navigate('ProfileSetup');
    await nextFocus(navigation);
    const added = profiles.all.find(({ id }) => !known.includes(id));
    if (added) onChange(added.id);
  }

  return (
    <>
      <Chip
        variant="outlined"
        label={name}
        aria-label={t('fortune.changeProfile', { name })}
        trailingIcon="chevron-down"
        onPress={() => setOpen(true)}
        style={styles.chip}
      />
      <ProfileSheet
        visible={open}
        title={t('fortune.whose')}
        onPick={onChange}
        onAdd={add}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ chip: { maxWidth: '52%' } });
