import type { ComponentPropsWithRef, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../constants/theme';
import { useGlide } from '../basics/motion';
import { Text } from '../basics/Text';

const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 8, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

/** Animated adds props that are meant for a View, so only these are passed on. */
const Arc = Animated.createAnimatedComponent(
  ({ ref, stroke, strokeDashoffset }: ComponentPropsWithRef<typeof Circle>) => (
    <Circle
      {...RING}
      ref={ref}
      stroke={stroke}
      strokeLinecap="round"
      strokeDasharray={[LENGTH, LENGTH]}
      strokeDashoffset={strokeDashoffset}
    />
  ),
);

interface ScoreRingProps {
  /** From 0 to 100. */
  score: number;
  size?: number;
  /** Drawn full at once, as a share card needs. */
  still?: boolean;
}

export function ScoreRing({ score, size = 84, still }: ScoreRingProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const gap = LENGTH * (1 - score / 100);
  const shownGap = useGlide(still ? gap : LENGTH, gap, { duration: 800, useNativeDriver: false });

  return (
    <View
      accessible
      role="img"
      aria-label={t('common.score', { score })}
      style={[styles.frame, { width: size, height: size }]}
    >
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle {...RING} stroke={colors.track} />
          <Arc stroke={colors.primary} strokeDashoffset={shownGap} />
        </Svg>
      </View>
      <Text variant="figure" allowFontScaling={false} style={{ fontSize: size / 3, lineHeight: size / 2 }}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
