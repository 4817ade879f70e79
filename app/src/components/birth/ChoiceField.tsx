import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, ScrollTarget, SegmentedControl } from '../ui';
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
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController<BirthValues, Choice>({ control: form.control, name });
  return (
    <ScrollTarget ref={ref}>
      <Field label={bare ? undefined : label} hint={hint} error={fieldState.error?.message}>
        <SegmentedControl
          inForm
          label={label}
          options={Object.entries<string>(options).map(([key, text]) => ({ value: key, label: text }))}
          value={value}
          onChange={onChange}
        />
      </Field>
    </ScrollTarget>
  );
}
