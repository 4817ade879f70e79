import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { makeStyles } from '../../constants/theme';
import { Text, useSway } from '../ui';

function Dot({ delay }: { delay: number }): ReactElement {
  const styles = useStyles();
  const translateY = useSway(2, -1, { duration: 480, delay });
  const opacity = translateY.interpolate({ inputRange: [-1, 2], outputRange: [1, 0.35] });
  return <Animated.View style={[styles.dot, { opacity, transform: [{ translateY }] }]} />;
}

export function Typing({ label }: { label: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {[0, 160, 320].map((delay) => (
        <Dot key={delay} delay={delay} />
      ))}
      <Text variant="caption" color="quiet" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing }) => ({
  row: { minHeight: 24, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.primary },
  label: { flexShrink: 1, marginLeft: spacing.xs },
}));
