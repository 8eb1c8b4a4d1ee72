import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { addDays, formatLocalDate } from '@/domain/time';

import { AppText } from './AppText';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

/** In a narrower window, seven minimum-size targets need part of the page margins. */
const MIN_INSET_WINDOW_WIDTH = 390;

const DAY_OFFSETS = [-3, -2, -1, 0, 1, 2, 3];

/** Dates are `YYYY-MM-DD` in the tablet's time zone. */
interface WeekStripProps {
  selectedDate: string;
  onSelect: (date: string) => void;
  today?: string;
  minDate?: string;
  maxDate?: string;
  testID?: string;
}

/** Seven days centered on `selectedDate`, so selecting an outer day pages the strip. */
export function WeekStrip({
  selectedDate,
  onSelect,
  today,
  minDate,
  maxDate,
  testID,
}: WeekStripProps): ReactElement {
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
  return (
    <View
      testID={testID}
      className={mergeClassNames(
        'flex-row rounded-card border-2 border-ink bg-surface py-1.5',
        isNarrow ? '-mx-2.5' : 'px-1',
      )}
    >
      {DAY_OFFSETS.map((offset) => {
        const date = addDays(selectedDate, offset);
        const isSelected = offset === 0;
        const color = isSelected ? 'surface' : 'ink';
        return (
          <Touchable
            key={date}
            accessibilityLabel={formatLocalDate(
              date,
              date === today ? '[Today,] dddd, MMMM D' : 'dddd, MMMM D',
            )}
            accessibilityState={{ selected: isSelected }}
            isDisabled={date < (minDate ?? date) || date > (maxDate ?? date)}
            onPress={() => onSelect(date)}
            className={mergeClassNames(
              'min-h-14 flex-1 items-center justify-center rounded-[20px]',
              date === today && 'bg-purpleTint',
              isSelected && 'bg-ink',
            )}
          >
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.2}>
              {formatLocalDate(date, 'ddd')}
            </AppText>
            <AppText
              variant="bodyStrong"
              color={color}
              maxFontSizeMultiplier={1.2}
              className="text-lg leading-[22px]"
            >
              {formatLocalDate(date, 'D')}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}
