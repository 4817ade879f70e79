export const onboarding = {
  tagline: '달 밝은 밤, 마실 가듯 나누는\n나의 사주 이야기',
  trySaju: '사주 먼저 보기',
  signIn: '로그인',
  consent: {
    disclaimer: 'AI가 쓰는 오락용 풀이예요. 중요한 결정은 실제 정보와 전문가의 조언을 따라 주세요.',
    agree: '만 14세 이상이며, 사주와 질문을 AI 제공사에 보내는 데 동의해요',
    missing: '시작하려면 위 내용에 동의해 주세요.',
    details: '동의 내용 자세히 보기',
    title: '이런 내용에 동의해요',
    age: { title: '만 14세 이상이에요', body: '달마실은 만 14세부터 쓸 수 있어요.' },
    ai: { title: '풀이는 AI가 써요', body: '사주는 만세력으로 계산하고, 그 뜻은 AI가 글로 풀어요.' },
    transfer: {
      title: '사주와 질문이 AI 제공사로 가요',
      body: '프로필 이름과 성별, 사주, 대화 내용을 보내요. 이메일과 프로필의 생년월일은 보내지 않아요.',
    },
  },
} as const;
