const COURTESY_WORDS = /\b(hey sunny|sunny|okay|ok|yes|yeah|yep|please|thanks|thank you)\b/g;

// Only a whole utterance counts: "I'm not done" or "have I taken it" must never confirm a dose.
const DONE_PATTERN =
  /^((im|i am|its|it is|thats|all) )?(all )?(done|finished|taken)$|^(i|ive|i have) (already |just )?(took|taken|did|done|finished) (it|them|that|my (pills?|medicine|medication|meds))( already)?$/;
const LATER_PATTERN =
  /^((remind|ask|tell) me (again )?|maybe |ill (do|take) (it|them) )?(later|in a (bit|while|minute|few minutes))$|^(no )?(not (right )?now|not yet|snooze)$/;

export function parseSpokenAnswer(transcript: string): 'done' | 'later' | null {
  const words = transcript
    .toLowerCase()
    .replace(/['’.,!]/g, '')
    .replace(COURTESY_WORDS, '')
    .replace(/\s+/g, ' ')
    .trim();
  if (DONE_PATTERN.test(words)) return 'done';
  return LATER_PATTERN.test(words) ? 'later' : null;
}
