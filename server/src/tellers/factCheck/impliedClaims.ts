/** Claims about a pillar that name no place in the chart. */
import type { Claim } from './claim';
import { KO_COPULA, KO_FILLER } from './links';
import { isEveryday, isPair, type Mention } from './mentions';
import { positionNamed } from './places';

const BORN_KO = /^[년월일시띠年月日時]\)?(?:,? \S+[월일시])*(?:에|로|생으로)? 태어(?!날|나는)/;
const IS_OF_BIRTH_KO = /^(?:[년월일시]생|띠)(?=[이예입야네라인일시]|,? \S+[월일시])/;
const BIRTH_IS_KO = /(?:태어난|출생한?) (?:해|달|날|시각?|시간)[은는이가] $/;
const BORN_EN =
  /(?:born|(?:came into|entered|arrived in) (?:the|this) world) (?:on|in|under|during|at) (?:an?|the) (?:(year|month|day|hour) of (?:the )?)?$/;
const YOU_ARE_EN =
  /(?:you are|you're|[①②] is|you were born(?: as)?|makes you|(?:stands for|represents) you is|(?:heart|core|centre|center) of your chart (?:is|lies|sits)|your (?:core|essential|inner|true) (?:nature|self|energy) is|your essence is) (?:an? )?$/;
const YOU_ARE_KO = new RegExp(
  `(?:(?:당신|자네|너|[①②]|바탕|본질|(?:사주|원국|명식)의 (?:중심|주체)|주인공?|(?:중심|나타내는|뜻하는|타고난) (?:글자|기운))[은는]|넌) (?:\\S+에 태어난 )?${KO_FILLER}$`,
);
const BORN_AS_KO =
  /^(?:의? 기운)?(?:[을를] (?:타고[나난났]|(?:가지|갖|품|안|지니|받)고 태어)|으?로 태어|인 (?:당신|자네|너|[①②]))/;
const SEAT_OF_SELF = /day[ -]?master (?:sits|rests|stands|is seated) (?:on|upon|atop) (?:the |an? )?$/;
const ALL_PILLARS = /사주|원국|명식|팔자|기둥|pillars|chart/;
/** 사주는 경오년, 신사월, 경진일: a chart read out as a date. */
const CHART_AS_DATE = /(?:사주|원국|명식|팔자)(?:[은는]|:) \S+년\S* \S+월\S* \S+일\S*(?: \S+시)?/;

function isInChartAsDate(text: string, { start }: Mention): boolean {
  const date = CHART_AS_DATE.exec(text);
  return date !== null && date.index < start && start < date.index + date[0].length;
}

/** 갑자일에 태어난, 뱀띠, "born in the year of the Snake". 오월 may be only May. */
function birthClaim(text: string, value: Mention): Claim[] {
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  if (/^(?:[사오유]월|[가-힣]일)/.test(text.slice(value.start))) return [];
  const isKorean =
    BORN_KO.test(after) ||
    (BIRTH_IS_KO.test(before) && /^[년월일시](?!세)/.test(after)) ||
    (YOU_ARE_KO.test(before) && IS_OF_BIRTH_KO.test(after)) ||
    (/^[년월일시]/.test(after) && isInChartAsDate(text, value));
  const english = BORN_EN.exec(before);
  const unit = isKorean
    ? after[0].replace('띠', '년')
    : english && (english[1] ?? /^ (year|month|day|hour)\b/.exec(after)?.[1]);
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
    (/^[①②] ?\($/.test(before) && after.startsWith(')')) ||
    (YOU_ARE_KO.test(before) &&
      KO_COPULA.test(after) &&
      !/^(?:의? 기운)?(?:으?로|이?라는|, (?![①②]|(?:[곧즉]|바로) (?!.*[이가을를] )))/.test(after));
  return isSelf
    ? [{ kind: 'pillar', start: value.start, end: value.end, position: 'day', part: 'stem', value }]
    : [];
}

/** What the day master "sits on" is the day branch. */
function seatClaim(text: string, value: Mention): Claim[] {
  const seat = SEAT_OF_SELF.exec(text.slice(0, value.start));
  return seat
    ? [{ kind: 'pillar', start: seat.index, end: value.end, position: 'day', part: 'branch', value }]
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

export function impliedClaims(text: string, mentions: Mention[]): Claim[] {
  return [
    ...mentions.flatMap((mention) =>
      [birthClaim, selfClaim, seatClaim].flatMap((claim) => claim(text, mention)),
    ),
    ...allPillarsClaim(text, mentions),
  ];
}
