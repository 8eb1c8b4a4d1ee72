import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { COLORS, type ColorName } from '@/config/tokens';

import { mergeClassNames } from './mergeClassNames';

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
      maxFontSizeMultiplier={variant === 'title' ? 1.3 : 2}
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
