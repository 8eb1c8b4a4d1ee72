import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import type { ColorName } from '@/config/tokens';

import { IconBox } from '../IconBox';
import { mergeClassNames } from '../mergeClassNames';
import { FittedText } from './FittedText';
import { TabletPressableCard } from './TabletCard';
import { useTabletScale } from './useTabletScale';

export interface TabletTileProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** The color of the outline, shadow, icon box and label, such as `red` for Help. */
  outlineColor?: ColorName;
  icon?: LucideIcon;
  /** Replaces the icon box. */
  illustration?: ReactNode;
  className?: string;
  testID?: string;
}

/** A tile that shares its row or column equally with its siblings. */
export function TabletTile({
  label,
  icon,
  illustration,
  className,
  ...cardProps
}: TabletTileProps): ReactElement {
  const { scale } = useTabletScale();
  return (
    <TabletPressableCard
      accessibilityLabel={label}
      className={mergeClassNames('flex-1 justify-between', className)}
      {...cardProps}
    >
      {illustration ??
        (icon && <IconBox icon={icon} color={cardProps.outlineColor} size={scale(78)} />)}
      <FittedText variant="tile" color={cardProps.outlineColor} maxLines={1}>
        {label}
      </FittedText>
    </TabletPressableCard>
  );
}
