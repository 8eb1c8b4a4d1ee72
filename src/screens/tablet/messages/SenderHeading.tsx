import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { StrongText } from '@/components/StrongText';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';

interface SenderHeadingProps {
  prefix: string;
  name: string;
  detail?: string;
}

export function SenderHeading({ prefix, name, detail }: SenderHeadingProps): ReactElement {
  const { scale } = useTabletScale();
  return (
    <>
      <Avatar name={name} size={scale(80)} />
      <View className="flex-1">
        <TabletText role="heading" size={38} numberOfLines={1}>
          {prefix} <StrongText>{name}</StrongText>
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
