import type { IntentRule } from '../intents';
import { HOW_TO_QUESTION, matchAny, matchEither, matchWhole } from '../patterns';
import { matchTopic, toWordSet } from '../vocabulary';

const HUMOR_WORDS = toWordSet(`
  funny funnier funniest hilarious humor humorous humour amusing amuse comedy comical witty silly
  corny laugh laughs laughing laughter giggle giggles chuckle smile make makes good best great big
  use thing things stuff story stories fact facts line lines ones mood feel heard crack cheer tickle
  bone your side sense stand entertain use
`);
const REMARK_OR_REFUSAL = matchAny(
  '^(?:(?:that|it|you|he|she) (?:is|was|are|were)|is (?!there)\\w+ a)(?!.*\\b(?:tell|give|another|1 more|time))',
  '^you crack me up|(?<!what |there |here )(?:is|are) (?:such )?a joke',
  '^(?:very |so |how |not |good |great |nice |bad |ha )+(?:funny|joke)$',
  '^(?:my \\w+|he|she) (?:told|tells|loved|liked)|i (?:never|used to)(?!.* tell (?:me|1))|no more',
  'stop(?! and)|enough (?:jokes|of)|do not (?:want|like|tell)|thanks? (?:you )?for',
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
        'knee slappers?|rib ticklers?|quips?|groaners?|punch ?lines?|funnies|comic relief',
        'limericks?',
        '(?:a|any) gags?(?! (?:gift|order|reflex))',
      ),
    ],
    excluded: [REMARK_OR_REFUSAL, matchAny('how (?:do i|to) (?:write|tell|make)|^who')],
  },
  {
    name: 'something funny',
    intent: 'tell_joke',
    required: [
      matchAny(
        '(?:something|anything) (?:\\w+ ){0,4}(?:funny|hilarious|humorous|amusing|silly|daft|witty|comical)',
        '(?:funny|funniest|hilarious|humorous|amusing|silly|witty) (?:things?|stuff|story|stories|facts?|1|ones|about|anecdotes?)',
        '(?:make|makes|get|help) (?:me|us) (?:to )?(?:laugh|smile|giggle|chuckle)',
        '(?:some|any|little) humou?r (?:about|on)|lighten (?:the|my) mood|funny 1 more|be funny$',
        'be a comedian',
        '(?:a|for a) (?:good |belly )?laugh$|me in stitches|want to laugh|comedy routine',
        'crack me up',
        'cheer (?:me|us) up|cheering up|amuse me|humor me',
        '(?:tell me a|know a|know any|got a|got any) good (?:1|ones)(?: for me| about \\w+)?$',
        '(?:is|are) funny about',
      ),
    ],
    excluded: [REMARK_OR_REFUSAL, matchAny('smells?|tastes?|feel|feels|watch')],
  },
  {
    name: 'humor as the only topic',
    intent: 'tell_joke',
    required: [
      matchAny(
        'funny|funniest|hilarious|humou?r|humorous|comedy|witty|corny|laughs?|laughing|giggles?',
        'chuckle|to smile',
      ),
      matchTopic(HUMOR_WORDS),
    ],
    excluded: [
      REMARK_OR_REFUSAL,
      matchAny(
        'feel funny|are you|do you (?:ever )?laugh|(?:a|good|my) sense of humou?r$|good for',
        '^funny$',
        'what is so|what makes|^i (?:like|love|had)',
      ),
    ],
  },
  {
    name: 'trivia',
    intent: 'start_trivia',
    required: [
      matchEither(
        matchAny('trivia(?! night)', 'quiz me', '(?:a|the) quiz'),
        matchWhole('play a game', 'ask me (?:a|some) questions?'),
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
