import type { DayAdvice } from './types';

export const indirectWealth: DayAdvice = {
  good: [
    [
      '문밖에 기회가 있는 날',
      'Luck is outside your door',
      '움직이는 만큼 만나는 것이 많아져요. 갈까 말까 하던 자리에 얼굴을 내밀어 보세요.',
      'The more you get about, the more you run into. Show up at the thing you were unsure about.',
    ],
    [
      '뜻밖의 제안이 반가운 날',
      'Welcome the unexpected offer',
      '계획에 없던 이야기에서 가능성이 보여요. 낯선 제안도 끝까지 듣고 질문을 하나 던져 보세요.',
      'There is promise in something you had not planned. Hear the idea out and ask one good question.',
    ],
    [
      '큰 그림이 한눈에 보이는 날',
      'You can see the whole board',
      '어디에 힘을 실어야 할지 감이 와요. 반년 뒤에 이루고 싶은 모습을 한 장에 그려 보세요.',
      'You can tell where effort will count. Sketch on one page where you want to be in six months.',
    ],
    [
      '사람이 사람을 불러오는 날',
      'One hello leads to another',
      '가벼운 인사가 좋은 인연으로 이어져요. 서로 알면 좋을 두 사람을 소개해 보세요.',
      'A passing greeting can grow into something good. Introduce two people who ought to meet.',
    ],
  ],
  mixed: [
    [
      '구경은 넓게, 선택은 하나만 하는 날',
      'Browse widely, choose one',
      '눈길을 끄는 것이 여기저기 많아요. 마음껏 둘러본 뒤 가장 오래 생각나는 하나만 고르세요.',
      'Plenty catches your eye. Look at it all, then pick only the one you keep thinking about.',
    ],
    [
      '일정에 빈칸을 남겨 두는 날',
      'Leave a gap in the schedule',
      '예정에 없던 일이 재미를 더해 줄 수 있어요. 한 시간쯤은 아무 약속 없이 비워 두세요.',
      'The unplanned part may be the best of it. Keep an hour free of any plans.',
    ],
    [
      '발품이 값을 하는 날',
      'Legwork earns its keep',
      '직접 보면 화면에서 놓친 것이 보여요. 정하기 전에 한 군데만 더 알아보세요.',
      'You notice in person what a screen leaves out. Check one more option before you settle.',
    ],
    [
      '물건보다 경험이 남는 날',
      'Choose the memory over the thing',
      '새로운 것에 마음이 들뜨는 흐름이에요. 무언가 사는 대신 해 본 적 없는 일을 해 보세요.',
      'You are in the mood for something new. Try something you have never done, instead of shopping.',
    ],
  ],
  hard: [
    [
      '솔깃할수록 천천히 가는 날',
      'The shinier it is, the slower you go',
      '좋은 기회는 하루쯤 기다려 줘요. 서두르라는 말을 들으면 조건부터 다시 읽어 보세요.',
      'A real opportunity can wait a day. If someone says hurry, read the terms again.',
    ],
    [
      '벌인 일부터 거두는 날',
      'Finish before you start',
      '새 일이 더 재미있어 보여도 손은 두 개뿐이에요. 거의 다 된 일 하나에 마침표를 찍으세요.',
      'The new thing looks more fun, but you have only two hands. Wrap up one job that is nearly done.',
    ],
    [
      '이미 가진 것을 세어 보는 날',
      'Count what you already have',
      '없는 것이 유독 커 보이기 쉬워요. 서랍을 열어 잊고 있던 물건 하나를 다시 써 보세요.',
      'What you lack can look bigger than it is. Open a drawer and put something forgotten back to use.',
    ],
    [
      '약속 하나를 덜어 내는 날',
      'One plan fewer is plenty',
      '여기저기 다니다 보면 정작 중요한 것을 놓쳐요. 급하지 않은 일정은 다음으로 옮기세요.',
      'Dashing about makes it easy to miss what matters. Move whatever is not urgent to another day.',
    ],
  ],
};

export const directWealth: DayAdvice = {
  good: [
    [
      '뿌린 만큼 거두는 날',
      'Your effort comes home',
      '꾸준히 해 온 일이 눈에 보이는 결과가 돼요. 그동안의 성과를 정리해서 알려 보세요.',
      'Steady work is turning into something you can point to. Sum up what you have done and share it.',
    ],
    [
      '셈이 딱 맞아떨어지는 날',
      'Everything adds up',
      '숫자와 세부 사항이 또렷하게 보여요. 미뤄 둔 정산이나 서류를 끝내 보세요.',
      'Figures and details are unusually clear. Finish the expenses or the paperwork you put off.',
    ],
    [
      '성실함이 매력이 되는 날',
      'Reliable looks good on you',
      '작은 약속을 지키는 모습이 믿음을 줘요. 소중한 사람이 지나가듯 한 말을 챙겨 보세요.',
      'Keeping small promises earns real trust. Act on something a loved one mentioned in passing.',
    ],
    [
      '티끌이 모여 언덕이 되는 날',
      'Little by little becomes a lot',
      '작게 시작한 습관이 오래가는 흐름이에요. 매일 할 수 있는 가장 작은 목표를 정해 보세요.',
      'A habit begun small is likely to last. Set the smallest goal that you could meet every day.',
    ],
  ],
  mixed: [
    [
      '차근차근이 가장 빠른 날',
      'One step at a time is quickest',
      '요령보다 순서가 통하는 흐름이에요. 할 일을 적고 위에서부터 하나씩 지워 보세요.',
      'Order works better than shortcuts. Write the list and cross it off from the top.',
    ],
    [
      '새는 틈을 찾아 막는 날',
      'Find the little leak',
      '크게 들어오지도 나가지도 않아 살피기 좋아요. 쓰지 않는 구독이 있는지 확인해 보세요.',
      'Little is coming in or going out, so it is a good time to look. Check for a subscription you never use.',
    ],
    [
      '책상을 치우면 머리도 맑아지는 날',
      'Clear desk, clear head',
      '주변이 정돈되면 다음 할 일이 보여요. 가장 자주 쓰는 자리 하나만 치워 보세요.',
      'The next step shows itself once things are in their place. Tidy only the spot you use most.',
    ],
    [
      '익숙한 것이 고마운 날',
      'Be glad of the familiar',
      '늘 그 자리에 있는 것들이 나를 받쳐 줘요. 가까운 사람에게 고맙다고 말해 보세요.',
      'The things that are always there are holding you up. Thank someone you see every day.',
    ],
  ],
  hard: [
    [
      '80점이면 충분한 날',
      'Good enough is good enough',
      '작은 흠에 매달리면 하루가 금방 가요. 끝낼 시간을 먼저 정하고 거기까지만 다듬으세요.',
      'A tiny flaw can swallow hours. Set a finishing time first, and polish only until then.',
    ],
    [
      '계산기를 잠시 내려놓는 날',
      'Put the calculator down',
      '주고받은 것을 따질수록 마음이 좁아져요. 사소한 손해 하나는 기분 좋게 넘겨 보세요.',
      'Keeping score makes everything feel smaller. Let one trivial loss go with good grace.',
    ],
    [
      '계획이 바뀌어도 괜찮은 날',
      'Plans can bend',
      '예상과 조금 다르게 흘러갈 수 있어요. 시간도 예산도 평소보다 넉넉하게 잡아 두세요.',
      'Things may run a little off the plan. Allow more time and more budget than usual.',
    ],
    [
      '쉬는 것도 저축인 날',
      'Rest counts as saving',
      '애쓴 만큼 티가 나지 않아도 쌓이고 있어요. 제시간에 일을 접고 저녁은 나를 위해 비워 두세요.',
      'Your effort is adding up, even where it does not show. Stop on time and keep the evening for yourself.',
    ],
  ],
};
