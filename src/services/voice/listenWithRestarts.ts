import { SECOND_MS } from '@/domain/time';

import type { Services } from '../types';
import type { RecognitionRequest } from './types';

const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 8 * SECOND_MS;

/**
 * Starts a new session whenever one ends, with backoff while they fail or end at once. Returns
 * the function that stops listening.
 */
export function listenWithRestarts(
  { speechRecognition, clock }: Pick<Services, 'speechRecognition' | 'clock'>,
  request: RecognitionRequest,
): () => void {
  let stopSession: () => void;
  let restartTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function startSession(previousDelayMs: number): void {
    const startedAt = clock.getTime();
    stopSession = speechRecognition.startListening({
      ...request,
      onEnd(hasFailed) {
        const wasBrief = clock.getTime() - startedAt < SECOND_MS;
        const backoffMs = hasFailed || wasBrief ? previousDelayMs * 2 : 0;
        const delayMs = Math.min(Math.max(backoffMs, MIN_RESTART_DELAY_MS), MAX_RESTART_DELAY_MS);
        restartTimeoutId = setTimeout(() => startSession(delayMs), delayMs);
        request.onEnd(hasFailed);
      },
    });
  }

  startSession(0);
  return () => {
    clearTimeout(restartTimeoutId);
    stopSession();
  };
}
