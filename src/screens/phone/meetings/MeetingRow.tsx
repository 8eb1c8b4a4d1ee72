import { ListRow, type ListRowProps } from '@/components/ListRow';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import type { MeetingRead } from '@/apis/generated';
import { formatRelativeDate, formatTime, getLocalDate } from '@/domain/time';

const STATUS_BY_STATE: Record<MeetingRead['state'], ListRowProps['status']> = {
  scheduled: null,
  joined: { label: 'Joined', tone: 'done' },
  failed: { label: "Couldn't start", tone: 'missed' },
  skipped: { label: 'Skipped', tone: 'neutral' },
};

const SUSPENDED_STATUS: ListRowProps['status'] = { label: 'On hold', tone: 'unknown' };

interface MeetingRowProps {
  meeting: MeetingRead;
  timezone: string;
  now: number;
  onPress?: () => void;
}

export function MeetingRow({ meeting, timezone, now, onPress }: MeetingRowProps): ReactNode {
  const { title, starts_at, ends_at, state, is_suspended } = meeting;
  const isOnHold = is_suspended && Date.parse(ends_at) > now;
  const date = formatRelativeDate(getLocalDate(starts_at, timezone), getLocalDate(now, timezone));
  return (
    <ListRow
      icon={Users}
      iconColor="blue"
      title={title}
      details={[date, formatTime(starts_at, timezone)]}
      status={isOnHold ? SUSPENDED_STATUS : STATUS_BY_STATE[state]}
      onPress={onPress}
    />
  );
}
