import type { GodGroup } from '../../terms';
import type { Element, Localized, RelationKind, Star, Stem, Strength, TenGod } from '../../types';

export const HEADLINES: Record<TenGod, Localized> = {
  friend: { ko: '제 발로 길을 내는 개척자', en: 'A pioneer who makes the path' },
  rival: { ko: '맞바람에 더 높이 뜨는 연', en: 'A kite that climbs against the wind' },
  eatingGod: { ko: '한 우물을 깊게 파는 장인', en: 'An artisan digging one deep well' },
  hurtingOfficer: { ko: '낡은 담에 새 문을 내는 사람', en: 'One who cuts new doors in old walls' },
  indirectWealth: { ko: '큰 장을 여는 거상', en: 'A merchant who opens the fair' },
  directWealth: { ko: '한 치도 어긋나지 않는 저울', en: 'A scale that is never a grain out' },
  indirectOfficer: { ko: '폭풍 속에서 키를 잡는 선장', en: 'A captain at the helm in a storm' },
  directOfficer: { ko: '큰 집을 받치는 대들보', en: 'The beam that holds up the house' },
  indirectResource: { ko: '남이 못 본 별을 찾는 사람', en: 'One who finds the stars that others miss' },
  directResource: { ko: '뒷사람의 길을 밝히는 스승', en: 'A teacher lighting the way for others' },
};

export const FIELDS: Record<TenGod, Localized> = {
  friend: {
    ko: '전문직이나 독립된 담당 업무처럼 내 몫이 분명한 일이 잘 맞아요.',
    en: 'Work with a patch clearly your own suits you, such as a profession or a role that you run alone.',
  },
  rival: {
    ko: '영업, 스포츠, 협상처럼 승부가 눈에 보이는 일이 잘 맞아요.',
    en: 'Work with a visible contest suits you, such as sales, sport or negotiation.',
  },
  eatingGod: {
    ko: '개발, 요리, 제작처럼 손과 머리로 결과물을 빚는 일이 잘 맞아요.',
    en: 'Work that makes things suits you, such as engineering, cooking or craft.',
  },
  hurtingOfficer: {
    ko: '기획, 콘텐츠, 마케팅처럼 새로움을 말과 글로 파는 일이 잘 맞아요.',
    en: 'Work that puts new ideas into words suits you, such as planning, media or marketing.',
  },
  indirectWealth: {
    ko: '사업 개발, 유통, 무역처럼 판을 넓히는 일이 잘 맞아요.',
    en: 'Work that opens markets suits you, such as business development, distribution or trade.',
  },
  directWealth: {
    ko: '회계, 운영, 품질 관리처럼 정확함이 값진 일이 잘 맞아요.',
    en: 'Work that prizes accuracy suits you, such as accounts, operations or quality.',
  },
  indirectOfficer: {
    ko: '안전, 의료, 위기 대응처럼 빠른 판단이 필요한 일이 잘 맞아요.',
    en: 'Work that needs quick judgement suits you, such as safety, medicine or crisis response.',
  },
  directOfficer: {
    ko: '행정, 법무, 인사처럼 공정한 기준을 세우는 일이 잘 맞아요.',
    en: 'Work that sets fair standards suits you, such as administration, law or personnel.',
  },
  indirectResource: {
    ko: '연구, 분석, 상담처럼 보이지 않는 것을 읽는 일이 잘 맞아요.',
    en: 'Work that reads beneath the surface suits you, such as research, analysis or counselling.',
  },
  directResource: {
    ko: '교육, 출판, 돌봄처럼 지식을 전하고 사람을 기르는 일이 잘 맞아요.',
    en: 'Work that passes on knowledge and raises people suits you, such as teaching, publishing or care.',
  },
};

export const OFFICE = {
  directOfficer: {
    ko: '조직에서는 믿고 맡길 사람으로 통하고, 한 계단씩 인정받아요.',
    en: 'In an organisation you are known as a safe pair of hands, and rise a step at a time.',
  },
  indirectOfficer: {
    ko: '조직에서는 급하고 어려운 일이 내게 오고, 그걸 넘길 때 크게 인정받아요.',
    en: 'In an organisation the urgent, hard jobs find you, and you rise in leaps by clearing them.',
  },
  hidden: {
    ko: '직함을 앞세우지 않아도 속으로는 책임감이 단단해요.',
    en: 'You don’t flaunt a title, but your sense of duty runs firm underneath.',
  },
  absent: {
    ko: '일자리가 없다는 뜻이 아니라, 직함보다 일의 내용이 나를 움직인다는 뜻이에요.',
    en: 'That doesn’t mean no job: the work itself moves you more than any title.',
  },
  void: {
    ko: '직함만으로는 마음이 다 차지 않아서, 일의 의미가 분명할 때 오래가요.',
    en: 'A title alone won’t fill you, and you last where the work has a clear meaning.',
  },
};

export const ROLES: Record<Stem, Localized> = {
  甲: {
    ko: '팀에서는 방향을 잡고 첫 삽을 뜨는 역할을 맡게 돼요.',
    en: 'In a team, you set the direction and break the ground.',
  },
  乙: {
    ko: '팀에서는 사람과 사람 사이를 이어 일을 풀어 가요.',
    en: 'In a team, you get things done by linking people up.',
  },
  丙: {
    ko: '팀에서는 분위기를 띄우고 성과를 밖에 알리는 얼굴이 돼요.',
    en: 'In a team, you lift the mood and are its face to the world.',
  },
  丁: {
    ko: '팀에서는 놓치기 쉬운 곳을 비추고 동료를 이끌어 줘요.',
    en: 'In a team, you light the overlooked corners and bring colleagues along.',
  },
  戊: {
    ko: '팀에서는 의견이 갈릴 때 중심을 잡아 줘요.',
    en: 'In a team, you hold the centre when opinions split.',
  },
  己: {
    ko: '팀에서는 빈틈을 메우고 일이 굴러가게 챙겨요.',
    en: 'In a team, you fill the gaps and keep things running.',
  },
  庚: {
    ko: '팀에서는 미뤄진 결정을 내리고 실행에 옮겨요.',
    en: 'In a team, you make the overdue decision and act on it.',
  },
  辛: {
    ko: '팀에서는 마지막 완성도를 끌어올리는 역할을 맡게 돼요.',
    en: 'In a team, you are the one who perfects the finish.',
  },
  壬: {
    ko: '팀에서는 큰 흐름을 읽고 다음 수를 내다봐요.',
    en: 'In a team, you read the wider current and see the next move.',
  },
  癸: {
    ko: '팀에서는 조용히 묘안을 건네는 참모가 돼요.',
    en: 'In a team, you are the adviser who quietly offers the clever answer.',
  },
};

export const DECADES: Record<GodGroup, Localized> = {
  peers: {
    ko: '내 이름으로 서고 싶은 마음이 커지는 10년이에요.',
    en: 'In these ten years, the wish to stand under your own name grows.',
  },
  output: {
    ko: '하던 방식에서 벗어나 내 실력을 펼쳐 보고 싶어지는 10년이에요.',
    en: 'In these ten years, you want to leave the usual way and show what you can do.',
  },
  money: {
    ko: '과정보다 실적으로 평가받는 일이 많아지는 10년이에요.',
    en: 'In these ten years, you are judged more by results than by effort.',
  },
  officers: {
    ko: '맡는 책임과 지켜보는 눈이 함께 늘어나는 10년이에요.',
    en: 'In these ten years, both your duties and the eyes on you multiply.',
  },
  resources: {
    ko: '공부와 자격으로 다음 단계를 준비하게 되는 10년이에요.',
    en: 'These ten years are for preparing the next stage through study and credentials.',
  },
};

export const STARS: Partial<Record<Star, Localized>> = {
  travellingHorse: {
    ko: '출장, 해외, 현장처럼 움직임이 있는 업무에서 활력이 나요.',
    en: 'Work with movement in it, such as trips, sites or foreign clients, gives you energy.',
  },
  peachBlossom: {
    ko: '고객이나 대중 앞에 서는 업무에서 매력이 실력이 돼요.',
    en: 'In front of clients or the public, your charm counts as a skill.',
  },
  canopy: {
    ko: '혼자 몰입해 작품처럼 다듬는 업무에서 깊이가 드러나요.',
    en: 'Your depth shows in work that you can polish alone, like a piece of art.',
  },
  noble: {
    ko: '경력의 갈림길에서 끌어 주는 선배를 만나곤 해요.',
    en: 'At the forks of your career, a senior figure tends to lend a hand.',
  },
  scholar: {
    ko: '보고서와 기획서처럼 글로 하는 일에서 돋보여요.',
    en: 'You stand out in written work, such as reports and proposals.',
  },
  blade: {
    ko: '날 선 전문 기술을 다룰 때 강한 기질이 장점이 돼요.',
    en: 'Your fierce streak becomes an asset in exacting, specialist work.',
  },
  whiteTiger: {
    ko: '긴박한 현장에서 오히려 집중력이 살아나요.',
    en: 'Your focus sharpens when things are urgent.',
  },
  commander: {
    ko: '권한이 주어지면 판을 장악하는 힘이 나와요.',
    en: 'Given authority, you take command of the whole field.',
  },
};

export const WORKPLACE_RELATIONS: Partial<Record<RelationKind, Localized>> = {
  sixCombination: {
    ko: '일터에서 맺은 인연이 다음 기회로 이어져요.',
    en: 'Ties made at work lead to your next opening.',
  },
  trine: {
    ko: '목표가 하나로 모인 프로젝트에서 큰 성과를 내요.',
    en: 'You achieve most on a project with one shared aim.',
  },
  halfTrine: {
    ko: '손발이 맞는 동료 한 사람이 성과를 크게 바꿔요.',
    en: 'One colleague who is in step with you changes your results.',
  },
  seasonal: {
    ko: '같은 분야 사람들과의 연대가 경력의 버팀목이 돼요.',
    en: 'Fellowship within your field props up your career.',
  },
  clash: {
    ko: '부서나 일터가 바뀌는 때가 경력의 도약대가 되곤 해요.',
    en: 'A change of team or workplace tends to be your springboard.',
  },
  punishment: {
    ko: '이해관계를 조정하고 잘못을 바로잡는 일을 자주 맡게 돼요.',
    en: 'You are often the one asked to settle disputes and put things right.',
  },
};

export const SETTINGS: Record<Strength, Localized> = {
  veryWeak: {
    ko: '좋은 동료와 든든한 지원이 있는 곳에서 실력이 몇 배로 나와요.',
    en: 'Good colleagues and solid backing multiply what you can do.',
  },
  weak: {
    ko: '막힐 때 물어볼 사람이 있는 환경에서 실력이 잘 나와요.',
    en: 'You do your best where there is someone to ask when you are stuck.',
  },
  balanced: {
    ko: '이끄는 자리와 돕는 자리 어느 쪽에도 잘 적응해요.',
    en: 'You settle well into leading or supporting alike.',
  },
  strong: {
    ko: '재량이 넉넉한 환경에서 실력이 잘 나와요.',
    en: 'You do your best with plenty of discretion.',
  },
  veryStrong: {
    ko: '일일이 지시받기보다 통째로 맡을 때 실력이 나와요.',
    en: 'You do your best when handed the whole job, not step-by-step orders.',
  },
};

export const CULTURES: Record<Element, Localized> = {
  wood: {
    ko: '새로 시작하고 배울 거리가 많은 일터가 나를 살려요.',
    en: 'A workplace with new starts and plenty to learn brings you to life.',
  },
  fire: {
    ko: '성과가 잘 보이고 소통이 활발한 일터가 나를 살려요.',
    en: 'A workplace where work is seen and people talk brings you to life.',
  },
  earth: {
    ko: '기반이 탄탄하고 서로 믿는 일터가 나를 살려요.',
    en: 'A workplace with firm foundations and mutual trust brings you to life.',
  },
  metal: {
    ko: '역할과 기준이 또렷한 일터가 나를 살려요.',
    en: 'A workplace with clear roles and standards brings you to life.',
  },
  water: {
    ko: '생각할 틈을 주고 방식이 유연한 일터가 나를 살려요.',
    en: 'A flexible workplace with time to think brings you to life.',
  },
};
