import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { GOLD, MOONLIGHT, NIGHT_GRADIENT } from '../../../constants/theme';
import { Sparkle } from './Drawing';
import { CARD } from './units';

const FAR_HILLS = 'M0 366C22 346 40 348 62 366S120 386 180 388S268 380 296 362S340 344 360 358V450H0Z';
const NEAR_HILLS = 'M-2 388C30 372 56 378 92 388S160 394 200 392S262 378 300 383S346 388 362 380V452H-2Z';

/** A quarter of the inner border, with the key pattern of a Korean window's lattice in its corner. */
const QUARTER = 'M14 225V30H30V14H180M14 25V14H25V25H19V19';
const MIRRORS = [
  'scale(1 1)',
  `translate(${CARD.width} 0) scale(-1 1)`,
  `translate(0 ${CARD.height}) scale(1 -1)`,
  `translate(${CARD.width} ${CARD.height}) scale(-1 -1)`,
];

/** Only down the two sides: a star among Hangul reads as a stroke. */
const STARS = Array.from({ length: 26 }, (_, index) => {
  const inset = 19 + ((index * index * 7) % (index < 14 ? 31 : 9));
  return { cx: index % 2 ? inset : CARD.width - inset, cy: 38 + index ** 1.72, r: 0.5 + (index % 3) / 4 };
});

/** What every card has behind its subject: hills, stars and a gold border. */
export function Scenery(): ReactElement {
  return (
    <>
      <Path d={FAR_HILLS} fill={NIGHT_GRADIENT[0]} opacity={0.35} />
      <Path d={NEAR_HILLS} fill={NIGHT_GRADIENT[0]} stroke={GOLD} strokeWidth={0.5} strokeOpacity={0.6} />
      {STARS.map((star) => (
        <Circle key={star.cy} {...star} fill={MOONLIGHT} opacity={0.6} />
      ))}
      <Sparkle x={34} y={78} radius={6} />
      <Sparkle x={46} y={92} radius={3} />
      <Sparkle x={328} y={70} radius={4.5} />
      <G fill="none" stroke={GOLD}>
        <Rect x={9} y={9} width={CARD.width - 18} height={CARD.height - 18} strokeWidth={1.2} />
        {MIRRORS.map((mirror) => (
          <Path key={mirror} d={QUARTER} transform={mirror} strokeWidth={0.6} opacity={0.8} />
        ))}
      </G>
    </>
  );
}
