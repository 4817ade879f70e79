import gameIcons from '@iconify-json/game-icons/icons.json';

export const CARD = { width: 600, height: 1000 };
/** The middle of a card's picture. Emblems are drawn around 0, 0 and moved here. */
export const CENTER = { x: 300, y: 420 };

/** Artwork is a stencil for gold foil: white takes the foil, and black is cut out of it. */
export const CUT = '#000';
export const GOLD = '#F2C14E';

interface Placement {
  x?: number;
  y?: number;
  scale?: number;
  /** Degrees, clockwise. */
  turn?: number;
}

export function place(shape: string, { x = 0, y = 0, scale = 1, turn = 0 }: Placement): string {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${shape}</g>`;
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function around(count: number, shape: string): string {
  return repeat(count, (index) => place(shape, { turn: (index * 360) / count }));
}

export function mirrored(shape: string): string {
  return `${shape}<g transform="scale(-1 1)">${shape}</g>`;
}

export function line(path: string, width: number, color = 'currentColor'): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function solid(path: string, color = 'currentColor'): string {
  return `<path d="${path}" fill="${color}"/>`;
}

export function circle(radius: number, x = 0, y = 0): string {
  const half = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${half} ${radius * 2} 0${half} ${-radius * 2} 0Z`;
}

export function faded(opacity: number, shape: string): string {
  return `<g opacity="${opacity}">${shape}</g>`;
}

/** Cuts a gap around a shape, so that it stands clear of whatever it overlaps. */
export function inFront(shape: string, gap: number): string {
  return `<g stroke="${CUT}" stroke-width="${gap * 2}">${shape}</g>${shape}`;
}

export type IconName = keyof typeof gameIcons.icons;

export function icon(name: IconName, size: number, at: Placement = {}): string {
  const middle = gameIcons.width / 2;
  const centered = place(inFront(gameIcons.icons[name].body, 14), { x: -middle, y: -middle });
  return place(centered, { ...at, scale: size / gameIcons.width });
}

/** Stamps a stencil in foil. One gradient spans the card, so all of its gold catches the same light. */
export function foil(id: string, stencil: string): string {
  return `<mask id="${id}"><g color="#fff">${stencil}</g></mask>
    <rect width="100%" height="100%" fill="url(#foil)" mask="url(#${id})"/>`;
}
