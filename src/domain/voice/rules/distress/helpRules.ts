import type { IntentRule } from '../../intents';
import { matchAny, matchEither, matchRequest, matchWhole } from '../../patterns';
import { matchTopic, toWordSet } from '../../vocabulary';
import { matchReport } from './matchReport';
import { WIDE_GAP } from './terms';

const HELP_WORDS = toWordSet(`
  emergency sos somebody someone anybody anyone god gods goodness lord jesus heaven sake send fetch
  call come hurry away fast medical urgent urgently immediately assistance bad badly real bathroom
  bedroom kitchen nurse
`);
const EMERGENCY_NUMBER = '911|9 1 1|9 11|999|9 9 9|112';

export const HELP_RULES: readonly IntentRule[] = [
  {
    name: 'help with no task',
    intent: 'request_help',
    required: [
      matchAny(
        'help|emergency|sos|need assistance|come quick(?:ly)?',
        '(?:send|get|fetch|need) (?:someone|somebody)(?! to)|(?:someone|somebody) come|come (?:someone|somebody)',
      ),
      matchTopic(HELP_WORDS),
    ],
    excluded: [
      matchAny(
        'help (?:me |us )?(?:with|to|find|get(?! up)|remember|check|see|read|tell|know|look|list|you|not|forget)',
        '(?:can|could|may) i help|(?:what|how) (?:\\w+ )?(?:can|could|do|is)|thanks?|appreciate|no help|not (?:need|want|an)',
        '(?:a|of|some) help$(?<!(?:need|want|get|send|like|have) some help)|that (?:will|would|did|does)',
        '(?:cannot|could not) help (?:it|that|myself)|(?:that|the) show|comes to help',
      ),
    ],
  },
  {
    name: 'emergency services',
    intent: 'request_help',
    required: [
      matchReport(
        `(?:call|calling|dial|phone|ring|get|fetch|need|send|contact|want)(?: me| for| to)?(?: an?| the)? (?:${EMERGENCY_NUMBER}|ambulance|paramedics?|emts?|police|cops|sheriff|rescue squad|fire ?(?:department|brigade|truck|men)|emergency(?! (?:kit|fund|contact)\\b)|poison control)`,
        '(?:call|send|get) for help|(?:this|it) is an emergency|i have an emergency(?! (?:kit|fund|contact)\\b)',
        '(?:need|get|fetch|send|send for)(?: me)? (?:a |the )?(?:doctor|nurse|medic)(?: right)?(?: now| away| quick(?:ly)?| fast| please|$)',
        '(?:(?:take|get) me to|need to (?:go|get) to|need) (?:the |a )?(?:hospital|emergency room|er)(?: right)?(?: now| away| quick(?:ly)?| fast| please|$)',
        `^(?:${EMERGENCY_NUMBER}|ambulance|police)(?: (?:please|now|quick|hurry))*$`,
      ),
    ],
    excluded: [matchRequest('when (?:should|do)|how|why(?! do not)|what (?:is|happens|number)')],
  },
  {
    name: 'help with a complaint',
    intent: 'request_help',
    required: [
      matchEither(
        matchAny(
          '^(?:oh |please )*help(?: me| please| help)* (?:i(?! need (?:to|an?)| want)|there is|someone|somebody)',
          'help (?:me |please )*(?:i am (?:so |very )?(?:scared|frightened|afraid|lost|sick|ill|in pain|stuck$)|i (?:hurt|feel (?:sick|ill|awful|terrible)|do not feel (?:well|good|right))|it hurts|my \\w+ hurts)',
          `(?:i am (?:so |very |real )?(?:lost|scared|frightened|stuck|sick|ill)|get (?:away from|off) me)${WIDE_GAP} (?:help(?: me)?|need (?:someone|somebody))$`,
          'i am (?:in (?:\\w+ )?(?:danger|trouble)|not safe)(?: here| please| help)*$',
        ),
        matchWhole('save me'),
      ),
    ],
  },
];
