import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/ui';
import { makeStyles } from '../constants/theme';
import type { TabParams } from './types';

const TABS = {
  Home: { icon: 'home', label: 'common.tabs.home' },
  Fortune: { icon: 'moon', label: 'common.tabs.fortune' },
  History: { icon: 'message-circle', label: 'common.tabs.history' },
  Settings: { icon: 'settings', label: 'common.tabs.settings' },
} as const;

/** iOS has no trait for a tab, so VoiceOver would read one as plain text. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  function select({ key, name }: (typeof state.routes)[number]): void {
    const event = navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(name);
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, label } = TABS[route.name as keyof TabParams];
        const selected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(label)}
            aria-selected={selected}
            onPress={() => select(route)}
            style={styles.tab}
          >
            <View style={[styles.marker, selected && styles.selected]}>
              <Icon name={icon} color={selected ? 'onInverse' : 'quiet'} />
            </View>
            <Text
              variant="small"
              color={selected ? 'text' : 'quiet'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.6}
            >
              {t(label)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors, sizes }) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.card },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 6 },
  marker: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.inverse },
}));
