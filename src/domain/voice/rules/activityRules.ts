import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, matchWhole } from '../patterns';

const REMARK_OR_REFUSAL = matchAny(
  '^(?:(?:that|it|you|he|she) (?:is|was|are|were)|is (?:this|that) a)(?!.*\\b(?:tell|another|time for))',
  '^(?:very |so |how |not |good |great |nice |bad |ha )+(?:funny|joke)$',
  'no more|stop|enough (?:jokes|of)|do not (?:want|like|tell)|thanks? (?:you )?for',
);

export const ACTIVITY_RULES: readonly IntentRule[] = [
  {
    name: 'joke by name',
    intent: 'tell_joke',
    required: [
      matchAny(
        'jokes?',
        'puns?',
        '1 liners?',
        'knock knock',
        'wisecracks?',
        'zingers?',
        'knee slappers?',
      ),
    ],
    excluded: [REMARK_OR_REFUSAL],
  },
  {
    name: 'something funny',
    intent: 'tell_joke',
    required: [
      matchAny(
        '(?:som\\w*thing|anything) (?:\\w+ ){0,4}(?:funny|hilarious|humorous|amusing|silly|witty|comical)',
        '(?:funny|funniest|hilarious|humorous|amusing) (?:things?|stuff|story|stories|facts?|1|about|anecdotes?)',
        '(?:make|makes|get|help) me (?:to )?(?:laugh|smile|giggle|chuckle)',
        '(?:need|use|want|like|for|me|have) (?:an?|to|some) (?:good |big |little )?(?:laughs?|chuckle|humor)',
        'crack me up|cheer me up|amuse me|humor me|be (?:funny|humorous)|(?:tell me a|know any) good (?:1|ones)$|something to laugh|share some humor|funny bone|(?:that|what) (?:is|are) funny(?: about|$)|me a funny$',
      ),
    ],
    excluded: [REMARK_OR_REFUSAL, matchAny('smells?|tastes?|feel|feels|watch')],
  },
  {
    name: 'trivia',
    intent: 'start_trivia',
    required: [
      matchAny(
        'trivia',
        'quiz me',
        '(?:a|the) quiz',
        matchWhole('play a game', 'ask me (?:a|some) questions?').source,
      ),
    ],
    excluded: [REMARK_OR_REFUSAL, HOW_TO_QUESTION],
  },
  {
    name: 'brain teaser',
    intent: 'start_brain_teaser',
    required: [
      matchAny('brain ?teasers?', 'riddles?', '(?:give me|do|try|want|like) (?:a|another) puzzle'),
    ],
    excluded: [REMARK_OR_REFUSAL, HOW_TO_QUESTION],
  },
  {
    name: 'painting',
    intent: 'start_painting',
    required: [
      matchWhole(
        '(?:(?:do|start|open|try)(?: some| a| the)? )?(?:paint|painting|draw|drawing)(?: something| a picture| together| with (?:me|you))*',
      ),
    ],
  },
];
