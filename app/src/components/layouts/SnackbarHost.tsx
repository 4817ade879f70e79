import { observer } from 'mobx-react-lite';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../../constants/theme';
import { useStores } from '../../store/StoreProvider';
import { Snackbar } from '../ui';

/** Clears the tab bar, a screen's main button and Chat's input. */
const LIFT = 120;

export const SnackbarHost = observer(function SnackbarHost(): ReactElement {
  const { current, dismiss } = useStores().snackbar;
  const { bottom } = useSafeAreaInsets();

  function act(): void {
    dismiss();
    current?.action?.onPress();
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.layer}>
      {current && (
        <View
          key={current.text}
          style={[!current.action && styles.untouchable, { marginBottom: bottom + LIFT }]}
        >
          <Snackbar message={current.text} action={current.action && { ...current.action, onPress: act }} />
        </View>
      )}
    </KeyboardAvoidingView>
  );
});

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.page,
    pointerEvents: 'box-none',
  },
  untouchable: { pointerEvents: 'none' },
});
