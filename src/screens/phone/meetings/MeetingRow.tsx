import Users from 'lucide-react-native/icons/users';
import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import type { MeetingRead } from '@/apis/generated';
import { AppText } from '@/components/AppText';
import { PressableCard } from '@/components/Card';
import { IconBox } from '@/components/IconBox';
import { StatusPill } from '@/components/StatusPill';
import { formatRelativeDate, formatTime, getLocalDate, getTimezoneLabel } from '@/domain/time';

const STATUS_BY_STATE: Record<MeetingRead['state'], ComponentProps<typeof StatusPill>> = {
  scheduled: { label: 'Upcoming', tone: 'upcoming' },
  joined: { label: 'Joined', tone: 'done' },
  failed: { label: 'Could not start', tone: 'missed' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

interface MeetingRowProps {
  meeting: MeetingRead;
  timezone: string;
  now: number;
  onPress(): void;
}

export function MeetingRow({ meeting, timezone, now, onPress }: MeetingRowProps): ReactNode {
  const { title, starts_at, state } = meeting;
  const date = formatRelativeDate(getLocalDate(starts_at, timezone), getLocalDate(now, timezone));
  const time = [formatTime(starts_at, timezone), getTimezoneLabel(starts_at, timezone)];
  const schedule = `${date} · ${time.filter(Boolean).join(' ')}`;
  const status = STATUS_BY_STATE[state];

  return (
    <PressableCard
      accessibilityLabel={`${title}, ${schedule}, ${status.label}`}
      className="flex-row items-center gap-3"
      onPress={onPress}
    >
      <IconBox icon={Users} color="blue" />
      <View className="flex-1 gap-0.5">
        <AppText variant="bodyStrong" numberOfLines={2}>
          {title}
        </AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="caption" color="muted">
            {schedule}
          </AppText>
          <StatusPill {...status} />
        </View>
      </View>
    </PressableCard>
  );
}
