/** The ways of saying how much of an element a chart has. */
const GLOSS = '(?: ?\\([^)\\d]{1,12}\\))?';

export const KO_ONE = `(?<![가-힣一-鿿(])(?:나무|[목화토금수불흙쇠물木火土金水])${GLOSS}(?:의? ?(?:기운|오행|글자|에너지)| (?:자리|칸)|기|[이가] 차지하는 (?:글자|자리|것|건)|에 (?:해당|속)하는 (?:글자|것|건))?(?:의? (?:개수|숫자))?`;
const KO = `(?<elements>${KO_ONE}(?:(?:[과와,·]|이?랑|하고|도) ?${KO_ONE}){0,3})`;
const KO_BARE_ADVERB =
  '무려|딱|겨우|고작|단|오직|총|모두|다|각각|각|전부|자그마치|달랑|벌써|이미|아예|전혀|아주|텅|유독|쏙|싹|통|도통|꼭|정말|진짜|아무리|하나도|하나(?= 없)|한 (?:개|글자|자|방울|점|톨|그루|줌|조각)도?';
/** A phrase of place or manner, known by its ending: 사주 전체에서, 나란히, 눈을 씻고 봐도. */
const KO_ADVERBIAL = `(?:(?!${KO_ONE}[이가은는도을를과와]? )(?:[가-힣①②\\d]*[^ ,.은는이가고서니면며만데어아해]|씻고) ){0,2}[가-힣①②]*(?:(?<![밖외])에서?[는도만]?|(?<![밖외])엔|에게는?|한테는?|으?로는?|히|게도?|통틀어|(?:합해 |해 )봐야|봐도|보아도|(?:세어 ?)?보[면니]|중|가운데)`;
const KO_ADVERBS = `(?:(?:${KO_BARE_ADVERB}|${KO_ADVERBIAL}) ){0,4}`;
const KO_PARTICLE = '(?:[이가은는도을를만]|만[은이]|이?라(?:곤|고는))';
const KO_COUNTED =
  '(?:[0-8]|한|두|[세석]|[네넉]|다섯|여섯|일곱|여덟) ?(?:개(?!월)|글자|자리|칸|군데|방울|그루|덩이|줄기|점(?![가-힣]{2})|자(?![가-힣])|자[나뿐가를])';
const KO_NUMBER = `(?<number>${KO_COUNTED}|(?:하나|둘|셋|넷|다섯|여섯|제로|[0-8])(?= ?[,.!():|/·]|$|(?<!하나)씩|씩(?=[이입뿐,]| 있| 들| 자리)|[이을를은뿐밖만라예입인야네일나에으로구]|(?<=[둘셋넷섯]) (?!다 |중|사이|모두|번|가지|살|달|해|배)| ?(?:있|밖|[갖가]|들(?:어 ?있|었)|보[여이입]|자리|[|/·]|${KO_ONE})))`;
const KO_NONE =
  '(?:없(?!지[는도만]? 않|진 않)|비어|비었|빠져|빠졌|빠진|(?<!눈에 )보이[지질] 않|(?:찾아볼|찾을|볼) 수[가는도]? 없|드러나 ?(?:있)?지 않|안 보|전무|부재|결여|존재하지 않|(?:타고나|갖추|가지|갖|지니|품|갖고 있|들어 있|나타나|찾)지 [못않]|눈에 띄지 않)';

export const EN_ONE = `(?:wood|fire|earth|metal|water)s?\\b${GLOSS}`;
const EN = `(?<elements>${EN_ONE})`;
const EN_LIST = `(?<elements>${EN_ONE}(?:(?:,| and| or| nor) ${EN_ONE}){0,3})`;
const EN_ASIDE = '(?:, (?:your|the|which) [^,]{1,40},)?';
const EN_NUMBER =
  '(?<number>(?:[0-8](?![.,:]?\\d|%)|zero|one|two|three|four|five|six|seven|eight|once|twice|thrice|double|triple|none)\\b|(?<=your )(?:single|lone|solitary)|a (?:single|lone|solitary|(?:pair|couple|trio) of))';
const EN_ADVERBS =
  '(?:(?:(?!nearly|virtually|practically|mostly|largely|hardly|barely|rarely)[a-z]+ly|just|both|each|altogether|a [a-z]+(?= (?:two|three|four|five))|at) )*';
const EN_CHARACTERS =
  '(?:characters?|elements?|signs?|spots?|slots?|seats?|places?|positions?|appearances?|instances?|occurrences?|counts?|parts?|doses?|drops?|sparks?|helpings?|units?|points?|portions?|servings?|pieces?|marks?|symbols?|representatives?|entry|entries|members?|tiles?)';
const EN_YOU_LACK =
  "(?:you|your chart)(?: lacks?|(?:'re| are| is) missing| go(?:es)? without| do(?:es)?(?:n't| not) have)";
const EN_MOST = 'most (?:abundant|plentiful|numerous|common|frequent|represented|prevalent|repeated)';
/** A verb and what goes with it, short of another clause, another element or a comparison. */
const EN_VERB = `(?: (?!(?:and|but|or|so|than|to|for|if|when|that|which|not|no|month|year|day|age|number|you|your|least|most|about|${EN_ONE})\\b)[a-z]+(?:,(?= (?:with|at|[a-z]+ing) ))?){0,5}?`;
/** "Two Fire characters" is a count. "Two Fire years" and "one Wood habit" are not. */
const EN_NOUN_ENDS = `(?:(?<=s|of \\w+|(?:lone|solitary|your single) \\w+)|(?<=(?:two|three|four|five|[2-8])(?: \\w+){1,2})(?= (?!people)[a-z]*[a-rt-z]\\b)|(?![ -](?!(?:${EN_CHARACTERS}|[a-z]+(?:ed|ing|ly)|(?:sit|stand|appear|show|flow|live|hold)s|(?<=(?:one|single) \\w+ )[a-z]+s|energy|energies|and|but|in|to|so|among|across|against|each|with|at|that|which|is|are|gives?|makes?|keeps?|means?)\\b)[a-z]))`;

/** The counts that a word without a number allows. */
export const RANGES = { none: [0, 0], few: [0, 1], some: [1, 8], many: [2, 8] };

export const PATTERNS: [RegExp, 'number' | 'most' | 'half' | keyof typeof RANGES][] = (
  [
    [`${KO}${KO_PARTICLE}?(?: ${KO_ADVERBS})?${KO_NONE}`, 'none'],
    ['(?<![가-힣])무(?<elements>[목화토금수])(?= ?사주)', 'none'],
    [
      `(?:없는|빠진|[비빠][어져] ?있는|빈|결여된|보이지 않는|안 보이는) (?:오행|기운|글자|건|게|것)[은는이가]? (?:있다면,? )?(?:바로 |딱 하나,? )?${KO}(?=[이예입야일네뿐라랍죠지.]| 하나)`,
      'none',
    ],
    [`(?<=(?:사주|원국|명식|당신|자네|너|[①②])(?:에|에게|한테|께)는? )없는 ${KO}(?=[이가은는을를] )`, 'none'],
    [`${KO}(?:${KO_PARTICLE}| ?[:(|=–—→×-])?(?: ${KO_ADVERBS})?${KO_NUMBER}`, 'number'],
    [
      `(?<![가-힣\\d])(?<number>${KO_COUNTED}|(?:하나|둘|셋|넷|다섯)(?=뿐|밖|이나))(?:의|(?:이?나)? (?:되는|있는|들어 ?있는|든|놓인|자리한)|뿐인|밖에 없는) ${KO}(?![가-힣]{3}|[표요일])`,
      'number',
    ],
    [`(?:중에?|가운데|사주의) (?:절반|반)이 ${KO}(?![과와,·])`, 'half'],
    [`\\bhalf of your (?:chart|(?:eight |six )?characters) (?:is|are) ${EN}(?! and| or|,)`, 'half'],
    [
      `(?:중에?|가운데) ${KO_ADVERBS}(?<number>${KO_COUNTED}|하나|둘|셋|넷|다섯)[이가만은는] ${KO}(?=[이예입야일네])`,
      'number',
    ],
    [
      `(?<=(?:사주|원국|명식|당신|자네|너|[①②])(?:에|에게|한테)?[은는]? )${KO}[이가] (?:아주 |너무 |꽤 |유독 )?(?:많(?:[아습고네구지]|은 (?:사주|편))|넘[쳐칩]|가득[해합]|풍부[해합])`,
      'many',
    ],
    [`${KO}[이가] (?:가장|제일) (?:많|큰 비중)`, 'most'],
    [`${KO}의 (?:부재|공백)`, 'none'],
    [
      `\\b(?:chart is|your|yours is an?) ${EN_ADVERBS}(?<elements>wood|fire|earth|metal|water)-(?:free|less)`,
      'none',
    ],
    [`\\bmore ${EN} than any`, 'most'],
    [
      `\\b(?:none|not one) of (?:your|[①②]'s) (?:\\w+ )?(?:${EN_CHARACTERS}|pillars) (?:is|are|belongs? to|(?:contain|hold|show)s?|ha(?:s|ve)|carr(?:y|ies)) (?:any )?${EN}`,
      'none',
    ],
    [`\\b${EN} is (?:the (?:one |only )?element|what) (?:that )?${EN_YOU_LACK}`, 'none'],
    [
      `\\b(?:chart is|you have an?|yours is an?) (?:very |quite )?${EN}-(?:heavy|rich|dominant|dominated)`,
      'many',
    ],
    // The strongest element need not be the most numerous, but it must be there.
    [`${KO}[이가] (?:가장|제일) (?:강|왕성)(?:[해합하]|한 (?:사주|편|구조))`, 'some'],
    [`\\b(?:strongest|dominant) element (?:in your chart )?is ${EN}`, 'some'],
    [`\\b${EN} (?:is your (?:strongest|dominant) element|dominates your chart)`, 'some'],
    [
      `(?:오행|다섯 (?:가지 )?(?:기운|오행))[이을] (?:(?:모두|다|골?고루|빠짐없이) )+(?:갖[추춘췄춰]|있|들어 ?있)(?!\\S*(?:[려면야]|도록))`,
      'some',
    ],
    [
      '\\ball five elements (?:are (?:present|represented)|appear)|\\b(?:have|has|holds|contains) all five elements',
      'some',
    ],
    [
      `\\b(?:lack|skip|omit|misse|leaves? out|goe?s? without)s? ${EN_LIST}(?: energy| element)? (?:entirely|completely|totally|altogether|outright)`,
      'none',
    ],
    [`(?<=${EN_CHARACTERS}, ${EN_ADVERBS})${EN_NUMBER} (?:are|is|belongs? to) ${EN}`, 'number'],
    [`(?:가장|제일) 많은 (?:오행|기운|건|것)[은이]? (?:바로 )?${KO}`, 'most'],
    [
      `\\b(?:no(?! [a-z]+ (?:is (?!present|in)|can|will|could))|not a single|not one|neither|(?:\\w+n't|not) (?:(?:have|hold|contain|see|find|carry|include|show|feature|got|possess|spot) )?(?:any|a single)|(?:\\w+n't|not) (?:have|hold|contain|carry|include)(?= \\w+(?:[,.!]| (?:in|at|any|energy|element|among|or|and)))|absence of(?: any)?|lack of any|without any|chart is ${EN_ADVERBS}without|nowhere [a-z ]{0,24}(?:see|find|is there)(?: any)?|(?:no|(?:not|\\w+n't|without) (?:a|one)(?: single)?) (?:trace|drop|spark|speck|hint|sign|bit|shred|scrap|ounce|grain|flicker|splinter|twig|sliver|whisper|glimmer|touch|character|piece) of|(?:devoid|empty|bereft|void|bare) of|(?:is|are|'re) missing|(?:completely|entirely|totally|wholly|utterly) lack(?:s|ing in|ing)?) (?:the |visible )?${EN_LIST}`,
      'none',
    ],
    [
      `\\b${EN_LIST}(?: elements?| energy)?${EN_ASIDE} (?:(?:is|are) ${EN_ADVERBS}(?:absent|missing|nowhere|not present|the (?:one |only )?(?:element )?missing)|(?:does not|doesn't|never|fails to) (?:(?:appear|feature|figure|occur|exist)s?\\b|(?:show|turn)s? (?:up|in|itself|at|any)|makes? an appearance))`,
      'none',
    ],
    [
      `\\b(?:(?:gap|blank|hole) in your chart|(?:missing|absent) (?:element|piece|ingredient)(?: (?:from|in|of) your \\w+| here)?|(?:what(?:'s| is)|element(?: that's| that is)?) (?:missing|absent)(?: (?:from|in) your \\w+| here)?|element (?:that )?${EN_YOU_LACK})(?: is|:) ${EN}`,
      'none',
    ],
    [`\\b${EN} is your (?:one |only )?(?:missing|absent) element`, 'none'],
    [`\\black(?:s|ing| of|ing in)? ${EN}`, 'few'],
    [
      `(?:(?:you have|you've got|has|holds|there is) (?:plenty|lots|a lot|an abundance) of|is (?:rich in|full of|dominated by|heavy (?:in|with))) ${EN}`,
      'many',
    ],
    [
      `\\b${EN_LIST}(?: elements?)?${EN_ASIDE} (?:each )?(?:appears?|shows? up|occurs?|turns? up|comes? up) ${EN_ADVERBS}${EN_NUMBER}`,
      'number',
    ],
    [
      `\\b${EN}(?:: ?| ?[=×x|(—–→] ?| - | (?:count|tally|total) (?:is|of|\\w+ (?:to|at)) | (?:counts?|totals?|numbers|stands at|sits at|comes to|leads with|dominates with|takes(?: up)?|makes up|accounts for|fills|holds) | (?=\\d))${EN_ADVERBS}${EN_NUMBER}(?= ?[,.;()|/!·—–]|$| (?:and|of|in|out|${EN_CHARACTERS}|${EN_ONE} \\d))`,
      'number',
    ],
    [
      `(?<![\\w-]|${EN_ONE}:? )${EN_NUMBER} (?:(?:strong|solid|little|small|visible|lonely|whole|bright) |(?:each )?of |${EN_CHARACTERS} (?:of )?|${EN_CHARACTERS}? ?(?:out )?of (?:(?:your|the|[①②]'s) )?(?:eight |six )?(?:${EN_CHARACTERS} )?(?:are|is|belong to) )?${EN}${EN_NOUN_ENDS}`,
      'number',
    ],
    [
      `\\b${EN_LIST}${EN_ASIDE}(?:(?: ${EN_CHARACTERS})? in your \\w+)?${EN_VERB} ${EN_NUMBER}(?=[,.;!]|$|(?<=ce) (?!an? |every |each \\w|more )| (?:times(?! an? )|each|apiece|(?<!(?:the|is|are) \\w+ )${EN_CHARACTERS}|(?:out )?of (?:your |the )?(?:eight|six)|in (?:your|the) (?:chart|pillars)|in (?:all|total))\\b)`,
      'number',
    ],
    [
      `\\b${EN} (?:is (?:by far |[a-z]+ly )?(?:your|the) ${EN_MOST}|(?:appears|shows up|occurs) (?:the )?most\\b(?! [a-z]+ly)|outnumbers (?:every|all|the (?:rest|other)))`,
      'most',
    ],
    [`\\b${EN_MOST} element (?:in your chart )?is ${EN}`, 'most'],
  ] as const
).map(([pattern, meaning]) => [new RegExp(pattern, 'g'), meaning]);
