import { inviteCodeSchema, REWARDS } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field, FoldAway, Input } from '../../components/ui';
import type { SignIn } from './useSignIn';

export function InviteCodeField({ control }: Pick<SignIn, 'control'>): ReactElement {
  const { t } = useTranslation();
  // Registered outside the fold, so that the code is still checked when it is folded away.
  const { field, fieldState } = useController({
    control,
    name: 'inviteCode',
    rules: { validate: (typed) => inviteCodeSchema.safeParse(typed).success || t('signIn.invite.malformed') },
  });

  return (
    <FoldAway
      title={t(field.value ? 'signIn.invite.entered' : 'signIn.invite.title', { code: field.value })}
      summary={t('signIn.invite.summary', { count: REWARDS.invite })}
      reveal={fieldState.invalid}
    >
      <Field error={fieldState.error?.message}>
        <Input
          icon="gift"
          label={t('signIn.invite.label')}
          placeholder={t('signIn.invite.label')}
          autoCapitalize="characters"
          autoCorrect={false}
          value={field.value}
          invalid={fieldState.invalid}
          onChangeText={field.onChange}
        />
      </Field>
    </FoldAway>
  );
}
