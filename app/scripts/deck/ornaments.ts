import type { Suit } from '@dalmasil/tarot';
import { around, circle, CUT, faded, inFront, line, mirrored, place, repeat, solid } from './svg';

export function sparkle(radius: number, x = 0, y = 0): string {
  return place(solid('M0-10Q1.3-1.3 10 0Q1.3 1.3 0 10Q-1.3 1.3-10 0Q-1.3-1.3 0-10Z'), {
    x,
    y,
    scale: radius / 10,
  });
}

/** Of radius 100, open to the right. */
export const CRESCENT = solid('M50-86.6A100 100 0 1 0 50 86.6A88 88 0 1 1 50-86.6Z');

const STAR_POINT = solid('M0-100L17-24L0 0L-17-24Z') + solid('M0-88L13.5-25L0-6Z', '#666');
/** Eight faceted points, of radius 100. */
export const STAR =
  place(around(4, STAR_POINT), { turn: 45, scale: 0.68 }) + inFront(around(4, STAR_POINT), 1.5);

/** A row of sparkles along the top of a circle. */
export function starArc(count: number, radius: number, step: number): string {
  return repeat(count, (index) => place(sparkle(15, 0, -radius), { turn: (index - (count - 1) / 2) * step }));
}

export const HALO =
  line(circle(212), 3) +
  around(72, solid(circle(2.4, 0, -224))) +
  faded(0.6, line(circle(236), 1.5) + around(36, line('M0-246V-330', 2))) +
  faded(0.4, place(around(36, line('M0-246V-284', 2)), { turn: 5 }));

const LEAF = solid('M0 0C2-13 12-20 24-21C23-9 15 0 0 0Z') + line('M5-4L17-15', 1.1, CUT);

const WAND =
  solid('M-3.2 96L-5-58H5L3.2 96Q0 103-3.2 96Z') +
  solid('M1-104C3-92 14-87 14-75C14-66 7-61 0-61S-14-66-14-75C-14-81-10-85-8-90L-5-84C-6-93-3-99 1-104Z') +
  solid('M0-81C7-74 6-66 0-66S-7-74 0-81Z', CUT) +
  solid('M-9-59H9V-54H-9Z') +
  mirrored(place(LEAF, { x: 4, y: -30, scale: 0.85 }) + place(LEAF, { x: 4, y: -13, scale: 0.6 })) +
  repeat(5, (index) => line(`M-4 ${58 + index * 7}l8-4`, 1.3, CUT));

const SWORD =
  solid('M0-104L9.5-82L8 46H-8L-9.5-82Z') +
  solid('M0-98L7.5-81.5L6 44H0Z', '#777') +
  mirrored(solid('M0 46H14Q22 46 25 39Q31 39 30 45Q26 55 14 55H0Z')) +
  solid(`M-4 55H4V88H-4Z`) +
  solid(circle(8, 0, 94)) +
  solid(circle(3, 0, 94) + circle(2.5, 0, 50.5), CUT) +
  repeat(4, (index) => line(`M-4 ${63 + index * 7}l8-3`, 1.3, CUT));

const CUP =
  mirrored(solid('M-1-84H62V-76H57C58-28 40-4 9 6V18Q24 28 9 38C9 58 22 68 44 72V84H-1Z')) +
  line('M-58-73H58M-12 9H12M-44 73H44', 3, CUT) +
  `<g color="${CUT}">
    ${place(CRESCENT, { y: -38, scale: 0.24, turn: -90 })}${sparkle(11, 0, -48)}
    ${mirrored(sparkle(8, 39, -52))}${sparkle(7, 0, 28)}
  </g>`;

const PENTACLE =
  solid(circle(78)) +
  solid(circle(60), CUT) +
  around(20, solid(circle(3, 0, -69), CUT)) +
  around(5, line('M0-54L31.7 43.7', 6.5) + solid(circle(4, 0, 42)));

/** Each fits a height of about 200. */
export const SUIT_SIGNS: Record<Suit, string> = {
  wands: inFront(WAND, 2.5),
  cups: inFront(CUP, 6),
  swords: inFront(SWORD, 2.5),
  pentacles: inFront(PENTACLE, 6),
};
