import { ELEMENTS, type Element } from '@dalmasil/saju/types';
import { disassembleCompleteCharacter } from 'es-hangul';
import { type Claim, clauseAfter, clauseBefore, either, matchesOf } from './claim';
import { GLOSS, type Meaning, RANGES } from './countGrammar';
import { ENGLISH_COUNTS } from './englishCounts';
import { KOREAN_COUNTS } from './koreanCounts';
import { elementWords } from './spellings';

const NUMBER_WORDS = [
  /^(?:0|영|제로|zero|none)/,
  /^(?:[1一]|하나|한|one|once|(?:an? )?(?:single|lone|solitary))/,
  /^(?:[2二]|둘|두|two|twice|a pair|a couple|double)/,
  /^(?:[3三]|셋|세|석|three|thrice|a trio|triple)/,
  /^(?:[4四]|넷|네|넉|four)/,
  /^(?:[5五]|다섯|five)/,
  /^(?:6|여섯|six)/,
  /^(?:7|일곱|seven)/,
  /^(?:8|여덟|eight)/,
];

const ELEMENT_BY_WORD = new Map(
  ELEMENTS.flatMap((element) => elementWords(element).map((word) => [word, element] as const)),
);
const ELEMENT_WORD = new RegExp([...ELEMENT_BY_WORD.keys()].join('|'), 'g');

/** Without one of these, 물, 수, 화 and "water" are everyday words. */
const ABOUT_A_CHART = either(
  '여[덟섯] 자|사주|원국|명식|팔자|오행|기운|글자|[木火土金水]|[①②](?:에[게겐]|께|한[테텐]|[은는]| ha)|(?:자네|너|당신)(?:에[게겐]|께|한[테텐])',
  '(?:자네는|당신은|너는?|넌|타고난|하나뿐인|개(?:의|나 되는)) (?:나무|[불흙쇠물])[이가은는도] |(?<![가-힣])(?:쇠[가는]|[목화토금수][\\d·])',
  '^\\W*[화수](?:[이가은는도] (?:전혀|아예|하나)|\\(|\\W+\\d개)|개수|(?<![가-힣])[목화토금수][이가은는을를도만:]? (?:\\S+ )?(?:\\S+ ?개|\\S 자[나뿐])|(?<![가-힣])[목토금](?:[이가은는을를도만]? |\\(\\d\\))',
  '(?<![가-힣])(?:[화수불흙쇠물][이가은는도]?|나무[가는]) (?:\\S+ )?(?:\\S+ ?(?:개(?!월)|그루|줄기)|[둘셋넷](?:[뿐밖나이예야라]|입니))',
  "\\b(?:wood|earth|metal)|chart|pillars|element|saju|character|count|you(?:'ve| also| only| do not| don't)? (?:have|got|hold|carry|lack)|you(?:'re| are) missing|with (?:only|just)",
  `\\b(?:[1-8]|two|three|four|five) (?:fire|water)|(?:fire|water)s?${GLOSS}(?:(?::| \\|)? \\(?\\d| (?:appears|shows up|is \\w* ?(?:absent|missing)))`,
);

/** A count of only part of the chart, or of the chart with something added. */
const OTHER_SCOPE = either(
  '천간|지지|지장간|(?!일간)[년연월일시][주지간]에|합[치쳐하해]|더하|더해|포함|까지|빼[면고]|말고|제외|나머지 [목화토금수]|숨[은어]|[대세월]운|운에|(?:올해|내년|오늘|이번 달|\\d[월년]|[갑을병정무기경신임계][자축인묘진사오미신유술해][년월일]|봄|여름|가을|겨울|그때|시기)(?:에는?|[은는의엔])',
  '\\b(?:stems?|branch(?:es)?|hidden|(?:year|month|day|hour) pillars?|together|combined|between you|the two of you|as a (?:couple|pair)|including|(?:apart|aside) from|besides|in your (?:year|month|day|hour)|add(?:s|ing)?|cycle|this (?:year|month)|today|20\\d\\d)\\b',
);
const NOT_A_COUNT_BEFORE =
  /(?:at least|at most|more than|less than|fewer than|almost|nearly|up to|the (?:other|remaining)|of your \w+ (?:wood|fire|earth|metal|water)s,|(?:day|month|year|season|place|room)s? with|\ban? (?:day|month|year|season)|little or|or|거의|적어도|최소) $/;
const NOT_A_COUNT_AFTER = either(
  '^ ?(?:이상|이하|넘|더 )|^(?:[가이]|으?로)? (?:더 )?(?:들어[오와옵온]|더해|보태|추가|[되돼됩늘]|겹[쳐치칩]|생[겨기깁])|^(?:는|은) (?:건|것은|게|것이) 아[니닌닙냐]|^다시피|^는 (?:셈|편|것이나)',
  '^ (?:is|are) enough|^는 (?:[날해달곳][에은는이]|시기|계절|환경|공간)|^로 (?:모[이여아]|뭉|합)',
  '^[을를]? (?:키[우워]|심[어으]|[놓들]여?[아으]? ?[보두]|마[시셔])',
  '^[ -](?:years?|months?|days?|hours?|seasons?|decades?|luck|people|person|day master|bottles?|breaks?|to spare|shortage)\\b',
);

const PROVERB =
  /^없(?:는 (?:나무|[불흙쇠물땅목화토금수])[은는이가]|이(?:는| (?!태어|타고|이루|구성|\S*[목화토금수])))/;

/** 알 수가 없다 is "can't know" and 경우의 수 is a number. Neither is Water. */
function isAnotherSu(text: string, index: number): boolean {
  const before = text[index - 2] ?? ' ';
  return (
    text[index] === '수' &&
    (/(?<!사주|원국|명식|팔자|오행|자네|당신|너|[①②])의 $/.test(text.slice(0, index)) ||
      disassembleCompleteCharacter(before)?.jongseong === 'ㄹ')
  );
}

/** A claim that names no element is about all five. */
function elementsNamed(words: string | undefined): readonly Element[] {
  if (words === undefined) return ELEMENTS;
  const bare = words.replace(/\([^)]*\)|개수/g, '');
  return matchesOf(ELEMENT_WORD, bare).flatMap(([word]) => ELEMENT_BY_WORD.get(word) ?? []);
}

/** The counts that a match allows the element at a position in its list. */
function rangeOf(meaning: Exclude<Meaning, 'most' | 'half'>, words: string, position: number): number[] {
  if (meaning !== 'number' && meaning !== 'numbers') return RANGES[meaning];
  const own = meaning === 'number' ? words : (words.split(/,? and |(?:[,·과와]|이?랑) ?/)[position] ?? '');
  const number = NUMBER_WORDS.findIndex((word) => word.test(own));
  return number < 0 ? [0, 8] : [number, number];
}

function isCount(text: string, start: number, end: number): boolean {
  const before = text.slice(0, start);
  if (isAnotherSu(text, start) || PROVERB.test(text.slice(end - 1))) return false;
  if (NOT_A_COUNT_BEFORE.test(before) || NOT_A_COUNT_AFTER.test(text.slice(end))) return false;
  const scopeAfter = /^[가-힣]/.test(text.slice(end - 1)) ? '' : clauseAfter(text, end);
  const opening = /^[^,]*,|^\W*your \w+ /.exec(before)?.[0] ?? '';
  return !OTHER_SCOPE.test(opening + clauseBefore(text, start) + scopeAfter);
}

/** Takes the sentence in plain form, and as it was written. */
export function countClaims(text: string, written: string): Claim[] {
  const grammars = [KOREAN_COUNTS, ENGLISH_COUNTS].filter(({ anyElement }) => anyElement.test(text));
  if (grammars.length === 0 || !(ABOUT_A_CHART.test(text) || / (?:Fire|Water)\b/.test(written))) return [];
  const claims: Claim[] = [];
  for (const [pattern, meaning] of grammars.flatMap(({ patterns }) => patterns)) {
    for (const { 0: words, index: start, groups = {} } of matchesOf(pattern, text)) {
      const end = start + words.length;
      if (claims.some((claim) => claim.start < end && start < claim.end) || !isCount(text, start, end))
        continue;
      for (const [position, element] of elementsNamed(groups.elements).entries()) {
        claims.push(
          meaning === 'most' || meaning === 'half'
            ? { kind: meaning, start, end, element }
            : { kind: 'count', start, end, element, range: rangeOf(meaning, groups.number, position) },
        );
      }
    }
  }
  return claims;
}
