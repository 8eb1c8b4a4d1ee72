import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { StrongText } from '@/components/StrongText';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';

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
      {hasAvatar && <Avatar name={name} size={scale(80)} />}
      <View className="flex-1">
        <TabletText role="heading" size={38} numberOfLines={1}>
          From <StrongText>{name}</StrongText>
        </TabletText>
        {detail ? (
          <TabletText variant="caption" numberOfLines={1}>
            {detail}
          </TabletText>
        ) : null}
      </View>
    </>
  );
}
