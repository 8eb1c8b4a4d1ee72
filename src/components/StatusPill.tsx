import type { LucideIcon } from 'lucide-react-native';
import Crown from 'lucide-react-native/icons/crown';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, type ColorName } from '@/config/tokens';

import { AppIcon } from './AppIcon';
import { AppText, MAX_FONT_SCALE, MAX_TITLE_FONT_SCALE } from './AppText';
import { mergeClassNames } from './mergeClassNames';

export const STATUS_COLORS = {
  done: { background: 'doneFill', foreground: 'doneText' },
  missed: { background: 'missedFill', foreground: 'missedText' },
  unknown: { background: 'unknownFill', foreground: 'unknownText' },
  upcoming: { background: 'upcomingFill', foreground: 'upcomingText' },
  neutral: { background: 'divider', foreground: 'ink' },
  dark: { background: 'ink', foreground: 'surface' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type StatusTone = keyof typeof STATUS_COLORS;

interface StatusPillProps {
  label: string;
  tone: StatusTone;
  icon?: LucideIcon;
  maxFontScale?: number;
  className?: string;
  testID?: string;
}

export function StatusPill({
  label,
  tone,
  icon,
  maxFontScale = MAX_FONT_SCALE,
  className,
  testID,
}: StatusPillProps): ReactElement {
  const { background, foreground } = STATUS_COLORS[tone];
  return (
    <View
      testID={testID}
      className={mergeClassNames(
        'max-w-full flex-row items-center gap-1 rounded-xl px-2.5 py-1',
        className,
      )}
      style={{ backgroundColor: COLORS[background] }}
    >
      {icon && <AppIcon icon={icon} size={14} color={foreground} />}
      <AppText
        variant="label"
        color={foreground}
        maxFontSizeMultiplier={maxFontScale}
        className="shrink"
      >
        {label}
      </AppText>
    </View>
  );
}

export function PlusPill(): ReactElement {
  return <StatusPill label="Plus" tone="dark" icon={Crown} maxFontScale={MAX_TITLE_FONT_SCALE} />;
}
