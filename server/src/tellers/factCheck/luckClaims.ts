import { luckCycleIn } from '@dalmasil/saju';
import type { Chart, LuckCycle } from '@dalmasil/saju/types';
import { type Claim, clauseAfter, clauseBefore, either, type Span, type When } from './claim';
import { isEveryday, type Mention } from './mentions';

const NOW =
  /지금|현재|(?<![가-힣])현 |요즘|요새|바야흐로|이제|어느덧|이번|올해|current|present|ongoing|active|\bnow\b|\bthis\b|these (?:days|years)|at the moment|you(?:'re| are|'ve| have| remain| stand| sit| find| live| walk| move| stay) (?:\w+ ){0,3}?(?:in|into|inside|within|amid|through|begun|entered|walking|running|riding|surfing|crossing|living|under)\b/;
const OPENS_WITH_NOW =
  /^\W*(?:(?:right |for |just |as of )?now|currently|at present|at the moment|these days|today|지금|현재),[^,]*$/;
const LIVING_THROUGH = /(?:[고어러와서여해] (?:있는|계신|계시는)| 중인) (?:\S+[은는] )?$/;
const STILL_ON =
  /^[을를에이의]? ?(?:진행 ?[중되]|이어지고|머[물무]|한복판|통과하|겪고|지나[고는가]|걷고|보내|살고|타고|속에|안에|중|한가운데|들어(?:와 [있계]|서[ 신셨]|[선섰왔])|접어[들드][었셨]|(?:접어든|들어[선온]) 지 |진입[했하]|발을 들[였인]|와 있|흐르고|있|계|지금|현재)|^ (?:right now|now|at present|at the moment|(?:that )?you(?:'re| are) )/;
const ENDS_WITH_NOW = either(
  '^\\S* (?:\\S*[^ 이가] ){0,2}(?:(?<=[는은인선한신온든] )(?:지금|현재|요즘)(?! (?!진행|흐르|이어))|(?:지금|현재) (?:진행|흐르|이어)|한창|\\S+[는인] 중|\\S*[물러와어래] 있|\\S*[나걷내너지]고 [있계])',
  '^ (?:that |which )?(?:is|has) .*\\b(?:(?<!from |than )now|currently|under ?way|in (?:effect|progress|force|full swing))\\b',
);
/** "Your luck cycle is 丁丑" names no time, and so means this one. */
const THE_CYCLE = /^(?:\s*(?:①의?|당신의|자네의?|네))?\s*대운은 \S+$|^\W*your (?:\S+ ){1,3}is [^,]+$/;
const CALLED_CURRENT = /(?:현재의|지금의|your (?:current|present)) $/;
const GOES_ON =
  /\bstill (?:in|under)\b|^ since |^ has been \w+ing|^(?:,| ?[—–(]) ?(?:your|the) (?:current|present)/;
const ANOTHER_TIME = either(
  '다음|지난|이전|직전|앞선|첫|다가|앞두|앞으로|앞에|지나(?![고는가])|끝[나났난]|마치|벗어|[을를] (?:미리 )?준비|운보다|바라보|[내나]면 |기다|향[해하]|넘어|바[뀌뀝뀐]|오[면기]|올 |(?<!접어들|시작되|발을 들)[였었]',
  '\\b(?:next|previous|last|earlier|first|coming|upcoming|was|will|toward|approaching|nearing|preparing|left|leaving|before|after|behind|ahead|begins|starts|away)\\b',
);

/** "지금의 노력이 병자 대운에 열매를 맺네" and "laying the ground for the Fire Rat cycle" are not about now. */
const A_GOAL_BEFORE = /\b(?:for|until) (?:the|your) $/;
const A_TIME_TO_COME = /(?:지금|현재|올해)의? (?!대운|흐름|운)\S+(?: \S+)?(?<![있르가나는])[이은] $/;

/** Words that give a year of the cycle, whose own name reads § here. */
const DATED = either(
  '\\d{4}년?(?: ?[~–-] ?\\d{4}년?|부터 \\d{4}년까지)[는의]? (?:이어\\S+ )?§|\\d{4}년(?:부터|에|까지) (?:시작|이어|[들접]어|열[린리])\\S* §',
  '\\d{4}년부터는? §(?:이[에야라고네]|입니|일세|이 (?:시작|들어|열|이어|펼쳐)|으로 [바넘들접]|에 [들접]어)|§[은이] \\d{4}년(?:부터(?:[예야입일]| 시작| \\d)|에 시작)',
  "(?:from|since) \\d{4}(?: (?:to|until|through) \\d{4})?,? you(?:'re| are| will be| have been| enter)(?: \\w+ing)?(?: in| through)? (?:the|your) §",
  '§(?: ?\\((?:from |since )?|,? since |,?(?: which| that)? (?:(?:beg[ia]ns?|start(?:s|ed|ing)|opens) in|runs from) )\\d{4}(?!년?까지)|\\benter(?:ed)? (?:the|your) § in \\d{4}',
);
const CALLED_NEXT = /(?:(?:^[^\w가-힣]*|(?:①|자네|너)의? |, )다음|your next) $/;

function isCurrent(text: string, { start, end }: Span): boolean {
  const before = text.slice(0, start);
  if (CALLED_CURRENT.test(before)) return true;
  if (
    A_GOAL_BEFORE.test(before) ||
    (A_TIME_TO_COME.test(before) && /^에서? (?![있계와]|들어|접어|머[물무])/.test(text.slice(end)))
  )
    return false;
  const upToEnd = clauseBefore(text, start) + text.slice(start, end);
  const after = clauseAfter(text, end);
  const saysNow =
    NOW.test(upToEnd) ||
    THE_CYCLE.test(text) ||
    GOES_ON.test(text.slice(end)) ||
    [ENDS_WITH_NOW, STILL_ON].some((pattern) => pattern.test(after)) ||
    [OPENS_WITH_NOW, LIVING_THROUGH].some((pattern) => pattern.test(before));
  return saysNow && !ANOTHER_TIME.test(upToEnd + after);
}

function whenOf(text: string, span: Span): When {
  const before = text.slice(0, span.start);
  const years = /\([^)]*\d{4}.*/.exec(text.slice(span.start, span.end))?.[0] ?? '';
  const dated = DATED.exec(`${before}§${years}${text.slice(span.end)}`);
  const isNow = isCurrent(text, span);
  if (dated && !(isNow && /지금|현재|current|\bnow\b/.test(text))) return Number(/\d{4}/.exec(dated[0]));
  if (isNow) return 'now';
  return CALLED_NEXT.test(before) ? 'next' : 'ever';
}

export function luckClaims(text: string, span: Span, value: Mention): Claim[] {
  return isEveryday(value) ? [] : [{ kind: 'luck', ...span, value, when: whenOf(text, span) }];
}

/** The cycle that a claim is held to. */
export function cycleMeant(when: When, chart: Chart, thisYear: number): LuckCycle | null {
  if (when === 'next') return chart.luck.cycles.find(({ startYear }) => startYear > thisYear) ?? null;
  return luckCycleIn(chart, typeof when === 'number' ? when : thisYear);
}
