import { z } from 'zod';

import { formatCount } from '@/common/formatCount';

import { MINUTE_MS } from '../time';
import { normalizeUtterance } from './normalizeUtterance';
import { matchWhole } from './patterns';

/** Long enough for a timer to outlast a reminder or a restart that covers it. */
export const RING_DURATION_MS = 15 * MINUTE_MS;

const ACKNOWLEDGMENT = matchWhole(
  '(?:stop|cancel|dismiss|turn off)(?: it| (?:the |my )?(?:timer|alarm))?|turn it off',
  'ok|okay|done|got it|all right|enough|thanks|thank you',
);

export const timerSchema = z.object({
  id: z.string(),
  /** What the timer is for, or an empty string. */
  label: z.string(),
  durationS: z.number(),
  endsAt: z.number(),
});

export type Timer = z.infer<typeof timerSchema>;

export function listRunningTimers(timers: Timer[], now: number): Timer[] {
  return timers.filter(({ endsAt }) => endsAt > now).sort((a, b) => a.endsAt - b.endsAt);
}

export function findRingingTimer(timers: Timer[], now: number): Timer | null {
  return timers.find(({ endsAt }) => endsAt <= now && now < endsAt + RING_DURATION_MS) ?? null;
}

export function isTimerAcknowledgment(transcript: string): boolean {
  return ACKNOWLEDGMENT.test(normalizeUtterance(transcript));
}

function splitDuration(durationS: number): [hours: number, minutes: number, seconds: number] {
  return [Math.floor(durationS / 3600), Math.floor(durationS / 60) % 60, durationS % 60];
}

/** Formats a duration as "1 hour and 5 minutes". */
export function formatSpokenDuration(durationS: number): string {
  const units = ['hour', 'minute', 'second'];
  return splitDuration(durationS)
    .flatMap((count, index) => (count ? formatCount(count, String(units[index])) : []))
    .join(' and ');
}

/** Formats a duration as "4:05" or "1:04:05". */
export function formatCountdown(durationS: number): string {
  return splitDuration(durationS)
    .map((count) => String(count).padStart(2, '0'))
    .join(':')
    .replace(/^(00:)?0?/, '');
}

/** Returns "timer for the rice" or "timer for 5 minutes". */
export function describeTimer({ label, durationS }: Timer): string {
  return `timer for ${label || formatSpokenDuration(durationS)}`;
}
