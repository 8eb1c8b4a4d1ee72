import { ApiRefusalError } from '@/common/errors';
import type { UploadResponse } from '@/services/media/types';

import type { MediaRead } from './generated';
import { zMediaRead } from './generated/zod.gen';

/** Throws ApiRefusalError for a refusal, and a parse error for a reply that is not the API's. */
export function parseUploadResponse({ status, body }: UploadResponse): MediaRead {
  const content: unknown = JSON.parse(body);
  if (status >= 400) throw new ApiRefusalError(content, status);
  return zMediaRead.parse(content);
}
