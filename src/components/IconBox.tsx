import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { COLORS, getForegroundColor, OUTLINE_WIDTHS, type ColorName } from '@/config/tokens';

import { AppIcon } from './AppIcon';

const LARGE_BOX_SIZE = 96;

interface OutlinedSquareProps {
  color: ColorName;
  size: number;
  children: ReactNode;
}

export function OutlinedSquare({ color, size, children }: OutlinedSquareProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center border-ink"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.32,
        borderWidth: size >= LARGE_BOX_SIZE ? OUTLINE_WIDTHS.tablet : OUTLINE_WIDTHS.phone,
        backgroundColor: COLORS[color],
      }}
    >
      {children}
    </View>
  );
}

interface IconBoxProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
}

export function IconBox({ icon, color = 'surface', size = 44 }: IconBoxProps): ReactElement {
  return (
    <OutlinedSquare color={color} size={size}>
      <AppIcon icon={icon} size={Math.round(size * 0.52)} color={getForegroundColor(color)} />
    </OutlinedSquare>
  );
}
