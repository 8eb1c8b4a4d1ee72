import { useNavigation } from '@react-navigation/native';
import { useSetAtom } from 'jotai';
import type { LucideIcon } from 'lucide-react-native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Tablet from 'lucide-react-native/icons/tablet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { PhonePage } from '@/components/PhonePage';
import type { ColorName } from '@/config/tokens';
import { isTabletModeAtom } from '@/stores/session';

import type { OnboardingNavigation } from './navigationTypes';

interface RoleCardProps {
  title: string;
  description: string;
  icon: LucideIcon;
  color: ColorName;
  onPress: () => void;
}

function RoleCard({ title, description, icon, ...cardProps }: RoleCardProps): ReactElement {
  return (
    <PressableCard
      isFeatured
      accessibilityLabel={title}
      accessibilityHint={description}
      className="gap-3 p-5"
      {...cardProps}
    >
      <View className="flex-row items-center justify-between">
        <IconBox icon={icon} size={52} />
        <AppIcon icon={ArrowRight} size={28} />
      </View>
      <View className="gap-0.5">
        <AppText variant="cardTitle">{title}</AppText>
        <AppText>{description}</AppText>
      </View>
    </PressableCard>
  );
}

function Wordmark(): ReactElement {
  const textProps = {
    variant: 'title',
    allowFontScaling: false,
    className: 'text-[48px] leading-[62px]',
  } as const;
  return (
    <View accessible role="heading" aria-label="Kinlight" className="flex-row items-center gap-1">
      <AppText {...textProps}>Kin</AppText>
      <View className="rounded-control border-2 border-ink bg-yellow px-2">
        <AppText {...textProps}>light</AppText>
      </View>
    </View>
  );
}

export function WelcomeScreen(): ReactElement {
  const navigation = useNavigation<OnboardingNavigation>();
  const setIsTabletMode = useSetAtom(isTabletModeAtom);

  return (
    <PhonePage>
      <View className="grow items-center justify-center gap-3 pb-2">
        <BrandMark size={88} />
        <Wordmark />
        <AppText color="muted" className="text-center text-lg">
          Stay close, from anywhere.
        </AppText>
      </View>
      <RoleCard
        title="I'm family or a caregiver"
        description="Call, remind and check in from this phone."
        icon={HeartHandshake}
        color="green"
        onPress={() => navigation.navigate('SignIn')}
      />
      <RoleCard
        title="Set up this tablet"
        description="For the person you care for. No sign-in."
        icon={Tablet}
        color="purple"
        onPress={() => void setIsTabletMode(true)}
      />
    </PhonePage>
  );
}
