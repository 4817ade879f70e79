import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { periodName } from '../../components/fortune/fortuneWords';
import { Chip, IconButton, Text } from '../../components/ui';
import { spacing } from '../../constants/theme';
import { DATE_RANGE } from './typedDate';

interface MonthStepperProps {
  /** The month's first day. */
  month: string;
  today: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, today, onChange }: MonthStepperProps): ReactElement {
  const { t } = useTranslation();
  const [previous, next] = [-1, 1].map((step) => dayjs(month).add(step, 'month').format('YYYY-MM-DD'));

  return (
    <View style={styles.bar}>
      <Text role="heading" aria-level={2} aria-live="polite" variant="subtitle" style={styles.name}>
        {periodName({ scope: 'month', date: month }, today)}
      </Text>
      {!dayjs(month).isSame(today, 'month') && (
        <Chip label={t('fortune.views.month')} onPress={() => onChange(today)} />
      )}
      <IconButton
        icon="chevron-left"
        label={t('common.datePicker.previousMonth')}
        disabled={previous < DATE_RANGE.min}
        onPress={() => onChange(previous)}
      />
      <IconButton
        icon="chevron-right"
        label={t('common.datePicker.nextMonth')}
        disabled={next > DATE_RANGE.max}
        onPress={() => onChange(next)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', marginVertical: -spacing.xs },
  name: { flex: 1, paddingLeft: spacing.xs },
});
