import { clamp, sum, toScore } from '../arithmetic';
import { isYang } from '../rules/characters';
import { COMPATIBILITY_PARTS, type Compatibility, type CompatibilityPart, type Star } from '../types';
import { type Couple, type Flow, flowBetween } from './couple';
import { type Link, linkAt, touchesDay } from './links';

const SHARES: Record<CompatibilityPart, number> = {
  attraction: 0.3,
  home: 0.3,
  balance: 0.2,
  conversation: 0.2,
};
const FLOW_FAVOUR: Record<Flow, number> = { feeds: 0.35, same: 0.1, controls: -0.25 };
const OPPOSITE_POLARITY_FAVOUR = 0.15;
const STAR_FAVOUR = 0.2;
const FILLED_ELEMENT_FAVOUR = 0.15;
/** Puts a part with nothing for or against it at 62. */
const LIFT = 0.5;
/** Each part's favour has its own scale. These bring them to a like spread. */
const SPREADS: Record<CompatibilityPart, number> = {
  attraction: 2,
  home: 1.3,
  balance: 2,
  conversation: 1.7,
};
/** An average of four huddles in the middle, so the whole is spread out again, though never past its parts. */
const WHOLE_SPREAD = 1.7;

function partServedBy(link: Link): CompatibilityPart {
  if (!touchesDay(link)) return 'conversation';
  return link.part === 'stem' ? 'attraction' : 'home';
}

/** What counts for and against each part, apart from the links. */
function otherFavours(couple: Couple, links: Link[]): Record<CompatibilityPart, number[]> {
  const [a, b] = couple.map(({ pillars }) => pillars);
  const flow = (position: 'day' | 'month', part: Link['part']): number =>
    linkAt(links, position, part) ? 0 : FLOW_FAVOUR[flowBetween(a[position][part], b[position][part])];
  const starFavours = (star: Star): number[] =>
    couple.map(({ stars }) => (stars.includes(star) ? STAR_FAVOUR : 0));
  const polarity = isYang(a.day.stem) === isYang(b.day.stem) ? 0 : OPPOSITE_POLARITY_FAVOUR;
  return {
    attraction: [flow('day', 'stem'), polarity, ...starFavours('peachBlossom')],
    home: [flow('day', 'branch'), ...starFavours('noble')],
    balance: couple.map(({ welcome, filled }) => welcome + filled.length * FILLED_ELEMENT_FAVOUR),
    conversation: [flow('month', 'stem') / 2, flow('month', 'branch') / 2],
  };
}

export function scoresOf(couple: Couple, links: Link[]): Pick<Compatibility, 'score' | 'parts'> {
  const others = otherFavours(couple, links);
  const leanOf = (part: CompatibilityPart): number => {
    const linked = links
      .filter((link) => partServedBy(link) === part)
      .map(({ favour, reach }) => favour * reach);
    // Sorted, so that floating-point rounding cannot depend on who came first.
    return SPREADS[part] * sum([...linked, ...others[part]].sort((x, y) => x - y));
  };
  const leans = COMPATIBILITY_PARTS.map(leanOf);
  const scores = leans.map((lean) => toScore(LIFT + lean));
  const wholeLean = sum(COMPATIBILITY_PARTS.map((part, index) => SHARES[part] * leans[index]));
  const [attraction, home, balance, conversation] = scores;
  return {
    score: clamp(toScore(LIFT + WHOLE_SPREAD * wholeLean), Math.min(...scores), Math.max(...scores)),
    parts: { attraction, home, balance, conversation },
  };
}
