import type { FactsOf } from '@dalmasil/contract';
import { type TermId, ZODIAC_NAMES, pillarLabel } from '@dalmasil/saju/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ElementsBar } from '../../components/chart/ElementsBar';
import { PillarGrid } from '../../components/chart/PillarGrid';
import { Card, Chip, Moon, NightSky, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { PillarDetails } from './PillarDetails';

interface ChartCardProps {
  facts: FactsOf<'saju'>;
  /** Without the finer rows, which leaves room for a topic's reading. */
  brief: boolean;
  onTerms: (terms: TermId[]) => void;
  onOtherReading: () => void;
}

export function ChartCard({ facts, brief, onTerms, onOtherReading }: ChartCardProps): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const { chart, headline, timeReading } = facts;

  return (
    <Card flush>
      <NightSky stars={9} starsAside style={styles.band}>
        <View style={styles.words}>
          <Text variant="label" color="primary">
            {t('saju.identity', {
              pillar: localized(pillarLabel(chart.day)),
              animal: localized(ZODIAC_NAMES[chart.year.branch]),
            })}
          </Text>
          <Text role="heading" aria-level={2} variant="headline">
            {localized(headline)}
          </Text>
        </View>
        <Moon size={40} />
      </NightSky>
      <View style={styles.body}>
        <PillarGrid pillars={chart} size={brief ? 'small' : 'large'} turnOver onTerms={onTerms}>
          {!brief && <PillarDetails chart={chart} onTerms={onTerms} />}
        </PillarGrid>
        <ElementsBar counts={chart.elements} onTerms={onTerms} />
        {!chart.hour && (
          <Chip icon="info" label={t('saju.chart.threePillars')} onPress={() => onTerms(['threePillars'])} />
        )}
        {timeReading.alternatives.length > 0 && (
          <Chip
            icon="clock"
            trailingIcon="arrow-down"
            label={t('saju.chart.otherReading')}
            onPress={onOtherReading}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  band: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap, padding: spacing.page },
  words: { flex: 1, gap: 2 },
  body: { padding: spacing.gap, paddingBottom: spacing.sm },
});
