import { distance } from 'fastest-levenshtein';

/** Shorter words are too often one edit away from another word. */
const MIN_WORD_LENGTH = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function isMisspelling(word: string, candidate: string): boolean {
  const maxEditCount = word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  if (candidate[0] !== word[0] || Math.abs(candidate.length - word.length) > maxEditCount) {
    return false;
  }
  const editCount = distance(word, candidate);
  // Levenshtein distance counts two swapped letters as two edits.
  return (
    editCount <= maxEditCount || (editCount === 2 && sortLetters(word) === sortLetters(candidate))
  );
}

/** Returns the first of `candidates` that `word` is, or is a likely misspelling of. */
export function findIntendedWord(word: string, candidates: readonly string[]): string | undefined {
  if (candidates.includes(word)) return word;
  if (word.length < MIN_WORD_LENGTH) return undefined;
  return candidates.find((candidate) => isMisspelling(word, candidate));
}
