import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { Text, Touchable } from '../ui';
import { FaceDrawing } from './FaceDrawing';
import { AREAS, CALLOUTS, CANVAS, COURTS, FEATURES, HANJA, type Region } from './regions';

const MIDDLE = CANVAS.width / 2;
/** Later regions lie on top of earlier ones. */
const STACKED: Region[] = ['ears', ...COURTS, 'brows', 'eyes', 'nose', 'mouth'];
/** The names must stay beside what they point at. The explanation below them scales freely. */
const NAME_SCALE = 1.2;

/** The three courts and five features on a drawn face, with the meaning of the one tapped. For a night ground. */
export function FaceMap(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selected, setSelected] = useState<Region>('upper');

  function nameOf(region: Region, place: { top: number; left: number }): ReactElement {
    const chosen = region === selected;
    return (
      <Touchable
        key={region}
        role="radio"
        aria-checked={chosen}
        aria-label={t(`face.regions.${region}.title`)}
        onPress={() => setSelected(region)}
        style={[styles.name, place, chosen && styles.chosen]}
      >
        <Text
          variant="hanja"
          color={chosen ? 'onPrimary' : 'primary'}
          maxFontSizeMultiplier={NAME_SCALE}
          style={styles.hanja}
        >
          {HANJA[region]}
        </Text>
        <Text variant="small" color={chosen ? 'onPrimary' : 'text'} maxFontSizeMultiplier={NAME_SCALE}>
          {t(`face.regions.${region}.name`)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.map}>
      <View role="radiogroup" aria-label={t('face.map')} style={styles.canvas}>
        <View aria-hidden>
          <FaceDrawing selected={selected} />
          {STACKED.map((region) => {
            const { top, height, reach } = AREAS[region];
            const area = {
              position: 'absolute',
              top,
              height,
              left: MIDDLE - reach,
              width: 2 * reach,
            } as const;
            return <Pressable key={region} tabIndex={-1} onPress={() => setSelected(region)} style={area} />;
          })}
        </View>
        {COURTS.map((court) =>
          nameOf(court, { top: AREAS[court].top + (AREAS[court].height - CALLOUTS.height) / 2, left: 6 }),
        )}
        {FEATURES.map((feature, row) =>
          nameOf(feature, { top: CALLOUTS.top + row * CALLOUTS.height, left: MIDDLE + CALLOUTS.x }),
        )}
      </View>
      <View aria-live="polite" style={styles.meaning}>
        <Text variant="strong" color="primary">
          {t(`face.regions.${selected}.title`)}
        </Text>
        <Text variant="caption">{t(`face.regions.${selected}.meaning`)}</Text>
      </View>
      <Text variant="small" align="center">
        {t('face.mapHint')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  map: { gap: spacing.gap },
  canvas: { ...CANVAS, alignSelf: 'center' },
  name: {
    position: 'absolute',
    width: 50,
    height: CALLOUTS.height,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
  },
  chosen: { backgroundColor: colors.primary },
  hanja: { fontSize: 16, lineHeight: 20 },
  meaning: {
    gap: spacing.xs,
    padding: spacing.gap,
    borderRadius: radius.field,
    backgroundColor: colors.card,
  },
}));
