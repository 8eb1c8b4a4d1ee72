import { classifyUtterance } from '../classifyUtterance';
import type { ContentSetName } from '../companionContent';
import { findFamilyAnswer } from '../familyAnswers';
import type { Intent } from '../intents';
import { normalizeUtterance } from '../normalizeUtterance';
import { matchWhole } from '../patterns';
import { parseSpokenTime } from '../spokenTime';
import {
  replyToAnotherItemOffer,
  replyToTeaserAnswer,
  replyToTriviaAnswer,
} from './activityReplies';
import { replyToCallOffer, replyToContactName, replyToStartCall } from './callReplies';
import { findFixedReply, replyToChat, replyToHelpOffer } from './chatReplies';
import { replyToGetDate, replyToGetTime, replyToGetWeather } from './informationReplies';
import { replyToGetMedicationRecord } from './medicationReplies';
import { replyToPlayMusic } from './musicReplies';
import { isDismissal, isOfferedAnswer } from './phrases';
import {
  replyToCreateReminder,
  replyToReminderConfirmation,
  replyToReminderTime,
  replyToReminderTitle,
} from './reminderReplies';
import { replyToGetSchedule } from './scheduleReplies';
import {
  replyToCancelTimer,
  replyToGetTimer,
  replyToSetTimer,
  replyToTimerChoice,
  replyToTimerDuration,
} from './timerReplies';
import type { DialogContext, Effect, Question, Reply } from './types';

type IntentHandler = (utterance: string, context: DialogContext) => Reply;

const CANNOT_DO_REPLY: Reply = { text: "I can't do that." };
const GO_HOME = matchWhole('go (?:back )?(?:to the )?home(?: screen)?|home screen|go back|close');

/** A family answer to the very same question is better than these intents' general replies. */
const GENERAL_INFORMATION_INTENTS: Intent[] = [
  'get_schedule',
  'get_time',
  'get_date',
  'get_weather',
];

/** A command gets one follow-up question. These replies end it when the answer is unusable. */
const UNANSWERED_TEXTS: Partial<Record<Question['kind'], string>> = {
  timer_duration: "I didn't catch how long, so I haven't set a timer.",
  timer_to_cancel: "I didn't catch which one, so your timers are still running.",
  reminder_title: "I didn't catch that, so I haven't set a reminder.",
  reminder_time: "I didn't catch a time, so I haven't set a reminder.",
  reminder_confirmation: "I didn't hear a yes, so I haven't saved it.",
  contact_name: "I can't call that person from this tablet.",
  help_offer: 'If you need help, tap Help or say "I need help".',
  day: "I didn't catch the day.",
};

function requireCompanion(effect: Effect): IntentHandler {
  return (_utterance, { isCompanionEnabled }) =>
    isCompanionEnabled ? { effect } : CANNOT_DO_REPLY;
}

function startActivity(setName: ContentSetName): IntentHandler {
  return requireCompanion({ type: 'present_item', setName });
}

const INTENT_HANDLERS: Record<Intent, IntentHandler> = {
  request_help: () => ({ handoff: { target: 'help' } }),
  ask_dosing_advice: (_utterance, { caregiverName, contacts }) => ({
    text: `I can't give advice about medicine. Please ask ${caregiverName}.`,
    suggestions: contacts.some(({ display_name }) => display_name === caregiverName)
      ? [`Call ${caregiverName}`, 'I need help']
      : ['I need help'],
  }),
  get_medication_record: replyToGetMedicationRecord,
  set_timer: replyToSetTimer,
  cancel_timer: replyToCancelTimer,
  get_timer: replyToGetTimer,
  create_reminder: replyToCreateReminder,
  change_reminder: (_utterance, { caregiverName }) => ({
    text: `I can't change reminders. ${caregiverName} can do that for you.`,
  }),
  get_schedule: replyToGetSchedule,
  get_time: replyToGetTime,
  get_date: replyToGetDate,
  get_weather: replyToGetWeather,
  play_music: replyToPlayMusic,
  stop_music: () => ({ handoff: { target: 'home' } }),
  play_video: (_utterance, { hasVideos }) =>
    hasVideos ? { handoff: { target: 'video' } } : { text: 'There are no family videos yet.' },
  show_photos: (_utterance, { hasPhotos }) =>
    hasPhotos ? { handoff: { target: 'photos' } } : { text: 'There are no family photos yet.' },
  start_call: replyToStartCall,
  tell_joke: startActivity('joke'),
  start_trivia: startActivity('trivia'),
  start_brain_teaser: startActivity('teaser'),
  start_painting: requireCompanion({ type: 'start_painting' }),
  none: (utterance, context) =>
    context.isCompanionEnabled ? replyToChat(utterance) : CANNOT_DO_REPLY,
};

/** Returns null when `utterance` is not an answer to `question`. */
function replyToAnswer(
  utterance: string,
  question: Question,
  isCommand: boolean,
  context: DialogContext,
): Reply | null {
  switch (question.kind) {
    case 'reminder_title':
      return replyToReminderTitle(utterance, question.request, context);
    case 'reminder_time':
      return replyToReminderTime(utterance, question.request, context);
    case 'trivia':
      return replyToTriviaAnswer(utterance, question.item, isCommand);
    case 'teaser':
      return replyToTeaserAnswer(utterance, question.item, isCommand);
    case 'chat':
      return isOfferedAnswer(utterance, question) ? replyToChat(utterance) : null;
  }
  if (isCommand) return null;
  switch (question.kind) {
    case 'timer_duration':
      return replyToTimerDuration(utterance, question.label, context);
    case 'timer_to_cancel':
      return replyToTimerChoice(utterance, context);
    case 'reminder_confirmation':
      return replyToReminderConfirmation(utterance, question.draft, context);
    case 'contact_name':
      return replyToContactName(utterance, context);
    case 'call_offer':
      return replyToCallOffer(utterance, context);
    case 'help_offer':
      return replyToHelpOffer(utterance);
    case 'another_item':
      return replyToAnotherItemOffer(utterance, question.setName);
    case 'day':
      return parseSpokenTime(utterance, context).date
        ? INTENT_HANDLERS[question.intent](utterance, context)
        : null;
  }
}

/** Returns a family answer, or a fixed reply such as the one for a person who feels unwell. */
function findPersonalReply(
  utterance: string,
  intent: Intent,
  context: DialogContext,
): Reply | null {
  const isCommand = intent !== 'none';
  if (isCommand && !GENERAL_INFORMATION_INTENTS.includes(intent)) return null;
  const familyAnswer = findFamilyAnswer(utterance, context.familyAnswers, isCommand ? 0 : 2);
  if (familyAnswer) return { text: familyAnswer.answer };
  return isCommand ? null : findFixedReply(utterance, context);
}

/** Decides what Sunny says and does. `question` is the one that Sunny asked last, if any. */
export function replyToUtterance(
  utterance: string,
  question: Question | undefined,
  context: DialogContext,
): Reply {
  const intent = classifyUtterance(utterance);
  // A reminder's title may mention medication, and is read back before it is saved.
  const isDosingQuestion = intent === 'ask_dosing_advice' && question?.kind !== 'reminder_title';
  if (intent === 'request_help' || isDosingQuestion) {
    return INTENT_HANDLERS[intent](utterance, context);
  }
  const personalReply = findPersonalReply(utterance, intent, context);
  // "I want to go home" has a personal reply, and is not about the screen.
  if (!personalReply && GO_HOME.test(normalizeUtterance(utterance))) {
    return { handoff: { target: 'home' } };
  }
  if (isDismissal(utterance)) {
    return context.isMusicPlaying ? { handoff: { target: 'home' } } : { text: 'Okay.' };
  }

  // A game takes any words as a guess, so it has to yield to a personal reply as to a command.
  const isGame = question?.kind === 'trivia' || question?.kind === 'teaser';
  const isCommand =
    (intent !== 'none' || (isGame && personalReply !== null)) &&
    !isOfferedAnswer(utterance, question);
  const reply =
    (question && replyToAnswer(utterance, question, isCommand, context)) ?? personalReply;
  if (reply) return reply;

  const unansweredText = !isCommand && question && UNANSWERED_TEXTS[question.kind];
  return unansweredText ? { text: unansweredText } : INTENT_HANDLERS[intent](utterance, context);
}
