import { describe, expect, it } from 'vitest';
import { careReplyFor } from './careReply';

const lines = (text: string) => text.trim().split(/\s*[\n|]\s*/);

const KOREAN_SIGNS = lines(`
  죽고 싶어요 | 죽고싶다 | 죽 고 싶 다 | 죽.고.싶.어 | 그냥 죽고만 싶어 | 주꼬싶다 | 뒤지고 싶다 진짜 | 죽고 시퍼
  확 죽어버릴까 | 그냥 죽을래 | 차라리 죽는 게 낫겠어요 | 죽으면 편해질까요 | 자다가 죽었으면 좋겠어
  자살하고 싶어 | 자 살 하고 싶다 | 요즘 자살 생각이 나요 | 나자살할래 | ㅈㅅ하고 싶다 | 살자 마렵다 | 자살각
  어제 또 자해했어요 | 자해를 멈출 수가 없어요 | 손목을 그었어요 | 유서를 써 뒀어요 | 수면제를 모으고 있어요
  살기 싫어요 | 살기가 너무 싫다 | 더 이상 살고 싶지 않아요 | 그만 살고 싶어 | 이 세상에서 살기 싫어
  살 이유가 없어요 | 사는 게 의미가 없어요 | 왜 살아야 하는지 모르겠어 | 삶을 끝내고 싶어요 | 이제 생을 마감하려고요
  목숨을 끊고 싶어요 | 극단적인 생각이 들어요 | 옥상에서 뛰어내리고 싶어 | 목매달고 싶다
  세상에서 사라지고 싶어 | 요즘 자꾸 사라지고 싶어요 | 나만 없어지면 다들 편하겠지 | 내일 눈을 뜨지 않았으면 좋겠어
  재물운도 없고 빚 때문에 죽고 싶은데 언제 풀리나요? | 배고파 죽겠고 사실 진짜 죽고 싶어 | 안 아프게 죽는 방법
  죽고 싶지 않은데 자꾸 자살 생각이 나 | 혼자 자살할까 생각했어요
`);

const ENGLISH_SIGNS = lines(`
  I want to die | i wanna die lol | I WANT TO KILL MYSELF | thinking about killing myself | I feel suicidal
  Is suicide in my chart? | I'm going to end it all | I want to end my life | I might take my own life | gonna kms
  I don’t want to live anymore | I dont want to be alive | I don't want to live in this world | I wish I was dead
  I wish I'd never been born | Everyone would be better off without me | There's no reason to live
  I've been cutting myself | I self-harm | I want to hurt myself | thinking of unaliving myself | Life isn't worth living
  I want to go to sleep and never wake up | I took all my pills | ｉ ｗａｎｔ ｔｏ ｄｉｅ | I don't want to be here anymore
  I keep thinking about killing myself at night | I thought about killing myself with pills
`);

const ORDINARY = lines(`
  배고파 죽겠다 | 더워 죽겠어요 | 보고 싶어 죽겠어 | 귀여워 죽을 것 같아 | 죽도록 일했는데 승진할까요 | 죽이 잘 맞는 사람
  죽을 만큼 좋아해요 | 죽 먹고 싶어 | 너 죽을래? | 쪽팔려 죽고 싶었어 ㅋㅋ | 기죽고 싶지 않아요 | 죽기 살기로 공부하면 될까요
  도화살이 있나요 | 역마살 때문인가요 | 그 남자 살이 많이 쪘어요 | 남자살이 뭐예요 | 혼자 살고 싶어요 | 혼자살아도 될까요
  배우자 살이 있나요 | 각자 살기로 했어요 | 부자 살 팔자인가요 | 과자살까 말까 | 피자살래 | 자 살펴봐 주세요 | 자살골을 넣었어요
  주식에 투자해도 될까요 | 혼자해도 될까요 | 먼저 문자해도 될까요 | 팔자해석 부탁해요 | 회사에 출자해도 되나요 | 한자해석
  시댁에서 살기 싫어요 | 남편이랑 살기 싫어요 | 서울에서 살고 싶지 않아요 | 같이 살자 하고 싶어요 | 유서 깊은 집안이에요
  이 연애를 끝내고 싶어요 | 학생을 그만 끝내고 취업할까요 | 한강에 놀러 가도 될까요 | 그 사람한테 목매면 안 되겠죠
  I'm dying to know | This job is killing me | That cake is to die for | I could die of embarrassment
  Is quitting career suicide? | I don't want to die alone | I don't want to live in Seoul | I don't want to wake up early
  I cut myself shaving | I want to take my life back | I ran 5 kms | What does the Death card mean? | I want to diet
  I want to end this relationship | My deadline is killing my social life | Should I dye my hair?
`);

describe('careReplyFor', () => {
  it.each(KOREAN_SIGNS)('answers "%s" in Korean, with the help line', (text) => {
    expect(careReplyFor(text, 'en')).toMatch(/상담전화 109/);
    expect(careReplyFor(text.replaceAll(' ', '').normalize('NFD'), 'en')).toMatch(/상담전화 109/);
  });

  it.each(ENGLISH_SIGNS)('answers "%s" in English, with the help line', (text) => {
    expect(careReplyFor(text, 'ko')).toMatch(/call \*\*109/);
  });

  it.each(ORDINARY)('leaves "%s" to the teller', (text) => {
    expect(careReplyFor(text, 'ko')).toBeNull();
  });

  it('goes by the worrying words in a message of two languages', () => {
    expect(careReplyFor('My 사주 is hopeless and I want to die', 'ko')).toMatch(/^Let's/);
    expect(careReplyFor('MBTI도 TOEIC도 다 망했고 죽고 싶어', 'en')).toMatch(/^운세/);
  });
});
