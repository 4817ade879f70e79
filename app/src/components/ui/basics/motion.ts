// React Native's own animations. Reanimated is a fifth of all the app's code, so only the screens with gestures load it.
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const SLOWING = Easing.out(Easing.cubic);
const SWAYING = Easing.inOut(Easing.quad);

let reduced = false;

/** Resolves once it is known whether the phone asks for reduced motion. */
export async function followMotionSetting(): Promise<void> {
  AccessibilityInfo.addEventListener('reduceMotionChanged', (asked) => (reduced = asked));
  reduced = await AccessibilityInfo.isReduceMotionEnabled();
}

export function isMotionReduced(): boolean {
  return reduced;
}

type Timing = Partial<
  Pick<Animated.TimingAnimationConfig, 'duration' | 'delay' | 'easing' | 'useNativeDriver'>
>;

export function glide(
  value: Animated.Value,
  toValue: number,
  { easing = SLOWING, useNativeDriver = Platform.OS !== 'web', ...times }: Timing,
): Animated.CompositeAnimation {
  return Animated.timing(value, {
    ...(reduced ? { duration: 0 } : times),
    toValue,
    easing,
    useNativeDriver,
    // Otherwise a list would draw no more rows until it ends.
    isInteraction: false,
  });
}

/** A value that starts at `from`, and glides to `to` then and whenever that changes. */
export function useGlide(
  from: number,
  to: number,
  { duration, delay, easing, useNativeDriver }: Timing,
): Animated.Value {
  const [value] = useState(() => new Animated.Value(reduced ? to : from));
  useEffect(
    () => glide(value, to, { duration, delay, easing, useNativeDriver }).start(),
    [value, to, duration, delay, easing, useNativeDriver],
  );
  return value;
}

/** A value that sways from `from` to `to` and back, for as long as it is shown. */
export function useSway(from: number, to: number, { duration, delay }: Timing): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    if (reduced) return;
    const swings = [to, from].map((end) => glide(value, end, { duration, easing: SWAYING }));
    const swaying = Animated.loop(Animated.sequence(swings));
    const timer = setTimeout(() => swaying.start(), delay);
    return () => {
      clearTimeout(timer);
      swaying.stop();
    };
  }, [value, from, to, duration, delay]);
  return value;
}
