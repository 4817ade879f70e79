import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { useTheme } from '../../constants/theme';

export const CURVE_HEIGHT = 72;
const MIDDLE = CURVE_HEIGHT / 2;
const SWING = MIDDLE - 8;

interface LuckCurveProps {
  /** From -1 to 1, one for each column. */
  favours: number[];
  columnWidth: number;
  chosen: number;
}

export function LuckCurve({ favours, columnWidth, chosen }: LuckCurveProps): ReactElement {
  const { colors } = useTheme();
  const width = favours.length * columnWidth;
  const points = favours.map((favour, index) => ({
    x: (index + 0.5) * columnWidth,
    y: MIDDLE - favour * SWING,
  }));
  const path = points
    .map(({ x, y }, index) => {
      const bend = x - columnWidth / 2;
      return index === 0 ? `M${x} ${y}` : `C${bend} ${points[index - 1].y} ${bend} ${y} ${x} ${y}`;
    })
    .join('');

  return (
    <Svg width={width} height={CURVE_HEIGHT}>
      <Line x1={0} x2={width} y1={MIDDLE} y2={MIDDLE} stroke={colors.strongTint} strokeDasharray="3 4" />
      <Path d={path} fill="none" stroke={colors.primary} strokeWidth={2} />
      {points.map(({ x, y }, index) => (
        <Circle
          key={x}
          cx={x}
          cy={y}
          r={index === chosen ? 6 : 3.5}
          fill={index === chosen ? colors.primary : colors.card}
          stroke={colors.primary}
          strokeWidth={2}
        />
      ))}
    </Svg>
  );
}
