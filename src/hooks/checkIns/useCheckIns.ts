import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listCheckInsOptions } from '@/apis/generated/@tanstack/react-query.gen';
import type { CheckInRead } from '@/apis/generated/types.gen';
import { getTrendStartDate } from '@/domain/checkIn/trend';

/** The check-ins of the 14 days that end on `endDate`, oldest first. Requires Plus. */
export function useCheckIns(
  tabletId: string,
  endDate: string,
): UseQueryResult<CheckInRead[], unknown> {
  const query = { start_date: getTrendStartDate(endDate), end_date: endDate };
  return useQuery(listCheckInsOptions({ path: { tablet_id: tabletId }, query }));
}
