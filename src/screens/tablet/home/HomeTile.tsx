import type { LucideIcon } from 'lucide-react-native';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { TabletPill } from '@/components/tablet/TabletPill';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { ColorName } from '@/config/tokens';

export interface TileAppearance {
  label: string;
  color?: ColorName;
  outlineColor?: ColorName;
  icon?: LucideIcon;
  /** Replaces the icon box. */
  Illustration?: ComponentType<{ size: number }>;
}

interface HomeTileProps extends TileAppearance {
  /** The height of the tile's row, from which the padding and the icon's size follow. */
  height: number;
  /** The tile is alone in its row, so the label goes beside the icon. */
  isWide: boolean;
  badge?: string;
  onPress: () => void;
}

export function HomeTile({
  label,
  icon,
  Illustration,
  height,
  isWide,
  badge,
  ...cardProps
}: HomeTileProps): ReactElement {
  const { scale, isCompact, isPortrait } = useTabletScale();
  // A short tile in portrait is wide enough for its label to go beside the icon.
  const isInline = isPortrait && !isWide && height < scale(150);
  const padding = Math.min(scale(24), height * 0.09);
  const iconSize = Math.min(scale(96), height * (isWide || isInline ? 0.52 : 0.36));
  const textColor = cardProps.outlineColor;
  const badgePill = badge ? <TabletPill label={badge} /> : null;
  const picture = (
    <>
      {icon && <IconBox icon={icon} color={textColor} size={iconSize} />}
      {Illustration && <Illustration size={iconSize * 1.25} />}
    </>
  );

  const fittedLabel = (
    <FittedText
      variant="tile"
      size={isCompact || isInline ? 37 : undefined}
      color={textColor}
      maxLines={1}
      maxHeight={height * 0.36}
      className={isInline ? 'flex-1' : undefined}
    >
      {label}
    </FittedText>
  );

  return (
    <TabletPressableCard
      accessibilityLabel={badge ? `${label}, ${badge}` : label}
      className={
        isWide || isInline
          ? 'flex-1 flex-row items-center justify-center'
          : 'flex-1 justify-between'
      }
      style={{
        paddingVertical: padding,
        paddingHorizontal: scale(22),
        columnGap: scale(isWide ? 22 : 14),
      }}
      {...cardProps}
    >
      {isWide && (
        <>
          {picture}
          <TabletText
            variant={height > scale(160) && !isCompact ? 'title' : 'tile'}
            color={textColor}
          >
            {label}
          </TabletText>
          {badgePill}
        </>
      )}
      {isInline && (
        <>
          {badgePill ?? picture}
          {fittedLabel}
        </>
      )}
      {!isWide && !isInline && (
        <>
          <View className="flex-row items-start" style={{ height: iconSize }}>
            {picture}
            {/* In the row's flow, Yoga would clip the badge's text to the height of the icon. */}
            <View className="absolute right-0 top-0">{badgePill}</View>
          </View>
          {fittedLabel}
        </>
      )}
    </TabletPressableCard>
  );
}
