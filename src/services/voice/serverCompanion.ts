import { createChatReply } from '@/apis/generated/sdk.gen';
import { SECOND_MS } from '@/domain/time';

import type { Companion } from './types';

/** Covers the HTTP client's retries too. */
export const CHAT_TIMEOUT_MS = 6 * SECOND_MS;

export const serverCompanion: Companion = {
  async generateReply(tabletId, turns) {
    const controller = new AbortController();
    const timeoutId = setTimeout(() => controller.abort(), CHAT_TIMEOUT_MS);
    try {
      const { data } = await createChatReply({
        path: { tablet_id: tabletId },
        body: { turns },
        signal: controller.signal,
        throwOnError: true,
      });
      return data.reply;
    } catch {
      return null;
    } finally {
      clearTimeout(timeoutId);
    }
  },
};
