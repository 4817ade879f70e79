import type { FactsOf } from '@dalmasil/contract';
import type { TermId } from '@dalmasil/saju/terms';
import { type CharacterRef, type FourPillars, POSITIONS, type TimeMode } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PillarGrid } from '../../components/chart/PillarGrid';
import { Card, Chip, Fact, SectionHeading, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

interface TimeCardProps {
  facts: FactsOf<'saju'>;
  onTerms: (terms: TermId[]) => void;
}

function differences(ours: FourPillars, other: FourPillars): CharacterRef[] {
  return POSITIONS.flatMap((position) =>
    (['stem', 'branch'] as const)
      .filter((part) => ours[position]?.[part] !== other[position]?.[part])
      .map((part) => ({ position, part })),
  );
}

function Row({ title, value }: { title: string; value: string }): ReactElement {
  return (
    <Fact>
      <Text color="quiet">{title}</Text>
      <Text>{value}</Text>
    </Fact>
  );
}

/** How the entered time became this chart, and the chart that each other convention would give. */
export function TimeCard({ facts: { chart, timeReading }, onTerms }: TimeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { solarDate, lunarDate, enteredTime, correctedTime, timeMode, dayBoundary, timeZone } = timeReading;

  function clockOf(mode: TimeMode): string {
    const clock = mode === 'standard' && timeZone === 'Asia/Seoul' ? 'korea' : mode;
    return t(`saju.time.clocks.${clock}`, { zone: timeZone.replace(/.*\//, '').replace(/_/g, ' ') });
  }

  const otherConventions = {
    clock: clockOf(timeMode === 'solar' ? 'standard' : 'solar'),
    boundary: t(`saju.time.boundaries.${dayBoundary === 'zi' ? 'midnight' : 'zi'}`),
  };

  return (
    <Card>
      <SectionHeading title={t('saju.time.title')} />
      <View style={styles.rows}>
        <Row title={t('saju.time.solar')} value={dayjs(solarDate).format('LL')} />
        <Row
          title={t('saju.time.lunar')}
          value={t(lunarDate.leap ? 'saju.time.leapDate' : 'saju.time.lunarDate', { ...lunarDate })}
        />
        <Row title={t('saju.time.entered')} value={enteredTime ?? t('saju.chart.unknownHour')} />
        {correctedTime !== null && (
          <>
            <Row title={t('saju.time.corrected')} value={`${correctedTime} · ${clockOf(timeMode)}`} />
            <Row title={t('saju.time.dayBoundary')} value={t(`saju.time.boundaries.${dayBoundary}`)} />
          </>
        )}
      </View>
      {timeReading.alternatives.map(({ cause, pillars }) => (
        <View key={cause} style={styles.alternative}>
          <Text role="heading" aria-level={3} variant="label" color="primary">
            {t('saju.time.other')}
          </Text>
          <Text>{t(`saju.time.causes.${cause}`, otherConventions)}</Text>
          <PillarGrid size="small" pillars={pillars} lit={differences(chart, pillars)} />
        </View>
      ))}
      <Chip
        variant="outlined"
        icon="help-circle"
        label={t('saju.time.why')}
        onPress={() => onTerms(['solarTime', 'dayBoundary', 'solarTerm', 'manseryeok'])}
      />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  rows: { gap: 6 },
  alternative: { gap: spacing.sm, paddingTop: spacing.gap, borderTopWidth: 1, borderColor: colors.border },
}));
