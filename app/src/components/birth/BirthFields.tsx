import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../constants/theme';
import { Card } from '../ui';
import { TextField } from '../ui/form/TextField';
import type { BirthValues } from './birthValues';
import { ChoiceField } from './ChoiceField';
import { DateField } from './DateField';
import { TimeField } from './TimeField';
import { TimeOptions } from './TimeOptions';
import type { BirthForm } from './useBirthForm';

export function BirthFields({ form, nameHint }: { form: BirthForm; nameHint?: string }): ReactElement {
  const { t } = useTranslation();
  const { control, getFieldState, trigger } = form;
  const values = useWatch({ control }) as BirthValues;

  // One field can mend another's error, as choosing Lunar does for February 30.
  useEffect(() => {
    const names = Object.keys(values) as (keyof BirthValues)[];
    const flagged = names.filter((name) => getFieldState(name).invalid);
    if (flagged.length > 0) void trigger(flagged);
  }, [values, getFieldState, trigger]);

  return (
    <>
      <Card style={styles.card}>
        <TextField
          control={control}
          name="name"
          label={t('profile.name')}
          placeholder={nameHint ?? t('profile.namePlaceholder')}
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('birthDate')}
        />
        <DateField form={form} values={values} />
        <TimeField form={form} values={values} />
        <ChoiceField
          form={form}
          name="gender"
          label={t('profile.gender')}
          options={t('profile.genders', { returnObjects: true })}
        />
      </Card>
      <TimeOptions form={form} values={values} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.page },
});
