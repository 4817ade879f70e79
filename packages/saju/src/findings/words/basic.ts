import type { Element, LifeStage, Localized, RelationKind, Star, Stem, Strength, TenGod } from '../../types';

export const TEMPERAMENTS: Record<Stem, Localized> = {
  甲: {
    ko: '방향이 서면 곧게 밀고 나가고, 무언가를 처음 시작할 때 가장 생기가 돌아요.',
    en: 'You grow straight toward a goal, and are most alive when starting something.',
  },
  乙: {
    ko: '부드러워 보여도 끈질겨서, 길이 막히면 돌아서라도 끝내 닿아요.',
    en: 'You look soft and are tenacious: when a way is blocked, you find one around.',
  },
  丙: {
    ko: '마음이 얼굴에 그대로 드러나고, 있는 자리를 환하게 만드는 힘이 있어요.',
    en: 'Your feelings show on your face, and you brighten whatever room you are in.',
  },
  丁: {
    ko: '가까운 사람을 세심하게 비추고, 한번 붙은 열정은 조용히 오래 타요.',
    en: 'You warm the people nearest you, and a passion once lit burns quietly for years.',
  },
  戊: {
    ko: '쉽게 들뜨지 않고 품이 넓어서, 사람들이 믿고 의지해요.',
    en: 'You are slow to be rattled and have room for everyone, so people lean on you.',
  },
  己: {
    ko: '사람이든 일이든 차근차근 돌봐서 끝내 열매를 맺게 해요.',
    en: 'You tend people and projects patiently until they bear fruit.',
  },
  庚: {
    ko: '옳고 그름이 분명하고 의리가 있어서, 한번 정하면 끝까지 가요.',
    en: 'You are loyal and clear about right and wrong, and you see a decision through.',
  },
  辛: {
    ko: '작은 차이를 알아보는 눈이 있고, 스스로 세운 기준이 높아요.',
    en: 'You notice fine differences and hold yourself to a high standard.',
  },
  壬: {
    ko: '생각의 폭이 넓고, 낯선 사람과 새로운 일도 큰 물처럼 받아들여요.',
    en: 'You think broadly, and take in new people and ideas as a river takes in streams.',
  },
  癸: {
    ko: '말하지 않은 마음까지 읽어 내고, 조용히 스며들어 주변을 바꿔요.',
    en: 'You sense what goes unsaid, and change things by quietly soaking in.',
  },
};

export const CALLINGS: Record<TenGod, Localized> = {
  friend: {
    ko: '물려받은 것보다 내 손으로 일군 것에서 보람을 느껴요.',
    en: 'What you build yourself means more to you than anything handed down.',
  },
  rival: {
    ko: '겨룰 상대나 넘어야 할 고비가 있을 때 숨은 힘이 나와요.',
    en: 'A worthy opponent or a steep hill brings out your hidden strength.',
  },
  eatingGod: {
    ko: '좋아하는 일을 오래 갈고닦을수록 삶이 넉넉해져요.',
    en: 'Life grows richer the longer you polish something that you love.',
  },
  hurtingOfficer: {
    ko: '남들이 당연하게 여기는 것에서 더 나은 방법을 찾아낼 때 빛나요.',
    en: 'You shine when you find a better way to do what others take for granted.',
  },
  indirectWealth: {
    ko: '사람과 기회가 오가는 넓은 무대에서 실력이 살아나요.',
    en: 'You come into your own on a wide stage, where people and chances keep moving.',
  },
  directWealth: {
    ko: '하루하루 쌓은 것이 시간이 지나 가장 큰 자산이 돼요.',
    en: 'What you add day by day becomes, in time, your greatest asset.',
  },
  indirectOfficer: {
    ko: '어려운 책임이 주어질 때 오히려 더 빛나요.',
    en: 'You shine brightest when handed a hard responsibility.',
  },
  directOfficer: {
    ko: '약속을 지키며 얻은 평판이 다음 문을 열어 줘요.',
    en: 'The name that you earn by keeping your word opens the next door.',
  },
  indirectResource: {
    ko: '남들이 지나치는 분야를 깊이 파서 나만의 자리를 만들어요.',
    en: 'You make your place by digging deep where others walk past.',
  },
  directResource: {
    ko: '배운 것을 내 것으로 만들어 다시 나눌 때 길이 열려요.',
    en: 'Paths open when you master something and pass it on.',
  },
};

export const WAYS_OF_COPING: Record<Strength, Localized> = {
  veryWeak: {
    ko: '약하다는 뜻이 아니라 환경을 크게 탄다는 뜻이라, 어디서 누구와 함께하느냐가 무엇보다 중요해요.',
    en: 'That is responsiveness, not frailty: where you are and who is with you matter more than anything.',
  },
  weak: {
    ko: '혼자 다 짊어지기보다 믿을 사람과 나눌 때 더 멀리 가요.',
    en: 'You go further by sharing the load with people you trust than by carrying it all.',
  },
  balanced: {
    ko: '나설 때와 물러설 때를 고르게 오갈 수 있어서, 상황이 바뀌어도 중심을 빨리 찾아요.',
    en: 'You can lead or give way as needed, and soon find your footing when things change.',
  },
  strong: {
    ko: '스스로 버티는 힘이 넉넉해서, 그 힘을 쏟을 곳이 있을 때 마음이 편해요.',
    en: 'You have strength to spare, and feel best when it has somewhere to go.',
  },
  veryStrong: {
    ko: '밀고 가는 힘이 아주 커서, 다른 의견을 한 번 더 듣는 것만으로 결과가 좋아져요.',
    en: 'Your drive is so great that simply hearing one more opinion improves the result.',
  },
};

export const REMEDIES: Record<Element, Localized> = {
  wood: {
    ko: '새로 배우고 계획하고 무언가를 기르는 일이 막힌 흐름을 풀어 줘요.',
    en: 'Learning, planning and growing something get you moving when you are stuck.',
  },
  fire: {
    ko: '밝은 곳에서 사람을 만나고 마음을 표현하는 일이 막힌 흐름을 풀어 줘요.',
    en: 'Light, company and saying what you feel get you moving when you are stuck.',
  },
  earth: {
    ko: '일정한 생활 리듬과 오래 본 사람들이 든든한 발판이 돼요.',
    en: 'A regular rhythm and old friends give you firm ground to stand on.',
  },
  metal: {
    ko: '기준을 세우고 덜어 내고 매듭짓는 일이 막힌 흐름을 풀어 줘요.',
    en: 'Setting limits, clearing out and finishing things get you moving when you are stuck.',
  },
  water: {
    ko: '한 박자 쉬며 생각을 고르고 유연하게 돌아가는 여유가 길을 열어 줘요.',
    en: 'A pause to think and a readiness to go around open the way for you.',
  },
};

export const LACKS: Record<Element, Localized> = {
  wood: {
    ko: '목은 싹을 틔우는 기운이라, 새 일은 뚜렷한 계기가 있을 때 시작하는 편이에요.',
    en: 'Wood is the urge to sprout, so you tend to begin new things when there is a clear occasion.',
  },
  fire: {
    ko: '화는 드러내는 기운이라, 해낸 것에 비해 스스로를 덜 알리는 편이에요.',
    en: 'Fire is the urge to be seen, so you tend to advertise less than you achieve.',
  },
  earth: {
    ko: '토는 머무는 기운이라, 내 자리는 주어지기보다 직접 골라 만들어 가는 편이에요.',
    en: 'Earth is the urge to settle, so home is something that you choose and make, not something given.',
  },
  metal: {
    ko: '금은 끊어 내는 기운이라, 정든 일이나 사람을 정리하는 데 시간이 걸리는 편이에요.',
    en: 'Metal is the urge to cut, so letting go of things and people takes you a while.',
  },
  water: {
    ko: '수는 쉬어 가는 기운이라, 멈추는 시간은 일부러 내야 생기는 편이에요.',
    en: 'Water is the urge to rest, so pauses tend to happen only when you plan them.',
  },
};

export const PLENTIES: Record<Element, Localized> = {
  wood: {
    ko: '하고 싶은 일이 가지처럼 뻗어서, 몇 개만 골라 키울 때 더 크게 자라요.',
    en: 'Your plans branch out in every direction, and grow taller when you prune them to a few.',
  },
  fire: {
    ko: '마음에 불이 빨리 붙는 만큼, 열기를 나눠 쓰면 더 오래가요.',
    en: 'You catch light quickly, and last longer when you ration the heat.',
  },
  earth: {
    ko: '많은 것을 속에 담아 두는 만큼, 가끔 비워 내면 한결 가벼워져요.',
    en: 'You hold a great deal inside, and feel much lighter for emptying it now and then.',
  },
  metal: {
    ko: '기준이 또렷한 만큼, 말끝을 조금만 둥글리면 사람이 더 모여요.',
    en: 'Your standards are sharp, and people gather when you round the edges a little.',
  },
  water: {
    ko: '생각이 깊고 많은 만큼, 작게라도 움직이면 답이 빨리 보여요.',
    en: 'Your thoughts run deep and many, and answers come sooner when you take one small step.',
  },
};

export const INNER_SELVES: Record<LifeStage, Localized> = {
  birth: {
    ko: '갓 태어난 기운처럼 구김이 없어서 도와주려는 사람이 잘 따라요.',
    en: 'There is something fresh and open in you that makes people want to help.',
  },
  bath: {
    ko: '호기심과 멋을 아는 기운이라 새로운 경험에서 힘을 얻어요.',
    en: 'It is a curious, stylish energy that feeds on new experiences.',
  },
  youth: {
    ko: '막 어른이 된 기운이라 부딪쳐 보며 배우는 패기가 있어요.',
    en: 'It has the nerve of someone just come of age, who learns by trying.',
  },
  prime: {
    ko: '제 몫을 해내는 어른의 기운이라 속이 단단해요.',
    en: 'It is the energy of a capable adult, and gives you a solid core.',
  },
  peak: {
    ko: '가장 높이 오른 기운이라 내 삶의 결정은 내가 내려야 직성이 풀려요.',
    en: 'At this height, you need to be the one who decides about your own life.',
  },
  decline: {
    ko: '정상을 지나 본 기운이라 무리하지 않는 노련함이 있어요.',
    en: 'It has been over the summit, and knows how not to overreach.',
  },
  sickness: {
    ko: '아프다는 뜻이 아니라, 남의 사정을 잘 헤아리는 다정한 기운이에요.',
    en: 'It is a gentle energy, quick to feel what others are going through.',
  },
  death: {
    ko: '이름과 달리, 고요히 한 가지에 몰두하는 힘을 뜻해요.',
    en: 'It gives you the power to be quietly absorbed in one thing.',
  },
  tomb: {
    ko: '거두어 간직하는 기운이라 물건도 기억도 소중히 모아요.',
    en: 'It gathers and keeps, so you treasure both things and memories.',
  },
  severance: {
    ko: '끝과 시작이 맞닿은 기운이라 바닥에서도 새로 출발할 줄 알아요.',
    en: 'Here an end meets a beginning, so you know how to start afresh.',
  },
  conception: {
    ko: '막 맺힌 씨앗의 기운이라 마음속에 늘 새로운 꿈이 있어요.',
    en: 'Like a seed just set, you always carry a new dream inside.',
  },
  nurture: {
    ko: '품 안에서 자라는 기운이라 믿는 사람 곁에서 느긋하게 커 가요.',
    en: 'It grows in safe arms, so you flourish unhurried beside people you trust.',
  },
};

export const INTERPLAYS: Record<RelationKind, Localized> = {
  stemCombination: {
    ko: '서로 다른 생각을 하나로 엮는 재주가 있어요.',
    en: 'You have a knack for weaving different ideas into one.',
  },
  stemClash: {
    ko: '두 생각이 자주 겨루는 만큼, 따져 보고 내린 결론은 단단해요.',
    en: 'Two views often argue in your head, which makes your conclusions well tested.',
  },
  sixCombination: {
    ko: '한번 맺은 인연과 자리를 오래 지키는 힘이 돼요.',
    en: 'That helps you keep the ties and places that you have made.',
  },
  trine: {
    ko: '삶의 여러 영역이 한 목표로 모일 때 큰 힘을 내요.',
    en: 'When the parts of your life share one aim, the force is remarkable.',
  },
  halfTrine: {
    ko: '뜻이 맞는 사람이나 때를 만나면 일이 빠르게 커져요.',
    en: 'Things grow quickly once the right person or moment completes it.',
  },
  seasonal: {
    ko: '한 기운이 짙게 모여서 어디서든 색깔이 분명한 사람으로 기억돼요.',
    en: 'One energy runs so deep that people remember you as unmistakably yourself.',
  },
  clash: {
    ko: '환경이 바뀌는 고비가 오히려 성장의 계기가 되곤 해요.',
    en: 'Upheavals tend to be the very moments when you grow.',
  },
  punishment: {
    ko: '어긋난 것을 그냥 넘기지 못해서, 고치고 조율하는 일에 능해져요.',
    en: 'You can’t ignore what is out of line, and so become good at fixing it.',
  },
  harm: {
    ko: '작은 서운함은 쌓이기 전에 말로 풀면 금방 지나가요.',
    en: 'Small hurts pass quickly if you voice them before they pile up.',
  },
  break: {
    ko: '계획을 도중에 손보는 일이 잦고, 그러면서 완성도가 올라가요.',
    en: 'You often revise a plan midway, and it ends up better for it.',
  },
};

export const GIFTS: Record<Star, Localized> = {
  noble: {
    ko: '막막한 순간에 손 내밀어 주는 사람이 나타난다는, 가장 반가운 별이에요.',
    en: 'It is the most welcome star of all: someone tends to turn up when you are at a loss.',
  },
  commander: {
    ko: '결정적인 순간에 판을 이끄는 배짱과 카리스마를 뜻해요.',
    en: 'It gives you the nerve and presence to take charge when it counts.',
  },
  peachBlossom: {
    ko: '애쓰지 않아도 눈길과 호감을 끄는 매력을 뜻해요.',
    en: 'You draw eyes and goodwill without trying.',
  },
  travellingHorse: {
    ko: '낯선 곳으로 움직일 때 기회가 함께 열리는 별이에요.',
    en: 'Chances open when you set off for somewhere new.',
  },
  scholar: {
    ko: '생각을 글과 말로 풀어내는 총명함을 뜻해요.',
    en: 'It marks a bright mind that puts thoughts into words well.',
  },
  blade: {
    ko: '위기에 강한 결단력을 뜻하니, 꼭 필요한 순간에 꺼내 쓰면 돼요.',
    en: 'It is decisiveness in a crisis, best kept sheathed until needed.',
  },
  whiteTiger: {
    ko: '한번 몰입하면 무섭게 밀어붙이는 집중력을 뜻해요.',
    en: 'Once you lock on to something, your focus is fierce.',
  },
  canopy: {
    ko: '혼자 있는 시간에 깊어지는 감수성과 예술성을 뜻해요.',
    en: 'It marks an artistic depth that grows in time spent alone.',
  },
};
