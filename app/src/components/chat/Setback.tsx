import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { Icon, Text } from '../ui';

interface SetbackProps {
  title: string;
  message: string;
  /** The buttons that lead on. */
  children: ReactNode;
}

/** What went wrong with a message, and what that means for the user's rights. */
export function Setback({ title, message, children }: SetbackProps): ReactElement {
  return (
    <View style={styles.setback}>
      <View role="alert" style={styles.words}>
        <View style={styles.head}>
          <Icon name="alert-circle" size={17} color="danger" />
          <Text variant="strong" style={styles.title}>
            {title}
          </Text>
        </View>
        <Text variant="caption" color="quiet">
          {message}
        </Text>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  setback: { gap: spacing.gap },
  words: { gap: spacing.xs },
  head: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
