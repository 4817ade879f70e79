export const settings = {
  member: '달마실 회원',
  guest: {
    title: '가입하고 풀이를 간직하세요',
    message: '기기를 바꿔도 기록이 남고, 궁합과 타로, 관상도 볼 수 있어요.',
    action: '가입 또는 로그인',
  },
  profiles: '{{count}}명 저장됨',
  store: '이용권 상점',
  storeHint: '이용권 모으기와 이용 내역',
  language: '언어',
  languages: { ko: '한국어', en: 'English' },
  theme: '테마',
  themes: { system: '기기 설정', light: '밝게', dark: '어둡게' },
  contact: '문의하기',
  version: '달마실 {{version}}',
  signOut: {
    action: '로그아웃',
    title: '로그아웃할까요?',
    message: '이 기기에 저장된 내용은 지워져요. 풀이와 이용권은 다시 로그인하면 그대로 있어요.',
  },
  deletion: {
    action: '내 데이터 삭제',
    title: '모든 데이터를 지울까요?',
    guestMessage: '프로필과 상담 기록이 바로 지워지고, 되돌릴 수 없어요.',
    message:
      '계정과 프로필, 상담 기록이 바로 지워지고 모든 기기에서 로그아웃돼요. 되돌릴 수 없어요. 결제 기록은 법에 따라 계정과 분리해 보관해요.',
    rightsLost: '남은 이용권 {{count}}개도 함께 사라져요.',
    confirm: '모두 삭제',
    done: '데이터를 모두 지웠어요',
  },
} as const;
