import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { COLORS, getForegroundColor, type ColorName } from '@/config/tokens';

interface RoundCallButtonProps {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  accessibilityLabel?: string;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export function RoundCallButton({
  label,
  icon,
  accessibilityLabel = label,
  color = 'surface',
  size = 56,
  ...touchableProps
}: RoundCallButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      className="flex-1 items-center gap-1"
      {...touchableProps}
    >
      <View
        className="items-center justify-center rounded-full border-2 border-ink"
        style={{ width: size, height: size, backgroundColor: COLORS[color] }}
      >
        <AppIcon icon={icon} size={size * 0.44} color={getForegroundColor(color)} />
      </View>
      <AppText variant="label" maxFontSizeMultiplier={1.3} className="text-center">
        {label}
      </AppText>
    </Touchable>
  );
}
