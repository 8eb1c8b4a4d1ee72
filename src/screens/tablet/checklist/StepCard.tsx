import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconBox } from '@/components/IconBox';
import { FittedText } from '@/components/tablet/FittedText';
import { TabletButton, type TabletButtonProps } from '@/components/tablet/TabletButton';
import { TabletCard } from '@/components/tablet/TabletCard';
import { TabletText } from '@/components/tablet/TabletText';
import { useTabletScale } from '@/components/tablet/useTabletScale';
import type { ColorName } from '@/config/tokens';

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
  const { scale, isPortrait } = useTabletScale();
  const gap = scale(20);
  return (
    <TabletCard className="flex-1" style={{ gap: scale(12) }}>
      <View className="flex-row items-center" style={{ gap }}>
        <IconBox icon={icon} color={iconColor} size={scale(68)} />
        <TabletText role="heading" variant="tile" className="flex-1">
          {title}
        </TabletText>
      </View>
      <View className={isPortrait ? 'flex-1' : 'flex-1 flex-row items-center'} style={{ gap }}>
        <FittedText isFilling>{instructions}</FittedText>
        {action && <TabletButton color="yellow" fontSize={30} {...action} />}
      </View>
      {children}
    </TabletCard>
  );
}
