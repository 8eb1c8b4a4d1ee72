import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/config/tokens';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Card, PressableCard } from './Card';
import { IconBox } from './IconBox';
import { StatusPill, type StatusTone } from './StatusPill';

const ROW_CLASSES = 'flex-row items-center gap-3 p-3.5';

export interface ListRowProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  /** Falsy entries are left out. */
  details: (string | null | undefined | false)[];
  status?: { label: string; tone: StatusTone } | null;
  onPress?: () => void;
}

/** The card of one item in a list, which a screen reader reads as one sentence. */
export function ListRow({
  icon,
  iconColor,
  title,
  details,
  status,
  onPress,
}: ListRowProps): ReactElement {
  const label = [title, ...details, status?.label].filter(Boolean).join(', ');
  const content = (
    <>
      <IconBox icon={icon} color={iconColor} />
      {/* The status wraps beneath the text when they do not fit side by side. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className="max-w-full grow">
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {status && <StatusPill {...status} />}
      </View>
      {onPress && !status && <AppIcon icon={ChevronRight} />}
    </>
  );

  return onPress ? (
    <PressableCard accessibilityLabel={label} className={ROW_CLASSES} onPress={onPress}>
      {content}
    </PressableCard>
  ) : (
    <Card accessible className={ROW_CLASSES}>
      {content}
    </Card>
  );
}
