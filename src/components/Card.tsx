import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { COLORS, SHADOW_OFFSETS, type ColorName } from '@/config/tokens';

import { mergeClassNames } from './mergeClassNames';
import { createOffsetShadow, Touchable, type TouchableProps } from './Touchable';

const CARD_CLASSES = 'rounded-card border-2 border-ink p-4';

interface CardAppearance {
  color?: ColorName;
  /** Adds the offset shadow. */
  isFeatured?: boolean;
}

export function Card({
  color = 'surface',
  isFeatured = false,
  className,
  style,
  ...viewProps
}: CardAppearance & ViewProps): ReactElement {
  return (
    <View
      className={mergeClassNames(CARD_CLASSES, className)}
      style={[
        { backgroundColor: COLORS[color] },
        isFeatured && createOffsetShadow(SHADOW_OFFSETS.phone),
        style,
      ]}
      {...viewProps}
    />
  );
}

export function PressableCard({
  color = 'surface',
  isFeatured = false,
  className,
  style,
  ...touchableProps
}: CardAppearance & TouchableProps): ReactElement {
  return (
    <Touchable
      shadowOffset={isFeatured ? SHADOW_OFFSETS.phone : 0}
      className={mergeClassNames(CARD_CLASSES, className)}
      style={[{ backgroundColor: COLORS[color] }, style]}
      {...touchableProps}
    />
  );
}
