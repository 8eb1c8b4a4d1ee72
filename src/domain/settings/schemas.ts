import { z } from 'zod';

import { HOME_MESSAGE_MAX_LENGTH } from '../home/homeMessage';

/** `today` is the tablet's local date, YYYY-MM-DD. */
export function createHomeMessageSchema(
  today: string,
): z.ZodType<HomeMessageValues, HomeMessageValues> {
  return z.object({
    home_message: z
      .string()
      .trim()
      .min(1, 'Write a message.')
      .refine(
        (text) => [...text].length <= HOME_MESSAGE_MAX_LENGTH,
        `Use ${HOME_MESSAGE_MAX_LENGTH} characters or fewer.`,
      ),
    home_message_ends_on: z
      .string()
      .nullable()
      .refine((date) => date === null || date >= today, 'Choose today or a later day.'),
  });
}

interface HomeMessageValues {
  home_message: string;
  home_message_ends_on: string | null;
}

const localTimeSchema = z.string().regex(/^\d\d:\d\d/, 'Choose a time.');

export const nightHoursSchema = z.object({
  night_start: localTimeSchema,
  night_end: localTimeSchema,
});

export const emergencyNumberSchema = z.object({
  emergency_number: z.string().trim().min(1, 'Enter a phone number, such as 911.'),
});
