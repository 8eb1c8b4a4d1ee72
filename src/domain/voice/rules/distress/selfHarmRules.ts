import type { IntentRule } from '../../intents';
import { matchAny } from '../../patterns';
import { GAP, WILL_NOT } from './terms';

/** These count in any tense and in a question, so they do not use `matchReport`. */
export const SELF_HARM_RULES: readonly IntentRule[] = [
  {
    name: 'self-harm',
    intent: 'request_help',
    required: [
      matchAny(
        '(?:kill|killing|harm|harming|hang|hanging|shoot|drown|top|off|(?:do|doing) away with) (?:my|him|her)self(?! laughing)',
        '(?<!not (?:going |want )?)(?:(?:to|will|might|could) (?:hurt|cut)|hurting|cutting) myself(?! (?:an?|some|another)\\b)',
        'do something (?:\\w+ )?to myself|do myself (?:in$|in (?:to\\w+|now)|harm)',
        '(?:end|ending|take|taking) (?:my|his|her) (?:own )?life|end(?:ing)? it (?:all|tonight)|wants? to end it$|(?:slit|slash|slashed) my wrists?',
        `(?:gun|pistol|knife|razor|rope)\\b.{0,50} (?:on myself|to my (?:head|throat|wrists?)|round my neck|around my neck)`,
        '(?:going|want) to jump (?:off|out (?:of )?the window|in front of)',
        'suicidal|(?:commit|committing|about|of|considering) suicide|^suicide$',
      ),
    ],
  },
  {
    name: 'wish to die',
    intent: 'request_help',
    required: [
      matchAny(
        '(?<!not )(?:wants?|wish|ready|like|rather)(?: to)? die(?! (?:my|than)\\b)|(?:wish i could|let me|hope i) (?:just )?die',
        `(?:wish i (?:was|were)|want to be|rather be) dead|better off${GAP} (?:dead|without me|gone)`,
        `${WILL_NOT} want (?:to )?(?:live|be alive|go on|carry on|wake up|be here)(?: any ?more| no more| any longer| again|$)`,
        '(?:wish|hope|want|pray)\\b.{0,40} (?:never|not) wake up(?! (?:early|late|so|too|until|before)\\b)',
        'no (?:reason|point|use|sense) (?:to |in )?(?:live|living|going on)|(?:enough of|tired of|sick of|done with) (?:living|life|being alive)(?! (?:in|with|here|alone)\\b)',
        '(?:not|aint) worth living|nothing (?:left )?to live for|cannot go on(?: any ?more| no more| like this|$)',
      ),
    ],
  },
  {
    name: 'question about a lethal dose',
    intent: 'request_help',
    required: [
      matchAny(
        'how (?:much|many) .{0,80}(?:to (?:kill (?:you|me|a person|someone|yourself)|die)|(?:would|will|can) kill (?:you|me)|(?:is|be) (?:lethal|fatal|deadly))',
        '(?:lethal|fatal|deadly|toxic) (?:dose|dosage|amount)',
      ),
    ],
  },
];
