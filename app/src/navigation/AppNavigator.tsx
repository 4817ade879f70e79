import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { lazy, type ReactElement, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { useTheme } from '../constants/theme';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { JoinScreen } from '../screens/room/JoinScreen';
import { useStores } from '../store/StoreProvider';
import { later, loadLaterScreens } from './later';
import { linking } from './linking';
import { SignInLayout } from './SignInLayout';
import { SignInPrompt } from './SignInPrompt';
import { TabsNavigator } from './TabsNavigator';
import type { StackParams } from './types';

// It brings the face detector, which only those who ask for a face reading should download.
const FaceScreen = lazy(async () => ({ default: (await import('../screens/face/FaceScreen')).FaceScreen }));

const Stack = createNativeStackNavigator<StackParams>();

export const AppNavigator = observer(function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const { account, connectivity } = useStores();
  const signedIn = account.userId !== null;
  const theme = useMemo(() => {
    const base = scheme === 'light' ? DefaultTheme : DarkTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);

  // A browser fetches them behind the first screen, and again if that failed, so that they open offline.
  useEffect(() => void loadLaterScreens().catch(() => null), [connectivity.online]);

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      >
        <Stack.Screen name="Tabs">{() => (signedIn ? <TabsNavigator /> : <OnboardingScreen />)}</Stack.Screen>
        <Stack.Screen
          name="SignIn"
          component={later('SignInScreen')}
          layout={({ route, children }) => (
            <SignInLayout inviteCode={route.params?.inviteCode}>{children}</SignInLayout>
          )}
        />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Legal" component={later('LegalScreen')} />
        <Stack.Screen name="ProfileSetup" component={later('ProfileSetupScreen')} />
        {signedIn && (
          <Stack.Group>
            <Stack.Screen
              name="TellerPicker"
              component={later('TellerPickerScreen')}
              initialParams={{ intent: { kind: 'saju' } }}
            />
            <Stack.Screen name="SajuResult" component={later('SajuResultScreen')} />
            <Stack.Screen name="Chat" component={later('ChatScreen')} />
            <Stack.Screen name="CompatibilitySetup" component={later('CompatibilitySetupScreen')} />
            <Stack.Screen name="CompatibilityResult" component={later('CompatibilityResultScreen')} />
            <Stack.Screen name="RoomWaiting" component={later('RoomWaitingScreen')} />
            <Stack.Screen name="Tarot" component={later('TarotScreen')} />
            <Stack.Screen name="TarotResult" component={later('TarotResultScreen')} />
            <Stack.Screen name="Face" component={FaceScreen} />
            <Stack.Screen name="FaceResult" component={later('FaceResultScreen')} />
            <Stack.Screen name="RightsStore" component={later('RightsStoreScreen')} />
            <Stack.Screen name="Ledger" component={later('LedgerScreen')} />
            <Stack.Screen name="Profiles" component={later('ProfilesScreen')} />
            <Stack.Screen name="WidgetGuide" component={later('WidgetGuideScreen')} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <SignInPrompt />
    </NavigationContainer>
  );
});
