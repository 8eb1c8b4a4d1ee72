import { z } from 'zod';

import type { FamilyAnswerRead } from '@/apis/generated';

import { classifyUtterance } from './classifyUtterance';
import type { Intent } from './intents';
import { normalizeUtterance } from './normalizeUtterance';

export const MAX_QUESTION_LENGTH = 120;
export const MAX_ANSWER_LENGTH = 240;

const QUESTION_WORDS = ['when', 'where', 'who', 'what', 'why', 'how'];
const FILLER_WORDS = new Set(
  `a an the is are am was were be been do does did will would can could should have has had i me my
  you your we us our it to of for in on at by about and or that this there again please tell know
  going get got put leave left find seen any sunny dear hey oh so just now next ever back over want`.split(
    /\s+/,
  ),
);
const SYNONYMS: readonly (readonly [RegExp, string])[] = [
  [/\b(what (time|day)|which day|how soon|how long until)\b/, 'when'],
  [
    /\b(com(es?|ing)( to (see|visit))?|visit(s|ing)?|arriv(es?|ing)|(be|get|getting) here)\b/g,
    'come',
  ],
  [/\b(spectacles|eyeglasses|specs)\b/g, 'glasses'],
  [/\b(handbag|pocketbook)\b/g, 'purse'],
  [/\bsupper\b/g, 'dinner'],
];
/** The subject of "Where is my husband's watch?" is the watch, so that keyword is never an extra. */
const POSSESSED_NOUN = /(?<=\w['’]s )(?<!\b(?:when|where|who|what|why|how|it|that)['’]s )\w+/gi;

/** Safety replies always come before a family answer. */
const RESERVED_INTENT_MESSAGES: Partial<Record<Intent, string>> = {
  request_help: 'Sunny starts Help when it hears this, so your answer would never be given.',
  ask_dosing_advice:
    'Sunny never answers questions about medicine. It suggests asking a caregiver.',
  get_medication_record: "Sunny answers this from the day's reminders, so it is always up to date.",
};

interface QuestionTerms {
  questionWord: string | undefined;
  keywords: Set<string>;
}

function extractTerms(question: string): QuestionTerms {
  const words = SYNONYMS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    normalizeUtterance(question),
  ).split(' ');
  const keywords = words
    .filter((word) => word && !FILLER_WORDS.has(word) && !QUESTION_WORDS.includes(word))
    .map((word) => word.replace(/(?<=\w{3})(ing|ed|es|s|e)$/, ''));
  return {
    questionWord: words.find((word) => QUESTION_WORDS.includes(word)),
    keywords: new Set(keywords),
  };
}

export function isAnswerExpired({ ends_on }: FamilyAnswerRead, today: string): boolean {
  return ends_on !== null && ends_on < today;
}

/**
 * Returns the most specific answer whose keywords all occur in `utterance`, which may have up to
 * `maxExtraKeywordCount` others. "When is Sam coming?" must never get the answer about Dana.
 */
export function findFamilyAnswer(
  utterance: string,
  answers: FamilyAnswerRead[],
  maxExtraKeywordCount: number,
): FamilyAnswerRead | undefined {
  const asked = extractTerms(utterance);
  const possessedKeywords = extractTerms(utterance.match(POSSESSED_NOUN)?.join(' ') ?? '').keywords;
  const candidates = answers
    .map((answer) => ({ answer, ...extractTerms(answer.question) }))
    .filter(({ questionWord, keywords }) => {
      const isSameKind =
        !asked.questionWord || !questionWord || asked.questionWord === questionWord;
      return (
        isSameKind &&
        keywords.size > 0 &&
        [...keywords].every((keyword) => asked.keywords.has(keyword)) &&
        [...possessedKeywords].every((keyword) => keywords.has(keyword)) &&
        asked.keywords.size - keywords.size <= Math.min(maxExtraKeywordCount, keywords.size)
      );
    });
  return candidates.sort((a, b) => b.keywords.size - a.keywords.size)[0]?.answer;
}

export const familyAnswerFormSchema = z.object({
  question: z
    .string()
    .trim()
    .max(MAX_QUESTION_LENGTH, `Keep the question to ${MAX_QUESTION_LENGTH} characters.`)
    .superRefine((question, context) => {
      const message =
        extractTerms(question).keywords.size === 0
          ? 'Enter a question in English that names a person, place or thing.'
          : RESERVED_INTENT_MESSAGES[classifyUtterance(question)];
      if (message) context.addIssue({ code: 'custom', message });
    }),
  answer: z
    .string()
    .trim()
    .min(1, 'Enter what Sunny should say.')
    .max(MAX_ANSWER_LENGTH, `Keep the answer to ${MAX_ANSWER_LENGTH} characters.`),
  ends_on: z.string().nullable(),
});
