export const home = {
  tiles: {
    saju: { title: '사주', hint: '타고난 나' },
    compatibility: { title: '궁합', hint: '혼자, 또 함께' },
    tarot: { title: '타로', hint: '세 장의 답' },
    face: { title: '관상', hint: '얼굴의 이야기' },
    fortune: { title: '운세', hint: '오늘과 이번 달' },
    history: { title: '기록', hint: '지난 상담' },
  },
  whoseSaju: '누구의 사주를 볼까요?',
  resume: '이어서 이야기하기',
  guest: {
    title: '가입하고 풀이 간직하기',
    message: '지금은 이 기기에서만 볼 수 있어요. 이메일만 있으면 돼요.',
  },
} as const;
