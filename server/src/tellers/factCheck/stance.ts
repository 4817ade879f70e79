/** Whether a sentence really asserts a claim, and of whom. */
import { type Claim, clauseAfter, clauseBefore, either, matchesOf } from './claim';
import { mentionsIn } from './mentions';
import { KO_IS } from './nearby';

/** Whom the teller speaks to: one person with one chart, the first of two people, or both. */
export type Setting = 'one' | 'firstOfTwo' | 'both';

/**
 * Whose chart a claim is about: one of the people by their index, `anyone` of them where the sentence
 * doesn't say, `each` of the two, or `nobody` where it is denied, supposed or said of someone else.
 */
type Whose = number | 'anyone' | 'each' | 'nobody';

const UNASSERTED_BEFORE = either(
  "(?:\\bnot|n't|\\bno|never|than|instead of|unlike|without) (?:have |born \\w+ )?(?:an? |the |any )?(?:\\w+ of (?:the )?)?$",
  '\\b(?:if|unless|suppose|imagine|whether|had your?|were you|would|when an?|hidden)\\b|^\\W*(?:is your|are you|do you have)|you (?:may|might) (?:think|feel)',
  '만약|만일|가령|예를 들|[과와] 달리|지장간',
  // The chart of a good or a bad match.
  '맞는|어울리는|궁합이|(?:인연|귀인|짝)은|(?:[합충][을이]? ?\\S+는|부딪히는|피해야 할|조심할|다른) $|\\b(?:match|compatible|ideal)\\b',
);
const UNASSERTED_AFTER = either(
  '^(?:[년월일시띠]생?)?(?:[이가은는도]|인 ?[건게것]\\S*)? ?아[니닌닙냐닐]',
  '^\\S*(?<!보)면(?![가-힣])|^\\S* (?:있|되|오|태어)\\S*면(?![가-힣])|^\\S* (?:때(?!문)|경우)|^[이가은는] (?:없|있지 않)',
  '^\\S*[라냐다]고 (?:하셨|했|말씀|물|알|들|생각|적[으어었]|해서|꼭|반드시|무조건)|^\\S* 줄 |^으?로 (?:알|들|착각|바뀌|바뀔)',
  '^\\S*(?: \\S*)?[었았였]어도|^\\S*냐고요?\\?|^, you ask',
  '^ would\\b(?! (?:rather|like|love|prefer|welcome|enjoy|hate|benefit|do|never|thrive))',
);
/** Another calculator's or another convention's chart, or the user's own belief. */
const HEARSAY = either(
  '다른 (?:만세력|앱|곳|사이트|방식|계산)|야자시|태양시|보정',
  '\\b(?:other|another|some) (?:apps?|calculators?|schools?|sites?|readers?)|\\byou (?:said(?! it\\b)|thought|mentioned|were told|heard)|solar time',
);

const STRANGER_KO =
  '상대방?|배우자(?! ?궁| 자리|[를운])|[남여]자 ?친구|[남여]친|애인|연인|남편|아내|친구|어머[니님]|아버[지님]|엄마|아빠|부모님?|아이|자녀|아들|딸|[선후]배|동생|언니|오빠|누나|형제|자매|조카|사촌|손주|동료|동업자|상사|파트너|그분|그녀|걔|(?<![가-힣])(?!고객|회원|손|내담|질문|사용|의뢰)[가-힣]{2,3}님|(?<!(?:라는|란) )사람들?|분들|이성';
const REFERENT = new RegExp(
  [
    '(?<person>[①②])',
    `(?<stranger>(?:${STRANGER_KO})[분님]?(?!의? (?:자리|궁))(?=[의은는이가]? |에게|한테)|\\b(?:his|her|their|whose|he|she|they|(?<!as |are |'re )someone|anyone|people|those|charts|a chart|(?<!as |are |'re )a person|(?:your )?(?:partner|spouse(?! palace| seat)|\\w*friend|husband|wife|mother|father|child|son|daughter|brother|sister|niece|nephew|cousin|colleague|co-?worker|manager|teacher|roommate|mom|mum|dad|boss|ex|crush)s?(?='s| with| who| ha[sv]| is| was|, born)|(?<!as |are |'re )(?!were|was|you|being|and|are|is)[a-z]+(?= born))\\b)`,
    '(?<you>당신|자네|(?<![가-힣])(?:너|넌|네(?= (?!개|기둥|글자)))|\\byour?\\b)',
  ].join('|'),
  'g',
);

/** Korean puts the owner after: 갑목 일간인 사람, 화가 없는 사주는. But 갑목 일간인 사람이에요 is about the user. */
const KO_DESCRIBES = '^(?:\\S*[인의는은난진] |\\S* (?:가진|지닌|둔|있는|태어난) | )';
const STRANGER_AFTER = new RegExp(
  `${KO_DESCRIBES}(?:(?:${STRANGER_KO}|분|남자|여자)(?!이[에야시네라지죠세구거잖]|입니|일세|답)|사주[는들])|^인 (?!당신|자네|너)[가-힣]+(?:[와과랑]|하고|에게|한테)|^ (?:people|partner|friend|colleague|types)`,
);
const PERSON_AFTER = new RegExp(`(?:${KO_DESCRIBES}|^(?: \\w+)? (?:in|for|of) )([①②])`);
const ANYBODY = /사람|분들|one|people|those|whose|their|chart|person/;
const EACH =
  /(?:(?:두 (?:분|사람)은?|둘) (?:다|모두)|(?:you both|both of you|you are both|you're both|neither of you)(?: are| have| has)?) $/;
const AS_YOU_ARE = /^(?: \w+)?,? (?:like|such as|as) your?s?\b/;
const BOTH = /[①②](?:[과와]|이?랑|하고| and)? [①②]/;

/** 을목 일간과 잘 맞아요, 갑자 일주는 총명해요, "a Yang Wood day master stands tall": a type of person. */
const TYPE_AFTER =
  /^(?:[년월일시띠]생?)?(?:[과와]|이?랑|이?나 |하고|들|끼리|보다|처럼|[은는도] (?!(?:[①②]|당신|자네|너)(?:께|에게|한테|의))|에게|한테|[이가을를의] .*(?:맞(?![춰추])|어울|궁합|만[나날]|인연|곁|추천|끌[리려]|귀인|찾))/;
const A_TYPE = '(?:an?|every|any) (?:\\w+ )?$';
const TYPE_BEFORE = either(
  `(?:^[^\\w①②]*|(?<!you|[①②])[,;:] |\\b(?:and|but|while|that|because|since|so|why|how|what|even|only) )${A_TYPE}`,
  `\\b(?:for|than|like|unlike|beside|near|from|toward|(?<!belongs )to|(?<!(?:chart|saju|owner) )of|(?!being|having)\\w+ing|meet|find|date|marry|seek|need|suit|attract|choose|trust|avoid|love|admire|help|envy)(?:s|ing)? ${A_TYPE}`,
  `(?<!born[^,]*|blessed|gifted|endowed|came|comes|opens|begins|starts|closes|ends|as \\w+) with ${A_TYPE}`,
);

/** 경진, 경술, 무술 일주: nobody has several. */
function endsAList(text: string, { start }: Claim): boolean {
  const [first, second] = mentionsIn(text.slice(0, start)).slice(-2);
  return (
    second !== undefined &&
    text.slice(first.end, second.start) === ', ' &&
    /^(?:,|,? and|,? or) $/.test(text.slice(second.end, start))
  );
}

function namesAType(text: string, claim: Claim): boolean {
  if (claim.kind !== 'pillar' || claim.value.start !== claim.start) return false;
  // People are typed by their day or their year's animal, and by nothing else.
  if (
    claim.part === 'branch' ||
    /[년연월시][주간]$|(?:year|month|hour) pillar$/.test(text.slice(0, claim.end))
  )
    return false;
  const after = text.slice(claim.end);
  const isPlaced = / (?:your|[①②]'s|the) /.test(text.slice(claim.start, claim.end));
  const isOwned = /(?:의|(?:자네|네|너|당신|[①②])(?:처럼| 같은)?|born \w+ an?) $/.test(
    text.slice(0, claim.start),
  );
  if (isPlaced || isOwned || AS_YOU_ARE.test(after)) return false;
  return endsAList(text, claim) || TYPE_AFTER.test(after) || TYPE_BEFORE.test(text.slice(0, claim.start));
}

function isAsserted(text: string, { start, end }: Claim): boolean {
  return !(
    HEARSAY.test(text) ||
    UNASSERTED_BEFORE.test(clauseBefore(text, start)) ||
    UNASSERTED_AFTER.test(text.slice(end))
  );
}

/** A name owns a claim if it is its subject or possessor, with no other person or clause in between. */
function isOwner(text: string, claim: Claim, nameIndex: number): boolean {
  if (nameIndex >= claim.start) return true;
  const between = text.slice(nameIndex + 1, claim.start);
  if (between === ' ' && /\b(?:give|lend|bring|offer|hand)s? $/.test(text.slice(0, nameIndex))) return false;
  if (/^(?:의|'s)? $/.test(between)) return true;
  const isObject =
    claim.kind === 'pillar' &&
    /^(?:[의에을를이가] )(?!기운|타고|가[지졌진]|두고|있|자리|앉|놓)/.test(clauseAfter(text, claim.end));
  return (
    !isObject &&
    !/^(?:[을를과와]|이?랑|의 \S[목화토금수][이가] )|[가-힣](?:고|며|지만|는데),? |, (?:and|while|but)|;/.test(
      between,
    )
  );
}

/** Whether a person is said outright to have, or to be, what is claimed. */
function hasOrIs(text: string, { 0: person, index }: RegExpExecArray, claim: Claim): boolean {
  const between = text.slice(index + person.length, claim.start);
  if (/^(?:의|'s)? $/.test(between)) return true;
  const after = clauseAfter(text, claim.end);
  if (`${clauseBefore(text, index)} ${after}`.search(REFERENT) >= 0) return false;
  if (/^[은는] $/.test(between))
    return 'value' in claim ? after === '' || KO_IS.test(after) : !/^\S*[인의는은] /.test(after);
  // "You have four Fire" may be said of the two together.
  if (between === ' have ') return claim.kind === 'count' && claim.range[1] === 0;
  return /^(?:(?:'re| are| is)(?: an?)?| has(?: only| just)?) $/.test(between);
}

function lastMentioned(text: string, claim: Claim, setting: Setting): Whose {
  const referents = matchesOf(REFERENT, text.slice(0, claim.end + 1)).filter(
    ({ index }) => index < claim.end,
  );
  const last = referents.findLast(({ index, groups }) => index < claim.start || !groups?.stranger);
  const isAnybody = last && ANYBODY.test(last[0]) && !text.endsWith('그 ', last.index);
  const isOneOfTwo = setting === 'firstOfTwo' && last && !last.groups?.person && !isAnybody;
  if (isOneOfTwo && hasOrIs(text, last, claim)) return last.groups?.you ? 0 : 1;
  if (last?.groups?.stranger && !AS_YOU_ARE.test(text.slice(claim.end)))
    return setting === 'one' || isAnybody ? 'nobody' : 'anyone';
  if (!last || BOTH.test(text)) return 'anyone';

  // "Junho, your day branch" speaks to Junho.
  const addressed = last.groups?.you && /(?:^\W*|you, )([①②])[,아야]/.exec(text)?.[1];
  if (addressed) return '①②'.indexOf(addressed);
  return last.groups?.person && isOwner(text, claim, last.index) ? '①②'.indexOf(last[0]) : 'anyone';
}

/** Takes text in which the people's names read ① and ②. */
export function subjectOf(text: string, claim: Claim, setting: Setting): Whose {
  // After a verb (없는), 은 and 는 describe the next word. After a noun (유금은), they don't.
  const after = text.slice(claim.end).replace('value' in claim ? /^[은는] .*/ : '', '');
  const isLikeYou = /(?:당신|자네|너|[①②])(?:처럼|같이) $/.test(text.slice(0, claim.start));
  if (!isAsserted(text, claim) || (STRANGER_AFTER.test(after) && !isLikeYou)) return 'nobody';
  const personAfter = PERSON_AFTER.exec(after)?.[1];
  if (personAfter) return '①②'.indexOf(personAfter);
  if (setting !== 'one' && EACH.test(text.slice(0, claim.start))) return 'each';
  return namesAType(text, claim) ? 'nobody' : lastMentioned(text, claim, setting);
}
