import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import Crown from 'lucide-react-native/icons/crown';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Image from 'lucide-react-native/icons/image';
import MessageCircleQuestionMark from 'lucide-react-native/icons/message-circle-question-mark';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Music from 'lucide-react-native/icons/music';
import PhoneCall from 'lucide-react-native/icons/phone-call';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';

import type { Feature } from '@/apis/generated';
import type { ColorName } from '@/config/tokens';

export type TileRoute =
  | 'Messages'
  | 'Reminders'
  | 'CheckIns'
  | 'Contacts'
  | 'Photos'
  | 'Meetings'
  | 'Music'
  | 'FamilyAnswers'
  | 'CallLog'
  | 'TabletAlerts'
  | 'TabletSettings'
  | 'Subscription';

export interface TileDefinition {
  route: TileRoute;
  label: string;
  icon: LucideIcon;
  color: ColorName;
  /** The Plus feature that the tile needs, and its name in the upgrade prompt. */
  requirement?: { feature: Feature; featureName: string };
}

export const CALLER_TILES: TileDefinition[] = [
  { route: 'Messages', label: 'Messages', icon: MessageSquare, color: 'blue' },
];

export const CAREGIVER_TILES: TileDefinition[] = [
  ...CALLER_TILES,
  { route: 'Reminders', label: 'Reminders', icon: AlarmClock, color: 'yellow' },
  {
    route: 'CheckIns',
    label: 'Check-ins',
    icon: HeartPulse,
    color: 'purple',
    requirement: { feature: 'check_ins', featureName: 'daily check-ins' },
  },
  { route: 'Contacts', label: 'Contacts', icon: UsersRound, color: 'orange' },
  { route: 'Photos', label: 'Photos', icon: Image, color: 'orange' },
  {
    route: 'Meetings',
    label: 'Meetings',
    icon: Calendar,
    color: 'blue',
    requirement: { feature: 'meetings', featureName: 'meetings and classes' },
  },
  {
    route: 'Music',
    label: 'Music',
    icon: Music,
    color: 'green',
    requirement: { feature: 'music', featureName: 'music' },
  },
  {
    route: 'FamilyAnswers',
    label: 'Family answers',
    icon: MessageCircleQuestionMark,
    color: 'purple',
    requirement: { feature: 'companion', featureName: 'Sunny, the voice companion' },
  },
  { route: 'TabletSettings', label: 'Settings', icon: Settings, color: 'surface' },
  { route: 'Subscription', label: 'Subscription', icon: Crown, color: 'yellow' },
  { route: 'CallLog', label: 'Call log', icon: PhoneCall, color: 'green' },
  { route: 'TabletAlerts', label: 'Alerts', icon: Bell, color: 'orange' },
];
