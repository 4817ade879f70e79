import type { ReactElement, ReactNode } from 'react';
import { Animated, Easing, StyleSheet } from 'react-native';
import { useGlide } from '../ui';

const STAGGER_MS = 130;
const TURN = { duration: 360, easing: Easing.out(Easing.back(1.4)) };

/** Turns its child face up, once, after `order` others have turned. */
export function TurnOver({ order, children }: { order: number; children: ReactNode }): ReactElement {
  const angle = useGlide(90, 0, { ...TURN, delay: order * STAGGER_MS });
  const rotateY = angle.interpolate({ inputRange: [0, 90], outputRange: ['0deg', '90deg'] });
  const turning = { transform: [{ perspective: 400 }, { rotateY }] };
  return <Animated.View style={[styles.fill, turning]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
