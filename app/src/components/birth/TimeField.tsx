import { parseTime } from '@dalmasil/saju';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Checkbox, Field, Input, useLargeText } from '../ui';
import { refusalOf } from './birthProblems';
import { timeHint } from './birthWords';
import type { BirthFieldProps } from './useBirthForm';

export function TimeField({ form, values }: BirthFieldProps): ReactElement {
  const { t } = useTranslation();
  const stacked = useLargeText();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name: 'birthTime' });
  const { field: unknown } = useController({ control: form.control, name: 'timeUnknown' });

  function type(text: string): void {
    onChange(text);
    unknown.onChange(false);
  }

  function tidy(): void {
    if (!refusalOf({ birthTime: value })) onChange(parseTime(value));
    else if (value) void form.trigger('birthTime');
  }

  return (
    <Field label={t('profile.birthTime')} hint={timeHint(values)} error={error?.message}>
      <View style={styles.row}>
        <Input
          ref={ref}
          label={t('profile.birthTime')}
          placeholder={t(unknown.value ? 'profile.noTime' : 'profile.timePlaceholder')}
          inputMode="numeric"
          enterKeyHint="done"
          autoComplete="off"
          value={unknown.value ? '' : value}
          invalid={invalid}
          onChangeText={type}
          onBlur={tidy}
          style={stacked ? styles.wholeLine : styles.input}
        />
        <Checkbox label={t('profile.timeUnknown')} checked={unknown.value} onChange={unknown.onChange} />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.page, paddingRight: spacing.xs },
  wholeLine: { width: '100%' },
  input: { flex: 1, minWidth: 130 },
});
