import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ReminderRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { REMINDER_KIND_STYLES } from '@/components/reminderKindStyles';
import { StatusPill, type StatusTone } from '@/components/StatusPill';

/** A longer title takes the whole row, with the status beneath it. */
const LONG_TITLE_LENGTH = 30;

interface ReminderRowProps {
  kind: ReminderRead['kind'];
  title: string;
  /** Falsy entries are left out. */
  details: (string | null | undefined | false)[];
  status: { label: string; tone: StatusTone } | null;
  onPress: () => void;
}

export function ReminderRow({
  kind,
  title,
  details,
  status,
  onPress,
}: ReminderRowProps): ReactNode {
  const { icon, color } = REMINDER_KIND_STYLES[kind];
  return (
    <PressableCard
      accessibilityLabel={[title, ...details, status?.label].filter(Boolean).join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 p-3.5"
    >
      <IconBox icon={icon} color={color} />
      <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
        <View className={title.length > LONG_TITLE_LENGTH ? 'w-full' : 'grow basis-[140px]'}>
          <AppText variant="bodyStrong">{title}</AppText>
          <AppText variant="caption" color="muted">
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </View>
        {status && <StatusPill label={status.label} tone={status.tone} />}
      </View>
    </PressableCard>
  );
}
