import type { ReactElement } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useGlide } from './motion';

interface RiseProps extends ViewProps {
  distance?: number;
  duration?: number;
  delay?: number;
}

/** Slides its children up into place, once, when they appear. */
export function Rise({ distance = 24, duration = 240, delay = 0, style, ...props }: RiseProps): ReactElement {
  const translateY = useGlide(distance, 0, { duration, delay });
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
