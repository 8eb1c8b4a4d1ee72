import type { IntentRule } from '../intents';
import { DAY_REFERENCE, FACT_QUESTION, matchAny, matchRequest } from '../patterns';

const CREATION_VERB = '(?:set|make|create|add|put|schedule|start|save|setup|open up|write)';
const SCHEDULE_CHANGE = matchRequest(
  'cancel|delete|remove|clear|erase|change|move|reschedule|postpone|turn off|stop|get rid of',
);

export const REMINDER_RULES: readonly IntentRule[] = [
  {
    name: 'change a reminder',
    intent: 'change_reminder',
    required: [SCHEDULE_CHANGE, matchAny('reminders?', 'reminding')],
  },
  {
    name: 'question about reminders',
    intent: 'get_schedule',
    required: [
      matchAny(
        'reminders|reminder list',
        '(?:what|which|any|is there|are there|do i have|did i|have i|when is|read|check|show|list)\\b.*\\breminder',
        '(?:what|which|anything|did i|did you have|was there|is there|things|items)\\b.*\\b(?:remind(?:ed|ing)?|(?:to|me|should) (?:not )?(?:remember|forget))',
        'remind me (?:of |about )?(?:what i(?! said)|the things|my (?:schedule|plans(?! with| to)|appointments|tasks))',
        '(?:what|anything) (?:am i|i am|did i|have i|i have) (?:forgetting|forget$|forgotten)',
        'i (?:wanted|want|needed|need|meant) to recall',
      ),
    ],
    excluded: [
      matchRequest(`${CREATION_VERB}|remind me (?:to|that|at|in)|a reminder`),
      matchAny(
        'do you want|(?:could|can|would|to) remind me to',
        '(?:setting|making|creating|adding) an? reminder',
      ),
      matchAny('reminds? (?:you|me) of (?:an?|my)', 'best way|how to'),
    ],
  },
  {
    name: 'remind me',
    intent: 'create_reminder',
    required: [
      matchAny(
        'reminder',
        'remind(?:ing)? (?:me|myself|us|to)',
        '(?:be|am|get|need|needs|want|like|me) remind(?:ed|ing)',
        `${CREATION_VERB} (?:\\w+ )?reminders`,
        '(?:add|put) (?:.+ )?(?:to|on|in) (?:my|the) reminders',
        '^remind',
        '(?:jog|refresh) my memory(?! on| about the date)|note to self',
      ),
    ],
    excluded: [
      matchAny(
        'remind me (?:again )?(?:what|who|how|where|why|which)(?!.* (?:at \\d|when i|later))',
        'remind me (?:of )?(?:the |today )?(?:date|time|day)$',
        'you remind me of (?:an?|my)$',
        '^you remind me of|^why',
        'thanks? (?:you )?for',
      ),
    ],
  },
  {
    name: 'something to remember',
    intent: 'create_reminder',
    required: [
      matchAny(
        '(?:not|never|cannot)(?: to| let me| want to| allow me to)? forget|from forgetting',
        'hate to forget|not let (?:it|that|this) slip|(?:let me|allow me to) miss',
        '(?:so|sure|see to it)(?: that)? i remember',
        '^(?:please )?(?:make|be) sure (?:that )?i (?!am|have|can|do not)',
        '(?:me|to|must|should|help|please|you|^) ?remember(?:ing)? (?:to|that|about|something|my|the|this)',
        'help me (?:to )?remember$',
      ),
    ],
    excluded: [
      FACT_QUESTION,
      matchAny(
        'do you remember|will (?:never|not) forget (?:you|your|that|how|the day)',
        'trying to remember',
      ),
    ],
  },
  {
    name: 'notification about a task',
    intent: 'create_reminder',
    required: [
      matchAny(
        `(?:(?:tell|notify|alert|prompt|nudge|ping|warn|bug|nag|poke|prod|cue|yell at) me|let me know|heads up|nudge) (?:(?:later|again|morning|evening|night|every \\w+|at \\S+(?: [ap]m)?|in (?:\\d+|an?) \\w+|in|on|${DAY_REFERENCE}) )*to`,
        `(?:(?:notify|alert|nudge|ping|ask) me|an? (?:alert|notification)) (?:later|${DAY_REFERENCE}) about`,
        `(?:notify me|alert me|let me know|tell me) (?:at \\d\\S*(?: [ap]m)?|later|(?:on )?${DAY_REFERENCE}(?: morning| evening| night)?) that`,
        '(?:(?:notify|alert|warn|tell) me|let me know|heads up|notification|alert)(?: \\w+){0,3} (?:before|ahead of|prior to) (?:my|the) (?:\\w+ )?(?:meeting|appointment|event|class|party|visit|game|show|flight)',
        '(?:be|get) (?:notified|alerted|told|prompted) (?:at \\S+ (?:[ap]m )?)?(?:to|about|later)',
        '(?:keep|make|take|leave)(?: me)?(?: a)? note (?:to|that i|for me to)',
        `(?:${CREATION_VERB}|give|need|want)(?: up| me)? an? (?:alert|notification|alarm|memo|prompt|nudge) (?:to(?! go off| ring)|for (?:me to|my|the)|that|about)`,
        '(?:notify|alert) me (?:at \\S+ (?:[ap]m )?)?(?:about|of) (?!any|all|new|breaking)',
        '(?:nudge|bug|nag|poke|pester|keep after) me(?: \\w+){0,3} about',
        'a (?:poke|nudge|heads up)(?: \\w+)? (?:about|that)',
        '(?:add|put) .+ (?:to|on|in) my (?:calendar|schedule)',
      ),
    ],
    excluded: [FACT_QUESTION, matchAny('what did|if i')],
  },
];
