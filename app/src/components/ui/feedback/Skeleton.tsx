import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../../constants/theme';
import { useSway } from '../basics/motion';
import { Card } from '../layout/Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height = 14, radius = 7, style }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  // It is still through a short wait, which leaves the thread to the screen that is being drawn.
  const opacity = useSway(1, 0.45, { duration: 800, delay: 800 });

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors.border }, style, { opacity }]}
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
