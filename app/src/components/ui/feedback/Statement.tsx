import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants/theme';
import { Text } from '../basics/Text';

/** A centred heading and the sentence that explains it. */
export function Statement({ title, message }: { title: string; message?: string }): ReactElement {
  return (
    <View style={styles.words}>
      <Text role="heading" aria-level={2} variant="headline" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="quiet" align="center">
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { alignSelf: 'stretch', gap: spacing.sm },
});
