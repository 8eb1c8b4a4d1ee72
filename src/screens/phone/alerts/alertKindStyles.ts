import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Crown from 'lucide-react-native/icons/crown';
import Hand from 'lucide-react-native/icons/hand';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import PhoneIncoming from 'lucide-react-native/icons/phone-incoming';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import type { AlertKind } from '@/apis/generated/types.gen';
import type { ColorName } from '@/config/tokens';

interface AlertKindStyle {
  icon: LucideIcon;
  color: ColorName;
  /** The screen where a caregiver follows the alert up. */
  link?: {
    label: string;
    route: 'Call' | 'CheckIns' | 'Meetings' | 'Reminders' | 'Subscription' | 'TabletHome';
  };
}

const TABLET_LINK = { label: 'View tablet', route: 'TabletHome' } as const;

export const ALERT_KIND_STYLES: Record<AlertKind, AlertKindStyle> = {
  help: { icon: Hand, color: 'red', link: TABLET_LINK },
  reminder_missed: {
    icon: AlarmClock,
    color: 'yellow',
    link: { label: 'Reminders', route: 'Reminders' },
  },
  check_in_concern: {
    icon: HeartPulse,
    color: 'purple',
    link: { label: 'Check-ins', route: 'CheckIns' },
  },
  tablet_offline: { icon: WifiOff, color: 'orange', link: TABLET_LINK },
  battery_low: { icon: BatteryLow, color: 'orange', link: TABLET_LINK },
  meeting_failed: {
    icon: CalendarX,
    color: 'blue',
    link: { label: 'Meetings', route: 'Meetings' },
  },
  call_request: {
    icon: PhoneIncoming,
    color: 'green',
    link: { label: 'Call back', route: 'Call' },
  },
  plus_ending: { icon: Crown, color: 'yellow', link: { label: 'See Plus', route: 'Subscription' } },
  test: { icon: BellRing, color: 'blue' },
};
