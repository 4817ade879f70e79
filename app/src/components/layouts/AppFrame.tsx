import { StatusBar } from 'expo-status-bar';
import { observer } from 'mobx-react-lite';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, sizes, useTheme } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { NightSky, OfflineBanner } from '../ui';
import { SnackbarHost } from './SnackbarHost';

interface AppFrameProps {
  notice?: ReactNode;
  children: ReactNode;
}

/** What surrounds every screen. In a wide window, that is a phone-width column on the night sky. */
export const AppFrame = observer(function AppFrame({ notice, children }: AppFrameProps): ReactElement {
  const styles = useStyles();
  const { scheme } = useTheme();
  const { online } = useStores().connectivity;
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > sizes.column;

  return (
    <View style={styles.window}>
      <StatusBar style={scheme === 'light' ? 'dark' : 'light'} />
      {wide && <NightSky stars={160} style={StyleSheet.absoluteFill} />}
      <View role="main" style={styles.column}>
        {!online && <OfflineBanner />}
        {notice ? <View style={online && { paddingTop: insets.top }}>{notice}</View> : null}
        <SafeAreaInsetsContext value={online && !notice ? insets : { ...insets, top: 0 }}>
          {children}
        </SafeAreaInsetsContext>
        <SnackbarHost />
      </View>
    </View>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, alignItems: 'center' },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.column,
    overflow: 'hidden',
    backgroundColor: colors.page,
  },
}));
