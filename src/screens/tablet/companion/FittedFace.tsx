import { useAtomValue } from 'jotai';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SunnyFace } from '@/components/tablet/SunnyFace';
import { sunnyStateAtom } from '@/stores/conversation';

/** Sunny's live face, as large as its box allows. */
export function FittedFace(viewProps: ViewProps): ReactElement {
  const state = useAtomValue(sunnyStateAtom);
  const [size, setSize] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) => setSize(Math.min(layout.width, layout.height))}
      {...viewProps}
    >
      <View className="items-center justify-center" style={StyleSheet.absoluteFill}>
        <SunnyFace size={size} state={state} />
      </View>
    </View>
  );
}
