import { POSITIONS, type Position } from '@dalmasil/saju/types';
import { createContext, type ReactElement, type ReactNode, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useLargeText } from '../ui';

/** Hour, day, month and year from the left, as a printed manseryeok has them. */
export const COLUMNS = [...POSITIONS].reverse();
const HALVES = [COLUMNS.slice(0, 2), COLUMNS.slice(2)];

const Columns = createContext(COLUMNS);

/** Holds pillar rows. Large text leaves room for two columns, so it then draws them once for each half. */
export function PillarTable({ children }: { children: ReactNode }): ReactElement {
  const parts = useLargeText() ? HALVES : [COLUMNS];
  return (
    <View style={styles.table}>
      {parts.map((columns) => (
        <View key={columns[0]}>
          <Columns value={columns}>{children}</Columns>
        </View>
      ))}
    </View>
  );
}

export function PillarRow({ children }: { children: (position: Position) => ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      {use(Columns).map((position) => (
        <View key={position} style={styles.column}>
          {children(position)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.lg },
  row: { flexDirection: 'row', gap: 6 },
  column: { flex: 1 },
});
