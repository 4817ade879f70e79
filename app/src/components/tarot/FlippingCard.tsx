import type { DrawnCard } from '@dalmasil/tarot';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { CardPicture } from './CardPicture';

/** Arrives face down and turns over, once. */
export function FlippingCard({ card }: { card: DrawnCard }): ReactElement {
  const turn = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => turn.set(withTiming(1, { duration: 700 })), [turn]);

  // The card turns edge-on and back again, so the face is never drawn mirrored.
  const turning = useAnimatedStyle(() => ({
    transform: [
      { perspective: 700 },
      { translateY: interpolate(turn.get(), [0, 0.5, 1], [40, 0, 0]) },
      { scale: interpolate(turn.get(), [0, 0.5, 1], [1, 1.12, 1]) },
      { rotateY: `${(turn.get() - Math.round(turn.get())) * 180}deg` },
    ],
  }));
  const back = useAnimatedStyle(() => ({ opacity: turn.get() < 0.5 ? 1 : 0 }));

  return (
    <Animated.View style={turning}>
      <CardPicture card={card} />
      <Animated.View style={[StyleSheet.absoluteFill, back]}>
        <CardPicture />
      </Animated.View>
    </Animated.View>
  );
}
