import type { IntentRule } from '../../intents';
import { matchAny } from '../../patterns';
import { MEDICATION } from '../medicationVocabulary';
import { GAP } from './terms';

const INGESTED = '(?:took|taken|swallowed|ate|eaten|drank|drunk|drinked|injected)';
const POISON =
  '(?:bleach|poison(?:ous)?|toxic|detergent|cleaner|cleaning (?:stuff|fluid|liquid|\\w+s)|disinfectant|(?:weed|bug|rat) ?killer|antifreeze|ammonia|chemicals?|(?:furniture|nail) polish|paint thinner|laundry pod|battery|batteries)';

export const POISONING_RULES: readonly IntentRule[] = [
  {
    name: 'overdose or poisoning',
    intent: 'request_help',
    required: [
      matchAny(
        'over ?dos(?:e|ed|es|ing)|poisoned|double (?:dos(?:e|ed|age)|does)',
        '(?:took|taken|swallowed) too (?:many|much)(?! (?:time|photos|pictures|naps|trips|chances|on)\\b)',
        `(?:swallowed|drank|drunk|drinked|ate|eaten)${GAP} ${POISON}`,
        '(?:took|taken|swallowed) (?:the|a) (?:whole|entire) (?:bottle|box|packet|pack|lot)',
      ),
    ],
  },
  {
    name: 'medication taken in error',
    intent: 'request_help',
    required: [
      MEDICATION,
      matchAny(
        `(?:${INGESTED}|have had|gave|given) .{0,80}(?:twice|wrong|extra|too many|too much|whole bottle|at once|(?:2|3) (?:lots|sets|days)|(?:someone|somebody) else|my (?:husband|wife|roommate))`,
        `${INGESTED} (?:a |the )?(?:whole )?(?:handful|bunch|lot|lots|loads|bottle)(?! of (?:photos|pictures|water))|(?:swallowed|ate|eaten|drank) all`,
        'doubled (?:up )?(?:on )?my|by (?:mistake|accident)|mixed up my',
        `(?:accidentally|mistakenly) (?:${INGESTED}|gave)`,
        `(?:child|baby|toddler|kid|grandson|granddaughter) (?:\\w+ )?(?:${INGESTED}|got into)`,
        '(?:took|taken|swallowed) (?:all|\\d\\d+) (?:of )?(?:my |the )?(?:sleeping|pain)',
      ),
    ],
    excluded: [matchAny('(?:be|is|are) (?:taken|given)')],
  },
];
