import { sum, toScore } from '../arithmetic';
import { isYang } from '../rules/characters';
import {
  COMPATIBILITY_PARTS,
  type Compatibility,
  type CompatibilityPart,
  type Position,
  type Star,
} from '../types';
import { type Couple, type Flow, flowBetween } from './couple';
import { type Link, linkAt } from './links';

const PART_PERCENTS: Record<CompatibilityPart, number> = {
  attraction: 30,
  home: 30,
  balance: 20,
  conversation: 20,
};
const FLOW_FAVOUR: Record<Flow, number> = { feeds: 0.35, same: 0.1, controls: -0.25 };
const OPPOSITE_POLARITY_FAVOUR = 0.15;
const STAR_FAVOUR = 0.2;
const FILLED_ELEMENT_FAVOUR = 0.15;
/** Puts a part with nothing for or against it at 62. */
const LIFT = 0.5;
/** Each part's favour has its own scale. These bring them to a like spread. */
const SPREADS: Record<CompatibilityPart, number> = {
  attraction: 2.8,
  home: 1.6,
  balance: 2.6,
  conversation: 2.4,
};

function partServedBy({ from, to, part }: Link): CompatibilityPart {
  if (from !== 'day' && to !== 'day') return 'conversation';
  return part === 'stem' ? 'attraction' : 'home';
}

/** What counts for and against each part, apart from the links. */
function otherFavours(couple: Couple, links: Link[]): Record<CompatibilityPart, number[]> {
  const [a, b] = couple.map(({ pillars }) => pillars);
  const flow = (position: Position, part: Link['part']): number =>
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
  const scorePart = (part: CompatibilityPart): number => {
    const linked = links
      .filter((link) => partServedBy(link) === part)
      .map(({ favour, reach }) => favour * reach);
    // Sorted, so that floating-point rounding cannot depend on who came first.
    return toScore(LIFT + SPREADS[part] * sum([...linked, ...others[part]].sort((x, y) => x - y)));
  };
  const parts = {
    attraction: scorePart('attraction'),
    home: scorePart('home'),
    balance: scorePart('balance'),
    conversation: scorePart('conversation'),
  };
  return {
    score: Math.round(sum(COMPATIBILITY_PARTS.map((part) => parts[part] * PART_PERCENTS[part])) / 100),
    parts,
  };
}
