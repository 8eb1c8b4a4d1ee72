import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { COLORS, SHADOW_OFFSETS, type ColorName } from '@/config/tokens';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'border-ink bg-green', foreground: 'ink' },
  dark: { classes: 'border-ink bg-ink', foreground: 'surface' },
  secondary: { classes: 'border-ink bg-surface', foreground: 'ink' },
  danger: { classes: 'border-ink bg-red', foreground: 'surface' },
  dangerOutline: { classes: 'border-red bg-surface', foreground: 'red' },
  text: { classes: 'border-transparent', foreground: 'ink' },
} satisfies Record<string, { classes: string; foreground: ColorName }>;

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
  testID?: string;
}

export function ActionButton({
  label,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
  ...touchableProps
}: ActionButtonProps): ReactElement {
  const { classes, foreground } = VARIANTS[variant];
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      // A busy button ignores presses but stays legible.
      style={isLoading && { opacity: 1 }}
      shadowOffset={variant === 'primary' && !isCompact ? SHADOW_OFFSETS.phone : 0}
      className={mergeClassNames(
        'flex-row items-center justify-center gap-2 border-2 py-2',
        isCompact ? 'min-h-12 rounded-control px-4' : 'min-h-14 rounded-card px-5',
        classes,
        className,
      )}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={COLORS[foreground]} />}
      {!isLoading && icon && <AppIcon icon={icon} size={20} color={foreground} />}
      <AppText
        variant="bodyStrong"
        color={foreground}
        className={mergeClassNames(
          'shrink text-center',
          !isCompact && variant !== 'text' && 'text-lg',
          variant === 'text' && 'underline',
        )}
      >
        {label}
      </AppText>
    </Touchable>
  );
}
