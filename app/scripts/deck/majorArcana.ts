import { CRESCENT, sparkle, STAR, starArc, SUIT_SIGNS } from './ornaments';
import type { Scenery } from './scenery';
import { around, circle, CUT, icon, inFront, line, mirrored, place, solid } from './svg';

const PILLAR =
  solid('M-24-104H24V-92H16V92H24V104H-24V92H-16V-92H-24Z') + line('M-6-84V84M6-84V84', 3.5, CUT);
const HEART = solid('M0 36C-64-6-34-58 0-22C34-58 64-6 0 36Z');
const HANGED_MAN =
  line('M0-166V-146', 5) +
  line('M-14-14L-76-62L0-86', 23) +
  line('M2-138L14-14', 35, CUT) +
  line('M2-138L14-14', 24) +
  inFront(mirrored(solid('M-1-10H30L24 16L34 62L52 44L34 20L40 4Q70 30 76 46Q62 84 34 92H-1Z')), 5) +
  line('M-26 14H26', 5, CUT) +
  solid(circle(29, 0, 128));
const BOLT = inFront(solid('M22-70L-28 8H-4L-22 70L32-16H6Z'), 6);

/** From the Fool to the World. */
export const MAJOR_ARCANA: [numeral: string, scenery: Scenery, ...emblem: string[]][] = [
  [
    '0',
    'peaks',
    icon('bindle', 290, { y: 14 }),
    icon('butterfly', 104, { x: -88, y: -92 }),
    sparkle(22, 30, 130),
  ],
  [
    'I',
    'hills',
    icon('infinity', 120, { y: -150 }),
    icon('magic-palm', 210, { x: -8, y: 6 }),
    place(SUIT_SIGNS.wands, { x: -152, scale: 0.85 }),
    place(SUIT_SIGNS.swords, { x: 152, scale: 0.85 }),
    place(SUIT_SIGNS.cups, { x: -42, y: 154, scale: 0.38 }),
    place(SUIT_SIGNS.pentacles, { x: 42, y: 154, scale: 0.4 }),
  ],
  [
    'II',
    'waves',
    mirrored(place(PILLAR, { x: 146 })),
    icon('crystal-ball', 230, { y: 42 }),
    place(CRESCENT, { y: -140, scale: 0.52, turn: -90 }),
    sparkle(22, 0, -160),
  ],
  ['III', 'hills', starArc(9, 180, 20), icon('jewel-crown', 150, { y: -102 }), icon('lotus', 240, { y: 62 })],
  ['IV', 'peaks', icon('ram-profile', 250, { x: 6, y: 48 }), icon('imperial-crown', 112, { y: -138 })],
  ['V', 'clouds', mirrored(icon('skeleton-key', 250, { y: 46 })), icon('pope-crown', 124, { y: -130 })],
  [
    'VI',
    'waves',
    mirrored(icon('swan', 206, { x: -98, y: 34 })),
    place(HEART, { y: -112, scale: 1.25 }),
    sparkle(22, 0, 160),
  ],
  [
    'VII',
    'clouds',
    mirrored(icon('pegasus', 190, { x: 88, y: -44 })),
    icon('cartwheel', 160, { y: 112 }),
    sparkle(26, 0, -166),
  ],
  ['VIII', 'hills', icon('infinity', 120, { y: -156 }), icon('lion', 280, { y: 34 })],
  ['IX', 'peaks', line('M0-212V-150', 5), icon('lantern-flame', 310), mirrored(sparkle(24, 152, 10))],
  ['X', 'clouds', icon('ship-wheel', 400), place(around(8, sparkle(16, 0, -178)), { turn: 22.5 })],
  ['XI', 'peaks', icon('scales', 310, { y: 6 }), mirrored(sparkle(18, 74, -146)), sparkle(20, 0, -176)],
  [
    'XII',
    'waves',
    line('M-112-166H112', 14),
    place(around(18, line('M0-42V-64', 4)), { y: 128 }),
    HANGED_MAN,
    mirrored(sparkle(24, 140)),
  ],
  [
    'XIII',
    'waves',
    icon('scythe', 310, { x: -6, y: 4 }),
    icon('rose', 160, { x: 70, y: 6 }),
    icon('butterfly', 96, { x: -92, y: 104 }),
  ],
  [
    'XIV',
    'waves',
    icon('pouring-chalice', 230, { x: -40, y: -62 }),
    place(SUIT_SIGNS.cups, { x: 48, y: 120, scale: 0.78 }),
    sparkle(24, 138, -46),
    sparkle(20, -92, 108),
  ],
  ['XV', 'peaks', icon('devil-mask', 330, { y: 14 }), mirrored(sparkle(20, 146, 56))],
  [
    'XVI',
    'peaks',
    icon('tower-fall', 300, { x: 6, y: 18 }),
    place(BOLT, { x: 112, y: -92, turn: 14 }),
    sparkle(22, -150),
  ],
  ['XVII', 'waves', place(STAR, { scale: 1.96 }), place(around(8, sparkle(19, 0, -162)), { turn: 22.5 })],
  [
    'XVIII',
    'waves',
    place(CRESCENT, { scale: 1.86, turn: -48 }),
    icon('rabbit', 170, { x: 34, y: 14 }),
    sparkle(24, 20, -130),
    sparkle(15, 122, -96),
  ],
  ['XIX', 'peaks', icon('heraldic-sun', 420)],
  ['XX', 'clouds', icon('angel-wings', 300, { y: 18 }), place(STAR, { y: -130, scale: 0.62 })],
  [
    'XXI',
    'clouds',
    icon('laurels', 376, { y: 10 }),
    icon('earth-asia-oceania', 180, { y: -6 }),
    sparkle(26, 0, -160),
  ],
];
