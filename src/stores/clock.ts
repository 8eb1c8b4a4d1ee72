import { atom, type Getter } from 'jotai';
import { z } from 'zod';

import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createPersistedAtom } from './persistence';
import { servicesAtom } from './services';

/** A smaller change of the offset is network latency, not a wrong device clock. */
const OFFSET_TOLERANCE_MS = SECOND_MS;

/** Covers a device clock reset to 1970. A larger offset is corrupt, and can overflow a `Date`. */
const MAX_OFFSET_MS = 200 * 365 * DAY_MS;

const offsetSchema = z.number().min(-MAX_OFFSET_MS).max(MAX_OFFSET_MS);

export const clockOffsetAtom = createPersistedAtom('clockOffsetMs', offsetSchema, 0);

/** Returns the exact current time, corrected by the offset from the server's last reply. */
export function getCurrentTime(get: Getter): number {
  return get(servicesAtom).clock.getTime() + get(clockOffsetAtom);
}

/** The corrected time in epoch milliseconds, updated every second. */
export const nowAtom = atom(0);

/** `nowAtom` rounded down to the minute, for readers that need not render every second. */
export const currentMinuteAtom = atom((get) => get(nowAtom) - (get(nowAtom) % MINUTE_MS));

export const tickClockAtom = atom(null, (get, set) => set(nowAtom, getCurrentTime(get)));

export const recordServerTimeAtom = atom(null, async (get, set, serverTime: number) => {
  if (Math.abs(serverTime - getCurrentTime(get)) <= OFFSET_TOLERANCE_MS) return;
  await set(clockOffsetAtom, serverTime - get(servicesAtom).clock.getTime());
  set(tickClockAtom);
});
