import type { Suit } from '@dalmasil/tarot';
import { sparkle, STAR, SUIT_SIGNS } from './ornaments';
import { around, icon, type IconName, mirrored, place, repeat } from './svg';

/** Page, knight, queen and king. */
const COURT_INSIGNIA: IconName[] = ['feather', 'visored-helm', 'queen-crown', 'imperial-crown'];
const COURT_FIGURES: Record<Suit, IconName[]> = {
  wands: ['salamander', 'horse-head', 'fox', 'tiger-head'],
  cups: ['circling-fish', 'seahorse', 'mermaid', 'sea-dragon'],
  swords: ['hummingbird', 'mounted-knight', 'heron', 'eagle-emblem'],
  pentacles: ['squirrel', 'cavalry', 'deer', 'bison'],
};

function isLong(suit: Suit): boolean {
  return suit === 'wands' || suit === 'swords';
}

export function courtBadge(suit: Suit): string {
  return place(SUIT_SIGNS[suit], isLong(suit) ? { turn: 90, scale: 0.66 } : { scale: 0.34 });
}

export function courtEmblem(suit: Suit, court: number): string {
  return icon(COURT_FIGURES[suit][court], 270, { y: 44 }) + icon(COURT_INSIGNIA[court], 104, { y: -144 });
}

/** Offsets for `count` things in a row, `gap` apart and centred on 0. */
function spaced(count: number, gap: number, draw: (offset: number, index: number) => string): string {
  return repeat(count, (index) => draw((index - (count - 1) / 2) * gap, index));
}

/** How many cups or pentacles stand in each row, from the two to the ten. */
const ROWS = [
  [1, 1],
  [1, 2],
  [2, 2],
  [2, 1, 2],
  [1, 2, 3],
  [2, 3, 2],
  [3, 2, 3],
  [3, 3, 3],
  [1, 2, 3, 4],
];

function inRows(sign: string, count: number): string {
  const rows = ROWS[count - 2];
  const gap = 490 / Math.max(rows.length, 2.2);
  return spaced(rows.length, gap * 1.08, (y, row) =>
    spaced(rows[row], count === 5 ? gap * 1.6 : gap * 0.95, (x) => place(sign, { x, y, scale: gap / 190 })),
  );
}

/** Wands and swords are too long for rows: they cross, stand in line, fan out or make a wheel. */
function inFormation(sign: string, count: number): string {
  if (count <= 3) {
    return mirrored(place(sign, { turn: 36, scale: 2.5 })) + (count === 3 ? place(sign, { scale: 2.6 }) : '');
  }
  if (count === 4) return spaced(4, 114, (x) => place(sign, { x, scale: 1.75 }));
  if (count === 6 || count >= 8) return around(count, place(sign, { y: -146, scale: 0.98 })) + sparkle(28);
  const ray = place(sign, { y: -284, scale: count === 5 ? 1.6 : 1.3 });
  const fan = spaced(count, count === 5 ? 16 : 12, (turn, index) =>
    place(place(ray, { y: index % 2 === 0 ? 22 : -52 }), { turn }),
  );
  return place(fan + place(STAR, { y: -30, scale: 0.56 }), { y: 246 });
}

export function pipEmblem(suit: Suit, count: number): string {
  const sign = SUIT_SIGNS[suit];
  if (count > 1) return isLong(suit) ? inFormation(sign, count) : inRows(sign, count);
  return isLong(suit)
    ? place(sign, { scale: 2.6 }) + mirrored(sparkle(34, 124))
    : place(sign, { scale: 1.8 });
}
