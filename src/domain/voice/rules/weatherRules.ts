import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, QUESTION_ABOUT_SUNNY, REMARK } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const PHENOMENA = `
  rain raining rainy rains rainfall snow snows snowing snowy snowfall hail hailing sleet drizzle
  drizzling pour pouring showers precipitation storm storms storming stormy thunder thunderstorm
  thunderstorms lightning blizzard hurricane tornado frost frosty freeze freezing icy fog foggy
  cloud clouds cloudy overcast gloomy gusty rained scorcher heatwave downpour flurries sunshine wind
  winds windy breezy humid humidity muggy uv smog pollen temperature temperatures temp temps
  umbrella brolly raincoat wellies sunscreen
`;
/** These are about the weather only beside "it", "outside" or a day. */
const CONDITIONS = `
  hot cold warm cool chilly warmer colder hotter cooler warmly mild bitter nippy gale brighten wet
  dry nice clear bad sun sky skies ice degrees conditions climate outlook high highs low lows heat
  coat jacket sweater jumper shorts boots gloves scarf
`;

export const WEATHER_WORDS = toWordSet(`${PHENOMENA} ${CONDITIONS}
  weather forecast outside outdoors local area town city expect expected expecting predicted
  prediction forecasted projected likely chance chances odds probability likelihood percent
  percentage due start stop end reach feel feels seem doing shining calling much many very too
  enough highest lowest maximum minimum average extended daily weekly hourly latest below above zero
  speed chill index count level alert alerts advisory warning warnings fahrenheit celsius wear take
  pack carry dress good beautiful lovely inches fall falling overnight without blowing big heavy
  winter stay beach park garden air headed heading toward towards way walk safe drop dropping rise
  store christmas easter thanksgiving halloween atmospheric general typical they than wave said
  weatherman supposed turn warming cooling
`);

function toAlternation(words: string): string {
  return [...toWordSet(words)].join('|');
}

const OTHER_SUBJECT = matchAny(
  'oven|fridge|freezer|thermostat|cook\\w*|bake|water|body|space|moon|mars|venus|jupiter|planet',
  'i freeze|freeze (?:my|the)|a year|per year|why|of the sun',
  'in (?:here|my (?!area|town|city))',
  '(?:i am|i feel|have a|got a) (?:so |very |too )?(?:hot|cold|warm|temperature)',
);

const NOT_A_FORECAST_REQUEST = [
  OTHER_SUBJECT,
  REMARK,
  QUESTION_ABOUT_SUNNY,
  HOW_TO_QUESTION,
  matchAny(
    '^(?:(?:good )?morning|hello|hi|hey) sunshine|cost|policy',
    '^(?:it is|what an?|have an?|how (?:nice|cool)$)|^what is an? \\w+(?: \\w+)?$',
    'is it (?:bad|nice|cool) (?:to|that|if)',
  ),
];

export const WEATHER_RULES: readonly IntentRule[] = [
  {
    name: 'weather by name',
    intent: 'get_weather',
    required: [
      matchAny(
        'weather(?:wise|man|men)?',
        'forecast(?:ed|ing|s)?',
        'atmospheric conditions',
        'meteorological',
      ),
    ],
    excluded: [
      matchAny(
        'how (?:do|can) (?:i|you)(?!.*the (?:weather|forecast))|how to|who (?:invented|made)',
        'the best (?!guess)\\w+',
        'under the weather|(?:your|you) (?:favou?rite|like|prefer)|i (?:like|love|hate)(?! to)',
        'weather was',
        'difference between|stripping|vanes?|stocks?|market|sales|economic|economy|financial',
        '(?:download|install|best|delete|good) (?:\\w+ ){0,2}apps?|why|causes?|affects?',
      ),
    ],
  },
  {
    name: 'rain or temperature by phrase',
    intent: 'get_weather',
    required: [
      matchAny(
        '(?:(?:is|will) it|it (?:is|will)) (?:(?:going|supposed?|likely) to )?(?:be )?(?:rain|snow)(?:ing)?',
        'chances? (?:of|for) (?:rain|snow)',
        '(?:(?:is|will) it|(?:if|whether) it (?:is|will)) (?:(?:going|supposed|likely) to )?(?:(?:be|get|getting|stay|turn) )?(?:sunny|chill(?:y|ier)|(?:hott|cold|warm|cool)er|windy|cloudy|foggy|humid|overcast|freezing|temperate)(?! (?:to |than (?!yesterday|today)))',
        'it (?:going to )?(?:drop|get|go|be) (?:below|above|over|under) \\d+(?: degrees| today| tonight| tomorrow|$)',
        'will (?:it stay dry|the sun be out)|is it (?:too )?(?:hot|cold|warm) out',
        'how (?:hot|cold|warm|chilly) (?:is it|will it (?:be|get))',
        'is it (?:stormy|below (?:0|freezing))',
        '^(?:is|will) (?!(?:it|the|my|your|this|that|he|she) )\\w+(?: \\w+)? (?:be )?(?:hot|cold|warm|chilly|sunny) (?:today|tonight|tomorrow|right now|this week(?:end)?)$',
        'is it (?:a |\\w+ or )?sunny|(?:it|tomorrow|today|\\w+day)(?: going to)? be sunny',
      ),
    ],
    excluded: [OTHER_SUBJECT],
  },
  {
    name: 'weather phenomenon as the main topic',
    intent: 'get_weather',
    required: [
      matchAny(
        toAlternation(PHENOMENA),
        'dew point|heat (?:index|wave)|the (?:5|7|10) day(?= for| in|$)',
        '(?:cold|warm) (?:front|snap|spell)|(?:good|nice) day (?:for|to go)',
        '(?:flood|heat|gale) (?:warning|watch|advisory)',
      ),
      matchTopic(WEATHER_WORDS, { maxUnknownWordCount: 2, allowsLocation: true }),
    ],
    excluded: [
      ...NOT_A_FORECAST_REQUEST,
      matchAny(
        'who|where|causes?|makes|forests?|^do (?!i|we|you|they)|was|were|did',
        'how (?:does|do|are)(?! (?:it|the))|buy|order|size|best|my \\w+ (?:is|has)|ideal|safe|acid',
        'fever|fund|door|brain|energy|power|storage|computing|(?:to|in|on) the cloud',
        '(?:good|bad) for (?!my)\\w+',
        'turbines?|mills?|barrels?|tires?|does the \\w+ get',
        '(?:right|correct|proper|normal) temp\\w*',
        'temp\\w* (?:of (?:an?|the|my)|do|does|should|to|inside)',
        '(?:of|about|from|between) (?:an? )?(?:cloud|hurricane|tornado|lightning)s?',
      ),
    ],
  },
  {
    name: 'weather as the only topic',
    intent: 'get_weather',
    required: [
      matchAny(
        `(?:it|today|tonight|tomorrow|how|how many)(?: \\w+){0,4} (?:${toAlternation(CONDITIONS)})`,
        `(?:${toAlternation(CONDITIONS)})(?: \\w+){0,4} (?:out|outside|today|tonight|tomorrow|week|weekend)`,
        'the (?:\\w+ )?(?:high|low)$|(?:the|what is|expected) (?:high|low)(?:est)?|conditions',
        'outlook|is the sun',
        'there (?:be|any) ice',
        '(?:need|want|wear|bring|take) (?:an?|my) (?:\\w+ )?(?:coat|jacket|sweater|jumper)',
        '(?:what|how) .*(?:outside|outdoors|out there)',
        'it (?:look |looking |be )?like (?:out|in .* today)|it (?:looking|doing|feel like) out',
        'skies like|be (?:warm|cold) enough',
        `expect(?:ing)? (?:${toAlternation(CONDITIONS)})`,
        'it (?:going to )?be like (?:out|today|tonight|tomorrow)|kind of day (?:is|will) it',
        'the (?:air|heat) like',
      ),
      matchTopic(WEATHER_WORDS, { allowsLocation: true }),
    ],
    excluded: NOT_A_FORECAST_REQUEST,
  },
];
