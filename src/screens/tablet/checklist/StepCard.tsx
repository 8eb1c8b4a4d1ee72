import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { ColorName } from '@/config/tokens';
import { useScreenReaderAnnouncement } from '@/components/useScreenReaderAnnouncement';

interface StepCardProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  instructions: string;
  action?: Pick<TabletButtonProps, 'label' | 'icon' | 'onPress' | 'isDisabled'>;
  children?: ReactNode;
}

export function StepCard({
  icon,
  iconColor,
  title,
  instructions,
  action,
  children,
}: StepCardProps): ReactElement {
  const { scale, scaleFont, isPortrait, isHeightConstrained } = useTabletScale();
  const [textHeight, setTextHeight] = useState(Infinity);
  const titleHeight = scale(isPortrait ? 140 : 76);
  useScreenReaderAnnouncement(title);

  const actionButton = action && (
    <TabletButton
      color="yellow"
      fontSize={30}
      isStacked={!isPortrait}
      style={
        isPortrait
          ? { alignSelf: 'stretch' }
          : { width: scaleFont(30) * 6.5, minHeight: scale(170) }
      }
      {...action}
    />
  );

  if (isHeightConstrained) {
    return (
      <TabletCard className="flex-1" style={{ paddingTop: 2, paddingBottom: scale(16) }}>
        <View className="flex-1 flex-row items-center" style={{ gap: scale(24) }}>
          <FittedText role="heading" strongText={title} isFilling>
            {`${title}${children ? '. ' : '\n'}${instructions}`}
          </FittedText>
          {actionButton}
        </View>
        {children}
      </TabletCard>
    );
  }
  return (
    <TabletCard className="flex-1" style={{ gap: scale(16), paddingHorizontal: scale(36) }}>
      <View
        className="flex-1 items-center"
        style={{ flexDirection: isPortrait ? 'column' : 'row', gap: scale(36) }}
      >
        <View style={isPortrait && { marginTop: scale(60) }}>
          <IconBox icon={icon} color={iconColor} size={scale(isPortrait ? 190 : 150)} />
        </View>
        <View
          className="flex-1 self-stretch"
          style={!isPortrait && { justifyContent: 'center' }}
          onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}
        >
          <FittedText
            role="heading"
            variant="title"
            maxHeight={titleHeight}
            isCentered={isPortrait}
            className={isPortrait ? 'mb-6' : undefined}
          >
            {title}
          </FittedText>
          <FittedText size={isPortrait ? 38 : 33} maxHeight={textHeight - titleHeight}>
            {instructions}
          </FittedText>
        </View>
        {actionButton}
      </View>
      {children}
    </TabletCard>
  );
}
