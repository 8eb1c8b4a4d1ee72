import { normalizeUtterance } from './normalizeUtterance';

const UNIT = '(?:hours?|hrs?|minutes?|mins?|seconds?|secs?|[hms])';
const SECONDS_BY_UNIT_INITIAL: Record<string, number> = { h: 3600, m: 60, s: 1 };

/** Rewrites fractions and articles, so that every duration is a sequence of `NUMBER UNIT`. */
function convertQuantities(text: string): string {
  return text
    .replace(/\bfor (?:to|too) (?=hours|minutes|seconds)/, 'for 2 ')
    .replace(/\bfor for (?=hours|minutes|seconds)/, 'for 4 ')
    .replace(/\b(\d+) and a quarter hours?\b/, '$1.25 hours')
    .replace(/\b(hours?) and a quarter\b/, '$1 15 minutes')
    .replace(/\b(?:3 quarters?|3\/4) (?:of )?(?:an )?hour\b/g, '45 minutes')
    .replace(/\b(?:a )?(?:quarter|1\/4) (?:of )?(?:an )?hour\b/g, '15 minutes')
    .replace(/\b(\d+) (?:and )?(?:a half|1\/2|1 half)\b/g, '$1.5')
    .replace(/\b(\d+) point (\d+)\b/g, '$1.$2')
    .replace(/\b(?:a |1 )?(?:half|1\/2) (?:of )?(?:an? )?(hour|minute)\b/g, '0.5 $1')
    .replace(/\b(?:a )?couple (?:of )?/g, '2 ')
    .replace(/\b(?:an?|another) (hour|minute)\b/g, '1 $1')
    .replace(new RegExp(`\\b(\\d+) (${UNIT}) and a half\\b`, 'g'), '$1.5 $2')
    .replace(/\b(\d+) (?:more|full|whole|extra)\b/g, '$1')
    .replace(/\b(\d+):(\d\d) minutes\b/, '$1 minutes $2 seconds')
    .replace(/\bthe next hour\b/, '1 hour')
    .replace(new RegExp(`\\b(hours?|hrs?) (?:and )?(\\d+)\\b(?! ${UNIT})`), '$1 $2 minutes')
    .replace(/\b(minutes?) (?:and )?([1-5]\d)$/, '$1 $2 seconds');
}

/** Returns the first duration in `utterance` in seconds, or null when it has none. */
export function parseDuration(utterance: string): number | null {
  const text = convertQuantities(normalizeUtterance(utterance));
  const component = `(\\d+(?:\\.\\d+)?) (${UNIT})\\b`;
  const phrase = new RegExp(`${component}(?: (?:and )?${component})*`).exec(text)?.[0] ?? '';
  const durationS = [...phrase.matchAll(new RegExp(component, 'g'))].reduce(
    (total, [, count, unit = '']) =>
      total + Number(count) * (SECONDS_BY_UNIT_INITIAL[unit.charAt(0)] ?? 0),
    0,
  );
  return Math.round(durationS) || null;
}
