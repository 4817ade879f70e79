import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { countFrom, firstWeekday, type YearMonth } from './calendarGrid';

/** Seven to a row. */
export const DAY_WIDTH = '14.28%';

/** What comes before a month's days in a wrapping row: the weekdays' names, and empty cells up to the 1st. */
export function MonthLead({ month }: { month: YearMonth }): ReactElement {
  return (
    <>
      {countFrom(0, 6).map((weekday) => (
        <Text
          key={weekday}
          aria-hidden
          variant="caption"
          color="quiet"
          align="center"
          maxFontSizeMultiplier={1.8}
          style={styles.weekday}
        >
          {dayjs().day(weekday).format('dd')}
        </Text>
      ))}
      {countFrom(1, firstWeekday(month)).map((blank) => (
        <View key={blank} style={styles.blank} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  weekday: { width: DAY_WIDTH, paddingBottom: spacing.xs },
  blank: { width: DAY_WIDTH },
});
