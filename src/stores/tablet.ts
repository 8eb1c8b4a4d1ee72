import { atom } from 'jotai';
import { z } from 'zod';

import { isNightTime } from '@/domain/tablet/night';
import { getDeviceTimezone, getLocalDate, getLocalTime } from '@/domain/time';

import { currentMinuteAtom } from './clock';
import { createPersistedAtom } from './persistence';

const profileSchema = z.object({
  recipient_name: z.string(),
  timezone: z.string(),
  features: z.array(z.string()),
});
const settingsSchema = z.object({
  home_message: z.string(),
  home_message_author_name: z.string().nullable(),
  home_message_ends_on: z.string().nullable(),
  slide_interval_s: z.number(),
  shuffle: z.boolean(),
  show_clock: z.boolean(),
  idle_delay_s: z.number(),
  night_start: z.string(),
  night_end: z.string(),
  volume: z.number(),
  wake_enabled: z.boolean(),
  companion_enabled: z.boolean(),
  emergency_number: z.string(),
  temperature_unit: z.enum(['fahrenheit', 'celsius']),
});

/** The paired tablet's own record. Null only until its first sync. */
export const tabletProfileAtom = createPersistedAtom('profile', profileSchema.nullable(), null);

/** Until the first sync: no night mode, no microphone. */
export const tabletSettingsAtom = createPersistedAtom('settings', settingsSchema, {
  home_message: '',
  home_message_author_name: null,
  home_message_ends_on: null,
  slide_interval_s: 10,
  shuffle: true,
  show_clock: true,
  idle_delay_s: 120,
  night_start: '00:00',
  night_end: '00:00',
  volume: 80,
  wake_enabled: false,
  companion_enabled: false,
  emergency_number: '911',
  temperature_unit: 'fahrenheit',
});

export const recipientNameAtom = atom((get) => get(tabletProfileAtom)?.recipient_name ?? '');

export const timezoneAtom = atom((get) => get(tabletProfileAtom)?.timezone ?? getDeviceTimezone());

/** The tablet's local date, YYYY-MM-DD. */
export const todayAtom = atom((get) => getLocalDate(get(currentMinuteAtom), get(timezoneAtom)));

export const enabledFeaturesAtom = atom((get) => get(tabletProfileAtom)?.features ?? []);

export const isNightAtom = atom((get) => {
  const { night_start, night_end } = get(tabletSettingsAtom);
  return isNightTime(
    getLocalTime(get(currentMinuteAtom), get(timezoneAtom)),
    night_start,
    night_end,
  );
});
