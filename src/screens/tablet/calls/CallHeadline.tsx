import type { ReactElement } from 'react';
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
  return (
    <View
      className="flex-1 items-center justify-center"
      style={{ flexDirection: isPortrait ? 'column' : 'row', gap: scale(24) }}
    >
      <CallAvatar name={name} size={scale(240)} isPulsing={isPulsing} />
      <View className={isPortrait ? 'self-stretch' : 'flex-1'} style={{ gap: scale(12) }}>
        <FittedText
          role="heading"
          variant="headline"
          maxHeight={scale(200)}
          isCentered={isPortrait}
        >
          {title}
        </FittedText>
        {message ? <FittedText isCentered={isPortrait}>{message}</FittedText> : null}
      </View>
    </View>
  );
}
