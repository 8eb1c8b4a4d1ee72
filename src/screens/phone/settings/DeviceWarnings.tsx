import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { Notice } from '@/components/Notice';
import { listPermissionWarnings } from '@/domain/settings/deviceWarnings';

const REMEDY = 'To fix this, hold the clock on the tablet for 5 seconds and follow the checklist.';

export function DeviceWarnings({ tablet }: { tablet: TabletRead }): ReactElement | null {
  const warnings = listPermissionWarnings(tablet.device_status);
  if (warnings.length === 0) return null;
  return <Notice tone="unknown" icon={TriangleAlert} message={[...warnings, REMEDY].join('\n')} />;
}
