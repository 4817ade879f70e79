import {
  ELEMENT_NAMES,
  STRENGTH_NAMES,
  type TermId,
  characterName,
  structureName,
} from '@dalmasil/saju/terms';
import type { Chart } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, SectionHeading, Text, Touchable } from '../../components/ui';
import { makeStyles, useTheme } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { Relations } from './Relations';

interface BalanceCardProps {
  chart: Chart;
  onTerms: (terms: TermId[]) => void;
}

export function BalanceCard({ chart, onTerms }: BalanceCardProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const { colors, elements } = useTheme();
  const { strength, structure, helpfulElement, voidBranches } = chart;
  const plain = { tile: colors.input, text: colors.text };
  const tiles = [
    {
      title: t('saju.balance.structure'),
      value: localized(structureName(chart)),
      swatch: plain,
      open: () => onTerms(['structure', structure]),
    },
    {
      title: t('saju.balance.helpful'),
      value: t('saju.balance.element', { element: localized(ELEMENT_NAMES[helpfulElement]) }),
      swatch: elements[helpfulElement],
      open: () => onTerms(['helpfulElement', helpfulElement]),
    },
    {
      title: t('saju.balance.void'),
      value: voidBranches.map((branch) => localized(characterName(branch))).join(', '),
      swatch: plain,
      open: () => onTerms(['voidBranches', ...voidBranches]),
    },
  ];

  return (
    <Card>
      <SectionHeading title={t('saju.balance.title')} />
      <Touchable onPress={() => onTerms(['strength'])} style={styles.strength}>
        <View style={styles.verdict}>
          <Text variant="headline" color="primary">
            {localized(STRENGTH_NAMES[strength.level])}
          </Text>
          <Text variant="caption" color="quiet">
            {t('saju.balance.share', { score: strength.score })}
          </Text>
        </View>
        <View style={styles.track}>
          <View style={[styles.fill, { width: `${strength.score}%` }]} />
        </View>
        <View aria-hidden style={styles.verdict}>
          {(['weak', 'balanced', 'strong'] as const).map((level) => (
            <Text key={level} variant="small" color="quiet">
              {localized(STRENGTH_NAMES[level])}
            </Text>
          ))}
        </View>
      </Touchable>
      <View style={styles.tiles}>
        {tiles.map(({ title, value, swatch, open }) => (
          <Touchable key={title} onPress={open} style={[styles.tile, { backgroundColor: swatch.tile }]}>
            <Text variant="caption" align="center" style={{ color: swatch.text }}>
              {title}
            </Text>
            <Text variant="strong" align="center" style={{ color: swatch.text }}>
              {value}
            </Text>
          </Touchable>
        ))}
      </View>
      <Relations chart={chart} onTerms={onTerms} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius, spacing }) => ({
  strength: { gap: spacing.xs },
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  track: { height: 10, borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radius.pill, backgroundColor: colors.primary },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  tile: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', padding: spacing.sm, borderRadius: radius.field },
}));
