import { memo, type ReactElement, type ReactNode, useId } from 'react';
import Svg, { Circle, ClipPath, G, Path, Rect } from 'react-native-svg';
import { GOLD, MOONLIGHT, NIGHT_GRADIENT } from '../../constants/theme';
import { AREAS, CALLOUTS, CANVAS, COURTS, type Feature, FEATURES, type Region } from './regions';

const [INK, DUSK, VIOLET] = NIGHT_GRADIENT;
/** Shows on both the pale face and the dark sky. */
const BRONZE = '#BD8B2F';
const BLUSH = '#F08F7A';
const OUTLINE =
  'M0 52C32 52 57 76 58 118C59 150 55 180 39 203C28 218 14 227 0 227C-14 227-28 218-39 203C-55 180-59 150-58 118C-57 76-32 52 0 52Z';
const EAR = 'M58 124C65 113 74 118 72 134C71 146 67 152 65 160C63 168 56 170 53 165';

/** The right half of each feature, and the point from which a line leads to its name. */
const HALVES: Record<Feature, { ink: string; lines: string; solid?: string; pointer: string }> = {
  brows: {
    ink: DUSK,
    lines: 'M13 115C23 108 38 106 49 114',
    solid: 'M12 114C22 106 39 104 49 114C38 109 25 112 13 118Z',
    pointer: '47 106',
  },
  eyes: {
    ink: DUSK,
    lines: 'M15 135C21 125 36 124 47 131M44 131C38 139 25 140 18 136M19 126C26 121 36 121 42 124',
    solid: 'M26 128A5.6 5.6 0 1 0 35 127.6ZM32 129a1.4 1.4 0 1 1 0 2.8a1.4 1.4 0 1 1 0-2.8Z',
    pointer: '51 128',
  },
  ears: {
    ink: BRONZE,
    lines: `${EAR}M61 131C65 123 69 128 66 138C65 143 61 144 61 151`,
    pointer: '75 142',
  },
  nose: {
    ink: BRONZE,
    lines: 'M6 138C6 146 7 151 8 155M11 158C16 163 14 169 9 169M8 167C5 167 4 171 0 171',
    pointer: '19 167',
  },
  mouth: {
    ink: '#C4584C',
    lines: 'M0 187C3 184 6 184 9 186C13 188 17 190 22 189C15 194 7 193 0 194M20 191C15 199 8 202 0 202',
    pointer: '24 195',
  },
};

function Mirrored({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      <G>{children}</G>
      <G transform="scale(-1 1)">{children}</G>
    </>
  );
}

/** All but the features: the moon behind, the collar, the neck and the topknot. */
function Figure(): ReactElement {
  return (
    <>
      <Circle cy={128} r={88} fill={GOLD} fillOpacity={0.07} stroke="none" />
      <Circle cy={128} r={108} fill={GOLD} fillOpacity={0.04} stroke="none" />
      <Path d="M-24 210L-27 238L0 266L27 238L24 210Z" fill={MOONLIGHT} />
      <Path d="M-25 214V222C-12 238 12 238 25 222V214Z" fill={BRONZE} fillOpacity={0.3} stroke="none" />
      <Mirrored>
        <Path d={EAR} fill={MOONLIGHT} />
        <Path d="M36 245C48 253 62 256 74 263" />
      </Mirrored>
      <Path d="M-27 236L-36 246C-29 257-20 265-10 271L0 263C-11 256-20 247-27 236Z" fill={INK} />
      <Path d="M27 236L36 246C28 259 15 270 0 278L-22 278C0 266 18 251 27 236Z" fill={INK} />
      <Path d="M-40 27L42 17" strokeWidth={2.2} />
      <Circle cx={45} cy={16.6} r={3.6} fill={GOLD} />
      <Path d="M-19 34C-25 2 25 2 19 34ZM-9 31C-12 20-6 13 0 10M9 31C12 20 6 13 0 10" fill={INK} />
      <Path d={OUTLINE} fill={MOONLIGHT} />
    </>
  );
}

function Guides({ selected }: { selected: Region }): ReactElement {
  const levels = [...COURTS.map((court) => AREAS[court].top), AREAS.lower.top + AREAS.lower.height];
  return (
    <G stroke={BRONZE} strokeWidth={1}>
      {levels.map((y) => (
        <Path key={y} d={`M-132 ${y}H58`} strokeDasharray="2 5" />
      ))}
      {FEATURES.map((feature, row) => (
        <Path
          key={feature}
          d={`M${HALVES[feature].pointer}L${CALLOUTS.x} ${CALLOUTS.top + (row + 0.5) * CALLOUTS.height}`}
          strokeOpacity={feature === selected ? 1 : 0.35}
        />
      ))}
    </G>
  );
}

interface FaceDrawingProps {
  height?: number;
  /** Lights this region, and adds the lines that mark out all of them. */
  selected?: Region;
}

/** A face that is nobody's, pale as the moon on the night sky. */
export const FaceDrawing = memo(function FaceDrawing({
  height = CANVAS.height,
  selected,
}: FaceDrawingProps): ReactElement {
  const clip = useId();
  const court = COURTS.find((name) => name === selected);
  return (
    <Svg
      width={(height * CANVAS.width) / CANVAS.height}
      height={height}
      viewBox={`${-CANVAS.width / 2} 0 ${CANVAS.width} ${CANVAS.height}`}
    >
      <ClipPath id={clip}>
        <Path d={OUTLINE} />
      </ClipPath>
      <G fill="none" stroke={GOLD} strokeWidth={1.4} strokeLinecap="round" strokeLinejoin="round">
        <Figure />
        {court && (
          <G clipPath={`url(#${clip})`} fill={GOLD} fillOpacity={0.6} stroke="none">
            <Rect x={-60} y={AREAS[court].top} width={120} height={AREAS[court].height} />
          </G>
        )}
        <Mirrored>
          <Path d="M0 30C44 30 70 60 67 104C66 113 63 120 58 126C57 88 36 62 0 56Z" fill={INK} />
          <Path d="M7 49C37 53 58 76 61 104M9 40C38 42 57 60 62 84" strokeWidth={0.8} strokeOpacity={0.6} />
          <Circle cx={36} cy={165} r={11} fill={BLUSH} fillOpacity={0.2} stroke="none" />
          <Path d="M0 187C6 181 12 190 22 189C15 199 8 202 0 202Z" fill={BLUSH} stroke="none" />
          {FEATURES.map((feature) => {
            const { lines, solid, ink: usual } = HALVES[feature];
            const ink = feature === selected ? VIOLET : usual;
            return (
              <G key={feature}>
                {feature === selected && <Path d={lines} strokeWidth={14} strokeOpacity={0.55} />}
                <Path d={lines} stroke={ink} />
                {solid && <Path d={solid} fill={ink} fillRule="evenodd" stroke="none" />}
              </G>
            );
          })}
        </Mirrored>
        {selected && <Guides selected={selected} />}
      </G>
    </Svg>
  );
});
