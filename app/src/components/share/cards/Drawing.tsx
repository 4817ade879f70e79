import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import { GOLD, MOONLIGHT, NIGHT_GRADIENT } from '../../../constants/theme';
import { CARD, unit } from './units';

export const FOIL = 'url(#card-foil)';

/**
 * The card's sky and line art, on its grid. `NightSky` won't do: in a browser its gradient
 * turns a little once it has been measured, which may be before the capture or after it.
 */
export function Drawing({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg width={unit(CARD.width)} height={unit(CARD.height)} viewBox={`0 0 ${CARD.width} ${CARD.height}`}>
        <Defs>
          <LinearGradient id="card-sky" gradientUnits="userSpaceOnUse" x1={98} y1={-31} x2={262} y2={481}>
            <Stop offset={0} stopColor={NIGHT_GRADIENT[0]} />
            <Stop offset={0.62} stopColor={NIGHT_GRADIENT[1]} />
            <Stop offset={1} stopColor={NIGHT_GRADIENT[2]} />
          </LinearGradient>
          <LinearGradient id="card-foil" x1="0" y1="0" x2="1" y2="1">
            <Stop offset={0} stopColor={MOONLIGHT} />
            <Stop offset={0.7} stopColor={GOLD} />
          </LinearGradient>
          <RadialGradient id="card-glow">
            <Stop offset={0.4} stopColor={GOLD} stopOpacity={0.34} />
            <Stop offset={0.7} stopColor={GOLD} stopOpacity={0.08} />
            <Stop offset={1} stopColor={GOLD} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect {...CARD} fill="url(#card-sky)" />
        {children}
      </Svg>
    </View>
  );
}

export interface Spot {
  x: number;
  y: number;
  radius: number;
}

/** Its children are drawn around 0, 0 with a radius of 100. */
export function Placed({ x, y, radius, children }: Spot & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) scale(${radius / 100})`}>{children}</G>;
}

export function Glow({ x, y, radius }: Spot): ReactElement {
  return <Circle cx={x} cy={y} r={radius} fill="url(#card-glow)" />;
}

export function Sparkle(spot: Spot): ReactElement {
  return (
    <Placed {...spot}>
      <Path d="M0-100Q12-12 100 0Q12 12 0 100Q-12 12-100 0Q-12-12 0-100Z" fill={FOIL} />
    </Placed>
  );
}
