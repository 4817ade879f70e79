/** Claims about a pillar that name no place in the chart. */
import type { Position } from '@dalmasil/saju/types';
import { type Claim, matchesOf } from './claim';
import { KO_COPULA, KO_FILLER } from './links';
import { isEveryday, isPair, type Mention, type Part } from './mentions';
import { isPlainStatement, KO_HAS, KO_IS, suits } from './nearby';
import { type Place, positionNamed } from './places';

const BORN_KO =
  /^[년월일시띠年月日時]\)?(?: 해| \S+띠|,? \S+[월일시])*(?:에|로|생으로)? (?:태어(?!날|나는)|세상에 (?:나[오온왔]|[오온왔])|출생|나셨|났)/;
const TOLD_OF_BIRTH_KO =
  /^(?:[년월일시]생|띠)(?:(?:인|이?신)? (?:당신|자네|너|[①②])|이?(?:[시세십]|로?[군구]|잖|라서? |니까?,? )|답게|으?로,? )/;
const IS_OF_BIRTH_KO = /^(?:[년월일시]생|띠)(?=[이예입야네라인일시]|, [①②]|,? \S+[월일시])/;
const BIRTH_IS_KO = /(?:난|나신|나온|출생한?) (?:해|달|날|시각?|시간)[은는이가] $/;
const BORN_EN =
  /(?:born|you (?:arrived|came|began life)|(?:came into|entered|arrived in) (?:the|this) world) (?:on|in|under|during|at) (?:an?|the) (?:(year|month|day|hour) of (?:the )?)?$/;
const TYPED_BY_EN =
  /^ by (?:birth|year|zodiac|sign)|^[ -]year (?:native|child|baby|person)|^ (day)(?:[,.!]| native| person)/;
const YOU_ARE_EN =
  /(?:you are|you're|[①②] is|yours is|you were born(?: as)?|you came into the world as|makes you|(?:stands for|represents) you is|(?:heart|core|centre|center) of (?:your \w+|who you are|it all) (?:is|lies|sits|stands)|your chart (?:is anchored by|cent(?:er|re)s on)|your (?:core|essential|inner|true) (?:nature|self|energy) is(?: that of)?|your essence is) (?:an? )?$/;
const YOU_ARE_KO = new RegExp(
  `(?:(?:당신|자네|너|[①②]|바탕|본질|(?:사주|원국|명식)의 (?:중심|주체)|주인공?|(?:중심|바탕|근본|핵심|대표|본래|타고난) (?:글자|기운))[은는]|넌) (?:\\S+에 태어난 )?${KO_FILLER}$`,
);
/** The person, or what stands for the person, as the subject of a clause. */
const SELF_KO =
  /(?:당신|자네|너|[①②]|자신|본인)(?:[은는이가]|이?(?:라는|란) 사람은|[을를] (?:뜻하|나타내|상징하|의미하|대표하|가리키|말해 ?주|설명하|표현하|이루)는 \S+[은는]|의 (?:타고난 )?(?:본질|본성|바탕|정체|중심)[은는]) |(?<![가-힣])(?:넌|네가|너(?= \S+이?(?:잖아|야|구나))|걔는|그 사람은|그분은) /g;
const ANOTHER_SUBJECT_KO = /(?:[간지주운자것]|오행)[은는이가] |[건게] |(?<![하되같닮르])[은는이가] $/;
const SELF_EN =
  /(?:\byou(?:,[^,]+,)? (?:are|embody|\w+ as)|you're|(?:[①②]|(?<!to you,? )\bs?he) is|^\W*(?:being|you,(?= an? )))(?:,[^,]+,)? (?:(?:what \w+ (?:would )?calls?|an?|the|pure|true|classic|all|[a-z]+ly) )*$/;
const SELF_ENDS_EN =
  /^(?: person| type| soul| chart| native| woman| man| at heart| at your core| by nature| (?:and|while) (?:[①②]|s?he\b)| through| ?[,.!:;—–]|$)/;
const NOT_YET_SAID_KO = /^(?:의? 기운)?(?:으?로|이?라는|, (?![①②걔]|(?:[곧즉]|바로) (?!.*[이가을를] )))/;
const AS_A_EN = /^\W*(?:[①②], )?(?:(?:born )?as|being|like (?:all|most|many|other)) (?:an? )?$/;
const OWN_ONE = /(?:(?:[①②]|당신|자네|너)(?:[은는]|의 경우에?는?)|(?:yours|[①②]'s) is(?: the| an?)?) $/;
const NATURE_EN = /^ (?:nature|self|core|soul|heart|spirit|personality|temperament|essence|identity)\b/;
const OWNER = /(?:\byour|[①②]'s|(?:[①②]|당신|자네|너)의) $/;
const STANDS_ALONE = /^(?:[이가은는을를와과] |[,.]| (?:and|is|(?!years|months|days)[a-z]+s)\b)/;
const NOT_ON_SHOW =
  /지장간|숨|속[에의]|없|[용희]신|대운|hid|inside|within|buried|missing|helpful|useful|luck|cycle|decade/;
const BOTH_DAY_MASTERS = /일간[은이] (?:각각 )?(?:\S+[과와,] )?$|day masters(?: are|[,:]) (?:[a-z ]+ and )?$/;
const BORN_AS_KO =
  /^(?:의? 기운)?(?:[을를] (?:타고[나난났]|(?:가지|갖|품|안|지니|받)고 태어)|으?로 (?:태어|타고|난 |났|나[신셨])|[이가] (?:바로 )?(?:당신|자네|너|[①②])(?: 자신| 본인)?(?:[을를] (?:뜻|나타|상징|의미|대표|가리)|이[에야라]|입니|[야예]|일세)|(?:인|이?신|답게|의 \S+[을를] (?:지닌|가진|타고난|품은)) (?:당신|자네|너|넌|[①②])| [①②])/;
const SEAT_OF_SELF =
  /일간(?:의| 바로)? (?:아래|밑)에?는? $|(?:beneath|under|below) your day[ -]?master,? \w+ (?:the |an? )?$|day[ -]?master (?:sits|rests|stands|is seated) (?:on|upon|atop) (?:the |an? )?$/;
const SAT_ON_KO = /^(?: 위에|[을를] 깔고) 앉은 (?:일간|[①②]|\S[목화토금수](?:이에|예|입|이야|야|일세))/;
const ALL_PILLARS = /사주|원국|명식|팔자|기둥|pillars|chart|saju/;
/** 사주는 경오년, 신사월, 경진일: a chart read out as a date. */
const CHART_AS_DATE =
  /(?:사주|원국|명식|팔자)(?:[은는]|:) \S+년\S* \S+월\S* \S+일\S*(?: \S+시)?|.?\S+년,? \S+월,? \S+일(?:,? \S+시)?생/;

function claimOf(value: Mention, position: Position, part: Part, start = value.start): Claim {
  return { kind: 'pillar', start, end: value.end, position, part, value };
}

function isInChartAsDate(text: string, { start }: Mention): boolean {
  const date = CHART_AS_DATE.exec(text);
  return date !== null && date.index < start && start < date.index + date[0].length;
}

/** 갑자일에 태어난, 뱀띠. 오월 may be only May. */
function koreanBirthUnit(text: string, value: Mention): string | undefined {
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  if (/^(?:[사오유]월|[가-힣]일)/.test(text.slice(value.start))) return undefined;
  const isOfBirth =
    BORN_KO.test(after) ||
    ((/^월의? \S[목화토금수]/.test(after) || IS_OF_BIRTH_KO.test(after)) && YOU_ARE_KO.test(before)) ||
    (TOLD_OF_BIRTH_KO.test(after) && isPlainStatement(text.slice(0, value.end), value)) ||
    (BIRTH_IS_KO.test(before) && /^[년월일시](?!세)/.test(after)) ||
    (/^[년월일시]/.test(after) && isInChartAsDate(text, value));
  return isOfBirth ? after[0].replace('띠', '년') : undefined;
}

/** "Born in the year of the Snake", "you are a Fire Horse day". */
function englishBirthUnit(text: string, value: Mention): string | undefined {
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  const typed = TYPED_BY_EN.exec(after);
  if (typed && (YOU_ARE_EN.test(before) || AS_A_EN.test(before))) return typed[1] ?? 'year';
  const born = BORN_EN.exec(before);
  return born ? (born[1] ?? /^ (year|month|day|hour)\b/.exec(after)?.[1]) : undefined;
}

function birthClaim(text: string, value: Mention): Claim[] {
  const unitOf = /[년월일시띠年月日時]/.test(text.charAt(value.end)) ? koreanBirthUnit : englishBirthUnit;
  const unit = unitOf(text, value);
  const position = unit ? positionNamed(unit) : 'luck';
  return position === 'luck' ? [] : [claimOf(value, position, null)];
}

/** 민지님은 …… 갑목이에요, whatever describes it on the way. */
function isSaidOfSelf(text: string, { start, end }: Mention): boolean {
  const after = text.slice(end);
  if (!KO_IS.test(after) && !KO_HAS.test(after)) return false;
  const self = matchesOf(SELF_KO, text).findLast(({ 0: words, index }) => index + words.length <= start);
  if (!self) return false;
  const between = text.slice(self.index + self[0].length, start);
  return !ANOTHER_SUBJECT_KO.test(between) && isPlainStatement(text, { start: self.index, end });
}

/** What stands before and after a stem that is said to be the person. */
const SELF_FRAMES: { before?: RegExp; after: RegExp }[] = [
  { before: YOU_ARE_EN, after: SELF_ENDS_EN },
  { before: SELF_EN, after: SELF_ENDS_EN },
  { before: AS_A_EN, after: /^(?: [a-z]+){0,2}(?: born [^,]+)?, you/ },
  { before: OWNER, after: NATURE_EN },
  { after: /^ is who you are/ },
  { after: BORN_AS_KO },
  { before: /(?:사주|원국|명식)의 (?:중심|한가운데)에는 $/, after: /^[이가] (?:있|자리|서 |앉)/ },
  { before: /^[①②] ?\($/, after: /^\)/ },
];

/** "You are Yang Wood" and "당신은 갑목이에요" name the day master without the word. */
function selfClaim(text: string, value: Mention): Claim[] {
  if (isEveryday(value) || isPair(value) || value.signs[0].stems === '') return [];
  const before = text.slice(0, value.start);
  const after = text.slice(value.end);
  const isSelf =
    SELF_FRAMES.some((frame) => frame.after.test(after) && (frame.before?.test(before) ?? true)) ||
    (/각각|masters/.test(before) && BOTH_DAY_MASTERS.test(before)) ||
    isSaidOfSelf(text, value) ||
    (KO_COPULA.test(after) && !NOT_YET_SAID_KO.test(after) && YOU_ARE_KO.test(before));
  return isSelf ? [claimOf(value, 'day', 'stem')] : [];
}

/** "Junho's Yang Water" is most often his day master, and at least one of his stems. */
function ownedStemClaim(text: string, value: Mention): Claim[] {
  const { start, end, signs } = value;
  const isAStem = signs[0].stems.length === 1 && !isEveryday(value) && !isPair(value);
  return isAStem &&
    OWNER.test(text.slice(0, start)) &&
    STANDS_ALONE.test(text.slice(end)) &&
    !NOT_ON_SHOW.test(text)
    ? [{ kind: 'hasStem', start, end, value }]
    : [];
}

/** "Junho's is the Tiger" and "민지님은 자수예요" go on about the place that was named before. */
function sameAgainClaim(text: string, value: Mention, places: Place[]): Claim[] {
  const { start, end } = value;
  const place = places.findLast((one) => one.end < start);
  if (!place || place.position === 'luck' || !suits(place, value)) return [];
  const isSaid =
    OWN_ONE.test(text.slice(0, start)) && (KO_IS.test(text.slice(end)) || /^[,.!]/.test(text.slice(end)));
  return isSaid ? [claimOf(value, place.position, place.part)] : [];
}

/** What the day master "sits on" is the day branch. */
function seatClaim(text: string, value: Mention, places: Place[]): Claim[] {
  const seat = places.length > 0 ? SEAT_OF_SELF.exec(text.slice(0, value.start)) : null;
  return seat || SAT_ON_KO.test(text.slice(value.end)) ? [claimOf(value, 'day', 'branch', seat?.index)] : [];
}

/** Three or four pairs in a row, after a word for the whole chart. */
function allPillarsClaim(text: string, mentions: Mention[]): Claim[] {
  const values = mentions.filter(isPair);
  if (
    values.length < 3 ||
    values.length > 4 ||
    !ALL_PILLARS.test(text) ||
    /운|luck|cycle|years|months|day pillars/.test(text)
  )
    return [];
  const inARow = values
    .slice(1)
    .every(({ start }, index) => /^[ ,·/|–—-]*(?:and |그리고 )?$/.test(text.slice(values[index].end, start)));
  return inARow
    ? [{ kind: 'allPillars', start: values[0].start, end: values[values.length - 1].end, values }]
    : [];
}

export function impliedClaims(text: string, mentions: Mention[], places: Place[]): Claim[] {
  return [
    ...mentions.flatMap((mention) =>
      [birthClaim, selfClaim, ownedStemClaim, sameAgainClaim, seatClaim].flatMap((claim) =>
        claim(text, mention, places),
      ),
    ),
    ...allPillarsClaim(text, mentions),
  ];
}
