import { POSITIONS, type Position } from '@dalmasil/saju/types';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextGrowth } from '../ui';

/** Hour, day, month and year from the left, as a printed manseryeok has them. */
export const COLUMNS = [...POSITIONS].reverse();

export function PillarRow({ children }: { children: (position: Position) => ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {COLUMNS.map((position) => (
        <View key={position} style={styles.column}>
          <TextGrowth value={1.3}>{children(position)}</TextGrowth>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
});
