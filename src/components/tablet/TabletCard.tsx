import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { COLORS, OUTLINE_WIDTHS, RADII, SHADOW_OFFSETS, type ColorName } from '@/config/tokens';

import { Touchable, type TouchableProps } from '../Touchable';
import { useTabletScale } from './useTabletScale';

interface TabletCardAppearance {
  color?: ColorName;
  outlineColor?: ColorName;
}

function useCardStyle({
  color = 'surface',
  outlineColor = 'ink',
}: TabletCardAppearance): ViewStyle {
  const { scale } = useTabletScale();
  return {
    backgroundColor: COLORS[color],
    borderColor: COLORS[outlineColor],
    borderWidth: OUTLINE_WIDTHS.tablet,
    borderRadius: scale(RADII.panel),
    padding: scale(24),
  };
}

export function TabletCard({
  color,
  outlineColor,
  style,
  ...viewProps
}: TabletCardAppearance & ViewProps): ReactElement {
  return <View style={[useCardStyle({ color, outlineColor }), style]} {...viewProps} />;
}

export function TabletPressableCard({
  color,
  outlineColor,
  style,
  ...touchableProps
}: TabletCardAppearance & TouchableProps): ReactElement {
  return (
    <Touchable
      shadowOffset={SHADOW_OFFSETS.tablet}
      shadowColor={outlineColor}
      // A tremor moves the finger during a press, which must not cancel it.
      pressRetentionOffset={60}
      style={[useCardStyle({ color, outlineColor }), style]}
      {...touchableProps}
    />
  );
}
