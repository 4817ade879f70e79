import type { DayAdvice } from './types';

export const eatingGod: DayAdvice = {
  good: [
    [
      '좋아하는 일이 잘되는 날',
      'What you love goes well',
      '애쓰지 않아도 손끝에서 결과가 나와요. 가장 하고 싶던 일을 일정의 맨 앞에 놓아 보세요.',
      'Results come without forcing them. Move the thing you most want to do to the top of the list.',
    ],
    [
      '먹을 복이 따라오는 날',
      'Good things happen at the table',
      '맛있는 것을 나누다 보면 이야기도 술술 풀려요. 보고 싶던 사람과 밥 약속을 잡아 보세요.',
      'Talk flows easily over good food. Ask someone you have missed to share a meal.',
    ],
    [
      '작은 재주가 빛을 보는 날',
      'A small talent gets noticed',
      '나에게는 쉬운 일이 누군가에게는 큰 도움이에요. 만들어 둔 것을 한 사람에게 보여 주세요.',
      'What is easy for you is a real help to someone else. Show one person something you have made.',
    ],
    [
      '콧노래가 절로 나오는 날',
      'You may catch yourself humming',
      '마음의 여유가 좋은 생각을 불러와요. 스쳐 가는 아이디어를 놓치지 말고 적어 두세요.',
      'An easy mood invites good ideas. Write down the one that drifts past.',
    ],
  ],
  mixed: [
    [
      '한 가지에 푹 빠져 보는 날',
      'Get lost in one thing',
      '여러 일을 오가기보다 하나에 머물 때 즐거워요. 알림을 끄고 30분만 몰두해 보세요.',
      'Staying with one task is more fun than juggling five. Silence your phone and give it thirty minutes.',
    ],
    [
      '소소한 즐거움을 줍는 날',
      'Collect small pleasures',
      '큰 사건이 없어 오히려 편안한 흐름이에요. 늘 지나치던 가게나 골목에 들러 보세요.',
      'Nothing big is going on, and that is the charm. Step into the shop or side street you always pass.',
    ],
    [
      '손을 움직이면 풀리는 날',
      'Think with your hands',
      '머리로만 굴리던 고민은 몸을 쓰면 가벼워져요. 요리든 낙서든 하나 만들어 보세요.',
      'A worry that circles in your head eases once you get moving. Cook, sketch or mend something.',
    ],
    [
      '천천히 해도 늦지 않는 날',
      'Slow is fast enough',
      '뜸을 들인 만큼 맛이 드는 때예요. 하던 일을 평소의 속도로 한 칸만 더 채워 보세요.',
      'Some things improve by simmering. Add one more piece to your work, at your usual speed.',
    ],
  ],
  hard: [
    [
      '딱 5분만 시작해 보는 날',
      'Start with five minutes',
      '몸이 느긋해져서 자꾸 미루고 싶을 수 있어요. 가장 쉬운 일부터 5분만 손대 보세요.',
      'You may feel like putting everything off. Give the easiest job five minutes and see what happens.',
    ],
    [
      '조금 모자란 듯이 즐기는 날',
      'Stop while it is still fun',
      '좋은 것도 넘치면 피곤해져요. 하나 더 하고 싶을 때 멈추고 다음의 즐거움으로 남겨 두세요.',
      'Even good things tire you in excess. When you want just one more, save it for next time.',
    ],
    [
      '나부터 챙겨도 괜찮은 날',
      'Fill your own cup first',
      '남을 돌보느라 기운이 새기 쉬워요. 바빠도 한 끼는 자리에 앉아 천천히 드세요.',
      'Looking after everyone drains you quietly. However busy it gets, sit down for one proper meal.',
    ],
    [
      '할 일을 반으로 줄이는 날',
      'Cut the list in half',
      '마음만큼 속도가 나지 않아도 괜찮아요. 꼭 해야 할 두 가지만 남기고 나머지는 넘기세요.',
      'It is fine if you are slower than you hoped. Keep the two things that matter and move the rest.',
    ],
  ],
};

export const hurtingOfficer: DayAdvice = {
  good: [
    [
      '미뤄 둔 말을 꺼내기 좋은 날',
      'Say what you have been saving',
      '생각이 또렷한 말이 되어 나와요. 전하고 싶던 이야기를 솔직하고 짧게 건네 보세요.',
      'Your thoughts come out in just the right words. Say it honestly, and keep it short.',
    ],
    [
      '엉뚱한 생각이 답이 되는 날',
      'The odd idea is the right one',
      '늘 하던 방식 바깥에 길이 있어요. 막혀 있던 일의 순서를 거꾸로 뒤집어 보세요.',
      'The way through lies outside the usual method. Try the stuck problem back to front.',
    ],
    [
      '무대가 나를 기다리는 날',
      'The stage is yours',
      '재치와 표현력이 눈길을 끌어요. 발표든 게시물이든 아껴 둔 것을 내놓아 보세요.',
      'Your wit draws people in. Bring out the pitch or the post you have been holding back.',
    ],
    [
      '낡은 틀을 바꾸기 좋은 날',
      'Fix what everyone puts up with',
      '남들이 지나친 불편이 내 눈에는 보여요. 더 나은 방법 하나를 제안해 보세요.',
      'You can see the nuisance that others have stopped noticing. Suggest one better way.',
    ],
  ],
  mixed: [
    [
      '바른말에 온기를 더하는 날',
      'Add warmth to the truth',
      '보는 눈이 정확한 만큼 말투가 중요해요. 고칠 점을 말하기 전에 좋았던 점부터 짚어 주세요.',
      'Your eye is sharp, so your tone matters. Name what worked before you name what did not.',
    ],
    [
      '낯선 길로 돌아가 보는 날',
      'Take the unfamiliar way home',
      '반복되는 일상이 조금 답답하게 느껴져요. 길이든 음악이든 작은 것 하나를 바꿔 보세요.',
      'Routine feels a little tight. Change one small thing, such as your route or your playlist.',
    ],
    [
      '말보다 글이 잘 통하는 날',
      'Put it in writing',
      '하고 싶은 말이 한꺼번에 떠올라요. 먼저 모두 적은 다음 세 줄만 남겨 보세요.',
      'Everything you want to say arrives at once. Write it all down, then keep three lines.',
    ],
    [
      '불만을 아이디어로 바꾸는 날',
      'Turn a gripe into an idea',
      '거슬리는 것이 있다면 더 잘할 방법을 안다는 뜻이에요. 나라면 어떻게 할지 메모해 보세요.',
      'If something bugs you, you probably know a better way. Jot down how you would do it.',
    ],
  ],
  hard: [
    [
      '보내기 전에 한 번 더 읽는 날',
      'Read it again before you send',
      '말이 마음보다 날카롭게 나가기 쉬워요. 중요한 답장은 써 두고 10분 뒤에 보내세요.',
      'Words may land sharper than you mean them. Draft the important reply and send it ten minutes later.',
    ],
    [
      '듣는 사람이 더 얻는 날',
      'The listener gains the most',
      '끼어들고 싶은 순간에 중요한 이야기가 나와요. 상대의 말이 끝나면 속으로 셋을 세어 보세요.',
      'The useful part comes just when you want to cut in. Count to three after they finish.',
    ],
    [
      '농담은 한 스푼만 넣는 날',
      'Go easy on the jokes',
      '가볍게 던진 말이 무겁게 닿을 수 있어요. 재치 대신 고맙다는 말 한마디를 골라 보세요.',
      'A light remark can land heavily. Where you would be clever, try a simple thank-you.',
    ],
    [
      '답답함은 걸어서 푸는 날',
      'Walk it off',
      '다 뒤집고 싶은 마음은 금방 지나가요. 결론은 미뤄 두고 바람부터 쐬고 오세요.',
      'The urge to tear it all up passes quickly. Leave the verdict for later and get some air.',
    ],
  ],
};
