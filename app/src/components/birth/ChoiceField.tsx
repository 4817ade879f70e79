import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, SegmentedControl } from '../ui';
import type { BirthValues } from './birthValues';
import type { BirthForm } from './useBirthForm';

type Choice = 'calendar' | 'gender' | 'timeMode' | 'dayBoundary';

interface ChoiceFieldProps<Name extends Choice> {
  form: BirthForm;
  name: Name;
  label: string;
  /** Each value's label, in the order to show them. */
  options: Record<NonNullable<BirthValues[Name]>, string>;
  hint?: string;
  /** For a choice that stands under another field's label. */
  bare?: boolean;
}

export function ChoiceField<Name extends Choice>({
  form,
  name,
  label,
  options,
  hint,
  bare,
}: ChoiceFieldProps<Name>): ReactElement {
  const { field, fieldState } = useController<BirthValues, Choice>({ control: form.control, name });
  return (
    <Field label={bare ? undefined : label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={Object.entries<string>(options).map(([value, text]) => ({ value, label: text }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Field>
  );
}
