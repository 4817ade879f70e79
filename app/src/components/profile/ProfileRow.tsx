import type { Profile } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeBirth } from '../birth/birthWords';
import { CharacterTile } from '../chart/CharacterTile';
import { Chip, ListRow, useLargeText } from '../ui';

export function ProfileRow({ profile, onPress }: { profile: Profile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useLargeText();
  return (
    <ListRow
      title={profile.name}
      subtitle={describeBirth(profile, t)}
      onPress={onPress}
      left={
        !hasLargeText && (
          <View aria-hidden style={styles.dayMaster}>
            <CharacterTile character={profile.pillars.day.stem} size="small" />
          </View>
        )
      }
      right={profile.isSelf ? <Chip label={t('profile.list.me')} /> : undefined}
    />
  );
}

const styles = StyleSheet.create({
  dayMaster: { minWidth: 66 },
});
