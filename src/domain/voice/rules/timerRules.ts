import type { IntentRule } from '../intents';
import { DURATION, HOW_TO_QUESTION, matchAny, matchRequest, matchWhole } from '../patterns';

const TIMER = matchAny('timers?', 'count(?:ing)? ?down');
const TIMER_OR_ALARM = matchAny(TIMER.source, 'alarms?');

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
    excluded: [HOW_TO_QUESTION, matchAny('(?:car|smoke|fire|house|security) alarm')],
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
        '(?:set|start|make|create) (?:up )?an? (?:\\w+ ){0,2}timer(?! yet| already)',
        '(?:what|how) about',
        '^set',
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
    excluded: [HOW_TO_QUESTION, matchAny('(?:old|first|part|full) timers?', 'buy|order|play')],
  },
  {
    name: 'alarm',
    intent: 'set_timer',
    required: [
      TIMER_OR_ALARM,
      matchAny(DURATION, 'alarm (?:for|at) (?:\\d+|noon)', 'set (?:up |me )?(?:an|the|my) alarm$'),
    ],
    excluded: [HOW_TO_QUESTION, matchAny('remind me to')],
  },
  {
    name: 'notification after a duration',
    intent: 'set_timer',
    required: [
      matchAny(
        `(?:let me know|(?:tell|alert|notify|remind|wake|warn|ping|buzz) me(?: up)?|beep|ring|buzz|chime|go off) (?:in|after|when|once) (?:it (?:is|has) been |about |exactly )?${DURATION}`,
        `(?:in|after|when) ${DURATION} (?:is up |are up |please )?(?:let me know|(?:tell|alert|notify|wake) me)`,
      ),
    ],
    excluded: [matchAny('(?:minutes?|hours?|me|know) (?:to|that|about) (?!\\d)\\w+')],
  },
  {
    name: 'measuring a duration',
    intent: 'set_timer',
    required: [
      matchAny(DURATION),
      matchRequest(
        `(?:set|start|begin|put|count|time|give me|track)(?: it| me| up| off| out| for| to| a| the| my| time| timing| counting| clock| stopwatch)* ${DURATION}`,
        'time (?:my|the|this)|keep time',
        `i need ${DURATION} timed`,
        `${DURATION} (?:on the clock|starting now|from now$)`,
      ),
    ],
    excluded: [matchAny('workout|video|podcast|meditation|walk|break|recipe')],
  },
];
