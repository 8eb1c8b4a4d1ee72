import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { TabletPressableCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { CheckInAnswers } from '@/domain/checkIn/questions';

import type { AnswerOption } from './answerOptions';

const PORTRAIT_COLUMN_COUNT = 3;

interface AnswerGridProps {
  options: AnswerOption[];
  isDisabled: boolean;
  onAnswer: (answer: CheckInAnswers) => void;
}

/** One row of answers in landscape, and rows of three in portrait. */
export function AnswerGrid({ options, isDisabled, onAnswer }: AnswerGridProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const [{ width, height }, setLayout] = useState({ width: 0, height: 0 });
  const gap = scale(18);
  const columnCount = Math.min(options.length, isPortrait ? PORTRAIT_COLUMN_COUNT : Infinity);
  const rowCount = Math.ceil(options.length / columnCount);
  const cardWidth = Math.max(0, Math.floor((width - gap * (columnCount - 1)) / columnCount));
  const cardHeight = Math.min(scale(320), (height - gap * (rowCount - 1)) / rowCount);
  const pictureSize = Math.min(cardWidth - scale(48), cardHeight * 0.52, scale(170));

  return (
    <View className="flex-1" onLayout={(event) => setLayout(event.nativeEvent.layout)}>
      <View
        className="absolute inset-0 flex-row flex-wrap content-center justify-center"
        style={{ gap }}
      >
        {options.map(({ label, answer, renderPicture }) => (
          <TabletPressableCard
            key={label}
            accessibilityLabel={label}
            isDisabled={isDisabled}
            onPress={() => onAnswer(answer)}
            className="items-center justify-center"
            style={{ width: cardWidth, height: cardHeight, padding: 0, gap: cardHeight * 0.05 }}
          >
            {pictureSize > 0 && renderPicture(pictureSize)}
            <TabletText isBold size={options.length > 2 ? 34 : 52} numberOfLines={1}>
              {label}
            </TabletText>
          </TabletPressableCard>
        ))}
      </View>
    </View>
  );
}
