import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { Button, Sheet } from '../ui';
import { ProfileRow } from './ProfileRow';

interface ProfileSheetProps {
  visible: boolean;
  title: string;
  onPick: (profileId: string) => void;
  onAdd: () => void;
  /** Also called before a pick or an add. */
  onClose: () => void;
}

/** Asks whom something is for: one of the saved profiles, or somebody new. */
export const ProfileSheet = observer(function ProfileSheet({
  onPick,
  onAdd,
  ...sheet
}: ProfileSheetProps): ReactElement {
  const { t } = useTranslation();
  const { connectivity, profiles } = useStores();

  function closeAnd(act: () => void): void {
    sheet.onClose();
    act();
  }

  return (
    <Sheet
      {...sheet}
      footer={
        <Button
          variant="tinted"
          icon="user-plus"
          label={t('fortune.somebodyNew')}
          disabled={!connectivity.online}
          onPress={() => closeAnd(onAdd)}
        />
      }
    >
      <View style={styles.rows}>
        {profiles.all.map((profile) => (
          <ProfileRow key={profile.id} profile={profile} onPress={() => closeAnd(() => onPick(profile.id))} />
        ))}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.page } });
