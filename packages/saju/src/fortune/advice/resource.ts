import type { DayAdvice } from './types';

export const indirectResource: DayAdvice = {
  good: [
    [
      '직감이 먼저 답을 아는 날',
      'Your hunch is onto something',
      '설명하기 어려운 느낌이 좋은 실마리가 돼요. 처음 떠오른 생각을 적어 두고 따라가 보세요.',
      'A feeling you cannot explain is a good lead. Write down your first thought and follow it up.',
    ],
    [
      '깊이 팔수록 보물이 나오는 날',
      'Dig deeper and find treasure',
      '남들이 지나친 곳에서 핵심이 보여요. 궁금했던 주제 하나를 끝까지 파고들어 보세요.',
      'You spot what matters where others skim. Follow one question all the way down.',
    ],
    [
      '우연히 펼친 곳에 힌트가 있는 날',
      'A clue turns up by chance',
      '상관없어 보이던 것들이 하나로 이어져요. 평소에 보지 않던 분야의 글을 읽어 보세요.',
      'Unrelated things begin to connect. Read something from a field you never visit.',
    ],
    [
      '남다른 시선이 무기가 되는 날',
      'Seeing it differently is your edge',
      '한발 떨어져 본 덕분에 빈틈을 찾게 돼요. 혼자만 품고 있던 생각을 조용히 나눠 보세요.',
      'Standing a little apart lets you see the gap. Quietly share the thought you have kept to yourself.',
    ],
  ],
  mixed: [
    [
      '한발 물러서면 보이는 날',
      'Step back to see it',
      '뛰어들기보다 지켜볼 때 얻는 것이 많아요. 의견을 정하기 전에 분위기부터 읽어 보세요.',
      'You learn more from watching than from wading in. Read the room before you take a side.',
    ],
    [
      '멍하니 있는 시간이 필요한 날',
      'Let your mind wander',
      '생각은 쉬는 동안에도 익어 가요. 차 한 잔을 들고 10분만 창밖을 바라보세요.',
      'Ideas ripen while you are not looking. Take a cup of tea to the window for ten minutes.',
    ],
    [
      '묵은 메모를 다시 펼치는 날',
      'Reopen an old notebook',
      '예전에 접어 둔 생각이 새롭게 읽혀요. 저장만 해 둔 글이나 메모 하나를 꺼내 보세요.',
      'An idea you once shelved reads differently now. Pull out one note or article you saved and forgot.',
    ],
    [
      '호기심을 조금만 따라가 보는 날',
      'Follow your curiosity a little way',
      '샛길이 재미있어 본래 일을 잊기 쉬워요. 딴짓할 시간을 20분 정해 놓고 마음껏 즐기세요.',
      'The detours are tempting enough to lose you the afternoon. Set aside twenty minutes and enjoy them.',
    ],
  ],
  hard: [
    [
      '생각은 줄이고 몸은 움직이는 날',
      'Less thinking, more moving',
      '같은 고민이 머릿속을 맴돌기 쉬워요. 설거지처럼 끝이 분명한 일을 하나 해 보세요.',
      'The same worry may keep going round. Do something with a clear end, like the dishes.',
    ],
    [
      '짐작 대신 물어보는 날',
      'Ask, rather than guess',
      '짧은 답장에 숨은 뜻은 대개 없어요. 마음에 걸리면 가볍게 직접 물어보세요.',
      'A short reply rarely has a hidden meaning. If it nags at you, just ask, lightly.',
    ],
    [
      '밤의 고민은 아침에 맡기는 날',
      'Leave it to the morning',
      '늦은 시간에는 작은 일도 커 보여요. 걱정을 종이에 옮겨 적고 일찍 불을 끄세요.',
      'Small things look large late at night. Put the worry on paper and turn the light off early.',
    ],
    [
      '동굴에도 창을 하나 내는 날',
      'Open a window in your cave',
      '혼자 있고 싶은 마음은 자연스러워요. 다만 편한 사람 한 명에게는 짧은 안부를 남겨 보세요.',
      'Wanting to be alone is natural. Still, send a line to one person who is easy to be with.',
    ],
  ],
};

export const directResource: DayAdvice = {
  good: [
    [
      '손 내밀면 잡아 주는 날',
      'Reach out and help is there',
      '나를 아끼는 사람들의 마음이 가까이 있어요. 믿을 만한 선배나 어른에게 조언을 구해 보세요.',
      'People who care about you are close at hand. Ask someone older or wiser what they would do.',
    ],
    [
      '배우는 대로 내 것이 되는 날',
      'What you learn will stick',
      '어렵던 내용이 한결 쉽게 들어와요. 덮어 두었던 책이나 강의를 다시 열어 보세요.',
      'Difficult material goes in more easily. Reopen the book or the course you set aside.',
    ],
    [
      '기다리던 소식이 가까워지는 날',
      'Good news is drawing near',
      '서류와 연락이 순하게 오가는 흐름이에요. 답을 기다리던 곳에 정중히 한 번 더 물어보세요.',
      'Papers and messages are moving smoothly. Send a polite nudge where you have been waiting to hear.',
    ],
    [
      '받는 것도 복이 되는 날',
      'Let yourself be looked after',
      '누군가의 호의가 하루를 가볍게 해 줘요. 사양하지 말고 기쁘게 받아 보세요.',
      'Someone’s kindness can lighten the whole day. Accept it gladly, without the usual protest.',
    ],
  ],
  mixed: [
    [
      '조용히 내실을 다지는 날',
      'A quiet day for refilling',
      '내보이기보다 쌓아 두기에 알맞은 때예요. 좋아하는 자리에서 열 쪽만 읽어 보세요.',
      'This is a time for taking in more than putting out. Read ten pages in your favourite seat.',
    ],
    [
      '아는 것도 다시 보는 날',
      'Go over what you know',
      '새것보다 복습에서 얻는 게 많아요. 최근에 배운 것을 내 말로 정리해 보세요.',
      'Review gives you more than novelty does. Put something you learned lately into your own words.',
    ],
    [
      '집밥 같은 안부가 그리운 날',
      'Call someone who feels like home',
      '익숙한 목소리가 마음의 중심을 잡아 줘요. 가족이나 고마운 분께 전화를 걸어 보세요.',
      'A familiar voice steadies you. Ring a relative, or someone who once helped you along.',
    ],
    [
      '뿌리에 물을 주는 날',
      'Water the roots',
      '당장 티가 나지 않는 준비가 나중에 힘이 돼요. 다음 주에 쓸 자료를 미리 모아 두세요.',
      'Groundwork that nobody sees will pay off later. Gather what you will need next week.',
    ],
  ],
  hard: [
    [
      '준비는 이미 충분한 날',
      'You are readier than you feel',
      '더 알아봐야 할 것 같아 발이 묶이기 쉬워요. 검색을 멈추고 서툰 초안부터 만들어 보세요.',
      'One more bit of research can keep you stuck. Stop searching and make a rough first draft.',
    ],
    [
      '조언은 듣고 선택은 내가 하는 날',
      'Hear the advice, then choose',
      '좋은 뜻으로 건넨 말도 많으면 헷갈려요. 남에게 묻기 전에 내 답부터 적어 보세요.',
      'Even kind advice confuses when there is too much. Write your own answer before you ask for theirs.',
    ],
    [
      '이불 밖도 꽤 괜찮은 날',
      'It is nicer out than you think',
      '편한 자리에 오래 머물면 오히려 처져요. 창문을 열고 동네를 한 바퀴 돌아보세요.',
      'Too long in a cosy spot leaves you sluggish. Open a window, then take a turn round the block.',
    ],
    [
      '기다리는 동안 내 일을 하는 날',
      'Get on while you wait',
      '답이 늦는다고 나쁜 소식은 아니에요. 확인은 한 번만 하고 내가 할 수 있는 일로 돌아오세요.',
      'A slow answer is not a bad one. Check once, then go back to what is in your hands.',
    ],
  ],
};
