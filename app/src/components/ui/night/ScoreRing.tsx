import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../../../constants/theme';
import { Text } from '../basics/Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const RING = { cx: 50, cy: 50, r: 46, strokeWidth: 8, fill: 'none' };
const LENGTH = 2 * Math.PI * RING.r;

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
  const shown = useSharedValue(still ? score : 0);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: LENGTH * (1 - shown.get() / 100) }));

  useEffect(() => {
    shown.set(withTiming(score, { duration: 800, easing: Easing.out(Easing.cubic) }));
  }, [shown, score]);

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
          <AnimatedCircle
            {...RING}
            stroke={colors.primary}
            strokeLinecap="round"
            strokeDasharray={[LENGTH, LENGTH]}
            animatedProps={arc}
          />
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
