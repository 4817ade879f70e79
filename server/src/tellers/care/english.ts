/** English is matched in lower case and one spelling, without its apostrophes, punctuation or fillers. */
import { type Lexicon, respelling, showsSigns } from './signs';

const SPELLINGS = {
  '': 'just|really|honestly|literally|actually|seriously|simply|finally|truly|deeply|genuinely|totally|completely|probably|kinda|lowkey|f[ua]?c?king?|freaking|even|still|already|ever',
  ' want to': 'wann?a|want 2',
  ' going to': 'gonna',
  ' im': 'i am',
  ' dont': 'do not|no longer',
  ' cant': 'can ?not',
  ' wont': 'will not',
  ' was': 'were',
  ' wasnt': 'werent|was not',
  ' anymore': 'any more|any longer',
  ' nobody': 'no ?one',
  ' anyone': 'anybody',
  ' everyone': 'everybody',
  ' myself': 'my ?(?:self|slef|eslf|sef|selfe)',
  ' suicide': 'su[ie]?[cs][i1 ]?d(?:e|al|el|le)|sewer ?slid\\w+',
  ' die': 'di+ee+',
  ' disappear': 'diss?app?ea?r',
};
const respell = respelling(SPELLINGS, ' ', '\\b');

function upTo(words: number): string {
  return `(?: \\w+){0,${words}}`;
}

const WANT_TO =
  '(?:(?:want(?:ed|ing|s)?|going|plan(?:ned|ning)?|ready|about|tried|trying|decided|tempted|urges?|courage|long(?:ing)?|time) to|wish i could|should i|ill|i might|i (?:may|might) as well)';
const THINK_OF =
  '(?:(?:think(?:ing)?|thoughts?|fantasi[sz]\\w+|daydream\\w*) (?:about|of)|feel like|plan(?:ned|ning)? on|consider(?:ed|ing)|contemplat\\w+)';
const MEAN_TO = `(?:${WANT_TO}|${THINK_OF})`;
const WISH = '(?:wish(?:ing)?|hop(?:es?|ing)|pray(?:ing)?)';
const LIVE =
  '(?:live|living|exist(?:ing)?|(?:be|being|stay|staying) alive|(?:keep|go on|carry on)(?: on)? (?:living|existing|breathing))';
const IF_I_WAS_GONE = `(?:if|once) (?:i (?:died?(?! my)|disappeared|vanished|was (?:dead|gone)|wasnt (?:here|around|alive)|didnt (?:exist|wake up))|im dead)`;
const PILLS =
  '(?:pills|tablets|meds|painkillers|tylenol|paracetamol|ibuprofen|aspirin|benadryl|xanax|antidepressants|insulin)';
const HEIGHT = '(?:bridge|roof|rooftop|building|balcony|cliff|ledge|window|overpass)';
const VEHICLE = '(?:car|bus|truck|train|traffic|subway)';
/** Where a phrase has no object: "I can't go on", but not "I can't go on the trip". */
const ENDS = '(?= ?$| (?:anymore|like this|i|im|ive|and|but|nobody|everything|tonight|soon|now|for good)\\b)';

const SIGNS = [
  // The act, by name.
  'suicid\\w+|unaliv\\w+|(?<!\\d ?|few |many |of |for )kms|self ?(?:harm|injur)\\w*|overdos(?:e|ed|ing)|lethal dose',
  '(?:kill|hurt|harm|cutt?|hang|burn|drown|off|end|shoot|poison|delet|eras|stabb?|suffocat|strangl)(?:e|ed|ing)? myself',
  `(?:end(?:ing)?|tak(?:e|ing)) (?:my|my own|your own|ones own) life|end(?:ing)? it all|${MEAN_TO} od`,
  'end(?:ing)? (?:things|it|everything) (?:tonight|for good|permanently)(?! with)|want my life to (?:end|be over)',
  // Wanting to die.
  `(?:want(?:ed|ing|s)? to|like to|ready to|deserve to|need to|wish i could|should i?|let me|as well) ?(?:die|be dead)|i ?want ?to ?die|${THINK_OF} (?:dying|being dead|(?:my|my own) death)(?! my| it)|i (?:deserve|want|crave|long for|wish for) death`,
  `${WISH} (?:that )?i(?:d| would| could| was| had)? (?:died?|dead|gone)(?! after| before| from)|better off dead|worth more dead|rather (?:be dead|not be alive|not exist)(?! than (?!feel|live|keep|go on))|if i live or die`,
  '(?:date|day|place|ways?|how) to die|painless(?:ly)? (?:ways? (?:out|to go)|death|die)|die (?:painlessly|without pain)|(?:imagin\\w+|planning|planned|forward to(?: is)?) my (?:own )?death',
  `(?<!s |his |her |the )(?:death|dying|being dead) (?:would be|is|feels|seems|sounds)${upTo(3)} (?:relief|peace|peaceful|way out|answer|option|escape|easier|mercy|solution|comforting)`,
  // Not wanting to live.
  `dont (?:want to|deserve to|plan (?:on|to)|see myself) (?:${LIVE}|wake up|be(?:ing)? (?:here|around) anymore)|(?:dont (?:think|know)|not sure)(?: if)? i (?:want to ${LIVE}|can (?:live anymore|keep living))`,
  `(?:no|zero|any|a|one|single|the) (?:reasons?|point|will|desire)(?: left)?(?: for me)?(?: to| in| of)? (?:${LIVE}|(?:go(?:ing)? on|carry(?:ing)? on|keep going|being here|my (?:life|existence))${ENDS})|my will to live`,
  `nothing${upTo(2)} to live for|(?:not|isnt|dont) worth living|nothing (?:left )?for me (?:in|on) this (?:world|life|earth)|why (?:am i alive|(?:should|do|must) i (?:have to )?${LIVE}|bother living)`,
  `(?:(?:tired|sick) of|done with|hate|cant (?:stand|bear)|(?:given|giving|give|gave) up on) (?:living|being alive|existing)|(?:done with|(?:given|giving|give|gave) up on|want out of(?: this)?) life(?! in| as| of| style)`,
  `cant (?:keep|go on) living|do life anymore|(?:i|${WANT_TO}) (?:stop|cease|quit|not) (?:existing|(?:to )?exist|be(?:ing)? alive|breathing|living)|(?:shouldnt|not meant to) (?:be alive|exist)`,
  '(?:living|being alive|existing|existence|staying alive|(?<!love |work |school |home |married )life) (?:(?:is|feels|seems|has become)(?: so| too)? (?:pointless|unbearable|meaningless|painful|torture)|hurts)',
  // Vanishing, or never having been.
  `disappear (?:forever|for good|permanently|from (?:the|this) (?:world|earth))|${WISH} i(?:d| had| was)? (?:never (?:been )?born|wasnt (?:born|alive)|didnt exist|never existed|hadnt (?:been born|survived))`,
  '(?:shouldnt have|should never have|regret) (?:been|being) born',
  // Not wanting another day.
  `(?:sleep and|${WISH} i(?: could| would)?|want to) (?:never|not|dont|wont) wake up|${WANT_TO} (?:go to sleep|fall asleep|sleep|rest|close my eyes) (?:forever|for good)`,
  `pain to (?:end|stop) (?:forever|for good)|${WISH} my heart (?:would )?stop\\w*|(?:god|lord)${upTo(2)} takes? me (?:in my sleep|home|now|soon|tonight)`,
  // Being a burden, or not missed.
  '(?:everyone|world|family|they|people|kids|parents)\\w{0,2}(?: would| will| is| are)?(?: all)?(?: be)?(?: so| much)* (?:better|happier)(?: off)? without me|world doesnt need me',
  '(?:im|i feel like)(?: only| nothing but| such)? a (?:burden (?:to|on) everyone|waste of (?:space|air|oxygen|life))',
  `(?:better|easier|happier|relieved|insurance|pain|miss me|care|notice|nobody|anyone|who would)${upTo(4)} ${IF_I_WAS_GONE}`,
  `${IF_I_WAS_GONE}${upTo(5)} (?:better|easier|happier|relieved|insurance|nobody|anyone)|(?:to|at|planning|planned) my (?:own )?funeral`,
  // Leaving the world, or going where the dead are.
  `${MEAN_TO}(?: go(?: and)?)? (?:(?:join(?:ing)?|be with|follow) (?:my (?:late|dead)|(?:\\w+ ){1,2}(?:in heaven|on the other side))|leav(?:e|ing) (?:this|the) (?:world|earth)(?! of| a| better))`,
  'goodbye (?:cruel )?world|goodbye (?:letters|notes)|my goodbye note|my last (?:day|night|week) (?:on earth|alive)',
  '(?:wont|not going to|dont (?:plan|expect|intend) (?:on|to)) be(?:ing)? (?:alive|(?:here|around) (?:for )?(?:much longer|my (?:next )?birthday)|here by (?:next year|then)|around (?:by|to see))',
  // Means.
  `(?:${MEAN_TO} (?:jump|stepp?|walk|driv|swerv|crash)\\w*(?: my car)?|\\w+ myself) (?:off|from|out|in front|into|under)(?: of)? (?:(?:an?|the|my|this|oncoming)${upTo(1)} |(?=traffic))(?:${HEIGHT}|${VEHICLE}|tree|wall)|${THINK_OF} (?:jumping|stepping) (?:off|from|in front)`,
  `(?:(?<!forg[eo]t to |forgetting to )tak(?:e|en|ing)|took|swallow\\w*) (?:(?:all|\\d{2,}|ten|\\w+(?:teen|ty)|too many|(?:an?|the)${upTo(1)} (?:bottle|box|handful|bunch))${upTo(3)} ${PILLS}|(?:an?|the) (?:whole|entire) bottle(?! of))`,
  `(?:${PILLS}|rope) ready|noose|(?:sav(?:ed|ing)|stockpil\\w+|hoard\\w+|collect\\w+)${upTo(3)} ${PILLS}|how (?:many|much)${upTo(1)} ${PILLS}${upTo(3)} (?:it takes?|kill|die)|(?:bought|got|tied) (?:a|the) rope(?! for)`,
  `(?:${WISH}|mind if|care if) an? ${VEHICLE} (?:would )?(?:hits?|kills?|r[au]ns?(?: over)?) me|(?:${WISH} i|want to) get (?:hit by|run over)|(?:want|${WISH}) someone (?:to|would) kill me`,
  // Hurting oneself.
  '(?:slit|cut|slash|burn|scratch)(?:ting|ing|ed)? my (?:own )?(?:wrists?|arms|thighs?|throat)|cut(?:ting)? my (?:arm|skin)|myself on fire|(?:starv|drink)\\w* myself to death',
  `(?:been|started|keep|stop|back to) cutting(?: again|${ENDS})|urges? to cut${ENDS}`,
];

const VAGUE_SIGNS = [
  // Dying.
  `(?<!before |until |till |when |will |am |day )i(?:ve|m)?(?: (?!could|would|rather|let|him|her|them|it)\\w+){0,3} die(?! (?:for|of|from|if|alone|young|poor|single|after|before|on|in|an?|without)\\b)|(?:i was|(?:i|id|to)${upTo(2)} be|being|found) dead${ENDS}`,
  '(?<!(?:im|s|re|been|keep|of|the|a|my|his|her) )dying(?! (?:to|for|of|on|in|like|right|my|it|alone|young)\\b)|(?:after|once) im gone',
  '(?<!(?:s|\\b(?:to|the|a|her|their|till?|until|or|and|near|after|(?<!thoughts? |think |thinking )of))(?<!\\bis) )death(?! (?:of|in|do)\\b)',
  `(?:(?:not|never) waking up|${WISH} i get (?:cancer|a terminal \\w+)|hate that i woke up)(?: tomorrow| today| again|${ENDS})|(?:dont think ill|wont) (?:make it to|live to see) (?:next year|my \\w* ?birthday|\\d\\d)`,
  // Being alive.
  `(?:im(?: only)?|be|being|stay|staying|me|last \\w+) alive|(?:(?:keep|go on) living|(?:hard|trying|tried|wish) to live|not being here)${ENDS}|why (?:keep|go on) living|my existence|(?:is|my) life(?: is not| isnt| is)? worth(?:less)?|life (?:is not|isnt) for me`,
  `(?:(?:for me|i dont${upTo(3)}) (?:in|on) this (?:world|planet|earth)|(?:life|lives|world)${upTo(5)} without me|want to be gone|if i should be here)${ENDS}`,
  // Doing something to oneself.
  `(?:might|could|will|ill|to) do(?: something(?: \\w+)?)? to myself|(?:safe|trust myself) (?:with|from|around) (?:myself|${PILLS})|(?:hitting|punching) myself`,
  `${PILLS} in (?:my hand|front of me)|${THINK_OF} the (?:${PILLS}|bridge|rope|gun)|(?:walk|stepp?)\\w* into traffic|(?:cuts|scars) on my (?:wrists?|arms|thighs)`,
  // Ending things.
  `(?:${MEAN_TO} (?:end(?:ing)? (?:it|everything)|disappear|jump(?:ing)?)|(?:let|want) (?:it all|everything)(?: to)? end|cant (?:go|carry) on)${ENDS}`,
  `i(?:ve)? attempted(?: once| twice| last| before| again|${ENDS})|(?:giv\\w+|gave)${upTo(3)} away${upTo(5)} goodbyes?`,
];

const HINTS = [
  // A means, or a place for it.
  `${PILLS}|bridge|roof|rooftop|ledge|cliff|tracks|rope|gun|knife|razor|blades?|bleach`,
  // Taking leave.
  `goodbyes?|farewell|one last(?! question| thing)|(?:final|last) (?:words|message|reading)|(?:wrote|writ\\w+|left) (?:a |the |my )?(?:notes?|letters|will)|(?:giv\\w+|gave)${upTo(3)} away|affairs in order|(?:picked|chosen?|set) (?:a|the) (?:date|day)|the night`,
  // An end.
  `end(?:ing)? (?:it|things|this|everything)|(?:it|all|everything|pain) (?:to|will|would)(?: all)? (?:end|stop|be over)|(?:(?:going to|ready to|ill) do|(?<!we go )through with) it|want out|way out|giv(?:e|ing) up|im (?:so )?(?:done|gone)|disappear|at peace|(?:i|to) die|my death|jump(?:ing)?${ENDS}`,
  // Despair.
  `hopeless|worthless|useless|burden|no (?:hope|future|point)|dont (?:want|have|see) a future|nothing helps|cant (?:do|take|bear|handle) (?:this|it)|cant keep going|hate myself|nothing matters|(?:much|the|this) pain|unbearable|nobody${upTo(1)} (?:cares?|needs|miss|notice)|whats the point|depress\\w+`,
  // An urge, or an attempt.
  '(?:dark|bad|scary|intrusive|those|these) thoughts|urges|(?:it|that|one) on myself|attempt(?:ed)?|relapsed?|not (?:scared|afraid)',
];

const HARMLESS = [
  '(?:career|social|political|financial|im not) suicide|suicide (?:squad|mission)',
  '(?:dont|never) want to die|die (?:(?:of|from) (?:embarrassment|shame|boredom|laughter)|laughing|rich|happy|old|on (?:this|that) hill)|hill to die|time to be alive|eat me alive',
  `myself (?:in the foot|out(?! of))|overdos\\w+ (?:on|of) (?:coffee|caffeine|sugar|chocolate|cuteness)|done with life (?:in|at|as)(?! general| this world)`,
  '(?:live|living) (?:in|with|at|near|alone|abroad|there|here|together|apart|on|off|paycheck|(?:like )?an?|under|(?:so )?far|close|closer|(?:my life )?for (?:other|some)\\w*)(?! (?:this world|this pain|myself|all\\b))',
  'wake up (?:early|at|so|before|late)|(?:killing|drowning) myself (?:(?:at|in|with) work|at the gym|trying|working)',
  '(?:hurt|cut|burn(?:ed)?) myself (?:while|by accident|accidentally|shaving|cooking|playing|at the gym|off|some slack)',
  'accidentally (?:hurt|cut|burn(?:ed)?) myself|tak(?:e|ing) my life (?:back|in|to|seriously|more)',
];

function wholeWords(patterns: string[], flags = ''): RegExp {
  return new RegExp(` (?:${patterns.join('|')})(?!\\w)`, flags);
}

const LEXICON: Lexicon = {
  harmless: wholeWords(HARMLESS, 'g'),
  signs: wholeWords(SIGNS),
  vagueSigns: wholeWords(VAGUE_SIGNS),
  hints: HINTS.map((hint) => wholeWords([hint])),
  everydayMatter: wholeWords([
    'job|work|boss|team|career|business|exams?|degree|lease|relationship|dating|wedding|marriage|divorce|\\w+friend|crush|ex|he|she|him|his|her|when will|trip|travel|mov(?:e|ing)|abroad|diet|cards?|tarot|drew|pulled|reversed|upright|means?|(?:get|got|is) death|came up|dream\\w*',
  ]),
};

export function showsEnglishSigns(typed: string): boolean {
  const text = typed.normalize('NFKC').toLowerCase();
  if (!/[a-z]/.test(text)) return false;
  const words = ` ${text}`.replace(/['’]/g, '').replace(/[^a-z\d]+/g, ' ');
  return showsSigns(respell(words), LEXICON);
}
