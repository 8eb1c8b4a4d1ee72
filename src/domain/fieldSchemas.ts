import { z } from 'zod';

/** HH:mm[:ss]. */
export const localTimeSchema = z.string().regex(/^\d\d:\d\d/, 'Choose a time.');

/** Trimmed text of at most `maxLength` code points, which is how the server counts. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= maxLength, `Use ${maxLength} characters or fewer.`);
}
