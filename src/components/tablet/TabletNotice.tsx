import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/config/tokens';

import { IconBox } from '../IconBox';
import { FittedText } from './FittedText';
import { useTabletScale } from './useTabletScale';

export interface TabletNoticeProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  message?: string;
  /** Sets `message` in large, bold red. */
  isUrgent?: boolean;
}

/** An icon above a title and a message, fitted to the parent's remaining height. */
export function TabletNotice({
  icon,
  iconColor,
  title,
  message,
  isUrgent = false,
}: TabletNoticeProps): ReactElement {
  const { scale, isPortrait } = useTabletScale();
  const [height, setHeight] = useState(scale(480));

  return (
    <View className="flex-1" onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <View
        className="absolute inset-0 items-center justify-center"
        style={{ gap: height * 0.03, paddingHorizontal: scale(16) }}
      >
        <IconBox icon={icon} color={iconColor} size={Math.min(scale(190), height * 0.34)} />
        <FittedText
          role="heading"
          variant="headline"
          isCentered
          maxHeight={Math.min(scale(isPortrait ? 290 : 200), height * 0.38)}
        >
          {title}
        </FittedText>
        {message ? (
          <FittedText
            variant={isUrgent ? 'title' : 'body'}
            size={isUrgent ? undefined : 40}
            color={isUrgent ? 'red' : 'ink'}
            isCentered
            maxHeight={height * 0.22}
          >
            {message}
          </FittedText>
        ) : null}
      </View>
    </View>
  );
}
