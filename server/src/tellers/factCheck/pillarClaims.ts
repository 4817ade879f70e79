import type { Position } from '@dalmasil/saju/types';
import { type Claim, clauseBefore } from './claim';
import { impliedClaims } from './impliedClaims';
import { linkValues } from './links';
import { luckClaims } from './luckClaims';
import { isEveryday, type Mention, mentionsIn } from './mentions';
import { linkNearby } from './nearby';
import { type Place, placesIn } from './places';

/** Years, months, days and hours have pillars of their own, which are nobody's chart. */
const PASSING_TIME: Record<Position, RegExp> = {
  year: /올해|금년|내년|작년|새해|세운|\d년|[자축인묘진사오미신유술해]년의|(?:this|next|last|coming|new|current|that) year|annual|20\d\d/,
  month:
    /(?:이번|다음|지난|이|그) ?달|월운|\d월|[자축인묘진사오미신유술해]월의 월|(?:this|next|last|coming|current|that) month|(?:january|february|march|april|may|june|july|august|september|october|november|december)\b/,
  day: /오늘|내일|어제|모레|그날|이날|일진|\d일|today|tomorrow|yesterday|that da[yt]|this date|the day's/,
  hour: /지금|오늘|\d시|this hour|right now|today/,
};
/** 시간 is the hour stem, and far more often just "time". */
const ALSO_A_SPAN_OF_TIME = /^(?:[시연월]간|[a-z]+)$/;
/** In "년주와 월주는 경오, 신사", the value next to 월주 is not its own. */
const IN_A_LIST_OF_PLACES = /[년연월일][주간지][와과,] $|(?:pillar|stem|branch) and (?:your )?$/;
const OWNED = /(?:your|[①②](?:'s|의)?|당신의?|자네의?|너의|네|타고난) (?:own |natal |birth )?$/;

const HOUR_IS_UNKNOWN =
  /모르|몰라|모른|없|알[면게려았]|안다면|빠|빼|제외|비[어워었]|미상|않|못|unknown|without|\bno\b|\bnot\b|n't|cannot|\bif\b|missing|would|could|absent|blank|empty|leave|left|aside|lack|\bonce\b|birth time|mystery/;
/** Korean leaves out "your", so all but a definition of 시주 is about the user's. */
const HOUR_IS_READ =
  /^(?:(?:[을를만로]|까지|부터) (?:살펴|들여다)?보[면니]|에서?는?도? |[의와과] |[이가은는도] (?!.*(?:뜻|의미|상징|나타내|나타냅|가리|자리[예입야일]|기둥|태어난 시)))/;

function isOfPassingTime(text: string, place: Place, position: Position, from: number): boolean {
  const before = text.slice(0, place.start);
  if (OWNED.test(before) || text.startsWith(' of yours', place.end)) return false;
  // "오늘은 일간 갑목에게 좋은 날" is about the person, and only "오늘의 일간" about the day.
  if (/^(?:일간|day.?master)/.test(text.slice(place.start)))
    return /(?:오늘|내일|날)의? $|(?:day|tomorrow)'s $/.test(before);
  const ofWhen =
    /^ (?:for|of|in) [\w ]{1,16}|^ (?:this|next) \w+|^ to\w+/.exec(text.slice(place.end))?.[0] ?? '';
  return PASSING_TIME[position].test(clauseBefore(text, from) + text.slice(place.start, place.end) + ofWhen);
}

function linkedClaim(text: string, place: Place, value: Mention): Claim[] {
  const { position, part } = place;
  const start = Math.min(place.start, value.start);
  const end = Math.max(place.end, value.end);
  if (position === 'luck') return luckClaims(text, { start, end }, value);

  const isInAList =
    IN_A_LIST_OF_PLACES.test(text.slice(0, place.start)) && /^(?:,|[와과]| and) /.test(text.slice(end));
  const isPlainSpeech = isEveryday(value) && ALSO_A_SPAN_OF_TIME.test(text.slice(place.start, place.end));
  if (isInAList || isPlainSpeech || isOfPassingTime(text, place, position, start)) return [];
  return [{ kind: 'pillar', start, end, position, part, value }];
}

/** Reading anything from the hour pillar says that the chart has one. */
function hourClaim(text: string, { position, start, end }: Place): Claim[] {
  if (position !== 'hour' || ALSO_A_SPAN_OF_TIME.test(text.slice(start, end)) || HOUR_IS_UNKNOWN.test(text))
    return [];
  const before = text.slice(0, start);
  const isRead = OWNED.test(before) || / in the $/.test(before) || HOUR_IS_READ.test(text.slice(end));
  return isRead ? [{ kind: 'hasHour', start, end }] : [];
}

export function pillarClaims(text: string): Claim[] {
  const places = placesIn(text);
  const mentions = mentionsIn(text);
  const links = linkValues(text, places, mentions);
  linkNearby(text, places, mentions, links);
  const linked = new Set(links.values());
  const unlinked = mentions.filter((mention) => !linked.has(mention));
  return [
    ...places.flatMap((place) => {
      const value = links.get(place);
      return value ? linkedClaim(text, place, value) : hourClaim(text, place);
    }),
    ...impliedClaims(text, unlinked, places),
  ];
}
