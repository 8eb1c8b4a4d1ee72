import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, FONT_FAMILIES, TABLET_FONT_SIZES, type ColorName } from '@/config/tokens';

import { useTabletScale } from './useTabletScale';

export const LINE_HEIGHT_RATIO = 1.22;
export const CLOCK_LINE_HEIGHT_RATIO = 1.05;

export interface TabletTextProps extends TextProps {
  variant?: keyof typeof TABLET_FONT_SIZES;
  /** Overrides the variant's font size, in reference (1280x800) units. */
  size?: number;
  color?: ColorName;
  /** Defaults to true, except for `body` and `caption`. */
  isBold?: boolean;
  hasTabularFigures?: boolean;
}

export function TabletText({
  variant = 'body',
  size = TABLET_FONT_SIZES[variant],
  color = 'ink',
  isBold = variant !== 'body' && variant !== 'caption',
  hasTabularFigures = variant === 'clock',
  style,
  ...textProps
}: TabletTextProps): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const fontSize = variant === 'clock' ? scale(size) : scaleFont(size);
  return (
    <Text
      // `scaleFont` has applied the system text size.
      allowFontScaling={false}
      style={[
        {
          color: COLORS[color],
          fontFamily: isBold ? FONT_FAMILIES.bold : FONT_FAMILIES.medium,
          fontSize,
          lineHeight:
            fontSize * (variant === 'clock' ? CLOCK_LINE_HEIGHT_RATIO : LINE_HEIGHT_RATIO),
        },
        hasTabularFigures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
