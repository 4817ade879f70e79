export const room = {
  invitation: '{{name, 님}}이 달마실에서 같이 궁합을 보자고 해요. 가입 없이 바로 들어올 수 있어요.\n{{url}}',
  emptySeat: '빈자리',
  yourSeat: '내 자리',
  chartShared: {
    title: '이름과 사주 글자가 서로에게 보여요',
    detail: '생년월일과 시각은 보이지 않지만, 사주를 읽을 줄 알면 짐작할 수 있어요.',
  },
  waiting: {
    title: '상대를 기다리고 있어요',
    hint: '상대가 들어오면 바로 시작해요.\n화면을 나가도 기록에서 다시 열 수 있어요.',
    link: '초대 링크',
    validUntil: '{{date}}까지 들어올 수 있어요',
    copy: '링크 복사',
    copied: '링크를 복사했어요. 상대에게 보내 주세요.',
    share: '초대 링크 보내기',
  },
  cancel: {
    action: '초대 취소',
    title: '초대를 취소할까요?',
    message: '보낸 링크는 더 이상 쓸 수 없고, 이용권 {{count}}개는 바로 돌려드려요.',
    confirm: '취소하고 돌려받기',
    keep: '계속 기다리기',
  },
  closed: {
    title: '초대가 종료되었어요',
    refunded: '아무도 들어오지 않아 이용권 {{count}}개를 돌려드렸어요.',
    again: '새로 초대하기',
  },
  join: {
    title: '{{name, 님}}이 같이 궁합을 보자고 해요',
    hint: '{{teller, 이/가}} 두 사람의 사주를 한자리에서 풀어 드려요.\n초대받은 사람은 무료예요.',
    profile: '누구의 사주로 들어갈까요?',
    asGuest: '가입 없이 계속하기',
    enterBirth: '생년월일 입력하기',
    enter: '방에 들어가기',
    signIn: '로그인',
    alreadyIn: '이미 참여했다면 로그인',
    explore: '달마실 둘러보기',
    toRoom: '내 방으로 가기',
  },
  refusals: {
    own: { title: '내가 만든 초대 링크예요', message: '함께 볼 사람에게 이 링크를 보내 주세요.' },
    full: {
      title: '방이 가득 찼어요',
      message: '한 방에는 두 사람만 들어갈 수 있어요.\n새 초대를 요청해 보세요.',
    },
    expired: {
      title: '초대가 만료되었어요',
      message: '초대 링크는 {{hours}}시간 동안만 쓸 수 있어요.\n새 링크를 요청해 보세요.',
    },
    closed: { title: '취소된 초대예요', message: '보낸 사람이 초대를 취소했어요.\n새 링크를 요청해 보세요.' },
    deleted: { title: '삭제된 방이에요', message: '이 링크의 방은 이제 없어요.\n새 링크를 요청해 보세요.' },
    malformed: {
      title: '링크가 중간에 잘렸어요',
      message: '받은 메시지에서 링크를 다시 누르거나, 끝까지 복사해 주세요.',
    },
  },
} as const;
