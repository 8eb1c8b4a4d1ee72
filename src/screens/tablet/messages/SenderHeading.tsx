import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';

/** A longer name needs the avatar's width. */
const MAX_NAME_LENGTH_WITH_AVATAR = 24;

interface SenderHeadingProps {
  name: string;
  detail?: string;
  hasAvatar?: boolean;
}

export function SenderHeading({
  name,
  detail,
  hasAvatar = true,
}: SenderHeadingProps): ReactElement {
  const { scale } = useTabletScale();
  return (
    <>
      {hasAvatar && name.length <= MAX_NAME_LENGTH_WITH_AVATAR && (
        <Avatar name={name} size={scale(80)} />
      )}
      <View className="flex-1">
        <FittedText role="heading" size={38} strongText={name} maxHeight={scale(64)} canGrow>
          {`From ${name}`}
        </FittedText>
        {detail ? <TabletText variant="caption">{detail}</TabletText> : null}
      </View>
    </>
  );
}
