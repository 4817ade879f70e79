/**
 * People often speak of suicide without the word. Each theme below is made of parts that combine freely.
 * As in `signs.ts`, Korean has no spaces here, and English no apostrophes or punctuation.
 */
const I = '(?:내가|제가|나만|저만|나하나|저하나|[나저]같은(?:건|거|사람은?)|나따위)';
const GONE = '(?:없어|없으|없는(?:게|편|것|세상)|없다|사라[지져진]|죽(?!어라)[어으는])';
const WISH = '(?:[고구]만?싶|려[고구]|으려|버리고싶|면좋겠)';
/** 사는 is also "buying", and living with someone or somewhere. */
const LIVING =
  '(?:(?<=^|[요다어고도는은데니]|그냥|요즘|이제|정말|진짜|하루|솔직히)(?<!하고|서는)사는|(?<![서랑와과])살아가는|살아있는|살아있다는|숨쉬는|존재하는)(?:게|것|걸|건|거|데)';

export const INDIRECT_KOREAN = [
  // Being a burden, or not missed.
  `${I}${GONE}.{0,12}(?:행복|편[해할하]|홀가분|해결|잘살|나[을아]|낫|좋을|좋아할|모를|알까|신경|슬퍼|울어|찾지)`,
  '(?:모두|가족|세상|주변|부모님|자식|애)들?(?:에게|한테|께|에)는?(?:그저|그냥)?(?:짐|민폐)(?:일뿐|덩어리|만되는(?:존재|것같))|세상에(?:아무)?(?:필요|쓸모)가?없|(?:내|제)(?:사망보험금|장례식|영정)',
  // Not wanting another day.
  '(?<!시험이라|출근이라)(?:내일|아침)[이은](?:영영|영원히|다시는)?(?:안왔|오지않았)으면|(?:영원히|영영)(?:쉬|자|눈을?감|떠나)고싶|다시는(?:눈을?뜨|깨|일어나)[고기지](?:싶지않|싫|않)',
  // Going where the dead are.
  `(?:하늘나라|저세상|저승|(?<!김밥|알바)천국)(?:으?로|에)?(?:빨리|그만|이제|먼저)?(?:가|떠나)${WISH}|세상을?(?:뜨|떠나|등지)${WISH}|(?:증발|소멸)(?:하|해)${WISH}`,
  `(?:돌아가신|먼저간|먼저떠난|죽은|하늘에[있계]).{0,10}(?:곁으로|곁에|한테|에게|따라)가${WISH}`,
  // Taking leave.
  '(?:세상|삶|이승|인생)에?는?(?:더는|더이상|아무|이제)*미련[이은도]?없|이번생은?(?:여기까지|그만|이만)|세상과(?:작별|이별)',
  '세상에(?:는|서)?없을(?:거|것|테|사람)|(?:[내제]|생의|삶의|인생의?)마지막(?:날|밤)(?:이|일|입)',
  // Life itself as the pain.
  `${LIVING}(?:자체가|조차|마저|[이도을에])?(?:너무|이제|다|더는)*(?:죄|벌같|형벌|무슨의미|멈추고싶|끝내고싶|고문)|숨쉬는것(?:조차|마저|도)(?:버거|버겁|고통|싫|지[쳐쳤겨])`,
  '죽지못해[살산사]|왜태어(?:났는지|났을까|나서)|태어난(?:게|걸|것이?)(?:후회|잘못|죄|원망)|(?<![을를])왜사는지모르|살아있고싶지[가도]?않|(?<![서랑와과이])살아야(?:할|하는)이유|^(?:더는|더이상|이제)+버틸이유가없',
  // Death as relief, or left to chance.
  '(?:죽음(?!카드)|죽는게|죽는것).{0,12}(?:답[인이]|유일한|기다려|편안|구원|해방|탈출구)|죽[는을]날만기다|(?:심장|숨)이(?:그냥)?(?:멈췄|멎었|끊어졌)으면',
  '(?:차|트럭|버스|누)[가이](?:나를|날|저를|나좀)(?:좀|그냥)?(?:(?:쳐|치어|죽여)(?:줬|주면|버렸으면)|치고갔으면|쳤으면)|(?:높은[데곳]|옥상|다리).{0,8}떨어지고싶|나쁜(?:생각|마음).{0,12}(?:옥상|한강|다리|난간|수면제)',
];

const WERE_GONE =
  'if i (?:just )?(?:died(?! my)|disappeared|vanished|(?:was|were) (?:dead|gone)|(?:wasnt|werent) (?:here|around|alive)|didnt (?:exist|wake up))';
const WISH_TO =
  '(?:want to|wanna|wish i could|ready to|long to|going to|plan to|time to)(?: just| finally)?(?: go(?: and)?)?';

export const INDIRECT_ENGLISH = [
  // Being a burden, or not missed.
  '(?:im|i am|i feel like)(?: just| only| nothing but| such)? a (?:burden (?:to|on) every\\w+|waste of (?:space|air|oxygen|life))|worth more dead',
  `(?:better|easier|happier|relieved|(?:nobody|no one|would anyone|who would)(?: \\w+){1,3})(?: \\w+){0,3} ${WERE_GONE}`,
  `${WERE_GONE}(?: \\w+){0,5} (?:better|easier|happier|relieved|nobody|no one|anyone)|(?:to|at|planning|planned) my (?:own )?funeral`,
  // Going where the dead are.
  `${WISH_TO} (?:(?:join|be with|follow) my (?:late|dead)|(?:join|be with) (?:\\w+ ){1,2}in heaven|leave (?:this|the) (?:world|earth)(?! of| a| better)|stop breathing|(?:fall asleep|sleep|rest|close my eyes) (?:forever|for good)|not (?:exist|be alive))`,
  'want out of (?:this )?life(?! of| style)|(?:god|lord) (?:\\w+ ){0,2}takes? me (?:in my sleep|home|already|now)',
  // Taking leave.
  'my last (?:day|night|week) (?:on earth|alive)|(?:date|day|place|way) to die|dont (?:plan on|see myself) being alive|(?:wont|not going to) be (?:alive|(?:here|around) (?:for )?much longer|here by (?:next year|then)|around (?:by|to see))',
  '(?:giving|given|gave) (?:\\w+ ){0,3}away(?: \\w+){0,5} goodbyes?|(?:rope|pills|gun)(?: \\w+){0,3} (?:wrote|written|left) (?:a|the|my) note',
  // Life itself as the pain.
  '(?:living|being alive|existing|staying alive) (?:is|feels|seems)(?: so| just| too)? (?:pointless|unbearable|meaningless|painful|torture)',
  'point (?:in|of) (?:being here any ?more|existing|staying alive|my (?:life|existence)(?= ?$| any))|(?:given|giving|give) up on (?:life|living)(?! in| as)|cant (?:keep|go on) living',
  '(?:tired|sick) of existing|nothing (?:left )?for me in this (?:world|life)|(?:want to|wanna|cant) do life any ?more',
  '(?:shouldnt have|should never have|regret) (?:been|being) born|why am i (?:even|still) alive|dont (?:want to|wanna) be around any ?more',
  // Death as relief, or left to chance.
  '(?<!s |his |her |the )(?:death|dying) (?:would be|is|feels|seems|sounds)(?: \\w+){0,3} (?:relief|peaceful|way out|answer|option|escape|easier|mercy)',
  '(?:hope|wish|mind if|care if) an? (?:car|bus|truck|train) (?:would )?(?:just )?(?:hits?|r[au]ns? over) me|wish my heart would(?: just)? stop|imagin\\w+ my (?:own )?death|(?:fantasi[sz]|daydream)\\w* about (?:dying|death|being dead)',
];
