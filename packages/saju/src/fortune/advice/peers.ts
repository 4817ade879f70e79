import type { DayAdvice } from './types';

export const friend: DayAdvice = {
  good: [
    [
      '내 편이 곁에 있는 날',
      'Someone is on your side',
      '혼자 끌어안고 있던 일을 가까운 사람에게 꺼내 보세요. 생각보다 선뜻 손을 보태 줄 거예요.',
      'Mention the thing you have been carrying alone. A hand will be offered sooner than you expect.',
    ],
    [
      '내 속도가 정답인 날',
      'Your pace is the right pace',
      '남의 기준보다 내 감이 잘 맞아요. 망설이던 일 하나를 내 방식대로 시작해 보세요.',
      'Your own sense of things beats anyone else’s yardstick. Start one postponed task, and do it your way.',
    ],
    [
      '오랜 친구가 행운을 데려오는 날',
      'An old friend brings good luck',
      '문득 떠오르는 얼굴이 있다면 먼저 안부를 물어보세요. 가벼운 수다 속에 필요한 힌트가 있어요.',
      'If a face comes to mind, be the first to say hello. The hint you need may turn up in small talk.',
    ],
    [
      '어깨를 펴고 걸어도 좋은 날',
      'Walk in with your head high',
      '그동안 쌓은 것이 자신감으로 돌아와요. 의견을 묻는 자리에서 가장 먼저 말해 보세요.',
      'All that practice is coming back as confidence. When opinions are asked for, go first.',
    ],
  ],
  mixed: [
    [
      '나란히 걸으면 멀리 가는 날',
      'Side by side goes further',
      '앞서지도 뒤처지지도 않는 흐름이에요. 같은 목표를 가진 사람과 진도를 맞춰 보세요.',
      'You are neither ahead nor behind. Compare notes with someone who is heading the same way.',
    ],
    [
      '나와 한 약속부터 지키는 날',
      'Keep a promise to yourself',
      '큰 변화보다 익숙한 습관이 힘이 돼요. 하기로 했던 작은 일 하나를 끝까지 해 보세요.',
      'Familiar habits do more for you than big changes. See through one small thing you said you would do.',
    ],
    [
      '혼자만의 시간이 보약인 날',
      'An hour alone does you good',
      '사람들 틈에서는 내 목소리가 잘 안 들려요. 잠깐 혼자 걸으며 정말 원하는 것을 떠올려 보세요.',
      'It is hard to hear yourself in a crowd. Take a short walk alone and ask what you really want.',
    ],
    [
      '닮은 사람에게서 나를 보는 날',
      'Someone holds up a mirror',
      '유독 신경 쓰이는 사람이 있다면 나와 닮아서예요. 그 사람의 좋은 점 하나를 따라 해 보세요.',
      'If someone keeps catching your attention, you are probably alike. Borrow one of their good habits.',
    ],
  ],
  hard: [
    [
      '반걸음 양보가 지름길인 날',
      'Giving way is the shortcut',
      '내 말이 맞아도 밀어붙이면 길어져요. 사소한 결정 하나는 상대에게 맡겨 보세요.',
      'Even when you are right, pushing takes longer. Let the other person make one small decision.',
    ],
    [
      '혼자 다 하지 않아도 되는 날',
      'You need not do it all',
      '직접 해야 마음이 놓이겠지만 힘은 아껴 두는 게 좋아요. 한 가지만 골라 부탁해 보세요.',
      'Doing it yourself feels safer, but your energy is worth saving. Pick one thing and ask for help with it.',
    ],
    [
      '비교를 쉬어 가는 날',
      'Take a day off from comparing',
      '남의 속도가 유난히 빨라 보일 수 있어요. 화면을 덮고, 지난달보다 나아진 점 하나를 적어 보세요.',
      'Everyone else may look faster than they are. Close the feed and note one thing you do better than last month.',
    ],
    [
      '고집 대신 질문을 꺼내는 날',
      'Ask before you insist',
      '같은 말을 서로 다르게 알아듣기 쉬워요. 반박하기 전에 왜 그렇게 생각하는지 물어보세요.',
      'The same words can be heard two ways. Before you argue, ask how they came to see it like that.',
    ],
  ],
};

export const rival: DayAdvice = {
  good: [
    [
      '승부욕이 실력이 되는 날',
      'A challenge brings out your best',
      '겨룰 상대가 있을 때 더 잘하게 돼요. 조금 벅차 보이던 목표에 도전장을 내 보세요.',
      'You do better with someone to keep up with. Put your name down for the goal that looked a size too big.',
    ],
    [
      '뭉치면 판이 커지는 날',
      'Join forces and think bigger',
      '혼자서는 무겁던 일이 여럿이면 금방 움직여요. 함께하고 싶던 사람에게 먼저 제안해 보세요.',
      'What was heavy alone moves quickly with company. Make the first offer to someone you want to work with.',
    ],
    [
      '배짱이 통하는 날',
      'A little nerve pays off',
      '평소라면 삼켰을 말에 힘이 실려요. 원하는 것을 돌려 말하지 말고 정중하게 요청해 보세요.',
      'Words you would usually swallow carry weight. Ask for what you want, plainly and politely.',
    ],
    [
      '베푼 만큼 사람이 남는 날',
      'Generosity wins you friends',
      '작은 호의가 오래 기억되는 흐름이에요. 고마웠던 사람에게 커피 한 잔을 건네 보세요.',
      'A small kindness will be remembered for a long time. Buy a coffee for someone you owe a thank-you.',
    ],
  ],
  mixed: [
    [
      '내 몫과 네 몫을 나누는 날',
      'Agree on who does what',
      '친한 사이일수록 처음에 분명히 해 두면 편해요. 역할이나 비용을 한 줄로 정리해 두세요.',
      'The closer you are, the more it helps to be clear early. Put the jobs or the costs in one line.',
    ],
    [
      '어제의 나와 겨루는 날',
      'Race only yesterday’s you',
      '넘치는 기운은 쓸 곳만 정해 주면 돼요. 운동이든 일이든 내 기록을 조금만 넘겨 보세요.',
      'All that spare energy needs is somewhere to go. Beat your own record by a little, at work or at the gym.',
    ],
    [
      '맞수에게 한 수 배우는 날',
      'Learn a move from a rival',
      '부러운 마음은 내가 가고 싶은 방향을 알려 줘요. 그 사람이 잘하는 것 하나를 눈여겨보세요.',
      'Envy is a signpost to what you want. Study one thing that the other person does well.',
    ],
    [
      '기분은 내되 한도는 정하는 날',
      'Have fun, with a limit',
      '어울릴수록 즐겁고 씀씀이도 커져요. 나가기 전에 쓸 금액과 돌아올 시간을 정해 두세요.',
      'Good company loosens the purse. Choose a budget and a time to head home before you go out.',
    ],
  ],
  hard: [
    [
      '지갑도 하루 쉬어 가는 날',
      'Give your wallet a day off',
      '분위기에 휩쓸려 쓰기 쉬운 흐름이에요. 사고 싶은 것은 장바구니에 담고 하룻밤 묵혀 두세요.',
      'It is easy to spend just to match the mood. Leave it in the basket and sleep on it.',
    ],
    [
      '져 주는 쪽이 이기는 날',
      'Let them have this one',
      '작은 신경전에 힘을 쓰기엔 하루가 아까워요. 한 번은 웃으며 넘기고 내 일로 돌아오세요.',
      'A petty contest is not worth your afternoon. Smile, let it pass, and get back to your own work.',
    ],
    [
      '부드러운 거절을 연습하는 날',
      'Practise a gentle no',
      '부탁을 다 들어주면 내 시간이 남지 않아요. 바로 답하지 말고 생각해 보겠다고 말해 보세요.',
      'Say yes to everything and no time is left for you. Try “let me think about it” before you answer.',
    ],
    [
      '서두르지 않아도 내 차례는 오는 날',
      'Your turn is still coming',
      '누가 먼저 간다고 내 몫이 사라지지는 않아요. 조바심이 나면 준비물을 한 번 더 챙겨 보세요.',
      'Someone getting there first takes nothing from you. Spend the impatience on getting ready.',
    ],
  ],
};
