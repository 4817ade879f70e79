// Written by `npm run deck`.
import card0 from './the-fool.webp';
import card1 from './the-magician.webp';
import card2 from './the-high-priestess.webp';
import card3 from './the-empress.webp';
import card4 from './the-emperor.webp';
import card5 from './the-hierophant.webp';
import card6 from './the-lovers.webp';
import card7 from './the-chariot.webp';
import card8 from './strength.webp';
import card9 from './the-hermit.webp';
import card10 from './wheel-of-fortune.webp';
import card11 from './justice.webp';
import card12 from './the-hanged-man.webp';
import card13 from './death.webp';
import card14 from './temperance.webp';
import card15 from './the-devil.webp';
import card16 from './the-tower.webp';
import card17 from './the-star.webp';
import card18 from './the-moon.webp';
import card19 from './the-sun.webp';
import card20 from './judgement.webp';
import card21 from './the-world.webp';
import card22 from './ace-of-wands.webp';
import card23 from './two-of-wands.webp';
import card24 from './three-of-wands.webp';
import card25 from './four-of-wands.webp';
import card26 from './five-of-wands.webp';
import card27 from './six-of-wands.webp';
import card28 from './seven-of-wands.webp';
import card29 from './eight-of-wands.webp';
import card30 from './nine-of-wands.webp';
import card31 from './ten-of-wands.webp';
import card32 from './page-of-wands.webp';
import card33 from './knight-of-wands.webp';
import card34 from './queen-of-wands.webp';
import card35 from './king-of-wands.webp';
import card36 from './ace-of-cups.webp';
import card37 from './two-of-cups.webp';
import card38 from './three-of-cups.webp';
import card39 from './four-of-cups.webp';
import card40 from './five-of-cups.webp';
import card41 from './six-of-cups.webp';
import card42 from './seven-of-cups.webp';
import card43 from './eight-of-cups.webp';
import card44 from './nine-of-cups.webp';
import card45 from './ten-of-cups.webp';
import card46 from './page-of-cups.webp';
import card47 from './knight-of-cups.webp';
import card48 from './queen-of-cups.webp';
import card49 from './king-of-cups.webp';
import card50 from './ace-of-swords.webp';
import card51 from './two-of-swords.webp';
import card52 from './three-of-swords.webp';
import card53 from './four-of-swords.webp';
import card54 from './five-of-swords.webp';
import card55 from './six-of-swords.webp';
import card56 from './seven-of-swords.webp';
import card57 from './eight-of-swords.webp';
import card58 from './nine-of-swords.webp';
import card59 from './ten-of-swords.webp';
import card60 from './page-of-swords.webp';
import card61 from './knight-of-swords.webp';
import card62 from './queen-of-swords.webp';
import card63 from './king-of-swords.webp';
import card64 from './ace-of-pentacles.webp';
import card65 from './two-of-pentacles.webp';
import card66 from './three-of-pentacles.webp';
import card67 from './four-of-pentacles.webp';
import card68 from './five-of-pentacles.webp';
import card69 from './six-of-pentacles.webp';
import card70 from './seven-of-pentacles.webp';
import card71 from './eight-of-pentacles.webp';
import card72 from './nine-of-pentacles.webp';
import card73 from './ten-of-pentacles.webp';
import card74 from './page-of-pentacles.webp';
import card75 from './knight-of-pentacles.webp';
import card76 from './queen-of-pentacles.webp';
import card77 from './king-of-pentacles.webp';

/** By card id. */
export const CARD_FACES = [
  card0,
  card1,
  card2,
  card3,
  card4,
  card5,
  card6,
  card7,
  card8,
  card9,
  card10,
  card11,
  card12,
  card13,
  card14,
  card15,
  card16,
  card17,
  card18,
  card19,
  card20,
  card21,
  card22,
  card23,
  card24,
  card25,
  card26,
  card27,
  card28,
  card29,
  card30,
  card31,
  card32,
  card33,
  card34,
  card35,
  card36,
  card37,
  card38,
  card39,
  card40,
  card41,
  card42,
  card43,
  card44,
  card45,
  card46,
  card47,
  card48,
  card49,
  card50,
  card51,
  card52,
  card53,
  card54,
  card55,
  card56,
  card57,
  card58,
  card59,
  card60,
  card61,
  card62,
  card63,
  card64,
  card65,
  card66,
  card67,
  card68,
  card69,
  card70,
  card71,
  card72,
  card73,
  card74,
  card75,
  card76,
  card77,
];
