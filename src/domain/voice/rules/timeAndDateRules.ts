import type { IntentRule } from '../intents';
import { matchAny, MONTH, QUESTION_ABOUT_SUNNY, WEEKDAY } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

export const TIME_WORDS = toWordSet(`
  time hour clock watch your early late local lost track way update real accurate official zone
  timezone standard daylight mean eastern central mountain pacific atlantic greenwich east west
  coast est edt cst cdt mst mdt pst pdt bst gmt utc they where live lives difference past almost
  much clocks reading gotten close gone rn hours minute minutes many make doing
`);
const DATE_WORDS = toWordSet(`
  date dates weekday years calendar full name called number numeric numerical complete write
  including fall falls land time add pass passed fortnight couple few plus lost track make makes
`);

export const TIME_AND_DATE_RULES: readonly IntentRule[] = [
  {
    name: 'time by phrase',
    intent: 'get_time',
    required: [
      matchAny(
        'time (?:is it|it is)(?! (?:best|safe|ok|okay|on(?! the| your)|going|showing|starting))',
        '(?:current|present|exact|local) time(?! (?:of|signature|record|limit))',
        '(?:what is|me|know|have|got|say|for) the time(?: right now| now| please| in| out loud|$)',
        'what hour is it|the (?:correct|right) time(?! (?:to (?!set)|for))',
        'what (?:would|will|might) the time be in|what is it in (?:\\w+ ){1,3}time(?:zone)?',
      ),
    ],
  },
  {
    name: 'time as the only topic',
    intent: 'get_time',
    required: [
      matchAny(
        '(?:the|what|which|tell|your|my(?= clock)|current|correct|right|^) ?(?:time|hour|clocks?|oclock)',
        '(?:what is|tell(?:ing)? me|read me|know|check|say|display|announce|find|get|look up) (?:time|hour|clock)',
        '(?:me|need|want|have|give|about) time (?:in|for)|(?:does|on) clock|it oclock',
        'time (?:now|right now|please|check)|how (?:late|early)|a time reading|watch say',
        'track of time',
        'what is (?:gmt|utc)(?: right)? now',
        'is it (?:(?:past |after |almost |nearly )?\\d+(?: oclock| am| pm| yet| already|$)|(?:past )?(?:noon|midnight)|late|early|\\w+ or (?:evening|night|afternoon|pm))',
      ),
      matchTopic(TIME_WORDS, { allowsLocation: true }),
    ],
    excluded: [
      matchAny(
        'time (?:(?:do|should|can|will|am) (?:i|we)(?! have$)|does it(?! say)|did|was|to|out(?! for| loud)|off|is (?:up|my|our))',
        '^(?:it is )?time for|all the time|thanks? (?:you )?for',
        'timezone (?:is|am|are)',
        'you (?:get up|go)|what time of day (?:for|to)',
      ),
    ],
  },
  {
    name: 'time of a named location',
    intent: 'get_time',
    required: [
      matchAny(
        '(?:what is|me|know|need|want)(?: the)?(?: current)? \\w+(?: \\w+)? time(?: now| right now)?$',
        '^\\w+(?: \\w+)? time (?:please|now|right now)$|^current \\w+(?: \\w+)? time$',
      ),
      matchTopic(TIME_WORDS, { maxUnknownWordCount: 2 }),
    ],
    excluded: [
      matchAny(
        '(?:your|my|best|(?:fast|slow|long|short|quick)est|average|\\w+ing|screen|prime|nap|bed|lunch|dinner|tea|good|free|some|more|any|a|next|last|this|wait|travel|cook|run|record|start|much|in|on|of|about)(?: \\w+)? time',
      ),
    ],
  },
  {
    name: 'date by phrase',
    intent: 'get_date',
    required: [
      matchAny(
        '(?:today|tomorrow|yesterday|current|present) (?:full |exact |calendar )?date',
        '(?:the|what|which) date (?:is |it |will |be |for |of |going to |would )*(?:today|tomorrow|yesterday|in \\d+ (?:days|weeks)|\\d+ (?:days|weeks))',
        '(?:what|which) (?:day|month|year) (?:of the (?:week|month|year) )?(?:is it|it is|is today|today is|is tomorrow|will it be|are we (?:on|in))',
        '(?:what is|me|know|have|need|for|with) the date(?: please| for (?:this|my)| now| in| i|$)',
        'what date is it|(?:day|month) (?:and (?:day|month|year)|month and year)|^day please$',
      ),
    ],
  },
  {
    name: 'date as the only topic',
    intent: 'get_date',
    required: [
      matchAny(
        'date',
        `are we in ${MONTH}|this day called`,
        '(?:what|which)(?: is| was| will be| will| would)?(?: the| current| today| tomorrow| number| calendar)* (?:day|month|year|weekday)',
        'tell me (?:day|month|year)',
        '(?:me|know|need|want|have|get|say) (?:the|today|tomorrow) (?:day|month|year)(?! off)',
        '(?:current|^today) (?:day|month|year)|^(?:the )?day today',
        'day of (?:the )?(?:week|month|year)',
        'name of (?:the day|today)',
        'what (?:is|was|will) (?:it )?(?:today|tomorrow|yesterday)(?! (?:like|look|looking|schedule|calendar|going to be like))',
        '(?:what|say) (?:today|tomorrow) (?:is|will be)',
        '(?:today|tomorrow) (?:is|will be) (?:the )?(?:what|which)',
        `is (?:it|today|tomorrow|this) (?:a |still )?(?:${WEEKDAY}|\\d+(?:st|nd|rd|th)|the (?:\\d+)?\\w*(?:st|nd|rd|th)|${MONTH}|the weekend|weekday)`,
        '(?:what|when) (?:is|will it be|would it be|will be) (?:in )?\\d+ (?:days|weeks)',
        '(?:days|weeks?) from (?:now|today|tomorrow) (?:is|will be|would be) (?:what|when)',
      ),
      matchTopic(DATE_WORDS),
    ],
    excluded: [
      QUESTION_ABOUT_SUNNY,
      matchAny('(?:a|my|to|first) date', 'date (?:me|you|night)', 'how (?:is|was)', 'my calendar'),
    ],
  },
];
