import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, ICON_STROKE_WIDTH, type ColorName } from '@/config/tokens';

interface AppIconProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function AppIcon({ icon: Icon, size = 22, color = 'ink' }: AppIconProps): ReactElement {
  return (
    <View aria-hidden>
      <Icon size={size} color={COLORS[color]} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
