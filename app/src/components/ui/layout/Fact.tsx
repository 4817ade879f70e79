import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../../constants/theme';

/** A name and its value at the two ends of a line. A value that doesn't fit goes whole onto the next. */
export function Fact(props: Pick<ViewProps, 'children' | 'role'>): ReactElement {
  return <View accessible style={styles.fact} {...props} />;
}

const styles = StyleSheet.create({
  fact: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
