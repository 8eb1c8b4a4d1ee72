import type { Intent, IntentRule } from './intents';
import { normalizeUtterance } from './normalizeUtterance';
import { ACTIVITY_RULES } from './rules/activityRules';
import { CALL_RULES } from './rules/callRules';
import { DISTRESS_RULES } from './rules/distressRules';
import { FREE_TEXT_RULES } from './rules/freeTextRules';
import { INFORMATION_RULES } from './rules/informationRules';
import { MEDIA_RULES } from './rules/mediaRules';
import { MEDICATION_FALLBACK_RULES, MEDICATION_RULES } from './rules/medicationRules';
import { REMINDER_RULES } from './rules/reminderRules';
import { TIMER_RULES } from './rules/timerRules';

/** In order of priority: the first rule that matches decides the intent. */
export const INTENT_RULES: readonly IntentRule[] = [
  ...DISTRESS_RULES,
  ...FREE_TEXT_RULES,
  ...MEDICATION_RULES,
  ...TIMER_RULES,
  ...REMINDER_RULES,
  ...ACTIVITY_RULES,
  ...INFORMATION_RULES,
  ...CALL_RULES,
  ...MEDIA_RULES,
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
