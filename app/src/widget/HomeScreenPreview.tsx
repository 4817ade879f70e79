import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../constants/theme';
import type { WidgetFace } from './face';
import { LOOK } from './look';
import { WidgetPreview } from './WidgetPreview';

/** Both widgets on a wallpaper, beside blank app icons that give their scale. */
export function HomeScreenPreview({ face }: { face: WidgetFace }): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors, accents } = useTheme();
  const styles = useStyles();
  const ink = scheme === 'light' ? LOOK.light : LOOK.dark;
  const twoIcons = (
    <View style={styles.iconRow}>
      <View style={styles.icon} />
      <View style={styles.icon} />
    </View>
  );

  return (
    <LinearGradient colors={[colors.strongTint, accents.blue.tile]} style={styles.wallpaper}>
      <View style={styles.grid}>
        <WidgetPreview face={face} ink={ink} size="wide" label={t('widget.sizes.wide')} />
        <View style={styles.row}>
          <WidgetPreview face={face} ink={ink} size="small" label={t('widget.sizes.small')} />
          <View style={styles.icons}>
            {twoIcons}
            {twoIcons}
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  wallpaper: { alignItems: 'center', padding: spacing.page, borderRadius: radius.sheet },
  grid: { width: '100%', maxWidth: 338, gap: spacing.page },
  row: { flexDirection: 'row', gap: spacing.page },
  icons: { flex: 1, justifyContent: 'space-around' },
  iconRow: { flexDirection: 'row', justifyContent: 'space-around' },
  icon: {
    width: '38%',
    aspectRatio: 1,
    borderRadius: radius.field,
    backgroundColor: colors.primary,
    opacity: 0.16,
  },
}));
