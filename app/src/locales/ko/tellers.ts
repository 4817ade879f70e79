export const tellers = {
  bigPicture: {
    name: '청산',
    specialty: '인생의 큰 그림',
    tone: '느긋하고 깊게',
    greeting: '서두를 것 없네. 큰 물줄기부터 짚어 보세.',
  },
  love: {
    name: '연우',
    specialty: '연애와 관계',
    tone: '다정하고 섬세하게',
    greeting: '마음에 담아 둔 이야기, 편하게 들려주세요.',
  },
  action: {
    name: '도진',
    specialty: '현실적인 실행 계획',
    tone: '또렷하고 단호하게',
    greeting: '언제 무엇을 할지, 순서대로 짚어 드립니다.',
  },
  daily: {
    name: '보리',
    specialty: '소소한 일상 고민',
    tone: '가볍고 유쾌하게',
    greeting: '왔구나! 뭐든 물어봐. 뚝딱 봐 줄게.',
  },
  picker: {
    title: '누구와 이야기할까요?',
    hint: '같은 고민도 보는 눈과 말투가 달라요.',
    sajuOf: '{{name, 님}}의 사주',
    read: '지난 풀이',
    button: '{{action}} · {{price}}',
    signUp: '가입 필요',
    actions: {
      reopen: '{{teller}}의 풀이 다시 보기',
      saju: '{{teller}}에게 사주 보기',
      compatSolo: '{{teller}}에게 궁합 보기',
      compatRoom: '{{teller, 와/과}} 방 만들기',
      tarot: '{{teller}}에게 타로 보기',
      face: '{{teller}}에게 관상 보기',
      fortune: '{{teller}}에게 운세 묻기',
    },
  },
} as const;
