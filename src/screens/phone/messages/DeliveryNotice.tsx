import { useAtomValue } from 'jotai';
import Moon from 'lucide-react-native/icons/moon';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';

import type { TabletRead } from '@/apis/generated';
import { Notice } from '@/components/Notice';
import { isNightTime } from '@/domain/tablet/night';
import { getLocalTime } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';

/** Says why a message sent now would not be shown at once. */
export function DeliveryNotice({ tablet }: { tablet: TabletRead }): ReactElement | null {
  const localTime = getLocalTime(useAtomValue(currentMinuteAtom), tablet.timezone);
  if (!tablet.is_online) {
    const message = "The tablet is offline. It will show new messages when it's back.";
    return <Notice tone="unknown" icon={WifiOff} message={message} />;
  }
  if (!isNightTime(localTime, tablet.night_start, tablet.night_end)) return null;
  const message = `It's night for ${tablet.recipient_name}. New messages wait until morning.`;
  return <Notice icon={Moon} message={message} />;
}
