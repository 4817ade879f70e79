import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { useTheme } from '../../constants/theme';

const TILE = 132;
const MOON = 'M36 22a9 9 0 1 0 8 13 8 8 0 0 1-8-13z';
const SPARKLES =
  'M100 84l1.6 5.4 5.4 1.6-5.4 1.6-1.6 5.4-1.6-5.4-5.4-1.6 5.4-1.6zM96 20l1 3 3 1-3 1-1 3-1-3-3-1 3-1zM30 100l1 3 3 1-3 1-1 3-1-3-3-1 3-1z';
const DOTS = [
  [66, 8],
  [68, 58],
  [8, 64],
  [120, 52],
  [64, 118],
  [124, 124],
  [40, 74],
];

export const Wallpaper = memo(function Wallpaper(): ReactElement {
  const { colors } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.wallpaper }]}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={id} width={TILE} height={TILE} patternUnits="userSpaceOnUse">
            <G fill={colors.primary} opacity={0.11}>
              <Path d={MOON + SPARKLES} />
              {DOTS.map(([x, y]) => (
                <Circle key={x} cx={x} cy={y} r={1.3} />
              ))}
            </G>
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
});
