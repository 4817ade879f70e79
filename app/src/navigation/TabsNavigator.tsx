import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { ScreenBoundary } from '../components/layouts/ScreenBoundary';
import { Deferred } from '../components/ui';
import { FortuneScreen } from '../screens/fortune/FortuneScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { later } from './later';
import { TabBar } from './TabBar';
import type { TabParams } from './types';
import { useNotificationTap } from './useNotificationTap';

const Tabs = createBottomTabNavigator<TabParams>();

export function TabsNavigator(): ReactElement {
  useNotificationTap();
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <ScreenBoundary>
          <Deferred>{children}</Deferred>
        </ScreenBoundary>
      )}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Fortune" component={FortuneScreen} />
      <Tabs.Screen name="History" component={later('HistoryScreen')} />
      <Tabs.Screen name="Settings" component={later('SettingsScreen')} />
    </Tabs.Navigator>
  );
}
