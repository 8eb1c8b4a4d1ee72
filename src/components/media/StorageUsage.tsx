import type { ReactElement } from 'react';

import { formatFileSize } from '@/domain/media/formatFileSize';
import { useMediaUsage } from '@/hooks/media/useMediaUsage';

import { AppText } from '../AppText';

/** States the tablet's quota, which photos, messages and music share. */
export function StorageUsage({ tabletId }: { tabletId: string }): ReactElement {
  const usage = useMediaUsage(tabletId);
  return (
    <AppText variant="caption" color="muted" className="min-h-5">
      {usage && `${formatFileSize(usage.used_bytes)} of ${formatFileSize(usage.quota_bytes)} used`}
    </AppText>
  );
}
