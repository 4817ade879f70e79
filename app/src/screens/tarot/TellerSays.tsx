import type { TellerId } from '@dalmasil/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TellerAvatar, Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

export function TellerSays({ tellerId, line }: { tellerId: TellerId; line: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <TellerAvatar tellerId={tellerId} />
      <View role="status" style={styles.bubble}>
        <Text>{line}</Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
