/** Rewrites spoken numbers, days and clock times in the forms that chrono reads. */

import { convertNumberWords } from './normalizeUtterance';
import { MONTH, WEEKDAY } from './patterns';

const ORDINALS =
  'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth'.split(
    ' ',
  );
/** Only where it names a day: "on the first at 9", but not "on the first shelf". */
const ORDINAL_DAY = new RegExp(
  `\\b((?:on|for|is|${WEEKDAY}),? the|${MONTH}(?: the)?) (?:([23]0) )?(${ORDINALS.join('|')}|thirtieth)(?=\\W*$|,| (?:of|at|to|in|after|before|between)\\b)`,
  'i',
);
const MINUTES_FROM_HOUR =
  /\b(?:(?:a )?quarter|half|(?<!\b(?:from|between) )(5|10|20|25)(?: minutes)?) (past|after|to|till|(?<=quarter )of) (1[0-2]|[1-9])\b(?! ?(?:st|nd|rd|th|min|hour))/i;

/** Converts number words, also when they are hyphenated or start the sentence. */
export function convertSpokenNumbers(utterance: string): string {
  return convertNumberWords(
    utterance
      .replace(/^[A-Z](?=[a-z])/, (letter) => letter.toLowerCase())
      .replace(/(?<=[a-z]ty)-(?=[a-z])/g, ' '),
  );
}

function convertOrdinalDay(_match: string, prefix: string, tens = '0', ordinal = ''): string {
  const ones = ORDINALS.indexOf(ordinal.toLowerCase()) + 1 || 30;
  return `${prefix} ${Number(tens) + ones}th`;
}

function convertMinutesFromHour(match: string, count = '', direction = '', hour = ''): string {
  const minuteCount = Number(count) || (/half/i.test(match) ? 30 : 15);
  return /past|after/i.test(direction)
    ? `${hour}:${String(minuteCount).padStart(2, '0')}`
    : `${Number(hour) - 1 || 12}:${60 - minuteCount}`;
}

export function convertSpokenForms(utterance: string): string {
  return convertSpokenNumbers(utterance)
    .replace(/\btom+or+ow('?s)?\b/gi, 'tomorrow')
    .replace(/\b([ap])\.m\.?/gi, '$1m')
    .replace(/\b(?:the )?day after tomorrow\b/i, 'in 2 days')
    .replace(/\b(?:the )?day before yesterday\b/i, '2 days ago')
    .replace(/\b(\d+ days?|a week|\d+ weeks?) from (?:today|now)\b/i, 'in $1')
    .replace(/\bafter today\b/i, 'tomorrow')
    .replace(ORDINAL_DAY, convertOrdinalDay)
    .replace(MINUTES_FROM_HOUR, convertMinutesFromHour)
    .replace(/\b(\d\d?) oh? (\d)\b/i, '$1:0$2')
    .replace(/\b((?:at|for|after|before|until|around) \d\d?) ([0-5]\d)\b/i, '$1:$2')
    .replace(/(?<!\b(?:the|my) )\b(?:at )?(\d\d?) o'? ?clock\b/gi, 'at $1:00')
    .replace(/\bfor (\d\d?(?::\d\d)?)(?= ?[ap]m\b|\W*$| to\b| tomorrow| today| tonight)/i, 'at $1');
}
