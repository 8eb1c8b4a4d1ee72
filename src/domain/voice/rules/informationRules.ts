import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, matchVocabulary, MONTH, WEEKDAY } from '../patterns';

/** Words that frame a question without adding a subject to it. */
const QUESTION_WORDS = [
  'what|which|is|it|the|a|of|be|will|would|was|going|to|are|we|on|at|do|does|you|i|me|us|my|am',
  'can|could|may|please|kindly|tell|telling|give|show|say|says|share|let|know|knowing|have|got|get',
  'need|want|like|love|mind|check|find|out|read|state|provide|with|remind|inform|wonder|wondering|if',
  'current|currently|present|presently|exact|exactly|right|now|moment|this|again|here|correct|actual',
  'hey|hi|hello|ok|okay|so|well|sunny|thanks|thank|for|and|happen|that|just|really|about|how|look|up|see',
  'forgot|forget|remember|cannot|not|sure|idea|any|ask|help|there|precise|precisely|display|supposed|fill me in|were|shows|showing|getting|might|numerical',
].join('|');
const TIME_WORDS = 'time|hour|clock|watch|oclock|early|noon|midnight|yet|late|local|day|today|over';
const PLACE = '(?:in|for|at) \\w+(?: \\w+){0,4}';
const TIMEZONE =
  '[a-z]{1,2}[sd]t|gmt|utc|eastern|central|mountain|pacific|atlantic|greenwich|mean|standard|daylight|timezone';

export const INFORMATION_RULES: readonly IntentRule[] = [
  {
    name: 'weather by name',
    intent: 'get_weather',
    required: [
      matchAny(
        'weather',
        'forecast(?:ed)?',
        'atmospheric conditions',
        'climate (?:like )?(?:today|tomorrow|outside)|how is the climate',
        'meteorological',
      ),
    ],
    excluded: [
      HOW_TO_QUESTION,
      matchAny(
        'under the weather',
        'stocks?|market|sales|economic|economy|financial|app|why|causes?',
      ),
    ],
  },
  {
    name: 'rain, snow or sun',
    intent: 'get_weather',
    required: [
      matchAny(
        '(?:is|will|does|if|whether|when) (?:it|today|tonight|tomorrow) (?:(?:is|will|going|supposed?|expected|likely|to|be|look|like|still|currently|get|very|too|stop|start|a) )*(?:rain|snow|hail|sleet|storm|drizzl|freez|sunny|cloud|wind|fog|humid|hot|cold|warm|chilly|cool|icy|below freezing|nice (?:out|day|today|tomorrow))\\w*(?! (?:to|that|if|for (?:me|you)|in your)\\b)\\b',
        'it (?:is|will) (?:going|supposed?) to (?:rain|snow)',
        '(?:chances?|odds|probability|likelihood|expect|expecting|any|there(?: be)?|much|getting) (?:of |for |it will )?(?:rain|snow|showers|sunshine|storms?|thunderstorms?|precipitation)',
        '(?:rain|snow|storms?) (?:is )?(?:today|tonight|tomorrow|expected|coming|this week\\w*)',
        '(?:need|bring|take|wear) (?:an?|my) (?:umbrella|raincoat|coat|jacket|sweater)',
        'is the sun (?:out|shining)',
        '(?:uv|smog|pollen|frost|heat|storm|flood|wind|tornado) (?:index|alert|advisory|warning|count|level)',
      ),
    ],
    excluded: [matchAny('why|a year|per year|average|on (?:mars|the moon)')],
  },
  {
    name: 'temperature outside',
    intent: 'get_weather',
    required: [
      matchAny(
        'how (?:hot|cold|warm|cool|chilly|humid|windy) (?:is it|will it|it is|it will|does it (?:feel|get) (?:today|tonight|out\\w*)|(?:is|will) (?:today|tomorrow))',
        '(?:temperatures?|temps?|humidity|degrees|wind speed|wind chill|conditions) (?:\\w+ ){0,4}(?:outside|out|outdoors|today|tonight|tomorrow|now|this (?:week\\w*|morning|afternoon|evening))',
        '(?:the|current|today|tomorrow|outside) (?:temperature|temp|humidity)(?:$| please| like| in| for (?!an?|the|cooking|baking|\\w+ing)| be| going)',
        '(?:what|how) are (?:the )?(?:current )?conditions',
        'what temperature (?:is it|will it be)',
        'how many degrees is it|^temperature(?: please)?$',
        '(?:the|today|tomorrow|tonight) (?:highs?|lows?)(?:$| and| temp\\w*|(?: going to)? be$| (?:for |be |going to be )?(?:today|tonight|tomorrow))',
        '(?:what|how) (?:is|does) it (?:look |feel |looking )?(?:like )?(?:outside|outdoors)',
      ),
    ],
    excluded: [
      matchAny(
        'oven|fridge|freezer|thermostat|cook\\w*|bake|body|my (?:house|home|room|car)|space|moon|mars|sun|set',
      ),
    ],
  },
  {
    name: 'time here',
    intent: 'get_time',
    required: [
      matchAny('time|clock|hour|how late|how early|noon|midnight'),
      matchVocabulary(QUESTION_WORDS, TIME_WORDS, TIMEZONE),
    ],
    excluded: [
      matchAny(
        'time (?:do (?:i|we)|does it|will|was|are|am|to|for|out|off|is up)',
        '^what is time$',
        '(?:i|we) (?:have|need|want) time',
        'thanks? (?:you )?for',
      ),
    ],
  },
  {
    name: 'time in a place',
    intent: 'get_time',
    required: [
      matchAny(
        `(?:what (?:time|hour)(?: of day)? (?:is it|it is|is|would it be|will it be|do they have)|(?:^|what is |what |me |know |have |get |need |check |find |find out )(?:the )?(?:current |local |exact |present )*time(?: is)?|how late is it)(?: right| now| currently| exactly| over| there| out| down| like| at the moment)* (?:for(?! (?:me|an?|the|my|to|\\w+ing)\\b)|in|on the \\w+ coast)`,
        `^${PLACE} (?:what time is it|it is what time|what is the (?:current |local )?time)`,
        '(?:current|local) time (?:for|at|of)',
        'time is it|what time it is',
        'what time (?:do you have|have you got)(?! (?:to|available|open|free))',
        '(?:current|present|exact|local) time(?! (?:of|signature|record|limit))',
        '(?:what is|me|know|have|got) the time(?: right now| now| please|$)',
        '^what is \\w+ time(?: now| right now)?$',
        'what is (?:the current )?\\w+(?: \\w+)? (?:current|local) time$',
      ),
    ],
    excluded: [
      matchAny(
        'what time is it (?:best|safe|ok|okay|on(?! the| your)|going|showing|starting)',
        'what is (?:your|my|the best|\\w+ing|screen|prime|nap|bed|lunch|dinner) time',
      ),
    ],
  },
  {
    name: 'date',
    intent: 'get_date',
    required: [
      matchAny(
        'date',
        `(?:what|which)(?: is)?(?: the| current| today)* (?:day|month|year|weekday)`,
        '(?:the|current) (?:day|month|year)',
        'what (?:is|will) (?:it )?(?:today|tomorrow)|what (?:today|tomorrow) (?:is|will be)|(?:today|tomorrow) is (?:what|which)',
        `is (?:it|today|tomorrow) (?:a )?(?:${WEEKDAY}|the \\d+\\w+)`,
        'what is \\d+ (?:days|weeks) from',
        '(?:when|what) will it be in \\d+ (?:days|weeks)',
      ),
      matchVocabulary(
        QUESTION_WORDS,
        WEEKDAY,
        MONTH,
        'dates?|days?|weeks?|weekday|months?|years?|today|tomorrow|yesterday|calendar|\\d+(?:st|nd|rd|th)?',
        'in|from|after|before|ago|next|last|coming|following|when|full|name|number|fall|falls|or|time|as|an|later|add|pass',
      ),
    ],
    excluded: [
      matchAny('(?:a|my|to) date', 'date (?:me|you)', 'were you', 'how (?:is|was)', 'you like'),
    ],
  },
  {
    name: 'date of a named day',
    intent: 'get_date',
    required: [
      matchAny(
        '(?:today|tomorrow|yesterday|current|present) (?:full |exact )?date',
        '(?:the|what|which) date (?:is |it |will |be |for |of |going to |would )*(?:today|tomorrow|yesterday|in \\d+ (?:days|weeks)|\\d+ (?:days|weeks))',
        'what day (?:of the (?:week|month|year) )?(?:is it|it is|is today|is tomorrow|will it be|are we (?:on|in))',
        '(?:what is|me|know|have|need) the date(?: please| now|$)',
      ),
    ],
  },
];
