import { findIntendedWord } from './spelling';
import { toWordSet } from './vocabulary';

/** Maximum count of characters that the rules read. It bounds the matching time of pasted text. */
const MAX_UTTERANCE_LENGTH = 1000;

const SPELLING_REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(what|when|where|who|how|that|there|it)'?s\b/g, '$1 is'],
  [/\b(something|someone|somebody|he|she)'s\b/g, '$1 is'],
  [/(?<=\w)'s (?=(?:bleeding|broken|gone|fallen|hurting|burning|on fire)\b)/g, ' is '],
  [/\b(time|day|date)'s (?=it\b)/g, '$1 is '],
  [/\b(the|is|today|tomorrow)('s)? whether\b/g, '$1 weather'],
  [/\b(can'?t|can not)\b/g, 'cannot'],
  [/\bwon'?t\b/g, 'will not'],
  [/\b(do|does|did|is|are|was|have|has|should|would|could|must)n'?t\b/g, '$1 not'],
  [/\bi'?m\b/g, 'i am'],
  [/\bive\b/g, 'i have'],
  [/\bid like\b/g, 'i would like'],
  [/\blet'?s\b/g, 'let us'],
  [/'ve\b/g, ' have'],
  [/'ll\b/g, ' will'],
  [/'re\b/g, ' are'],
  [/'d\b/g, ' would'],
  [/'s\b|'/g, ''],
  [/\bwanna\b/g, 'want to'],
  [/\bgonna\b/g, 'going to'],
  [/\bgotta\b/g, 'have to'],
  [/\bgimme\b/g, 'give me'],
  [/\blemme\b/g, 'let me'],
  [/\bu\b/g, 'you'],
  [/\b(pls|plz)\b/g, 'please'],
  [/\btom+or+ows?\b/g, 'tomorrow'],
  [/\b(today|tonight)s\b/g, '$1'],
  [/\bti?m+e?r\b/g, 'timer'],
  [/\bmin(?:uet|ut|it|ite|uite|tue)s?\b/g, 'minutes'],
  [/\bwether\b/g, 'weather'],
  [/\bjo(?:a?ke?|ek)\b/g, 'joke'],
  [/\bm(?:uisc|usci|usik|usc)\b/g, 'music'],
  [/\bfourty\b/g, 'forty'],
  [/\bwich\b/g, 'which'],
  [/\bto(?:dya|ady|dy)\b/g, 'today'],
  [/\br(?:emnd|emid|mind)\b/g, 'remind'],
  [/\b(?<=(?:set|make|create|add)(?: up)?(?: a)? )remainder\b/g, 'reminder'],
  [/\bdail\b/g, 'dial'],
  [/\b(?:wat|wht|waht)\b/g, 'what'],
  [/\bteh\b/g, 'the'],
  [/(?<=^|(?:you|please|to) )(?:cal|caal|calll)\b/, 'call'],
  [/\bs[ck]h?edual\b/g, 'schedule'],
  [/(?<=todays? |the )(?:dat|dtae)$/, 'date'],
  [/^(?:paly|pley|ply)\b/, 'play'],
  [/\b(?:tme|tiem|itme|(?<=what |the )tim)\b/g, 'time'],
  [/\bto[- ]?dos\b|\btodo list\b/g, 'to do list'],
  [/\bo clock\b/g, 'oclock'],
  [/\b([ap])\.m\b/g, '$1m'],
  [/\bplay list/g, 'playlist'],
  [/\btime zone/g, 'timezone'],
];

/** Words that decide a command, whose misspellings are corrected. */
const KEYWORDS = [
  ...toWordSet(`
    remind reminder reminders reminded calendar calendars schedule schedules scheduled appointment
    appointments weather forecast forecasts temperature temperatures playlist playlists countdown
    tomorrow something minutes minute seconds second current hilarious humorous
  `),
];
/** Words that are spelled almost like one of `KEYWORDS`. */
const NEAR_SPELLINGS = toWordSet(`
  anointment currant currently currents forecaster forecasters foretaste humongous minuses rebind
  rekindled remainder remand remanded reminds rescinded rewind temperate wealthier weathered
`);

function correctKeyword(word: string): string {
  return NEAR_SPELLINGS.has(word) ? word : (findIntendedWord(word, KEYWORDS) ?? word);
}

const OPENING_COURTESIES = [
  '(?:hey|hi|hello) there|good (?:morning|afternoon|evening)|(?:excuse|pardon) me|assistant',
  'alright|all right|by the way|(?:i have a |1 )?quick question',
  'if you (?:could|can|would|do not mind)(?: please)?',
  'when you (?:get|have) a (?:chance|moment|minute|second)',
];
const CLOSING_COURTESIES = [
  'if you (?:could|can|would|please|do not mind)|if possible|for me please|(?:would|will) you',
  'real quick|asap|as soon as (?:possible|you can)|when you (?:can|get a chance)',
  'thank(?:s| you) (?:very|so) much|thanks a lot',
];
/** A courtesy beside at least two other words, where it says nothing about the subject. */
const COURTESY = new RegExp(
  `^(?:${OPENING_COURTESIES.join('|')}) (?=\\S+ \\S)|(?<=\\S \\S+) (?:${CLOSING_COURTESIES.join('|')})$`,
  'g',
);

const SMALL_NUMBERS =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const TENS_PATTERN = new RegExp(
  `\\b(${TENS.join('|')})(?: (${SMALL_NUMBERS.slice(1, 10).join('|')}))?\\b`,
  'g',
);
const SMALL_NUMBER_PATTERN = new RegExp(`\\b(${SMALL_NUMBERS.join('|')})\\b`, 'g');

export function convertNumberWords(text: string): string {
  return text
    .replace(TENS_PATTERN, (_match, tens: string, ones: string = 'zero') =>
      String((TENS.indexOf(tens) + 2) * 10 + SMALL_NUMBERS.indexOf(ones)),
    )
    .replace(SMALL_NUMBER_PATTERN, (word) => String(SMALL_NUMBERS.indexOf(word)))
    .replace(
      /\b(?:(a|\d) )?hundred(?: (?:and )?(\d\d?))?\b/g,
      (_match, hundreds: string = 'a', remainder: string = '0') =>
        String((hundreds === 'a' ? 1 : Number(hundreds)) * 100 + Number(remainder)),
    );
}

/**
 * Returns `utterance` in the form that every rule is written against: lower case, single spaces,
 * contractions expanded, numbers as digits, keywords spelled correctly, no surrounding courtesies,
 * and no punctuation or diacritics outside a number.
 */
export function normalizeUtterance(utterance: string): string {
  const lowerCaseText = utterance
    .slice(0, MAX_UTTERANCE_LENGTH)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’`]/g, "'")
    .toLowerCase();
  const expandedText = SPELLING_REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    lowerCaseText,
  );
  const tokens = expandedText.match(/\d+(?:[.:/]\d+)*(?:st|nd|rd|th)?|[a-z]+/g) ?? [];
  return convertNumberWords(tokens.map(correctKeyword).join(' ')).replace(COURTESY, '');
}
