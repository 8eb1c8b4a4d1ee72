import { z } from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;

const MAX_NAME_LENGTH = 60;

export const emailSchema = z
  .string()
  // Mail apps copy an address as "Name <address>".
  .overwrite((text) => /^[^<]*<([^<>]+)>\s*$/.exec(text)?.[1] ?? text)
  .trim()
  .toLowerCase()
  .min(1, 'Enter an e-mail address.')
  .pipe(
    z.email({
      pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
      error: 'Enter an address like name@example.com.',
    }),
  );

export const personNameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);

export const signInSchema = z.object({ email: emailSchema });

export const signInCodeSchema = z.object({
  code: z.string().length(SIGN_IN_CODE_LENGTH, `Enter all ${SIGN_IN_CODE_LENGTH} digits.`),
});

export const displayNameSchema = z.object({ display_name: personNameSchema });
