import { StatusPill, type StatusTone } from './StatusPill';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View, ActivityIndicator, useWindowDimensions } from 'react-native';

import { COLORS, type ColorName } from '@/config/tokens';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconBox } from './IconBox';
import { SectionLabel } from './SectionLabel';
import { Touchable } from './Touchable';

/** Above this scale, a row's words need the width that its icon takes. */
const MAX_ICON_FONT_SCALE = 1.5;

interface SettingsCardProps {
  title?: string;
  children: ReactNode;
  testID?: string;
}

/** A card of rows with a divider between each two. */
export function SettingsCard({ title, children, testID }: SettingsCardProps): ReactElement {
  return (
    <View testID={testID} className="gap-2.5">
      {title ? <SectionLabel>{title}</SectionLabel> : null}
      <Card className="py-1">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={index > 0 ? 'border-t border-divider' : undefined}>{row}</View>
        ))}
      </Card>
    </View>
  );
}

export interface RowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  iconColor?: ColorName;
  testID?: string;
}

interface SettingsRowProps extends RowProps {
  value?: string;
  /** Shows `value` as a status pill. */
  valueTone?: StatusTone;
  /** Shown at the end of the row, in place of the chevron. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isLoading?: boolean;
  onPress?: () => void;
}

export function SettingsRow({
  label,
  description,
  icon,
  iconColor = 'purple',
  value,
  valueTone,
  trailing,
  isDestructive = false,
  isLoading = false,
  onPress,
  testID,
}: SettingsRowProps): ReactElement {
  const hasIconRoom = useWindowDimensions().fontScale <= MAX_ICON_FONT_SCALE;
  const content = (
    <View testID={testID} className="min-h-14 flex-row items-center gap-3 py-2">
      {icon && hasIconRoom && (
        <IconBox icon={icon} color={isDestructive ? 'red' : iconColor} size={40} />
      )}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText
            variant="bodyStrong"
            color={isDestructive ? 'red' : 'ink'}
            className="max-w-full"
          >
            {label}
          </AppText>
          {value && valueTone ? <StatusPill label={value} tone={valueTone} /> : null}
          {value && !valueTone ? <AppText className="max-w-full">{value}</AppText> : null}
        </View>
        {description ? (
          <AppText variant="caption" color="muted">
            {description}
          </AppText>
        ) : null}
      </View>
      {isLoading && <ActivityIndicator aria-hidden color={COLORS.ink} />}
      {trailing ?? (onPress && !isLoading && <AppIcon icon={ChevronRight} size={20} />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <Touchable
      accessibilityLabel={value ? `${label}, ${value}` : label}
      accessibilityHint={description}
      aria-busy={isLoading}
      isDisabled={isLoading}
      onPress={onPress}
    >
      {content}
    </Touchable>
  );
}
