import { ELEMENTS, type Element } from '@dalmasil/saju/types';
import { disassembleCompleteCharacter } from 'es-hangul';
import { type Claim, clauseAfter, clauseBefore, either, matchesOf } from './claim';
import { EN_ONE, KO_ONE, PATTERNS, RANGES } from './countPatterns';
import { elementWords } from './spellings';

const NUMBER_WORDS = [
  /^(?:0|영|제로|zero|none)/,
  /^(?:1|하나|한|one|once|(?:an? )?(?:single|lone|solitary))/,
  /^(?:2|둘|두|two|twice|a pair|a couple|double)/,
  /^(?:3|셋|세|석|three|thrice|a trio|triple)/,
  /^(?:4|넷|네|넉|four)/,
  /^(?:5|다섯|five)/,
  /^(?:6|여섯|six)/,
  /^(?:7|일곱|seven)/,
  /^(?:8|여덟|eight)/,
];

const ANY_ELEMENT = new RegExp(`${KO_ONE}|${EN_ONE}|오행|다섯|무[목화토금수]|elements`);

/** Without one of these, 물, 수, 화 and "water" are everyday words. */
const ABOUT_A_CHART = either(
  '여[덟섯] 자|사주|원국|명식|팔자|오행|기운|글자|[木火土金水]|[①②](?:에[게겐]|께|한[테텐]|[은는]| ha)|(?:자네|너|당신)(?:에[게겐]|께|한[테텐])',
  '^\\W*[화수](?:[이가은는도] (?:전혀|아예|하나)|\\(|\\W+\\d개)|개수|(?<![가-힣])[목화토금수][이가은는을를도만:]? (?:\\S+ )?(?:\\S+ ?개|\\S 자[나뿐])|(?<![가-힣])[목토금](?:[이가은는을를도만]? |\\(\\d\\))',
  '(?<![가-힣])[화수불흙쇠물][이가은는도]? (?:\\S+ )?(?:\\S+ ?개(?!월)|[둘셋넷](?:[뿐밖나이예야라]|입니))',
  "\\b(?:wood|earth|metal)|chart|pillars|element|saju|character|count|you(?:'ve| also| only| do not| don't)? (?:have|got|hold|carry|lack)|you(?:'re| are) missing|with (?:only|just)",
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
  '^ (?:is|are) enough',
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
  return ELEMENTS.filter((element) => elementWords(element).some((word) => bare.includes(word)));
}

function rangeOf(meaning: 'number' | keyof typeof RANGES, words: string): { min: number; max: number } {
  const number = NUMBER_WORDS.findIndex((word) => word.test(words));
  const [min, max] = meaning === 'number' ? [number, number] : RANGES[meaning];
  return { min, max };
}

function isCount(text: string, start: number, end: number): boolean {
  const before = text.slice(0, start);
  if (isAnotherSu(text, start) || PROVERB.test(text.slice(end - 1))) return false;
  if (NOT_A_COUNT_BEFORE.test(before) || NOT_A_COUNT_AFTER.test(text.slice(end))) return false;
  const scopeAfter = /^[가-힣]/.test(text.slice(end - 1)) ? '' : clauseAfter(text, end);
  return !OTHER_SCOPE.test(before.slice(0, before.indexOf(',') + 1) + clauseBefore(text, start) + scopeAfter);
}

/** Takes the sentence in plain form, and as it was written. */
export function countClaims(text: string, written: string): Claim[] {
  if (!ANY_ELEMENT.test(text) || !(ABOUT_A_CHART.test(text) || / (?:Fire|Water)\b/.test(written))) return [];
  const claims: Claim[] = [];
  for (const [pattern, meaning] of PATTERNS) {
    for (const { 0: words, index: start, groups = {} } of matchesOf(pattern, text)) {
      const end = start + words.length;
      if (claims.some((claim) => claim.start < end && start < claim.end) || !isCount(text, start, end))
        continue;
      for (const element of elementsNamed(groups.elements)) {
        claims.push(
          meaning === 'most' || meaning === 'half'
            ? { kind: meaning, start, end, element }
            : { kind: 'count', start, end, element, ...rangeOf(meaning, groups.number) },
        );
      }
    }
  }
  return claims;
}
