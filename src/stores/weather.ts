import { atom } from 'jotai';

import { zWeatherRead } from '@/apis/generated/zod.gen';
import { isWeatherFresh, type Weather } from '@/domain/weather';

import { currentMinuteAtom } from './clock';
import { createPersistedAtom } from './persistence';

export const syncedWeatherAtom = createPersistedAtom<Weather | null>(
  'weather',
  zWeatherRead.nullable(),
  null,
);

/** Null when the weather is missing or stale. */
export const weatherAtom = atom((get) => {
  const weather = get(syncedWeatherAtom);
  return weather && isWeatherFresh(weather, get(currentMinuteAtom)) ? weather : null;
});
