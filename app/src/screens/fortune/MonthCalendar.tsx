import type { Fortune } from '@dalmasil/saju/types';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { periodName } from '../../components/fortune/fortuneWords';
import { Card, Icon, SectionHeading, Staged, Text, Touchable } from '../../components/ui';
import { yearMonthOf } from '../../components/ui/datePicker/calendarGrid';
import { DAY_WIDTH, MonthLead } from '../../components/ui/datePicker/MonthLead';
import { makeStyles } from '../../constants/theme';

const SHADES = [
  { from: 68, shade: 'good' },
  { from: 50, shade: 'fair' },
] as const;

/** On a narrower screen the calendar takes the page's margins, so that a day stays 44 points wide. */
const ROOMY_FROM = 356;

interface MonthProps {
  fortune: Fortune;
  today: string;
  onPick: (date: string) => void;
}

function Day({ date, score, fortune, today, onPick }: MonthProps & Fortune['days'][number]): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const best = fortune.bestDays.includes(date);
  const shade = best ? 'best' : (SHADES.find(({ from }) => score >= from)?.shade ?? 'low');
  const ink = best ? 'onPrimary' : 'text';
  const name = periodName({ scope: 'day', date }, fortune.date);

  return (
    <Touchable
      aria-label={t(`fortune.calendar.${best ? 'bestDay' : 'day'}`, { date: name, score })}
      onPress={() => onPick(date)}
      style={styles.target}
    >
      <View style={[styles.day, styles[shade], date === today && styles.today]}>
        <Text variant="strong" color={ink} maxFontSizeMultiplier={1.8}>
          {dayjs(date).date()}
        </Text>
        <View style={styles.score}>
          {best && <Icon name="star" size={9} color={ink} />}
          <Text variant="small" color={shade === 'low' ? 'quiet' : ink} maxFontSizeMultiplier={1.8}>
            {score}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

export function MonthCalendar(props: MonthProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const { date, days } = props.fortune;

  return (
    <Card style={[styles.card, width < ROOMY_FROM && styles.wide]}>
      <View style={styles.grid}>
        <MonthLead month={yearMonthOf(date)} />
        <Staged perFrame={7}>
          {days.map((day) => (
            <Day key={day.date} {...day} {...props} />
          ))}
        </Staged>
      </View>
      <Text variant="caption" color="quiet" align="center">
        {t('fortune.calendar.hint')}
      </Text>
    </Card>
  );
}

export function BestDays({ fortune: { bestDays, days }, onPick }: Omit<MonthProps, 'today'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const best = days.filter(({ date }) => bestDays.includes(date));

  return (
    <Card>
      <SectionHeading
        title={t('fortune.calendar.best')}
        right={<Icon name="star" size={16} color="primary" />}
      />
      <View style={styles.bestDays}>
        {best.map(({ date, score }) => (
          <Touchable key={date} onPress={() => onPick(date)} style={styles.bestDay}>
            <Text variant="strong" color="primary">
              {dayjs(date).format(t('fortune.formats.shortDay'))}
            </Text>
            <Text variant="caption">{t('fortune.calendar.points', { score })}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  card: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.gap },
  wide: { marginHorizontal: -spacing.page, paddingHorizontal: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { width: DAY_WIDTH, padding: 2 },
  day: {
    alignItems: 'center',
    paddingBottom: 2,
    borderRadius: radius.sm,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  score: { flexDirection: 'row', alignItems: 'center', gap: 1 },
  low: { backgroundColor: colors.page },
  fair: { backgroundColor: colors.tint },
  good: { backgroundColor: colors.strongTint },
  best: { backgroundColor: colors.primary },
  today: { borderColor: colors.text },
  bestDays: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  bestDay: {
    flexGrow: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderRadius: radius.field,
    backgroundColor: colors.tint,
  },
}));
