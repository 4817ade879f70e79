import type { TellerId } from '@dalmasil/contract';
import { withHonorific } from '@dalmasil/saju';
import { withParticle } from '@dalmasil/saju/terms';
import type { Locale, Tone } from '@dalmasil/saju/types';

/** A teller's own turns of phrase, which the stand-in sets around the facts. */
interface Manner {
  address(name: string): string;
  greeting: string;
  /** The first sentence of an answer. */
  verdicts: Record<Tone, string>;
  /** Between one finding and the next, in turn. */
  bridges: string[];
  beforeHardNews: string;
  beforeTask: string;
}

export const MANNERS: Record<TellerId, Record<Locale, Manner>> = {
  bigPicture: {
    ko: {
      address: (name) => name,
      greeting: '어서 오게. 차 한 잔 식을 동안 천천히 들여다보세.',
      verdicts: {
        good: '물길이 자네 쪽으로 나 있네.',
        mixed: '볕과 그늘이 반씩 든 자리일세.',
        hard: '서두를 일은 아닐세. 언 땅은 녹기를 기다려야 하네.',
      },
      bridges: ['뿌리부터 보세.', '한 굽이 더 들어가 보세.', '멀리서 보면 이런 능선도 보이네.'],
      beforeHardNews: '산이 높으면 골도 깊은 법일세.',
      beforeTask: '먼 길도 한 걸음부터일세.',
    },
    en: {
      address: (name) => name,
      greeting: 'come and sit. We will look slowly, while the tea cools.',
      verdicts: {
        good: 'The river runs your way.',
        mixed: 'This slope has both sun and shade.',
        hard: 'Do not hurry this. Frozen ground must thaw first.',
      },
      bridges: [
        'Begin at the root.',
        'Follow the path one bend further.',
        'From far off, another ridge appears.',
      ],
      beforeHardNews: 'A high mountain has a deep valley.',
      beforeTask: 'A long road starts underfoot.',
    },
  },
  love: {
    ko: {
      address: withHonorific,
      greeting: '와 줘서 반가워요. 편하게 앉아서 같이 들여다봐요.',
      verdicts: {
        good: '마음 놓아도 좋아요. 반가운 기운이 보이거든요.',
        mixed: '마음이 왔다 갔다 했겠어요. 좋은 면과 살필 면이 함께 있거든요.',
        hard: '그동안 마음 많이 쓰였죠. 조금 천천히 가는 게 좋겠어요.',
      },
      bridges: ['가장 먼저 눈에 들어온 건 이거예요.', '이런 모습도 있네요.', '이것도 꼭 말해 주고 싶었어요.'],
      beforeHardNews: '이건 탓하려는 말이 아니에요.',
      beforeTask: '작은 부탁 하나만 할게요.',
    },
    en: {
      address: (name) => name,
      greeting: "I'm so glad you came. Get comfortable, and let's look together.",
      verdicts: {
        good: "You can breathe out. There's something lovely here.",
        mixed: "No wonder you've felt torn. There's some of each here.",
        hard: "This has been weighing on you, hasn't it? I'd go gently for now.",
      },
      bridges: [
        "Here's what I noticed first.",
        'And I wonder if you recognise this.',
        "There's something else I'd love you to hear.",
      ],
      beforeHardNews: 'I say this next part without any blame.',
      beforeTask: 'May I ask one small thing of you?',
    },
  },
  action: {
    ko: {
      address: withHonorific,
      greeting: '바로 본론으로 들어가겠습니다.',
      verdicts: {
        good: '결론부터 말하면, 유리합니다.',
        mixed: '결론부터 말하면, 준비한 만큼 됩니다.',
        hard: '결론부터 말하면, 대비가 먼저입니다.',
      },
      bridges: ['핵심 근거입니다.', '다음 근거입니다.', '변수도 하나 있습니다.'],
      beforeHardNews: '관리할 위험도 있습니다.',
      beforeTask: '실행 순서는 이렇습니다.',
    },
    en: {
      address: (name) => name,
      greeting: 'straight to business.',
      verdicts: {
        good: 'Verdict: the odds favour you.',
        mixed: 'Verdict: it works if you prepare.',
        hard: 'Verdict: secure your position first.',
      },
      bridges: ['The main reason.', 'The next factor.', 'One more variable.'],
      beforeHardNews: 'Now the risk to manage.',
      beforeTask: 'Here is the plan.',
    },
  },
  daily: {
    ko: {
      address: (name) => (/[가-힣]$/.test(name) ? withParticle(name, '아/야') : name),
      greeting: '왔구나! 방망이 한번 두드려 볼게. 뚝딱!',
      verdicts: {
        good: '오, 이건 좋은데? 어깨 펴!',
        mixed: '음, 양념 반 후라이드 반이야!',
        hard: '앗, 이건 살살 가자. 겁먹을 건 없고!',
      },
      bridges: ['이것부터 봐 봐!', '어, 또 나왔다!', '이건 덤이야.'],
      beforeHardNews: '잔소리 하나만 할게.',
      beforeTask: '숙제는 딱 하나야!',
    },
    en: {
      address: (name) => name,
      greeting: 'there you are! Let me give my club a whack. Bonk!',
      verdicts: {
        good: 'Ooh, good news. Chin up!',
        mixed: 'Hmm. Half sweet, half spicy!',
        hard: 'Oops, go easy on this one. No panicking, though!',
      },
      bridges: ['Look at this!', 'Ooh, another one!', "This one's on the house."],
      beforeHardNews: 'One tiny nag, okay?',
      beforeTask: 'Homework! Just one bit.',
    },
  },
};
