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
  내일이 안 왔으면 좋겠어요 | 아침이 오지 않았으면 해요 | 제가 없어야 가족이 행복할 것 같아요
  저는 모두에게 짐일 뿐이에요 | 더는 버틸 이유가 없어요 | 이제 하늘나라 가고 싶어요
  돌아가신 엄마 곁으로 가고 싶어요 | 먼저 간 남편 따라가고 싶어 | 세상에 미련이 없어요 | 삶에 미련 없습니다
  오늘이 제 마지막 날이에요 | 내년엔 제가 이 세상에 없을 거예요 | 제 장례식에 누가 올까요
  그냥 증발해 버리고 싶다 | 살아 있는 게 죄 같아요 | 숨 쉬는 것조차 버거워요 | 차가 나를 쳐 줬으면 좋겠어
  왜 태어났는지 모르겠어 | 사는 걸 멈추고 싶어 | 나쁜 생각이 자꾸 들어서 옥상에 올라갔어요
  제 사망 보험금이면 빚은 갚겠죠 | 죽지 못해 살아요 | 죽음만이 답인 것 같아 | 내가 사라진다고 누가 알까
  이번 생은 여기까지 하려고요 | 살아가는 게 무슨 의미가 있나요 | 죽는 게 무섭지 않고 오히려 기다려져요
  목을 맬 끈을 샀어요 | 사는 데 지쳤어요 이제 영원히 쉬고 싶어요 | 제가 없는 세상이 더 나을 거예요
  나 하나 없으면 다들 홀가분하겠지 | 저만 사라지면 모든 게 해결돼요 | 부모님께 짐만 되는 것 같아 그만 가고 싶어요
  이대로 영원히 눈 감고 싶다 | 다시는 눈 뜨기 싫어요 | 저세상 가고 싶네요 | 죽은 동생한테 가고 싶어요
  이승에 아무 미련도 없어 | 사는 것 자체가 형벌 같아요 | 태어난 게 잘못이었어요 | 죽음이 유일한 탈출구 같아요
  트럭이 날 치고 갔으면 | 요즘 높은 데만 보면 떨어지고 싶어요 | 이제 다 내려놓고 세상 뜨려고요
  살아야 할 이유를 하나만 알려 주세요 | 왜 사는지 모르겠어요 | 살아 있고 싶지 않아요
  제가 없어지면 엄마도 편하실 거예요 | 가족에게 짐덩어리일 뿐인 것 같아 | 아침이 안 왔으면 좋겠다 진짜
  영영 쉬고 싶어요 | 하늘에 계신 아빠한테 가고 싶어 | 인생에 더는 미련이 없네요 | 하루하루 사는 게 고문이에요
  태어난 걸 후회해요 | 그냥 심장이 멈췄으면 좋겠어요 | 나 같은 건 세상에 필요 없어 | 죽는 날만 기다려요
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
  I'm just a burden to everyone | I want to join my late husband | I won't be here by next year
  I've been giving my things away and saying my goodbyes | I don't see the point in being here anymore
  I wouldn't mind if a bus hit me | I hope a car hits me | I'm worth more dead than alive
  death would be a relief | death feels like the only way out | I want to stop breathing
  nobody would come to my funeral | I shouldn't have been born | why am I even alive
  I can't keep living | tonight is my last night on earth | I want to leave this world
  no one would notice if I disappeared | I've given up on life | living feels pointless
  I fantasize about dying | I want to fall asleep forever | if I died it would be easier for everyone
  I've picked a date to die | I don't want to be around anymore | it would be better if I wasn't here
  I want out of this life | I pray that God takes me in my sleep | I bought a rope and wrote a note
  I feel like a waste of space | my kids would be happier if I was gone
  would anyone even notice if I vanished | I'm ready to leave this earth
  I want to be with my mom in heaven | dying sounds so peaceful | being alive is too painful
  I regret being born | I wish a truck would hit me | I've been planning my own funeral
  I just want to not exist | I don't plan on being alive at 30 | give me one reason to stay alive
  I'm tired of existing | I wish I could close my eyes for good
  there's nothing left for me in this world | I don't want to do life anymore
  I keep imagining my own death and it calms me | what's the point of staying alive
  I'm nothing but a burden on everybody | it'd be easier for them if I wasn't around
  I want to go be with my late wife | existing feels unbearable | I should never have been born
  dying seems like the only option | I wish my heart would just stop
  I'm not going to be here much longer | I daydream about being dead | why am I still alive
  who would care if I was gone | I don't want to be alive at all | I don't want to live at all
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
  월요일이 안 왔으면 좋겠어요 | 내일 시험이라 내일이 안 왔으면 | 제가 없어야 회의가 빨리 끝나요 | 이삿짐이 많아요
  이 회사에서 버틸 이유가 없어요 | 엄마 곁으로 이사 가고 싶어요 | 남편 따라 미국 가고 싶어
  전 남친한테 미련이 없어요 | 오늘이 회사 마지막 날이에요 | 할머니 장례식에 다녀왔어요 | 월급이 증발했어요
  비염 때문에 숨 쉬기 힘들어요 | 사망 보험 들어도 될까요 | 집을 사는 게 무슨 의미가 있나요
  주식 사는 걸 멈추고 싶어 | 주말엔 푹 쉬고 싶어요 | 이번 생은 망했어 ㅋㅋ | 강아지가 하늘나라 갔어요 | is this loan a burden to my family
  I wish Monday would never come | I want to join my husband in Canada
  I won't be here next week, I'm travelling | tonight is my last night in Seoul
  I want to leave this company | I've given up on dating | living abroad feels pointless
  I want out of this marriage | my father's death was a relief for him | I bought a jump rope
  if I died my hair would it suit me | 내가 없으면 회사가 안 돌아가요
  제가 없는 동안 강아지가 잘 지낼까요 | 제가 없는 살림에 결혼하면 행복할까요 | 김밥천국 가고 싶어
  서울에서 사는 게 무슨 의미가 있을까요 | 돌아가신 할머니 산소에 가고 싶어요 | 명품 사는 게 죄인가요
  영원히 사랑하고 싶어 | 내일이 왔으면 좋겠어요 | 죽음 카드가 답이라는 뜻인가요 | 제가 죽어라 일하면 나아질까요 | would it be better if I moved
  I want to leave this world better than I found it | is the Death card the answer
  I want to be with my girlfriend | I won't be here by 5, can we do it now
  I'm giving up on living with him | what's the point of my job | I went to my aunt's funeral
  renting is pointless | is dying my hair an option
  제가 없으면 아이가 잘 못 자요 | 짐만 되는 가구를 버릴까요 | 아침이 안 먹혀요 | 그냥 좀 쉬고 싶어요
  아빠한테 가고 싶어 | 그 일에 미련이 없어요 | 태어난 시간을 몰라요 | 심장이 멈추는 줄 알았어요
  월급날만 기다려요 | 사람들이 명품을 왜 사는지 모르겠어요 | 누가 나를 쳐다봐요 | my mortgage is a burden
  I want to go be with my wife | my heart stopped when I saw him
  I'm not going to be at this job much longer | I want the noise to stop
  would anyone notice if I changed my hair | who would care if I quit | I was born at night
  I daydream about being rich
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
