/** The grammar that ties a place in the chart to a value: "일간은 경금이에요", "a Yang Metal day master". */
import { either, type Span } from './claim';
import type { Place } from './places';
import { isEveryday, type Mention, type Part } from './mentions';

const KO_ADVERB =
  '(?:모두|둘 다|바로|곧|즉|딱|사실|타고나기를|본래|본디|원래|워낙|역시|분명히?|다름 아닌|말이[야지죠]|말일세|그러니까|지금|현재),? ';
/** Words that describe the value to come, with no subject or clause of their own: "큰 나무를 뜻하는". */
const KO_DESCRIBING_WORD = '(?:[^ ,]*[^ ,는서고면데]|흐르는|타오르는|빛나는|비추는|적시는|뻗는) ';
const KO_LAST_DESCRIBING_WORD =
  '\\S*(?:뜻하는|상징하는|의미하는|나타내는|해당하는|비유되는|불리는|흐르는|타오르는|빛나는|[같닮넓작맑깊곧]은|[인한운른큰의]|[^ ,고며서데만요다],) ';
const KO_ROLE = '(?:(?:[정편][재관인]|비견|겁재|식신|상관|도화|역마|화개) )?';
export const KO_FILLER = `(?:${KO_ADVERB})*(?:(?:${KO_DESCRIBING_WORD}){0,5}${KO_LAST_DESCRIBING_WORD})?${KO_ROLE}`;
const KO_SITS =
  '(?:\\S+[게히] |떡하니 |딱 )?(?:있|자리|놓|앉|깔|[떠뜬]|[두둔]|위치|들어와? ?[있앉]|박|버티|차지|세[운우웠]|올라)';

/** After a value, what makes it the predicate. */
export const KO_COPULA = new RegExp(
  `^(?:의? 기운)?(?!이?라는 (?![건것거걸점뜻말게]|글자|사실|[얘이]야?기))(?:${[
    '이(?![랑나든])[가-힣]|일세|[입예야네지죠라랍란래거잖구군다고며요였여니시더겠]',
    '인(?:데| (?:만큼|[셈거것걸점게건덕탓듯터①②]|이상|까닭|데다|분|사람|사주|당신|자네|너))',
    // 경금으로, is "being 경금". 정화로 단련돼요 is "by means of 정화".
    '으?로(?!부터|[도는]| (?:\\S+ )?(?:인해|[단제]련|다듬|달[구궈]|[녹씻풀빛흘향변]|식[히혀]|보완|채[우워]|설기|균형|중화|완성|기울|흐[르름]|바뀌))',
    '에 해당|에 속|[과와] \\S+(?:로 이루|의 조합|[이가] 만난)',
    '\\s*(?:[,.!|~]|$)',
  ].join('|')})`,
);

const EN_ASIDE = `(?:,[^,]{1,60},|,| ?[—–][^—–]{1,60}[—–]| (?:that|which|you|you're|[a-z]+ing) [a-z ]{1,36}?| (?:in|of) (?:your|this) chart| here| (?:right )?now| at (?:present|the moment))?`;
const EN_IS =
  '(?: is| was| has (?:always |long )?been| being| reads(?: as)?| remains| (?:happens|turns out|works out) to be| (?:works|comes) out to| comes out as| is (?:known as|called|represented by)| belongs to| (?:falls|comes) under)';
const EN_HOLDS = ' (?:holds|carries|shows|is (?:ruled|occupied|marked) by|falls (?:on|in|under))';
const EN_IS_MADE_OF = ' (?:is (?:made up|composed) of|consists of|combines|pairs|(?:sits|rests) on)';
const EN_NOT_ADJECTIVES =
  'not|no|never|well|best|like|unlike|by|in|into|on|of|to|toward|for|with|without|from|at|as|under|over|near|beside|beneath|around|about|amid|among|through|against|between|and|or|but|so|when|where|what|how|why|than|because|if|though|while|once|until|more|less|little|enough|hidden|some|[a-z]+ing';
const EN_ADJECTIVES = `(?:(?!(?:${EN_NOT_ADJECTIVES}) )[a-z]+ ){0,3}`;
const EN_ASIDE_ENDS = /^(?: energy| element)? ?(?:[,)—–.!;:(]|$)(?! ?(?:wood|fire|earth|metal|water)\b)/;
/** In "what warms your day master is Fire", the day master is not the subject. */
const EN_OBJECT =
  /\b(?:for|to|(?<!element )of|with|on|by|against|beside|near|from|under|beneath|around|[a-z]+ing|(?:what|that|which|who)(?: [a-z]+){1,3}) (?:your|the|this|an?|[①②]'s) (?:[a-z]+ )?$/;

interface Link {
  /** All that stands between the place and the value. */
  gap: RegExp;
  /** What must follow the later of the two. */
  then?: RegExp;
  /** What must not come before the earlier. */
  notAfter?: RegExp;
  only?: Part[];
  /** Too loose a link for words such as 물 or "fire". */
  loose?: boolean;
}

function gap(pattern: string): RegExp {
  return new RegExp(`^(?:${pattern})$`);
}

const PLACE_THEN_VALUE: Link[] = [
  {
    gap: gap(
      `(?:의? (?:오행|글자|기운)| 자리| 자체)?(?:[은는이가도]요?|부터 보면|[을를] 보(?:면|니|자면)),? ${KO_FILLER}`,
    ),
    then: KO_COPULA,
  },
  {
    gap: gap(`(?: 자리)?에는?도? ${KO_FILLER}`),
    then: new RegExp(`^(?:의? 기운| 글자)?[이가을를]? ${KO_SITS}`),
    loose: true,
  },
  { gap: gap(`(?: 자리)?(?:의|에 ${KO_SITS}\\S*(?: \\S*[은는])?)? ?${KO_ROLE}`), loose: true },
  { gap: gap('인 |, (?:그|이|즉|곧|바로) | ?\\((?:the )?') },
  {
    gap: gap(' ?[:=|→] ?(?:the )?| - '),
    notAfter: EN_OBJECT,
    then: /^(?![은는을를] |[이가] | (?:is|means|brings|gives|helps)\b)/,
  },
  {
    gap: gap(
      `(?:'s element| element)?${EN_ASIDE}${EN_IS}:? (?:none other than |(?:of )?the element (?:of )?|of the )?${EN_ADJECTIVES}`,
    ),
    notAfter: EN_OBJECT,
  },
  {
    gap: gap(`${EN_IS} (?:an?|the) [a-z ]{1,30}(?:[,:] | ?[—–(] ?| of )| of (?:the )?`),
    notAfter: EN_OBJECT,
    loose: true,
  },
  { gap: gap("'s | as (?:the )?"), then: /^(?:[.!,]|$)/ },
  { gap: gap(', (?:the|an?) '), then: /^ (?:of the )?[a-z]+,/, loose: true },
  { gap: gap(`${EN_HOLDS} ${EN_ADJECTIVES}`), only: ['branch', null], loose: true },
  { gap: gap(' has (?:the )?'), then: /^ (?:on top|above|over|as its|for its)/, only: [null] },
  { gap: gap(`${EN_IS_MADE_OF} ${EN_ADJECTIVES}`), only: [null] },
  {
    gap: gap(',? (?:sits|stands|lies|lives|rests|we find|you have|there is) (?:the |an? )?'),
    only: ['branch', null],
    loose: true,
  },
  { gap: gap('(?:, | ?[—–] ?)(?:which is |namely )?(?:(?:the|an?) (?:[a-z]+ )?)?'), then: EN_ASIDE_ENDS },
];

const EN_YOUR = "(?:your|the|its|[①②]'s) (?:current |present )?";

const VALUE_THEN_PLACE: Link[] = [
  { gap: gap('\\)? ?|이?라는 |인 ') },
  { gap: gap(`[이가] (?:${KO_ADVERB})*(?:(?:당신|자네|너|네|[①②])의? )?(?:현재 |지금 )?`), then: KO_COPULA },
  { gap: gap('[이가을를] '), then: new RegExp(`^(?: 자리)?에 ${KO_SITS}`) },
  { gap: gap(`\\)?(?: energy)? (?:is|as|of) ${EN_YOUR}`), then: /^(?!'s)/ },
  { gap: gap(` for ${EN_YOUR}`), notAfter: /(?<!\b(?:with|have|having|has) (?:the )?)$/ },
  {
    gap: gap(
      `\\)?(?: energy)? (?:(?:(?:sits|sitting|stands|seated|rests|lives|appears|is) )?(?:right )?(?:in|at)|occupies) ${EN_YOUR}`,
    ),
    then: /^(?!'s)/,
  },
  {
    gap: gap(`(?:, | \\()(?:which is )?${EN_YOUR}`),
    then: EN_ASIDE_ENDS,
    notAfter: /\b(?:like|with|by|to|of|in) $/,
  },
];

/** A value that opens a longer phrase is about that: 정미년, "a Fire year", "Earth's child". */
export const OPENS_A_PHRASE = either(
  '^(?:[년월]|일(?!세|주|간|지)| ?[세월]운| 일진)',
  "^(?:'s|-[a-z]| (?:years?|months?|days?|star)\\b)",
);

function holds(links: Link[], text: string, place: Place, value: Mention): boolean {
  const [first, second]: Span[] = place.start < value.start ? [place, value] : [value, place];
  const between = text.slice(first.end, second.start);
  return links.some(
    ({ gap, then, notAfter, only, loose }) =>
      !(loose && isEveryday(value)) &&
      (only?.includes(place.part) ?? true) &&
      gap.test(between) &&
      (then?.test(text.slice(second.end)) ?? true) &&
      !notAfter?.test(text.slice(0, first.start)),
  );
}

function valueAfter(text: string, place: Place, candidates: Mention[]): Mention | undefined {
  return candidates.find((mention, index) => {
    const opensAList =
      place.part !== null &&
      /^, [가-힣]/.test(text.slice(mention.end)) &&
      candidates[index + 1]?.start === mention.end + 2;
    return (
      !opensAList &&
      (text.startsWith('birth', place.start) || !OPENS_A_PHRASE.test(text.slice(mention.end))) &&
      holds(PLACE_THEN_VALUE, text, place, mention)
    );
  });
}

/** Pairs each place with its value, if it has one. No value serves two places. */
export function linkValues(text: string, places: Place[], mentions: Mention[]): Map<Place, Mention> {
  const links = new Map<Place, Mention>();
  let free = 0;
  places.forEach((place, index) => {
    const limit = places[index + 1]?.start ?? text.length;
    const before = mentions.findLast(({ start, end }) => start >= free && end <= place.start);
    const after = mentions.filter(({ start, end }) => start >= place.end && end <= limit);
    const value =
      before && holds(VALUE_THEN_PLACE, text, place, before) ? before : valueAfter(text, place, after);
    if (value) links.set(place, value);
    free = Math.max(place.end, value?.end ?? 0);
  });
  return links;
}
