import type { TellerId } from '@dalmasil/contract';
import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, Icon, Text, Touchable, useLargeText } from '../../components/ui';
import { TELLER_ART } from '../../constants/tellers';
import { makeStyles, ThemeProvider } from '../../constants/theme';

const SHADE = ['#120D2600', '#120D26CC', '#120D26F2'] as const;

interface TellerCardProps {
  tellerId: TellerId;
  chosen: boolean;
  /** This teller has already read the chart. */
  hasRead: boolean;
  onPress: () => void;
}

export function TellerCard({ tellerId, chosen, hasRead, onPress }: TellerCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const fillsRow = useLargeText();
  const { name, specialty, tone } = t(`tellers.${tellerId}`, { returnObjects: true });
  const label = [name, specialty, tone, hasRead && t('tellers.picker.read')].filter(Boolean).join(', ');

  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      aria-label={label}
      onPress={onPress}
      style={[styles.ring, fillsRow && styles.wide, chosen && styles.chosen]}
    >
      <View style={styles.card}>
        <Image
          accessibilityLabel=""
          source={TELLER_ART[tellerId].portrait}
          contentPosition="top"
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.marks}>
          <View style={[styles.tick, !chosen && styles.unseen]}>
            <Icon name="check" size={18} color="onPrimary" />
          </View>
          {hasRead && <Chip label={t('tellers.picker.read')} style={styles.badge} />}
        </View>
        <LinearGradient colors={SHADE} locations={[0, 0.4, 1]} style={styles.words}>
          <ThemeProvider scheme="night">
            <Text variant="headline">{name}</Text>
            <Text variant="label">{specialty}</Text>
            <Text variant="caption" color="quiet">
              {tone}
            </Text>
          </ThemeProvider>
        </LinearGradient>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  ring: {
    width: '50%',
    padding: 3,
    borderWidth: 3,
    borderColor: 'transparent',
    borderRadius: radius.button + 6,
  },
  wide: { width: '100%' },
  chosen: { borderColor: colors.primary },
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    borderRadius: radius.button,
    backgroundColor: SHADE[2],
  },
  // As high as the face, so that long or large text grows the card and never covers it.
  marks: {
    width: '100%',
    aspectRatio: 1.2,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  tick: {
    padding: 5,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 0 0 2px white',
  },
  unseen: { opacity: 0 },
  badge: { minHeight: 0, flexShrink: 1, paddingHorizontal: spacing.sm },
  words: { padding: spacing.gap, paddingTop: spacing.xxl, paddingRight: spacing.xs },
}));
