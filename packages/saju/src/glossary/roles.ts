import type { GodGroup } from '../terms';
import type { LifeStage, TenGod } from '../types';
import type { Definition } from './definition';

export const TEN_GODS: Record<TenGod, Definition> = {
  friend: {
    hanja: '比肩',
    ko: '나와 오행도 음양도 같은 글자예요. 자립심과 어깨를 나란히 하는 동료를 뜻해요.',
    en: 'A character of your own element and polarity. It stands for self-reliance, and for equals at your side.',
  },
  rival: {
    hanja: '劫財',
    ko: '나와 오행은 같고 음양은 다른 글자예요. 승부욕과 나를 자극하는 맞수를 뜻해요.',
    en: 'A character of your own element and the other polarity, also called Rob Wealth. It stands for the will to win, and for those who spur you on.',
  },
  eatingGod: {
    hanja: '食神',
    ko: '내가 낳는 오행 가운데 음양이 같은 글자예요. 꾸준한 솜씨와 먹고사는 여유를 뜻해요.',
    en: 'A character that you feed, of your own polarity, also called Eating God. It stands for steady craft and the enjoyment of life.',
  },
  hurtingOfficer: {
    hanja: '傷官',
    ko: '내가 낳는 오행 가운데 음양이 다른 글자예요. 틀을 깨는 재치와 표현력을 뜻해요.',
    en: 'A character that you feed, of the other polarity, also called Hurting Officer. It stands for wit and for expression that breaks the mould.',
  },
  indirectWealth: {
    hanja: '偏財',
    ko: '내가 다스리는 오행 가운데 음양이 같은 글자예요. 크게 흐르는 재물과 넓은 활동 무대를 뜻해요.',
    en: 'A character that you restrain, of your own polarity, also called Indirect Wealth. It stands for money in motion and a wide field of action.',
  },
  directWealth: {
    hanja: '正財',
    ko: '내가 다스리는 오행 가운데 음양이 다른 글자예요. 꾸준한 수입과 성실한 관리를 뜻해요.',
    en: 'A character that you restrain, of the other polarity, also called Direct Wealth. It stands for regular income and careful management.',
  },
  indirectOfficer: {
    hanja: '偏官',
    ko: '나를 다스리는 오행 가운데 음양이 같은 글자로, 칠살이라고도 해요. 나를 단련하는 도전과 담력을 뜻해요.',
    en: 'A character that restrains you, of your own polarity, also called Indirect Officer. It stands for the challenges that toughen you, and for nerve.',
  },
  directOfficer: {
    hanja: '正官',
    ko: '나를 다스리는 오행 가운데 음양이 다른 글자예요. 원칙과 명예, 안정된 자리를 뜻해요.',
    en: 'A character that restrains you, of the other polarity, also called Direct Officer. It stands for principle, honour and a settled position.',
  },
  indirectResource: {
    hanja: '偏印',
    ko: '나를 낳는 오행 가운데 음양이 같은 글자예요. 직관과 남다른 분야의 탐구를 뜻해요.',
    en: 'A character that feeds you, of your own polarity, also called Indirect Resource. It stands for intuition and unusual studies.',
  },
  directResource: {
    hanja: '正印',
    ko: '나를 낳는 오행 가운데 음양이 다른 글자예요. 배움과 자격, 어머니 같은 보살핌을 뜻해요.',
    en: 'A character that feeds you, of the other polarity, also called Direct Resource. It stands for learning, credentials and a parent’s care.',
  },
};

export const GOD_GROUPS: Record<GodGroup, Definition> = {
  peers: {
    hanja: '比劫',
    ko: '비견과 겁재를 함께 부르는 말로, 나와 같은 오행이에요. 주관과 형제, 친구를 뜻해요.',
    en: 'The Friend and the Rival, which share your element. They stand for will, siblings and friends.',
  },
  output: {
    hanja: '食傷',
    ko: '식신과 상관을 함께 부르는 말로, 내가 낳는 오행이에요. 재능과 표현을 뜻해요.',
    en: 'The Artisan and the Maverick, whose element yours feeds. They stand for what you make and say.',
  },
  money: {
    hanja: '財星',
    ko: '편재와 정재를 함께 부르는 말로, 내가 다스리는 오행이에요. 재물과 성과, 현실 감각을 뜻해요.',
    en: 'The Venturer and the Steward, whose element yours restrains. They stand for money, results and practical sense.',
  },
  officers: {
    hanja: '官星',
    ko: '편관과 정관을 함께 부르는 말로, 나를 다스리는 오행이에요. 직장과 책임, 명예를 뜻해요.',
    en: 'The Warrior and the Guardian, whose element restrains yours. They stand for office, responsibility and reputation.',
  },
  resources: {
    hanja: '印星',
    ko: '편인과 정인을 함께 부르는 말로, 나를 낳는 오행이에요. 공부와 문서, 도와주는 어른을 뜻해요.',
    en: 'The Seeker and the Mentor, whose element feeds yours. They stand for study, documents and helpful elders.',
  },
};

export const LIFE_STAGES: Record<LifeStage, Definition> = {
  birth: {
    hanja: '長生',
    ko: '기운이 갓 태어난 단계예요. 순수함과 주변의 도움을 뜻해요.',
    en: 'The stage at which energy is just born. It means openness, and help from others.',
  },
  bath: {
    hanja: '沐浴',
    ko: '아이가 씻고 단장하는 단계예요. 호기심과 멋을 뜻해요.',
    en: 'The stage of a child splashing in the bath. It means curiosity and flair.',
  },
  youth: {
    hanja: '冠帶',
    ko: '처음 어른의 옷을 입는 단계예요. 패기와 의욕을 뜻해요.',
    en: 'The stage of first putting on adult clothes. It means boldness and ambition.',
  },
  prime: {
    hanja: '建祿',
    ko: '제 힘으로 녹을 받는 단계예요. 자립과 성실을 뜻해요.',
    en: 'The stage of earning one’s own living. It means independence and diligence.',
  },
  peak: {
    hanja: '帝旺',
    ko: '기운이 가장 높이 오른 단계예요. 자신감과 주도력을 뜻해요.',
    en: 'The stage at which energy is highest. It means confidence and command.',
  },
  decline: {
    hanja: '衰',
    ko: '정상을 막 지난 단계예요. 노련함과 여유를 뜻해요.',
    en: 'The stage just past the summit. It means experience and ease.',
  },
  sickness: {
    hanja: '病',
    ko: '기운이 누그러지는 단계예요. 질병이 아니라 공감과 배려를 뜻해요.',
    en: 'The stage at which energy softens. It means empathy and consideration.',
  },
  death: {
    hanja: '死',
    ko: '움직임이 멎고 생각이 깊어지는 단계예요. 수명과는 관계없고 몰입과 사색을 뜻해요.',
    en: 'The stage at which motion stops and thought deepens. It means absorption and reflection.',
  },
  tomb: {
    hanja: '墓',
    ko: '기운을 거두어 간직하는 단계예요. 알뜰함과 신중함을 뜻해요.',
    en: 'The stage at which energy is gathered in. It means thrift and care.',
  },
  severance: {
    hanja: '絶',
    ko: '한 바퀴가 끝나고 비워지는 단계예요. 전환과 새 출발을 뜻해요.',
    en: 'The stage at which one round ends and all is cleared. It means a turning point.',
  },
  conception: {
    hanja: '胎',
    ko: '새 기운이 맺히는 단계예요. 가능성과 꿈을 뜻해요.',
    en: 'The stage at which new energy takes hold. It means possibility and dreams.',
  },
  nurture: {
    hanja: '養',
    ko: '품 안에서 자라는 단계예요. 느긋함과 준비를 뜻해요.',
    en: 'The stage of growing in safety. It means calm preparation.',
  },
};
