import type { ReactElement } from 'react';
import { useController, type FieldPath, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

type TextFieldProps<Values extends FieldValues, Name extends FieldPath<Values>> = InputProps &
  Pick<UseControllerProps<Values, Name>, 'control' | 'name' | 'rules'> & { hint?: string };

export function TextField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  rules,
  hint,
  ...props
}: TextFieldProps<Values, Name>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name, rules });

  return (
    <Field label={props.label} hint={hint} error={error?.message}>
      <Input ref={ref} value={value} onChangeText={onChange} onBlur={onBlur} invalid={invalid} {...props} />
    </Field>
  );
}
