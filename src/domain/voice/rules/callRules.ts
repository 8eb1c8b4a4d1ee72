import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, matchRequest } from '../patterns';

const NOT_A_PERSON = matchAny(
  'call (?:me(?! a doctor)|you|yourself|it|this|that|off|out|of duty|history|log|forwarding|waiting|in sick)',
  'phone (?:numbers? (?:for|of)|plans?|bills?|battery|case|settings|charger|is|was)',
  'call cent\\w+|phone repair|ring size|dial (?:down|back)|near me',
  'website|web page|article|taxi|cab|uber|lyft',
);

export const CALL_RULES: readonly IntentRule[] = [
  {
    name: 'call someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:video |use (?:my|the) phone to |get on the phone and )?(?:call|calling|phone|phoning|dial|dialing|redial|ring|telephone|facetime|skype)',
        'video chat',
      ),
    ],
    excluded: [NOT_A_PERSON],
  },
  {
    name: 'make a call',
    intent: 'start_call',
    required: [
      matchAny(
        '(?:make|making|place|placing|start|begin|initiate|get|put|set up|put me on|put in|put through|connect|need|want|like|have) (?:an?|the|my) (?:\\w+ )?call',
        '(?:give|giving) (?:\\w+ ){1,3}a (?:phone |quick |video )?(?:call|ring|buzz)',
        '(?:make|place|start) (?:phone )?call',
        '(?:call|phone|dial) (?:him|her)(?: for me| please| now)*$',
        '(?:needs?|has|have) to be (?:called|phoned|dialed)',
        '(?:need|want) (?:\\w+ ){1,2}(?:called|dialed)$',
        'a (?:phone )?call (?:to \\w+ )?(?:needs|must|has) ',
      ),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('give me a', '^(?:did|when|why|who|how much|what)')],
  },
  {
    name: 'reach someone',
    intent: 'start_call',
    required: [
      matchRequest(
        '(?:get|put|hit up|reach|try) (?:\\w+ ){1,3}on the (?:phone|line)',
        'get (?:me )?on the (?:phone|line) with',
        '(?:talk|speak) (?:to|with) (?:\\w+ ){1,3}(?:on|over|by) (?:the )?(?:phone|video)',
        '(?:talk|speak) (?:to|with) (?!you|me|sunny|someone|somebody|an? )(?:my )?\\w+(?: please| now)?$',
        '(?:connect me|put me through) (?:to|with) (?!the (?:internet|wifi)|wifi)',
        '(?:contact|reach) (?:\\w+ ){1,3}(?:by|on the|via) (?:tele)?phone',
        'get (?:a ?hold of|in (?:touch|contact) with) (?:my )?\\w+$',
      ),
    ],
  },
];
