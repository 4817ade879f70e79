import type { ReactElement, ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing, ThemeProvider, useTheme } from '../../../constants/theme';
import { KeyboardAvoider } from '../layout/KeyboardAvoider';

interface OverlayProps {
  visible: boolean;
  label: string;
  place: 'center' | 'flex-end';
  /** Called by a tap outside, Android's back button, VoiceOver's escape and the Escape key. */
  onClose: () => void;
  children: ReactNode;
}

export function Overlay({ visible, label, place, onClose, children }: OverlayProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { top } = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={visible}
      animationType={useReducedMotion() ? 'none' : 'fade'}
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
          onAccessibilityEscape={onClose}
          style={[styles.column, { justifyContent: place, paddingTop: top + spacing.xl }]}
        >
          {/* The night theme's cards are see-through, which a panel over a screen can't be. */}
          <ThemeProvider scheme={scheme === 'night' ? 'dark' : scheme}>{children}</ThemeProvider>
        </View>
      </KeyboardAvoider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', pointerEvents: 'box-none' },
});
