import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, type ColorName } from '@/config/tokens';

import { mergeClassNames } from './mergeClassNames';

export const MAX_FONT_SCALE = 2;
/** For text that is large already, or pinned so that it takes room from the content. */
export const MAX_TITLE_FONT_SCALE = 1.3;

const VARIANT_CLASSES = {
  title: 'font-bold text-4xl leading-[44px] tracking-tight',
  heading: 'font-bold text-2xl',
  cardTitle: 'font-bold text-xl leading-[26px]',
  bodyStrong: 'font-bold text-base leading-[22px]',
  body: 'font-medium text-base leading-[22px]',
  label: 'font-bold text-sm',
  caption: 'font-medium text-sm',
} as const;

export interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  hasTabularFigures?: boolean;
}

export function AppText({
  variant = 'body',
  color,
  hasTabularFigures = false,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' || variant === 'heading' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE
      }
      className={mergeClassNames('text-ink', VARIANT_CLASSES[variant], className)}
      style={[
        color && { color: COLORS[color] },
        hasTabularFigures && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...textProps}
    />
  );
}
