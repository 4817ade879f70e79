import type { Branch, Element, Localized, Stem } from '../../types';

export const SEASONS: Record<Branch, Localized> = {
  寅: { ko: '초봄', en: 'early spring' },
  卯: { ko: '봄날', en: 'spring' },
  辰: { ko: '늦봄', en: 'late spring' },
  巳: { ko: '초여름', en: 'early summer' },
  午: { ko: '한여름', en: 'midsummer' },
  未: { ko: '늦여름', en: 'late summer' },
  申: { ko: '초가을', en: 'early autumn' },
  酉: { ko: '한가을', en: 'autumn' },
  戌: { ko: '늦가을', en: 'late autumn' },
  亥: { ko: '초겨울', en: 'early winter' },
  子: { ko: '한겨울', en: 'midwinter' },
  丑: { ko: '늦겨울', en: 'late winter' },
};

/** The day master in its birth month's element. The season goes before the Korean and after the English. */
export const IMAGES: Record<Stem, Record<Element, Localized>> = {
  甲: {
    wood: { ko: '숲에서 곧게 솟는 나무', en: 'A tall tree rising in the woods' },
    fire: { ko: '볕 아래 그늘을 내주는 나무', en: 'A tree giving shade in the heat' },
    earth: { ko: '들판에 뿌리내린 나무', en: 'A tree rooted in the fields' },
    metal: { ko: '바람에 단단해진 나무', en: 'A tree toughened by the winds' },
    water: { ko: '눈 속에서 봄을 품은 나무', en: 'A tree budding in the snow' },
  },
  乙: {
    wood: { ko: '숲을 타고 오르는 덩굴', en: 'A vine climbing the woods' },
    fire: { ko: '볕에 활짝 핀 꽃', en: 'A flower open to the sun' },
    earth: { ko: '들판을 지키는 풀꽃', en: 'A hardy wildflower in the fields' },
    metal: { ko: '바람에도 꺾이지 않는 들꽃', en: 'A flower unbroken by the winds' },
    water: { ko: '눈을 견디는 인동초', en: 'A vine outlasting the snow' },
  },
  丙: {
    wood: { ko: '숲을 깨우는 해', en: 'The sun waking the woods' },
    fire: { ko: '하늘 한가운데 뜬 해', en: 'The sun high in the sky' },
    earth: { ko: '들판을 고루 비추는 해', en: 'Sunlight over the fields' },
    metal: { ko: '열매를 익히는 해', en: 'The sun ripening the fruit' },
    water: { ko: '언 강을 녹이는 해', en: 'The sun thawing the rivers' },
  },
  丁: {
    wood: { ko: '숲길을 밝히는 등불', en: 'A lantern in the woods' },
    fire: { ko: '밤을 수놓는 불꽃', en: 'Sparks lighting the nights' },
    earth: { ko: '들녘에 피운 모닥불', en: 'A campfire in the fields' },
    metal: { ko: '쇠를 달구는 화롯불', en: 'A forge glowing in the cool' },
    water: { ko: '긴 밤을 지키는 촛불', en: 'A candle through the long nights' },
  },
  戊: {
    wood: { ko: '숲을 길러 내는 산', en: 'A mountain raising the woods' },
    fire: { ko: '볕을 가득 품은 산', en: 'A mountain warm with the sun' },
    earth: { ko: '들판 위에 우뚝한 산', en: 'A mountain above the plains' },
    metal: { ko: '광맥을 품은 산', en: 'A mountain holding the gold' },
    water: { ko: '강물을 감싸 안은 산', en: 'A mountain cradling the rivers' },
  },
  己: {
    wood: { ko: '새싹을 틔우는 밭', en: 'A garden raising the shoots' },
    fire: { ko: '볕에 곡식을 키우는 밭', en: 'A field growing in the sun' },
    earth: { ko: '씨앗을 품은 너른 땅', en: 'Good soil keeping the seeds' },
    metal: { ko: '곡식을 내어 주는 들', en: 'A field giving the harvest' },
    water: { ko: '눈 아래 힘을 모으는 밭', en: 'A field resting under the snow' },
  },
  庚: {
    wood: { ko: '숲에 길을 내는 도끼', en: 'An axe opening the woods' },
    fire: { ko: '불에 벼려진 쇠', en: 'Iron forged in the fire' },
    earth: { ko: '땅속에서 여문 원석', en: 'Ore deep in the earth' },
    metal: { ko: '서릿발처럼 곧은 칼', en: 'A blade as keen as the air' },
    water: { ko: '맑은 샘을 내는 바위', en: 'A rock feeding the streams' },
  },
  辛: {
    wood: { ko: '풀잎 사이 반짝이는 보석', en: 'A jewel glinting in the grass' },
    fire: { ko: '햇살에 눈부신 보석', en: 'A jewel blazing in the sun' },
    earth: { ko: '흙 속에서 찾아낸 보석', en: 'A jewel found in the earth' },
    metal: { ko: '달빛에 다듬어진 보석', en: 'A jewel polished by the moon' },
    water: { ko: '맑은 물에 씻긴 보석', en: 'A jewel washed in the streams' },
  },
  壬: {
    wood: { ko: '숲을 적시며 흐르는 강', en: 'A river watering the woods' },
    fire: { ko: '햇살에 반짝이는 바다', en: 'The sea glittering in the sun' },
    earth: { ko: '산자락에 안긴 호수', en: 'A lake held by the hills' },
    metal: { ko: '바위틈에서 솟은 큰 물', en: 'A river springing from the rocks' },
    water: { ko: '밤처럼 깊은 바다', en: 'A sea as deep as the nights' },
  },
  癸: {
    wood: { ko: '새싹을 깨우는 비', en: 'Rain waking the shoots' },
    fire: { ko: '더위를 식히는 단비', en: 'Sweet rain in the heat' },
    earth: { ko: '땅에 스며드는 이슬', en: 'Dew soaking into the earth' },
    metal: { ko: '바위틈의 맑은 샘', en: 'Clear water among the rocks' },
    water: { ko: '밤에 소리 없이 쌓이는 눈', en: 'Quiet snow in the nights' },
  },
};
