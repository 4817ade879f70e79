import type { GodGroup } from '../../terms';
import type { Element, Localized, RelationKind, Star, Stem, Strength, TenGod } from '../../types';

/** These speak of rhythm, strain and rest. None names an illness or an organ, or says what to take or do. */
export const HEADLINES: Record<Element, Localized> = {
  wood: { ko: '숲길에서 되찾는 숨', en: 'Breath regained on a forest path' },
  fire: { ko: '볕을 쬐면 살아나는 기운', en: 'Energy that wakes in the sun' },
  earth: { ko: '고른 땅을 딛는 고른 걸음', en: 'An even step on level ground' },
  metal: { ko: '비울수록 맑아지는 가을 하늘', en: 'A sky that clears as it empties' },
  water: { ko: '고요히 다시 차오르는 우물', en: 'A well that quietly refills' },
};

export const CLIMATES: Record<Element, Localized> = {
  wood: {
    ko: '뻗어 나가는 계절의 리듬을 타고나서, 의욕이 몸보다 앞서 달리곤 해요.',
    en: 'You carry the rhythm of the growing season, and your eagerness can run ahead of your body.',
  },
  fire: {
    ko: '달아오르는 계절의 리듬을 타고나서, 한창 신이 날 때는 피곤한 줄도 모르곤 해요.',
    en: 'You carry the rhythm of the hot season, and may not notice tiredness while you are having fun.',
  },
  earth: {
    ko: '환절기의 리듬을 타고나서, 생활이 바뀔 때 적응할 시간이 있으면 한결 편해요.',
    en: 'You carry the rhythm of a turning season, and feel better with time to adjust when life changes.',
  },
  metal: {
    ko: '거두어들이는 계절의 리듬을 타고나서, 하루를 매듭지어야 비로소 긴장이 풀려요.',
    en: 'You carry the rhythm of the harvest, and unwind only once the day is wrapped up.',
  },
  water: {
    ko: '웅크리는 계절의 리듬을 타고나서, 몸에 시동이 걸리기까지 시간이 조금 걸려요.',
    en: 'You carry the rhythm of the resting season, and take a little while to warm up.',
  },
};

export const PLENTIES: Record<Element, Localized> = {
  wood: {
    ko: '전통적으로 목 기운이 많으면 힘이 잔뜩 들어간 채 지내기 쉽다고 봐요.',
    en: 'Tradition links plenty of Wood with going about tightly wound.',
  },
  fire: {
    ko: '전통적으로 화 기운이 많으면 들뜬 마음이 밤까지 이어지기 쉽다고 봐요.',
    en: 'Tradition links plenty of Fire with excitement that lasts into the night.',
  },
  earth: {
    ko: '전통적으로 토 기운이 많으면 한자리에 오래 머물며 곱씹기 쉽다고 봐요.',
    en: 'Tradition links plenty of Earth with staying put and mulling things over.',
  },
  metal: {
    ko: '전통적으로 금 기운이 많으면 스스로를 엄하게 다그치기 쉽다고 봐요.',
    en: 'Tradition links plenty of Metal with being strict with yourself.',
  },
  water: {
    ko: '전통적으로 수 기운이 많으면 밤늦도록 생각에 잠기기 쉽다고 봐요.',
    en: 'Tradition links plenty of Water with thinking late into the night.',
  },
};

export const LACKS: Record<Element, Localized> = {
  wood: {
    ko: '기지개를 켜는 기운이 적은 셈이라, 바쁠 때 몸을 펴는 일부터 잊기 쉬워요.',
    en: 'Wood is the energy of stretching, which is the first thing that you forget when busy.',
  },
  fire: {
    ko: '신바람을 내는 기운이 적은 셈이라, 바쁠 때 웃고 노는 일부터 잊기 쉬워요.',
    en: 'Fire is the energy of play, which is the first thing that you forget when busy.',
  },
  earth: {
    ko: '일상을 고르게 잡아 주는 기운이 적은 셈이라, 바쁠 때 끼니때부터 잊기 쉬워요.',
    en: 'Earth is the energy of routine, so mealtimes are the first thing that you forget when busy.',
  },
  metal: {
    ko: '맺고 끊는 기운이 적은 셈이라, 바쁠 때 ‘오늘은 여기까지’를 잊기 쉬워요.',
    en: 'Metal is the energy of stopping, so when busy you forget to call it a day.',
  },
  water: {
    ko: '쉬어 가는 기운이 적은 셈이라, 바쁠 때 쉬는 시간부터 줄이기 쉬워요.',
    en: 'Water is the energy of rest, which is the first thing that you cut when busy.',
  },
};

export const SIGNALS: Record<Stem, Localized> = {
  甲: {
    ko: '힘들어도 굽히지 않는 편이라, 조급해지는 때가 쉬어 갈 신호예요.',
    en: 'You don’t bend when things are hard, so impatience is your cue for a break.',
  },
  乙: {
    ko: '주변에 맞추느라 지치는 편이라, 거절이 어려워지는 때가 쉬어 갈 신호예요.',
    en: 'Fitting in tires you, so finding it hard to say no is your cue for a break.',
  },
  丙: {
    ko: '밖에서 기운을 다 쓰는 편이라, 웃음이 줄어드는 때가 쉬어 갈 신호예요.',
    en: 'You spend it all in company, so laughing less is your cue for a break.',
  },
  丁: {
    ko: '속으로 애를 태우는 편이라, 작은 말이 오래 남는 때가 쉬어 갈 신호예요.',
    en: 'You burn inwardly, so a small remark that lingers is your cue for a break.',
  },
  戊: {
    ko: '묵묵히 참는 편이라, 만사가 귀찮아지는 때가 쉬어 갈 신호예요.',
    en: 'You endure in silence, so when everything feels a chore it is your cue for a break.',
  },
  己: {
    ko: '남부터 챙기는 편이라, 잔걱정이 늘어나는 때가 쉬어 갈 신호예요.',
    en: 'You look after others first, so a crop of small worries is your cue for a break.',
  },
  庚: {
    ko: '끝을 볼 때까지 밀어붙이는 편이라, 말투가 퉁명스러워지는 때가 쉬어 갈 신호예요.',
    en: 'You push on to the end, so turning curt is your cue for a break.',
  },
  辛: {
    ko: '감각이 섬세한 편이라, 사소한 것이 거슬리는 때가 쉬어 갈 신호예요.',
    en: 'Your senses are fine, so being irked by trifles is your cue for a break.',
  },
  壬: {
    ko: '흐름을 타면 밤낮을 잊는 편이라, 집중이 흩어지는 때가 쉬어 갈 신호예요.',
    en: 'In full flow you forget day and night, so scattered attention is your cue for a break.',
  },
  癸: {
    ko: '남의 감정까지 받아 안는 편이라, 혼자 있고 싶어지는 때가 쉬어 갈 신호예요.',
    en: 'You soak up others’ feelings, so wanting to be alone is your cue for a break.',
  },
};

export const STAMINA: Record<Strength, Localized> = {
  veryWeak: {
    ko: '몸이 약하다는 뜻은 아니고, 일정 사이에 여백이 넉넉할 때 컨디션이 좋은 유형이에요.',
    en: 'That says nothing about your body: you are the kind who feels best with plenty of room between plans.',
  },
  weak: {
    ko: '몸이 약하다는 뜻은 아니고, 몰아서 쉬기보다 틈틈이 쉴 때 컨디션이 좋은 유형이에요.',
    en: 'That says nothing about your body: you are the kind who feels best with short, frequent rests.',
  },
  balanced: {
    ko: '쓰는 힘과 채우는 힘이 비슷해서, 평소 리듬을 지킬 때 컨디션이 좋아요.',
    en: 'You spend and restore about evenly, and feel best when your usual rhythm holds.',
  },
  strong: {
    ko: '쓸 기운이 넉넉해서, 알맞게 쓰고 난 날이 오히려 개운해요.',
    en: 'You have energy to spare, so you feel fresher on days when you have used some.',
  },
  veryStrong: {
    ko: '버티는 힘을 믿고 피로를 늦게 알아차리기 쉬운 유형이에요.',
    en: 'You trust your endurance so much that you can be late to notice fatigue.',
  },
};

export const RESTS: Record<Element, Localized> = {
  wood: {
    ko: '나무가 있는 길을 걷거나 식물을 돌보는 시간이 좋은 쉼이 돼요.',
    en: 'A walk among trees or time with plants is your kind of rest.',
  },
  fire: {
    ko: '햇볕 드는 자리와 웃음 나는 만남이 좋은 쉼이 돼요.',
    en: 'A sunny spot and cheerful company are your kind of rest.',
  },
  earth: {
    ko: '늘 같은 시간의 느긋한 식사와 익숙한 공간이 좋은 쉼이 돼요.',
    en: 'An unhurried meal in a familiar place is your kind of rest.',
  },
  metal: {
    ko: '맑은 공기와 말끔히 정돈된 방이 좋은 쉼이 돼요.',
    en: 'Fresh air and a tidy room are your kind of rest.',
  },
  water: {
    ko: '물가의 산책과 조용한 밤이 좋은 쉼이 돼요.',
    en: 'A stroll by water and a quiet night are your kind of rest.',
  },
};

export const STRAINS: Record<GodGroup, Localized> = {
  peers: {
    ko: '피로는 주로 지기 싫어서 무리할 때 쌓여요.',
    en: 'Your tiredness mostly comes from overdoing it so as not to lose.',
  },
  output: {
    ko: '피로는 주로 말과 생각을 쉼 없이 쏟아낼 때 쌓여요.',
    en: 'Your tiredness mostly comes from pouring out words and ideas without a pause.',
  },
  money: {
    ko: '피로는 주로 여러 일을 한꺼번에 챙길 때 쌓여요.',
    en: 'Your tiredness mostly comes from minding too many things at once.',
  },
  officers: {
    ko: '피로는 주로 기대에 어긋나지 않으려 긴장할 때 쌓여요.',
    en: 'Your tiredness mostly comes from bracing to meet expectations.',
  },
  resources: {
    ko: '피로는 주로 몸은 가만히 있고 머리만 바쁠 때 쌓여요.',
    en: 'Your tiredness mostly comes from a busy head in a still body.',
  },
};

export const RHYTHMS: Partial<Record<RelationKind, Localized>> = {
  sixCombination: {
    ko: '마음 맞는 사람과 보내는 시간이 회복을 도와줘요.',
    en: 'Time with someone congenial helps you recharge.',
  },
  trine: {
    ko: '한번 리듬을 타면 좋은 습관이 서로를 끌어 줘요.',
    en: 'Once you find a rhythm, one good habit pulls the next along.',
  },
  seasonal: {
    ko: '생활이 한쪽으로 쏠리기 쉬워서, 가끔의 딴짓이 균형을 잡아 줘요.',
    en: 'Life easily tilts one way, and an occasional diversion restores the balance.',
  },
  clash: {
    ko: '생활 리듬이 자주 바뀌기 쉬워서, 변하지 않는 습관 하나가 닻이 돼요.',
    en: 'Your routine is often shaken up, so one unchanging habit serves as an anchor.',
  },
  punishment: {
    ko: '쉬는 일조차 잘하려 들기 쉬워서, 대충 보내는 하루가 오히려 힘이 돼요.',
    en: 'You try to excel even at resting, so a lazy day does you good.',
  },
};

export const STARS: Partial<Record<Star, Localized>> = {
  travellingHorse: {
    ko: '오가는 일이 많은 만큼, 이동한 다음 날의 여유가 소중해요.',
    en: 'You are often on the move, which makes a slow day after a journey precious.',
  },
  canopy: { ko: '혼자 조용히 보내는 시간에 마음이 충전돼요.', en: 'Quiet time alone recharges you.' },
  blade: {
    ko: '한계까지 가 보려는 기질이 있어서, 조금 남기고 멈춘 날이 더 개운해요.',
    en: 'You like to test your limits, and feel better on days when you stop with a little left.',
  },
  whiteTiger: {
    ko: '몰입하면 시간을 잊는 만큼, 끝난 뒤의 쉼이 소중해요.',
    en: 'You lose track of time when absorbed, which makes the rest afterwards precious.',
  },
};

export const HABITS: Record<TenGod, Localized> = {
  friend: {
    ko: '좋은 습관은 스스로 정한 것일 때 오래가요.',
    en: 'A good habit lasts when you chose it yourself.',
  },
  rival: {
    ko: '좋은 습관은 함께 겨룰 친구가 있을 때 오래가요.',
    en: 'A good habit lasts when you have a friend to compete with.',
  },
  eatingGod: {
    ko: '좋은 습관은 그 자체로 즐거울 때 오래가요.',
    en: 'A good habit lasts when it is a pleasure in itself.',
  },
  hurtingOfficer: {
    ko: '좋은 습관은 질리지 않게 바꿔 가며 할 때 오래가요.',
    en: 'A good habit lasts when you vary it before it bores you.',
  },
  indirectWealth: {
    ko: '좋은 습관은 사람들과 어울리는 놀이가 될 때 오래가요.',
    en: 'A good habit lasts when it doubles as a social outing.',
  },
  directWealth: {
    ko: '좋은 습관은 기록이 쌓이는 게 보일 때 오래가요.',
    en: 'A good habit lasts when you can watch the record grow.',
  },
  indirectOfficer: {
    ko: '좋은 습관은 도전할 목표가 있을 때 오래가요.',
    en: 'A good habit lasts when there is a challenge to aim at.',
  },
  directOfficer: {
    ko: '좋은 습관은 시간표에 들어가 있을 때 오래가요.',
    en: 'A good habit lasts when it has a place in the timetable.',
  },
  indirectResource: {
    ko: '좋은 습관은 왜 좋은지 납득했을 때 오래가요.',
    en: 'A good habit lasts once you understand why it works.',
  },
  directResource: {
    ko: '좋은 습관은 믿을 만한 사람에게 배웠을 때 오래가요.',
    en: 'A good habit lasts when you learned it from someone you trust.',
  },
};
