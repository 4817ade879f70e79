import type { Earnings } from '@dalmasil/contract';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Coin, Text } from '../../components/ui';
import { DAY_WIDTH } from '../../components/ui/datePicker/MonthLead';
import { makeStyles } from '../../constants/theme';

const DISC = 30;

function stateOf(date: string, { today, checkIns }: Earnings): 'checked' | 'open' | 'missed' | 'ahead' {
  if (checkIns.includes(date)) return 'checked';
  if (date === today) return 'open';
  return date < today ? 'missed' : 'ahead';
}

export function CalendarDay({ date, earnings }: { date: string; earnings: Earnings }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const state = stateOf(date, earnings);
  const isToday = date === earnings.today;
  const day = dayjs(date);

  return (
    <View
      accessible
      role="img"
      aria-label={t(`rights.checkIn.day.${state}`, { date: day.format('LL') })}
      style={styles.day}
    >
      {state === 'checked' ? <Coin size={DISC} /> : <View style={[styles.disc, styles[state]]} />}
      <Text variant={isToday ? 'label' : 'caption'} color={isToday ? 'primary' : 'quiet'}>
        {day.date()}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  day: { width: DAY_WIDTH, alignItems: 'center', gap: spacing.xs },
  disc: { width: DISC, height: DISC, borderRadius: DISC / 2 },
  open: {
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  missed: { backgroundColor: colors.border },
  ahead: { borderWidth: 1, borderColor: colors.border },
}));
