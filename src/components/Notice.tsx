import { mergeClassNames } from './mergeClassNames';
import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS } from '@/config/tokens';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { STATUS_COLORS, type StatusTone } from './StatusPill';

interface NoticeProps {
  message: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  /** Controls shown under the message. */
  children?: ReactNode;
  className?: string;
  testID?: string;
}

/** An inline note or warning. */
export function Notice({
  message,
  tone = 'upcoming',
  icon = Info,
  children,
  className,
  testID,
}: NoticeProps): ReactElement {
  const { background, foreground } = STATUS_COLORS[tone];
  return (
    <View
      testID={testID}
      className={mergeClassNames('gap-3 rounded-control p-3', className)}
      style={{ backgroundColor: COLORS[background] }}
    >
      <View className="flex-row gap-2">
        <AppIcon icon={icon} size={20} color={foreground} />
        <AppText variant="caption" color={foreground} className="flex-1">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}
