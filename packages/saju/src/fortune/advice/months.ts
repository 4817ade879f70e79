import type { TenGod, Tone } from '../../types';
import type { Advice } from './types';

export const MONTH_ADVICE: Record<TenGod, Record<Tone, Advice>> = {
  friend: {
    good: [
      '내 이름으로 나서는 달',
      'A month to back yourself',
      '중심이 단단해지고 뜻이 맞는 사람도 모여요. 오래 품어 온 계획의 첫걸음을 좋은 날에 맞춰 떼어 보세요.',
      'You feel surer of yourself, and like minds gather. Pick one of your best days to begin a long-held plan.',
    ],
    mixed: [
      '내 리듬을 되찾는 달',
      'A month to find your rhythm',
      '큰 굴곡이 없어 생활을 다듬기 좋아요. 함께할 친구를 정해 습관 하나를 4주 동안 이어 가 보세요.',
      'With few ups and downs, you can put your routine in order. Find a friend and keep one habit for four weeks.',
    ],
    hard: [
      '짐을 나눠 드는 달',
      'A month to share the load',
      '혼자 해내려는 마음이 커져 쉽게 지칠 수 있어요. 한 주에 한 번은 다른 사람의 방식에 맡겨 보세요.',
      'Wanting to manage alone can wear you out. Once a week, let something be done another person’s way.',
    ],
  },
  rival: {
    good: [
      '겨루면서 자라는 달',
      'A month to rise to the contest',
      '좋은 맞수와 동료가 나를 끌어올려요. 대회든 공모든 실력을 견줄 자리에 이름을 올려 보세요.',
      'Good rivals and teammates pull you upward. Enter something that lets you test yourself.',
    ],
    mixed: [
      '선을 그어야 편한 달',
      'A month for clear lines',
      '어울릴 일이 늘고 시간과 돈도 함께 나가요. 모임에 쓸 몫을 월초에 정해 두세요.',
      'There is more company, and it takes time and money. Decide early how much of each to give it.',
    ],
    hard: [
      '내 몫을 잘 지키는 달',
      'A month to mind your share',
      '남의 속도와 부탁에 흔들리기 쉬워요. 큰 약속은 그 자리에서 답하지 말고 하루 뒤에 정하세요.',
      'Other people’s pace and requests can sway you. Give any big commitment a night before you answer.',
    ],
  },
  eatingGod: {
    good: [
      '즐기는 만큼 열매 맺는 달',
      'A month when joy bears fruit',
      '좋아서 하는 일에 결과가 따라와요. 만들고 싶던 것 하나를 끝까지 완성해 보세요.',
      'What you do for love gets results. Take one thing you have wanted to make all the way to finished.',
    ],
    mixed: [
      '천천히 맛이 드는 달',
      'A month to let things ripen',
      '서두르지 않아도 솜씨가 조금씩 늘어요. 한 주에 한 번은 취미에 쓸 시간을 비워 두세요.',
      'Your skill grows without any hurry. Keep one evening a week for a hobby.',
    ],
    hard: [
      '힘을 아껴 쓰는 달',
      'A month to pace yourself',
      '내주는 것이 많아 기운이 달릴 수 있어요. 일정을 잡을 때 쉬는 날부터 먼저 적어 두세요.',
      'You may be giving out more than you take in. When you plan, put the days off in first.',
    ],
  },
  hurtingOfficer: {
    good: [
      '내 목소리가 멀리 가는 달',
      'A month when your voice carries',
      '새로운 생각과 표현이 환영받아요. 서랍 속 기획이나 작품을 사람들 앞에 내놓아 보세요.',
      'Fresh ideas get a warm hearing. Take the plan or the piece out of the drawer and show it.',
    ],
    mixed: [
      '작게 바꿔 보는 달',
      'A month for small experiments',
      '익숙한 방식이 답답해지는 때예요. 한꺼번에 뒤집기보다 한 주에 하나씩 바꿔 보세요.',
      'The usual ways start to chafe. Change one thing a week, and leave the rest standing.',
    ],
    hard: [
      '말을 고르고 다듬는 달',
      'A month to choose your words',
      '눈이 예리해지는 만큼 말도 뾰족해지기 쉬워요. 하고 싶은 말은 일기에 먼저 써 보세요.',
      'As your eye sharpens, so can your tongue. Try it out in a diary before you say it aloud.',
    ],
  },
  indirectWealth: {
    good: [
      '무대가 넓어지는 달',
      'A month of wider horizons',
      '새로운 사람과 제안이 자주 찾아와요. 가 본 적 없는 모임이나 장소를 일정에 넣어 보세요.',
      'New people and offers come by often. Put a place or a gathering you have never tried in the diary.',
    ],
    mixed: [
      '고르는 눈이 필요한 달',
      'A month to pick and choose',
      '할 수 있는 일이 많아 마음이 바빠요. 가장 끌리는 두 가지에만 시간을 써 보세요.',
      'So much is possible that your mind races. Give your time to the two things that draw you most.',
    ],
    hard: [
      '벌이기보다 다지는 달',
      'A month to firm things up',
      '솔깃한 이야기에 힘이 흩어지기 쉬워요. 새 일을 더하기 전에 하던 일 하나를 끝내세요.',
      'Tempting ideas can scatter your effort. Finish one thing before you add another.',
    ],
  },
  directWealth: {
    good: [
      '차곡차곡 거두는 달',
      'A month of steady harvest',
      '들인 노력이 손에 잡히는 결과로 돌아와요. 셀 수 있는 목표를 하나 세우고 매주 기록해 보세요.',
      'Effort comes back as something you can hold. Set one goal that you can count, and track it weekly.',
    ],
    mixed: [
      '살림을 정돈하는 달',
      'A month to put your house in order',
      '생활의 틀을 손보기에 알맞아요. 시간과 돈이 어디로 가는지 한 달만 적어 보세요.',
      'It is a good time to tune up daily life. For these few weeks, note where your time and money go.',
    ],
    hard: [
      '여유분을 남겨 두는 달',
      'A month to leave a margin',
      '챙길 것이 많아 마음이 빠듯할 수 있어요. 계획은 열에 여덟만 채우고 나머지는 비워 두세요.',
      'With so much to look after, things can feel tight. Fill four fifths of your plan and leave the rest open.',
    ],
  },
  indirectOfficer: {
    good: [
      '한 단계 올라서는 달',
      'A month to step up',
      '묵직한 과제가 나를 키워 줘요. 조금 벅찬 역할이 오면 도울 사람을 정해 두고 맡아 보세요.',
      'A weighty task will be the making of you. If a bigger role comes, line up some help and try it.',
    ],
    mixed: [
      '맷집을 기르는 달',
      'A month to build stamina',
      '바쁘지만 감당할 만한 흐름이에요. 덩치 큰 일은 주 단위로 쪼개서 하나씩 넘어가세요.',
      'It is busy, but within your strength. Cut the big job into weeks and take them one at a time.',
    ],
    hard: [
      '나를 먼저 돌보는 달',
      'A month to look after yourself',
      '해내야 할 일이 많게 느껴질 수 있어요. 잠자는 시간부터 지키고, 버거우면 일찍 도움을 청하세요.',
      'A lot may be asked of you. Guard your sleep first, and ask for help early.',
    ],
  },
  directOfficer: {
    good: [
      '믿음이 자리가 되는 달',
      'A month when trust opens doors',
      '꾸준함이 평판으로 돌아오는 때예요. 그동안 해 온 일을 정리해 필요한 사람에게 보여 주세요.',
      'Steadiness is turning into a good name. Write up what you have done and show the person who should know.',
    ],
    mixed: [
      '순서대로 풀어 가는 달',
      'A month to go in order',
      '정해진 길을 따를 때 가장 편해요. 마감과 약속을 달력 한곳에 모아 두세요.',
      'The marked path is the easiest one. Gather every deadline and promise in one calendar.',
    ],
    hard: [
      '기대의 무게를 더는 달',
      'A month to lighten expectations',
      '잘해야 한다는 마음이 앞서기 쉬워요. 맡은 일의 범위를 처음에 분명히 해 두세요.',
      'The wish to do well can run ahead of you. Agree at the start on what is yours to do.',
    ],
  },
  indirectResource: {
    good: [
      '영감이 깊어지는 달',
      'A month of deep inspiration',
      '혼자 파고드는 시간에서 남다른 것이 나와요. 늘 궁금했던 분야를 하나 골라 배워 보세요.',
      'Time spent digging alone turns up something original. Pick a subject you have always wondered about.',
    ],
    mixed: [
      '안을 들여다보는 달',
      'A month to look inward',
      '속도를 내기보다 방향을 살피기 좋아요. 주말마다 한 주를 세 줄로 돌아보세요.',
      'Direction matters more than speed for now. Each weekend, sum up the week in three lines.',
    ],
    hard: [
      '생각 밖으로 걸어 나오는 달',
      'A month to get out of your head',
      '고민이 길어져 시작이 늦어지기 쉬워요. 사람을 만나 함께 걷는 약속을 매주 하나씩 잡아 보세요.',
      'Long thoughts can delay a start. Arrange a walk with someone every week.',
    ],
  },
  directResource: {
    good: [
      '도움과 배움이 찾아오는 달',
      'A month of help and learning',
      '이끌어 주는 사람을 만나기 좋고 공부도 잘돼요. 미뤄 둔 배움을 시작하고 모르는 것은 물어보세요.',
      'Guides are easy to find and study goes well. Start the course you put off, and ask when you do not know.',
    ],
    mixed: [
      '다음을 위해 채우는 달',
      'A month to stock up',
      '눈에 띄는 변화보다 준비에 어울리는 때예요. 다음 계절에 필요한 것 하나를 익혀 두세요.',
      'It suits preparation more than visible change. Learn one thing that next season will ask of you.',
    ],
    hard: [
      '기다리기보다 해 보는 달',
      'A month to try, not wait',
      '편안함에 기대어 미루기 쉬워요. 준비가 덜 된 것 같아도 시작할 날짜부터 정해 두세요.',
      'Comfort makes it easy to delay. Set a starting date, even if you do not feel quite ready.',
    ],
  },
};
