import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

/**
 * Shrinks its children to the room above the keyboard. Android needs this as much as iOS, since an
 * edge-to-edge window is not resized. It measures its own top, which a banner may have pushed down.
 */
export function KeyboardAvoider({ children }: { children: ReactNode }): ReactElement {
  const frame = useRef<View>(null);
  const [top, setTop] = useState(0);
  return (
    <View
      ref={frame}
      style={styles.fill}
      onLayout={() => frame.current?.measureInWindow((_, y) => setTop(y))}
    >
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
