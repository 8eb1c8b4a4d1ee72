import type { IntentRule, Matcher } from '../intents';
import { FALL_RULES } from './distress/fallRules';
import { HAZARD_RULES } from './distress/hazardRules';
import { HELP_RULES } from './distress/helpRules';
import { INJURY_RULES } from './distress/injuryRules';
import { POISONING_RULES } from './distress/poisoningRules';
import { SELF_HARM_RULES } from './distress/selfHarmRules';
import { SYMPTOM_RULES } from './distress/symptomRules';
import { VIOLENCE_RULES } from './distress/violenceRules';

const FORM_OF_ADDRESS =
  /^(?:(?:oh|hey|s[uo]nny|dear) ){1,3}|(?: (?:hey|s[uo]nny|dear|please)){1,3}$/g;

/** Lets a pattern that is anchored to the start or end match "I can't move, Sunny". */
function ignoreFormOfAddress(matcher: Matcher): Matcher {
  return { test: (text) => matcher.test(text.replace(FORM_OF_ADDRESS, '')) };
}

/** A doubtful wording starts Help, because its countdown can be canceled. */
export const DISTRESS_RULES: readonly IntentRule[] = [
  ...FALL_RULES,
  ...SYMPTOM_RULES,
  ...INJURY_RULES,
  ...SELF_HARM_RULES,
  ...POISONING_RULES,
  ...HAZARD_RULES,
  ...VIOLENCE_RULES,
  ...HELP_RULES,
].map((rule) => ({ ...rule, required: rule.required.map(ignoreFormOfAddress) }));
