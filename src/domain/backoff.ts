import { SECOND_MS } from './time';

const FIRST_DELAY_MS = 10 * SECOND_MS;
/** The server waits a minute for the reports that it delayed, so this must stay well below that. */
const MAX_DELAY_MS = 30 * SECOND_MS;

/**
 * Doubles with each consecutive failure. `jitter`, from 0 to 1, picks a delay between half and all
 * of that, so that tablets that failed together do not retry together.
 */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const maxDelayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return (maxDelayMs * (1 + jitter)) / 2;
}
