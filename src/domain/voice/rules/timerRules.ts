import type { IntentRule } from '../intents';
import { DURATION, FACT_QUESTION, HOW_TO_QUESTION, matchAny, matchWhole } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const TIMER = matchAny(
  'timers?',
  'count(?:ing)? ?downs?',
  'you time (?:something|me|this|that|it)',
);
const TIMER_WORDS = toWordSet(`
  hour hours hr hrs minute minutes min mins seconds sec secs half quarter quarters couple few more
  alert alerted notify notified warn wake ping buzz beep ring chime ding make shout holler nudge
  heads goes sound signal set start starting begin put count counting keep track time timed timing
  clock stopwatch once passed passes elapsed gone done noise bell measure counted stop
`);

export const TIMER_RULES: readonly IntentRule[] = [
  {
    name: 'cancel a timer',
    intent: 'cancel_timer',
    required: [
      matchAny(
        '(?:cancel|stop|delete|remove|clear|end|forget|dismiss|silence|turn off|shut off|never mind|get rid of|do not need) (?:\\w+ ){0,4}(?:timers?|count ?down|alarms?)',
        '(?:turn|shut|switch) (?:\\w+ ){0,3}(?:timers?|alarms?) off',
      ),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('(?:car|smoke|fire|house|security) alarm|alarm system')],
  },
  {
    name: 'time left on a timer',
    intent: 'get_timer',
    required: [
      TIMER,
      matchAny(
        'how (?:much|long|many|is)|left|remaining|check|status|still|yet',
        '^(?:is (?:my|the|there)|are|do i have|did i|when (?:will|does|is)|what|which)',
      ),
    ],
    excluded: [
      HOW_TO_QUESTION,
      matchAny(
        '(?:set|start|make|create) (?:up )?an? (?:\\w+ ){0,2}timer(?! yet| already)|set timer',
        '(?:what|how) about|you (?:can|could|able)',
        '(?:i|still) (?:need|want|would like)(?: is)? an?|^(?:please )?(?:set|start)',
        'timer (?:for )?\\d+ \\w+ (?:to|so)',
      ),
    ],
  },
  {
    name: 'time left, with no object',
    intent: 'get_timer',
    required: [
      matchWhole(
        'how (?:much (?:time|longer)|long|many minutes)(?: is| are| do i have)? (?:left|remaining|to go)',
        'how much longer',
      ),
    ],
  },
  {
    name: 'timer by name',
    intent: 'set_timer',
    required: [TIMER],
    excluded: [HOW_TO_QUESTION, matchAny('(?:old|first|part|full) timers?', 'buy|order|play|^who')],
  },
  {
    name: 'timer with no duration',
    intent: 'set_timer',
    required: [
      matchWhole(
        '(?:something|this) timed',
        'how (?:do i|can i|to) (?:set|start)(?: up)? (?:a|the) timer',
        '(?:time|start timing) (?:me|something|(?:my|the|this|these)(?: \\w+){0,2})',
      ),
    ],
  },
  {
    name: 'alarm',
    intent: 'set_timer',
    required: [
      matchAny('alarms?'),
      matchAny(
        DURATION,
        'alarm (?:for|at|in) (?:\\d+|noon)',
        'set (?:up |me )?(?:an|the|my) alarm$',
      ),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('remind me to')],
  },
  {
    name: 'duration with a verb of timing',
    intent: 'set_timer',
    required: [
      matchAny(DURATION, 'wake me(?: up)? (?:at|in)'),
      matchAny(
        'let me know|know (?:when|in|after|once)|told|(?:tell|remind|give|get|stop|call) me',
        '(?:alert|notif|warn|wak|woke|rouse|ping|buzz|beep|ring|chime)\\w*',
        'ding|shout|holler|nudge|heads up|go(?:es)? off|sound|noise|signal|measure|say (?:stop|so)',
        'bell|tick down|cut me off|put|set|starting|start|begin',
        'count\\w*|track|tim(?:e|ed|ing)|clock|stopwatch',
      ),
      matchTopic(TIMER_WORDS, { maxUnknownWordCount: 2 }),
    ],
    excluded: [
      FACT_QUESTION,
      matchAny(
        'every \\d+ (?:hours|hrs)|workout|video|podcast|meditation|walk|recipes?|meals?|ago|what',
        'how (?:many|much|long)',
        '(?:minutes?|hours?|me|know) (?:to|that|about) (?!\\d|go off|ring)\\w+',
        '(?:minutes?|hours?) (?:before|ahead of|prior to)',
        'an? \\d+ (?:minute|hour) (?!count|warning|alert|nap|break|remind|heads|stopwatch|clock)\\w+',
        '(?:give me|just|wait|hold on) a (?:minute|second|sec)$',
      ),
    ],
  },
];
