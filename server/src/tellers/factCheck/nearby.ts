/**
 * There is no end to the ways of saying that a place holds a value, but few reasons to name the two in one
 * clause without meaning that. So where `links.ts` knows no grammar for them, they are tied unless the
 * clause gives such a reason.
 */
import { either, matchesOf, type Span } from './claim';
import { KO_COPULA, OPENS_A_PHRASE } from './links';
import { isEveryday, isPair, type Mention } from './mentions';
import type { Place } from './places';

/** What one character can be to another, or do to it. */
const RELATION = either(
  '(?<![가-힣])(?:[육삼방반간암상]?[합충극]|형|생)(?:[을이은의과도에]|하|해|합니|한|할|[되돼됩]|(?![가-힣]))|원진|공망|지장간|숨[은어]|속에 |속의|뿌리|통근',
  '[용희기구한]신|[정편][재관인]|비[견겁]|겁재|식[신상]|상관|[재관인]성|귀인|인연|궁합|짝',
  '만[나난날났남]|부딪|맞[서선물는]|(?<![이가] )맞아|어울|필요|부족|[돕]|도[와움울]|반(?!갑습)[갑가기겨]|좋[은아습네지]|조심|[단제]련|다듬|보[완충]|(?<!자리를 \\S+ )채[우워울]|자극|기다리|흘러[가들]|흔[들드]|건드|[옆곁]|겹[치쳐칩]|[찾다][아가]오|들어[오온올옵]|(?<!눈에 )들어와(?! 있)|(?<![가-힣])(?:오[는면]|[온올] |와요|옵니)',
  '\\b(?:clash|combin\\w+ with|combination|harmon|punish|harm\\b|(?<!we )meet|met\\b|join|bond|allie|ally|friend[sl]|match|partner|attract|oppos|conflict|control|support|feed|nourish|drain|temper(?!a)|forg[ei]|refin|weaken|strengthen|activat|trigger|stir|shak|touch|echo|challeng|welcom|dislik|hates|fear|loves|enem|need|want|crav|lack|benefit|help|favou?r|luck(?:y|iest)|useful|good|best|arriv|hid[de]|root|beside|next to)',
  '\\b(?:wealth|officer|resource|output|companion|rival|star|nobleman|void)\\b',
);
const PASSING_TIME = either(
  '올해|내년|작년|[세월]운|일진|오늘|내일|(?:이번|다음) ?달|\\d[년월일]',
  '\\b(?:(?:this|next|last|that|coming) (?:year|month|spring|summer|autumn|winter)|\\w+(?:uary|ober|ember)|march|april|june|july|august|today|tomorrow|annual|20\\d\\d|years|months|days)\\b',
);

/** "일간을 보면" and "오행으로 치면" only set the scene, and 창고 is a noun, so none of them ends a clause. */
const SCENE =
  /(?<![가-힣](?=하))(?:보시?|빗대|비유하|표현하|옮기|읽으|치|말하|드리|하|따지|풀)(?:자?면요?|니까?)(?![가-힣])|자면|에서|로서|가운데|[인언]고(?= 하)|고(?= [보봐볼])|[창최]고|[문질순정]서|[내측표]면|면(?=,? (?:바로 )?(?:\S+$|\S+[이가] (?:보[여이입]|나[오와옵]|있|자리)))/g;
const NEW_CLAUSE =
  /;|,? (?:but|while|whereas|so|because|though|when|yet) |, and |(?<=[가-힣](?:고|며|지만|데|서|니까?|면|므로)),? (?!있|계|하[셨시]|앉|태어)/g;

/** The clause that holds all of a span, or null if the span crosses from one to the next. */
function clauseAround(text: string, { start, end }: Span): string | null {
  const masked = text.replace(SCENE, (words) => '_'.repeat(words.length));
  let from = 0;
  for (const { 0: joint, index } of matchesOf(NEW_CLAUSE, masked)) {
    if (index >= end) return text.slice(from, index);
    if (index >= start) return null;
    from = index + joint.length;
  }
  return text.slice(from);
}

/** Whether a span lies in one clause, which speaks of no tie between characters and of no passing time. */
export function isPlainStatement(text: string, span: Span): boolean {
  const clause = clauseAround(text, span);
  return clause !== null && !RELATION.test(clause) && !PASSING_TIME.test(clause);
}

export function suits({ part, position }: Place, value: Mention): boolean {
  if (isEveryday(value)) return false;
  if (part === null || position === 'luck') return isPair(value);
  const [{ stems, branches }] = value.signs;
  return !isPair(value) && (part === 'stem' ? stems.length === 1 : branches.length === 1);
}

/** After the place: 일간과, 일간이 꺼리는 것은, "is the axe that splits". The clause is about something else. */
const ANOTHER_SUBJECT = either(
  '^(?:에게|한테|[과와]|이?[랑란]|하고|보다| 입장| and (?:the )?$|의? (?:반대|맞은|뒤|끝|다음|이후))',
  '^(?:[이가을를의]|을? 기준으로) (?!이루|구성|차지|맡|지키는 글자|보[면니]|(?:두 )?(?:글자|이름|간지|오행|기운|경우|정체)).*(?:(?<![①②]|당신|자네|너|[하되같닮])[은는]|[건게]|[이가]) $',
  '\\b(?:would|could|might)\\b|\\b(?:that|which|who) (?!is)[a-z]+s $|\\b(?:is|at|of) [a-z]+ing (?:the )?$|^, (?!it|which|that|yours)[a-z]+ is $| has (?:an?|one) ',
);
const PLACE_IS_OBJECT = either(
  "\\b(?:what|that|which|when(?! we| i ))(?: (?!\\w+ (?:in|as) |is )[a-z]+){0,3} (?:your|the|this|[①②]'s) $",
  "(?:\\bthe (?!element|name|sign|animal|character|heart|seat)[a-z]+ (?:for|of|to)|\\bto [a-z]+) (?:your|[①②]'s) $",
);
const VALUE_IS_BESIDE = either(
  '^(?:에게|한테|이?랑|하고|보다|처럼|부터 \\S+까지|까지|, [가-힣][목화토금수]|[과와]는|[과와] (?!\\S+(?:로|의 조합))|[을를] (?:보면|볼 때|\\S+[어워아려][하해합한]))',
  '^ [대세]운|^ is (?:the|an?|your) (?:\\w+ )?(?:year|month|day)\\b(?![ -](?:pillar|master|stem|branch))',
);
const EN_BESIDE =
  /\b(?:(?<!(?:opens|closes|ends|begins|starts|comes|filled|stamped|crowned|topped|born)(?: \w+){0,2} )with|from|against|opposite|(?<!-)like|than|toward|into|(?<!(?:corresponds|belongs|home|out|translates|turn|turning|on|come) )to) (?:(?:your|the|an?|[①②]'s) )?$/;

export const KO_IS =
  /^(?:이[에야고며지네다시세구군잖거랍렷]|이?로[세구군다]|으?로(?:,| (?:나[오와옵]|되어|확인|잡[히혀힙]))|에 (?:해당|속)(?:[해합한]|하[네지죠]|하는 (?:분|사람))|이?라(?!는)|일세|입니|[예야네지죠고랍세시더겠여])/;
export const KO_HAS =
  /^(?:의? (?:기운|성질|성정|에너지))?(?:[을를] (?:\S+ )?(?:품(?:고(?! 싶)|[은었]|으셨)|타고|지[니닌녔]|가[지진졌]|갖|받고 (?:났|태어)|[띠띤])| 그 자체)/;
const EN_EQUATES =
  /(?:\b(?:is|was|as|be|it's|that's|been|written|called|named|spelled|makes you|embodies|(?:form|shape|guise|image|name|sign) of|(?:corresponds|translates) to|see|find|have|namely)|[:—–→=-])(?: (?!(?:by|with|from|for|to|near|on|in|under|around|against|without|like|than|not|and|or) )[a-z-]+,?)* ?$/;
/** What a character does in its own place. */
const STAYS = either(
  '(?<![수고] )있|웅크|흐[르릅]|받[치쳐]|이[루룬뤄]|자리|놓|앉|깔|[떠뜬두둔들든] ?[어고었은으셨네]|위치|박[혀힌]|버티|차지|지[키킨켜]|잡[고은았]|맡|품|얻|투[출간]|보[여입이]',
  '\\b(?:sit|seat|stand|lie|live|rest|dwell|resid|hold|hous|host|home|contain|carr[yi]|featur|show|guard|govern|rule|occup|fill|anchor|perch|nestl|tuck|coil|curl|lodg|bear|keep|ha[sv]|reveal|form|makes? up|crown|mark|defin|head|open|clos|complet|appear|serv|take|spell|read|give|bring|belong|colou?r|run)',
);

function equates(text: string, place: Place, value: Mention): boolean {
  const [afterPlace, afterValue] = [text.slice(place.end), text.slice(value.end)];
  if (/^ 자리[를에]|^으?로(?! 보)/.test(afterPlace)) return true;
  if (value.start < place.start)
    return /[a-z]/.test(text[place.start])
      ? /(?:\b(?:is|as)|'s|[:—–]) ?(?:your|[①②]'s) $|\b(?:for|as) (?:an? |the )?$|(?:role|part|seat|post|title) of (?:your |the )?$/.test(
          text.slice(0, place.start),
        ) && !afterPlace.startsWith("'s")
      : KO_COPULA.test(afterPlace);
  return /[a-z]/.test(text[place.start])
    ? EN_EQUATES.test(text.slice(place.end, value.start))
    : text.slice(place.end, value.start) === ', ' || KO_COPULA.test(afterValue) || KO_HAS.test(afterValue);
}

/** In "일주는 …… 갑자예요", all between only describes the value. */
function isTopicAndPredicate(text: string, place: Place, value: Mention): boolean {
  return (
    /^[은는] (?!.*(?:[건게]|(?:것|글자|기운|신)[은는이가]) )/.test(text.slice(place.end, value.start)) &&
    KO_IS.test(text.slice(value.end)) &&
    clauseAround(text, { start: place.start, end: value.end }) !== null &&
    isPlainStatement(text.slice(0, place.end), place)
  );
}

/** A pillar told by its halves, or a character by its element. */
function isPartOf(text: string, place: Place, value: Mention): boolean {
  const [between, after] = [text.slice(place.end, value.start), text.slice(value.end)];
  if (value.start < place.start)
    return (
      /^(?:의? 기운)?(?:에 (?:속|해당)하는|의) $/.test(text.slice(value.end, place.start)) &&
      place.part === 'stem'
    );
  return (
    (/^[은는] /.test(between) &&
      /^(?:에 (?:(?:속|해당)[해합한]|놓)|(?:[과와] (?:\S+ )?\S+?)?으?로 (?:이루어|이뤄|구성))/.test(after)) ||
    (/^ \w+ (?:in|under|within) the $/.test(between) && /^ (?:element|family|phase)/.test(after)) ||
    (place.part === null &&
      /^ (?:joins|brings together|unites|stacks|sets|places|puts|marries|blends) (?:the |an? )?$/.test(
        between,
      ))
  );
}

function standApart(text: string, place: Place, value: Mention): boolean {
  const afterValue = text.slice(value.end);
  return (
    ANOTHER_SUBJECT.test(text.slice(place.end, Math.max(value.start, place.end + 4))) ||
    PLACE_IS_OBJECT.test(text.slice(0, place.start)) ||
    VALUE_IS_BESIDE.test(afterValue) ||
    OPENS_A_PHRASE.test(afterValue) ||
    EN_BESIDE.test(text.slice(0, Math.max(place.start, value.start)))
  );
}

/**
 * A whole pillar is seldom named for another reason, and a single character often. Most of a reading is about
 * what other characters do to the day master, so there the words must equate the two.
 */
function areTied(text: string, place: Place, value: Mention): boolean {
  const span = { start: Math.min(place.start, value.start), end: Math.max(place.end, value.end) };
  if (isPartOf(text, place, value)) return clauseAround(text, span) !== null && !PASSING_TIME.test(text);
  if (!suits(place, value) || standApart(text, place, value)) return false;
  if (isTopicAndPredicate(text, place, value)) return true;
  if (!isPlainStatement(text, span)) return false;
  const isSubjectOfAVerb = /^ [a-z]+s /.test(text.slice(Math.min(place.end, value.end)));
  if ((isPair(value) && !isSubjectOfAVerb) || equates(text, place, value)) return true;
  return (place.position !== 'day' || place.part !== 'stem') && STAYS.test(clauseAround(text, span) ?? '');
}

/** Gives each place that still has no value the nearest one that suits it, short of the places on either side. */
export function linkNearby(
  text: string,
  places: Place[],
  mentions: Mention[],
  links: Map<Place, Mention>,
): void {
  places.forEach((place, index) => {
    if (links.has(place)) return;
    const taken = new Set(links.values());
    const [from, to] = [places[index - 1]?.end ?? 0, places[index + 1]?.start ?? text.length];
    const free = mentions.filter(
      (mention) => !taken.has(mention) && mention.start >= from && mention.end <= to,
    );
    const value = [
      ...free.filter(({ start }) => start >= place.end),
      ...free.filter(({ end }) => end <= place.start).toReversed(),
    ].find((mention) => areTied(text, place, mention));
    if (value) links.set(place, value);
  });
}
