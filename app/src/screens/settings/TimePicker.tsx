import dayjs, { type Dayjs } from 'dayjs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, SegmentedControl, Sheet, Text, Touchable } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

const HALVES = ['am', 'pm'] as const;
const CHOICES = {
  hour: Array.from({ length: 12 }, (_, index) => String(index + 1)),
  minute: Array.from({ length: 12 }, (_, index) => String(index * 5).padStart(2, '0')),
};

/** HH:mm on a day when no clock changed, so that every time exists. */
export function onClock(time: string): Dayjs {
  return dayjs(`2001-01-10T${time}`);
}

interface NumberGridProps {
  unit: keyof typeof CHOICES;
  chosen: string;
  onPick: (value: number) => void;
}

function NumberGrid({ unit, chosen, onPick }: NumberGridProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`widget.morning.${unit}`);
  return (
    <View role="radiogroup" aria-label={title} style={styles.grid}>
      <Text variant="label" color="quiet" style={styles.title}>
        {title}
      </Text>
      {CHOICES[unit].map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === chosen}
          aria-label={t(`widget.morning.${unit}Label`, { value })}
          onPress={() => onPick(Number(value))}
          style={[styles.cell, value === chosen && styles.chosen]}
        >
          <Text variant="strong" color={value === chosen ? 'onPrimary' : 'text'}>
            {value}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface TimePickerProps {
  /** HH:mm */
  initial: string;
  onPick: (time: string) => void;
  onClose: () => void;
}

export function TimePicker({ initial, onPick, onClose }: TimePickerProps): ReactElement {
  const { t } = useTranslation();
  const [time, setTime] = useState(() => onClock(initial));
  const half = time.hour() < 12 ? 'am' : 'pm';
  const setHour = (hour: number, inHalf: typeof half): void =>
    setTime(time.hour((hour % 12) + (inHalf === 'pm' ? 12 : 0)));

  function confirm(): void {
    onPick(time.format('HH:mm'));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('widget.morning.time')}
      onClose={onClose}
      footer={<Button label={t('widget.morning.confirm', { time: time.format('LT') })} onPress={confirm} />}
    >
      <SegmentedControl
        label={t('widget.morning.half')}
        options={HALVES.map((value) => ({ value, label: t(`fortune.hours.${value}`) }))}
        value={half}
        onChange={(chosen) => setHour(time.hour(), chosen)}
      />
      <NumberGrid unit="hour" chosen={time.format('h')} onPick={(hour) => setHour(hour, half)} />
      <NumberGrid
        unit="minute"
        chosen={time.format('mm')}
        onPick={(minute) => setTime(time.minute(minute))}
      />
    </Sheet>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius, sizes }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  title: { width: '100%', paddingBottom: spacing.xs },
  cell: {
    width: '16.66%',
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.primary },
}));
