import type { Localized } from '@dalmasil/saju/types';
import type { CardText } from '../types';

/** From the Fool to the World. */
export const MAJOR_ARCANA: (CardText & { name: Localized })[] = [
  {
    name: { ko: '바보', en: 'The Fool' },
    upright: {
      ko: ['시작, 자유, 모험', '아직 길을 다 몰라도 첫발을 내디딜 때예요.'],
      en: ['Beginnings, freedom, adventure', 'You can set out before you know the whole road.'],
    },
    reversed: {
      ko: ['경솔함, 망설임, 준비 부족', '뛰어들기 전에 발밑을 한 번만 살펴보세요.'],
      en: ['Haste, cold feet, no plan', 'Look once at the ground before you leap.'],
    },
  },
  {
    name: { ko: '마법사', en: 'The Magician' },
    upright: {
      ko: ['재능, 실행, 자신감', '필요한 도구는 이미 손안에 있으니 쓰기만 하면 돼요.'],
      en: ['Skill, action, confidence', 'The tools are already on your table. Pick one up.'],
    },
    reversed: {
      ko: ['산만함, 빈말, 묵힌 재능', '그럴듯한 말보다 실제로 해낸 것을 보세요.'],
      en: ['Distraction, talk, idle talent', 'Trust what gets done over what sounds good.'],
    },
  },
  {
    name: { ko: '여사제', en: 'The High Priestess' },
    upright: {
      ko: ['직관, 고요, 비밀', '조용해지면 이미 알고 있던 답이 들려요.'],
      en: ['Intuition, stillness, secrets', 'In the quiet you will hear what you already know.'],
    },
    reversed: {
      ko: ['소음, 숨긴 마음, 불신', '남의 말이 커져서 내 직감이 묻히고 있어요.'],
      en: ['Noise, hidden feelings, doubt', 'Other voices are drowning out your own.'],
    },
  },
  {
    name: { ko: '여황제', en: 'The Empress' },
    upright: {
      ko: ['풍요, 돌봄, 매력', '정성을 들인 것이 넉넉하게 자라나고 있어요.'],
      en: ['Plenty, care, warmth', 'What you have tended is growing generously.'],
    },
    reversed: {
      ko: ['소진, 과보호, 정체', '남을 챙기느라 비워 둔 내 그릇부터 채우세요.'],
      en: ['Depletion, smothering, lull', 'You have fed everyone else. Fill your own bowl.'],
    },
  },
  {
    name: { ko: '황제', en: 'The Emperor' },
    upright: {
      ko: ['질서, 책임, 안정', '기준을 세우고 지키면 주변도 자리를 잡아요.'],
      en: ['Order, duty, stability', 'Set a clear line and things will settle around it.'],
    },
    reversed: {
      ko: ['고집, 통제, 경직', '꽉 쥘수록 빠져나가니 힘을 조금 빼 보세요.'],
      en: ['Stubbornness, control, rigidity', 'The tighter the grip, the more slips through.'],
    },
  },
  {
    name: { ko: '교황', en: 'The Hierophant' },
    upright: {
      ko: ['조언, 전통, 신뢰', '먼저 걸어 본 사람에게 물으면 길이 짧아져요.'],
      en: ['Counsel, tradition, trust', 'Ask someone who has walked this way before.'],
    },
    reversed: {
      ko: ['관습 탈피, 의문, 내 방식', '남들의 정답이 내게도 맞는지 따져 볼 때예요.'],
      en: ['Questioning, dissent, your way', 'The usual answer may not be the one that fits you.'],
    },
  },
  {
    name: { ko: '연인', en: 'The Lovers' },
    upright: {
      ko: ['사랑, 선택, 조화', '마음과 가치관이 함께 가리키는 쪽을 고르세요.'],
      en: ['Love, choice, harmony', 'Choose where your heart and your values agree.'],
    },
    reversed: {
      ko: ['엇갈림, 유혹, 불균형', '서로 같은 것을 바라는지 솔직히 확인해 보세요.'],
      en: ['Mismatch, temptation, imbalance', 'Check that you both want the same thing.'],
    },
  },
  {
    name: { ko: '전차', en: 'The Chariot' },
    upright: {
      ko: ['전진, 의지, 승리', '방향을 하나로 모으면 속도가 붙어요.'],
      en: ['Drive, will, victory', 'Point everything one way and you will gather speed.'],
    },
    reversed: {
      ko: ['방향 상실, 조급함, 제동', '더 빨리 달리기 전에 목적지부터 다시 보세요.'],
      en: ['Drift, hurry, stalling', 'Check the destination before you push harder.'],
    },
  },
  {
    name: { ko: '힘', en: 'Strength' },
    upright: {
      ko: ['용기, 인내, 부드러움', '부드럽게 버티는 쪽이 결국 더 강해요.'],
      en: ['Courage, patience, gentleness', 'A steady, gentle hand does what force cannot.'],
    },
    reversed: {
      ko: ['위축, 자기 의심, 욱하는 마음', '힘이 없는 게 아니라 잠시 지쳐 있을 뿐이에요.'],
      en: ['Self-doubt, fatigue, temper', 'Your strength is still there. It is only tired.'],
    },
  },
  {
    name: { ko: '은둔자', en: 'The Hermit' },
    upright: {
      ko: ['성찰, 혼자만의 시간, 지혜', '한 걸음 물러나면 다음 한 걸음이 보여요.'],
      en: ['Reflection, solitude, wisdom', 'Step away, and the next step comes into view.'],
    },
    reversed: {
      ko: ['고립, 회피, 생각 과잉', '혼자 충분히 생각했으니 이제 문을 열어 보세요.'],
      en: ['Isolation, hiding, brooding', 'You have thought alone long enough. Open the door.'],
    },
  },
  {
    name: { ko: '운명의 수레바퀴', en: 'Wheel of Fortune' },
    upright: {
      ko: ['전환점, 기회, 순환', '흐름이 바뀌고 있으니 다가오는 기회에 올라타세요.'],
      en: ['Turning point, luck, cycles', 'Things are turning. Be ready to move with them.'],
    },
    reversed: {
      ko: ['지연, 반복, 엇박자', '같은 일이 되풀이된다면 내 습관부터 바꿔 보세요.'],
      en: ['Delay, repeats, bad timing', 'If it keeps happening, change your part in it.'],
    },
  },
  {
    name: { ko: '정의', en: 'Justice' },
    upright: {
      ko: ['균형, 사실, 공정함', '감정을 잠시 내려놓고 사실만 저울에 올려 보세요.'],
      en: ['Balance, facts, fairness', 'Put only the facts on the scale, then decide.'],
    },
    reversed: {
      ko: ['편견, 억울함, 책임 회피', '한쪽 이야기만으로 결론을 내리고 있지 않나요?'],
      en: ['Bias, unfairness, excuses', 'You may be judging on half of the story.'],
    },
  },
  {
    name: { ko: '매달린 사람', en: 'The Hanged Man' },
    upright: {
      ko: ['멈춤, 새 관점, 기다림', '멈춰 있는 동안 전에는 못 보던 것이 보여요.'],
      en: ['Pause, new angle, waiting', 'This pause shows you what motion was hiding.'],
    },
    reversed: {
      ko: ['헛수고, 미루기, 답답함', '기다려도 달라지지 않는 일이라면 내려와도 돼요.'],
      en: ['Stalling, limbo, wasted effort', 'If waiting changes nothing, you can stop waiting.'],
    },
  },
  {
    name: { ko: '죽음', en: 'Death' },
    upright: {
      ko: ['마무리, 변화, 새 출발', '한 막이 끝나야 다음 막이 열려요.'],
      en: ['Endings, change, renewal', 'One chapter closes so that the next can open.'],
    },
    reversed: {
      ko: ['미련, 저항, 더딘 변화', '이미 끝난 것을 붙드느라 손이 모자라요.'],
      en: ['Clinging, resistance, slow change', 'Your hands are full of something that is over.'],
    },
  },
  {
    name: { ko: '절제', en: 'Temperance' },
    upright: {
      ko: ['조율, 중용, 회복', '조금씩 섞고 맞추다 보면 알맞은 온도를 찾아요.'],
      en: ['Blending, measure, recovery', 'Small adjustments will find the right mix.'],
    },
    reversed: {
      ko: ['과함, 불협, 흐트러진 리듬', '한쪽으로 쏠린 생활의 리듬부터 되찾으세요.'],
      en: ['Excess, discord, lost rhythm', 'One thing is taking too much. Even it out.'],
    },
  },
  {
    name: { ko: '악마', en: 'The Devil' },
    upright: {
      ko: ['집착, 유혹, 습관', '나를 묶은 사슬은 생각보다 느슨해요.'],
      en: ['Attachment, temptation, habit', 'The chain that holds you is looser than it looks.'],
    },
    reversed: {
      ko: ['해방, 자각, 끊어 내기', '무엇에 매였는지 알았으니 벗어날 수 있어요.'],
      en: ['Release, awareness, breaking free', 'You can see the hook now, so you can slip it.'],
    },
  },
  {
    name: { ko: '탑', en: 'The Tower' },
    upright: {
      ko: ['급변, 깨달음, 재건', '흔들려 무너지는 것은 처음부터 약했던 부분이에요.'],
      en: ['Upheaval, truth, rebuilding', 'What shakes loose was never holding you up.'],
    },
    reversed: {
      ko: ['미룬 변화, 여진, 고비 넘김', '금이 간 곳은 작을 때 손보는 편이 나아요.'],
      en: ['Near miss, tremors, put-off change', 'Mend the crack while it is still small.'],
    },
  },
  {
    name: { ko: '별', en: 'The Star' },
    upright: {
      ko: ['희망, 치유, 영감', '바라는 마음을 숨기지 않아도 되는 때예요.'],
      en: ['Hope, healing, inspiration', 'It is safe to hope out loud again.'],
    },
    reversed: {
      ko: ['낙담, 먼 기대, 자신감 저하', '구름에 가렸을 뿐 별은 그 자리에 있어요.'],
      en: ['Low spirits, doubt, far-off hopes', 'The star is still there behind the cloud.'],
    },
  },
  {
    name: { ko: '달', en: 'The Moon' },
    upright: {
      ko: ['불확실함, 상상, 꿈', '아직 어스름하니 짐작을 사실로 여기지 마세요.'],
      en: ['Uncertainty, imagination, dreams', 'The light is dim. Keep guesses apart from facts.'],
    },
    reversed: {
      ko: ['걷히는 안개, 진실, 안도', '오해가 풀리고 걱정의 실제 크기가 드러나요.'],
      en: ['Clearing fog, truth, relief', 'The fog lifts, and the worry shrinks to its size.'],
    },
  },
  {
    name: { ko: '태양', en: 'The Sun' },
    upright: {
      ko: ['기쁨, 성공, 활력', '있는 그대로 드러낼수록 일이 환하게 풀려요.'],
      en: ['Joy, success, vitality', 'Show up as you are and the day opens for you.'],
    },
    reversed: {
      ko: ['늦은 기쁨, 과신, 흐린 날', '기대가 너무 커서 이미 온 기쁨을 놓치기 쉬워요.'],
      en: ['Late joy, high hopes, haze', 'Big expectations can hide the good already here.'],
    },
  },
  {
    name: { ko: '심판', en: 'Judgement' },
    upright: {
      ko: ['부름, 재기, 결단', '접어 두었던 일에 다시 답할 기회가 와요.'],
      en: ['Calling, revival, decision', 'Something you set aside is asking for an answer.'],
    },
    reversed: {
      ko: ['자책, 후회, 미룬 대답', '지난 일에서 배울 것만 챙기고 자책은 두고 가세요.'],
      en: ['Self-blame, regret, hesitation', 'Take the lesson with you and leave the blame.'],
    },
  },
  {
    name: { ko: '세계', en: 'The World' },
    upright: {
      ko: ['완성, 성취, 넓은 무대', '한 바퀴를 다 돌았으니 마음껏 기뻐해도 돼요.'],
      en: ['Completion, arrival, wholeness', 'You have come full circle. Let yourself enjoy it.'],
    },
    reversed: {
      ko: ['미완, 마지막 고비, 아쉬움', '거의 다 왔으니 남은 매듭 하나를 지으세요.'],
      en: ['Loose ends, last stretch, almost', 'You are nearly there. Tie the last knot.'],
    },
  },
];
