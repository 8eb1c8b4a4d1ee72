import { useAtomValue } from 'jotai';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import { AppIcon } from '@/components/AppIcon';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';
import { isOfflineAtom } from '@/stores/connection';
import { isBatteryLowAtom } from '@/stores/device';

function selectText(isOffline: boolean, isBatteryLow: boolean): string | undefined {
  if (isBatteryLow) return isOffline ? 'No internet. Please plug me in' : 'Please plug me in';
  return isOffline ? 'No internet. Your reminders still work.' : undefined;
}

/** Says that the tablet is offline or low on battery, on Home and on the slideshow. */
export function DeviceNotice(): ReactElement | null {
  const { scale, scaleFont } = useTabletScale();
  const isBatteryLow = useAtomValue(isBatteryLowAtom);
  const text = selectText(useAtomValue(isOfflineAtom), isBatteryLow);
  useScreenReaderAnnouncement(text);
  if (!text) return null;

  return (
    <TabletCard
      role="status"
      color={isBatteryLow ? 'yellow' : 'orange'}
      className="flex-row items-center"
      style={{ gap: scale(10), paddingVertical: scale(4), paddingHorizontal: scale(18) }}
    >
      <AppIcon icon={isBatteryLow ? PlugZap : WifiOff} size={scaleFont(30)} />
      <FittedText variant="caption" isBold maxLines={1} canGrow className="flex-1">
        {text}
      </FittedText>
    </TabletCard>
  );
}
