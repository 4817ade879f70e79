import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

interface RiseProps extends ViewProps {
  distance?: number;
  duration?: number;
  delay?: number;
}

/** Slides its children up into place, once, when they appear. */
export function Rise({ distance = 24, duration = 240, delay = 0, style, ...props }: RiseProps): ReactElement {
  const offset = useSharedValue(useReducedMotion() ? 0 : distance);
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(withDelay(delay, withTiming(0, { duration, easing: Easing.out(Easing.cubic) })));
  }, [offset, duration, delay]);

  return <Animated.View style={[style, rising]} {...props} />;
}
