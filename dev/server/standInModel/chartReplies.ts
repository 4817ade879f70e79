import { withHonorific } from '@dalmasil/saju';
import { withParticle } from '@dalmasil/saju/terms';
import type { Localized } from '@dalmasil/saju/types';
import { MANNERS } from './manners';
import { closing, greeting, is, spoken, timesSaid, toldFindings, toldTiming } from './phrases';
import type { PromptFinding, Reading } from './readPrompt';

const ASKS_WHEN = /언제|시기|몇 ?[월년시]|타이밍|\bwhen\b|\b(?:which|what|best) (?:month|year|time|day)/i;
const ASKS_OF_NOW = /올해|내년|요즘|이번 달|대운|this (?:year|month)|next year|these days|luck cycle/i;
export const ASKS_OF_RISK =
  /조심|주의|약점|단점|다[퉜투툼]|싸[우웠움]|watch|warn|careful|risk|weak|quarrel|fight|argu/i;

/** Lines of the fact sheet that people ask about outright. */
const CHART_FACTS: [asked: RegExp, label: string, name: Localized][] = [
  [/일간|day master/i, 'Day master', { ko: '일간', en: 'day master' }],
  [/[년연월일시]주(?!일)|기둥|pillar/i, 'Pillars', { ko: '사주', en: 'chart' }],
  [/오행|element/i, 'Elements', { ko: '오행', en: 'element count' }],
  [/대운|luck cycle/i, 'Current luck cycle', { ko: '지금 대운', en: 'current luck cycle' }],
];

function toldFact(label: string, name: Localized, { facts, names, locale, tellerId }: Reading): string {
  return facts(label)
    .map((line, person) => {
      const value = line.replace(/\)[^,]*/g, ')');
      const owner = names.length > 1 ? names[person] : null;
      const isPolite = tellerId === 'love' || tellerId === 'action';
      return {
        ko: `${owner ? `${isPolite ? withHonorific(owner) : owner}의 ` : ''}${withParticle(name.ko, '은/는')} ${is(value)}.`,
        en: `${owner ? `${owner}'s` : 'Your'} ${name.en} is ${value}.`,
      }[locale];
    })
    .join(' ');
}

function headline({ facts, locale }: Reading): string {
  const [line] = facts('Headline');
  const [score] = facts('Score').map((value) => Number.parseInt(value));
  const [date] = facts('Fortune for').map((value) => spoken(value.split(',')[0], locale));
  const scored = {
    ko: `${date ?? '두 사람의 궁합'} 점수는 **${score}점**이에요. `,
    en: `${date ?? 'Your match'} scores **${score}** out of 100. `,
  };
  const summed = { ko: `한 줄로 줄이면 이래요. **${line}**`, en: `In one line: **${line}**` };
  return (score === undefined ? '' : scored[locale]) + summed[locale];
}

function threePillarsNote({ facts, locale }: Reading): string | null {
  const note = {
    ko: '태어난 시간을 모르는 사주는 시주 없이 세 기둥으로 읽어요.',
    en: 'Where the birth time is unknown, there is no hour pillar, so I read three.',
  };
  return facts('Hour pillar').length > 0 ? note[locale] : null;
}

function bestTimes({ facts, locale }: Reading): string {
  const times = timesSaid(facts('Best times')[0].split(', '), locale);
  return {
    ko: `중요한 일은 **${times}**에 잡아 보세요.`,
    en: `For anything important, choose **${times}**.`,
  }[locale];
}

function fortuneOpening(reading: Reading): string[] {
  const { facts, findings, locale } = reading;
  const [colour, direction] = ['Lucky colour', 'Lucky direction'].map((label) =>
    facts(label)[0].toLowerCase(),
  );
  const charms = {
    ko: `행운의 색은 ${colour}, 방향은 ${is(direction)}.`,
    en: `Your lucky colour is ${colour}, and your direction is ${direction}.`,
  };
  return [
    ...toldFindings(findings.filter(({ about }) => about === 'fortune').slice(0, 3), reading),
    `${facts('Advice')[0]} ${bestTimes(reading)} ${charms[locale]}`,
  ];
}

export function chartOpening(reading: Reading): (string | null)[] {
  const { findings } = reading;
  const about = findings[0]?.about;
  const main = findings.filter((finding) => finding.about === about).slice(0, 4);
  const now = findings.filter((finding) => finding.about === 'the present time').slice(0, 2);
  const body =
    reading.facts('Fortune for').length > 0
      ? fortuneOpening(reading)
      : [
          threePillarsNote(reading),
          ...toldFindings(main, reading),
          now.map(({ text, tag }) => `${text} ${tag}`).join(' '),
          toldTiming(main, reading),
        ];
  return [greeting(reading), headline(reading), ...body, closing(about, reading)];
}

/** The prompt lists the findings on the question's topic first. Among them, those not told yet lead. */
function findingsToAnswer(question: string, { findings, saidBefore }: Reading): PromptFinding[] {
  const named = findings.filter(({ label }) => question.includes(label));
  const isOnTopic = !['the person', 'fortune'].includes(findings[0]?.about);
  const about = ASKS_OF_NOW.test(question) && !isOnTopic ? 'the present time' : findings[0]?.about;
  const rank = ({ tone, text }: PromptFinding): number =>
    (ASKS_OF_RISK.test(question) && tone === 'good' ? 2 : 0) + Number(saidBefore.includes(text.slice(0, 16)));
  const others = findings.filter((finding) => finding.about === about).toSorted((a, b) => rank(a) - rank(b));
  return [...new Set([...named, ...others])].slice(0, 2);
}

function firstSentence(question: string, findings: PromptFinding[], reading: Reading): string {
  const { tellerId, locale, facts } = reading;
  if (ASKS_WHEN.test(question)) {
    const noDates = { ko: '이 풀이에는 날짜가 나오지 않아요.', en: 'This reading gives no dates.' };
    const isOfTheFortune = findings[0]?.about === 'fortune' && facts('Best times').length > 0;
    return isOfTheFortune
      ? bestTimes(reading)
      : (toldTiming([...findings, ...reading.findings], reading) ?? noDates[locale]);
  }
  const lacksTheHour = /시주|hour pillar/i.test(question) && threePillarsNote(reading);
  if (lacksTheHour) return lacksTheHour;
  const asked = CHART_FACTS.filter(([words]) => words.test(question)).map(([, label, name]) =>
    toldFact(label, name, reading),
  );
  return asked.join(' ') || MANNERS[tellerId][locale].verdicts[findings[0]?.tone ?? 'mixed'];
}

export function chartAnswer(question: string, reading: Reading): string[] {
  const findings = findingsToAnswer(question, reading);
  return [
    firstSentence(question, findings, reading),
    ...toldFindings(findings, reading),
    closing(findings[0]?.about, reading),
  ];
}
