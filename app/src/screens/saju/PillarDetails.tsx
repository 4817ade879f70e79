import { LIFE_STAGE_NAMES, POSITION_NAMES, STAR_NAMES, type TermId } from '@dalmasil/saju/terms';
import type { Chart, Position } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { characterWords } from '../../components/chart/characterWords';
import { PillarRow } from '../../components/chart/PillarRow';
import { Text, Touchable } from '../../components/ui';
import { makeStyles } from '../../constants/theme';
import { useLocale } from '../../locales';

/** A cell reaches up behind its row's title, which makes it tall enough to tap without spacing the rows out. */
const OVERLAP = 16;

interface PillarDetailsProps {
  chart: Chart;
  onTerms: (terms: TermId[]) => void;
}

interface DetailRowProps extends PillarDetailsProps {
  row: 'hiddenStems' | 'lifeStages' | 'stars';
  separator?: string;
  itemsAt: (position: Position) => { term: TermId; name: string }[];
}

function DetailRow({ chart, onTerms, row, separator = '\n', itemsAt }: DetailRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`saju.chart.${row}`);
  const locale = useLocale();

  return (
    <View>
      <View aria-hidden style={styles.title}>
        <View style={styles.rule} />
        <Text variant="small" color="quiet">
          {title}
        </Text>
        <View style={styles.rule} />
      </View>
      <PillarRow>
        {(position) => {
          if (!chart[position]) return null;
          const items = itemsAt(position);
          const names = items.map(({ name }) => name);
          return (
            <Touchable
              aria-label={`${POSITION_NAMES[position][locale]}, ${title}: ${names.join(', ') || t('saju.chart.none')}`}
              onPress={() => onTerms([row, ...items.map(({ term }) => term)])}
              style={styles.cell}
            >
              <Text
                variant="caption"
                align="center"
                color={items.length > 0 ? 'text' : 'quiet'}
                style={styles.value}
              >
                {names.join(separator) || '–'}
              </Text>
            </Touchable>
          );
        }}
      </PillarRow>
    </View>
  );
}

/** The finer rows of a manseryeok, each cell under its pillar. */
export function PillarDetails(props: PillarDetailsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { chart } = props;

  return (
    <>
      <DetailRow
        {...props}
        row="hiddenStems"
        separator={t('saju.chart.betweenHiddenStems')}
        itemsAt={(position) =>
          (chart.hiddenStems[position] ?? []).map((stem) => ({
            term: stem,
            name: t('saju.chart.hiddenStem', characterWords(stem, locale)),
          }))
        }
      />
      <DetailRow
        {...props}
        row="lifeStages"
        itemsAt={(position) => {
          const stage = chart.lifeStages[position];
          return stage ? [{ term: stage, name: LIFE_STAGE_NAMES[stage][locale] }] : [];
        }}
      />
      <DetailRow
        {...props}
        row="stars"
        itemsAt={(position) => [
          ...chart.stars
            .filter((each) => each.position === position)
            .map(({ star }) => ({ term: star, name: STAR_NAMES[star][locale] })),
          ...chart.voidBranches
            .filter((branch) => branch === chart[position]?.branch)
            .map(() => ({ term: 'voidBranches' as const, name: t('saju.chart.void') })),
        ]}
      />
    </>
  );
}

const useStyles = makeStyles(({ colors, sizes, spacing }) => ({
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginBottom: -OVERLAP },
  rule: { flex: 1, height: 1, backgroundColor: colors.border },
  cell: { flexGrow: 1, minHeight: sizes.touch, paddingTop: OVERLAP + 3, paddingBottom: spacing.xs },
  value: { fontSize: 12, lineHeight: 17 },
}));
