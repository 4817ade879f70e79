import type { GodGroup } from '../../terms';
import type { Element, Localized, Star, Stem, Strength, TenGod } from '../../types';

export const HEADLINES: Record<TenGod, Localized> = {
  friend: { ko: '스스로 그린 지도로 오르는 산', en: 'A climb by a map of your own' },
  rival: { ko: '맞수가 있어 빨라지는 걸음', en: 'A pace that quickens beside a rival' },
  eatingGod: { ko: '즐기다 보니 깊어진 우물', en: 'A well dug deep for the joy of it' },
  hurtingOfficer: { ko: '물음표로 여는 새 문', en: 'Doors opened with a question mark' },
  indirectWealth: { ko: '길 위에서 배우는 공부', en: 'Lessons learned on the road' },
  directWealth: { ko: '한 장씩 쌓아 올린 돌탑', en: 'A cairn raised stone by stone' },
  indirectOfficer: { ko: '폭포를 거슬러 오르는 잉어', en: 'A carp leaping the waterfall' },
  directOfficer: { ko: '한 계단씩 오르는 급제의 길', en: 'A stairway climbed in order' },
  indirectResource: { ko: '밤 깊도록 꺼지지 않는 서재', en: 'A study lit deep into the night' },
  directResource: { ko: '먹물이 스미는 고운 한지', en: 'Fine paper drinking in the ink' },
};

export const LEARNING = {
  directResource: {
    ko: '기본서와 좋은 선생님의 설명을 그대로 흡수하는 힘이 있어요.',
    en: 'You readily absorb a sound textbook or a good teacher’s explanation.',
  },
  indirectResource: {
    ko: '배운 것을 내 식으로 다시 풀어 이해하고, 꽂힌 분야는 놀랄 만큼 깊이 파요.',
    en: 'You rework what you learn in your own way, and go surprisingly deep when hooked.',
  },
  hidden: {
    ko: '공부하는 티를 내지 않아도 필요할 때 꺼내 쓸 밑천이 쌓여 있어요.',
    en: 'You may not look studious, yet the knowledge is there when you need it.',
  },
  absent: {
    ko: '공부를 못한다는 뜻이 아니라, 듣기보다 직접 해 보며 익힌다는 뜻이에요.',
    en: 'That doesn’t make you a poor student: you learn by doing more than by listening.',
  },
  void: {
    ko: '배워도 모자란 듯 느끼기 쉬운데, 그 갈증이 평생 공부의 힘이 돼요.',
    en: 'You never feel that you know enough, and that thirst keeps you learning for life.',
  },
};

export const MOTIVES: Record<TenGod, Localized> = {
  friend: {
    ko: '누가 시켜서가 아니라 스스로 정한 목표일 때 공부에 불이 붙어요.',
    en: 'Study catches fire when the goal is your own and nobody else’s.',
  },
  rival: {
    ko: '순위나 맞수가 눈에 보일 때 공부에 불이 붙어요.',
    en: 'Study catches fire when a ranking or a rival is in sight.',
  },
  eatingGod: {
    ko: '재미를 느낀 과목에서부터 공부에 불이 붙어요.',
    en: 'Study catches fire from whichever subject you find fun.',
  },
  hurtingOfficer: {
    ko: '‘왜?’라고 묻고 토론할 수 있을 때 공부에 불이 붙어요.',
    en: 'Study catches fire when you can ask why and argue the point.',
  },
  indirectWealth: {
    ko: '배운 것을 어디에 써먹을지 보일 때 공부에 불이 붙어요.',
    en: 'Study catches fire when you can see what it is good for.',
  },
  directWealth: {
    ko: '끝낸 분량이 눈에 보이게 쌓일 때 공부에 불이 붙어요.',
    en: 'Study catches fire when you can see the finished pages piling up.',
  },
  indirectOfficer: {
    ko: '시험 날짜와 높은 목표가 정해졌을 때 공부에 불이 붙어요.',
    en: 'Study catches fire once there is an exam date and a high bar.',
  },
  directOfficer: {
    ko: '범위와 평가 기준이 분명할 때 공부에 불이 붙어요.',
    en: 'Study catches fire when the syllabus and the marking are clear.',
  },
  indirectResource: {
    ko: '풀리지 않는 수수께끼를 만났을 때 공부에 불이 붙어요.',
    en: 'Study catches fire when you meet a puzzle that won’t come out.',
  },
  directResource: {
    ko: '믿고 따를 스승과 칭찬이 있을 때 공부에 불이 붙어요.',
    en: 'Study catches fire with a teacher you trust and a word of praise.',
  },
};

export const METHODS: Record<Stem, Localized> = {
  甲: {
    ko: '목차로 큰 줄기를 먼저 세우면 오래 기억해요.',
    en: 'You remember best when you set up the trunk first, from the table of contents.',
  },
  乙: {
    ko: '이미 아는 것에 새 내용을 엮으면 오래 기억해요.',
    en: 'You remember best by twining new things around what you already know.',
  },
  丙: {
    ko: '남에게 소리 내어 설명해 보면 오래 기억해요.',
    en: 'You remember best by explaining things aloud to someone.',
  },
  丁: {
    ko: '한 번에 한 주제만 환히 비추면 오래 기억해요.',
    en: 'You remember best by lighting up one subject at a time.',
  },
  戊: {
    ko: '같은 책을 여러 번 되풀이해 읽으면 오래 기억해요.',
    en: 'You remember best by going over the same book several times.',
  },
  己: {
    ko: '내 손으로 노트를 가꾸듯 정리하면 오래 기억해요.',
    en: 'You remember best by tending notes in your own hand.',
  },
  庚: {
    ko: '문제부터 부딪쳐 풀어 보면 오래 기억해요.',
    en: 'You remember best by attacking the problems first.',
  },
  辛: {
    ko: '틀린 문제를 꼼꼼히 가려 다듬으면 오래 기억해요.',
    en: 'You remember best by picking over your mistakes.',
  },
  壬: {
    ko: '앞뒤 맥락을 하나의 흐름으로 꿰면 오래 기억해요.',
    en: 'You remember best when the whole story runs as one stream.',
  },
  癸: {
    ko: '장면을 떠올리며 조금씩 자주 보면 오래 기억해요.',
    en: 'You remember best by picturing things, a little and often.',
  },
};

export const STARS: Partial<Record<Star, Localized>> = {
  scholar: {
    ko: '예부터 시험과 글재주의 별로 꼽혀서, 읽고 쓰는 공부에 강해요.',
    en: 'It is the old star of examinations, and favours anything read or written.',
  },
  canopy: {
    ko: '철학, 역사, 예술처럼 오래 사색하는 공부와 인연이 깊어요.',
    en: 'You have an affinity for reflective subjects, such as philosophy, history and art.',
  },
  noble: {
    ko: '배움의 고비에서 좋은 선생님을 만나곤 해요.',
    en: 'When learning gets hard, you tend to meet a good teacher.',
  },
  travellingHorse: {
    ko: '외국어나 먼 곳에서 하는 공부와 인연이 있어요.',
    en: 'You have an affinity for languages and for studying far from home.',
  },
};

export const DECADES: Record<GodGroup, Localized> = {
  peers: {
    ko: '함께 공부하는 사람들의 영향을 크게 받는 10년이에요.',
    en: 'In these ten years, the people you study with shape you most.',
  },
  output: {
    ko: '배운 것을 글과 작품으로 내놓고 싶어지는 10년이에요.',
    en: 'In these ten years, you want to turn learning into writing and work of your own.',
  },
  money: {
    ko: '책상 밖의 일이 많아져서, 바로 쓸 공부에 손이 가는 10년이에요.',
    en: 'In these ten years life beyond the desk is busy, and you reach for what you can use at once.',
  },
  officers: {
    ko: '시험과 평가로 실력을 증명할 일이 많아지는 10년이에요.',
    en: 'These ten years bring more tests and reviews in which to prove yourself.',
  },
  resources: {
    ko: '학위나 자격처럼 긴 호흡의 공부에 마음이 가는 10년이에요.',
    en: 'In these ten years, you are drawn to long courses such as degrees and licences.',
  },
};

export const DESKS: Record<Element, Localized> = {
  wood: {
    ko: '이른 아침, 초록이 보이는 자리에서 집중이 잘돼요.',
    en: 'You focus well early in the morning, with something green in view.',
  },
  fire: {
    ko: '한낮의 밝고 활기 있는 자리에서 집중이 잘돼요.',
    en: 'You focus well at midday, somewhere bright and lively.',
  },
  earth: {
    ko: '늘 같은 시간, 같은 자리에서 집중이 잘돼요.',
    en: 'You focus well at the same hour in the same seat.',
  },
  metal: {
    ko: '필요한 것만 남긴 말끔한 책상에서 집중이 잘돼요.',
    en: 'You focus well at a desk cleared of all but what you need.',
  },
  water: {
    ko: '소음이 잦아든 고요한 시간에 집중이 잘돼요.',
    en: 'You focus well in the quiet hours, when the noise has died down.',
  },
};

export const PACES: Record<Strength, Localized> = {
  veryWeak: {
    ko: '범위를 좁히고 응원해 주는 사람을 곁에 둘 때 끝까지 가요.',
    en: 'You finish when you narrow the scope and keep someone encouraging nearby.',
  },
  weak: {
    ko: '분량을 잘게 나눌 때 지치지 않고 끝까지 가요.',
    en: 'You finish without flagging when you cut the work small.',
  },
  balanced: {
    ko: '공부와 쉼을 고르게 섞을 때 끝까지 가요.',
    en: 'You finish when study and rest are evenly mixed.',
  },
  strong: {
    ko: '조금 벅찬 분량을 잡을 때 오히려 끝까지 가요.',
    en: 'You are likelier to finish when the load is a slight stretch.',
  },
  veryStrong: {
    ko: '내 방식을 믿는 만큼, 중간에 점검을 받으면 헛걸음이 줄어요.',
    en: 'You trust your own way, so a check along the road saves wasted steps.',
  },
};
