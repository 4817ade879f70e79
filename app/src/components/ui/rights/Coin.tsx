import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { GOLD } from '../../../constants/theme';

/** The moon coin, which stands for one usage right. */
export function Coin({ size = 16 }: { size?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={12} fill={GOLD} />
        <Path d="M11.6 5.2a6.8 6.8 0 1 0 7.1 8.2 5.6 5.6 0 0 1-7.1-8.2Z" fill="white" />
      </Svg>
    </View>
  );
}
