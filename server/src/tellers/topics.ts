import { TOPICS, type Topic } from '@dalmasil/saju/types';
import type { ReplyBrief } from './brief';

const TOPIC_WORDS: Record<Topic, RegExp> = {
  wealth:
    /돈|재물|금전|재산|재테크|투자|주식|코인|부동산|저축|적금|대출|빚|부자|로또|복권|수입|지출|월급|연봉|집을? ?[사살]|\b(?:money|wealth|rich|financ|invest|stocks?\b|crypto|bitcoin|saving|debt|loan|income|salary|lottery|spending|buy a ho[um])/i,
  love: /연애|사랑|결혼|인연|애인|배우자|남친|여친|[남여]자 ?친구|남편|아내|썸|소개팅|고백|재회|이별|이혼|헤어|궁합|짝|\b(?:love|dating|romanc|romantic|relationship|marr[iy]|wedding|partner|[bg]\w+friend|husband|wife|spouse|crush|ex\b|soulmate|divorce|break ?up|meet someone)/i,
  career:
    /직장|직업|이직|취업|취직|퇴사|승진|진로|회사|사업|창업|면접|상사|적성|커리어|(?<![가-힣])일(?:[이은을도] ?(?:잘|맞|하)|운|할|자리)|\b(?:career|jobs?\b|work(?! out)|promot|business|boss|interview|quit\b|resign|profession|startup|hired)/i,
  health:
    /건강|몸|체력|컨디션|아[프파픈]|병원|질병|수술|피곤|피로|수면|불면|스트레스|다이어트|운동|(?<![가-힣])약[을은이]|\b(?:health|body|sick|ill(?:ness)?\b|tired|sleep|stress|diet|surgery|doctor|medic|exercise|energy|rest\b)/i,
  study:
    /공부|학업|시험|합격|수능|입시|대학|유학|자격증|성적|논문|고시|\b(?:stud[iy]|exams?\b|tests?\b|school|universit|college|degree|learn|grades?\b|thesis)/i,
};

function topicsIn(text: string): Topic[] {
  return TOPICS.filter((topic) => TOPIC_WORDS[topic].test(text));
}

/** What a reply is about. A question that names no topic ("And when?") stays on the one before it. */
export function topicsOf({ question, history, topic }: ReplyBrief): Topic[] {
  const previous = history.findLast(({ role }) => role === 'user');
  for (const turn of [question, previous]) {
    const topics = turn ? topicsIn(turn.text) : [];
    if (topics.length > 0) return topics;
  }
  return topic ? [topic] : [];
}
