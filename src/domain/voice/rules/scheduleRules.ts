import type { IntentRule } from '../intents';
import {
  DAY_REFERENCE,
  HOW_TO_QUESTION,
  matchAny,
  matchEither,
  matchRequest,
  matchWhole,
  QUESTION_ABOUT_SUNNY,
} from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const CALENDAR = '(?:calendars?|schedules?|agenda|itinerary|planner|diary|docket|to do list)';
const ENTRY =
  '(?:appointments?|appts?|meetings?|events?|plans|planned|scheduled|booked|commitments?|engagements?|obligations?|tasks|errands|activities|lined up|slated|pencill?ed in)';
export const SCHEDULE_WORDS = toWordSet(`
  calendar calendars schedule schedules agenda itinerary planner diary docket appointment
  appointments appt appts meeting meetings event events plan plans planned scheduled booked book
  books commitment commitments engagement engagements obligation obligations task tasks errands
  activities lined listed marked written entered saved set put made added entry entries item items
  thing things stuff doing done happening happens busy free available open clear full empty due
  pending remaining left important else breakfast lunch dinner many much daily whole entire run
  review open retrieve recap overview hold holds store tap deck plate needs where somewhere anywhere
  anyone anybody who somebody someone visiting expected attend time date work slated penciled
  pencilled noted birthday anniversary lunchtime dinnertime midday supper glance walk catch blocked
  signed room early nothing packed tied spoken seeing lineup lowdown brief shaping program programme
  write wrote logged recorded arranged contain contains contents include includes occurring taking
  place christmas xmas eve easter thanksgiving halloween hanukkah passover new years valentine
  valentines st saint patrick patricks mother mothers father fathers veteran veterans president
  presidents labor memorial independence columbus election
`);
const NOT_A_LOOKUP = [
  HOW_TO_QUESTION,
  QUESTION_ABOUT_SUNNY,
  matchRequest(
    'cancel|delete|remove|clear|erase|change|move|reschedule|postpone|add|put(?! up)|sync|share my',
    'print|send|book|make|schedule (?:an?|my|me)',
  ),
];
const QUESTION = matchEither(
  matchRequest('do|did|have i|am|is|are|will|tell|show|read|list|check|give|run|go|look|see|pull'),
  matchAny('what|when|where|which|who|how|any|anything|if|whether'),
);

export const SCHEDULE_RULES: readonly IntentRule[] = [
  {
    name: 'own calendar',
    intent: 'get_schedule',
    required: [
      matchAny(
        `(?:my|${DAY_REFERENCE}) (?:\\w+ )?${CALENDAR}`,
        '^(?:(?:is|are) (?:my|there)|what(?! is the date| is tomorrow on)) .*on the (?:calendar|schedule|agenda)',
      ),
    ],
    excluded: [
      ...NOT_A_LOOKUP,
      matchAny(
        '^my calendar (?:has|is|was)|tomorrow on the calendar|(?:bus|train|tv|work ?out) schedule',
      ),
    ],
  },
  {
    name: 'own appointments',
    intent: 'get_schedule',
    required: [
      matchAny(
        `(?:i|my)(?: \\w+){0,4} ${ENTRY}`,
        `${ENTRY}(?: \\w+){0,2} (?:i|for me)`,
        'when (?:do|am) i see(?:ing)? (?:the|my)|(?:when|what time) is (?:my|the) \\w+ appointment',
        '(?:when|what time) is my (?:lunch|dinner|class|visit|checkup|haircut)',
        'do i have (?:an?|my) (?:class|visit|checkup|haircut)',
      ),
      QUESTION,
      matchTopic(SCHEDULE_WORDS, { maxUnknownWordCount: 2 }),
    ],
    excluded: [
      ...NOT_A_LOOKUP,
      matchAny('(?:phone|data|insurance|floor) plans|(?:can|should) i (?!expect)'),
    ],
  },
];

/** These follow the rules for the date and the weather, whose questions also name a day. */
export const SCHEDULE_FALLBACK_RULES: readonly IntentRule[] = [
  {
    name: 'schedule as the only topic',
    intent: 'get_schedule',
    required: [
      matchAny(CALENDAR, ENTRY, 'the plan|today program(?:me)?'),
      matchTopic(SCHEDULE_WORDS),
    ],
    excluded: [...NOT_A_LOOKUP, matchAny('current events|what is an?|^i (?:have|had|made)(?! to)')],
  },
  {
    name: 'question about a day',
    intent: 'get_schedule',
    required: [
      matchEither(
        matchAny(DAY_REFERENCE, 'my (?:day|week|weekend|morning|afternoon|evening)'),
        matchAny(
          'where am i supposed to be|am i (?:free|busy|available|tied up)',
          '(?:anybody|anyone) coming',
          'i (?:have|got) (?:going on|coming up|on$|to do$|(?:after|before) (?:breakfast|lunch|dinner|\\d))',
        ),
        matchWhole('what is (?:next|coming up)'),
      ),
      QUESTION,
      matchTopic(SCHEDULE_WORDS),
    ],
    excluded: [
      ...NOT_A_LOOKUP,
      matchAny(
        '(?:is it|it will) (?:going to )?(?:be )?like|is everything ok\\w*',
        'how (?:is it|is everything|are things|am i|do i|many days|was)|(?:see|help|with) you',
        'you (?:doing|up to|busy|free)|^what is (?:up|new|open|for|the time)',
        '(?:what|anything) (?:\\w+ ){0,3}for (?:breakfast|lunch|dinner)|when is',
        '(?:what|which) (?:day|date)',
      ),
    ],
  },
];
