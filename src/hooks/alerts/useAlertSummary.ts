import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getAlertSummaryOptions } from '@/apis/generated/@tanstack/react-query.gen';
import type { AlertSummaryRead } from '@/apis/generated/types.gen';
import { SECOND_MS } from '@/domain/time';

/** Change events keep it current; polling covers a network that blocks the socket. */
const POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The account's number of open alerts, and the most urgent one of each tablet. */
export function useAlertSummary(): UseQueryResult<AlertSummaryRead, unknown> {
  return useQuery({ ...getAlertSummaryOptions(), refetchInterval: POLL_INTERVAL_MS });
}
