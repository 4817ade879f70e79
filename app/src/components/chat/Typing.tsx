import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { makeStyles } from '../../constants/theme';
import { Text } from '../ui';

function Dot({ delay }: { delay: number }): ReactElement {
  const styles = useStyles();
  const lift = useSharedValue(0);
  const bobbing = useAnimatedStyle(() => ({
    opacity: 0.35 + 0.65 * lift.get(),
    transform: [{ translateY: 2 - 3 * lift.get() }],
  }));

  useEffect(() => {
    lift.set(withDelay(delay, withRepeat(withTiming(1, { duration: 480 }), -1, true)));
  }, [lift, delay]);

  return <Animated.View style={[styles.dot, bobbing]} />;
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
