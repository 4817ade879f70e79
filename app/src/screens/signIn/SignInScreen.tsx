import { observer } from 'mobx-react-lite';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConsentBlock, useConsent } from '../../components/consent';
import { AllTellers, Button, EmptyState, Notice, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import { useStores } from '../../store/StoreProvider';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { InviteCodeField } from './InviteCodeField';
import { useSignIn } from './useSignIn';

export const SignInScreen = observer(function SignInScreen(props: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { account, connectivity } = useStores();
  const [arrivedAs] = useState(account.user);
  const signIn = useSignIn(props);
  const consent = useConsent();
  const { control, sentTo, busy, failure } = signIn;

  function sendCode(): void {
    if (consent.confirm()) signIn.sendCode();
  }

  if (arrivedAs?.authId) {
    return (
      <Screen>
        <EmptyState
          icon="user-check"
          title={t('signIn.already')}
          message={arrivedAs.authId}
          action={{ label: t('common.confirm'), onPress: props.navigation.goBack }}
        />
      </Screen>
    );
  }
  return (
    <Screen
      onBack={sentTo ? signIn.changeAddress : undefined}
      footer={
        <>
          {failure && <Notice tone="danger" message={failure} />}
          <Button
            label={t(sentTo ? 'signIn.submit' : 'signIn.sendCode')}
            busy={busy}
            disabled={!connectivity.online}
            onPress={sentTo ? signIn.submitCode : sendCode}
          />
        </>
      }
    >
      <AllTellers size={44} />
      {sentTo ? (
        <CodeStep email={sentTo} signIn={signIn} />
      ) : (
        <EmailStep control={control} isGuest={arrivedAs !== null} onSubmit={sendCode} />
      )}
      {consent.needed && !sentTo && <ConsentBlock {...consent.block} />}
      <InviteCodeField control={control} />
    </Screen>
  );
});
