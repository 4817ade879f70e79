import { spreadById, type SpreadId } from './spreads';
import type { Spread } from './types';

/**
 * The first match wins, so a question's form (either-or, when) outranks its subject.
 * Korean is matched with its spaces taken out, since people space it freely.
 */
const CUES: { spread: SpreadId; ko: RegExp; en: RegExp }[] = [
  {
    spread: 'choice',
    ko: /[까지]말[까지]|아니면|둘중|중에?(뭐|뭘|무엇|어느|어디|어떤|누구)|어느쪽/,
    en: /\b(or|vs|versus|which)\b/,
  },
  {
    spread: 'timing',
    ko: /언제(?!나)|몇월|타이밍|얼마나걸/,
    en: /\bwhen (will|should|can|do|is|am)\b|\bhow (long|soon)\b/,
  },
  {
    spread: 'relationship',
    ko: /속마음|(사람|상대|상대방|그녀|걔|친|친구|애인)의?(마음|진심)|(나를|날|저를|절)(어떻게|좋아|사랑)|우리(사이|둘|는|가)|관계|재회|화해/,
    en: /\b(feels?|thinks?) (about|of) me\b|\b(likes?|loves?|miss(es)?) me\b|\b(we|us|relationship|friendship)\b/,
  },
  {
    spread: 'work',
    ko: /[이취]직|취업|직장|회사|퇴사|승진|면접|진로|[창사]업|시험|합격|공부|수능|프로젝트|커리어/,
    en: /\b(job|career|boss|promot\w+|interview|business|exams?|stud(y|ies)|project|work(?! out))\b/,
  },
  {
    spread: 'heart',
    ko: /연애|사랑|고백|연락|썸|소개팅|결혼|인연|이별|헤어[지져진졌질]|애인|[남여]친|[남여]자친구|데이트/,
    en: /\b(love|crush|dat(e|ing)|marry|marriage|ex|text|reach out|romance|(boy|girl)friend|break ?up)\b/,
  },
  {
    spread: 'money',
    ko: /돈|재물|금전|투자|주식|코인|저축|월급|수입|지출|대출|빚/,
    en: /\b(money|financ\w+|invest\w*|savings?|salary|income|debt|afford|rich|stocks?)\b/,
  },
  {
    spread: 'guidance',
    ko: /어떻게(해|하)|어떡|어쩌|도될까|야할|면좋|조언|고민|방법|왜/,
    en: /\b(should|advice|why|stuck|need to)\b|\bhow (can|do|to)\b/,
  },
];

/** The spread whose positions suit a question in Korean or English. */
export function spreadFor(question: string): Spread {
  const words = question.normalize('NFKC').toLowerCase().split(/\s+/);
  const [unspaced, spaced] = [words.join(''), words.join(' ')];
  const cue = CUES.find(({ ko, en }) => ko.test(unspaced) || en.test(spaced));
  return spreadById(cue?.spread ?? 'flow');
}
