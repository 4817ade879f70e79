import { BRANCH_NAMES, elementOf } from '@dalmasil/saju/terms';
import type { Branch, Stem } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocale } from '../../locales';
import { Text } from '../ui';
import { characterWords } from './characterWords';

export type TileSize = 'large' | 'small';
/** `self` rings the day master. `lit` and `dim` set a finding's characters apart from the rest. */
export type Emphasis = 'self' | 'lit' | 'dim';

interface CharacterTileProps {
  character: Stem | Branch;
  size?: TileSize;
  emphasis?: Emphasis;
}

/** A Hanja on its element's colour, with its reading and its element written under it. */
export function CharacterTile({ character, size = 'large', emphasis }: CharacterTileProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { colors, elements } = useTheme();
  const { tile, text } =
    emphasis === 'dim' ? { tile: 'transparent', text: colors.quiet } : elements[elementOf(character)];

  return (
    <View style={[styles.tile, { backgroundColor: tile }, emphasis && styles[emphasis]]}>
      <Text variant="hanja" style={[{ color: text }, size === 'small' && styles.smallHanja]}>
        {character}
      </Text>
      <Text variant="small" align="center" style={[{ color: text }, emphasis !== 'dim' && styles.reading]}>
        {t(
          character in BRANCH_NAMES ? 'saju.chart.branch' : 'saju.chart.stem',
          characterWords(character, locale),
        )}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, fonts, radius, spacing }) => ({
  tile: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: 'center',
    paddingTop: spacing.xs,
    paddingBottom: 6,
    borderRadius: radius.field,
  },
  smallHanja: { fontSize: 21, lineHeight: 27 },
  reading: { fontFamily: fonts.bold, letterSpacing: -0.3 },
  self: { boxShadow: `0 0 0 2px ${colors.primary}` },
  lit: { boxShadow: `0 0 0 2px ${colors.primary}, 0 0 10px 2px ${colors.strongTint}` },
  dim: { boxShadow: `inset 0 0 0 1px ${colors.border}` },
}));
