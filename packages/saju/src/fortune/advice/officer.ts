import type { DayAdvice } from './types';

export const indirectOfficer: DayAdvice = {
  good: [
    [
      '어려운 일부터 해치우는 날',
      'Do the hard thing first',
      '적당한 긴장이 집중력으로 바뀌어요. 가장 피하고 싶던 일에 제일 먼저 손을 대 보세요.',
      'A little pressure sharpens your focus. Begin with the job you have most wanted to avoid.',
    ],
    [
      '고비가 디딤돌이 되는 날',
      'The hurdle becomes a step up',
      '까다로운 일이 내 실력을 보여 줄 기회가 돼요. 다들 망설일 때 손을 들어 보세요.',
      'A tricky task is your chance to show what you can do. Raise your hand while the others hesitate.',
    ],
    [
      '결단이 길을 여는 날',
      'A clear choice opens the way',
      '오래 재던 일의 답이 선명해져요. 미뤄 온 작은 결정 하나를 매듭지어 보세요.',
      'Something you have long weighed is coming into focus. Settle one small decision you have been circling.',
    ],
    [
      '생각보다 강한 나를 만나는 날',
      'You are tougher than you thought',
      '버거워 보이던 일도 막상 해 보면 들 만해요. 평소의 한계에서 한 걸음만 더 가 보세요.',
      'What looked too heavy turns out to be liftable. Go one step past where you usually stop.',
    ],
  ],
  mixed: [
    [
      '마감이 나를 도와주는 날',
      'A deadline is your friend',
      '조금 빠듯할 때 오히려 속도가 붙어요. 늘어지던 일에 스스로 마감 시간을 정해 주세요.',
      'You move better when time is a little tight. Give a drifting task a deadline of your own.',
    ],
    [
      '급한 일과 중요한 일을 가리는 날',
      'Sort the urgent from the important',
      '여기저기서 나를 찾는 흐름이에요. 꼭 내가 해야 하는 한 가지부터 골라 보세요.',
      'Everyone seems to want a piece of you. Start with the one thing that only you can do.',
    ],
    [
      '신발 끈을 고쳐 매는 날',
      'Retie your laces',
      '준비한 만큼 마음이 든든해져요. 다가올 일 하나를 머릿속으로 미리 연습해 보세요.',
      'Preparation is what settles your nerves. Run through one coming event in your head.',
    ],
    [
      '쓴소리에서 알맹이만 챙기는 날',
      'Keep the lesson, drop the sting',
      '무뚝뚝한 말 속에도 쓸 만한 조언이 있어요. 말투는 흘려보내고 내용만 한 줄 적어 두세요.',
      'A blunt remark may have good advice inside. Let the tone go and note down the point.',
    ],
  ],
  hard: [
    [
      '어깨의 힘을 빼는 날',
      'Let your shoulders drop',
      '일이 실제보다 크게 느껴질 수 있어요. 숨을 길게 내쉬고 바로 다음 한 단계만 생각하세요.',
      'Things may feel bigger than they are. Breathe out slowly and think only of the very next step.',
    ],
    [
      '소나기는 잠시 피해 가는 날',
      'Wait out the shower',
      '모든 일에 정면으로 맞설 필요는 없어요. 껄끄러운 이야기는 여유 있는 날로 옮겨 보세요.',
      'Not everything has to be met head-on. Move the awkward conversation to a roomier day.',
    ],
    [
      '버틴 것만으로 잘한 날',
      'Getting through counts as a win',
      '눈에 띄는 성과가 없어도 충분히 애쓰고 있어요. 하루 끝에 작은 보상을 준비해 두세요.',
      'You are doing plenty, even with nothing to show yet. Line up a small treat for the evening.',
    ],
    [
      '10분의 여유가 나를 지키는 날',
      'Ten spare minutes go a long way',
      '쫓기는 기분만 덜어도 한결 수월해요. 조금 일찍 나서고 일정 사이를 띄워 두세요.',
      'It all gets easier once you are not rushing. Leave a little early and put space between plans.',
    ],
  ],
};

export const directOfficer: DayAdvice = {
  good: [
    [
      '묵묵히 해 온 일을 인정받는 날',
      'Quiet work gets its due',
      '지켜보던 사람들이 내 꾸준함을 알아봐요. 칭찬을 들으면 손사래 대신 고맙다고 답하세요.',
      'People have noticed how steady you are. If praise comes, say thank you and let it stand.',
    ],
    [
      '정문으로 들어가면 열리는 날',
      'The front door is open',
      '정식으로 밟는 절차가 매끄럽게 이어져요. 미뤄 둔 신청이나 보고를 해 보세요.',
      'The proper channels run smoothly. Send the application or the report that has been waiting.',
    ],
    [
      '내 말에 믿음이 실리는 날',
      'Your word carries weight',
      '차분한 태도가 어떤 말재주보다 잘 통해요. 중요한 사람에게 내 계획을 설명해 보세요.',
      'A calm manner persuades better than clever talk. Walk someone who matters through your plan.',
    ],
    [
      '단정한 첫인상이 오래가는 날',
      'A good impression lasts',
      '예의와 정성이 그대로 전해져요. 아끼는 옷을 꺼내 입고 먼저 인사해 보세요.',
      'Care and courtesy come across clearly. Wear something you feel good in and be first to say hello.',
    ],
  ],
  mixed: [
    [
      '기본만 지켜도 든든한 날',
      'The basics will carry you',
      '특별한 묘수가 필요 없는 흐름이에요. 약속 시간을 지키고 밀린 답장을 보내 보세요.',
      'No masterstroke is needed. Be on time, and answer the messages that are waiting.',
    ],
    [
      '나만의 규칙을 세우는 날',
      'Make one rule of your own',
      '기준이 있으면 고민이 줄어요. 자주 망설이는 일에 간단한 원칙 하나를 정해 보세요.',
      'A standard saves a lot of dithering. Pick a simple rule for a choice that keeps coming up.',
    ],
    [
      '중간 점검이 힘이 되는 날',
      'Check in along the way',
      '방향만 맞춰 두면 되돌아갈 일이 없어요. 다 끝내기 전에 진행 상황을 먼저 나눠 보세요.',
      'Agreeing on the direction saves a trip back. Share your progress before you have finished.',
    ],
    [
      '맡은 만큼만 책임지는 날',
      'Carry only what is yours',
      '내 자리를 지키는 것으로 충분해요. 새 일을 받기 전에 달력부터 열어 보세요.',
      'Doing your own part is enough. Open your calendar before you take on anything new.',
    ],
  ],
  hard: [
    [
      '남의 눈보다 내 마음을 보는 날',
      'Mind yourself, not the audience',
      '평가받는 기분이 들어도 사람들은 생각보다 너그러워요. 스스로 잘한 일 하나를 꼽아 보세요.',
      'You may feel judged, but people are kinder than you think. Name one thing you did well.',
    ],
    [
      '작은 글씨까지 읽어 보는 날',
      'Read the small print',
      '절차가 평소보다 더디게 느껴질 수 있어요. 내기 전에 날짜와 이름을 한 번 더 확인하세요.',
      'Formalities may feel slower than usual. Check the dates and names once more before you hand it in.',
    ],
    [
      '모범생을 하루 쉬는 날',
      'You can skip being perfect',
      '해야 한다는 생각이 쌓여 마음이 빡빡해져요. 아무도 시키지 않은 숙제 하나를 내려놓으세요.',
      'The shoulds are piling up. Drop one duty that nobody actually gave you.',
    ],
    [
      '지킬 수 있는 만큼만 약속하는 날',
      'Promise a little less',
      '기대에 맞추려다 무리하기 쉬워요. 언제까지 되느냐고 물으면 하루를 더해서 답하세요.',
      'It is easy to overreach in order to please. When asked how long it will take, add a day.',
    ],
  ],
};
