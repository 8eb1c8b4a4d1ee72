import { normalizeUtterance } from './normalizeUtterance';
import { matchAny } from './patterns';
import { TIME_WORDS } from './rules/timeAndDateRules';
import { WEATHER_WORDS } from './rules/weatherRules';
import { maskUnknownWords } from './vocabulary';

const LOCAL_WORDS = new Set([...TIME_WORDS, ...WEATHER_WORDS, 'date', 'calendar', 'store', 'full']);

/** Tested against masked text, in which "_" stands for a word that may be the name of a location. */
const OTHER_PLACE = matchAny(
  '(?:in|for|at|near|around)(?: the| my)?(?: east| west)? _',
  '_ (?:weather|time|date|forecast|temperatures?|temp|conditions)',
  '(?:^is|^will|^does) _|over there|where|they|coast|timezone',
  '[cempb][sd]t|gmt|utc|eastern|central|mountain|pacific|atlantic|greenwich',
);

/** Whether a question about the time, date or weather names a location other than `homeCity`. */
export function mentionsOtherPlace(utterance: string, homeCity = ''): boolean {
  const city = normalizeUtterance(homeCity.split(',')[0] ?? '');
  const text = normalizeUtterance(utterance);
  const localText = city ? text.replace(city, 'my town') : text;
  return OTHER_PLACE.test(maskUnknownWords(localText, LOCAL_WORDS));
}
