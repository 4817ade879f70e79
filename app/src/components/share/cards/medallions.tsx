import { elementOf } from '@dalmasil/saju/terms';
import type { Pillar } from '@dalmasil/saju/types';
import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import zodiac from '../../../../assets/share/zodiac.json';
import { GOLD, NIGHT_GRADIENT, useTheme } from '../../../constants/theme';
import { FOIL, Glow, Placed, Sparkle, type Spot } from './Drawing';

/** One ray for each of the sixty pillars, and a long one for each of the twelve branches. */
const RAYS = Array.from({ length: 60 }, (_, index) => {
  const [x, y] = [Math.sin((index * Math.PI) / 30), Math.cos((index * Math.PI) / 30)];
  const at = (radius: number): string => `${(x * radius).toFixed(1)} ${(y * radius).toFixed(1)}`;
  return `M${at(109)}L${at(index % 5 ? 115 : 124)}`;
}).join('');

export function Rays(spot: Spot): ReactElement {
  return (
    <Placed {...spot}>
      <Glow x={0} y={0} radius={190} />
      <Path d={RAYS} stroke={GOLD} strokeWidth={1.2} strokeLinecap="round" opacity={0.85} />
    </Placed>
  );
}

/** A pillar's animal, on the colour of its element. */
export function AnimalMedallion({ pillar, ...spot }: Spot & { pillar: Pillar }): ReactElement {
  const { elements } = useTheme();
  return (
    <Placed {...spot}>
      <Circle r={100} fill={NIGHT_GRADIENT[0]} stroke={FOIL} strokeWidth={3} />
      <Circle r={92} fill={elements[elementOf(pillar.stem)].tile} stroke={GOLD} strokeWidth={0.8} />
      <Path d={zodiac[pillar.branch]} fill={FOIL} transform="translate(-64 -64) scale(0.25)" />
    </Placed>
  );
}

const ARC = { r: 94, strokeWidth: 8 };
const ARC_LENGTH = 2 * Math.PI * ARC.r;

export function ScoreMedallion({ score, ...spot }: Spot & { score: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <>
      <Rays {...spot} />
      <Placed {...spot}>
        <Circle r={102} fill={NIGHT_GRADIENT[0]} />
        <Circle {...ARC} fill="none" stroke={colors.strongTint} />
        <Circle
          {...ARC}
          fill="none"
          stroke={FOIL}
          strokeLinecap="round"
          strokeDasharray={[(ARC_LENGTH * score) / 100, ARC_LENGTH]}
          transform="rotate(-90)"
        />
      </Placed>
    </>
  );
}

const WANING_MOONS =
  'M152-19A19 19 0 1 1 152 19A23 23 0 0 0 152-19ZM190-14A14 14 0 1 1 190 14A15.2 15.2 0 0 0 190-14Z';

/** Crescents that wane away from a medallion on both sides. */
export function MoonPhases(spot: Spot): ReactElement {
  return (
    <Placed {...spot}>
      {[1, -1].map((side) => (
        <G key={side} transform={`scale(${side} 1)`}>
          <Path d={WANING_MOONS} fill={FOIL} />
          <Sparkle x={228} y={0} radius={8} />
        </G>
      ))}
    </Placed>
  );
}
