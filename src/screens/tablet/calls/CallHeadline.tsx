import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { CallAvatar } from '@/components/call/CallAvatar';
import { FittedText } from '@/components/tablet/FittedText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { CallNotice } from '@/domain/calls/wording';

interface CallHeadlineProps extends CallNotice {
  name: string;
  isPulsing?: boolean;
}

/** The other party's avatar with a title and a message, filling the middle of the screen. */
export function CallHeadline({
  name,
  title,
  message,
  isPulsing = false,
}: CallHeadlineProps): ReactElement {
  const { isPortrait, scale } = useTabletScale();
  // A reminder or Help banner above the call takes part of the height.
  const [height, setHeight] = useState(scale(320));
  const isStacked = isPortrait || height >= scale(560);
  const hasRoomForMessage = height >= scale(180);

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className="flex-1 items-center justify-center"
      style={{ flexDirection: isStacked ? 'column' : 'row', gap: scale(isStacked ? 0 : 24) }}
    >
      <CallAvatar
        name={name}
        size={Math.min(scale(isStacked ? 200 : 240), height)}
        isPulsing={isPulsing}
      />
      <View className={isStacked ? 'self-stretch' : 'flex-1'} style={{ gap: scale(12) }}>
        <FittedText
          role="heading"
          variant="headline"
          maxHeight={Math.min(scale(200), height * 0.65)}
          isCentered={isStacked}
        >
          {title}
        </FittedText>
        {message && hasRoomForMessage ? (
          <FittedText isCentered={isStacked}>{message}</FittedText>
        ) : null}
      </View>
    </View>
  );
}
