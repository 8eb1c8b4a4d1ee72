/**
 * Pattern builders for normalized text. Each phrase is the source of a regular expression and
 * matches whole words only.
 */

const REQUEST_PREFIX = [
  'please|kindly|hey|hi|hello|oh|ok|okay|um|uh|well|so|and|now|just|yes|quickly|sunny|computer',
  '(?:can|could|would|will) (?:you|we)|(?:can|could|may) i|would you mind|(?:are you|would you be) able to|is there a way to',
  '(?:i|we|you) (?:really |just |will |would |do |think i ){0,2}(?:need|want|like|love|have|wish|got|have got)(?: for)?(?: you)? to',
  'i (?:really )?(?:must|should)|(?:need|want) to|i am (?:trying|going|ready) to|i was wondering if you could',
  'it is (?:very )?(?:necessary|important|urgent|time|imperative|essential)(?: for me)? (?:to|that i|that you)',
  'is it possible(?: for you)? to|do you think you could|let us|let me|go ahead and|do me a favor and|time to|what about|try (?:to|and)|help me(?: to)?|i need help|how about(?: you| we)?',
].join('|');
const REQUEST_SUFFIX =
  'please|now|right now|right away|for me|thanks|thank you|sunny|dear|quickly|quick|again';

/** Matches one of `phrases` anywhere. */
export function matchAny(...phrases: string[]): RegExp {
  return new RegExp(`\\b(?:${phrases.join('|')})\\b`);
}

/** Matches one of `phrases` at the start of a request, after any "could you please". */
export function matchRequest(...phrases: string[]): RegExp {
  return new RegExp(`^(?:(?:${REQUEST_PREFIX}) ){0,5}(?:${phrases.join('|')})\\b`);
}

/** Matches a request that consists of one of `phrases` and polite words only. */
export function matchWhole(...phrases: string[]): RegExp {
  return new RegExp(`${matchRequest(...phrases).source}(?: (?:${REQUEST_SUFFIX}))*$`);
}

/** Matches text in which every word or phrase comes from `vocabulary`. */
export function matchVocabulary(...vocabulary: string[]): RegExp {
  return new RegExp(`^(?:(?:${vocabulary.join('|')})(?: |$))+$`);
}

export const WEEKDAY = '(?:mon|tues|wednes|thurs|fri|satur|sun)days?';
export const MONTH =
  '(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept?(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const DAY_REFERENCE = `(?:today|tonight|tomorrow|yesterday|${WEEKDAY}|${MONTH} (?:the )?(?:\\d+\\w*|\\w+(?:st|nd|rd|th))|of ${MONTH}|\\d+\\w* ${MONTH}|the \\d+(?:st|nd|rd|th)|\\d+/\\d+|(?:this|next|the) (?:morning|afternoon|evening|day|week|weekend|month))`;
export const DURATION =
  '(?:[\\d.]+|an?|half|couple|few)(?: of| an?| more)* (?:hours?|hrs?|minutes?|mins?|seconds?|secs?)';

/** A request for instructions or facts about a thing, which is not a request to use it. */
export const HOW_TO_QUESTION = matchAny(
  'how (?:do|can|would|should|does) (?:i|you|1|an?)',
  'how to',
  'who (?:invented|made|wrote|created)',
  'where (?:can|do|should) i',
  'what is the best',
);
