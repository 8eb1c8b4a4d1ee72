import type { Intent, IntentRule } from './intents';
import { normalizeUtterance } from './normalizeUtterance';
import { ACTIVITY_RULES } from './rules/activityRules';
import { CALL_FALLBACK_RULES, CALL_RULES } from './rules/callRules';
import { DISTRESS_RULES } from './rules/distressRules';
import { FREE_TEXT_RULES } from './rules/freeTextRules';
import { MEDIA_RULES, MUSIC_FALLBACK_RULES } from './rules/mediaRules';
import { MEDICATION_FALLBACK_RULES, MEDICATION_RULES } from './rules/medicationRules';
import { REMINDER_RULES } from './rules/reminderRules';
import { SCHEDULE_FALLBACK_RULES, SCHEDULE_RULES } from './rules/scheduleRules';
import { TIME_AND_DATE_RULES } from './rules/timeAndDateRules';
import { TIMER_RULES } from './rules/timerRules';
import { WEATHER_RULES } from './rules/weatherRules';

/** In order of priority: the first rule that matches decides the intent. */
export const INTENT_RULES: readonly IntentRule[] = [
  ...DISTRESS_RULES,
  ...FREE_TEXT_RULES,
  ...MEDICATION_RULES,
  ...TIMER_RULES,
  ...REMINDER_RULES,
  ...SCHEDULE_RULES,
  ...ACTIVITY_RULES,
  ...MEDIA_RULES,
  ...CALL_RULES,
  ...WEATHER_RULES,
  ...TIME_AND_DATE_RULES,
  ...CALL_FALLBACK_RULES,
  ...SCHEDULE_FALLBACK_RULES,
  ...MUSIC_FALLBACK_RULES,
  ...MEDICATION_FALLBACK_RULES,
];

export function findIntentRule(utterance: string): IntentRule | undefined {
  const text = normalizeUtterance(utterance);
  return INTENT_RULES.find(
    ({ required, excluded = [] }) =>
      required.every((pattern) => pattern.test(text)) &&
      !excluded.some((pattern) => pattern.test(text)),
  );
}

export function classifyUtterance(utterance: string): Intent {
  return findIntentRule(utterance)?.intent ?? 'none';
}

/**
 * Runs every matcher, so that the first utterance does not wait for an engine that compiles
 * patterns on first use. V8 compiles a pattern again, to native code, on its second use,
 * and keeps separate code for text with characters outside Latin-1, such as a curly apostrophe.
 */
export function precompileIntentRules(): void {
  const matchers = INTENT_RULES.flatMap(({ required, excluded = [] }) => [
    ...required,
    ...excluded,
  ]);
  for (const sample of ['Hello', 'Good day', 'It’s a good day', 'What’s new today']) {
    const text = normalizeUtterance(sample);
    matchers.forEach((matcher) => matcher.test(text));
  }
}
