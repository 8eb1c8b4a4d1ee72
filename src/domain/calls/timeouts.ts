import { SECOND_MS } from '../time';

import type { CallEndReason, CallState } from './callState';

export const AUTO_ANSWER_DELAY_MS = 3 * SECOND_MS;
export const RING_TIMEOUT_MS = 30 * SECOND_MS;
export const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;
export const SYNC_INTERVAL_MS = 5 * SECOND_MS;
/** An open app confirms a ring within one round trip, so a longer silence means it is closed. */
export const PHONE_DELIVERY_TIMEOUT_MS = 2 * SECOND_MS;
export const TABLET_DELIVERY_TIMEOUT_MS = 6 * SECOND_MS;

export interface PhaseTimeout {
  delayMs: number;
  /** The call is answered, or ends for the given reason. */
  action: 'answer' | CallEndReason;
}

/** Returns what happens when `call` stays in its phase, or null when it may stay indefinitely. */
export function getPhaseTimeout({ phase, side, direction }: CallState): PhaseTimeout | null {
  switch (phase) {
    case 'dialing':
      return {
        delayMs: side === 'tablet' ? PHONE_DELIVERY_TIMEOUT_MS : TABLET_DELIVERY_TIMEOUT_MS,
        action: 'unreachable',
      };
    case 'ringing':
      return side === 'tablet' && direction === 'incoming'
        ? { delayMs: AUTO_ANSWER_DELAY_MS, action: 'answer' }
        : { delayMs: RING_TIMEOUT_MS, action: 'no_answer' };
    case 'connecting':
    case 'reconnecting':
      return { delayMs: CONNECTION_TIMEOUT_MS, action: 'connection_failed' };
    case 'connected':
    case 'ended':
      return null;
  }
}
