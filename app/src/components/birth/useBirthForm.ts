import { nameSchema, type NamedBirth } from '@dalmasil/contract';
import { normalizeBirth } from '@dalmasil/saju';
import { useForm, type ResolverResult, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { birthProblems } from './birthProblems';
import { birthOf, valuesOf, type BirthValues } from './birthValues';

export type BirthForm = UseFormReturn<BirthValues>;

export interface BirthFieldProps {
  form: BirthForm;
  values: BirthValues;
}

function check(values: BirthValues): ResolverResult<BirthValues> {
  const errors = Object.entries(birthProblems(values)).map(([name, message]) => [
    name,
    { type: 'birth', message },
  ]);
  return errors.length === 0 ? { values, errors: {} } : { values: {}, errors: Object.fromEntries(errors) };
}

/** With `nameIfBlank`, the name may be left out. */
export function useBirthForm(initial?: Partial<NamedBirth>, nameIfBlank = ''): BirthForm {
  return useForm({
    defaultValues: valuesOf(initial),
    resolver: (values) => check({ ...values, name: values.name.trim() || nameIfBlank }),
  });
}

/** A press handler that shows each field's error or, with none, hands over the clean birth. */
export function submitBirth(form: BirthForm, onValid: (birth: NamedBirth) => unknown): () => Promise<void> {
  return async () => {
    // The keyboard would hide an error in the lower half of the form.
    Keyboard.dismiss();
    await form.handleSubmit((values) =>
      onValid({ ...normalizeBirth(birthOf(values)), name: nameSchema.parse(values.name) }),
    )();
  };
}
