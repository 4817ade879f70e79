import dayjs from 'dayjs';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { makeStyles } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { Touchable, type TouchableProps } from '../buttons/Touchable';
import { countFrom, dateIn, openMonths, openYears, type DateRange, type YearMonth } from './calendarGrid';
import { DAY_WIDTH, MonthLead } from './MonthLead';

const ROW_HEIGHT = 46;
const YEARS_IN_ROW = 4;
/** Six weeks under the names of the weekdays. */
export const GRID_HEIGHT = ROW_HEIGHT * 6.6;

interface GridProps<Picked> {
  shown: YearMonth;
  range: DateRange;
  onPick: (picked: Picked) => void;
}

function Cell({
  text,
  chosen,
  style,
  ...props
}: TouchableProps & { text: string; chosen: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <Touchable style={[styles.cell, chosen && styles.chosen, style]} {...props}>
      <Text
        variant={chosen ? 'strong' : 'body'}
        color={chosen ? 'onPrimary' : 'text'}
        maxFontSizeMultiplier={1.8}
      >
        {text}
      </Text>
    </Touchable>
  );
}

export function YearGrid({ shown, range, onPick }: GridProps<number>): ReactElement {
  const styles = useStyles();
  const list = useRef<ScrollView>(null);
  const years = openYears(range);
  const row = Math.floor(years.filter((year) => year < shown.year).length / YEARS_IN_ROW);
  const y = Math.max(0, (row + 0.5) * ROW_HEIGHT - GRID_HEIGHT / 2);

  return (
    <ScrollView
      ref={list}
      contentContainerStyle={styles.grid}
      onContentSizeChange={() => list.current?.scrollTo({ y, animated: false })}
    >
      {years.map((year) => (
        <Cell
          key={year}
          text={String(year)}
          chosen={year === shown.year}
          onPress={() => onPick(year)}
          style={styles.year}
        />
      ))}
    </ScrollView>
  );
}

export function MonthGrid({
  shown,
  range,
  onPick,
  nameOf,
}: GridProps<number> & { nameOf: (month: number) => string }): ReactElement {
  const styles = useStyles();
  const open = openMonths(shown.year, range);
  return (
    <View style={styles.grid}>
      {countFrom(1, 12).map((month) => (
        <Cell
          key={month}
          text={nameOf(month)}
          chosen={month === shown.month}
          disabled={!open.includes(month)}
          onPress={() => onPick(month)}
          style={styles.month}
        />
      ))}
    </View>
  );
}

export function DayGrid({
  shown,
  range,
  onPick,
  value,
  lunar,
}: GridProps<string> & { value: string | null; lunar: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {!lunar && <MonthLead month={shown} />}
      {countFrom(1, range.monthLength(shown.year, shown.month)).map((day) => {
        const date = dateIn(shown, day);
        return (
          <Cell
            key={date}
            text={String(day)}
            aria-label={lunar ? t('common.datePicker.lunarDay', { ...shown, day }) : dayjs(date).format('LL')}
            chosen={date === value}
            disabled={date < range.min || date > range.max}
            onPress={() => onPick(date)}
            style={styles.day}
          />
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { height: ROW_HEIGHT, alignItems: 'center', justifyContent: 'center', borderRadius: radius.field },
  chosen: { backgroundColor: colors.primary },
  year: { width: `${100 / YEARS_IN_ROW}%` },
  month: { width: '33.33%', marginVertical: spacing.gap },
  day: { width: DAY_WIDTH },
}));
