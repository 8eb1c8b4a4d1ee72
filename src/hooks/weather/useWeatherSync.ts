import { atom, useAtomValue } from 'jotai';

import type { WeatherReportRead } from '@/apis/generated';
import { getWeatherOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { MINUTE_MS } from '@/domain/time';
import { pairedTabletIdAtom } from '@/stores/session';
import { syncedWeatherAtom } from '@/stores/weather';

import { useSyncedQuery } from '../useSyncedQuery';

const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

const storeReportAtom = atom(null, (_get, set, report: WeatherReportRead) =>
  set(syncedWeatherAtom, report.weather),
);

export function useWeatherSync(): void {
  const path = { tablet_id: useAtomValue(pairedTabletIdAtom) };
  useSyncedQuery(
    { ...getWeatherOptions({ path }), refetchInterval: REFRESH_INTERVAL_MS },
    storeReportAtom,
  );
}
