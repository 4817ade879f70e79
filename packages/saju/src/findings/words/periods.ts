import type { Luck } from '../../chart/luck';
import { TEN_GOD_NAMES, pillarName, withParticle } from '../../terms';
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

const VERDICTS: Record<Tone, Localized> = {
  good: {
    ko: '사주와 잘 맞는 흐름이라 한 걸음 더 내디뎌 볼 만해요.',
    en: 'and it suits your chart, so a bolder step is well placed.',
  },
  mixed: {
    ko: '순풍도 맞바람도 세지 않아 내 속도대로 가면 돼요.',
    en: 'and it neither pushes nor holds you back, so set your own pace.',
  },
  hard: {
    ko: '평소보다 힘이 더 드는 흐름이라 여유를 두면 좋아요.',
    en: 'and it asks more effort than usual, so leave yourself some room.',
  },
};

function periodText(subject: Localized, { tenGods }: Luck, tone: Tone): Localized {
  const god = TEN_GOD_NAMES[tenGods.stem];
  const theme = THEMES[tenGods.stem];
  return {
    ko: `${subject.ko}에는 ${withParticle(god.ko, '이/가')} 들어와요. ${theme.ko} 때인데, ${VERDICTS[tone].ko}`,
    en: `${subject.en} brings your ${god.en} sign. It is a time for ${theme.en}, ${VERDICTS[tone].en}`,
  };
}

export function cycleSubject(cycle: LuckCycle): Localized {
  const { ko, en } = pillarName(cycle);
  const [from, to] = [cycle.startYear, cycle.startYear + 9];
  return {
    ko: `${from}년부터 ${to}년까지 이어지는 ${ko} 대운`,
    en: `Your ${en} luck cycle, from ${from} to ${to},`,
  };
}

export function wordCycle(cycle: LuckCycle, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarName(cycle);
  return {
    label: { ko: `${ko} 대운`, en: `${en} decade` },
    text: periodText(cycleSubject(cycle), luck, tone),
  };
}

export function wordFirstCycle(cycle: LuckCycle, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarName(cycle);
  const subject = {
    ko: `앞으로 ${cycle.startYear}년에 시작될 첫 대운인 ${ko} 대운`,
    en: `Your first luck cycle, the ${en}, will begin in ${cycle.startYear} and`,
  };
  return { label: { ko: '첫 대운', en: 'First luck cycle' }, text: periodText(subject, luck, tone) };
}

export function wordYear(year: number, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarName(luck.pillar);
  const subject = {
    ko: `${year}년 입춘부터 이듬해 입춘까지인 ${ko}년`,
    en: `The ${en} year, from February ${year} to early the next February,`,
  };
  return {
    label: { ko: `${year} ${ko}년`, en: `${year}, ${en} year` },
    text: periodText(subject, luck, tone),
  };
}

export function wordMonth(month: number, luck: Luck, tone: Tone): Wording {
  const { ko, en } = pillarName(luck.pillar);
  const name = MONTH_NAMES[month - 1];
  const subject = {
    ko: `${month}월 초에 시작하는 ${ko}월`,
    en: `The ${en} month, which starts in early ${name},`,
  };
  return {
    label: { ko: `${month}월 ${ko}월`, en: `${name}, ${en} month` },
    text: periodText(subject, luck, tone),
  };
}
