import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../components/ui';
import { useStores } from '../store/StoreProvider';

export const SignInPrompt = observer(function SignInPrompt(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { prompt, setPrompt } = useStores().account;
  if (!prompt) return null;

  function signIn(): void {
    setPrompt(null);
    navigation.navigate('SignIn');
  }

  return (
    <Dialog
      visible
      icon={prompt === 'signUp' ? 'moon' : 'log-in'}
      title={t(`errors.prompts.${prompt}.title`)}
      message={t(`errors.prompts.${prompt}.message`)}
      action={{ label: t(`errors.prompts.${prompt}.confirm`), onPress: signIn }}
      cancelLabel={t('errors.prompts.later')}
      onClose={() => setPrompt(null)}
    />
  );
});
