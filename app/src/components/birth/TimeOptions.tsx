import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FoldAway } from '../ui';
import { TextField } from '../ui/form/TextField';
import { valuesOf } from './birthValues';
import { placeName } from './birthWords';
import { ChoiceField } from './ChoiceField';
import { PlaceField } from './PlaceField';
import type { BirthFieldProps } from './useBirthForm';

const USUAL = valuesOf();

export function TimeOptions({ form, values }: BirthFieldProps): ReactElement {
  const { t } = useTranslation();
  const { errors } = useFormState({ control: form.control });
  const { timeMode, dayBoundary } = values;
  const changed = [
    placeName(values),
    timeMode !== USUAL.timeMode && t(`profile.options.timeModes.${timeMode}`),
    dayBoundary !== USUAL.dayBoundary && t(`profile.options.dayBoundaries.${dayBoundary}`),
  ].filter(Boolean);

  return (
    <FoldAway
      title={t('profile.options.title')}
      summary={changed.join(' · ') || t('profile.options.summary')}
      reveal={Boolean(errors.timeZone ?? errors.longitude)}
    >
      <PlaceField form={form} values={values} />
      <ChoiceField
        form={form}
        name="timeMode"
        label={t('profile.options.timeMode')}
        options={t('profile.options.timeModes', { returnObjects: true })}
        hint={t(`profile.options.timeModeHints.${timeMode}`)}
      />
      {timeMode === 'solar' && (
        <TextField
          control={form.control}
          name="longitude"
          label={t('profile.options.longitude')}
          placeholder={t('profile.options.longitudePlaceholder')}
          hint={t('profile.options.longitudeHint')}
          keyboardType="numbers-and-punctuation"
        />
      )}
      <ChoiceField
        form={form}
        name="dayBoundary"
        label={t('profile.options.dayBoundary')}
        options={t('profile.options.dayBoundaries', { returnObjects: true })}
        hint={t('profile.options.dayBoundaryHint')}
      />
    </FoldAway>
  );
}
