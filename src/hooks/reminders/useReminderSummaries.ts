import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ReminderSummaryRead } from '@/apis/generated';
import { listReminderSummariesOptions } from '@/apis/generated/@tanstack/react-query.gen';
import { MINUTE_MS } from '@/domain/time';

/** No change event marks a tablet's midnight, when its counts start again. */
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

/** Today's progress on each tablet that the account is an owner or caregiver of. */
export function useReminderSummaries(): UseQueryResult<ReminderSummaryRead[], unknown> {
  return useQuery({ ...listReminderSummariesOptions(), refetchInterval: REFETCH_INTERVAL_MS });
}
