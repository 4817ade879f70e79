import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../../constants/theme';
import { NightSky } from '../night/NightSky';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScrollingBody, type ScrollingBodyProps } from './ScrollingBody';

interface ScreenProps extends HeaderProps, ScrollingBodyProps {
  /** False leaves the header out. */
  header?: boolean;
  /** False gives the children the whole body, unpadded, as a list that scrolls by itself needs. */
  scroll?: boolean;
  ground?: 'page' | 'card' | 'night';
  /** Pinned under the body and above the keyboard: the screen's main button. */
  footer?: ReactNode;
}

function NightStatusBar(): ReactNode {
  return useIsFocused() && <StatusBar style="light" />;
}

export function Screen({
  header = true,
  scroll = true,
  scrollRef,
  refreshControl,
  ground = 'page',
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const frame = [styles.fill, { paddingTop: top, paddingBottom: headerProps.tab ? 0 : bottom }];

  const content = (
    <KeyboardAvoider>
      {header && <Header {...headerProps} />}
      {scroll ? (
        <ScrollingBody scrollRef={scrollRef} refreshControl={refreshControl}>
          {children}
        </ScrollingBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoider>
  );

  if (ground !== 'night') return <View style={[frame, styles[ground]]}>{content}</View>;
  return (
    <NightSky style={frame}>
      {/* With no top inset, it is a banner that lies under the status bar. */}
      {top > 0 && <NightStatusBar />}
      {content}
    </NightSky>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  card: { backgroundColor: colors.card },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
  },
}));
