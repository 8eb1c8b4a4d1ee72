import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, getForegroundColor, type ColorName } from '@/config/tokens';

import { AppIcon } from '../AppIcon';
import { mergeClassNames } from '../mergeClassNames';
import { TabletText } from './TabletText';
import { useTabletScale } from './useTabletScale';

export interface TabletPillProps {
  label: string;
  icon?: LucideIcon;
  color?: ColorName;
  className?: string;
  testID?: string;
}

export function TabletPill({
  label,
  icon,
  color = 'ink',
  className,
  testID,
}: TabletPillProps): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const foreground = getForegroundColor(color);
  return (
    <View
      testID={testID}
      className={mergeClassNames(
        'max-w-full flex-row items-center rounded-full border-2 border-ink',
        className,
      )}
      style={{
        backgroundColor: COLORS[color],
        gap: scale(10),
        paddingHorizontal: scale(20),
        paddingVertical: scale(6),
      }}
    >
      {icon && <AppIcon icon={icon} size={scaleFont(30)} color={foreground} />}
      <TabletText variant="caption" isBold color={foreground} className="shrink">
        {label}
      </TabletText>
    </View>
  );
}
