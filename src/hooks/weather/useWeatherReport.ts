import { useQuery } from '@tanstack/react-query';

import type { WeatherReportRead } from '@/apis/generated';
import { getWeatherOptions } from '@/apis/generated/@tanstack/react-query.gen';

/** Undefined while loading and after a failed request. */
export function useWeatherReport(tabletId: string): WeatherReportRead | undefined {
  return useQuery(getWeatherOptions({ path: { tablet_id: tabletId } })).data;
}
