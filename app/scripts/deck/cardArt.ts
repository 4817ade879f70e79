import type { Card, Suit } from '@dalmasil/tarot';
import { lettering } from './lettering';
import { MAJOR_ARCANA } from './majorArcana';
import { courtBadge, courtEmblem, pipEmblem } from './minorArcana';
import { CRESCENT, HALO, sparkle, STAR } from './ornaments';
import { SCENERY, type Scenery } from './scenery';
import { around, CARD, CENTER, circle, CUT, faded, foil, line, mirrored, place, repeat, solid } from './svg';

interface Night {
  deep: string;
  glow: string;
}

const MAJOR_NIGHT: Night = { deep: '#13123A', glow: '#5B32A0' };
const SUIT_LOOKS: Record<Suit, { night: Night; scenery: Scenery }> = {
  wands: { night: { deep: '#1E0F33', glow: '#7C2A5E' }, scenery: 'peaks' },
  cups: { night: { deep: '#0C163C', glow: '#1F5596' }, scenery: 'waves' },
  swords: { night: { deep: '#11153A', glow: '#424A96' }, scenery: 'clouds' },
  pentacles: { night: { deep: '#0A1A30', glow: '#19615F' }, scenery: 'hills' },
};

const HIGHEST_PIP = 10;
const GROUND = 846;
const MIDDLE = { x: CARD.width / 2, y: CARD.height / 2 };
const EDGE = 'M44 18H556a26 26 0 0 1 26 26V956a26 26 0 0 1-26 26H44a26 26 0 0 1-26-26V44a26 26 0 0 1 26-26Z';
const INNER_EDGE =
  'M56 32H544a24 24 0 0 0 24 24V944a24 24 0 0 0-24 24H56a24 24 0 0 0-24-24V56a24 24 0 0 0 24-24Z';
const WINDOW = `M32 ${GROUND}V300C32 170 150 88 300 88S568 170 568 300V${GROUND}Z`;
const BADGE = { x: MIDDLE.x, y: 88 };
const BADGE_SHAPE =
  'M-92 0Q-72-6-66-22Q-60-38-40-38H40Q60-38 66-22Q72-6 92 0Q72 6 66 22Q60 38 40 38H-40Q-60 38-66 22Q-72 6-92 0Z';

interface Picture {
  night: Night;
  scenery: Scenery;
  badge: string;
  emblem: string;
  haloed: boolean;
}

function numeral(rank: number): string {
  return lettering(MAJOR_ARCANA[rank][0], 52, 116);
}

function pictureOf({ suit, rank }: Card): Picture {
  if (!suit) {
    const [, scenery, ...emblem] = MAJOR_ARCANA[rank];
    return { night: MAJOR_NIGHT, scenery, badge: numeral(rank), emblem: emblem.join(''), haloed: true };
  }
  if (rank <= HIGHEST_PIP) {
    return { ...SUIT_LOOKS[suit], badge: numeral(rank), emblem: pipEmblem(suit, rank), haloed: rank === 1 };
  }
  const emblem = courtEmblem(suit, rank - HIGHEST_PIP - 1);
  return { ...SUIT_LOOKS[suit], badge: courtBadge(suit), emblem, haloed: true };
}

/** An even scatter (the R2 sequence) that differs from card to card and leaves the emblem clear. */
function stars(seed: number): string {
  return repeat(90, (index) => {
    const step = seed * 90 + index;
    const [x, y] = [((step * 0.754878) % 1) * CARD.width, ((step * 0.56984) % 1) * GROUND];
    if (Math.hypot(x - CENTER.x, y - CENTER.y) < 250) return '';
    return index % 4 === 0 ? sparkle(9, x, y) : faded(0.6, solid(circle(1.8, x, y)));
  });
}

function frame(title: string, badge: string, deep: string): string {
  const surround = `<path d="M0 0H${CARD.width}V${CARD.height}H0Z${WINDOW}" fill="${deep}" fill-rule="evenodd"/>`;
  const corners = mirrored(
    place(STAR, { x: 216, y: 92, scale: 0.34 }) + sparkle(10, 150, 64) + sparkle(10, 246, 160),
  );
  const stencil =
    line(EDGE, 6) +
    line(INNER_EDGE, 2) +
    line(`${WINDOW}M32 ${GROUND + 10}H568`, 3) +
    place(corners, { x: MIDDLE.x }) +
    place(solid(BADGE_SHAPE, CUT) + line(BADGE_SHAPE, 3) + badge, BADGE) +
    place(lettering(title, 54, 480), { x: MIDDLE.x, y: 911 });
  return surround + place(solid(BADGE_SHAPE, deep), BADGE) + foil('frame', stencil);
}

function sheet({ deep, glow }: Night, glowY: number, layers: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CARD.width} ${CARD.height}"
      stroke-linecap="round" stroke-linejoin="round">
    <linearGradient id="foil" x2="1" y2="1">
      <stop stop-color="#E2A93B"/><stop offset=".3" stop-color="#FFEDB3"/><stop offset=".48" stop-color="#F2C14E"/>
      <stop offset=".66" stop-color="#D4942C"/><stop offset=".82" stop-color="#FBDD8A"/><stop offset="1" stop-color="#E2A93B"/>
    </linearGradient>
    <radialGradient id="sky" gradientUnits="userSpaceOnUse" cx="${MIDDLE.x}" cy="${glowY}" r="520">
      <stop offset=".2" stop-color="${glow}"/><stop offset="1" stop-color="${deep}"/>
    </radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${layers.join('')}</svg>`;
}

export function cardFace(card: Card): string {
  const { night, scenery, badge, emblem, haloed } = pictureOf(card);
  const backdrop = haloed ? HALO : faded(0.22, line(circle(252), 2) + around(48, line('M0-262V-290', 2)));
  return sheet(night, CENTER.y, [
    place(faded(haloed ? 0.72 : 0.35, solid(circle(haloed ? 212 : 252), night.deep)), CENTER),
    foil('picture', stars(card.id) + place(backdrop + emblem, CENTER)),
    place(SCENERY[scenery](night.deep), { x: MIDDLE.x, y: GROUND }),
    frame(card.name.en, badge, night.deep),
  ]);
}

/** The same either way up, so that it never gives a reversed card away. */
export function cardBack(): string {
  const half =
    place(CRESCENT, { y: -372, scale: 0.56, turn: -90 }) +
    sparkle(24, 0, -394) +
    mirrored(
      place(STAR, { x: 212, y: -410, scale: 0.36 }) +
        place(CRESCENT, { x: -112, y: -346, scale: 0.26, turn: -18 }) +
        sparkle(16, 196, -298),
    );
  const medallion =
    place(HALO, { scale: 0.8 }) +
    place(STAR, { scale: 0.72 }) +
    around(6, place(CRESCENT, { y: -116, scale: 0.42, turn: -90 }) + sparkle(16, 0, -132));
  return sheet({ ...MAJOR_NIGHT, glow: '#35226E' }, MIDDLE.y, [
    foil('back', line(EDGE, 8) + line(INNER_EDGE, 3) + place(medallion + around(2, half), MIDDLE)),
  ]);
}
