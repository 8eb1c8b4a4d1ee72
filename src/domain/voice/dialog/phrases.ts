import { normalizeUtterance } from '../normalizeUtterance';
import { matchAny, matchWhole } from '../patterns';
import { listUnknownWords, toWordSet } from '../vocabulary';
import type { Question } from './types';

const NEGATION = matchAny('no(?! problem)|nope|not|wrong|cancel|never mind');
const AFFIRMATION = matchAny(
  'yes|yeah|yep|yup|uh huh|sure|no problem|ok|okay|right|correct|save|please do|go ahead',
);
const DISMISSAL = matchWhole(
  '(?:no )?(?:never ?mind|cancel(?: that| it)?|forget it|stop(?: it| talking)?|be quiet|nothing|no thanks?(?: you)?)',
  'that is (?:all|enough)(?: for now)?|i am done|no more(?: \\w+)?',
);
const CHOICE_WORDS = toWordSet('prefer rather choose pick guess maybe probably best music');

/** Returns true for yes, false for no, and null for anything else. */
export function parseConfirmation(utterance: string): boolean | null {
  const text = normalizeUtterance(utterance);
  if (NEGATION.test(text)) return false;
  return AFFIRMATION.test(text) ? true : null;
}

export function isDismissal(utterance: string): boolean {
  return DISMISSAL.test(normalizeUtterance(utterance));
}

/** Whether `phrase` occurs in `utterance` as whole words. */
export function containsPhrase(utterance: string, phrase: string): boolean {
  const normalizedPhrase = normalizeUtterance(phrase);
  return (
    normalizedPhrase !== '' &&
    ` ${normalizeUtterance(utterance)} `.includes(` ${normalizedPhrase} `)
  );
}

/** Whether `utterance` picks a choice that Sunny offered, however much it resembles a command. */
export function isOfferedAnswer(utterance: string, question: Question | undefined): boolean {
  const text = normalizeUtterance(utterance);
  const isPicked = (choice: string): boolean =>
    containsPhrase(text, choice) &&
    listUnknownWords(text.replace(normalizeUtterance(choice), ''), CHOICE_WORDS).length === 0;
  if (question?.kind === 'chat') return question.replies.some(isPicked);
  return question?.kind === 'trivia' && question.item.choices.some(isPicked);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Joins `items` as "a, b and c". */
export function formatSpokenList(items: string[], conjunction = 'and'): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return leadingItems ? `${leadingItems} ${conjunction} ${items.at(-1)}` : items.join('');
}
