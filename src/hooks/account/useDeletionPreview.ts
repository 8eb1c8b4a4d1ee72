import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DeletionPreviewRead } from '@/apis/generated';
import { getDeletionPreviewOptions } from '@/apis/generated/@tanstack/react-query.gen';

export function useDeletionPreview(): UseQueryResult<DeletionPreviewRead, unknown> {
  // Never cached: an outdated list would misstate what an irreversible deletion removes.
  return useQuery({ ...getDeletionPreviewOptions(), staleTime: 0, gcTime: 0 });
}
