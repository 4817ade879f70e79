import type { Localized, Position, RelationKind } from '../../types';

/** What each character stands for between two people. */
export const MEANINGS: Record<Position, Record<'stem' | 'branch', Localized>> = {
  year: { stem: { ko: '가치관', en: 'values' }, branch: { ko: '바탕 정서', en: 'roots' } },
  month: {
    stem: { ko: '일하는 방식', en: 'work styles' },
    branch: { ko: '활동 리듬', en: 'rhythms' },
  },
  day: { stem: { ko: '마음', en: 'instincts' }, branch: { ko: '생활 습관', en: 'home habits' } },
  hour: { stem: { ko: '꿈', en: 'hopes' }, branch: { ko: '미래 계획', en: 'plans' } },
};

/** `verb` follows two of MEANINGS, and `advice` says what to make of it. */
export const LINK_WORDS: Record<RelationKind, { verb: Localized; advice: Localized }> = {
  stemCombination: {
    verb: { ko: '자석처럼 서로를 끌어당겨요', en: 'align' },
    advice: {
      ko: '길게 설명하지 않아도 마음이 같은 쪽으로 기울어요.',
      en: 'You lean the same way without much explaining.',
    },
  },
  stemClash: {
    verb: { ko: '팽팽하게 맞서요', en: 'strike sparks' },
    advice: {
      ko: '누가 옳은지 가리기보다 서로 못 본 쪽을 알려 준다고 생각해 보세요.',
      en: 'Each of you sees the side that the other misses, so neither has to win.',
    },
  },
  sixCombination: {
    verb: { ko: '꼭 맞물려요', en: 'fit together' },
    advice: {
      ko: '함께 보내는 평범한 시간이 그대로 정이 돼요.',
      en: 'Ordinary time together is what deepens this bond.',
    },
  },
  trine: {
    verb: { ko: '한 팀을 이뤄요', en: 'make a team' },
    advice: { ko: '함께 이루고 싶은 일을 크게 잡아도 좋아요.', en: 'You can afford to aim high together.' },
  },
  halfTrine: {
    verb: { ko: '같은 방향을 바라봐요', en: 'pull together' },
    advice: { ko: '함께 세운 목표가 있을 때 더 가까워져요.', en: 'A shared goal brings you closer still.' },
  },
  seasonal: {
    verb: { ko: '한 계절처럼 닮았어요', en: 'share a season' },
    advice: { ko: '오래 알던 사이처럼 편안해요.', en: 'It feels as though you have long known each other.' },
  },
  clash: {
    verb: { ko: '정반대에 가까워요', en: 'are opposites' },
    advice: {
      ko: '똑같이 맞추려 하기보다 각자의 영역을 정해 두면 차이가 활력이 돼요.',
      en: 'Give each other some ground of your own, and the difference becomes energy.',
    },
  },
  punishment: {
    verb: { ko: '가까울수록 서로를 건드려요', en: 'chafe' },
    advice: {
      ko: '고쳐 주고 싶은 마음이 들 때는 지적 대신 부탁으로 말해 보세요.',
      en: 'When you want to correct each other, make it a request.',
    },
  },
  harm: {
    verb: { ko: '가끔 살짝 어긋나요', en: 'don’t always match' },
    advice: {
      ko: '서운함은 작을 때 말하면 금방 풀려요.',
      en: 'A small hurt clears quickly if you mention it early.',
    },
  },
  break: {
    verb: { ko: '박자가 조금 달라요', en: 'are a little out of step' },
    advice: {
      ko: '정한 일이 바뀔 때 미리 알려 주기만 해도 충분해요.',
      en: 'A word of warning when plans change is all it takes.',
    },
  },
};
