/** The ways of saying in English how much of an element a chart has. */
import { countGrammar, GLOSS } from './countGrammar';

const EN_ONE = `(?:wood|fire|earth|metal|water)s?\\b${GLOSS}`;
const EN = `(?<elements>${EN_ONE})`;
const EN_LIST = `(?<elements>${EN_ONE}(?:(?:,| and| or| nor) ${EN_ONE}){0,4})`;
const EN_ASIDE = '(?:, (?:your|the|which) [^,]{1,40},)?';
const EN_NUMBER =
  '(?<number>(?:[0-8](?![.,:]?\\d|%)|zero|one|two|three|four|five|six|seven|eight|once|twice|thrice|double|triple|none)\\b|(?<=your )(?:single|lone|solitary)|a (?:single|lone|solitary|(?:pair|couple|trio) of))';
const EN_AMOUNT = '(?:[0-8]|zero|one|two|three|four|five)';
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

export const ENGLISH_COUNTS = countGrammar(`${EN_ONE}|elements`, [
  [`\\bhalf of your (?:chart|(?:eight |six )?characters) (?:is|are) ${EN}(?! and| or|,)`, 'half'],
  [
    `\\b(?:chart is|your|yours is an?) ${EN_ADVERBS}(?<elements>wood|fire|earth|metal|water)-(?:free|less)`,
    'none',
  ],
  [
    `\\b${EN_LIST} (?:stand at|count|number|come to|are) (?<number>${EN_AMOUNT}(?:(?:,|,? and) ${EN_AMOUNT})+)(?=[,.!]| respectively)`,
    'numbers',
  ],
  [`(?<=your |[①②]'s )(?:one and )?(?:only|sole) ${EN}(?= (?:${EN_CHARACTERS}|is|[a-z]+s)\\b|[,.])`, 'one'],
  [`\\bwith ${EN_LIST} ${EN_ADVERBS}(?:absent|missing)`, 'none'],
  [`(?<=neither of you ha(?:s|ve) )(?:any )?${EN_LIST}(?=[,.!]| in | at all)`, 'none'],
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
  [`\\b(?:strongest|dominant) element (?:in your chart )?is ${EN}`, 'some'],
  [`\\b${EN} (?:is your (?:strongest|dominant) element|dominates your chart)`, 'some'],
  [
    '\\ball five elements (?:are (?:present|represented)|appear)|\\b(?:have|has|holds|contains) all five elements',
    'some',
  ],
  [
    `\\b(?:lack|skip|omit|misse|leaves? out|goe?s? without)s? ${EN_LIST}(?: energy| element)? (?:entirely|completely|totally|altogether|outright)`,
    'none',
  ],
  [`(?<=${EN_CHARACTERS}, ${EN_ADVERBS})${EN_NUMBER} (?:are|is|belongs? to) ${EN}`, 'number'],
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
    `(?<![\\w-]|${EN_ONE}:? )${EN_NUMBER} (?:(?:strong|solid|little|small|visible|lonely|whole|bright) |(?:each )?of |${EN_CHARACTERS} (?:of )?|${EN_CHARACTERS}? ?(?:out )?of (?:(?:your|the|th[eo]se|[①②]'s) )?(?:eight |six )?(?:${EN_CHARACTERS} )?(?:are|is|belong to) )?${EN}${EN_NOUN_ENDS}`,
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
]);
