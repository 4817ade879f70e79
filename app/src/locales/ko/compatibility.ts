export const compatibility = {
  mode: '궁합 보는 방법',
  modes: { alone: '혼자 보기', together: '함께 보기' },
  me: '내 사주',
  partner: '상대',
  unnamed: '인연',
  nameOptional: '비워 둬도 돼요',
  someoneNew: '새로 입력',
  alone: {
    title: '누구와의 궁합이 궁금하세요?',
    hint: '상대에게는 알리지 않아요. 태어난 시각은 몰라도 돼요.',
  },
  together: {
    title: '둘이 나란히 앉아 듣는 궁합',
    link: { title: '링크 하나면 돼요', detail: '상대는 앱도 가입도 없이 {{hours}}시간 안에 들어오면 돼요.' },
    payer: {
      title: '이용권은 초대한 사람이 내요',
      detail: '방을 열 때 {{room}}개, 누가 묻든 질문마다 {{question}}개예요. 아무도 오지 않으면 돌려드려요.',
    },
    create: '초대 링크 만들기',
  },
  couple: '{{first, 와/과}} {{second}}',
  parts: { attraction: '끌림', home: '함께하는 생활', balance: '기운의 균형', conversation: '대화' },
  links: {
    title: '두 사주가 만나는 곳',
    end: '{{name, 님}}의 {{character}}',
    hint: '누르면 글자를 짚어 드려요',
    none: '서로 묶이거나 부딪치는 글자가 없어요. 각자의 속도를 지키기 좋은 사이예요.',
  },
  findings: '이렇게 본 이유',
  ask: '{{teller}}에게 우리 사이 물어보기',
  noCharts: {
    title: '지금은 볼 수 있는 궁합이 없어요',
    message: '두 사람의 사주가 모두 있어야 보여 드릴 수 있어요.',
  },
} as const;
