import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, type ReactElement, type ReactNode } from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, ThemeProvider, useTheme } from '../../../constants/theme';
import { isMotionReduced } from '../basics/motion';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';
import { InsideModal, useModalTurn } from './useModalTurn';

interface OverlayProps {
  visible: boolean;
  label: string;
  place: 'center' | 'flex-end';
  /** Called by a tap outside, Android's back button, VoiceOver's escape, the Escape key and a link to another screen. */
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ visible, label, place, onClose, children }: OverlayProps): ReactElement {
  const { colors, scheme } = useTheme();
  // A modal covers the banners too, under which a screen is told that it has no top inset.
  const top = Math.max(useSafeAreaInsets().top, initialWindowMetrics?.insets.top ?? 0);
  const navigation = useContext(NavigationContext);
  const shown = useModalTurn(visible);

  useEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  useEffect(
    () => (visible ? navigation?.addListener('blur', () => onClose()) : undefined),
    [visible, navigation, onClose],
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={shown}
      animationType={isMotionReduced() ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoider>
        {/* A responder and not a button, so that focus goes to the content and never to the scrim. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        <View
          collapsable={false}
          onAccessibilityEscape={onClose}
          style={[styles.column, { justifyContent: place, paddingTop: top + spacing.xl }]}
        >
          {/* The night theme's cards are see-through, which a panel over a screen can't be. */}
          <ThemeProvider scheme={scheme === 'night' ? 'dark' : scheme}>
            <InsideModal value>{children}</InsideModal>
          </ThemeProvider>
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', pointerEvents: 'box-none' },
});
