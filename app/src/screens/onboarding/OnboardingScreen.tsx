import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ConsentBlock, useConsent } from '../../components/consent';
import { Button, Chip, Screen, Text } from '../../components/ui';
import { sizes, spacing } from '../../constants/theme';
import { useFlow } from '../../navigation/useFlow';
import { useStores } from '../../store/StoreProvider';
import { TellerFan } from './TellerFan';

/** The height that the name, the consent and the buttons take. The picture gets what is left. */
const WORDS_HEIGHT = 450;
const SMALLEST_FAN = 130;

function useFanSize(): number {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const across = Math.min(width, sizes.column) - 2 * spacing.page;
  return Math.max(SMALLEST_FAN, Math.min(across, height - top - bottom - WORDS_HEIGHT));
}

export const OnboardingScreen = observer(function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { preferences } = useStores();
  const { advance } = useFlow();
  const consent = useConsent();
  const fanSize = useFanSize();
  const otherLanguage = preferences.locale === 'ko' ? 'en' : 'ko';

  return (
    <Screen ground="night" header={false}>
      <View style={styles.hero}>
        <TellerFan size={fanSize} />
        <Text role="heading" variant="display">
          {t('common.appName')}
        </Text>
        <Text color="quiet" align="center">
          {t('onboarding.tagline')}
        </Text>
      </View>
      <Chip
        variant="outlined"
        icon="globe"
        label={t(`settings.languages.${otherLanguage}`)}
        onPress={() => preferences.update({ language: otherLanguage })}
        style={styles.language}
      />
      <ConsentBlock {...consent.block} />
      <View style={styles.buttons}>
        <Button
          label={t('onboarding.trySaju')}
          onPress={() => consent.confirm() && advance({ kind: 'saju' })}
        />
        <Button
          variant="plain"
          compact
          label={t('onboarding.signIn')}
          onPress={() => navigation.navigate('SignIn')}
        />
      </View>
    </Screen>
  );
});

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingTop: spacing.gap,
  },
  language: { position: 'absolute', top: spacing.xs, right: spacing.gap },
  buttons: { gap: spacing.xs },
});
