import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../components/ui';
import { makeStyles } from '../../constants/theme';

export const AVATAR_SIZE = 32;

interface BubbleProps {
  from: 'own' | 'partner' | 'teller';
  name?: string;
  avatar?: ReactNode;
  beside?: ReactNode;
  below?: ReactNode;
  children: ReactNode;
}

export function Bubble({ from, name, avatar, beside, below, children }: BubbleProps): ReactElement {
  const styles = useStyles();
  const own = from === 'own';
  return (
    <View style={own ? styles.ownSide : styles.otherSide}>
      {name ? (
        <Text variant="small" color="quiet" style={styles.name}>
          {name}
        </Text>
      ) : null}
      <View style={styles.line}>
        {avatar ? <View style={styles.avatar}>{avatar}</View> : null}
        <View style={[styles.bubble, styles[from]]}>{children}</View>
        {beside}
      </View>
      {below}
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => {
  const gutter = AVATAR_SIZE + spacing.sm;
  return {
    ownSide: { alignItems: 'flex-end', paddingLeft: gutter + spacing.sm },
    otherSide: { alignItems: 'flex-start', paddingLeft: gutter, paddingRight: spacing.gap },
    name: { marginBottom: spacing.xs, marginHorizontal: 2 },
    line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'flex-end' },
    avatar: { position: 'absolute', top: 0, left: -gutter },
    bubble: {
      flexShrink: 1,
      paddingHorizontal: 14,
      paddingVertical: 11,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: colors.border,
    },
    own: { backgroundColor: colors.ownBubble, borderBottomRightRadius: 6 },
    partner: { backgroundColor: colors.card, borderTopLeftRadius: 6 },
    teller: { backgroundColor: colors.tellerBubble, borderTopLeftRadius: 6 },
  };
});
