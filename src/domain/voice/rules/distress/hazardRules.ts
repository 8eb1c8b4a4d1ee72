import type { IntentRule } from '../../intents';
import { matchReport } from './matchReport';
import { GAP, ROOM, WIDE_GAP } from './terms';

const APPLIANCE =
  '(?:stove|oven|cooker|microwave|toaster|heater|dryer|outlet|socket|plug|cord|wires?|pan|pot)';
const FLAMMABLE = `(?:${ROOM}|${APPLIANCE}|something|curtains?|bed|blanket|couch|sofa|rug|towel|clothes|sleeve|hair|trash)`;

export const HAZARD_RULES: readonly IntentRule[] = [
  {
    name: 'fire',
    intent: 'request_help',
    required: [
      matchReport(
        '(?<!where (?:there is smoke )?)there is (?:a |some |black |thick )*(?:fire(?! (?:truck|engine|station|drill|in the (?:fireplace|grate))\\b)|smoke(?! (?:alarm|detector)\\b))',
        '(?<!you are |am )(?:on fire|afire|ablaze)|i am on fire(?! (?:with|today|tonight)\\b)|(?:caught|catching|catched) (?:on )?(?:fire|alight|light)|in flames',
        `${FLAMMABLE}(?: (?:is|are|was|all|has|started))* (?:burning|alight|fire$)|${APPLIANCE}${GAP} (?:sparking|smoking)`,
        `(?:flames?|smoke|sparks)${GAP} (?:coming|pouring|shooting|everywhere|all (?:over|through))|(?:full of|filling (?:up )?with|lots? of|so much) smoke`,
        `(?:smell|see|smells (?:like|of)) (?:something )?(?:smoke|burning|flames)|^(?:oh |big )?(?:fire|smoke)(?: fire)*(?:$| in (?:the |my )?${ROOM})`,
        `(?:smoke|fire) (?:alarm|detector)${GAP} (?:going|went off|beeping|ringing|sounding|screaming)`,
      ),
    ],
  },
  {
    name: 'gas',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:smells?|smelling|stinks?|reeks?)(?: (?:of|like|the|some))* gas|gas(?: is)? (?:leak\\w*|smell|hissing|escaping)|left the gas on`,
        `(?:carbon monoxide|co|gas) (?:\\w+ ){1,3}(?:going off|went off|beeping|ringing|sounding)|rotten eggs?${WIDE_GAP} (?:${APPLIANCE}|furnace|hissing)`,
      ),
    ],
  },
];
