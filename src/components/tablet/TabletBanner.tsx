import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLORS, SHADOW_OFFSETS, type ColorName } from '@/config/tokens';

import { IconBox } from '../IconBox';
import { useScreenReaderAnnouncement } from '../useScreenReaderAnnouncement';
import { FittedText } from './FittedText';
import { TabletText } from './TabletText';
import { useTabletScale } from './useTabletScale';

interface TabletBannerProps {
  icon: LucideIcon;
  iconColor: ColorName;
  color: ColorName;
  /** One small line above `text`. */
  caption?: string;
  text: string;
  /** The banner's button. */
  children?: ReactNode;
  testID: string;
}

/** A bar above the active screen. */
export function TabletBanner({
  icon,
  iconColor,
  color,
  caption,
  text,
  children,
  testID,
}: TabletBannerProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const insets = useSafeAreaInsets();
  useScreenReaderAnnouncement(caption ? `${caption}. ${text}` : text);

  return (
    <View
      testID={testID}
      className="flex-row items-center border-b-[3px] border-ink"
      style={{
        backgroundColor: COLORS[color],
        gap: scale(20),
        paddingTop: Math.max(insets.top, scale(8)),
        paddingBottom: scale(8) + SHADOW_OFFSETS.tablet,
        paddingHorizontal: Math.max(insets.left, insets.right, scale(36)),
      }}
    >
      <IconBox icon={icon} color={iconColor} size={scale(80)} />
      <View className="flex-1">
        {caption ? <TabletText variant="caption">{caption}</TabletText> : null}
        <FittedText variant="tile" maxHeight={scale(isPortrait ? 140 : 96)} canGrow>
          {text}
        </FittedText>
      </View>
      {children}
    </View>
  );
}
