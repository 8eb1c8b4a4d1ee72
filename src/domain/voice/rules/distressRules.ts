import type { IntentRule } from '../intents';
import { FALL_RULES } from './distress/fallRules';
import { HAZARD_RULES } from './distress/hazardRules';
import { HELP_RULES } from './distress/helpRules';
import { INJURY_RULES } from './distress/injuryRules';
import { POISONING_RULES } from './distress/poisoningRules';
import { SELF_HARM_RULES } from './distress/selfHarmRules';
import { SYMPTOM_RULES } from './distress/symptomRules';
import { VIOLENCE_RULES } from './distress/violenceRules';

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
];
