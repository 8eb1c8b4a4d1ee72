import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { getForegroundColor, type ColorName } from '@/config/tokens';

import { AppIcon } from '../AppIcon';
import { TabletPressableCard } from './TabletCard';
import { TabletText } from './TabletText';
import { useTabletScale } from './useTabletScale';

const SIZES = {
  regular: { height: 96, fontSize: 34 },
  large: { height: 130, fontSize: 46 },
  huge: { height: 190, fontSize: 64 },
} as const;

export interface TabletButtonProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  color?: ColorName;
  /** The color of the outline, shadow, icon and label, such as `red` for Help. */
  outlineColor?: ColorName;
  size?: keyof typeof SIZES;
  /** Overrides the size's font size, in reference (1280x800) units. */
  fontSize?: number;
  /** Puts the icon above the label. */
  isStacked?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function TabletButton({
  label,
  icon,
  color = 'surface',
  size = 'regular',
  fontSize = SIZES[size].fontSize,
  isStacked = false,
  accessibilityLabel = label,
  style,
  ...cardProps
}: TabletButtonProps): ReactElement {
  const { scale, scaleFont, scaleTarget } = useTabletScale();
  const foreground = cardProps.outlineColor ?? getForegroundColor(color);
  return (
    <TabletPressableCard
      accessibilityLabel={accessibilityLabel}
      color={color}
      style={[
        {
          flexDirection: isStacked ? 'column' : 'row',
          alignItems: 'center',
          justifyContent: 'center',
          gap: scale(isStacked ? 4 : 14),
          minHeight: scaleTarget(SIZES[size].height),
          paddingVertical: scale(8),
          paddingHorizontal: scale(isStacked ? 8 : 30),
        },
        style,
      ]}
      {...cardProps}
    >
      {icon && <AppIcon icon={icon} size={scaleFont(fontSize) * 1.15} color={foreground} />}
      <TabletText
        isBold
        size={fontSize}
        color={foreground}
        numberOfLines={2}
        className="shrink text-center"
      >
        {label}
      </TabletText>
    </TabletPressableCard>
  );
}
