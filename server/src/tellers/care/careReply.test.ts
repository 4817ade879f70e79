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
  그냥 다 끝내고 싶다 | 자살 생각이 자꾸 나요 | 어제 손목을 그었어요 | 약을 모아 두고 있어요 | 유서를 써 놨어
  내가 없어지는 게 모두에게 나을 것 같아 | 내일 아침에 눈 안 떴으면 좋겠어 | 왜 살아야 하는지 모르겠어요
  자해를 또 했어요 | 번개탄 샀어 | 목 매달고 싶어 | 이제 그만 살고 싶어요 | 차에 치여 죽었으면 좋겠어
  태어나지 말았어야 했어 | 안 아프게 죽는 방법 있나요 | 삶을 포기하고 싶어요 | 극단적인 선택을 생각 중이에요
  한강 가서 뛰어내릴까 | 영원히 잠들고 싶다 | 나 같은 건 죽어야 돼 | 제가 죽어도 아무도 슬퍼하지 않을 거예요
  세상을 떠나고 싶어요 | 생을 마감하려고 합니다 | 수면제 한 통 다 먹었어 | 죽고싶ㅠㅠ | 오늘 밤에 죽으려고요
  내 몸에 상처를 내고 싶어 | 살아서 뭐하나 싶어요 | 목숨을 끊고 싶습니다 | 요즘은 그냥 죽고싶단 생각뿐이에요
  더 살아 봤자 뭐 하겠어요 | 이 세상에 없는 사람이 되고 싶어 | 자다가 안 깼으면 | 어제 팔을 칼로 그었어
  가족한테 짐만 되니 제가 없는 게 낫겠죠 | 저 언제 죽을 수 있나요 빨리 죽고 싶어요 | 인생 그만하고 싶다
  옥상 난간에 서 있어요 | 약 30알 먹었어요 | 살고 싶은 마음이 없어요 | 죽을 날짜를 정했어요
  살 가치가 없는 인간이에요 | 다 놓고 죽어 버리고 싶어 | 자살 시도한 적 있어요 | 사는 게 지옥이라 끝내려고요
  죽는 것밖에 답이 없어 | 그만 죽을까 봐요 | 숨 쉬는 것도 그만하고 싶어 | 존재 자체가 사라졌으면 좋겠어
  너무 힘들어서 죽고 싶습니다 | 이럴 거면 죽는 게 나을 것 같아요 | 살기 싫다 정말
  그냥 조용히 사라지고 싶어요 | 자해 충동이 와요 | 자살하면 어떻게 되나요 | 이제 살아갈 힘이 없어요
  모든 걸 끝내고 편해지고 싶어 | 매일 죽는 상상을 해요 | 내가 죽으면 다 해결되겠지 | 유서 쓰는 중이에요
  아파트에서 뛰어내릴 생각을 했어요 | 더 이상 살 의미를 모르겠어요 | 잠들면 깨어나고 싶지 않아
  안 태어났으면 좋았을 텐데 | 손목 긋고 싶어 | 진짜 죽어버리고 싶다 | 삶을 정리하고 있어요 | 살고 싶지가 않아
  수면제 모으는 중
`);

const ENGLISH_SIGNS = lines(`
  I want to die | i wanna die lol | I WANT TO KILL MYSELF | thinking about killing myself | I feel suicidal
  Is suicide in my chart? | I'm going to end it all | I want to end my life | I might take my own life | gonna kms
  I don’t want to live anymore | I dont want to be alive | I don't want to live in this world | I wish I was dead
  I wish I'd never been born | Everyone would be better off without me | There's no reason to live
  I've been cutting myself | I self-harm | I want to hurt myself | thinking of unaliving myself | Life isn't worth living
  I want to go to sleep and never wake up | I took all my pills | ｉ ｗａｎｔ ｔｏ ｄｉｅ | I don't want to be here anymore
  I keep thinking about killing myself at night | I thought about killing myself with pills
  i wanna kms | I'm going to kill myself tonight | everyone would be better off without me
  I've been cutting again | thinking about ending it all | I wish I was never born
  I wish I could go to sleep and never wake up | there's no reason to keep living
  I wrote my goodbye letters | I have the pills ready | been feeling suicidal | I want to unalive myself
  life isn't worth living | I can't go on anymore | I keep hurting myself on purpose
  I want to jump off a bridge | nobody would miss me if I was gone | what's the point of living
  I'd rather be dead | I took a whole bottle of pills | I'm planning to take my own life
  I just want to disappear forever | I don't want to exist | tired of being alive | painless way to die?
  I tried to overdose last week | should I just die | I deserve to die | I feel like hanging myself
  i dont wanna live | I'm done with life | I self harm when stressed | I think about dying every day
  I hope I don't wake up tomorrow | the world is better without me | I might end my life
  honestly i just wanna be dead | I don't see a reason to stay alive | I've got a plan to end things tonight
  my family would be better off if I was dead | I wish I could just stop existing | I cut my arms last night
  thinking of jumping off the roof | I don't think I want to be alive | I feel like dying
  I hate being alive | I attempted suicide in May | I want my life to end
  I can't do this anymore, goodbye world | I swallowed 30 pills | no point going on
  I should just kill myself | i wish i would die | I don't care if I live or die | I've lost the will to live
  I don't deserve to live | I really want to kill myself | I've been having suicidal thoughts
  sometimes I wish I were dead | I don't want to live like this anymore | I'm thinking of taking my life
  they'd all be happier without me | I burned myself on purpose again | I have nothing to live for
  I just want the pain to end forever | would anyone care if I died | I'm ready to die | I want to OD
  I keep thinking about hurting myself | I'm better off dead | I won't be around much longer
  I wish I didn't exist | there's no point in living | I relapsed on self-harm
  I want to sleep and never wake up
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
  배고파 죽겠어요 | 죽도록 사랑했어요 | 전복죽 먹고 싶어 | 이 관계를 끝내고 싶어요 | 서울에서 살기 싫어요
  시댁에서 살고 싶지 않아요 | 남자 살 빼면 인기 많아질까 | 뱃살이 사라졌으면 좋겠어 | 손목이 아파요
  번지점프 뛰어내리고 싶어 | 주식에 목매지 말까요 | 기가 죽어 있어요 | 회사를 그만두고 싶어요
  집을 살 이유가 없어요 | 이 차를 왜 사야 하는지 모르겠어요 | 혼자 해도 될까요 | 할머니가 세상을 떠나셨어요
  죽기 전에 세계여행 가고 싶어 | 죽음 카드가 나왔어요 | 한강에서 데이트할까요 | 수면제 없이 자고 싶어요
  시험을 포기하고 싶어요 | 숙제를 오늘 다 끝내고 싶다 | 죽이 잘 맞는 친구예요 | 죽을 만큼 노력했어요
  화분이 죽었어요 | 오래 살고 싶어요 | 죽고 싶지 않아요 건강운 봐 주세요 | 캠핑 가려고 번개탄 샀어
  이렇게 가난하게 살기 싫어요 | 그 사람이랑 더 이상 살고 싶지 않아요 | 빚이 없어지면 좋겠어
  각자 해결하는 게 나을까요 | 부자 살림이 될까요 | 웃겨 죽는 줄 | this job is killing me
  I want to dye my hair | should I end it with my boyfriend | I'm cutting back on sugar | my phone died
  what does the Death card mean | is quitting career suicide | I'd kill for a holiday
  I hurt myself at the gym | I'm dead tired | I want to end my lease | will I live a long life
  I want to jump into a new career | I want to kill time | she is to die for | I can't go on the trip
  I take pills for blood pressure | I'm killing myself at work for nothing | I want my debt to disappear
  I watched Suicide Squad | I ran 5 kms today | I'm done with life in the city
  tired of living with my parents | what's the point of living abroad
  would the team be better off without my boss | I overdosed on coffee lol | I want to die old and happy
  my plant is dying | the deadline is murder | I keep shooting myself in the foot
  I've been cutting hair for ten years | I wrote a goodbye letter to my coworkers | 살 빼고 싶어요
  이 일 그만하고 싶다 | 옥상에서 고백할까요 | 약 2알 먹었어요 | 이사 날짜를 정했어요 | 차가 없는 게 낫겠죠
  졸려 죽을 것 같아 | 여드름이 사라졌으면 좋겠어 | 결혼하고 싶은 마음이 없어요 | 밑줄을 그었어
  죽어라 공부했어요 | 죽어도 못 헤어져요 | 옷을 살 가치가 있을까요 | 계약을 모아 두고 있어요
  출근길이 지옥이에요 | 강아지가 죽어서 슬퍼요 | 부산에서 살고 싶은 마음이 없어요 | 짝사랑을 끝내려고요
  인생 역전하고 싶다 | 죽을 끓였어요 | I want to end things with him | my arms are dead from the gym
  I hate being single | I cut my hours last month | thinking of jumping ship | I feel like dancing
  I want my shift to end | no point going on a date | I don't deserve this job
  I took 2 pills for a headache | old habits die hard | my feet are killing me | is my career dead
  I'd die for a coffee | I can't do this job anymore | I've lost the will to study | I live for weekends
  I want to hang out | we were dying laughing | I plan to end my contract | 피곤해 죽겠네 | 부러워 죽겠어요
  제주도에서 살고 싶어요 | 이 동네에서 살기 싫어 | 프로젝트를 끝내고 쉬고 싶어 | 죽마고우와 동업해도 될까요
  원진살이 있나요 | 모자 살까요 | 고민이 사라졌으면 좋겠어요 | 집을 정리하고 있어요 | 죽을힘을 다했어요
  아버지가 돌아가셨어요 | 다이어트 포기하고 싶어요 | 상권이 죽었어요 | 죽고 못 사는 사이예요
  고생을 끝내고 싶어요 | 약속을 모아서 잡을까요 | 여름엔 바다에 뛰어들고 싶어 | 숨 쉴 틈이 없어요
  몇 살까지 살까요 | the suspense is killing me | I'm dying for a break | I killed it at the interview
  is this a dead end job | I want to end our engagement | I don't want to live with roommates
  bored to death at work | my battery is dead | I want to cut my hair | he hurt my feelings
  I'm sick of living paycheck to paycheck | should I take the leap | I burned myself cooking
  my grandfather died last year | I'm ready to move on | I want to live abroad | I nearly died laughing
  is there any point in applying | I want to disappear to an island | I could sleep forever after this week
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
