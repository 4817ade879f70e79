import type { Position } from '@dalmasil/saju/types';
import { type Claim, clauseAfter, clauseBefore, either } from './claim';
import { KO_COPULA, KO_FILLER, linkValues } from './links';
import { type Place, placesIn, positionNamed } from './places';
import { isEveryday, isPair, type Mention, mentionsIn } from './mentions';

/** Years, months, days and hours have pillars of their own, which are nobody's chart. */
const PASSING_TIME: Record<Position, RegExp> = {
  year: /올해|금년|내년|작년|새해|세운|\d년|(?:this|next|last|coming|new|current|that) year|annual|20\d\d/,
  month:
    /(?:이번|다음|지난|이|그) ?달|월운|\d월|(?:this|next|last|coming|current|that) month|(?:january|february|march|april|may|june|july|august|september|october|november|december)\b/,
  day: /오늘|내일|어제|모레|그날|이날|일진|\d일|today|tomorrow|yesterday|that da[yt]|this date|the day's/,
  hour: /지금|오늘|\d시|this hour|right now|today/,
};
/** 시간 is the hour stem, and far more often just "time". */
const ALSO_A_SPAN_OF_TIME = /^[시연월]간$/;
/** In "년주와 월주는 경오, 신사", the value next to 월주 is not its own. */
const IN_A_LIST_OF_PLACES = /[년연월일][주간지][와과,] $|(?:pillar|stem|branch) and (?:your )?$/;
const OWNED = /(?:your|[①②](?:'s|의)?|당신의?|자네의?|너의|네|타고난) (?:own |natal |birth )?$/;

const NOW =
  /지금|현재|요즘|이번|올해|current|present|\bnow\b|\bthis\b|these days|you(?:'re| are|'ve| have) (?:\w+ ){0,3}?(?:in|through|entered|walking|running|riding|living|under)\b/;
const STILL_ON =
  /^[을를에이]? ?(?:지나[고는가]|걷고|보내|살고|타고|속에|안에|중|한가운데|들어[와서섰]|와 있|흐르고|있|계|지금|현재)|^ (?:right now|now|at present|at the moment|(?:that )?you(?:'re| are) )/;
const ANOTHER_TIME = either(
  '다음|지난|이전|직전|앞선|첫|다가|앞두|앞으로|지나(?![고는가])|끝[나났난]|마치|벗어|준비|기다|향[해하]|넘어|바[뀌뀝뀐]|오[면기]|올 |[였었]',
  '\\b(?:next|previous|last|earlier|first|coming|upcoming|was|will|toward|approaching|nearing|preparing|left|leaving|before|after|behind|ahead|begins|starts)\\b',
);

const HOUR_IS_UNKNOWN =
  /모르|몰라|모른|없|알[면게려았]|안다면|빠|빼|제외|비[어워었]|미상|않|못|unknown|without|\bno\b|\bnot\b|n't|cannot|\bif\b|missing|would|could|absent|blank|empty|leave|left|aside|lack|\bonce\b|birth time|mystery/;
/** Korean leaves out "your", so all but a definition of 시주 is about the user's. */
const HOUR_IS_READ =
  /^(?:[을를] (?:살펴)?보[면니]|에서?는?도? |[의와과] |[이가은는도] (?!.*(?:뜻|의미|상징|나타내|나타냅|가리|자리[예입야일]|기둥|태어난 시)))/;

const BORN_KO = /^[년월일시띠](?:,? \S+[월일시])*(?:에|로|생으로)? 태어(?!날|나는)/;
const IS_OF_BIRTH_KO = /^(?:[년월일시]생|띠)(?=[이예입야네라인일시]|,? \S+[월일시])/;
const BORN_EN = /born (?:on|in|under|during|at) (?:an?|the) (?:(year|month|day|hour) of (?:the )?)?$/;
const YOU_ARE_EN = /(?:you are|you're|[①②] is|you were born(?: as)?|makes you) (?:an? )?$/;
const YOU_ARE_KO = new RegExp(
  `(?:(?:당신|자네|너|[①②]|바탕|본질|주인공?|(?:중심|나타내는|뜻하는|타고난) (?:글자|기운))[은는]|넌) (?:\\S+에 태어난 )?${KO_FILLER}$`,
);
const BORN_AS_KO = /^(?:의? 기운)?(?:[을를] 타고[나난났]|으?로 태어|인 (?:당신|자네|너|[①②]))/;
const ALL_PILLARS = /사주|원국|명식|팔자|기둥|pillars|chart/;

function isOfPassingTime(text: string, place: Place, position: Position, from: number): boolean {
  if (OWNED.test(text.slice(0, place.start))) return false;
  const ofWhen =
    /^ (?:for|of|in) [\w ]{1,16}|^ (?:this|next) \w+|^ to\w+/.exec(text.slice(place.end))?.[0] ?? '';
  return PASSING_TIME[position].test(clauseBefore(text, from) + text.slice(place.start, place.end) + ofWhen);
}

function linkedClaim(text: string, place: Place, value: Mention): Claim[] {
  const { position, part } = place;
  const start = Math.min(place.start, value.start);
  const end = Math.max(place.end, value.end);
  if (IN_A_LIST_OF_PLACES.test(text.slice(0, place.start)) && /^(?:,|[와과]| and) /.test(text.slice(end)))
    return [];
  if (
    isEveryday(value) &&
    (position === 'luck' || ALSO_A_SPAN_OF_TIME.test(text.slice(place.start, place.end)))
  )
    return [];
  if (position !== 'luck') {
    return isOfPassingTime(text, place, position, start)
      ? []
      : [{ kind: 'pillar', start, end, position, part, value }];
  }
  const after = clauseAfter(text, end);
  const upToEnd = clauseBefore(text, start) + text.slice(start, end);
  const saysNow =
    NOW.test(upToEnd) ||
    STILL_ON.test(after) ||
    /^\W*(?:right now|currently|at present|at the moment|지금|현재),[^,]*$/.test(text.slice(0, start));
  return [{ kind: 'luck', start, end, value, isCurrent: saysNow && !ANOTHER_TIME.test(upToEnd + after) }];
}

/** Reading anything from the hour pillar says that the chart has one. */
function hourClaim(text: string, { position, start, end }: Place): Claim[] {
  if (position !== 'hour' || ALSO_A_SPAN_OF_TIME.test(text.slice(start, end)) || HOUR_IS_UNKNOWN.test(text))
    return [];
  const before = text.slice(0, start);
  const isRead = OWNED.test(before) || / in the $/.test(before) || HOUR_IS_READ.test(text.slice(end));
  return isRead ? [{ kind: 'hasHour', start, end }] : [];
}

/** 갑자일에 태어난, 뱀띠, "born in the year of the Snake". 오월 may be only May. */
function birthClaim(text: string, value: Mention): Claim[] {
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  if (/^(?:[사오유]월|[가-힣]일)/.test(text.slice(value.start))) return [];
  const korean = BORN_KO.exec(after) ?? (YOU_ARE_KO.test(before) ? IS_OF_BIRTH_KO.exec(after) : null);
  const english = BORN_EN.exec(before);
  const unit =
    korean?.[0][0].replace('띠', '년') ??
    (english && (english[1] ?? /^ (year|month|day|hour)\b/.exec(after)?.[1]));
  const position = unit ? positionNamed(unit) : 'luck';
  return position === 'luck'
    ? []
    : [{ kind: 'pillar', start: value.start, end: value.end, position, part: null, value }];
}

/** "You are Yang Wood" and "당신은 갑목이에요" name the day master without the word. */
function selfClaim(text: string, value: Mention): Claim[] {
  if (isEveryday(value) || isPair(value) || value.signs[0].stems === '') return [];
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  const isSelf =
    (YOU_ARE_EN.test(before) && /^(?: person| type| at heart| through| ?[,.!:;—–]|$)/.test(after)) ||
    (/^\W*(?:as|being) (?:an? )?$/.test(before) && /^(?: person)?, you/.test(after)) ||
    BORN_AS_KO.test(after) ||
    (YOU_ARE_KO.test(before) &&
      KO_COPULA.test(after) &&
      !/^(?:의? 기운)?(?:으?로|이?라는|, (?![곧즉] (?!.*[이가을를] )))/.test(after));
  return isSelf
    ? [{ kind: 'pillar', start: value.start, end: value.end, position: 'day', part: 'stem', value }]
    : [];
}

/** Three or four pairs in a row, after a word for the whole chart. */
function allPillarsClaim(text: string, mentions: Mention[]): Claim[] {
  const values = mentions.filter(isPair);
  if (
    values.length < 3 ||
    values.length > 4 ||
    !ALL_PILLARS.test(text) ||
    /운|luck|cycle|years|months/.test(text)
  )
    return [];
  const inARow = values
    .slice(1)
    .every(({ start }, index) => /^[ ,·/]*(?:and |그리고 )?$/.test(text.slice(values[index].end, start)));
  return inARow
    ? [{ kind: 'allPillars', start: values[0].start, end: values[values.length - 1].end, values }]
    : [];
}

export function pillarClaims(text: string): Claim[] {
  const places = placesIn(text);
  const mentions = mentionsIn(text);
  const links = linkValues(text, places, mentions);
  const linked = new Set(links.values());
  const unlinked = mentions.filter((mention) => !linked.has(mention));
  return [
    ...places.flatMap((place) => {
      const value = links.get(place);
      return value ? linkedClaim(text, place, value) : hourClaim(text, place);
    }),
    ...unlinked.flatMap((mention) => [...birthClaim(text, mention), ...selfClaim(text, mention)]),
    ...allPillarsClaim(text, unlinked),
  ];
}
