import { useFonts } from 'expo-font';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/layouts/AppFrame';
import { ScreenBoundary } from './src/components/layouts/ScreenBoundary';
import { UpdateGate } from './src/components/layouts/UpdateGate';
import { FONT_ASSETS, ThemeProvider } from './src/constants/theme';
import { applyPreferences } from './src/helpers/applyPreferences';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/AppServices';
import { RootStore } from './src/store/RootStore';
import { StoreProvider } from './src/store/StoreProvider';

void SplashScreen.preventAutoHideAsync();

interface AppProps {
  services: AppServices;
  /** A strip to show above every screen. */
  notice?: ReactNode;
  /** Overlays that the services need, drawn with the app's theme and language. */
  children?: ReactNode;
}

export const App = observer(function App({ services, notice, children }: AppProps): ReactElement | null {
  const [stores] = useState(
    () => new RootStore(services, getLocales()[0].languageCode === 'ko' ? 'ko' : 'en'),
  );
  const [started, setStarted] = useState(false);
  const [fontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = stores.preferences;

  useEffect(() => {
    void stores.start().then(() => setStarted(true));
    return autorun(() => applyPreferences(stores.preferences));
  }, [stores]);

  if (!started || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView onLayout={SplashScreen.hide}>
      <SafeAreaProvider>
        <StoreProvider value={stores}>
          <ThemeProvider scheme={theme === 'system' ? systemScheme : theme}>
            <AppFrame notice={notice}>
              <ScreenBoundary>
                <UpdateGate>
                  <AppNavigator />
                </UpdateGate>
              </ScreenBoundary>
              {children}
            </AppFrame>
          </ThemeProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
});
