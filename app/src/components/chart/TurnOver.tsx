import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

const STAGGER_MS = 130;
const TURN = { duration: 360, easing: Easing.out(Easing.back(1.4)) };

/** Turns its child face up, once, after `order` others have turned. */
export function TurnOver({ order, children }: { order: number; children: ReactNode }): ReactElement {
  const angle = useSharedValue(useReducedMotion() ? 0 : 90);
  const turning = useAnimatedStyle(() => ({
    transform: [{ perspective: 400 }, { rotateY: `${angle.get()}deg` }],
  }));

  useEffect(() => {
    angle.set(withDelay(order * STAGGER_MS, withTiming(0, TURN)));
  }, [angle, order]);

  return <Animated.View style={[styles.fill, turning]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
