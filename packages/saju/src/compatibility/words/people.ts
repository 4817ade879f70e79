import type { Element, Localized, TenGod } from '../../types';
import type { Flow } from '../couple';

/** What one person is to the other, by the ten god of their day master. */
export const ROLES: Record<TenGod, Localized> = {
  friend: { ko: '말하지 않아도 통하는 친구 같은 사람', en: 'a friend who needs nothing explained' },
  rival: { ko: '더 잘하고 싶게 만드는 맞수 같은 사람', en: 'a match who makes it worth trying harder' },
  eatingGod: {
    ko: '자꾸 챙겨 주고 싶고 함께 있으면 느긋해지는 사람',
    en: 'someone easy to be with and a joy to look after',
  },
  hurtingOfficer: {
    ko: '숨어 있던 말과 끼를 꺼내 주는 사람',
    en: 'someone who draws out a bolder, more talkative side',
  },
  indirectWealth: { ko: '함께 새로운 곳에 가 보고 싶어지는 사람', en: 'an invitation to go somewhere new' },
  directWealth: { ko: '오래 아끼며 지키고 싶은 사람', en: 'someone to treasure and plan a life around' },
  indirectOfficer: {
    ko: '조금 긴장되지만 그만큼 성장하게 하는 사람',
    en: 'a challenge that is a little daunting and worth rising to',
  },
  directOfficer: { ko: '믿음직하고 중심을 잡아 주는 사람', en: 'a steady presence to rely on' },
  indirectResource: { ko: '남들이 모르는 속을 알아봐 주는 사람', en: 'someone who notices what others miss' },
  directResource: { ko: '지칠 때 기대어 쉴 수 있는 사람', en: 'a safe place to rest' },
};

/** What an element adds to a life that was short of it. */
export const GIFTS: Record<Element, Localized> = {
  wood: {
    ko: '혼자서는 미루던 일도 함께라면 시작하게 돼요.',
    en: 'Plans that stall alone get started together.',
  },
  fire: {
    ko: '함께 있으면 표정이 밝아지고 마음을 더 잘 드러내게 돼요.',
    en: 'Together, the mood lifts and feelings are easier to show.',
  },
  earth: { ko: '흔들리던 마음도 함께 있으면 자리를 잡아요.', en: 'A restless mind settles in this company.' },
  metal: {
    ko: '망설이던 일도 함께 이야기하면 정리가 돼요.',
    en: 'Hard choices become clear once you talk them over.',
  },
  water: {
    ko: '조급하던 마음이 함께 있으면 한 박자 느긋해져요.',
    en: 'Together, hurry gives way to a calmer pace.',
  },
};

/** For two spouse palaces that neither combine nor clash. */
export const HOME_FLOWS: Record<Flow, { label: Localized; text: Localized }> = {
  same: {
    label: { ko: '닮은 배우자궁', en: 'Alike at home' },
    text: {
      ko: '같은 오행이에요. 쉬는 방식이 닮아 편하니, 가끔 새로운 일을 함께 해 보세요.',
      en: 'unwind in the same way. That is restful, so add something new now and then.',
    },
  },
  feeds: {
    label: { ko: '배우자궁 상생', en: 'Easy at home' },
    text: {
      ko: '서로 살려 주는 오행이에요. 일상에서 자연스럽게 서로를 챙겨요.',
      en: 'have home habits that feed each other, so everyday care comes naturally.',
    },
  },
  controls: {
    label: { ko: '서로 다른 배우자궁', en: 'Different at home' },
    text: {
      ko: '결이 다른 오행이에요. 크게 부딪치지는 않으니 생활 규칙 몇 가지만 함께 정해 두세요.',
      en: 'keep house differently, though without a real clash. A few agreed habits are enough.',
    },
  },
};

/** For when one person's day pillar carries the other's star. */
export const STAR_BONDS = {
  noble: {
    ko: '어려울 때 가장 먼저 힘이 되어 주는 인연이에요.',
    en: 'This is the person who turns up when things are hard.',
  },
  peachBlossom: {
    ko: '이유 없이 자꾸 눈길이 가는 인연이에요.',
    en: 'This is the person who keeps catching the eye.',
  },
} satisfies Record<string, Localized>;

/** What to watch for when two charts together lean toward one element. */
export const EXCESSES: Record<Element, Localized> = {
  wood: {
    ko: '시작은 빠르니 마무리를 누가 맡을지 정해 두세요.',
    en: 'You start things easily, so agree on who will finish them.',
  },
  fire: {
    ko: '금방 뜨거워지니 다툴 때는 잠깐 쉬었다 이야기하세요.',
    en: 'Things heat up fast, so take a break before you argue on.',
  },
  earth: {
    ko: '든든한 대신 익숙함에 머물기 쉬우니 가끔 낯선 곳에 가 보세요.',
    en: 'You are steady but can settle into a rut, so go somewhere new now and then.',
  },
  metal: {
    ko: '기준이 분명한 만큼 칭찬을 일부러 더 건네 보세요.',
    en: 'Your standards are high, so make a point of praising each other.',
  },
  water: {
    ko: '생각이 깊어 속으로 삼키기 쉬우니 말로 꺼내 보세요.',
    en: 'You both may keep things in, so say them out loud.',
  },
};
