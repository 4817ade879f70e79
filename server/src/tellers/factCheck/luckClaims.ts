import { type Claim, clauseAfter, clauseBefore, either, type Span } from './claim';
import { isEveryday, type Mention } from './mentions';

const NOW =
  /지금|현재|요즘|이번|올해|current|present|\bnow\b|\bthis\b|these days|you(?:'re| are|'ve| have) (?:\w+ ){0,3}?(?:in|through|entered|walking|running|riding|living|under)\b/;
const OPENS_WITH_NOW = /^\W*(?:right now|currently|at present|at the moment|지금|현재),[^,]*$/;
const LIVING_THROUGH = /(?:지나(?:가)?|걷|보내|살|머물|겪|통과하)고 (?:있는|계신|계시는) $/;
const STILL_ON =
  /^[을를에이의]? ?(?:진행 ?[중되]|이어지고|머[물무]|한복판|통과하|겪고|지나[고는가]|걷고|보내|살고|타고|속에|안에|중|한가운데|들어[와서섰]|와 있|흐르고|있|계|지금|현재)|^ (?:right now|now|at present|at the moment|(?:that )?you(?:'re| are) )/;
const ANOTHER_TIME = either(
  '다음|지난|이전|직전|앞선|첫|다가|앞두|앞으로|지나(?![고는가])|끝[나났난]|마치|벗어|준비|기다|향[해하]|넘어|바[뀌뀝뀐]|오[면기]|올 |[였었]',
  '\\b(?:next|previous|last|earlier|first|coming|upcoming|was|will|toward|approaching|nearing|preparing|left|leaving|before|after|behind|ahead|begins|starts)\\b',
);

/** A cycle that is not called the current one need only be one of the chart's. */
export function luckClaims(text: string, { start, end }: Span, value: Mention): Claim[] {
  if (isEveryday(value)) return [];
  const after = clauseAfter(text, end);
  const upToEnd = clauseBefore(text, start) + text.slice(start, end);
  const before = text.slice(0, start);
  const saysNow =
    NOW.test(upToEnd) || STILL_ON.test(after) || OPENS_WITH_NOW.test(before) || LIVING_THROUGH.test(before);
  return [{ kind: 'luck', start, end, value, isCurrent: saysNow && !ANOTHER_TIME.test(upToEnd + after) }];
}
