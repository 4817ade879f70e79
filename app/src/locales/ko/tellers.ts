export const tellers = {
  bigPicture: { name: '청산', specialty: '인생의 큰 그림', tone: '느긋하고 깊게' },
  love: { name: '연우', specialty: '연애와 관계', tone: '다정하고 섬세하게' },
  action: { name: '도진', specialty: '현실적인 실행 계획', tone: '또렷하고 단호하게' },
  daily: { name: '보리', specialty: '소소한 일상 고민', tone: '가볍고 유쾌하게' },
} as const;
