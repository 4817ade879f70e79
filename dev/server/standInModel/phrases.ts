import { withParticle } from '@dalmasil/saju/terms';
import type { Locale, Localized } from '@dalmasil/saju/types';
import { MANNERS } from './manners';
import type { PromptFinding, Reading } from './readPrompt';

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;

/** One thing to do, by what the reply was about. */
const TASKS: Record<string, Localized> = {
  wealth: {
    ko: '지난 한 달의 지출을 훑어보고, 새는 곳 하나를 찾아보세요.',
    en: "Go through last month's spending and find one leak.",
  },
  love: {
    ko: '지금 떠오른 사람에게 먼저 안부를 건네 보세요.',
    en: 'Send a word to the person who just came to mind.',
  },
  career: {
    ko: '최근에 해낸 일 세 가지를 적어 두세요.',
    en: 'Write down three things that you have done well lately.',
  },
  health: { ko: '잠드는 시간을 30분만 앞당겨 보세요.', en: 'Move your bedtime half an hour earlier.' },
  study: {
    ko: '가장 미뤄 둔 공부를 25분만 해 보세요.',
    en: 'Give 25 minutes to the subject that you keep putting off.',
  },
  compatibility: {
    ko: '서로에게 고마웠던 일을 하나씩 말해 보세요.',
    en: 'Tell each other one thing that you are grateful for.',
  },
};
const ANY_TASK: Localized = {
  ko: '마음에 남은 한 줄을 적어 두고, 그대로 한 번만 해 보세요.',
  en: 'Write down the line that stayed with you, and act on it once.',
};

/** YYYY, YYYY-MM or YYYY-MM-DD, as it is said. Anything else, such as hours, stays as it is. */
export function spoken(time: string, locale: Locale): string {
  if (!/^\d{4}[\d-]*$/.test(time)) return time;
  const fields = [
    { year: 'numeric' },
    { year: 'numeric', month: 'long' },
    { month: 'long', day: 'numeric' },
  ] as const;
  return new Date(time).toLocaleDateString(locale, {
    ...fields[time.split('-').length - 1],
    timeZone: 'UTC',
  });
}

/** The first three, with a year that they share said once. Whole years are named only for want of months. */
export function timesSaid(times: string[], locale: Locale): string {
  const said = times
    .filter(({ length }) => length > 4 || times[0].length === 4)
    .slice(0, 3)
    .map((time) => spoken(time, locale));
  return locale === 'ko'
    ? said.join(', ').replace(/(\d{4}년) (?<=\1 \d.*\1 )/g, '')
    : new Intl.ListFormat('en-GB').format(said).replace(/ (\d{4})(?=(?:,| and) [A-Z]\w+ \1)/g, '');
}

export function is(noun: string): string {
  return withParticle(noun, '이에요/예요');
}

export function greeting({ tellerId, locale, names }: Reading): string {
  const manner = MANNERS[tellerId][locale];
  const line = [...names.map(manner.address), manner.greeting].join(', ');
  return names.length > 0 ? line : line[0].toUpperCase() + line.slice(1);
}

export function toldFindings(findings: PromptFinding[], { tellerId, locale }: Reading): string[] {
  const { bridges, beforeHardNews } = MANNERS[tellerId][locale];
  const firstHard = findings.find(({ tone }, index) => tone === 'hard' && index > 0);
  return findings.map((finding, index) => {
    const bridge = finding === firstHard ? beforeHardNews : (bridges[index] ?? '');
    return `${bridge} ${finding.text} ${finding.tag}`.trim();
  });
}

export function toldTiming(findings: PromptFinding[], { locale }: Reading): string | null {
  const timed = findings.find(({ goodTimes }) => goodTimes.length > 0);
  if (!timed) return null;
  const [good, hard] = [timed.goodTimes, timed.hardTimes].map((times) => timesSaid(times, locale));
  const best = {
    ko: `흐름이 좋은 때는 **${good}**${is(good).slice(good.length)}.`,
    en: `Your best times are **${good}**.`,
  };
  const worst = { ko: ` ${hard}에는 한 박자 쉬어 가세요.`, en: ` Ease off in ${hard}.` };
  return `${best[locale]} ${timed.tag}${hard && worst[locale]}`;
}

/** One thing to do. The strategist makes a dated plan of it. */
export function closing(about: string | undefined, { tellerId, locale, facts }: Reading): string {
  const { beforeTask } = MANNERS[tellerId][locale];
  const task = (TASKS[about ?? ''] ?? ANY_TASK)[locale];
  if (tellerId !== 'action') return `${beforeTask} ${task}`;

  const today = Date.parse(facts('Today in Korea')[0].slice(0, 10));
  const [first, second] = [1, 3].map((weeks) =>
    spoken(new Date(today + weeks * WEEK_MS).toISOString().slice(0, 10), locale),
  );
  return {
    ko: `${beforeTask}\n\n1. **${first}까지** ${task}\n2. **${second}에** 달라진 점을 확인하고 다음 한 가지를 정하세요.`,
    en: `${beforeTask}\n\n1. **By ${first}:** ${task}\n2. **On ${second}:** Check what changed, and pick the next step.`,
  }[locale];
}
