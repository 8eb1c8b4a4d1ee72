import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { TabletPill } from '@/components/tablet/TabletPill';
import { isOfflineAtom } from '@/stores/connection';

export function OfflineBanner({ isBrief = false }: { isBrief?: boolean }): ReactElement | null {
  if (!useAtomValue(isOfflineAtom)) return null;
  return (
    <TabletPill
      icon={WifiOff}
      color="orange"
      label={isBrief ? 'No internet' : 'No internet. Your reminders still work.'}
    />
  );
}
