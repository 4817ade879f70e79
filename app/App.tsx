import type { Locale } from '@dalmasil/saju/types';
import { useLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { autorun } from 'mobx';
import { observer } from 'mobx-react-lite';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useColorScheme } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppFrame } from './src/components/layouts/AppFrame';
import { ScreenBoundary } from './src/components/layouts/ScreenBoundary';
import { UpdateGate } from './src/components/layouts/UpdateGate';
import { followMotionSetting } from './src/components/ui';
import { loadFonts, ThemeProvider } from './src/constants/theme';
import { applyPreferences } from './src/helpers/applyPreferences';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { AppServices } from './src/services/AppServices';
import { RootStore } from './src/store/RootStore';
import { StoreProvider } from './src/store/StoreProvider';

void SplashScreen.preventAutoHideAsync();

interface Run {
  stores: RootStore;
  starting: Promise<unknown>;
}

const runs = new WeakMap<AppServices, Run>();

/** Android mounts the app again when it recreates the activity, and the first stores are still listening then. */
function runOn(services: AppServices, deviceLocale: Locale): Run {
  const earlier = runs.get(services);
  if (earlier) return earlier;
  const fonts = loadFonts();
  const stores = new RootStore(services, deviceLocale);
  const run = { stores, starting: Promise.all([stores.start(), fonts, followMotionSetting()]) };
  runs.set(services, run);
  return run;
}

interface AppProps {
  services: AppServices;
  /** A strip to show above every screen. */
  notice?: ReactNode;
  /** Overlays that the services need, drawn with the app's theme and language. */
  children?: ReactNode;
}

export const App = observer(function App({ services, notice, children }: AppProps): ReactElement | null {
  const deviceLocale = useLocales()[0].languageCode === 'ko' ? 'ko' : 'en';
  const [{ stores, starting }] = useState(() => runOn(services, deviceLocale));
  const [started, setStarted] = useState(false);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { theme } = stores.preferences;

  useEffect(() => {
    void starting.then(() => setStarted(true));
    return autorun(() => applyPreferences(stores.preferences));
  }, [stores, starting]);

  useEffect(() => stores.preferences.setDeviceLocale(deviceLocale), [stores, deviceLocale]);

  if (!started) return null;
  return (
    <SafeAreaProvider onLayout={SplashScreen.hide}>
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
  );
});
