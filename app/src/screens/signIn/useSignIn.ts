import { emailSchema, inviteCodeSchema, signInCodeSchema } from '@dalmasil/contract';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../helpers/errorText';
import { useAttempt } from '../../helpers/hooks/useAttempt';
import type { ScreenProps } from '../../navigation/types';
import { isApiError } from '../../services/api/ApiError';
import { useStores } from '../../store/StoreProvider';
import { useCountdown } from './useCountdown';

const RESEND_SECONDS = 30;

export interface SignIn {
  control: Control<{ email: string; inviteCode: string }>;
  /** The address that a code has gone to. Null at the first step. */
  sentTo: string | null;
  code: string;
  codeError: string | undefined;
  secondsToResend: number;
  busy: boolean;
  failure: string | null;
  sendCode(): void;
  changeAddress(): void;
  /** Signs in by itself at the last digit. */
  typeCode(digits: string): void;
  submitCode(): void;
}

export function useSignIn({ route, navigation }: ScreenProps<'SignIn'>): SignIn {
  const { t } = useTranslation();
  const { account, preferences, profiles, snackbar } = useStores();
  const { run, busy, failure } = useAttempt();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { email: '', inviteCode: route.params?.inviteCode ?? preferences.inviteCode },
  });
  const [sentTo, setSentTo] = useState<string | null>(null);
  const [code, setCode] = useState('');
  const [codeError, setCodeError] = useState<string>();
  const [secondsToResend, waitToResend] = useCountdown();

  async function mailCode(email: string): Promise<void> {
    await account.requestCode(email);
    if (sentTo) snackbar.show(t('signIn.resent'));
    setSentTo(email);
    setCode('');
    setCodeError(undefined);
    waitToResend(RESEND_SECONDS);
  }

  /** Back to what the user was doing. Someone with nothing under way and no profile yet makes one. */
  async function moveOn(): Promise<void> {
    await profiles.list.load();
    if (!navigation.isFocused()) return;
    if (navigation.getState().index === 1 && profiles.list.value?.length === 0) {
      navigation.replace('ProfileSetup', { intent: { kind: 'saju' } });
    } else {
      snackbar.show(t('signIn.done'));
      navigation.goBack();
    }
  }

  function showRefusal(error: unknown): void {
    if (isApiError(error, 'invalid_invite_code', 'own_invite_code')) {
      return setError('inviteCode', { message: errorText(error) });
    }
    if (!isApiError(error, 'wrong_code', 'code_expired')) throw error;
    setCode('');
    setCodeError(errorText(error));
    if (error.code === 'code_expired') waitToResend(0);
  }

  function prove(digits: string): void {
    void handleSubmit(({ email, inviteCode }) => {
      const proof = {
        email: emailSchema.parse(email),
        code: digits,
        inviteCode: inviteCodeSchema.parse(inviteCode),
      };
      return run(() => account.signIn(proof).then(moveOn, showRefusal));
    })();
  }

  return {
    control,
    sentTo,
    code,
    codeError,
    secondsToResend,
    busy,
    failure,
    sendCode: () => void handleSubmit(({ email }) => run(() => mailCode(emailSchema.parse(email))))(),
    changeAddress: () => setSentTo(null),
    typeCode(digits) {
      setCode(digits);
      setCodeError(undefined);
      if (signInCodeSchema.safeParse(digits).success) prove(digits);
    },
    submitCode() {
      if (signInCodeSchema.safeParse(code).success) prove(code);
      else setCodeError(t('signIn.shortCode'));
    },
  };
}
