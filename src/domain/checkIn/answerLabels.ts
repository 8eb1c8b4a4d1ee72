import type { CheckInRead } from '@/apis/generated/types.gen';

import { MAX_PAIN_SCORE, type CheckInQuestion } from './questions';

const MEDICATION_LABELS = { true: 'Taken', false: 'Not taken' };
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

export function formatPain(pain: number): string {
  return `${pain} of ${MAX_PAIN_SCORE}`;
}

/** Tells an answer, "Not sure" and no answer apart. */
export function formatAnswer(checkIn: CheckInRead, question: CheckInQuestion): string {
  const { meds_taken, meals, mood, pain, activity } = checkIn;
  const labels: Record<CheckInQuestion, string | null> = {
    medication: meds_taken === null ? null : MEDICATION_LABELS[`${meds_taken}`],
    meals: meals === null ? null : String(meals),
    mood: mood === null ? null : getMoodLabel(mood),
    pain: pain === null ? null : formatPain(pain),
    activity,
  };
  return (
    labels[question] ?? (checkIn.unsure_questions.includes(question) ? 'Not sure' : 'No answer')
  );
}
