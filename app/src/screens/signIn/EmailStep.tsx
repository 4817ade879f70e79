import { emailSchema } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, PageHeading } from '../../components/ui';
import { TextField } from '../../components/ui/form/TextField';
import type { SignIn } from './useSignIn';

interface EmailStepProps extends Pick<SignIn, 'control'> {
  isGuest: boolean;
  onSubmit: () => void;
}

export function EmailStep({ control, isGuest, onSubmit }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <PageHeading title={t('signIn.title')} hint={t('signIn.hint')} />
      <Card>
        <TextField
          control={control}
          name="email"
          rules={{ validate: (typed) => emailSchema.safeParse(typed).success || t('signIn.badEmail') }}
          label={t('signIn.email')}
          placeholder={t('signIn.emailPlaceholder')}
          hint={isGuest ? t('signIn.guestKeeps') : undefined}
          icon="mail"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={onSubmit}
        />
      </Card>
    </>
  );
}
