import type { CardText } from '../types';

/** From the ace to the king. */
export const PENTACLES: CardText[] = [
  {
    upright: {
      ko: ['기회, 씨앗, 실속', '작아도 손에 잡히는 기회를 심어 두세요.'],
      en: ['Opportunity, seed, substance', 'Plant the small, solid chance in your hand.'],
    },
    reversed: {
      ko: ['놓친 기회, 허술한 계획, 누수', '좋아 보이는 조건일수록 꼼꼼히 따져 보세요.'],
      en: ['Missed chance, thin plans, leaks', 'Read most closely when the offer looks best.'],
    },
  },
  {
    upright: {
      ko: ['균형, 융통성, 병행', '리듬만 잃지 않으면 둘 다 해낼 수 있어요.'],
      en: ['Juggling, flexibility, rhythm', 'Keep your rhythm and you can manage both.'],
    },
    reversed: {
      ko: ['과부하, 뒤엉킴, 우선순위', '떨어뜨리기 전에 하나를 먼저 내려놓으세요.'],
      en: ['Overload, muddle, priorities', 'Put one thing down before you drop it.'],
    },
  },
  {
    upright: {
      ko: ['협업, 솜씨, 인정', '서로 잘하는 것을 모으면 일이 단단해져요.'],
      en: ['Teamwork, craft, respect', 'Pool what each does best and it will stand.'],
    },
    reversed: {
      ko: ['손발 안 맞음, 대충, 역할 혼선', '누가 무엇을 맡는지부터 다시 맞춰 보세요.'],
      en: ['Poor fit, shortcuts, unclear roles', 'Agree again on who does what.'],
    },
  },
  {
    upright: {
      ko: ['절약, 안정, 소유', '지키는 것도 좋지만 쥔 손으로는 받을 수 없어요.'],
      en: ['Saving, security, holding on', 'A closed hand keeps things, and receives nothing.'],
    },
    reversed: {
      ko: ['놓아줌, 씀씀이, 베풂', '쓸 곳과 아낄 곳을 새로 나눠 볼 때예요.'],
      en: ['Loosening, spending, giving', 'Sort out afresh what to keep and what to spend.'],
    },
  },
  {
    upright: {
      ko: ['궁함, 소외, 가까운 도움', '불 켜진 문이 가까이 있으니 두드려 보세요.'],
      en: ['Hardship, exclusion, help nearby', 'A lit doorway is close by. Knock.'],
    },
    reversed: {
      ko: ['형편 회복, 도움, 해빙', '추운 고비가 지나고 숨통이 트여요.'],
      en: ['Recovery, support, thaw', 'The cold stretch is ending.'],
    },
  },
  {
    upright: {
      ko: ['나눔, 보답, 호의', '주고받는 것이 알맞게 돌아가는 때예요.'],
      en: ['Giving, return, goodwill', 'What you give and get is coming into balance.'],
    },
    reversed: {
      ko: ['조건 붙은 호의, 빚, 일방통행', '한쪽만 주고 있지 않은지 살펴보세요.'],
      en: ['Strings, debts, one-way giving', 'See whether one side is doing all the giving.'],
    },
  },
  {
    upright: {
      ko: ['기다림, 점검, 긴 안목', '열매가 익는 중이니 조금 더 지켜보세요.'],
      en: ['Patience, review, long view', 'The fruit is ripening. Give it a little longer.'],
    },
    reversed: {
      ko: ['조바심, 적은 보람, 재검토', '들인 공이 아까워서 붙들고 있지는 않나요?'],
      en: ['Impatience, poor yield, rethink', 'Effort already spent is no reason to spend more.'],
    },
  },
  {
    upright: {
      ko: ['숙련, 성실, 몰입', '매일의 반복이 실력으로 쌓이고 있어요.'],
      en: ['Practice, diligence, focus', 'Each day’s repetition is turning into skill.'],
    },
    reversed: {
      ko: ['완벽주의, 타성, 지루함', '왜 시작했는지 떠올리면 손이 다시 가벼워져요.'],
      en: ['Perfectionism, rut, tedium', 'Remember what the work is for.'],
    },
  },
  {
    upright: {
      ko: ['자립, 여유, 결실', '스스로 일군 것을 느긋하게 누려도 돼요.'],
      en: ['Independence, comfort, harvest', 'Take your ease in the garden that you grew.'],
    },
    reversed: {
      ko: ['과시, 과소비, 외로운 성취', '보이는 모습보다 실제 형편에 맞추세요.'],
      en: ['Display, overspending, lonely success', 'Live by how things are, not how they look.'],
    },
  },
  {
    upright: {
      ko: ['기반, 가족, 오래가는 것', '십 년 뒤에도 남을 쪽을 고르세요.'],
      en: ['Foundations, family, legacy', 'Choose what will still be here in ten years.'],
    },
    reversed: {
      ko: ['집안 갈등, 눈앞의 이익, 부담', '가까운 사이일수록 셈을 분명히 해 두세요.'],
      en: ['Family strain, quick gains, pressure', 'The closer the tie, the clearer the terms.'],
    },
  },
  {
    upright: {
      ko: ['배움, 착실함, 첫걸음', '작게 시작해 차근차근 배우면 내 것이 돼요.'],
      en: ['Study, earnestness, first steps', 'Start small, learn it properly, and it is yours.'],
    },
    reversed: {
      ko: ['미루기, 딴생각, 더딘 진도', '거창한 목표를 오늘 할 분량으로 줄여 보세요.'],
      en: ['Putting off, drifting, slow going', 'Cut the big goal down to today’s share.'],
    },
  },
  {
    upright: {
      ko: ['꾸준함, 신뢰, 책임감', '느려 보여도 멈추지 않는 걸음이 먼저 닿아요.'],
      en: ['Steadiness, reliability, routine', 'The slow step that never stops arrives first.'],
    },
    reversed: {
      ko: ['정체, 고지식함, 권태', '늘 하던 방식에서 한 가지만 바꿔 보세요.'],
      en: ['Standstill, stiffness, boredom', 'Change one thing about the way you always do it.'],
    },
  },
  {
    upright: {
      ko: ['살뜰함, 현실 감각, 안락', '몸과 살림을 돌보면 마음도 놓여요.'],
      en: ['Nurture, good sense, comfort', 'Look after body and home, and the mind follows.'],
    },
    reversed: {
      ko: ['자기 소홀, 잔걱정, 일과 삶', '남을 챙기는 만큼 나도 챙겨 주세요.'],
      en: ['Self-neglect, fretting, imbalance', 'Put your own name on the list of things to tend.'],
    },
  },
  {
    upright: {
      ko: ['성취, 든든함, 관리', '쌓아 온 경험을 믿고 넉넉하게 판단하세요.'],
      en: ['Prosperity, security, stewardship', 'Trust what you have built, and be generous.'],
    },
    reversed: {
      ko: ['욕심, 완고함, 계산', '값을 매길 수 없는 것도 함께 헤아려 보세요.'],
      en: ['Greed, obstinacy, keeping score', 'Count the things that have no price as well.'],
    },
  },
];
