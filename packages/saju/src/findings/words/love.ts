import type { GodGroup } from '../../terms';
import type { Element, Localized, RelationKind, Star, Stem, Strength, TenGod } from '../../types';

export const HEADLINES: Record<Stem, Localized> = {
  甲: { ko: '한자리에서 그늘이 되어 주는 사랑', en: 'Love that stands still and gives shade' },
  乙: { ko: '담쟁이처럼 곁을 감싸는 사랑', en: 'Love that winds close like ivy' },
  丙: { ko: '한낮의 해처럼 숨김없는 사랑', en: 'Love as open as the noon sun' },
  丁: { ko: '한 사람을 오래 비추는 등불', en: 'A lantern kept lit for one person' },
  戊: { ko: '언제 돌아봐도 그 자리인 산', en: 'A mountain that is always there' },
  己: { ko: '날마다 물을 주어 가꾸는 사랑', en: 'Love watered a little every day' },
  庚: { ko: '말보다 묵직한 바위 같은 약속', en: 'A promise as solid as rock' },
  辛: { ko: '알아보는 이에게만 빛나는 보석', en: 'A jewel for the one who notices' },
  壬: { ko: '무엇이든 품어 주는 바다 같은 사랑', en: 'Love with room for everything, like the sea' },
  癸: { ko: '가랑비처럼 젖어 드는 사랑', en: 'Love that soaks in like fine rain' },
};

export const HOMES: Record<TenGod, Localized> = {
  friend: {
    ko: '함께 살 때는 친구처럼 대등한 사이가 가장 편해요.',
    en: 'In a shared life, you are most at ease as equals and friends.',
  },
  rival: {
    ko: '함께 살 때는 서로 자극이 되는 사이라, 이기고 지는 일만 내려놓으면 최고의 한 팀이에요.',
    en: 'In a shared life you spur each other on, and make a fine team once nobody keeps score.',
  },
  eatingGod: {
    ko: '함께 맛있는 것을 먹고 챙겨 주는 일상에서 행복을 느껴요.',
    en: 'Happiness at home is good meals and looking after each other.',
  },
  hurtingOfficer: {
    ko: '함께 살 때는 대화가 통해야 하고, 솔직한 말에 칭찬을 곁들이면 더 가까워져요.',
    en: 'At home you need real conversation, and grow closer when frankness comes with praise.',
  },
  indirectWealth: {
    ko: '함께 놀러 다니고 새 일을 벌이는 활기찬 생활을 바라요.',
    en: 'You want a lively life together, full of outings and new schemes.',
  },
  directWealth: {
    ko: '함께 계획을 세우고 살림을 늘려 가는 데서 사랑을 느껴요.',
    en: 'You feel love in making plans and building a household together.',
  },
  indirectOfficer: {
    ko: '함께 고비를 넘을수록 깊어지는 사이라, 집에서만큼은 긴장을 풀 틈이 필요해요.',
    en: 'Your bond deepens with each hardship shared, and home needs to be where you can lower your guard.',
  },
  directOfficer: {
    ko: '함께 살 때는 예의와 약속이 지켜져야 마음이 놓여요.',
    en: 'In a shared life, courtesy and kept promises put you at ease.',
  },
  indirectResource: {
    ko: '함께 살아도 혼자만의 방이 필요하고, 그걸 알아주는 사람과 오래가요.',
    en: 'Even together you need a room of your own, and last with someone who understands that.',
  },
  directResource: {
    ko: '함께 살 때는 내 편이 되어 다독여 주는 포근함을 바라요.',
    en: 'At home you want the warmth of someone who is simply on your side.',
  },
};

export const PARTNERS = {
  directOfficer: {
    ko: '반듯하고 말과 행동이 같은 사람에게 먼저 끌려요.',
    en: 'You are drawn first to upright people whose deeds match their words.',
  },
  indirectOfficer: {
    ko: '결단력 있고 존재감이 뚜렷한 사람에게 먼저 끌려요.',
    en: 'You are drawn first to decisive people with real presence.',
  },
  directWealth: {
    ko: '성실하고 생활 감각이 야무진 사람에게 먼저 끌려요.',
    en: 'You are drawn first to sincere people with their feet on the ground.',
  },
  indirectWealth: {
    ko: '밝고 활동적이며 함께 있으면 재미있는 사람에게 먼저 끌려요.',
    en: 'You are drawn first to bright, active people who are fun to be with.',
  },
  hidden: {
    ko: '인연의 별이 숨어 있는 셈이라, 알고 지내던 사람이 뒤늦게 눈에 들어오곤 해요.',
    en: 'These stand for a partner, so love often turns out to be someone you already knew.',
  },
  absent: {
    ko: '인연의 별이 없다고 인연이 없는 것은 아니고, 정해 둔 이상형보다 만나는 때가 더 중요해요.',
    en: 'These stand for a partner, so for you love is more about the right time than any fixed type.',
  },
  void: {
    ko: '인연에 거는 기대가 커지기 쉬워서, 상대를 있는 그대로 볼 때 마음이 채워져요.',
    en: 'Your hopes of a partner can run high, and are met when you see the person as they are.',
  },
};

export const AFFECTION: Record<Stem, Localized> = {
  甲: {
    ko: '좋아하면 돌려 말하지 않고, 앞장서 지켜 주는 것으로 마음을 보여요.',
    en: 'You don’t hint: you show love by stepping forward and protecting.',
  },
  乙: {
    ko: '상대의 결에 맞춰 주고 곁을 지키는 것으로 마음을 보여요.',
    en: 'You show love by tuning in to someone and staying close.',
  },
  丙: {
    ko: '좋아하는 마음을 숨기지 못하고 아낌없이 표현해요.',
    en: 'You can’t hide it when you like someone, and you say so generously.',
  },
  丁: {
    ko: '작은 것까지 기억해 챙겨 주는 것으로 마음을 보여요.',
    en: 'You show love by remembering the smallest things.',
  },
  戊: {
    ko: '표현은 적어도 한결같이 그 자리에 있어 주는 것으로 마음을 보여요.',
    en: 'You say little, and show love by always being there.',
  },
  己: {
    ko: '밥은 먹었는지 묻는 살뜰함으로 마음을 보여요.',
    en: 'You show love by asking whether they have eaten.',
  },
  庚: {
    ko: '달콤한 말보다 문제를 해결해 주는 행동으로 마음을 보여요.',
    en: 'You show love by fixing the problem more than by sweet words.',
  },
  辛: {
    ko: '마음을 여는 데는 신중하지만, 연 뒤에는 누구보다 섬세하게 아껴요.',
    en: 'You open up with care, and then love more attentively than anyone.',
  },
  壬: {
    ko: '상대를 바꾸려 하지 않고 넉넉히 받아 주는 것으로 마음을 보여요.',
    en: 'You show love by accepting someone whole, without trying to change them.',
  },
  癸: {
    ko: '상대의 기분을 먼저 알아채고 가만히 들어 주는 것으로 마음을 보여요.',
    en: 'You show love by noticing a mood first and quietly listening.',
  },
};

export const PALACE_RELATIONS: Partial<Record<RelationKind, Localized>> = {
  sixCombination: {
    ko: '배우자 자리가 합으로 묶여 있어, 한번 정이 들면 쉽게 놓지 않아요.',
    en: 'Your partner’s seat is held close, so once attached you don’t easily let go.',
  },
  trine: {
    ko: '배우자 자리가 큰 합에 들어 있어, 같은 목표를 가진 사람과 깊어져요.',
    en: 'Your partner’s seat is part of it, so love deepens around a shared goal.',
  },
  halfTrine: {
    ko: '배우자 자리가 합에 걸쳐 있어, 무언가를 함께하다가 정이 들곤 해요.',
    en: 'Your partner’s seat is part of it, so affection tends to grow from doing things together.',
  },
  seasonal: {
    ko: '배우자 자리가 한 계절에 속해 있어, 가족이나 친구와 잘 어우러지는 사람이 편해요.',
    en: 'Your partner’s seat is part of it, so you are happiest with someone who fits in with family and friends.',
  },
  clash: {
    ko: '배우자 자리가 움직이는 모양이라, 이사나 일의 변화를 미리 의논할수록 사이가 단단해져요.',
    en: 'That keeps your partner’s seat in motion, so talking over moves and changes early makes you stronger.',
  },
  punishment: {
    ko: '가까울수록 고쳐 주고 싶어지니, 그냥 두는 것도 애정이 돼요.',
    en: 'The closer someone is, the more you want to improve them, so letting things be is also love.',
  },
  harm: {
    ko: '가까운 사이의 작은 오해는 짐작 대신 물어보면 금방 풀려요.',
    en: 'Small misunderstandings with a partner clear quickly when you ask instead of guessing.',
  },
  break: {
    ko: '둘의 약속을 때때로 새로 맞춰 보면 사이가 더 편해져요.',
    en: 'Things go more smoothly when the two of you renew your agreements now and then.',
  },
};

export const STARS: Partial<Record<Star, Localized>> = {
  peachBlossom: {
    ko: '먼저 다가오는 사람이 많은 편이라, 고르는 눈이 곧 연애운이에요.',
    en: 'People tend to come to you, so your luck in love lies in how you choose.',
  },
  travellingHorse: {
    ko: '여행지나 낯선 모임처럼 생활 반경 밖에서 인연이 닿기 쉬워요.',
    en: 'You are likely to meet people outside your usual round, on journeys or among strangers.',
  },
  canopy: {
    ko: '취향과 속 깊은 이야기를 나눌 수 있을 때 마음이 열려요.',
    en: 'Your heart opens over shared tastes and deep talk.',
  },
  noble: {
    ko: '믿을 만한 사람의 소개가 좋은 인연으로 이어지곤 해요.',
    en: 'An introduction from someone you trust often leads somewhere good.',
  },
};

export const DECADES: Record<GodGroup, Localized> = {
  peers: {
    ko: '관계 속에서도 나다움을 지키는 일이 이 10년의 주제예요.',
    en: 'The theme of these ten years is staying yourself within a relationship.',
  },
  output: {
    ko: '마음을 표현하고 싶은 욕구가 커지는 10년이에요.',
    en: 'In these ten years, the wish to show what you feel grows stronger.',
  },
  money: {
    ko: '만남의 폭이 넓어지고 관계의 현실적인 면을 보게 되는 10년이에요.',
    en: 'In these ten years your circle widens, and you see love’s practical side.',
  },
  officers: {
    ko: '관계에 이름을 붙이고 책임지는 일을 생각하게 되는 10년이에요.',
    en: 'In these ten years, your thoughts turn to making a relationship official and committing to it.',
  },
  resources: {
    ko: '설렘보다 이해받는 느낌이 소중해지는 10년이에요.',
    en: 'In these ten years, being understood comes to matter more than butterflies.',
  },
};

export const MATCHES: Record<Element, Localized> = {
  wood: {
    ko: '함께 자라자고 북돋아 주는 사람 곁에서 마음이 편안해져요.',
    en: 'You are at your best beside someone who encourages you to grow.',
  },
  fire: {
    ko: '잘 웃고 따뜻하게 표현하는 사람 곁에서 마음이 편안해져요.',
    en: 'You are at your best beside someone who laughs easily and shows warmth.',
  },
  earth: {
    ko: '기복 없이 한결같은 사람 곁에서 마음이 편안해져요.',
    en: 'You are at your best beside someone steady and unchanging.',
  },
  metal: {
    ko: '맺고 끊음이 분명한 사람 곁에서 마음이 편안해져요.',
    en: 'You are at your best beside someone whose yes and no are clear.',
  },
  water: {
    ko: '재촉하지 않고 들어 주는 사람 곁에서 마음이 편안해져요.',
    en: 'You are at your best beside someone who listens without hurrying you.',
  },
};

export const GIVE_AND_TAKE: Record<Strength, Localized> = {
  veryWeak: {
    ko: '상대의 영향을 크게 받는 만큼, 나를 아껴 주는지가 가장 중요한 기준이에요.',
    en: 'A partner affects you deeply, so the test that matters most is whether they treasure you.',
  },
  weak: {
    ko: '상대를 먼저 살피는 만큼, 내가 바라는 것도 말할 때 균형이 맞아요.',
    en: 'You look to the other person first, so things balance when you say what you want too.',
  },
  balanced: {
    ko: '기대는 일과 받쳐 주는 일을 고르게 주고받을 수 있어요.',
    en: 'You can lean and be leaned on in equal measure.',
  },
  strong: {
    ko: '관계를 이끄는 힘이 있는 만큼, 가끔 상대에게 맡기면 더 가까워져요.',
    en: 'You tend to steer, and grow closer when you sometimes hand over the wheel.',
  },
  veryStrong: {
    ko: '내 방식이 뚜렷한 만큼, 상대의 속도를 묻는 한마디가 큰 힘을 내요.',
    en: 'Your own way is so clear that simply asking about their pace works wonders.',
  },
};
