import type { FactsOf } from '@dalmasil/contract';
import { luckCycleIn, pillarsOn, placedPillars, yearPillar } from '@dalmasil/saju';
import {
  DIRECTION_NAMES,
  ELEMENT_NAMES,
  LUCKY_COLOR_NAMES,
  STRENGTH_NAMES,
  TEN_GOD_NAMES,
  structureName,
} from '@dalmasil/saju/terms';
import {
  BRANCHES,
  type Branch,
  type Chart,
  type FourPillars,
  type Locale,
  type LuckCycle,
  type Timing,
} from '@dalmasil/saju/types';
import { readCard, spreadById } from '@dalmasil/tarot';
import type { ReplyBrief } from '../brief';
import { characterWords, countWords, pillarTitle, pillarWords } from '../chartWords';
import type { FindingGroup } from '../citable';
import { nameQuoter, quoteMessage, quoteName } from './userText';

/** Dates cost many tokens, and one chart's findings share most of theirs, so only a group's first few carry them. */
const TIMED_FINDINGS = 2;

const WEEKDAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function pillarLines(chart: FourPillars | Chart, locale: Locale): string[] {
  const pillars = placedPillars(chart).map((pillar) => {
    const gods = 'tenGods' in chart ? chart.tenGods[pillar.position] : null;
    const roles = gods ? ` ${TEN_GOD_NAMES[gods.stem][locale]}/${TEN_GOD_NAMES[gods.branch][locale]}` : '';
    return `${pillarTitle(pillar.position)[locale]} ${pillarWords(pillar, locale)}${roles}`;
  });
  return [
    `Pillars: ${pillars.join(', ')}`,
    ...(chart.hour
      ? []
      : [
          'Hour pillar: none, as the birth time is unknown. Say once that this is a three-pillar reading, and read nothing from the hour.',
        ]),
    `Day master: ${characterWords(chart.day.stem, locale)}`,
    `Elements: ${countWords(chart, locale)}`,
  ];
}

/** With years and no ages, which together would give the year of birth. */
function cycleWords(cycle: LuckCycle | null | undefined, locale: Locale): string {
  return cycle ? `${pillarWords(cycle, locale)} from ${cycle.startYear}` : 'none';
}

function chartLines(
  { name, chart }: { name: string; chart: Chart },
  { locale, today }: ReplyBrief,
): string[] {
  const year = Number.parseInt(today);
  const now = pillarsOn(today);
  const turning =
    now.year.stem === yearPillar(year).stem
      ? ''
      : ` until early February, then ${pillarWords(yearPillar(year), locale)}`;
  return [
    `This year: ${pillarWords(now.year, locale)}${turning}`,
    `This month: ${pillarWords(now.month, locale)}`,
    `Person: ${quoteName(name, today)}, ${chart.gender}`,
    ...pillarLines(chart, locale),
    `Strength and structure: ${STRENGTH_NAMES[chart.strength.level][locale]}, ${structureName(chart)[locale]}`,
    `Helpful element: ${ELEMENT_NAMES[chart.helpfulElement][locale]}`,
    `Current luck cycle: ${cycleWords(luckCycleIn(chart, year), locale)}`,
    `Next luck cycle: ${cycleWords(
      chart.luck.cycles.find(({ startYear }) => startYear > year),
      locale,
    )}`,
  ];
}

function compatibilityLines(
  { people, compatibility }: FactsOf<'compatibility'>,
  { locale, today }: ReplyBrief,
): string[] {
  const parts = Object.entries(compatibility.parts).map(([part, score]) => `${part} ${score}`);
  return [
    ...people.flatMap(({ name, pillars }) => [
      `Person: ${quoteName(name, today)}`,
      ...pillarLines(pillars, locale),
    ]),
    `Score: ${compatibility.score} of 100 (${parts.join(', ')})`,
    `Headline: ${compatibility.headline[locale]}`,
  ];
}

function tarotLines(
  { question, spreadId, cards }: FactsOf<'tarot'>,
  { locale, today }: ReplyBrief,
): string[] {
  const { positions } = spreadById(spreadId);
  return [
    `Tarot question: ${quoteMessage(question.replace(/\s+/g, ' '), today)}`,
    ...cards.map((card) => {
      const { name: place, asks } = positions[card.position];
      const { name, keywords, meaning } = readCard(card);
      const way = card.reversed ? { ko: '역방향', en: 'reversed' } : { ko: '정방향', en: 'upright' };
      return `Card: ${[place, asks, name, way, keywords, meaning].map((words) => words[locale]).join(' | ')}`;
    }),
  ];
}

function hoursOf(branch: Branch): string {
  const start = (BRANCHES.indexOf(branch) * 2 + 23) % 24;
  return `${start}:00-${(start + 2) % 24}:00`;
}

function fortuneLines({ fortune }: FactsOf<'fortune'>, { locale }: ReplyBrief): string[] {
  const isDay = fortune.scope === 'day';
  return [
    `Fortune for: ${isDay ? fortune.date : fortune.date.slice(0, 7)}, a ${pillarWords(fortune.pillar, locale)} ${fortune.scope}`,
    `Score: ${fortune.score} of 100`,
    `Headline: ${fortune.headline[locale]}`,
    `Advice: ${fortune.guidance[locale]}`,
    `Lucky colour: ${LUCKY_COLOR_NAMES[fortune.luckyColor][locale]}`,
    `Lucky direction: ${DIRECTION_NAMES[fortune.luckyDirection][locale]}`,
    `Best times: ${(isDay ? fortune.goodHours.map(hoursOf) : fortune.bestDays).join(', ')}`,
  ];
}

/** Each fact is picked by name, so that `timeReading`, which holds the birth date and time, can't slip in. */
function subjectLines(brief: ReplyBrief): string[] {
  const { facts, locale } = brief;
  switch (facts?.kind) {
    case 'saju':
      return [...chartLines(facts, brief), `Headline: ${facts.headline[locale]}`];
    case 'compatibility':
      return compatibilityLines(facts, brief);
    case 'tarot':
      return [...tarotLines(facts, brief), 'You have no birth chart for this person.'];
    case 'fortune':
      return [...chartLines(facts, brief), ...fortuneLines(facts, brief)];
    case 'face':
      return ['Face reading: from one photo. You have no birth chart for this person.'];
    case undefined:
      return [
        'The other member of this room deleted their data, and both charts went with it. Say so if asked, guess nothing about them, and answer from the conversation alone.',
      ];
  }
}

export function factLines(brief: ReplyBrief): string[] {
  return [
    `Today in Korea: ${brief.today}, ${WEEKDAYS[new Date(brief.today).getUTCDay()]}`,
    ...subjectLines(brief),
  ];
}

function timingFields({ goodMonths, goodYears, hardMonths, hardYears }: Timing): string[] {
  return Object.entries({ good: [...goodMonths, ...goodYears], hard: [...hardMonths, ...hardYears] })
    .filter(([, times]) => times.length > 0)
    .map(([tone, times]) => `${tone} times: ${times.join(', ')}`);
}

export function findingLines(groups: FindingGroup[], { facts, locale, today }: ReplyBrief): string[] {
  const quoteNames = nameQuoter(
    facts?.kind === 'compatibility' ? facts.people.map(({ name }) => name) : [],
    today,
  );
  let number = 0;
  return groups.flatMap(({ about, findings }) => [
    `## ${about}`,
    ...findings.map(({ label, tone, text, timing }, rank) =>
      [
        `[F${++number}] ${label[locale]}`,
        tone,
        quoteNames(text[locale]),
        ...(timing && rank < TIMED_FINDINGS ? timingFields(timing) : []),
      ].join(' | '),
    ),
  ]);
}
