import { useAtomValue } from 'jotai';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { SectionLabel } from '@/components/SectionLabel';
import { isHomeMessageShown } from '@/domain/home/homeMessage';
import { formatLocalDate, getLocalDate } from '@/domain/time';
import { currentMinuteAtom } from '@/stores/clock';

import { HomeMessageSheet } from './HomeMessageSheet';
import type { SettingsSectionProps } from './types';

function describeSchedule({ tablet, settings }: SettingsSectionProps, today: string): string {
  const endDate = settings.home_message_ends_on;
  if (!settings.home_message) return `It stays on ${tablet.recipient_name}'s home screen.`;
  if (!endDate) return 'Shown until you change it';
  return isHomeMessageShown(settings, today)
    ? `Shown through ${formatLocalDate(endDate)}`
    : `No longer shown. It ended ${formatLocalDate(endDate)}.`;
}

export function HomeMessageSection(props: SettingsSectionProps): ReactElement {
  const { tablet, settings } = props;
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  const [isEditing, setIsEditing] = useState(false);

  return (
    <View className="gap-2.5">
      <SectionLabel>Home message</SectionLabel>
      <PressableCard
        accessibilityLabel="Edit the home message"
        accessibilityHint={settings.home_message}
        color="yellow"
        isFeatured
        className="flex-row items-center gap-3"
        onPress={() => setIsEditing(true)}
      >
        <View className="flex-1 gap-1">
          <AppText variant="cardTitle">{settings.home_message || 'Leave a note'}</AppText>
          <AppText variant="caption">{describeSchedule(props, today)}</AppText>
        </View>
        <IconBox icon={Pencil} />
      </PressableCard>
      {isEditing && (
        <HomeMessageSheet {...props} today={today} onClose={() => setIsEditing(false)} />
      )}
    </View>
  );
}
