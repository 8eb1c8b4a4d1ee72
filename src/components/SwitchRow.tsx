import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from './AppIcon';
import { mergeClassNames } from './mergeClassNames';
import { SettingsRow, type RowProps } from './SettingsCard';
import { Touchable } from './Touchable';

export interface SwitchRowProps extends RowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

function SwitchTrack({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'h-8 w-14 justify-center rounded-full border-2 border-ink px-0.5',
        isOn ? 'items-end bg-green' : 'items-start bg-divider',
      )}
    >
      <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-ink bg-surface">
        {isOn && <AppIcon icon={Check} size={14} />}
      </View>
    </View>
  );
}

function CheckboxMark({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <View
      className={mergeClassNames(
        'h-7 w-7 items-center justify-center rounded-lg border-2 border-ink',
        isOn ? 'bg-green' : 'bg-surface',
      )}
    >
      {isOn && <AppIcon icon={Check} size={18} />}
    </View>
  );
}

/** A settings row whose whole area toggles `value`. */
export function SwitchRow({
  role = 'switch',
  value,
  onChange,
  isDisabled,
  accessibilityLabel,
  testID,
  ...rowProps
}: SwitchRowProps & { role?: 'switch' | 'checkbox' }): ReactElement {
  const Indicator = role === 'switch' ? SwitchTrack : CheckboxMark;
  return (
    <Touchable
      role={role}
      testID={testID}
      accessibilityLabel={accessibilityLabel ?? rowProps.label}
      accessibilityHint={rowProps.description}
      aria-checked={value}
      isDisabled={isDisabled}
      onPress={() => onChange(!value)}
    >
      <SettingsRow {...rowProps} trailing={<Indicator isOn={value} />} />
    </Touchable>
  );
}
