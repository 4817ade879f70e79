import { cleanText, type Facts } from '@dalmasil/contract';
import type { Locale, Topic } from '@dalmasil/saju/types';
import type { ReplyBrief } from './brief';
import { topicsOf } from './topics';

const COUNT = 3;
const LONGEST = 120;
const DECORATION = /^[\s:*_"“-]+|[\s*_"”\]】]+$|\*\*/g;

const OUR_QUESTIONS: Record<Facts['kind'] | Topic | 'any', Record<Locale, string[]>> = {
  saju: {
    ko: [
      '올해 제 운의 흐름은 어떤가요?',
      '저한테는 어떤 직업이 잘 맞나요?',
      '좋은 인연은 언제 오나요?',
      '재물운은 언제 좋아지나요?',
      '체력은 어떻게 관리하면 좋을까요?',
    ],
    en: [
      'What does this year hold for me?',
      'What kind of work suits me?',
      'When is a good time for love?',
      'When does my money luck improve?',
      'How can I look after my energy?',
    ],
  },
  wealth: {
    ko: [
      '재물운은 언제 좋아지나요?',
      '돈이 새기 쉬운 때는 언제인가요?',
      '저는 어떤 방식으로 돈을 모아야 할까요?',
    ],
    en: [
      'When does my money luck improve?',
      'When should I watch my spending?',
      'What way of saving suits me?',
    ],
  },
  love: {
    ko: ['좋은 인연은 언제 오나요?', '저는 어떤 사람과 연애하면 편할까요?', '연애할 때 조심할 점은 뭔가요?'],
    en: [
      'When is a good time for love?',
      'What kind of partner suits me?',
      'What should I watch for in a relationship?',
    ],
  },
  career: {
    ko: ['이직하기 좋은 때는 언제인가요?', '저한테는 어떤 직업이 잘 맞나요?', '직장에서 조심할 점은 뭔가요?'],
    en: [
      'When is a good time to change jobs?',
      'What kind of work suits me?',
      'What should I watch for at work?',
    ],
  },
  health: {
    ko: [
      '특히 몸을 아껴야 할 때는 언제인가요?',
      '체력은 어떻게 관리하면 좋을까요?',
      '스트레스는 어떻게 푸는 게 좋을까요?',
    ],
    en: [
      'When should I take extra rest?',
      'How can I look after my energy?',
      'How do I best shake off stress?',
    ],
  },
  study: {
    ko: [
      '시험 보기 좋은 때는 언제인가요?',
      '저한테 맞는 공부법은 뭔가요?',
      '공부가 안될 때는 어떻게 하면 좋을까요?',
    ],
    en: [
      'When is a good time to sit an exam?',
      'What way of studying suits me?',
      'What helps when I cannot focus on studying?',
    ],
  },
  compatibility: {
    ko: [
      '우리가 가장 잘 맞는 점은 뭔가요?',
      '우리가 조심할 점은 뭔가요?',
      '다퉜을 때는 어떻게 풀면 좋을까요?',
      '서로 무엇을 채워 줄 수 있나요?',
    ],
    en: [
      'Where do we fit best?',
      'What should we watch out for?',
      'How should we make up after a quarrel?',
      'What does each of us bring the other?',
    ],
  },
  tarot: {
    ko: [
      '세 장 중 가장 중요한 카드는 뭔가요?',
      '카드가 조심하라고 하는 건 뭔가요?',
      '두 번째 카드를 더 설명해 주세요.',
    ],
    en: [
      'Which of the three cards matters most?',
      'What do the cards warn me about?',
      'Can you say more about the second card?',
    ],
  },
  face: {
    ko: [
      '제 얼굴에서 가장 복 있는 곳은 어디인가요?',
      '관상으로 본 재물운은 어떤가요?',
      '좋은 인상을 살리려면 어떻게 할까요?',
    ],
    en: [
      'Which is my luckiest feature?',
      'What does my face say about money?',
      'How can I make the most of my expression?',
    ],
  },
  fortune: {
    ko: ['중요한 일은 언제 하면 좋을까요?', '특히 조심할 점은 뭔가요?', '왜 이런 점수가 나왔나요?'],
    en: [
      'When is the best time for something important?',
      'What should I watch out for?',
      'Why did I get this score?',
    ],
  },
  any: {
    ko: [
      '지금 당장 할 수 있는 일 하나는 뭔가요?',
      '조금 더 쉽게 설명해 주세요.',
      '제가 놓치고 있는 건 뭘까요?',
    ],
    en: [
      'What is one thing I can do right now?',
      'Can you put that more simply?',
      'What might I be missing?',
    ],
  },
};

/** Always three: the model's own, then ours for the subject, with those already asked last. */
export function completeSuggestions(given: string[], brief: ReplyBrief): string[] {
  const { facts, history, question, locale } = brief;
  const hasChart = facts !== null && 'chart' in facts;
  const subjects = [...(hasChart ? topicsOf(brief) : []), facts?.kind ?? 'any', 'any'] as const;
  const candidates = [
    ...given.filter(({ length }) => length <= LONGEST).map((line) => cleanText(line).replace(DECORATION, '')),
    ...subjects.flatMap((subject) => OUR_QUESTIONS[subject][locale]),
  ].filter((candidate) => /\p{L}/u.test(candidate));

  const asked = new Set([...history, question].map((turn) => turn?.text));
  const fresh = candidates.filter((candidate) => !asked.has(candidate));
  return [...new Set([...fresh, ...candidates])].slice(0, COUNT);
}
