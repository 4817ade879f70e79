import type { DrawnCard } from '@dalmasil/tarot';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { CardPicture } from './CardPicture';

/** Runs from 0, face down, to 1, face up. */
function useTurn(): SharedValue<number> {
  const turn = useSharedValue(useReducedMotion() ? 1 : 0);
  useEffect(() => turn.set(withTiming(1, { duration: 700 })), [turn]);
  return turn;
}

/** Holds back a card's name until its face shows. */
export function AfterFlip({ children }: { children: ReactNode }): ReactElement {
  const turn = useTurn();
  const appearing = useAnimatedStyle(() => ({ opacity: interpolate(turn.get(), [0, 0.6, 1], [0, 0, 1]) }));
  return <Animated.View style={appearing}>{children}</Animated.View>;
}

/** Arrives face down and turns over, once. */
export function FlippingCard({ card }: { card: DrawnCard }): ReactElement {
  const turn = useTurn();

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
    <Animated.View style={[styles.raised, turning]}>
      <CardPicture card={card} />
      <Animated.View style={[StyleSheet.absoluteFill, back]}>
        <CardPicture />
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  raised: { zIndex: 1 },
});
