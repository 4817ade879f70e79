import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { useTheme } from '../../../constants/theme';
import { Card } from '../layout/Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 14, radius = 7, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0.45);
  const pulsing = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(1, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style, pulsing]}
    />
  );
}

/** A card of text on its way. */
export function SkeletonCard({ lines = 3 }: { lines?: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton width="45%" height={18} />
      {Array.from({ length: lines }, (_, index) => (
        <Skeleton key={index} width={index === lines - 1 ? '70%' : '100%'} />
      ))}
    </Card>
  );
}
