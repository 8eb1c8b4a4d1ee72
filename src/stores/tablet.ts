import { atom } from 'jotai';

import type { Feature } from '@/apis/generated/types.gen';
import { zDeviceRead, zSettingsRead } from '@/apis/generated/zod.gen';
import { isNightTime } from '@/domain/tablet/night';
import { getDeviceTimezone, getLocalDate, getLocalTime } from '@/domain/time';

import { currentMinuteAtom, nowAtom } from './clock';
import { createPersistedAtom } from './persistence';

const NO_FEATURES: Feature[] = [];

const settingsSchema = zSettingsRead.omit({ tablet_id: true });

/** The paired tablet's own record. Null only until its first sync. */
export const tabletProfileAtom = createPersistedAtom('profile', zDeviceRead.nullable(), null);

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

/** The last known tier holds offline, until its own expiry. */
export const enabledFeaturesAtom = atom((get): Feature[] => {
  const profile = get(tabletProfileAtom);
  if (profile === null) return NO_FEATURES;
  const { plus_expires_at, free_features, features } = profile;
  const hasExpired = plus_expires_at !== null && Date.parse(plus_expires_at) <= get(nowAtom);
  return hasExpired ? free_features : features;
});

export const isNightAtom = atom((get) => {
  const { night_start, night_end } = get(tabletSettingsAtom);
  return isNightTime(
    getLocalTime(get(currentMinuteAtom), get(timezoneAtom)),
    night_start,
    night_end,
  );
});
