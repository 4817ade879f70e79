import type { Luck } from '../../chart/luck';
import { TEN_GOD_NAMES, pillarLabel, withParticle } from '../../terms';
import type { Localized, LuckCycle, TenGod, Tone } from '../../types';
import type { Wording } from '../draft';

const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

const THEMES: Record<TenGod, Localized> = {
  friend: { ko: '내 뜻을 세우고 동료를 얻는', en: 'standing on your own feet and finding allies' },
  rival: { ko: '겨루고 나눌 일이 많아지는', en: 'competing and sharing' },
  eatingGod: { ko: '좋아하는 일을 키워 가는', en: 'growing what you love doing' },
  hurtingOfficer: { ko: '틀을 깨고 목소리를 내는', en: 'speaking up and trying new ways' },
  indirectWealth: { ko: '활동 무대가 넓어지는', en: 'widening your field' },
  directWealth: { ko: '살림과 실속을 다지는', en: 'putting daily life on a firm footing' },
  indirectOfficer: { ko: '큰 과제를 맡아 단단해지는', en: 'taking on big challenges' },
  directOfficer: { ko: '자리와 신뢰를 쌓는', en: 'building standing and trust' },
  indirectResource: { ko: '한 가지를 깊이 파고드는', en: 'going deep into one thing' },
  directResource: { ko: '배우고 도움을 받는', en: 'learning and accepting help' },
};

const CYCLE_VERDICTS: Record<Tone, Localized> = {
  good: {
    ko: '사주와 잘 맞는 흐름이라 긴 계획을 펼쳐 볼 만해요.',
    en: 'and it suits your chart well enough for long plans.',
  },
  mixed: {
    ko: '순풍도 맞바람도 세지 않아 내가 하기 나름이에요.',
    en: 'and with neither tailwind nor headwind, it is what you make of it.',
  },
  hard: {
    ko: '오르막처럼 더디어도 그만큼 실력이 남는 흐름이에요.',
    en: 'and like any climb it is slower going but leaves you stronger.',
  },
};

const YEAR_VERDICTS: Record<Tone, Localized> = {
  good: {
    ko: '사주와 잘 맞는 해라 한 걸음 더 내디뎌 볼 만해요.',
    en: 'and it suits your chart, so you can afford a bolder step.',
  },
  mixed: {
    ko: '크게 치우치지 않는 해라 내 속도대로 가면 돼요.',
    en: 'and it neither pushes nor holds you back, so set your own pace.',
  },
  hard: {
    ko: '평소보다 힘이 더 드는 해라 서두르지 않고 한 걸음씩 가는 편이 좋아요.',
    en: 'though it asks more effort than usual, so take it a step at a time.',
  },
};

const MONTH_VERDICTS: Record<Tone, Localized> = {
  good: {
    ko: '흐름이 순해서 미뤄 둔 일을 꺼내기 좋아요.',
    en: 'and things come easily, so pick up what you have put off.',
  },
  mixed: {
    ko: '큰 굴곡 없이 무난하게 흘러가는 달이에요.',
    en: 'with no great ups or downs.',
  },
  hard: {
    ko: '조금 빡빡한 달이라 일정에 여유를 두면 좋아요.',
    en: 'though things may feel tight, so leave some room in your plans.',
  },
};

/** The stem's god sets the theme, and the branch's is named beside it. */
function periodText(subject: Localized, { tenGods }: Luck, verdict: Localized): Localized {
  const [stem, branch] = [TEN_GOD_NAMES[tenGods.stem], TEN_GOD_NAMES[tenGods.branch]];
  const gods =
    stem === branch
      ? { ko: stem.ko, en: `${stem.en} sign` }
      : { ko: `${withParticle(stem.ko, '와/과')} ${branch.ko}`, en: `${stem.en} and ${branch.en} signs` };
  const theme = THEMES[tenGods.stem];
  return {
    ko: `${subject.ko}에는 ${withParticle(gods.ko, '이/가')} 들어와요. ${theme.ko} 때인데, ${verdict.ko}`,
    en: `${subject.en} brings your ${gods.en}. It is a time for ${theme.en}, ${verdict.en}`,
  };
}

export function cycleSubject(cycle: LuckCycle): Localized {
  const { ko, en } = pillarLabel(cycle);
  const [from, to] = [cycle.startYear, cycle.startYear + 9];
  return {
    ko: `${from}년부터 ${to}년까지 이어지는 ${ko} 대운`,
    en: `Your ${en} luck cycle, from ${from} to ${to},`,
  };
}

export function wordCycle(cycle: LuckCycle, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarLabel(cycle);
  return {
    label: { ko: `${ko} 대운`, en: `${en} decade` },
    text: periodText(cycleSubject(cycle), luck, CYCLE_VERDICTS[tone]),
  };
}

export function wordFirstCycle(cycle: LuckCycle, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarLabel(cycle);
  const subject = {
    ko: `${cycle.startYear}년에 시작될 첫 대운인 ${ko} 대운`,
    en: `Your first luck cycle, the ${en}, will begin in ${cycle.startYear} and`,
  };
  return {
    label: { ko: '첫 대운', en: 'First luck cycle' },
    text: periodText(subject, luck, CYCLE_VERDICTS[tone]),
  };
}

export function wordYear(year: number, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarLabel(luck.pillar);
  const subject = {
    ko: `${year}년 입춘부터 이듬해 입춘까지인 ${ko}년`,
    en: `The ${en} year, from February ${year} to early the next February,`,
  };
  return {
    label: { ko: `${year} ${ko}년`, en: `${year}, ${en} year` },
    text: periodText(subject, luck, YEAR_VERDICTS[tone]),
  };
}

export function wordMonth(month: number, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarLabel(luck.pillar);
  const name = MONTH_NAMES[month - 1];
  const subject = {
    ko: `${month}월 초에 시작하는 ${ko}월`,
    en: `The ${en} month, which starts in early ${name},`,
  };
  return {
    label: { ko: `${month}월 ${ko}월`, en: `${name}, ${en} month` },
    text: periodText(subject, luck, MONTH_VERDICTS[tone]),
  };
}
