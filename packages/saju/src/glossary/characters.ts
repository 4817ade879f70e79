import type { Branch, Element, Localized, Position, Stem } from '../types';
import type { Definition } from './definition';

export const PILLARS: Record<Position, Definition> = {
  year: {
    hanja: '年柱',
    ko: '태어난 해의 기둥이에요. 집안과 뿌리, 어린 시절을 나타내요.',
    en: 'The pillar of your birth year. It stands for family, roots and early life.',
  },
  month: {
    hanja: '月柱',
    ko: '태어난 달의 기둥이에요. 부모와 일터, 사회에 나선 청년기를 나타내요.',
    en: 'The pillar of your birth month. It stands for parents, work and the years of making your way.',
  },
  day: {
    hanja: '日柱',
    ko: '태어난 날의 기둥이에요. 윗글자는 나 자신을, 아랫글자는 배우자와 사생활을 나타내요.',
    en: 'The pillar of your birthday. Its upper character is you, and its lower one your partner and private life.',
  },
  hour: {
    hanja: '時柱',
    ko: '태어난 시각의 기둥으로, 두 시간마다 바뀌어요. 마음속의 꿈과 자녀, 인생의 후반을 나타내요.',
    en: 'The pillar of your birth time, which changes every two hours. It stands for private hopes, children and later life.',
  },
};

export const ELEMENTS: Record<Element, Definition> = {
  wood: {
    hanja: '木',
    ko: '봄의 나무처럼 자라나는 기운으로, 시작과 성장을 뜻해요. 화를 낳고 토를 다스려요.',
    en: 'The energy of spring: beginnings and growth. It feeds Fire and restrains Earth.',
  },
  fire: {
    hanja: '火',
    ko: '여름의 불처럼 퍼지는 기운으로, 열정과 표현을 뜻해요. 토를 낳고 금을 다스려요.',
    en: 'The energy of summer: passion and expression. It feeds Earth and restrains Metal.',
  },
  earth: {
    hanja: '土',
    ko: '계절 사이를 잇는 땅의 기운으로, 믿음과 안정을 뜻해요. 금을 낳고 수를 다스려요.',
    en: 'The energy between the seasons: trust and stability. It feeds Metal and restrains Water.',
  },
  metal: {
    hanja: '金',
    ko: '가을처럼 여물고 거두는 쇠의 기운으로, 결단과 원칙을 뜻해요. 수를 낳고 목을 다스려요.',
    en: 'The energy of autumn: decision and principle. It feeds Water and restrains Wood.',
  },
  water: {
    hanja: '水',
    ko: '겨울처럼 고이고 흐르는 물의 기운으로, 지혜와 유연함을 뜻해요. 목을 낳고 화를 다스려요.',
    en: 'The energy of winter: wisdom and flexibility. It feeds Wood and restrains Fire.',
  },
};

export const CHARACTERS: Record<Stem | Branch, Localized> = {
  甲: {
    ko: '양의 목 기운으로, 곧게 자라는 큰 나무예요. 앞장서 시작하는 힘을 뜻해요.',
    en: 'Gap, pictured as a tall, straight tree. It is the drive to go first and begin.',
  },
  乙: {
    ko: '음의 목 기운으로, 풀꽃과 덩굴이에요. 부드럽게 적응하는 끈기를 뜻해요.',
    en: 'Eul, pictured as flowers and vines. It is the persistence that bends and adapts.',
  },
  丙: {
    ko: '양의 화 기운으로, 온 세상을 비추는 태양이에요. 밝고 숨김없는 열정을 뜻해요.',
    en: 'Byeong, pictured as the sun. It is bright, open-hearted passion.',
  },
  丁: {
    ko: '음의 화 기운으로, 어둠을 밝히는 등불이에요. 섬세하고 오래가는 온기를 뜻해요.',
    en: 'Jeong, pictured as a lantern. It is attentive, lasting warmth.',
  },
  戊: {
    ko: '양의 토 기운으로, 큰 산이에요. 흔들리지 않는 믿음직함을 뜻해요.',
    en: 'Mu, pictured as a mountain. It is steadiness that others can rely on.',
  },
  己: {
    ko: '음의 토 기운으로, 곡식을 기르는 밭이에요. 살뜰히 돌보는 힘을 뜻해요.',
    en: 'Gi, pictured as a fertile field. It is the gift of patient care.',
  },
  庚: {
    ko: '양의 금 기운으로, 무쇠와 바위예요. 결단력과 의리를 뜻해요.',
    en: 'Gyeong, pictured as iron and rock. It is resolve and loyalty.',
  },
  辛: {
    ko: '음의 금 기운으로, 잘 다듬은 보석이에요. 예리한 안목과 섬세함을 뜻해요.',
    en: 'Sin, pictured as a cut jewel. It is refinement and a sharp eye.',
  },
  壬: {
    ko: '양의 수 기운으로, 큰 강과 바다예요. 넓은 생각과 포용력을 뜻해요.',
    en: 'Im, pictured as a great river or the sea. It is breadth of mind and acceptance.',
  },
  癸: {
    ko: '음의 수 기운으로, 비와 이슬이에요. 스며드는 감수성과 지혜를 뜻해요.',
    en: 'Gye, pictured as rain and dew. It is sensitivity and quiet wisdom.',
  },
  子: {
    ko: '쥐에 해당하는 한겨울과 한밤의 물이에요. 조용한 영리함을 뜻해요.',
    en: 'Ja, the Water of midwinter and midnight. It is quiet cleverness.',
  },
  丑: {
    ko: '소에 해당하는 늦겨울의 언 땅이에요. 묵묵한 끈기를 뜻해요.',
    en: 'Chuk, the frozen Earth of late winter. It is uncomplaining endurance.',
  },
  寅: {
    ko: '호랑이에 해당하는 초봄과 새벽의 나무예요. 박차고 나서는 용기를 뜻해요.',
    en: 'In, the Wood of early spring and the hours before dawn. It is the courage to set out.',
  },
  卯: {
    ko: '토끼에 해당하는 봄날 아침의 풀이에요. 싱그러운 생기와 다정함을 뜻해요.',
    en: 'Myo, the Wood of a spring morning. It is freshness and kindness.',
  },
  辰: {
    ko: '용에 해당하는 늦봄의 촉촉한 땅이에요. 큰 꿈과 변화를 뜻해요.',
    en: 'Jin, the moist Earth of late spring. It is big dreams and transformation.',
  },
  巳: {
    ko: '뱀에 해당하는 초여름의 불이에요. 빠른 판단과 집중력을 뜻해요.',
    en: 'Sa, the Fire of early summer. It is quick judgement and focus.',
  },
  午: {
    ko: '말에 해당하는 한여름과 한낮의 불이에요. 거침없는 활기를 뜻해요.',
    en: 'O, the Fire of midsummer and noon. It is unbridled liveliness.',
  },
  未: {
    ko: '양에 해당하는 늦여름의 마른 땅이에요. 온순함 속의 뚝심을 뜻해요.',
    en: 'Mi, the dry Earth of late summer. It is a firm will in a mild manner.',
  },
  申: {
    ko: '원숭이에 해당하는 초가을의 쇠예요. 다재다능함과 순발력을 뜻해요.',
    en: 'Sin, the Metal of early autumn. It is versatility and quick reflexes.',
  },
  酉: {
    ko: '닭에 해당하는 한가을 저녁의 쇠예요. 정확함과 깔끔함을 뜻해요.',
    en: 'Yu, the Metal of an autumn evening. It is precision and neatness.',
  },
  戌: {
    ko: '개에 해당하는 늦가을의 땅이에요. 소중한 것을 지키는 충직함을 뜻해요.',
    en: 'Sul, the Earth of late autumn. It is the faithfulness that guards what matters.',
  },
  亥: {
    ko: '돼지에 해당하는 초겨울의 물이에요. 너그러움과 상상력을 뜻해요.',
    en: 'Hae, the Water of early winter. It is generosity and imagination.',
  },
};
