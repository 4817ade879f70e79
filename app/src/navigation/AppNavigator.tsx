import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { observer } from 'mobx-react-lite';
import { lazy, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { useTheme } from '../constants/theme';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { CompatibilityResultScreen } from '../screens/compatibility/CompatibilityResultScreen';
import { CompatibilitySetupScreen } from '../screens/compatibility/CompatibilitySetupScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { ProfileSetupScreen } from '../screens/profile/ProfileSetupScreen';
import { ProfilesScreen } from '../screens/profile/ProfilesScreen';
import { LedgerScreen } from '../screens/rights/LedgerScreen';
import { RightsStoreScreen } from '../screens/rights/RightsStoreScreen';
import { JoinScreen } from '../screens/room/JoinScreen';
import { RoomWaitingScreen } from '../screens/room/RoomWaitingScreen';
import { SajuResultScreen } from '../screens/saju/SajuResultScreen';
import { LegalScreen } from '../screens/settings/LegalScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { TellerPickerScreen } from '../screens/tellers/TellerPickerScreen';
import { WidgetGuideScreen } from '../screens/fortune/WidgetGuideScreen';
import { useStores } from '../store/StoreProvider';
import { linking } from './linking';
import { SignInPrompt } from './SignInPrompt';
import { TabsNavigator } from './TabsNavigator';
import type { StackParams } from './types';

// These bring the deck and the face detector with them, which start-up must not wait for.
const TarotScreen = lazy(async () => ({
  default: (await import('../screens/tarot/TarotScreens')).TarotScreen,
}));
const TarotResultScreen = lazy(async () => ({
  default: (await import('../screens/tarot/TarotScreens')).TarotResultScreen,
}));
const FaceScreen = lazy(async () => ({ default: (await import('../screens/face/FaceScreen')).FaceScreen }));
const FaceResultScreen = lazy(async () => ({
  default: (await import('../screens/face/FaceResultScreen')).FaceResultScreen,
}));

const Stack = createNativeStackNavigator<StackParams>();

export const AppNavigator = observer(function AppNavigator(): ReactElement {
  const { t } = useTranslation();
  const { scheme, colors } = useTheme();
  const signedIn = useStores().account.userId !== null;
  const theme = useMemo(() => {
    const base = scheme === 'light' ? DefaultTheme : DarkTheme;
    return { ...base, colors: { ...base.colors, background: colors.page } };
  }, [scheme, colors]);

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
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="Join" component={JoinScreen} />
        <Stack.Screen name="Legal" component={LegalScreen} />
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
        {signedIn && (
          <Stack.Group>
            <Stack.Screen
              name="TellerPicker"
              component={TellerPickerScreen}
              initialParams={{ intent: { kind: 'saju' } }}
            />
            <Stack.Screen name="SajuResult" component={SajuResultScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="CompatibilitySetup" component={CompatibilitySetupScreen} />
            <Stack.Screen name="CompatibilityResult" component={CompatibilityResultScreen} />
            <Stack.Screen name="RoomWaiting" component={RoomWaitingScreen} />
            <Stack.Screen name="Tarot" component={TarotScreen} />
            <Stack.Screen name="TarotResult" component={TarotResultScreen} />
            <Stack.Screen name="Face" component={FaceScreen} />
            <Stack.Screen name="FaceResult" component={FaceResultScreen} />
            <Stack.Screen name="RightsStore" component={RightsStoreScreen} />
            <Stack.Screen name="Ledger" component={LedgerScreen} />
            <Stack.Screen name="Profiles" component={ProfilesScreen} />
            <Stack.Screen name="WidgetGuide" component={WidgetGuideScreen} />
          </Stack.Group>
        )}
      </Stack.Navigator>
      <SignInPrompt />
    </NavigationContainer>
  );
});
