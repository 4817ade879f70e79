import { ELEMENTS, type Element } from '@dalmasil/saju/types';
import { disassembleCompleteCharacter } from 'es-hangul';
import { type Claim, clauseAfter, clauseBefore, either, matchesOf } from './claim';
import { elementWords } from './spellings';

const NUMBER_WORDS = [
  /^(?:0|영|제로|zero|none)/,
  /^(?:1|하나|한|one|once|(?:an? )?(?:single|lone))/,
  /^(?:2|둘|두|two|twice|a pair)/,
  /^(?:3|셋|세|three)/,
  /^(?:4|넷|네|four)/,
  /^(?:5|다섯|five)/,
  /^(?:6|여섯|six)/,
  /^(?:7|일곱|seven)/,
  /^(?:8|여덟|eight)/,
];

const GLOSS = '(?: ?\\([^)\\d]{1,12}\\))?';

const KO_ONE = `(?<![가-힣一-鿿(])(?:나무|[목화토금수불흙쇠물木火土金水])${GLOSS}(?:의? ?(?:기운|오행|글자)|기|에 해당하는 글자)?`;
const KO = `(?<elements>${KO_ONE}(?:(?:[과와,·]|이?랑|하고|도) ?${KO_ONE}){0,3})`;
const KO_ADVERBS =
  '(?:(?:무려|딱|겨우|고작|단|오직|총|모두|다|각각|각|전부|자그마치|달랑|벌써|이미|아예|전혀|하나도|한 (?:개|글자|방울|점|톨|그루|줌)도?|찾아볼 수|완전히|아주|텅|통째로|유독|아쉽게도|사주에는?|원국에는?|여덟 글자 (?:중에?|가운데)) )*';
const KO_COUNTED = '(?:[0-8]|한|두|세|네|다섯|여섯|일곱|여덟) ?(?:개(?!월)|글자|자(?![가-힣])|자[나뿐가를])';
const KO_NUMBER = `(?<number>${KO_COUNTED}|(?:하나|둘|셋|넷|다섯|여섯|제로|[0-8])(?=[,.!)|/·]|$|[이뿐밖만씩라예입인야네일나에으로구]| ?(?:있|밖|[|/·]|${KO_ONE})))`;
const KO_NONE =
  '(?:없(?!지[는도만]? 않|진 않)|비어|비었|빠져|빠졌|빠진|보이지 않|드러나 ?(?:있)?지 않|안 보|전무|부재)';

const EN_ONE = `(?:wood|fire|earth|metal|water)s?\\b${GLOSS}`;
const EN = `(?<elements>${EN_ONE})`;
const EN_LIST = `(?<elements>${EN_ONE}(?:(?:,| and| or| nor) ${EN_ONE}){0,3})`;
const EN_ASIDE = '(?:, (?:your|the|which) [^,]{1,40},)?';
const EN_NUMBER =
  '(?<number>(?:[0-8](?![.,:]?\\d|%)|zero|one|two|three|four|five|six|seven|eight|once|twice|none)\\b|a (?:single|lone|pair of))';
const EN_ADVERBS =
  '(?:(?:only|just|exactly|completely|entirely|totally|wholly|simply|notably|both|each|a full|at) )*';
const EN_CHARACTERS = '(?:characters?|elements?|signs?)';
/** "Two Fire characters" is a count. "Two Fire years" and "one Wood habit" are not. */
const EN_NOUN_ENDS = `(?![ -](?!(?:${EN_CHARACTERS}|energies|and|but|in|to|so|among|across|against|each|with|at|that|which|is|are|gives?|makes?|keeps?|means?)\\b)[a-z])`;

/** The counts that a word without a number allows. */
const RANGES = { none: [0, 0], few: [0, 1], some: [1, 8], many: [2, 8] };

const PATTERNS: [RegExp, 'number' | 'most' | keyof typeof RANGES][] = (
  [
    [`${KO}[이가은는도을를만]? ?${KO_ADVERBS}${KO_NONE}`, 'none'],
    [`(?:없는|빠진|비어 있는) (?:오행|기운|건|것)[은이]? (?:바로 )?${KO}(?=[이예입야일네.])`, 'none'],
    [`(?<=(?:사주|원국|명식|당신|자네|너|[①②])(?:에|에게|한테)는? )없는 ${KO}(?=[이가은는을를] )`, 'none'],
    [`${KO}(?:[이가은는도을를만]|:| ?[(|])? ?${KO_ADVERBS}${KO_NUMBER}`, 'number'],
    [
      `(?<![가-힣\\d])(?<number>${KO_COUNTED}|(?:하나|둘)(?=뿐|밖))(?:의|나 되는|뿐인|밖에 없는) ${KO}(?![가-힣]{3}|[표요일])`,
      'number',
    ],
    [
      `(?:중에?|가운데) ${KO_ADVERBS}(?<number>${KO_COUNTED}|하나|둘|셋|넷|다섯)[이가만] ${KO}(?=[이예입야일네])`,
      'number',
    ],
    [
      `(?<=(?:사주|원국|명식|당신|자네|너|[①②])(?:에|에게|한테)?[은는]? )${KO}[이가] (?:아주 |너무 |꽤 |유독 )?(?:많(?:[아습고네구지]|은 (?:사주|편))|넘[쳐칩]|가득[해합]|풍부[해합])`,
      'many',
    ],
    [`${KO}[이가] (?:가장|제일) 많`, 'most'],
    [`${KO}의 (?:부재|공백)`, 'none'],
    [
      `\\b(?:none|not one) of (?:your|[①②]'s) (?:\\w+ )?${EN_CHARACTERS} (?:is|are|belongs? to) ${EN}`,
      'none',
    ],
    [
      `\\b${EN} is (?:the (?:one |only )?element|what) (?:that )?(?:you|your chart)(?: lacks?|(?:'re| are| is) missing)`,
      'few',
    ],
    [
      `\\b(?:chart is|you have an?|yours is an?) (?:very |quite )?${EN}-(?:heavy|rich|dominant|dominated)`,
      'many',
    ],
    // The strongest element need not be the most numerous, but it must be there.
    [`${KO}[이가] (?:가장|제일) (?:강|왕성)(?:[해합하]|한 (?:사주|편|구조))`, 'some'],
    [`\\b(?:strongest|dominant) element (?:in your chart )?is ${EN}`, 'some'],
    [`\\b${EN} (?:is your (?:strongest|dominant) element|dominates your chart)`, 'some'],
    [
      `(?:오행|다섯 (?:가지 )?(?:기운|오행))[이을] (?:(?:모두|다|골?고루|빠짐없이) )+(?:갖[추춘췄춰]|있|들어 ?있)(?!\\S*(?:[려면야]|도록))`,
      'some',
    ],
    [
      '\\ball five elements (?:are (?:present|represented)|appear)|\\b(?:have|has|holds|contains) all five elements',
      'some',
    ],
    [`\\blacks? ${EN_LIST} (?:entirely|completely|altogether)`, 'none'],
    [`(?<=${EN_CHARACTERS}, ${EN_ADVERBS})${EN_NUMBER} (?:are|is|belongs? to) ${EN}`, 'number'],
    [`(?:가장|제일) 많은 (?:오행|기운|건|것)[은이]? (?:바로 )?${KO}`, 'most'],
    [
      `\\b(?:no(?! [a-z]+ (?:is (?!present|in)|can|will|could))|not a single|not one|neither|(?:\\w+n't|not) (?:have |hold |contain |see )?(?:any|a single)|absence of|without any|(?:no|not a) (?:trace|drop|spark|speck) of|devoid of|(?:is|are|'re) missing|(?:completely|entirely) lacks?) (?:the |visible )?${EN_LIST}`,
      'none',
    ],
    [
      `\\b${EN_LIST}(?: elements?| energy)?${EN_ASIDE} (?:(?:is|are) ${EN_ADVERBS}(?:absent|missing|nowhere|not present|the (?:one |only )?(?:element )?missing)|(?:does not|doesn't|never) (?:appears?|shows? up))`,
      'none',
    ],
    [`\\b(?:missing element|element (?:that )?you(?: lack|'re missing| are missing)) is ${EN}`, 'few'],
    [`\\black(?:s|ing| of|ing in)? ${EN}`, 'few'],
    [
      `(?:(?:you have|you've got|has|holds|there is) (?:plenty|lots|a lot|an abundance) of|is (?:rich in|full of|dominated by|heavy (?:in|with))) ${EN}`,
      'many',
    ],
    [
      `\\b${EN_LIST}(?: elements?)?${EN_ASIDE} (?:each )?(?:appears?|shows? up|occurs?|turns? up|comes? up) ${EN_ADVERBS}${EN_NUMBER}`,
      'number',
    ],
    [
      `\\b${EN}(?:: ?| ?[=×x|(] ?| count (?:is|of) | (?:counts?|totals?|numbers|stands at|sits at|comes to|leads with|dominates with|takes(?: up)?|makes up|accounts for|fills|holds) | (?=\\d))${EN_ADVERBS}${EN_NUMBER}(?= ?[,.;)|/!]|$| (?:and|of|in|out|${EN_CHARACTERS}|${EN_ONE} \\d))`,
      'number',
    ],
    [
      `(?<![\\w-]|${EN_ONE}:? )${EN_NUMBER} (?:(?:strong|solid|little|small|visible|lonely|whole|bright) |(?:each )?of |(?:counts?|parts?|doses?|drops?|helpings?|${EN_CHARACTERS}) (?:of )?|${EN_CHARACTERS}? ?(?:out )?of (?:your|the|[①②]'s) (?:eight |six )?(?:${EN_CHARACTERS} )?(?:are|is|belong to) )?${EN}${EN_NOUN_ENDS}`,
      'number',
    ],
    [`\\b${EN} is (?:your|the) most (?:abundant|plentiful|numerous|common|frequent)`, 'most'],
    [`\\bmost (?:abundant|plentiful|numerous|common|frequent) element (?:in your chart )?is ${EN}`, 'most'],
  ] as const
).map(([pattern, meaning]) => [new RegExp(pattern, 'g'), meaning]);

const ANY_ELEMENT = new RegExp(`${KO_ONE}|${EN_ONE}|오행|다섯|elements`);

/** Without one of these, 물, 수, 화 and "water" are everyday words. */
const ABOUT_A_CHART = either(
  '사주|원국|명식|팔자|오행|기운|글자|[木火土金水]|[①②](?:에게|한테|[은는]| ha)|(?:자네|너|당신)(?:에게|한테)',
  '(?<![가-힣])[목화토금수][이가은는도]? (?:\\S+ )?\\S+ ?개|(?<![가-힣])[목토금](?:[이가은는도]? |\\(\\d\\))',
  '(?<![가-힣])[화수불흙쇠물][이가은는도] (?:\\S+ )?(?:\\S+ ?개|[둘셋넷])(?:[뿐밖나이예야라]|입니)',
  "chart|pillars|element|saju|character|count|you(?:'ve| also| only| do not| don't)? (?:have|got|hold|carry|lack)|you(?:'re| are) missing|with (?:only|just)",
  `(?:\\b(?:[1-8]|two|three|four|five)) ${EN_ONE}|${EN_ONE}(?::| \\|)? \\(?\\d|${EN_ONE} (?:appears|shows up|is \\w* ?(?:absent|missing))`,
);

/** A count of only part of the chart, or of the chart with something added. */
const OTHER_SCOPE = either(
  '천간|지지|지장간|[년연월일시][주지간]에|합[치쳐하해]|더하|더해|포함|까지|숨[은어]|[대세월]운|운에|(?:올해|내년|오늘|이번 달|\\d[월년]|[갑을병정무기경신임계][자축인묘진사오미신유술해][년월일]|봄|여름|가을|겨울|그때|시기)(?:에는?|[은는의엔])',
  '\\b(?:stems?|branch(?:es)?|hidden|(?:year|month|day|hour) pillars?|together|combined|between you|including|add(?:s|ing)?|cycle|this (?:year|month)|today|20\\d\\d)\\b',
);
const NOT_A_COUNT_BEFORE =
  /(?:at least|at most|more than|less than|fewer than|almost|nearly|up to|little or|or|거의|적어도|최소) $/;
const NOT_A_COUNT_AFTER = either(
  '^ ?(?:이상|이하|넘|더 )|^(?:[가이]|으?로)? (?:더 )?(?:들어[오와옵온]|더해|보태|추가|[되돼됩늘]|겹[쳐치칩]|생[겨기깁])|^(?:는|은) (?:건|것은|게|것이) 아[니닌닙냐]|^다시피|^는 (?:셈|편|것이나)',
  '^[ -](?:years?|months?|days?|hours?|seasons?|decades?|luck|people|person|day master|bottles?|breaks?|to spare|shortage)\\b',
);

/** 알 수가 없다 is "can't know" and 경우의 수 is a number. Neither is Water. */
function isAnotherSu(text: string, index: number): boolean {
  const before = text[index - 2] ?? ' ';
  return (
    text[index] === '수' && (before === '의' || disassembleCompleteCharacter(before)?.jongseong === 'ㄹ')
  );
}

/** A claim that names no element is about all five. */
function elementsNamed(words: string | undefined): readonly Element[] {
  if (words === undefined) return ELEMENTS;
  const bare = words.replace(/\([^)]*\)/g, '');
  return ELEMENTS.filter((element) => elementWords(element).some((word) => bare.includes(word)));
}

function isCount(text: string, start: number, end: number): boolean {
  const before = text.slice(0, start);
  if (isAnotherSu(text, start)) return false;
  if (NOT_A_COUNT_BEFORE.test(before) || NOT_A_COUNT_AFTER.test(text.slice(end))) return false;
  const scopeAfter = /^[가-힣]/.test(text.slice(end - 1)) ? '' : clauseAfter(text, end);
  return !OTHER_SCOPE.test(before.slice(0, before.indexOf(',') + 1) + clauseBefore(text, start) + scopeAfter);
}

export function countClaims(text: string): Claim[] {
  if (!ANY_ELEMENT.test(text) || !ABOUT_A_CHART.test(text)) return [];
  const claims: Claim[] = [];
  for (const [pattern, meaning] of PATTERNS) {
    for (const { 0: words, index: start, groups = {} } of matchesOf(pattern, text)) {
      const end = start + words.length;
      if (claims.some((claim) => claim.start < end && start < claim.end) || !isCount(text, start, end))
        continue;
      const number = NUMBER_WORDS.findIndex((word) => word.test(groups.number));
      const [min, max] = meaning === 'number' || meaning === 'most' ? [number, number] : RANGES[meaning];
      for (const element of elementsNamed(groups.elements)) {
        claims.push(
          meaning === 'most'
            ? { kind: 'most', start, end, element }
            : { kind: 'count', start, end, element, min, max },
        );
      }
    }
  }
  return claims;
}
