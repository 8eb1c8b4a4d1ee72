import { useAtomValue } from 'jotai';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPill } from '@/components/tablet/TabletPill';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import { isOfflineAtom } from '@/stores/connection';
import { isBatteryLowAtom } from '@/stores/device';

function selectText(
  isOffline: boolean,
  isBatteryLow: boolean,
  isBrief: boolean,
): string | undefined {
  if (isBatteryLow) return isOffline ? 'No internet. Please plug me in' : 'Please plug me in';
  if (!isOffline) return undefined;
  return isBrief ? 'No internet' : 'No internet. Your reminders still work.';
}

/** Says that the tablet is offline or low on battery, on Home and on the slideshow. */
export function DeviceNotice(): ReactElement | null {
  const { isHeightConstrained } = useTabletScale();
  const isBatteryLow = useAtomValue(isBatteryLowAtom);
  const text = selectText(useAtomValue(isOfflineAtom), isBatteryLow, isHeightConstrained);
  useScreenReaderAnnouncement(text);
  if (!text) return null;

  return (
    <View role="status" className="max-w-full items-start">
      <TabletPill
        icon={isBatteryLow ? PlugZap : WifiOff}
        color={isBatteryLow ? 'yellow' : 'orange'}
        label={text}
      />
    </View>
  );
}
