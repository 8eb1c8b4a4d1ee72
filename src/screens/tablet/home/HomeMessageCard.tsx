import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { LINE_HEIGHT_RATIO, TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { MIN_TARGET_SIZES, OUTLINE_WIDTHS, TABLET_FONT_SIZES } from '@/config/tokens';
import type { HomeMessage } from '@/stores/home';

interface HomeMessageCardProps {
  message: HomeMessage;
  onPress: () => void;
}

/** Fits the height that banners, the clock and the reminders leave, down to one touch target. */
export function HomeMessageCard({ message, onPress }: HomeMessageCardProps): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const [availableHeight, setAvailableHeight] = useState(Infinity);
  const padding = scale(16);
  const authorHeight = Math.max(
    scale(44),
    scaleFont(TABLET_FONT_SIZES.caption) * LINE_HEIGHT_RATIO,
  );
  const margin = scale(12);
  const contentHeight = availableHeight - 2 * (margin + padding + OUTLINE_WIDTHS.tablet);
  const isAuthorShown = contentHeight >= authorHeight + scaleFont(40) * LINE_HEIGHT_RATIO;

  return (
    <View
      className="flex-1 justify-center"
      style={{ minHeight: MIN_TARGET_SIZES.tablet + 2 * margin }}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      <TabletPressableCard
        testID="home-message"
        color="yellow"
        accessibilityLabel={`From ${message.authorName}: ${message.text}`}
        accessibilityHint="Shows the whole message and reads it aloud"
        onPress={onPress}
        className="justify-center"
        style={{
          minHeight: MIN_TARGET_SIZES.tablet,
          paddingVertical: padding,
          paddingHorizontal: scale(26),
        }}
      >
        {isAuthorShown && (
          <View className="flex-row items-center" style={{ height: authorHeight, gap: scale(12) }}>
            <Avatar name={message.authorName} color="surface" size={scale(40)} />
            <TabletText variant="caption" numberOfLines={1} className="shrink">
              From {message.authorName}
            </TabletText>
          </View>
        )}
        <FittedText
          variant="tile"
          size={40}
          maxHeight={contentHeight - (isAuthorShown ? authorHeight : 0)}
        >
          {message.text}
        </FittedText>
      </TabletPressableCard>
    </View>
  );
}
