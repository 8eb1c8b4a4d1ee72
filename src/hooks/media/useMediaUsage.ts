import { useQuery } from '@tanstack/react-query';

import type { MediaUsageRead } from '@/apis/generated';
import { getMediaUsageOptions } from '@/apis/generated/@tanstack/react-query.gen';

export function useMediaUsage(tabletId: string): MediaUsageRead | undefined {
  return useQuery(getMediaUsageOptions({ path: { tablet_id: tabletId } })).data;
}
