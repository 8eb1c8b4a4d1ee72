import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Pill from 'lucide-react-native/icons/pill';
import Stethoscope from 'lucide-react-native/icons/stethoscope';

import type { ColorName } from '@/config/tokens';
import type { Occurrence } from '@/domain/reminders/occurrences';

interface ReminderKindStyle {
  icon: LucideIcon;
  color: ColorName;
  label: string;
}

export const REMINDER_KIND_STYLES: Record<Occurrence['kind'], ReminderKindStyle> = {
  medication: { icon: Pill, color: 'yellow', label: 'Medication' },
  appointment: { icon: Stethoscope, color: 'orange', label: 'Appointment' },
  routine: { icon: AlarmClock, color: 'blue', label: 'Routine' },
  checkin: { icon: HeartPulse, color: 'purple', label: 'Check-in' },
};
