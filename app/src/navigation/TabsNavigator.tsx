import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, lazy, type ReactElement, useEffect } from 'react';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { FortuneScreen } from '../screens/fortune/FortuneScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useNotificationTap } from './useNotificationTap';

/** Only History needs the gesture library, which start-up must not wait for. */
async function loadHistory(): Promise<{ default: ComponentType }> {
  return { default: (await import('../screens/history/HistoryScreen')).HistoryScreen };
}

const HistoryScreen = lazy(loadHistory);
const Tabs = createBottomTabNavigator<TabParams>();

export function TabsNavigator(): ReactElement {
  useNotificationTap();
  // A browser fetches it now, so that it opens offline.
  useEffect(() => void loadHistory().catch(() => null), []);
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Fortune" component={FortuneScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
