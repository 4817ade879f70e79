import type { Earnings } from '@dalmasil/contract';
import dayjs from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CheckInButton } from '../../components/rights';
import { Card, Icon, SectionHeading, Text, Touchable } from '../../components/ui';
import { countFrom, dateIn, yearMonthOf } from '../../components/ui/datePicker/calendarGrid';
import { MonthLead } from '../../components/ui/datePicker/MonthLead';
import { sizes, spacing } from '../../constants/theme';
import { CalendarDay } from './CalendarDay';

const WEEK = 7;

/** The last seven days, which unfold into the whole month. */
export function CheckInCalendar({ earnings }: { earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const [unfolded, setUnfolded] = useState(false);
  const today = dayjs(earnings.today);
  const month = yearMonthOf(earnings.today);
  const weekEnd = Math.max(today.date(), WEEK);
  const days = unfolded ? countFrom(1, today.daysInMonth()) : countFrom(weekEnd - WEEK + 1, weekEnd);

  const toggle = (
    <Touchable
      aria-label={t('rights.checkIn.calendar', { month: today.format('MMMM') })}
      aria-expanded={unfolded}
      style={styles.toggle}
      onPress={() => setUnfolded(!unfolded)}
    >
      <Text variant="caption" color="quiet">
        {today.format('MMMM')}
      </Text>
      <Icon name={unfolded ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
    </Touchable>
  );

  return (
    <Card style={styles.card}>
      <View>
        <SectionHeading title={t('rights.checkIn.title')} right={toggle} />
        <View style={styles.grid}>
          {unfolded && <MonthLead month={month} />}
          {days.map((day) => (
            <CalendarDay key={day} date={dateIn(month, day)} earnings={earnings} />
          ))}
        </View>
      </View>
      {unfolded && (
        <Text variant="caption" color="quiet" align="center">
          {t('rights.checkIn.turnsAt')}
        </Text>
      )}
      <CheckInButton />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  toggle: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
});
