import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { TextInput, View } from 'react-native';

import { AppIcon } from './AppIcon';
import { MAX_FONT_SCALE } from './AppText';
import { Touchable } from './Touchable';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (value: string) => void;
  testID?: string;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps): ReactElement {
  return (
    <View className="justify-center">
      <TextInput
        accessibilityLabel={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        autoCorrect={false}
        autoCapitalize="none"

        returnKeyType="search"
        className="min-h-12 rounded-control border-2 border-ink bg-surface py-2 pl-11 pr-12 font-medium text-[16px] text-ink placeholder:text-muted"
        {...inputProps}
      />
      <View pointerEvents="none" className="absolute left-4">
        <AppIcon icon={Search} size={20} />
      </View>
      {inputProps.value !== '' && (
        <Touchable
          accessibilityLabel="Clear search"
          className="absolute right-0 h-12 w-12 items-center justify-center"
          onPress={() => inputProps.onChangeText('')}
        >
          <AppIcon icon={X} size={20} />
        </Touchable>
      )}
    </View>
  );
}
