import { isAxiosError } from 'axios';
import { z } from 'zod';

import { MediaError } from '@/domain/media/errors';

import { ERROR_MESSAGES } from './errorMessages';

const errorBodySchema = z.object({
  code: z.string(),
  detail: z.string(),
  fields: z.record(z.string(), z.string()).nullish(),
});

type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal from the API that did not come through axios: a socket reply or a native upload. */
export class ApiRefusalError extends Error {
  constructor(
    readonly body: unknown,
    readonly status = 400,
  ) {
    super('The API refused the request');
  }
}

/** Returns the API's error body, or undefined for a network failure or a proxy's reply. */
function parseErrorBody(error: unknown): ErrorBody | undefined {
  if (error instanceof MediaError) return { code: error.code, detail: error.message };
  if (error instanceof ApiRefusalError) return errorBodySchema.safeParse(error.body).data;
  return isAxiosError(error) ? errorBodySchema.safeParse(error.response?.data).data : undefined;
}

export function getErrorCode(error: unknown): string | undefined {
  return parseErrorBody(error)?.code;
}

/** Returns the server's sentence for each refused field, keyed by field name. */
export function getFieldErrors(error: unknown): Record<string, string> {
  return parseErrorBody(error)?.fields ?? {};
}

/** Whether the API itself refused the request, so that repeating it unchanged cannot succeed. */
export function isPermanentRefusal(error: unknown): boolean {
  const code = getErrorCode(error);
  if (code === undefined) return false;
  const status = isAxiosError(error) || error instanceof ApiRefusalError ? error.status : undefined;
  return (status === undefined || status < 500) && code !== 'rate_limited';
}

export function getErrorMessage(error: unknown): string {
  const body = parseErrorBody(error);
  if (!body) return "We couldn't reach Kinlight. Check your connection and try again.";
  const [fieldMessage] = Object.values(body.fields ?? {});
  return fieldMessage ?? ERROR_MESSAGES[body.code] ?? 'Something went wrong. Please try again.';
}
