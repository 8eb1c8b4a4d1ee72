import type { IntentRule } from '../intents';
import { DAY_REFERENCE, HOW_TO_QUESTION, matchAny, matchRequest, matchWhole } from '../patterns';

const CREATION_VERB = '(?:set|make|create|add|put|schedule|start|save|setup|open up|write)';
const SCHEDULE_CHANGE = matchRequest(
  'cancel|delete|remove|clear|erase|change|move|reschedule|postpone|turn off|stop|get rid of',
);
const SCHEDULE_ITEM =
  '(?:appointments?|meetings?|events?|plans|planned|scheduled|booked|lined up|going on|coming up|to do)';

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
        '(?:what|which|anything|did i|was there|is there|things|items)\\b.*\\b(?:remind(?:ed)?|(?:to|me|should) (?:not )?(?:remember|forget))',
        'remind me (?:of |about )?(?:what i(?! said)|the things|my (?:schedule|plans|appointments|tasks))',
      ),
    ],
    excluded: [
      matchRequest(`${CREATION_VERB}|remind me (?:to|that|at|in)|a reminder`),
      matchAny('do you want'),
      matchAny('reminds? (?:you|me) of (?:an?|my)', 'best way|how to'),
    ],
  },
  {
    name: 'remind me',
    intent: 'create_reminder',
    required: [
      matchAny(
        'reminder',
        'remind (?:me|myself|us|to)',
        '(?:be|get) reminded',
        `${CREATION_VERB} (?:\\w+ )?reminders`,
        '^remind',
        'needs? reminding',
      ),
    ],
    excluded: [
      matchAny(
        'remind me (?:again )?(?:what|who|how|where|why|which)',
        'remind me (?:of )?(?:the|today) (?:date|time|day)$',
        'you remind me of (?:an?|my)$',
        '^you remind me of',
        'thanks? (?:you )?for',
      ),
    ],
  },
  {
    name: 'do not let me forget',
    intent: 'create_reminder',
    required: [
      matchAny(
        '(?:not|never) (?:let me|want to|allow me to) forget',
        '(?:so|sure)(?: that)? i (?:do not forget|will not forget|remember)',
        '(?:help me|i (?:need|have|want) to|i must) remember (?:to|that|about|something)',
        '^(?:please )?(?:remember|do not forget) to',
        'i (?:cannot|must not) forget to',
        '(?:keep|stop) me from forgetting',
        'remember (?:something|this) for me',
      ),
    ],
  },
  {
    name: 'notification about a task',
    intent: 'create_reminder',
    required: [
      matchRequest(
        `(?:tell|notify|alert|prompt|nudge) me (?:(?:later|again|at \\S+(?: [ap]m)?|in \\d+ \\w+|on|${DAY_REFERENCE}) )*to`,
        '(?:be|get) (?:notified|alerted|told|prompted) (?:to|about|later)',
        `${CREATION_VERB}(?: up| me)? an? (?:alert|notification|alarm|note) (?:to|for me to|for my|that|about)`,
        '(?:notify|alert) me (?:at \\S+ (?:[ap]m )?)?(?:about|of) (?!any|all|new|breaking)',
        '(?:add|put) .+ (?:to|on|in) my (?:calendar|schedule)',
      ),
    ],
  },
  {
    name: 'calendar by name',
    intent: 'get_schedule',
    required: [
      matchAny(
        `(?:my|${DAY_REFERENCE}) (?:daily |whole |full |next |upcoming |first )?(?:calendars?|schedule|agenda|itinerary|planner|diary|docket|plans|appointments?|meetings?|events?|activities|to do list)`,
        '(?:on|in|check|read|show|open|me) the (?:calendar|schedule|agenda|docket)(?! (?:of|for the (?!day|week|\\d)))',
        `(?:calendars?|^schedule|the schedule|agenda|the plan|the books|the rundown) (?:\\w+ ){0,3}${DAY_REFERENCE}`,
        `${DAY_REFERENCE} on (?:the )?calendar`,
        'calendar (?:events?|entries|items)',
        '^(?:(?:check|read|show|open) )?(?:calendar|schedule|agenda)$',
      ),
    ],
    excluded: [
      SCHEDULE_CHANGE,
      HOW_TO_QUESTION,
      matchRequest('add|put|sync|share|print|send'),
      matchAny('(?:what is the|today) date', 'sync\\w*'),
    ],
  },
  {
    name: 'whether anything is planned',
    intent: 'get_schedule',
    required: [
      matchAny(
        `(?:do i have|have i(?: got)?|did i|i have|i have got|am i) (?:\\w+ ){0,3}${SCHEDULE_ITEM}(?: (?:\\w+ ){0,4}${DAY_REFERENCE}| next| later|$)`,
        `(?:what|which|any|many) (?:\\w+ )?(?:appointments?|meetings?|events?|plans|tasks) (?:do i|have i|am i|i have|(?:are |is |there |scheduled |planned |set |for |on )*${DAY_REFERENCE}$)`,
        `(?:what|anything|something)(?: \\w+){0,2} (?:planned|scheduled) (?:\\w+ ){0,3}${DAY_REFERENCE}`,
        `(?:are there|is there an?|show|tell|give|read|list|check|find|get|pull)(?: me| up| out| about| the| all| of| upcoming)* (?:appointments?|meetings?|events?|plans|tasks) (?:set |scheduled |planned |for |on |me |i have )*${DAY_REFERENCE}`,
        'am i (?:free|busy|available|booked|doing (?:anything|something))',
        `(?:what i (?:have|am doing|have to do|need to do)|anything important|for me to do|need to be anywhere) (?:on |for )?${DAY_REFERENCE}`,
        'what (?:appointments|meetings|events) are (?:scheduled|planned|coming up)$',
        'when is my (?:\\w+ ){1,2}appointment',
      ),
    ],
    excluded: [matchAny('(?:do|have|are) you (?:have|got|doing)'), matchAny('^i have')],
  },
  {
    name: 'what happens on a day',
    intent: 'get_schedule',
    required: [
      matchWhole(
        `(?:tell me )?(?:what|anything)(?: is| do| am| have| will)?(?: i)?(?: be| have| got| need| supposed| to| do| doing| happening| going| on| up| coming| in store| tap| deck| else| for| me)+(?: next| this)? ${DAY_REFERENCE}(?: \\w+){0,2}`,
        `do i have (?:anything|something)(?: on| for| next| this)* ${DAY_REFERENCE}(?: \\w+){0,2}`,
        `(?:what|how) (?:does|is) (?:my (?:day|week|morning|afternoon|evening))(?: look| looking)?(?: like)?(?: ${DAY_REFERENCE})?`,
        `(?:what|how) (?:does|is) ${DAY_REFERENCE} (?:look|looking)(?: like)?(?: for me)?`,
        'what is (?:next|coming up)',
      ),
    ],
    excluded: [matchAny('what is up')],
  },
];
