import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Text } from '../basics/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

interface FieldProps {
  label?: string;
  hint?: string;
  /** Takes the place of the hint. */
  error?: string;
  children: ReactNode;
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="caption" color="danger" style={styles.note}>
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="quiet" style={styles.note}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  note: { marginTop: -2, paddingHorizontal: spacing.xs },
});
