const MOOD_LABELS = ['Very sad', 'Sad', 'Okay', 'Good', 'Great'];
const PAIN_LABELS = ['None', 'A little', 'Some', 'More', 'A lot', 'Worst'];

/** `mood` is a score from 1 to 5. */
export function getMoodLabel(mood: number): string {
  return MOOD_LABELS[mood - 1] ?? String(mood);
}

/** `pain` is a score from 0 to 10. An odd score takes the label of the next face up. */
export function getPainLabel(pain: number): string {
  return PAIN_LABELS[Math.ceil(pain / 2)] ?? String(pain);
}
