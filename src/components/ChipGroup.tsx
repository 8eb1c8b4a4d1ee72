import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { mergeClassNames } from './mergeClassNames';
import { Touchable } from './Touchable';

export interface ChipOption<TValue> {
  value: TValue;
  label: string;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

interface ChipProps extends Omit<ChipOption<unknown>, 'value'> {
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({
  label,
  icon,
  accessibilityLabel = label,
  role = 'radio',
  isSelected,
  onPress,
}: ChipProps): ReactElement {
  const color = isSelected ? 'surface' : 'ink';
  return (
    <Touchable
      role={role}
      accessibilityLabel={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={mergeClassNames(
        'min-h-12 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-control border-2 border-ink px-3.5',
        isSelected ? 'bg-ink' : 'bg-surface',
      )}
    >
      {icon && <AppIcon icon={icon} size={18} color={color} />}
      <AppText variant="bodyStrong" color={color} className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}

export interface ChipGroupProps<TValue, TSelection = TValue> extends FieldProps {
  options: readonly ChipOption<TValue>[];
  value: TSelection;
  onChange: (value: TSelection) => void;
}

export function ChipGroup<TValue extends string | number>({
  options,
  value: selectedValue,
  onChange,
  ...fieldProps
}: ChipGroupProps<TValue>): ReactElement {
  return (
    <FieldFrame {...fieldProps}>
      <View role="radiogroup" aria-label={fieldProps.label} className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            isSelected={value === selectedValue}
            onPress={() => onChange(value)}
            {...option}
          />
        ))}
      </View>
    </FieldFrame>
  );
}

/** Reports the selected values in the order of `options`. */
export function MultiChipGroup<TValue extends string | number>({
  options,
  value: selectedValues,
  onChange,
  ...fieldProps
}: ChipGroupProps<TValue, TValue[]>): ReactElement {
  function toggleValue(toggledValue: TValue): void {
    const values = options.map((option) => option.value);
    onChange(values.filter((value) => selectedValues.includes(value) !== (value === toggledValue)));
  }

  return (
    <FieldFrame {...fieldProps}>
      <View className="flex-row flex-wrap gap-2">
        {options.map(({ value, ...option }) => (
          <Chip
            key={value}
            role="checkbox"
            isSelected={selectedValues.includes(value)}
            onPress={() => toggleValue(value)}
            {...option}
          />
        ))}
      </View>
    </FieldFrame>
  );
}
