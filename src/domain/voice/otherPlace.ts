import { normalizeUtterance } from './normalizeUtterance';
import { DAY_REFERENCE, matchAny } from './patterns';

const NOT_A_PLACE = `(?:${DAY_REFERENCE}|the (?:forecast|moment|clock|rest|next|weather|time|temperature)|here|town|store|my|our|this|me|us|now|later|an?|\\d+\\w*|rain|snow|present|next|noon|night|fahrenheit|celsius|degrees|outside|going|walking)\\b`;
const NOT_A_NAME =
  '(?:the|today|tonight|tomorrow|current|local|exact|present|my|our|this|that|your|outside|\\w+day)\\b';

const OTHER_PLACE = matchAny(
  `(?:in|for|at|near) (?!${NOT_A_PLACE})\\w+`,
  'coast',
  '(?:[cempb][sd]t|gmt|utc|eastern|central|mountain|pacific|atlantic|greenwich|timezone)',
  `(?:what|how) is (?!${NOT_A_NAME})\\w+(?: \\w+)? (?:weather|time|forecast|temperature)`,
  `^is (?!it|there|${NOT_A_NAME})\\w+ (?:having|getting|experiencing)`,
);

/** Whether a question about the time or the weather names a place other than `homeCity`. */
export function mentionsOtherPlace(utterance: string, homeCity = ''): boolean {
  const city = normalizeUtterance(homeCity.split(',')[0] ?? '');
  const text = normalizeUtterance(utterance);
  return OTHER_PLACE.test(city ? text.replace(city, 'my town') : text);
}
