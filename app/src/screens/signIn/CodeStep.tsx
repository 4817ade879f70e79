import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, CodeInput, Field, PageHeading, Text, TextLink } from '../../components/ui';
import { spacing } from '../../constants/theme';
import type { SignIn } from './useSignIn';

const CODE_LENGTH = 6;

export function CodeStep({ email, signIn }: { email: string; signIn: SignIn }): ReactElement {
  const { t } = useTranslation();
  const { code, codeError, secondsToResend, busy } = signIn;

  return (
    <>
      <PageHeading title={t('signIn.codeTitle')} hint={t('signIn.codeHint', { email })} />
      <Card style={styles.card}>
        <Field label={t('signIn.code')} hint={t('signIn.codeHelp')} error={codeError}>
          <CodeInput
            label={t('signIn.code')}
            length={CODE_LENGTH}
            value={code}
            invalid={codeError !== undefined}
            onChange={signIn.typeCode}
          />
        </Field>
        <View style={styles.links}>
          <TextLink label={t('signIn.changeEmail')} disabled={busy} onPress={signIn.changeAddress} />
          {secondsToResend > 0 ? (
            <Text variant="caption" color="quiet">
              {t('signIn.resendIn', { count: secondsToResend })}
            </Text>
          ) : (
            <TextLink color="primary" label={t('signIn.resend')} disabled={busy} onPress={signIn.sendCode} />
          )}
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingBottom: spacing.xs },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.page,
    paddingHorizontal: spacing.xs,
  },
});
