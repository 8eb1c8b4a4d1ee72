import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { PlusPill } from '@/components/StatusPill';
import type { ColorName } from '@/config/tokens';

interface FeatureTileProps {
  label: string;
  detail: string | undefined;
  icon: LucideIcon;
  color: ColorName;
  isLocked: boolean;
  onPress: () => void;
}

export function FeatureTile({
  label,
  detail,
  icon,
  isLocked,
  ...cardProps
}: FeatureTileProps): ReactElement {
  return (
    <PressableCard
      accessibilityLabel={label}
      accessibilityHint={isLocked ? 'Needs Kinlight Plus' : detail}
      className="grow justify-between gap-2 p-3"
      {...cardProps}
    >
      <View className="flex-row items-center justify-between gap-2">
        <IconBox icon={icon} size={40} />
        {isLocked ? (
          <PlusPill />
        ) : (
          <AppText variant="caption" numberOfLines={2} className="flex-1 text-right">
            {detail}
          </AppText>
        )}
      </View>
      <AppText variant="cardTitle" className="text-lg leading-6 tracking-tight">
        {label}
      </AppText>
    </PressableCard>
  );
}
