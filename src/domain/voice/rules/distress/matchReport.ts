import type { Matcher } from '../../intents';
import { matchAny } from '../../patterns';

const LONG_AGO =
  '(?:(?:years?|months?|weeks?) (?:ago|back)|last (?:year|month|week|spring|summer|fall|winter)|in (?:19|20)\\d\\d|in the war|when (?:i was|we were) (?:young|little|small|kids|children|a \\w+)|as a (?:child|kid|girl|boy))';
/** A new clause, or a word such as "again", separates an event from a date that follows. */
const SAME_CLAUSE =
  '(?: (?!(?:again|and|but|like|than|now|today|since|from|that|which|i)\\b)\\w+){0,6}';

const HISTORY_OR_FICTION_AFTER = new RegExp(
  `^${SAME_CLAUSE} (?:${LONG_AGO}|on (?:tv|television|the news)|in (?:the|that|my) (?:movie|film|show|book|story|dream)|laughing)\\b`,
);
const HISTORY_OR_FICTION_FRAMES = [
  `^(?:\\w+ ){0,2}${LONG_AGO}`,
  '^(?:(?:please|can|could|would|you) )*(?:play|sing)(?: (?:me|the|some|something))*',
  'the song|song called|(?:joke|story|book|movie) about(?: an?)?|remind me to',
  '(?:dreamed|dreamt)(?: (?!and\\b)\\w+){0,3}|laugh\\w+ so (?:hard|much)(?: that)?(?: i)?',
  '(?:if|whenever|in case) (?:you|someone|somebody|a person|people|i ever)(?: \\w+)?',
];
const HISTORY_OR_FICTION_BEFORE = new RegExp(`\\b(?:${HISTORY_OR_FICTION_FRAMES.join('|')}) $`);
const NEGATION_BEFORE =
  /\b(?:not|never|nearly|almost|without|(?:have|had|got|is) no|no need|used to)(?: (?:an?|any|have|having|had|get|in|feel|feeling|be|going|(?:want|need)(?: you)?|to))* $/;
/** In "I did not, I fell", the negation belongs to the clause before. */
const CLAUSE_SUBJECT = /^(?:i|my|he|she|there|someone|somebody)\b/;
const GENERAL_QUESTION =
  /^(?:what (?:is|are|causes|does|(?:should|do) you)(?! th(?:at|is)\b)|why do(?! not)|how (?:do|does|can|to)|who (?:sang|wrote)|tell me about)\b(?!.*\b(?:i|me|my|he|she|his|her|we|here)\b)/;

function isPresentEvent(text: string, match: RegExpExecArray): boolean {
  const textBefore = text.slice(0, match.index);
  const isNegated = NEGATION_BEFORE.test(textBefore) && !CLAUSE_SUBJECT.test(match[0]);
  return (
    !isNegated &&
    !HISTORY_OR_FICTION_BEFORE.test(textBefore) &&
    !HISTORY_OR_FICTION_AFTER.test(text.slice(match.index + match[0].length))
  );
}

/**
 * Matches one of `phrases` as a report about the present: not denied, long ago, fiction, a song
 * title or the subject of a general question.
 */
export function matchReport(...phrases: string[]): Matcher {
  const pattern = new RegExp(matchAny(...phrases), 'g');
  return {
    test(text) {
      pattern.lastIndex = 0;
      for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
        if (isPresentEvent(text, match)) return !GENERAL_QUESTION.test(text);
      }
      return false;
    },
  };
}
