import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/config/tokens';

import { AppText } from './AppText';
import { IconBox } from './IconBox';

interface PageIntroProps {
  icon: LucideIcon;
  iconColor: ColorName;
  title: string;
  children: ReactNode;
}

/** The heading and explanation at the top of a step in a guided flow. */
export function PageIntro({ icon, iconColor, title, children }: PageIntroProps): ReactElement {
  return (
    <View className="gap-2 py-2">
      <View className="flex-row items-center gap-3">
        <IconBox icon={icon} color={iconColor} size={52} />
        <AppText role="heading" variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      <AppText color="muted">{children}</AppText>
    </View>
  );
}
