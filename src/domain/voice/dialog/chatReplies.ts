import type { Matcher } from '../intents';
import { normalizeUtterance } from '../normalizeUtterance';
import { matchAny, matchEither, matchRequest, matchWhole } from '../patterns';
import { capitalizeFirstLetter } from './phrases';
import type { DialogContext, Reply } from './types';

const CALL_OFFER: Reply = {
  question: { kind: 'call_offer' },
  suggestions: ['Call my family', 'I need help'],
};
const MODEL_REPLY_SUGGESTIONS = ['Tell me more', 'New topic'];
const CHOICE_ACKNOWLEDGMENTS = [
  'Good choice.',
  'I can see why.',
  "That's a fine answer.",
  'Lovely.',
];

const NEW_TOPIC = matchWhole(
  '(?:a )?new topic|change the subject|(?:have a )?(?:chat|talk)(?: to me| with me)?',
);
const QUESTION = matchRequest(
  'what|when|where|who|why|how|which|is|are|was|do|does|did|tell me (?!more)',
);
const REQUEST = matchEither(
  /^(?:please|can you|could you|will you|would you)\b/,
  matchRequest(
    'call|play|turn|open|close|buy|order|send|find|search|look up|book|read|lock|cancel|delete|change|add|skip|next song|volume|louder|quieter',
  ),
);

const HELP_REFUSAL = matchAny(
  '^(?:oh |well )?(?:no|nope|not (?:now|right now|really)|i do not$)',
  'i (?:am|will be) (?:ok|okay|fine|all right|alright)',
);
const HELP_ACCEPTANCE = matchAny(
  'yes|yeah|yep|yup|uh huh|(?<!not )sure|^please$|please do|i do$|i (?:think|guess) so|i might|hurry',
);

/** Replies that must not depend on a model: who Sunny is, and a person who is unwell or unhappy. */
const FIXED_REPLIES: readonly (readonly [Matcher, (context: DialogContext) => Reply])[] = [
  [
    matchAny(
      '(?:are you|you are) (?:an? |really |my )*(?:real|person|human|alive|robot|bot|computer|machine|ai|nurse|doctor|daughter|son)',
      '(?:who|what) are you$|your name|who is (?:this|speaking|talking)|who am i (?:talking|speaking)',
    ),
    () => ({
      text: "I'm Sunny, a computer helper in your tablet. I'm not a person, but I'm glad to chat.",
    }),
  ],
  [
    // The distress rules cannot list every wording, so a single alarming word is asked about.
    matchAny(
      '(?:on|off) the (?:floor|ground|carpet)|blood(?! pressure| type| group)|bleeding|breathe?|faint|dizzy|ambulance',
      'pain|painful|hurts?|hurting|sore|aches|aching|headache|fever|throwing up|been sick|something is wrong',
      'my (?:chest|heart|head|hip|back(?! (?:garden|yard|door|porch))|legs?|arms?|stomach|tummy)',
      'i (?:am|feel|am feeling)(?: \\w+){0,2} (?:sick|ill|unwell|poorly|weak|strange|funny|shaky|stuck|scared|frightened|afraid$|awful|terrible|dreadful|lying)',
      'not (?:feel|feeling) (?:so |very |too )?(?:well|good|right)',
      'i cannot (?:\\w+ )?(?:walk|stand up|move|swallow|speak|cope|stop (?:shaking|coughing|crying))',
    ),
    ({ recipientName }) => ({
      text: `I'm sorry to hear that, ${recipientName}. Do you need help right now?`,
      question: { kind: 'help_offer' },
      suggestions: ['Call my family', 'I need help', "No, I'm OK"],
    }),
  ],
  [
    matchAny(
      'i (?:am|feel|am feeling)(?: (?!not)\\w+){0,2} (?:sad|lonely|worried|confused|lost|depressed|unhappy|upset)',
      'i miss (?:my|him|her|them)|my \\w+ (?:has |is )?(?:died|dead|passed away)|nobody (?:loves|cares|visits|comes)',
    ),
    ({ recipientName }) => ({
      text: `I'm sorry to hear that, ${recipientName}. Would you like to call your family?`,
      ...CALL_OFFER,
    }),
  ],
  [
    // A model knows nothing of the recipient's life, and a change of topic would be unkind.
    matchAny(
      'where (?:am i|i am)|who (?:am i|i am)$|(?:want|need|like|have) to go home|take me home',
      '(?:where is|when is) my (?:husband|wife|mother|mom|mum|father|dad|son|daughter|sister|brother|family)',
    ),
    ({ recipientName, caregiverName }) => ({
      text: `${capitalizeFirstLetter(caregiverName)} can help with that, ${recipientName}. Would you like to call your family?`,
      ...CALL_OFFER,
    }),
  ],
  [
    matchAny('what (?:else )?can (?:you do|i (?:say|ask))', 'how can you help'),
    () => ({
      text: "I can set timers and reminders, tell you the day's plans and the weather, call your family, and play music.",
      suggestions: ['Set a reminder', "What's the weather?", 'Did I take my pills?'],
    }),
  ],
  [
    matchWhole('thanks?(?: you)?(?: very much| so much| a lot)?'),
    () => ({ text: "You're welcome." }),
  ],
  [
    matchWhole('(?:good ?)?bye(?: bye)?|good night|see you(?: later)?'),
    ({ recipientName }) => ({ text: `Goodbye for now, ${recipientName}.` }),
  ],
];

export function findFixedReply(utterance: string, context: DialogContext): Reply | null {
  const text = normalizeUtterance(utterance);
  return FIXED_REPLIES.find(([pattern]) => pattern.test(text))?.[1](context) ?? null;
}

export function replyToHelpOffer(utterance: string): Reply | null {
  const text = normalizeUtterance(utterance);
  // "I'm OK" and "all right" decline here, although they confirm elsewhere.
  if (HELP_REFUSAL.test(text)) return { text: 'Okay. Tap Help if that changes.' };
  return HELP_ACCEPTANCE.test(text) ? { handoff: { target: 'help' } } : null;
}

export function replyToChat(utterance: string): Reply {
  return NEW_TOPIC.test(normalizeUtterance(utterance))
    ? { effect: { type: 'present_item', setName: 'chat' } }
    : { effect: { type: 'chat', utterance } };
}

export function buildModelReply(text: string): Reply {
  return { text, question: { kind: 'chat', replies: [] }, suggestions: MODEL_REPLY_SUGGESTIONS };
}

/** Carries on without a model. It never pretends to have understood a question or a request. */
export function buildBundledReply(utterance: string, isSuggestedReply: boolean): Reply {
  const text = normalizeUtterance(utterance);
  const continueWith = (introduction: string): Reply => ({
    effect: { type: 'present_item', setName: 'chat', introduction },
  });
  if (isSuggestedReply) {
    return continueWith(
      String(CHOICE_ACKNOWLEDGMENTS[text.length % CHOICE_ACKNOWLEDGMENTS.length]),
    );
  }
  if (/\bhow (are you|is it going|have you been)\b/.test(text)) {
    return continueWith("I'm doing well, thank you.");
  }
  if (/^(hello|hi|hey|good (morning|afternoon|evening))( sunny| there)?$/.test(text)) {
    return continueWith("Hello! It's good to hear from you.");
  }
  if (REQUEST.test(text)) return { text: "I can't do that.", suggestions: ['What can you do?'] };
  if (QUESTION.test(text)) return continueWith("I can't answer that one, but I have one for you.");
  return continueWith('Thank you for telling me.');
}
