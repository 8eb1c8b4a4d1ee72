import { useAtomValue } from 'jotai';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPill } from '@/components/tablet/TabletPill';
import { isOfflineAtom } from '@/stores/connection';
import { isBatteryLowAtom } from '@/stores/device';

import { OfflineBanner } from './OfflineBanner';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

const LOW_BATTERY_TEXT = 'Please plug me in';

export function HomeNotices(): ReactElement | null {
  const isOffline = useAtomValue(isOfflineAtom);
  const isBatteryLow = useAtomValue(isBatteryLowAtom);
  useScreenReaderAnnouncement(isBatteryLow ? LOW_BATTERY_TEXT : undefined);
  if (!isOffline && !isBatteryLow) return null;

  return (
    <View role="status" className="-my-2 flex-row flex-wrap justify-center gap-3">
      <OfflineBanner isBrief={isBatteryLow} />
      {isBatteryLow && <TabletPill icon={PlugZap} color="yellow" label={LOW_BATTERY_TEXT} />}
    </View>
  );
}
