import { koreaDay } from '@dalmasil/contract';
import { FIRST_YEAR, toLunar, type Calendar } from '@dalmasil/saju';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DatePicker, Field, IconButton, Input } from '../ui';
import { dateIn } from '../ui/datePicker/calendarGrid';
import { monthLength, readableDate, refusalOf } from './birthProblems';
import { spacedDate } from './birthValues';
import { dateHint } from './birthWords';
import { ChoiceField } from './ChoiceField';
import type { BirthFieldProps } from './useBirthForm';

const EARLIEST = `${FIRST_YEAR}-01-01`;
const TYPICAL = '1995-01-01';

function todayIn(calendar: Calendar): string {
  const today = koreaDay(new Date());
  if (calendar === 'solar') return today;
  const lunar = toLunar(today);
  // A leap month follows the ordinary month of the same number, which is then wholly past.
  return dateIn(lunar, lunar.leap && calendar === 'lunar' ? 30 : lunar.day);
}

export function DateField({ form, values }: BirthFieldProps): ReactElement {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name: 'birthDate' });
  const { calendar } = values;
  const date = refusalOf({ birthDate: value, calendar }) ? null : readableDate(value, calendar);

  function tidy(): void {
    if (date) onChange(spacedDate(date));
    else if (value) void form.trigger('birthDate');
  }

  return (
    <Field label={t('profile.birthDate')} hint={dateHint(values)} error={error?.message}>
      <ChoiceField
        bare
        form={form}
        name="calendar"
        label={t('profile.calendar')}
        options={t('profile.calendars', { returnObjects: true })}
      />
      <Input
        ref={ref}
        label={t('profile.birthDate')}
        placeholder={t('profile.datePlaceholder')}
        inputMode="numeric"
        enterKeyHint="next"
        autoComplete="off"
        value={value}
        invalid={invalid}
        onChangeText={onChange}
        onBlur={tidy}
        onSubmitEditing={() => form.setFocus('birthTime')}
        right={
          <IconButton
            icon="calendar"
            size={20}
            color="quiet"
            label={t('profile.pickDate')}
            onPress={() => setPicking(true)}
          />
        }
      />
      <DatePicker
        visible={picking}
        title={`${t('profile.birthDate')} · ${t(`profile.calendars.${calendar}`)}`}
        value={date}
        suggestion={TYPICAL}
        min={EARLIEST}
        max={todayIn(calendar)}
        lunarMonthLength={
          calendar === 'solar' ? undefined : (year, month) => monthLength(calendar, year, month)
        }
        onPick={(picked) => onChange(spacedDate(picked))}
        onClose={() => setPicking(false)}
      />
    </Field>
  );
}
