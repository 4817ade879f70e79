import type { Position } from '@dalmasil/saju/types';
import { matchesOf, type Span } from './claim';
import { hasSign, type Part } from './mentions';

/** Words that name a place in a chart, such as 일간, "month branch" or 대운. */
export interface Place extends Span {
  position: Position | 'luck';
  part: Part;
}

const UNIT = '(?:year|month|day|hour|time)';
const KOREAN_UNIT = '태어난 (?:해|달|날|시간|시각|시)';
const KOREAN_HALF = '(?:천간|지지|윗글자|아랫글자)';

const IN_KOREAN = [
  `(?:[년연월일시]주|${KOREAN_UNIT})의? ${KOREAN_HALF}`,
  `(?:${KOREAN_UNIT}|(?<=의 )(?:해|달|날))의? (?:기둥|간지)`,
  // Not 10년간, 몇 년간 or 일주일.
  '(?<!\\d|[몇십] ?|수(?=년))[년연월일시](?:주(?!일(?!세))|간|지)',
  '본원|일원|월령|배우자 ?(?:궁|자리)|대운|큰 운(?!명)|(?:10|십) ?년(?:의|짜리| 주기의?| 단위의?)? (?:큰 )?(?:대?운(?!명)|흐름)',
  '(?:[①②너나]|자네|당신)(?: 자신)?(?:[을를] (?:뜻하|나타내|상징하|의미하|대표하|가리키)는|에 해당하는) (?:글자|오행|기운|천간)|타고난 천간|본캐',
  '(?:초년|말년|자[식녀]) ?(?:궁|자리)',
  '[年月日時][柱干支]|日主|大運',
];
const IN_ENGLISH = [
  `(?:heavenly |earthly )?(?:stem|branch|(?:top|upper|bottom|lower) (?:character|half)) (?:of|in) (?:your|the|[①②]'s) (?:birth )?${UNIT}(?: pillar)?\\b`,
  `\\b${UNIT}(?: pillar(?:'s)?)?[ -](?:heavenly |earthly )?(?:stem|branch)\\b`,
  `\\b${UNIT}[ -](?:pillar|position|column|slot|palace|animal|sign)\\b|animal of (?:your|[①②]'s) (?:birth )?${UNIT}|pillar (?:of|for) (?:your|the) (?:birth ${UNIT}|${UNIT} (?:of (?:your )?birth|you were born))`,
  // A line of a list or a table: "Day: 甲子".
  `(?=${UNIT})(?<=^\\W*|, )${UNIT}(?= ?[:|—–=→]| - | \\S+(?: \\S+)?(?:, ${UNIT}|\\.?$))|(?<=(?:your|[①②]'s) )birth ${UNIT}\\b(?! pillar)`,
  `(?:pillar|stem|branch) (?:[a-z]+ ){1,2}(?:your|the) (?:birth ${UNIT}|${UNIT} (?:of (?:your )?birth|you were born))|(?<=your )pillar of the ${UNIT}`,
  "\\b(?:il|wol|n?yeon|si)-?(?:gan|ju|ji)\\b|(?<=(?:your|[①②]'s) )(?:chinese |korean )?(?:zodiac (?:animal|sign)|animal sign)",
  '\\bday[ -]?master(?:\\b|s(?= like you))|(?<=pillar[a-z ]{0,16}, )the (?:year|month|day|hour),|\\b(?:core|self) element\\b|(?<!when )your element(?= is)|the self(?= in your chart)|\\bspouse (?:palace|seat)\\b',
  '\\b(?:(?:ten|10)[ -]year|decade|major|great) (?:luck|fortune)(?: cycle| pillar| period)?\\b',
  '\\b(?:(?:ten|10)[ -]year|luck|decade) (?:cycle|pillar|period|phase|chapter|season|stretch|tide|wave)\\b|\\bdecade(?: of luck)?\\b|\\b(?:dae-?(?:un|woon)|da ?yun|cycle|luck(?=[.,!]| is))\\b',
];
const PLACE = new RegExp(
  `(?=[1①-힣])(?:${IN_KOREAN.join('|')})|(?<!\\w)(?=[a-z1])(?:${IN_ENGLISH.join('|')})`,
  'g',
);

const POSITION_WORDS: [Place['position'], RegExp][] = [
  ['luck', /(?<!기)운|흐름|運|luck|fortune|decade|dae|yun|cycle|ten|10/],
  ['year', /^[년연年초]|(?:^|난 )해|year|yeon|zodiac|animal sign/],
  ['month', /^[월月]|(?:^|난 )달|month|^wol/],
  ['hour', /^[시時말]|^자[식녀]|난 시|hour|time|^si/],
];

export function positionNamed(words: string): Place['position'] {
  return POSITION_WORDS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'day';
}

function partNamed(words: string): Part {
  if (/[간干主원캐]$|는 \S+$|윗글자|self|stem|top|upper|gan$|master|element/.test(words)) return 'stem';
  return /(?<!간)[지支령]$|아랫글자|배우자|branch|bottom|lower|ji$|spouse|zodiac|animal/.test(words)
    ? 'branch'
    : null;
}

/** A gloss belongs to the place that it explains: 일간(日干), "day master (your core self)". */
function glossLength(after: string): number {
  const gloss = /^ ?\([^)]{1,60}\)/.exec(after)?.[0] ?? '';
  return hasSign(gloss) ? 0 : gloss.length;
}

export function placesIn(text: string): Place[] {
  const places: Place[] = [];
  for (const { 0: words, index: start } of matchesOf(PLACE, text)) {
    if (start < (places.at(-1)?.end ?? 0)) continue;
    const end = start + words.length;
    places.push({
      start,
      end: end + glossLength(text.slice(end)),
      position: positionNamed(words),
      part: partNamed(words),
    });
  }
  return places;
}
