import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles } from '../../../constants/theme';
import { NightSky } from '../night/NightSky';
import { Header, type HeaderProps } from './Header';
import { KeyboardAvoider } from './KeyboardAvoider';

interface ScreenProps extends HeaderProps {
  /** False leaves the header out. */
  header?: boolean;
  /** False gives the children the whole body, unpadded, as a list that scrolls by itself needs. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  refreshControl?: ScrollViewProps['refreshControl'];
  ground?: 'page' | 'card' | 'night';
  /** Pinned under the body and above the keyboard: the screen's main button. */
  footer?: ReactNode;
  children: ReactNode;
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
        <ScrollView
          ref={scrollRef}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoider>
  );

  if (ground !== 'night') return <View style={[frame, styles[ground]]}>{content}</View>;
  return (
    <NightSky style={frame}>
      <NightStatusBar />
      {content}
    </NightSky>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  fill: { flex: 1 },
  page: { backgroundColor: colors.page },
  card: { backgroundColor: colors.card },
  body: { flexGrow: 1, gap: spacing.gap, padding: spacing.page, paddingTop: spacing.xs },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.page,
    paddingTop: spacing.sm,
    paddingBottom: spacing.gap,
  },
}));
