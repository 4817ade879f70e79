import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../constants/theme';
import type { WidgetFace } from './face';
import { LOOK } from './look';
import { PREVIEW, WidgetPreview } from './WidgetPreview';

const ICON = 56;

/** Both widgets on a wallpaper, beside blank app icons that give their scale. */
export function HomeScreenPreview({ face }: { face: WidgetFace }): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors, accents } = useTheme();
  const styles = useStyles();
  const ink = scheme === 'light' ? LOOK.light : LOOK.dark;

  return (
    <LinearGradient colors={[colors.strongTint, accents.blue.tile]} style={styles.wallpaper}>
      <View style={styles.grid}>
        <WidgetPreview face={face} ink={ink} size="wide" label={t('widget.sizes.wide')} />
        <View style={styles.row}>
          <WidgetPreview face={face} ink={ink} size="small" label={t('widget.sizes.small')} />
          <View style={styles.icons}>
            {[0, 1, 2, 3].map((place) => (
              <View key={place} style={styles.icon} />
            ))}
          </View>
        </View>
      </View>
    </LinearGradient>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  wallpaper: { alignItems: 'center', padding: spacing.page, borderRadius: radius.sheet },
  grid: { width: '100%', maxWidth: PREVIEW.width, gap: spacing.page },
  row: { flexDirection: 'row', gap: spacing.page },
  icons: {
    flex: 1,
    height: PREVIEW.height,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    overflow: 'hidden',
  },
  icon: {
    width: ICON,
    height: ICON,
    marginHorizontal: spacing.xs,
    marginVertical: (PREVIEW.height / 2 - ICON) / 2,
    borderRadius: radius.field,
    backgroundColor: colors.primary,
    opacity: 0.16,
  },
}));
