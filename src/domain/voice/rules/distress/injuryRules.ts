import type { IntentRule } from '../../intents';
import { matchReport } from './matchReport';
import { BODY_PART, CANNOT, GAP, PERSON, POSSESSIVE, WIDE_GAP, WILL_NOT } from './terms';

const BLOOD = 'blood(?! (?:pressure|sugar|tests?|work|type|thinners?|drawn|oranges?)\\b)';
const OWN_BODY_PART = `${POSSESSIVE} (?:\\w+ )?${BODY_PART}(?! (?:door|nails?|porch|yard)\\b)`;

export const INJURY_RULES: readonly IntentRule[] = [
  {
    name: 'bleeding',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:(?:${PERSON}|${BODY_PART}|it|cut|wound)${GAP} |^)(?:bleeding|bleed$|hemorrhaging)(?! (?:hearts?|me dry|money)\\b)`,
        `(?:${WILL_NOT}|${CANNOT}) (?:stop|quit) (?:the )?(?:bleeding|blood)|(?:bleeding|${BLOOD}) ${WILL_NOT} stop\\w*`,
        `${BLOOD}${GAP} (?:everywhere|all over|coming|pouring|running|gushing|spurting|dripping)`,
        `(?:(?:lot|lots|loads|full|pool) of|so much|covered in|losing|(?:coughing|throwing|vomiting|spitting|passing|peeing|coughed|threw)(?: up)?) ${BLOOD}`,
      ),
    ],
  },
  {
    name: 'injury',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:(?:i|he|she) (?:am|is|got)|^me)(?: (?:badly|really|real|bad))? (?:hurt|injured)(?! (?:that|by|my feelings)\\b)`,
        `(?:hurt|cut|sliced|gashed|stabbed|burned|burnt|scalded|crushed|twisted) (?:myself(?! (?:an?|some|another)\\b)|${OWN_BODY_PART})(?<!twisted my arm)`,
        `(?:hit|banged|bumped|bashed|cracked|knocked|smacked|whacked|split) (?:${POSSESSIVE} )?head`,
        `(?:broke|broken|busted|fractured|dislocated|snapped) (?:${OWN_BODY_PART}|an? (?:bone|hip|rib))|think i (?:have )?broken? something$`,
        `${OWN_BODY_PART}${GAP} (?:broken?$|broken|busted|snapped)|bone (?:is )?sticking out`,
        `(?:boiling|scalding)${GAP} (?:on|over|down) (?:me|my|myself)|electrocuted|electric shock`,
        '(?:bit|bitten|hit|run over) by an? (?:\\w+ )?(?:snake|rattlesnake|dog|car|truck)|(?:dog|snake) (?:is |just )?(?:bit|biting|attack\\w+) me',
      ),
    ],
  },
  {
    name: 'severe pain or illness',
    intent: 'request_help',
    required: [
      matchReport(
        `${PERSON}${GAP} dying(?! (?:to|for|of|my|his|her|eggs|with laughter)\\b)|i am (?:going|about) to die(?: here| now|$)|i am drowning(?! in)`,
        '(?:so much|a lot of|terrible|severe|awful|horrible|unbearable|excruciating) pain(?! in the neck)|in agony',
        `(?:hurts?|hurting) (?:so|real|really|very|something) (?:bad|badly|awful|terrible)|(?:hurts?|pain)${WIDE_GAP} ${CANNOT} (?:stand|bear|take) it|${CANNOT} (?:stand|bear|take) the pain`,
        `${CANNOT} stop (?:throwing up|vomiting|being sick|shaking)|something (?:is )?(?:\\w+ )?wrong with me$`,
      ),
    ],
  },
];
