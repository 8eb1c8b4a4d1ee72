import type { LucideIcon } from 'lucide-react-native';
import Hand from 'lucide-react-native/icons/hand';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Phone from 'lucide-react-native/icons/phone';

import type { ColorName } from '@/config/tokens';
import type { HelpMessage } from '@/domain/help';

interface HelpStyle {
  icon: LucideIcon;
  iconColor: ColorName;
  background: ColorName;
  /** Whether the advice to phone for help is what the recipient should do next. */
  isAdviceUrgent: boolean;
}

const PHONE_STYLE: HelpStyle = {
  icon: Phone,
  iconColor: 'red',
  background: 'missedFill',
  isAdviceUrgent: true,
};

export const HELP_STYLES: Record<HelpMessage['status'], HelpStyle> = {
  trying: { icon: Hand, iconColor: 'yellow', background: 'yellowTint', isAdviceUrgent: false },
  seen: {
    icon: HeartHandshake,
    iconColor: 'green',
    background: 'greenTint',
    isAdviceUrgent: false,
  },
  unreachable: PHONE_STYLE,
  unanswered: PHONE_STYLE,
};
