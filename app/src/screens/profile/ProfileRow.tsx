import type { Profile } from '@dalmasil/contract';
import { elementOf, READINGS } from '@dalmasil/saju/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { describeBirth } from '../../components/birth';
import { Chip, Icon, ListRow, Text } from '../../components/ui';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';

export function ProfileRow({ profile, onPress }: { profile: Profile; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const dayMaster = profile.pillars.day.stem;
  const { tile, text } = useTheme().elements[elementOf(dayMaster)];

  return (
    <ListRow
      title={profile.name}
      subtitle={describeBirth(profile, t)}
      onPress={onPress}
      left={
        <View aria-hidden style={[styles.tile, { backgroundColor: tile }]}>
          <Text variant="hanja" style={[styles.hanja, { color: text }]}>
            {dayMaster}
          </Text>
          <Text variant="small" style={{ color: text }}>
            {localized(READINGS[dayMaster])}
          </Text>
        </View>
      }
      right={
        <>
          {profile.isSelf && <Chip label={t('profile.list.me')} />}
          <Icon name="chevron-right" size={18} color="quiet" />
        </>
      }
    />
  );
}

const useStyles = makeStyles(({ spacing, radius }) => ({
  tile: { minWidth: 50, alignItems: 'center', padding: spacing.xs, borderRadius: radius.field },
  hanja: { fontSize: 20, lineHeight: 26 },
}));
