import { useAtomValue } from 'jotai';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPill } from '@/components/tablet/TabletPill';
import { isOfflineAtom } from '@/stores/connection';
import { isBatteryLowAtom } from '@/stores/device';

import { OfflineBanner } from './OfflineBanner';

export function HomeNotices(): ReactElement | null {
  const isOffline = useAtomValue(isOfflineAtom);
  const isBatteryLow = useAtomValue(isBatteryLowAtom);
  if (!isOffline && !isBatteryLow) return null;

  return (
    <View role="status" className="-my-2 flex-row flex-wrap justify-center gap-3">
      <OfflineBanner isBrief={isBatteryLow} />
      {isBatteryLow && <TabletPill icon={PlugZap} color="yellow" label="Please plug me in" />}
    </View>
  );
}
