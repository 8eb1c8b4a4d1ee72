import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconBox } from '../IconBox';
import { TabletText } from './TabletText';
import { useTabletScale } from './useTabletScale';

/** Says that the answer may be spoken. `tapHint` names the touch route, such as "Tap Done". */
export function VoiceHint({ tapHint }: { tapHint: string }): ReactElement {
  const { scale } = useTabletScale();
  return (
    <View className="max-w-full flex-row items-center" style={{ gap: scale(14) }}>
      <IconBox icon={Mic} color="green" size={scale(52)} />
      <TabletText size={30} className="shrink">
        {`${tapHint}, or say it`}
      </TabletText>
    </View>
  );
}
