import type { ReactNode } from 'react';

import { useTablet } from '@/hooks/tablets/useTablet';

import { DataRightsCard } from './management/DataRightsCard';
import { DeviceSettingsCard } from './management/DeviceSettingsCard';

/** The settings cards for a tablet's details, device, ownership and deletion. */
export function TabletManagementSection({ tabletId }: { tabletId: string }): ReactNode {
  const tablet = useTablet(tabletId).data;
  if (!tablet) return null;
  return (
    <>
      <DeviceSettingsCard tablet={tablet} />
      <DataRightsCard tablet={tablet} />
    </>
  );
}
