import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { invalidateResource } from '@/apis/queryClient';

/** Returns an `onSuccess` handler that refetches the queries with the given OpenAPI tags. */
export function useInvalidateResources(): (...resources: string[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    async (...resources) => {
      await Promise.all(resources.map((resource) => invalidateResource(queryClient, resource)));
    },
    [queryClient],
  );
}
