/**
 * Pattern builders for normalized text. Each phrase is the source of a regular expression and
 * matches whole words only.
 */

import type { Matcher } from './intents';

const REQUEST_PREFIX = [
  'please|kindly|hey|hi|hello|oh|ok|okay|um|uh|well|so|and|now',
  'just|yes|quickly|sunny|computer|yo',
  'ooh|er|erm|right|then|go on|alexa|siri|ai',
  '(?:would|do) you mind|(?:are you|would you be) able to',
  '(?:can|could|would|will|shall) (?:you|we)|(?:can|could|may) i|is there a way to',
  'why do not (?:you|we)|be a dear and|be (?:so kind as|(?:kind|good) enough) to|maybe|possibly',
  '(?:i|we|you|me) (?:really |quite |rather |just |will |would |do |think i ){0,2}(?:need|want|like|love|have|wish|got|have got)(?: for)?(?: you)? to',
  '(?:i|you|we) (?:really )?(?:must|should(?: probably)?|ought to|had better)',
  'i would (?:like|love|appreciate) it if you(?: would| could)?|(?:need|want|have) to',
  'i am (?:trying|going|ready) to|i (?:was|am) (?:hoping|wanting) to',
  'i was (?:wondering if|hoping) you could|i think i will|(?:i|me) (?:want|need)',
  'it is (?:very )?(?:necessary|important|urgent|time|imperative|essential)(?: for me)? (?:to|that i|that you)',
  'is it possible(?: for you)? to|do you think you could|let us|let me|go ahead and',
  'do me a favor and|time to|what about|try (?:to|and)|help me(?: to)?|i need help',
  'how about(?: you| we)?',
].join('|');
const REQUEST_SUFFIX =
  'please|now|right now|right away|for me|thanks|thank you|sunny|dear|quickly|quick|again';

const LEADING_REQUEST_PREFIX = new RegExp(`^(?:${REQUEST_PREFIX}) `);

/** Bounds the matching time of text that repeats a prefix, as a stuck recognizer produces. */
const MAX_PREFIX_COUNT = 12;

/** Returns `text`, then what is left as each leading "please" or "could you" is removed. */
export function listRequestForms(text: string, prefixCount = 0): string[] {
  const remainder = text.replace(LEADING_REQUEST_PREFIX, '');
  if (remainder === text || prefixCount === MAX_PREFIX_COUNT) return [text];
  return [text, ...listRequestForms(remainder, prefixCount + 1)];
}

/** Matches one of `phrases` anywhere. */
export function matchAny(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`);
}

/** Matches one of `phrases` at the start of a request, after any "could you please". */
export function matchRequest(...phrases: string[]): Matcher {
  const pattern = new RegExp(`^(?:${phrases.join('|')})\\b`);
  return { test: (text) => listRequestForms(text).some((form) => pattern.test(form)) };
}

/** Matches a request that consists of one of `phrases` and polite words only. */
export function matchWhole(...phrases: string[]): Matcher {
  return matchRequest(`(?:${phrases.join('|')})(?: (?:${REQUEST_SUFFIX}))*$`);
}

export function matchEither(...matchers: Matcher[]): Matcher {
  return { test: (text) => matchers.some((matcher) => matcher.test(text)) };
}

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)days?';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
/** Apostrophes are optional, since a reminder's title is matched before normalization. */
export const HOLIDAY =
  "(?:christmas|xmas|easter|thanksgiving|halloween|hanukkah|passover|new years?|(?:valentine|mother|father|memorial|labor|veteran|patrick|president|independence|columbus|election)'?s? day|valentines?|(?:st|saint) patricks?)";
export const DAY_REFERENCE = `(?:today|tonight|tomorrow|yesterday|${WEEKDAY}|${MONTH} (?:the )?(?:\\d+\\w*|\\w+(?:st|nd|rd|th))|of ${MONTH}|\\d+\\w* ${MONTH}|the \\d+(?:st|nd|rd|th)|\\d+/\\d+|${HOLIDAY}|the \\w+(?:first|ond|ird|[efhnrx]th)$|(?:this|next|the) (?:morning|afternoon|evening|day|week|weekend|month))`;
export const DURATION =
  '(?:[\\d.]+|an?|half|couple|few)(?: of| an?| more)* (?:hours?|hrs?|minutes?|mins?|seconds?|secs?)';

/** A request for instructions or facts about a thing, which is not a request to use it. */
export const HOW_TO_QUESTION = matchAny(
  'how (?:do|can|would|should|does) (?:i|you|1|an?)',
  'how to',
  'who (?:invented|made|wrote|created)',
  'where (?:can|do|should) i(?! (?:need|have) to)',
  'what is the best',
);

/** A question of fact, as opposed to a request in the form of a question. */
export const FACT_QUESTION = matchEither(
  HOW_TO_QUESTION,
  matchRequest(
    'when|(?:tell me |know |find out )?(?:who|where|which|why(?! do not)|(?:what|how)(?! about))',
    'did|does|was|were|has|have you|am i|should i|is(?! (?:it possible|there a way))',
    'are(?! you able)',
  ),
);

/** A remark or a refusal, which mentions a topic without asking for it. */
export const REMARK = matchAny(
  '^(?:oh |well |yes |and |but )*(?:he|she|they|my|that (?:is|was|song|tune|music)(?!.*(?:hear|play))|it was|you (?:are|were))',
  '^(?:oh |well |yes |and |but )*(?:i|we) (?:just |really |always |do )*(?:(?:like|love|enjoy|hate|prefer|miss)(?! (?:you|for you) to)|had|was(?! hoping| wondering)|were|went|got(?! to)|saw|heard|(?!need|wanted)\\w+ed)',
  'used to|never|(?<!why )do not|no more|thanks? (?:you )?for',
);

/** Small talk about Sunny's own life and tastes. */
export const QUESTION_ABOUT_SUNNY = matchAny(
  'your (?!watch|clock|best|calendar)\\w+',
  '(?:are|were) you(?! able)|have you (?:been|had)|did you do',
  'do you (?:ever |usually )?(?:like|love|enjoy|prefer|do|go|get|listen|want|need)',
  '(?:do|did) you have (?:any )?(?:plans|planned|going on|on|to do)',
);
