import type { SessionSummary } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { TellerAvatar, Text, Touchable, useLargeText } from '../ui';
import type { TouchableProps } from '../ui/buttons/Touchable';
import { lastLineOf } from './sessionWords';

interface SessionRowProps extends Omit<TouchableProps, 'children'> {
  session: SessionSummary;
  title: string;
  time: string;
}

export function SessionRow({ session, title, time, style, ...props }: SessionRowProps): ReactElement {
  const inline = !useLargeText();
  return (
    <Touchable style={[styles.row, style]} {...props}>
      <TellerAvatar tellerId={session.tellerId} size={48} />
      <View style={styles.words}>
        <View style={inline && styles.head}>
          <Text variant="strong" numberOfLines={2} style={inline && styles.title}>
            {title}
          </Text>
          <Text variant="caption" color="quiet">
            {time}
          </Text>
        </View>
        <Text variant="caption" color="quiet" numberOfLines={1}>
          {lastLineOf(session)}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.gap,
  },
  words: { flex: 1, gap: 2 },
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  title: { flexGrow: 1, flexBasis: 104 },
});
