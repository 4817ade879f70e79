/** Rules about the ten gods that govern a topic. */
import { luckOf, toneOfLuck } from '../../chart/luck';
import { luckCycleIn } from '../../chart/luckCycles';
import { elementOf, tenGodOf } from '../../rules/characters';
import { elementAfter } from '../../rules/elements';
import { GOD_GROUPS, type GodGroup, godGroupOf } from '../../terms';
import type { Localized, TenGod } from '../../types';
import type { Draft } from '../draft';
import { DAY_STEM, type Seat, type Survey, seatsOf } from '../survey';
import * as facts from '../words/facts';
import { toneOfElement } from './self';

type GroupMeanings = Partial<Record<TenGod, Localized>> & Record<'hidden' | 'absent' | 'void', Localized>;

export function godAt(
  { chart }: Survey,
  weight: number,
  seat: Seat,
  meanings: Partial<Record<TenGod, Localized>>,
  fact = facts.godFact,
): Draft | null {
  const meaning = meanings[seat.god];
  if (!meaning) return null;
  return {
    id: `${seat.god}-${seat.position}-${seat.part}`,
    weight,
    tone: toneOfElement(chart, seat.element),
    evidence: [seat],
    terms: [seat.god, seat.group, seat.position],
    stirredBy: seat.element,
    word: () => facts.explained(fact(seat), meaning),
  };
}

function unseenGroup(
  { chart, seats }: Survey,
  weight: number,
  group: GodGroup,
  meanings: GroupMeanings,
): Draft {
  const element = elementAfter(elementOf(chart.day.stem), GOD_GROUPS.indexOf(group));
  for (const seat of seats) {
    const stem =
      seat.part === 'branch' && chart.hiddenStems[seat.position]?.find((each) => elementOf(each) === element);
    if (!stem) continue;
    return {
      id: `hidden-${group}-${seat.position}`,
      weight,
      tone: 'mixed',
      evidence: [seat],
      terms: [group, 'hiddenStems'],
      stirredBy: element,
      word: () => facts.explained(facts.hiddenGroupFact(group, seat, stem), meanings.hidden),
    };
  }
  return {
    id: `no-${group}`,
    weight,
    tone: 'mixed',
    evidence: [],
    terms: [group, 'yearLuck'],
    stirredBy: element,
    word: () => facts.explained(facts.absentGroupFact(group, chart), meanings.absent),
  };
}

/** A group speaks through one character: the structure's god if it is of the group, or else the one with most sway. */
export function governingGroup(
  survey: Survey,
  weight: number,
  group: GodGroup,
  meanings: GroupMeanings,
  fact = facts.godFact,
): (Draft | null)[] {
  const { chart } = survey;
  const seats = seatsOf(survey, group);
  if (seats.length === 0) return [unseenGroup(survey, weight - 15, group, meanings)];
  const seat = seats.find(({ god }) => god === chart.structure) ?? seats[0];
  const lead = godAt(survey, weight, seat, meanings, fact);
  if (!chart.voidBranches.some((branch) => branch === seat.character)) return [lead];
  return [
    lead,
    {
      id: `void-${seat.god}`,
      weight: weight - 25,
      tone: 'mixed',
      evidence: [seat],
      terms: ['voidBranches', seat.god],
      stirredBy: seat.element,
      word: () => facts.explained(facts.voidFact(seat), meanings.void),
    },
  ];
}

export function largestGroup(
  survey: Survey,
  weight: number,
  meanings: Record<GodGroup, Localized>,
): Draft | null {
  const [seats, next] = GOD_GROUPS.map((group) => seatsOf(survey, group)).sort((a, b) => b.length - a.length);
  if (seats.length === next.length) return null;
  const [{ group, element }] = seats;
  return {
    id: `many-${group}`,
    weight,
    tone: 'mixed',
    evidence: seats,
    terms: [group, 'tenGods'],
    stirredBy: element,
    word: () => facts.explained(facts.largestGroupFact(group, seats.length), meanings[group]),
  };
}

export function currentCycle(
  { chart }: Survey,
  weight: number,
  year: number,
  meanings: Record<GodGroup, Localized>,
): Draft | null {
  const cycle = luckCycleIn(chart, year);
  if (!cycle) return null;
  const group = godGroupOf(tenGodOf(chart.day.stem, cycle.stem));
  return {
    id: `decade-${group}`,
    weight,
    tone: toneOfLuck(luckOf(chart, cycle)),
    evidence: [DAY_STEM],
    terms: ['luckCycle', group],
    stirredBy: elementOf(cycle.stem),
    word: () => facts.explained(facts.cycleFact(cycle, group), meanings[group]),
  };
}
