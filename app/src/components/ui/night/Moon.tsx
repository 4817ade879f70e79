import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, G, RadialGradient, Stop } from 'react-native-svg';
import { GOLD, MOONLIGHT } from '../../../constants/theme';

/** A full moon in its halo. The disc is 60% of `size`. */
export function Moon({ size }: { size: number }): ReactElement {
  const halo = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <RadialGradient id={halo}>
          <Stop offset={0.55} stopColor={GOLD} stopOpacity={0.4} />
          <Stop offset={0.74} stopColor={GOLD} stopOpacity={0.1} />
          <Stop offset={1} stopColor={GOLD} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${halo})`} />
      <Circle cx={50} cy={50} r={30} fill={MOONLIGHT} />
      <G fill={GOLD} opacity={0.16}>
        <Circle cx={39} cy={35} r={5.5} />
        <Circle cx={49} cy={28.5} r={2} />
        <Circle cx={64} cy={41} r={3.6} />
        <Circle cx={31} cy={48} r={2.4} />
        <Circle cx={57} cy={63} r={7} />
      </G>
    </Svg>
  );
}
