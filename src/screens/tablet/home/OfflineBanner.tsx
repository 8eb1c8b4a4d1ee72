import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { TabletPill } from '@/components/tablet/TabletPill';
import { isOfflineAtom } from '@/stores/connection';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

export function OfflineBanner({ isBrief = false }: { isBrief?: boolean }): ReactElement | null {
  const isOffline = useAtomValue(isOfflineAtom);
  const label = isBrief ? 'No internet' : 'No internet. Your reminders still work.';
  useScreenReaderAnnouncement(isOffline ? label : undefined);
  return isOffline ? <TabletPill icon={WifiOff} color="orange" label={label} /> : null;
}
