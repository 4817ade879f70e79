import { koreaDay } from '@dalmasil/contract';
import { TEN_GOD_NAMES } from '@dalmasil/saju/terms';
import { SPANS, type Span, timelineOf } from '@dalmasil/saju/timeline';
import type { Chart } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View, useWindowDimensions } from 'react-native';
import { CharacterTile } from '../../components/chart/CharacterTile';
import { TermChips } from '../../components/chart/TermChips';
import { ToneTag } from '../../components/chart/ToneTag';
import { Card, SectionHeading, SegmentedControl, Text, Touchable } from '../../components/ui';
import { makeStyles, sizes, spacing } from '../../constants/theme';
import { useLocalized } from '../../locales';
import { CURVE_HEIGHT, LuckCurve } from './LuckCurve';

const COLUMN_WIDTH = 72;

function Periods({ chart, span }: { chart: Chart; span: Span }): ReactElement {
  const { t } = useTranslation();
  const localized = useLocalized();
  const styles = useStyles();
  const screen = useWindowDimensions();
  const width = COLUMN_WIDTH * Math.min(Math.max(screen.fontScale, 1), 2);
  const middle = Math.min(screen.width, sizes.column) / 2 - spacing.page - spacing.gap;
  const [today] = useState(() => koreaDay(new Date()));
  const { periods, now } = useMemo(() => timelineOf(chart, span, today), [chart, span, today]);
  const [chosen, setChosen] = useState(Math.max(now, 0));
  const scroller = useRef<ScrollView>(null);
  const { finding } = periods[chosen];

  function titleOf(start: string, index: number): string {
    if (span === 'luckCycle') return t('saju.luck.age', { age: chart.luck.cycles[index].startAge });
    return span === 'yearLuck' ? start : dayjs(start).format(t('saju.findings.shortMonthFormat'));
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        horizontal
        onContentSizeChange={() =>
          scroller.current?.scrollTo({ x: Math.max((chosen + 0.5) * width - middle, 0), animated: false })
        }
        style={styles.scroller}
        contentContainerStyle={styles.content}
      >
        <View role="radiogroup" aria-label={t(`saju.luck.spans.${span}`)} style={styles.columns}>
          {periods.map(({ start, luck, finding: { label, tone } }, index) => {
            const title = titleOf(start, index);
            const spoken = [
              index === now && t('saju.luck.now'),
              title,
              localized(label),
              t(`saju.luck.tones.${tone}`),
            ];
            return (
              <Touchable
                key={start}
                role="radio"
                aria-checked={index === chosen}
                aria-label={spoken.filter(Boolean).join(', ')}
                onPress={() => setChosen(index)}
                style={[styles.column, { width }, index === chosen && styles.chosen]}
              >
                <Text variant="label" color={index === chosen ? 'primary' : 'text'} align="center">
                  {title}
                </Text>
                <CharacterTile character={luck.pillar.stem} size="small" />
                <CharacterTile character={luck.pillar.branch} size="small" />
                <Text variant="small" color="quiet" align="center">
                  {localized(TEN_GOD_NAMES[luck.tenGods.stem])}
                </Text>
                <View style={[styles.now, index !== now && styles.unseen]}>
                  <Text variant="small" color="onPrimary">
                    {index === now ? t('saju.luck.now') : ' '}
                  </Text>
                </View>
              </Touchable>
            );
          })}
          <View aria-hidden style={styles.curve}>
            <LuckCurve favours={periods.map(({ luck }) => luck.favour)} columnWidth={width} chosen={chosen} />
          </View>
        </View>
      </ScrollView>
      <View aria-live="polite" style={styles.reading}>
        <View style={styles.verdict}>
          <Text variant="heading">{localized(finding.label)}</Text>
          <ToneTag tone={finding.tone} label={t(`saju.luck.tones.${finding.tone}`)} />
        </View>
        <Text>{localized(finding.text)}</Text>
      </View>
      <TermChips terms={finding.terms} />
    </>
  );
}

export function LuckTimeline({ chart }: { chart: Chart }): ReactElement {
  const { t } = useTranslation();
  const [span, setSpan] = useState<Span>('luckCycle');
  const options = SPANS.map((value) => ({ value, label: t(`saju.luck.spans.${value}`) }));

  return (
    <Card>
      <SectionHeading title={t('saju.luck.title')} hint={t('saju.luck.hint')} />
      <SegmentedControl
        inForm
        label={t('saju.luck.title')}
        options={options}
        value={span}
        onChange={setSpan}
      />
      <Periods key={span} chart={chart} span={span} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  scroller: { marginHorizontal: -spacing.page },
  content: { paddingHorizontal: spacing.gap },
  columns: { flexDirection: 'row' },
  column: {
    gap: spacing.xs,
    padding: spacing.xs,
    paddingTop: CURVE_HEIGHT,
    paddingBottom: 6,
    borderRadius: radius.button,
  },
  chosen: { backgroundColor: colors.tint },
  curve: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  now: {
    alignSelf: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
  unseen: { opacity: 0 },
  reading: { gap: spacing.xs },
  verdict: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
