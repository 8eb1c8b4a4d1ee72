import { z } from 'zod';

import { CHECK_IN_QUESTIONS } from '../reminders/occurrences';

export const checkInQuestionSchema = z.enum(CHECK_IN_QUESTIONS);

/** A missing key is a question that was not reached; null is "Not sure". */
export const checkInAnswersSchema = z
  .object({
    medication: z.boolean().nullable(),
    meals: z.number().nullable(),
    mood: z.number().nullable(),
    pain: z.number().nullable(),
    activity: z.string().nullable(),
  })
  .partial();

export type CheckInQuestion = z.infer<typeof checkInQuestionSchema>;
export type CheckInAnswers = z.infer<typeof checkInAnswersSchema>;

export const QUESTION_PROMPTS: Record<CheckInQuestion, string> = {
  medication: 'Have you taken your medication today?',
  meals: 'How many meals have you had today?',
  mood: 'How are you feeling today?',
  pain: 'How much pain do you have?',
  activity: 'What have you done today?',
};

export const MEAL_COUNTS = [0, 1, 2, 3, 4, 5] as const;
export const MOOD_SCORES = [1, 2, 3, 4, 5] as const;
/** The faces on the tablet. A spoken answer may be any score from 0 to 10. */
export const PAIN_SCORES = [0, 2, 4, 6, 8, 10] as const;
export const MAX_PAIN_SCORE = 10;
/** The lowest pain score for which the server raises an alert. */
export const CONCERNING_PAIN_SCORE = 7;
export const ACTIVITIES = ['A walk', 'Exercise', 'A visit', 'A hobby', 'Resting'] as const;

export type Activity = (typeof ACTIVITIES)[number];
