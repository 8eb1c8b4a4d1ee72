import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listTimezonesOptions } from '@/apis/generated/@tanstack/react-query.gen';

/** The server's IANA zone names; Hermes has no `Intl.supportedValuesOf`. */
export function useTimezones(): UseQueryResult<string[], unknown> {
  return useQuery({ ...listTimezonesOptions(), staleTime: Infinity });
}
