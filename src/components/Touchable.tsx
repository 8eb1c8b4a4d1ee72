import { useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { COLORS, type ColorName } from '@/config/tokens';
import { useServices } from '@/hooks/useServices';

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'disabled' | 'onPress'
> {
  accessibilityLabel: string;
  onPress: () => void;
  isDisabled?: boolean;
  /** Offset of the solid shadow. A press moves the control into it; at 0 a press dims it. */
  shadowOffset?: number;
  shadowColor?: ColorName;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function createOffsetShadow(offset: number, color: ColorName = 'ink'): ViewStyle {
  return { boxShadow: `${offset}px ${offset}px 0px ${COLORS[color]}` };
}

/** The base of every control: role, label, pressed state and haptic feedback. */
export function Touchable({
  onPress,
  isDisabled = false,
  shadowOffset = 0,
  shadowColor,
  style,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { haptics } = useServices();
  const [isPressed, setIsPressed] = useState(false);
  const translation = isPressed ? shadowOffset : 0;
  const hasShadow = shadowOffset > 0;

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      onPress={() => {
        haptics.playTap();
        onPress();
      }}
      style={[
        hasShadow && createOffsetShadow(shadowOffset - translation, shadowColor),
        hasShadow && { transform: [{ translateX: translation }, { translateY: translation }] },
        { opacity: isDisabled || (isPressed && !hasShadow) ? 0.55 : 1 },
        style,
      ]}
      {...pressableProps}
    />
  );
}
