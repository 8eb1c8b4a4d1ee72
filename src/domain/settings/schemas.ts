import { z } from 'zod';

import { createTextSchema, localTimeSchema } from '../fieldSchemas';
import { HOME_MESSAGE_MAX_LENGTH } from '../home/homeMessage';

/** `today` is the tablet's local date, YYYY-MM-DD. */
export function createHomeMessageSchema(
  today: string,
): z.ZodType<HomeMessageValues, HomeMessageValues> {
  return z.object({
    home_message: createTextSchema(HOME_MESSAGE_MAX_LENGTH).min(1, 'Write a message.'),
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

export const nightHoursSchema = z.object({
  night_start: localTimeSchema,
  night_end: localTimeSchema,
});

export const emergencyNumberSchema = z.object({
  emergency_number: z.string().trim().min(1, 'Enter a phone number, such as 911.'),
});
