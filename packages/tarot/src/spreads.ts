import type { Spread, SpreadPosition } from './types';

export const SPREAD_SIZE: Spread['positions']['length'] = 3;

function position(ko: [name: string, asks: string], en: [name: string, asks: string]): SpreadPosition {
  return { name: { ko: ko[0], en: en[0] }, asks: { ko: ko[1], en: en[1] } };
}

const NOW = position(
  ['지금 상황', '지금 나는 어디에 서 있을까'],
  ['Where you are', 'How do things stand now?'],
);
const OBSTACLE = position(
  ['걸림돌', '무엇이 길을 막고 있을까'],
  ['In the way', 'What is holding things back?'],
);
const ADVICE = position(['조언', '지금 무엇을 하면 좋을까'], ['Advice', 'What would help most now?']);

export const SPREADS = [
  {
    id: 'flow',
    name: { ko: '흐름을 보는 세 장', en: 'How it unfolds' },
    positions: [
      position(['지나온 길', '무엇이 여기까지 이끌었을까'], ['Past', 'What led here?']),
      position(['지금', '지금 무슨 일이 일어나고 있을까'], ['Present', 'What is happening now?']),
      position(['다가올 흐름', '이대로라면 어디로 향할까'], ['Ahead', 'Where is this heading?']),
    ],
  },
  {
    id: 'guidance',
    name: { ko: '길을 찾는 세 장', en: 'Finding a way' },
    positions: [NOW, OBSTACLE, ADVICE],
  },
  {
    id: 'heart',
    name: { ko: '마음을 살피는 세 장', en: 'A matter of the heart' },
    positions: [
      position(
        ['지금의 마음', '내 마음은 무엇을 바라고 있을까'],
        ['Your heart', 'What do you really want here?'],
      ),
      OBSTACLE,
      ADVICE,
    ],
  },
  {
    id: 'relationship',
    name: { ko: '두 사람을 보는 세 장', en: 'The two of you' },
    positions: [
      position(['나의 마음', '나는 이 관계를 어떻게 대하고 있을까'], ['You', 'What do you bring to this?']),
      position(['상대의 마음', '상대는 어떤 마음에 가까울까'], ['Them', 'Where might they stand?']),
      position(['둘의 앞날', '두 사람은 어디로 향할까'], ['Together', 'Where are you two heading?']),
    ],
  },
  {
    id: 'choice',
    name: { ko: '갈림길의 세 장', en: 'At the crossroads' },
    positions: [
      position(
        ['첫 번째 길', '먼저 말한 쪽을 고르면 어떨까'],
        ['First path', 'What if you take the first option?'],
      ),
      position(['두 번째 길', '다른 쪽을 고르면 어떨까'], ['Second path', 'What if you take the other?']),
      position(['선택의 열쇠', '무엇을 기준으로 삼으면 좋을까'], ['The key', 'What should decide it?']),
    ],
  },
  {
    id: 'timing',
    name: { ko: '때를 읽는 세 장', en: 'The right moment' },
    positions: [
      NOW,
      position(
        ['먼저 필요한 것', '그 전에 무엇이 갖춰져야 할까'],
        ['What comes first', 'What has to be in place?'],
      ),
      position(
        ['때가 온 신호', '때가 온 것을 어떻게 알 수 있을까'],
        ['The sign', 'How will you know it is time?'],
      ),
    ],
  },
  {
    id: 'work',
    name: { ko: '일과 배움의 세 장', en: 'Work and study' },
    positions: [
      position(['나의 강점', '무엇을 믿고 나아가면 될까'], ['Your strength', 'What can you rely on?']),
      position(['넘어야 할 산', '어떤 고비가 기다리고 있을까'], ['The challenge', 'What will test you?']),
      position(['다음 한 걸음', '무엇부터 하면 좋을까'], ['Next step', 'What should you do first?']),
    ],
  },
  {
    id: 'money',
    name: { ko: '재물을 보는 세 장', en: 'Money matters' },
    positions: [
      position(
        ['돈의 흐름', '지금 돈은 어떻게 흐르고 있을까'],
        ['The current', 'How is money moving for you?'],
      ),
      position(['조심할 점', '어디에서 새기 쉬울까'], ['Take care', 'Where could it slip away?']),
      position(['기회', '무엇을 키워 가면 좋을까'], ['Opportunity', 'What is worth growing?']),
    ],
  },
] as const satisfies readonly Spread[];

export type SpreadId = (typeof SPREADS)[number]['id'];

export function spreadById(id: string): Spread {
  const spread = SPREADS.find((candidate) => candidate.id === id);
  if (!spread) throw new RangeError(`No tarot spread has the id ${id}`);
  return spread;
}
