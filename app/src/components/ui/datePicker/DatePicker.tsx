import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Chip } from '../buttons/Chip';
import { IconButton } from '../buttons/IconButton';
import { Sheet } from '../overlays/Sheet';
import {
  dateIn,
  neighbour,
  openMonths,
  solarMonthLength,
  yearMonthOf,
  type MonthLength,
} from './calendarGrid';
import { DayGrid, GRID_HEIGHT, MonthGrid, YearGrid } from './PickerGrids';

interface DatePickerProps {
  visible: boolean;
  title: string;
  /** All dates are YYYY-MM-DD. With no value, it asks for the year first, around `suggestion`. */
  value: string | null;
  suggestion?: string;
  min: string;
  max: string;
  /** Makes it a lunar calendar, with these month lengths and no weekdays. */
  lunarMonthLength?: MonthLength;
  onPick: (date: string) => void;
  /** Also called after a pick. */
  onClose: () => void;
}

function Calendar({
  value,
  suggestion,
  min,
  max,
  lunarMonthLength,
  onPick,
  onClose,
}: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const [shown, setShown] = useState(yearMonthOf(value ?? suggestion ?? max));
  const [step, setStep] = useState<'year' | 'month' | 'day'>(value ? 'day' : 'year');
  const lunar = lunarMonthLength !== undefined;
  const range = { min, max, monthLength: lunarMonthLength ?? solarMonthLength };
  const previous = neighbour(shown, -1, range);
  const next = neighbour(shown, 1, range);

  const yearName = t('common.datePicker.year', { year: shown.year });
  const nameOf = (month: number): string =>
    lunar ? t('common.datePicker.month', { month }) : dayjs(dateIn({ year: 2000, month }, 1)).format('MMM');

  function pickYear(year: number): void {
    const open = openMonths(year, range);
    setShown({ year, month: open.includes(shown.month) ? shown.month : open[0] });
    setStep('month');
  }

  function pickMonth(month: number): void {
    setShown({ ...shown, month });
    setStep('day');
  }

  function pickDay(date: string): void {
    onPick(date);
    onClose();
  }

  return (
    <>
      <View style={styles.bar}>
        <IconButton
          icon="chevron-left"
          label={t('common.datePicker.previousMonth')}
          disabled={!previous}
          onPress={() => previous && setShown(previous)}
        />
        <View style={styles.period}>
          <Chip
            variant={step === 'year' ? 'tinted' : 'outlined'}
            label={yearName}
            aria-label={t('common.datePicker.chooseYear', { year: yearName })}
            trailingIcon="chevron-down"
            onPress={() => setStep('year')}
          />
          <Chip
            variant={step === 'month' ? 'tinted' : 'outlined'}
            label={nameOf(shown.month)}
            aria-label={t('common.datePicker.chooseMonth', { month: nameOf(shown.month) })}
            trailingIcon="chevron-down"
            onPress={() => setStep('month')}
          />
        </View>
        <IconButton
          icon="chevron-right"
          label={t('common.datePicker.nextMonth')}
          disabled={!next}
          onPress={() => next && setShown(next)}
        />
      </View>
      <View style={styles.grids}>
        {step === 'year' && <YearGrid shown={shown} range={range} onPick={pickYear} />}
        {step === 'month' && <MonthGrid shown={shown} range={range} nameOf={nameOf} onPick={pickMonth} />}
        {step === 'day' && (
          <DayGrid shown={shown} range={range} value={value} lunar={lunar} onPick={pickDay} />
        )}
      </View>
    </>
  );
}

export function DatePicker(props: DatePickerProps): ReactElement {
  return (
    <Sheet visible={props.visible} title={props.title} onClose={props.onClose} scroll={false}>
      {/* The key starts it afresh even when it is reopened while still fading out. */}
      <Calendar key={String(props.visible)} {...props} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  period: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  // Wider than the sheet's padding, so that a day is 44 points across on the narrowest phones.
  grids: { height: GRID_HEIGHT, flexShrink: 1, marginHorizontal: -10 },
});
