import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { StrongText } from '@/components/StrongText';
import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { LINE_HEIGHT_RATIO, TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import { MIN_TARGET_SIZES, TABLET_FONT_SIZES } from '@/config/tokens';

import { formatSummary, type SummaryRow } from './useReminderSummary';

interface ReminderSummaryCardProps {
  rows: SummaryRow[];
  /** Titles wrap to as many lines as this height holds, and at least one. */
  maxTextHeight: number;
  onPress: () => void;
}

export function ReminderSummaryCard({
  rows,
  maxTextHeight,
  onPress,
}: ReminderSummaryCardProps): ReactElement {
  const { scale, scaleFont } = useTabletScale();
  const lineHeight = scaleFont(TABLET_FONT_SIZES.caption) * LINE_HEIGHT_RATIO;
  // Each row keeps one line for its `detail`, which wraps as a whole and is never truncated.
  const titleLineCount = Math.max(1, Math.floor(maxTextHeight / rows.length / lineHeight) - 1);

  return (
    <TabletPressableCard
      testID="reminder-summary"
      accessibilityLabel={formatSummary(rows)}
      accessibilityHint="Shows these reminders larger and reads them aloud"
      onPress={onPress}
      className="justify-center"
      style={{
        minHeight: MIN_TARGET_SIZES.tablet,
        gap: scale(10),
        paddingVertical: scale(14),
        paddingHorizontal: scale(22),
      }}
    >
      {rows.map(({ icon, color, prefix, title, detail }) => (
        <View key={detail} className="flex-row items-center" style={{ gap: scale(14) }}>
          <IconBox icon={icon} color={color} size={scale(50)} />
          <View className="flex-1 flex-row flex-wrap" style={{ columnGap: 7 }}>
            <TabletText variant="caption" numberOfLines={titleLineCount} className="max-w-full">
              {prefix}
              <StrongText>{title}</StrongText>
            </TabletText>
            <TabletText variant="caption">{detail}</TabletText>
          </View>
        </View>
      ))}
    </TabletPressableCard>
  );
}
