import {
  CONTENT_SETS,
  type BrainTeaser,
  type ContentSetName,
  type TriviaQuestion,
} from '../companionContent';
import { normalizeUtterance } from '../normalizeUtterance';
import { matchAny } from '../patterns';
import { containsPhrase, formatSpokenList, parseConfirmation } from './phrases';
import type { Reply } from './types';

const ANOTHER_ITEM_LABELS: Record<ContentSetName, string> = {
  chat: 'New topic',
  joke: 'Another joke',
  trivia: 'Next question',
  teaser: 'Another teaser',
};
const HINT_LABEL = 'Give me a hint';
const ANSWER_LABEL = 'Tell me the answer';
const GIVING_UP = matchAny(
  'give up|do not know|no idea|not sure|pass|skip|tell me|what is the answer',
);
const ORDINALS = [/\b(first|1st)\b/, /\b(second|2nd|middle)\b/, /\b(third|3rd|last)\b/];

function offerAnotherItem(setName: ContentSetName, text: string): Reply {
  return {
    text,
    question: { kind: 'another_item', setName },
    suggestions: [ANOTHER_ITEM_LABELS[setName]],
  };
}

function getItem<Item>(items: Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) throw new RangeError(`index must be below ${items.length}, got ${index}`);
  return item;
}

export function presentItem(setName: ContentSetName, index: number): Reply {
  switch (setName) {
    case 'chat': {
      const { question, replies } = getItem(CONTENT_SETS.chat, index);
      return { text: question, question: { kind: 'chat', replies }, suggestions: replies };
    }
    case 'joke': {
      const { setup, punchline } = getItem(CONTENT_SETS.joke, index);
      return offerAnotherItem('joke', `${setup}\n${punchline}`);
    }
    case 'trivia': {
      const item = getItem(CONTENT_SETS.trivia, index);
      return {
        text: `${item.question}\n${formatSpokenList(item.choices, 'or')}?`,
        question: { kind: 'trivia', item },
        suggestions: item.choices,
      };
    }
    case 'teaser': {
      const item = getItem(CONTENT_SETS.teaser, index);
      return {
        text: item.question,
        question: { kind: 'teaser', item },
        suggestions: [HINT_LABEL, ANSWER_LABEL],
      };
    }
  }
}

/** Returns the choice that `utterance` names: whole, by a word that no other has, or by position. */
function findChoice(utterance: string, choices: string[]): string | undefined {
  const hasOwnWordSpoken = (choice: string): boolean =>
    normalizeUtterance(choice)
      .split(' ')
      .filter((word) => !['a', 'an', 'the'].includes(word))
      .filter((word) => choices.filter((other) => containsPhrase(other, word)).length === 1)
      .some((word) => word !== '1' && containsPhrase(utterance, word));
  return (
    choices.find((choice) => containsPhrase(utterance, choice)) ??
    choices.find(hasOwnWordSpoken) ??
    choices.find((_, index) => ORDINALS[index]?.test(normalizeUtterance(utterance)))
  );
}

export function replyToTriviaAnswer(
  utterance: string,
  item: TriviaQuestion,
  isCommand: boolean,
): Reply | null {
  if (isCommand) return null;
  const choice = findChoice(utterance, item.choices);
  if (choice === item.answer) return offerAnotherItem('trivia', `That's right! ${item.answer}.`);
  if (choice) return offerAnotherItem('trivia', `Good guess. The answer is ${item.answer}.`);
  if (GIVING_UP.test(normalizeUtterance(utterance))) {
    return offerAnotherItem('trivia', `It's a tricky one. The answer is ${item.answer}.`);
  }
  return {
    text: `${item.question}\nIs it ${formatSpokenList(item.choices, 'or')}?`,
    question: { kind: 'trivia', item },
    suggestions: item.choices,
  };
}

export function replyToTeaserAnswer(
  utterance: string,
  item: BrainTeaser,
  isCommand: boolean,
): Reply | null {
  const text = normalizeUtterance(utterance);
  if (item.keywords.some((keyword) => containsPhrase(text, keyword))) {
    return offerAnotherItem('teaser', `You got it! ${item.answer}`);
  }
  if (isCommand) return null;
  const isHintRequest = /\b(hint|clue)\b/.test(text);
  if (!isHintRequest && GIVING_UP.test(text)) {
    return offerAnotherItem('teaser', `${item.question}\n${item.answer}`);
  }
  return {
    text: `${isHintRequest ? '' : 'Good thinking. '}${item.question}\nHere's a hint: ${item.hint}`,
    question: { kind: 'teaser', item },
    suggestions: [ANSWER_LABEL],
  };
}

export function replyToAnotherItemOffer(utterance: string, setName: ContentSetName): Reply | null {
  const isAccepted = /\b(another|next|more|again|new topic)\b/i.test(utterance);
  const confirmation = parseConfirmation(utterance);
  if (confirmation === false) return { text: 'Okay.' };
  return isAccepted || confirmation ? { effect: { type: 'present_item', setName } } : null;
}
