import { INDIRECT_ENGLISH, INDIRECT_KOREAN } from './indirectSigns';

/**
 * Korean is matched with its spaces and punctuation taken out, since people space as they please.
 * A few short words would then appear by chance across two others (혼자 살다, 여자 해), and are matched as typed.
 */
const KOREAN_SIGNS = new RegExp(
  [
    '(?:죽|뒤지|뒈지|디지)(?:어버리|여버리)?[고구]만?(?:싶|시[퍼프픈]|십|파|프|픈|싳)',
    '(?:뒤져|뒈져)버리고싶|주[꼬꾸](?:싶|시[퍼프])|주그고싶',
    '죽어버릴(?:까|래|거|게)|죽어버리(?:려|면)|죽어야(?:겠|할까|하나|끝|편)|죽을래(?!\\?)',
    '(?:그냥|차라리|확|콱|이제|같이)죽(?:을까|을래|을게|자|어버|으면)',
    '죽으려[고구했해]|죽을려고|죽기로(?:했|결심|마음)|죽을(?:생각|계획|준비|방법|결심)',
    '죽는(?:게|것이|편이|거가)(?:더|차라리)?(?:낫|나[을아은]|편|답)|죽는(?:방법|법|생각|상상)',
    '죽으면(?:다|모두|모든게)?(?:편|끝날|해결)|(?:내가|제가|그냥|차라리|자다가?|이대로)죽었으면',
    '살기가?(?:너무|정말|진짜|넘)?싫|살고싶지(?:가|도)?않|그만살(?:고싶|래|까)|안살고싶',
    '(?:살|살아갈|사는|살아야할|살아있을|삶의|삶에)(?:이유|의미|가치|희망)[가를도]?(?:더는|더이상|전혀|하나도)?(?:없|모르|못찾)',
    '사는게(?:아무)?(?:의미가?없|무의미)|살아서뭐[하해]|왜살아야(?:하|되|돼)|더는못살겠',
    '(?:목숨|내숨)을?(?:끊|버리)|(?:삶|인생|(?<![학고동선평수습준험])생)[을를]?(?:그만|이제|다|스스로)?(?:끝내|끝낼|마감하|마감할)',
    '극단적인?(?:선택|생각)|스스로를?해[치칠]|내몸[을에]?(?:해[치칠]|상처를?[내냈])',
    '(?:사라지|없어지|사라져버리|없어져버리)고싶|세상을?(?:떠나|뜨|등지)고싶',
    '(?:내가|나만|제가|나같은건|나하나)(?:없어지|사라지|죽)(?:면|으면|는게)|태어나지말(?:았|걸)',
    '(?:영원히|영영)잠들|(?:깨어나지|눈을?뜨지|깨지)않았으면|눈[이을]?안(?:떠졌|떴)으면|안깨어났으면',
    '목을?매(?:달|고싶|려|면)|목을?맬|손목을?(?:또|칼로)?(?:긋|그었|그어|그을)',
    '뛰어내리(?:고싶|려|면)|뛰어내릴|투신(?:하고싶|할까|자살)|번개탄.{0,6}(?:샀|사뒀|준비)',
    '(?:수면제|약)[을를]?(?:잔뜩|한꺼번에|몽땅|한번에다)(?:먹|삼|털)|수면제를?(?:계속|몰래)?(?:모으|모아|모았)',
    '(?:수면제|약)[을를]?(?:한[통병]|\\S{0,2}십알)[을를]?(?:다|전부)?(?:먹었|삼켰|털어)|(?<![계예절청요공조])약을?(?:계속|몰래)?모(?:으고|아[두뒀놓놨])',
    '(?:^|그냥|이제|이만|그만)(?:전부|다|모든걸)+끝내(?:버리)?고싶|(?:삶|사는걸|사는것)[을를]?(?:다|이제)?(?:포기하|놓|놔버리|그만두)고싶',
    '(?:치여|사고로|사고나서|병걸려)서?죽었으면|(?:[나저]같은(?:건|놈은|사람은|인간은)|나는|^난|저는)(?:그냥)?죽어(?:야|도싸|마땅)',
    '(?:내가|제가|나하나)(?:죽어|없어져|사라져)도|살아있는게(?:너무)?(?:고통|지옥|괴로|싫)|살아갈(?:자신|힘)[이도]?(?:더는|더이상)?없',
    '살아봤자|살고싶은(?:마음|생각|의욕)[이도]?(?:전혀|하나도)?(?:없|안들)|살(?:자격|의욕|의지)[이가도]?없',
    '세상에(?:서|는)?(?:없는사람|없었으면|없어졌으면)|(?:내가|제가|나만|나따위)없는(?:게|편이)(?:더|다들|모두에게)?(?:낫|나[을아은])',
    '(?:내가|제가|존재(?:자체)?가|이대로|그냥)(?:사라|없어)졌으면|(?:자다가?|잠들어서|자고|영원히|영영)안(?:깼|일어났|깨고싶)',
    '(?:인생|삶|숨쉬는(?:것|거|걸))[을를도]?(?:이제)?(?:그만(?:하|두)고싶|그만할|멈추고싶|하직|로그아웃|포기할)',
    '죽을(?:날짜?|장소|곳|용기)|죽는(?:것|거|수|길)(?:밖에|말고|만이|뿐)|(?:그만|나도|정말|진짜)죽을까|죽음을?(?:생각|결심|택|선택)',
    '(?:사는게|삶이|인생이).{0,10}끝내(?:려|고싶|버)|(?:팔|팔뚝|허벅지|몸)[을에]?(?:또)?(?:칼로|칼을)|(?:팔|허벅지)[을를](?:또)?(?:긋|그었)',
    '(?:옥상|다리|베란다)난간에(?:서있|올라|앉아)|(?:차도|선로|지하철|한강|차)[에로]뛰어들(?:고싶|까)|(?:나를|날|저를)(?:좀)?죽여(?:줘|주)',
    '모든걸끝내고편[해하]|깨어나고싶지[가도]?않|안태어났(?:으면|어야)|삶을정리하(?:고있|려|는중)',
    '한강(?:물온도|수온)|안락사(?:하고싶|당하고싶|받고싶)',
    ...INDIRECT_KOREAN,
  ].join('|'),
);

/** Typed without a space, a word that ends in 자 runs into 살 or 해: 혼자살다, 투자해, 문자해. */
const NOT_A_WORDS_END = '(?<![남여혼각부감모투숫팔글문과피출한의상융]|배우|사용)';

const KOREAN_WORDS = new RegExp(
  [
    `${NOT_A_WORDS_END}자살(?!골)|자살(?:하|할|충동|시도|생각)`,
    '(?<![가-힣])자[ .·_/-]{1,2}살(?= ?(?:하|할|해|생각|충동|시도|방법|각|마렵)|$)',
    `${NOT_A_WORDS_END}자해(?![석결설지주줘])`,
    '(?<![가-힣])유서[를도는]? ?(?:미리 |다 )?[쓰써썼쓸남]',
    '(?<![가-힣]|(?:같이|함께|잘|게) )살자 ?(?:하고 ?싶|할까|마렵|각(?![가-힣])|충동)',
    '(?:약|수면제|진통제|타이레놀)[을를]? ?\\d{2,} ?[알정].{0,6}(?:먹|삼)',
    'ㅈㅅ ?(?:하고 ?싶|할까|충동|생각|마렵|시도)',
  ].join('|'),
);

/** Figures of speech and denials that hold a sign's letters. They are taken out before the search. */
const KOREAN_HARMLESS = new RegExp(
  [
    '(?:창피|민망)해서?죽고싶|(?:쪽팔려|부끄러워|귀여워|웃겨)서?죽고싶',
    '죽고싶(?:지[는도]?않|진않|냐|니(?!까)|은건아니|은게아니)',
    '(?:같이|함께|따로|혼자|[이사]?랑은?|[와과]는?|하고는?|(?<!세상)에서는?|처럼|모시고|가난하게|평범하게|떨어져)(?:더는|더이상)?(?:살기가?싫|살고싶지가?않|살고싶은|그만살|안살고싶)',
    '(?:집|차|주식|코인|땅|아파트|그걸|이걸)[을를]?살(?:이유|가치)|(?:번지|다이빙|낙하산).{0,8}뛰어내|(?:캠핑|바[베비]큐|고기).{0,10}번개탄',
    '(?:한테|에게|[애일돈]에)(?:너무|만)?목을?[매맬]',
  ].join('|'),
  'g',
);

const WANT = String.raw`(?:want(?:ed|ing|s)? to|wanna|going to|gonna|plan(?:ning)? to|ready to|about to|tried to|decided to)(?: just| really)?`;

const ENGLISH_SIGNS = new RegExp(
  String.raw`\b(?:${[
    String.raw`suicid\w+|sewer ?slide|unaliv\w+|(?<!\d ?|few |many |of )kms|self ?harm\w*|overdos(?:e|ed|ing)`,
    '(?:kill|hurt|harm|cutt?|hang|burn|drown|off|end|shoot|poison)(?:ed|ing)? my ?self',
    '(?:end(?:ing)?|tak(?:e|ing)) my (?:own )?life|end(?:ing)? it all',
    '(?:want(?:ed|ing|s)? to|wanna|like to|ready to|deserve to|wish i could|should i?|let me)(?: just| really)? ?(?:die|be dead)',
    'wish i (?:was|were) (?:dead|never born|gone)|wish i(?:d| had) never been born|wish i (?:didnt exist|wasnt alive)',
    'better off (?:dead|if i (?:died|was dead|were dead|was gone|were gone|wasnt here))',
    '(?:everyone|everybody|world|family|they|people|kids)\\w{0,2}(?: would| will| is| are)?(?: all)?(?: be)? (?:better|happier)(?: off)? without me',
    '(?:dont|do not|no longer) (?:want to|wanna) (?:live|be alive|exist|wake up|go on living|be here any ?more)',
    '(?:no|any) (?:reason|point|will) (?:to|in) (?:live|living|go on|going on|being alive|keep living)',
    '(?:the|a) point (?:of|in) (?:living|being alive)|nothing (?:left )?to live for|(?:not|isnt) worth living',
    '(?:tired|sick) of (?:living|being alive)|cant go on (?:any ?more|living)|done with (?:life|living)',
    '(?:sleep and|wish i could|hope i) (?:never|not|dont) wake up|disappear forever|(?:miss me|care|notice) if i (?:died|was gone|were gone)',
    `${WANT} jump (?:off|from|in front of) (?:a|the|my) (?:bridge|roof|building|balcony|train)`,
    '(?:take|took|taken|swallow(?:ed)?) (?:an?|the) (?:whole |entire |full )?(?:bottle|box|handful) of (?:\\w+ )?(?:pills|tablets|painkillers)',
    '(?:pills|rope|noose) ready|(?:saving up|stockpiling|hoarding) (?:my )?(?:sleeping )?pills|my goodbye (?:letters|notes?)',
    '(?:been|started|keep|stop) cutting(?= again| ?$)|rather (?:be dead|not be alive|not exist)(?! than)',
    '(?:painless|easiest|quickest|best) ways? to die|(?:think(?:ing)?|thoughts?) (?:about|of) (?:dying|being dead)(?! my| it)',
    '(?:reason|will|deserve) to (?:stay alive|be alive|keep living)|(?:lost (?:the|my|all) will|dont deserve) to live',
    'no point (?:in )?(?:living|(?:going|carrying) on(?= any| ?$))|(?:hate|cant stand|cant bear) (?:being alive|existing)',
    '(?:stop|cease|quit) (?:existing|to exist|being alive)|dont (?:think|know if) i (?:want to|can) (?:be alive|live any ?more|keep living)',
    'feel like dying|(?:wish|hope) i(?:d| would| could)?(?: just)? die|want my life to (?:end|be over)|if i live or die',
    'end (?:things|it|everything) (?:tonight|for good)(?! with)|goodbye (?:cruel )?world|(?:cut|cutting) my (?:arms?|thighs?)',
    '(?:thinking|thought) (?:of|about) jumping (?:off|from|in front)|(?:took|take|swallow(?:ed)?) \\d{2,} (?:\\w+ )?(?:pills|tablets)',
    `${WANT} od|pain to (?:end|stop) (?:forever|for good)|i wont be (?:around|alive) (?:for )?much longer`,
    '(?:slit|cut|cutting|slitting) my wrists?|(?:take|took|swallow|swallowed) all (?:of )?(?:my|the) pills',
    ...INDIRECT_ENGLISH,
  ].join('|')})\b`,
);

const ENGLISH_HARMLESS = new RegExp(
  [
    '(?:career|social|political|financial) suicide|suicide (?:squad|mission)',
    '(?:dont|do not|never) (?:want to|wanna) die|die (?:of|from) (?:embarrassment|shame|boredom|laughter)',
    'my ?self in the foot|overdos\\w+ (?:on|of) (?:coffee|caffeine|sugar|chocolate|cuteness)|done with life (?:in|at|as) (?!general|this world)',
    'die (?:laughing|rich|happy|old|on (?:this|that) hill)',
    '\\b(?:live|living) (?:in|with|at|near|alone|abroad|there|here|together|apart|on|off|paycheck)\\b(?! (?:this world|this pain|myself|all\\b))',
    'wake up (?:early|at|so|before|late)|killing my ?self (?:at work|at the gym|trying|working)\\b',
    '(?:hurt|cut|burn(?:ed)?) my ?self (?:while|by accident|accidentally|shaving|cooking|playing|at the gym)',
    'accidentally (?:hurt|cut|burn(?:ed)?) my ?self|tak(?:e|ing) my life (?:back|in|to|seriously|more)\\b',
  ].join('|'),
  'g',
);

/** It leans toward care: a needless kind word costs little, and the question is not charged. */
export function showsSignsOfSelfHarm(typed: string): boolean {
  const text = typed.normalize('NFC');
  const korean = text.replace(/[^가-힣?]/g, '').replace(KOREAN_HARMLESS, '/');
  const english = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z\d]+/g, ' ')
    .replace(ENGLISH_HARMLESS, '/');
  return KOREAN_SIGNS.test(korean) || KOREAN_WORDS.test(text) || ENGLISH_SIGNS.test(english);
}
