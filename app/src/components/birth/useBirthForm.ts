import { nameSchema, type NamedBirth } from '@dalmasil/contract';
import { normalizeBirth } from '@dalmasil/saju';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { birthProblems } from './birthProblems';
import { birthOf, valuesOf, type BirthValues } from './birthValues';

export type BirthForm = UseFormReturn<BirthValues>;

export interface BirthFieldProps {
  form: BirthForm;
  values: BirthValues;
}

const resolver: Resolver<BirthValues> = (values) => {
  const errors = Object.entries(birthProblems(values)).map(([name, message]) => [
    name,
    { type: 'birth', message },
  ]);
  return errors.length === 0 ? { values, errors: {} } : { values: {}, errors: Object.fromEntries(errors) };
};

export function useBirthForm(initial?: Partial<NamedBirth>): BirthForm {
  return useForm({ defaultValues: valuesOf(initial), resolver });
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
