import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';

import { MIN_TARGET_SIZES, type ColorName } from '@/config/tokens';

import { IconBox } from './IconBox';
import { Touchable } from './Touchable';

export interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  color,
  size = MIN_TARGET_SIZES.phone,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable accessibilityLabel={label} {...touchableProps}>
      <IconBox icon={icon} color={color} size={size} />
    </Touchable>
  );
}
