import type { IntentRule } from '../intents';
import { DURATION, matchAny, matchEither, matchRequest } from '../patterns';

/** Requests that end in free text (a title, a task, a topic), which may hold any other rule's words. */
export const FREE_TEXT_RULES: readonly IntentRule[] = [
  {
    name: 'song with a title or lyrics',
    intent: 'play_music',
    required: [
      matchRequest(
        '(?:play|hear|listen to|put on)(?: me)? (?:the|a|that) (?:song|album)',
        '(?:play|hear|listen to) \\w+.* by (?!myself|yourself|now|noon|tomorrow|\\d)\\w+',
      ),
    ],
    excluded: [matchAny('podcasts?|audio ?books?|books?|poems?|speech|videos? (?:by|from|sent)')],
  },
  {
    name: 'reminder with a task',
    intent: 'create_reminder',
    required: [
      matchEither(
        matchRequest('remind me (?:at \\S+ (?:[ap]m |oclock )?)?to', '(?:be|get) reminded to'),
        matchAny(
          '(?:set|make|create|add|need|want|like|give me)(?: up| me| is)? (?:an?|another|new)(?: new)? reminder(?! (?:list|of what))',
          '(?:add|put) .+ (?:to|on|in) my (?:list of )?reminders?',
        ),
      ),
    ],
    excluded: [
      matchAny(
        '(?:did|have) i (?:\\w+ )?(?:set|make|create|add|put)',
        `timer (?:for )?${DURATION}`,
      ),
    ],
  },
  {
    name: 'joke with a topic',
    intent: 'tell_joke',
    required: [matchAny('jokes? (?:about|on)')],
    excluded: [matchAny('do not', 'no more')],
  },
];
