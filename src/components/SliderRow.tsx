import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { COLORS, MIN_TARGET_SIZES } from '@/config/tokens';

import { SettingsRow, type RowProps } from './SettingsCard';

export interface SliderRowProps extends RowProps {
  value: number;
  /** Called when the drag ends. */
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function SliderRow({
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
  testID,
  ...rowProps
}: SliderRowProps): ReactElement {
  const [draggedValue, setDraggedValue] = useState<number | null>(null);
  const valueText = formatValue(draggedValue ?? value);

  function commitValue(nextValue: number): void {
    setDraggedValue(null);
    onChange(nextValue);
  }

  return (
    <View>
      <SettingsRow {...rowProps} value={valueText} />
      <Slider
        testID={testID}
        accessibilityLabel={rowProps.label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={draggedValue ?? value}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        tapToSeek
        onSlidingStart={setDraggedValue}
        // A screen reader changes the value without a drag, so that change commits at once.
        onValueChange={draggedValue === null ? commitValue : setDraggedValue}
        onSlidingComplete={commitValue}
        minimumTrackTintColor={COLORS.ink}
        maximumTrackTintColor={COLORS.purple}
        thumbTintColor={COLORS.ink}
        style={{ height: MIN_TARGET_SIZES.phone, marginTop: -8 }}
      />
    </View>
  );
}
