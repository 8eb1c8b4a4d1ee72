import type { StaticScreenProps } from '@react-navigation/native';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import { useState, type ReactNode } from 'react';

import type { ReminderRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { useReminderList } from '@/hooks/reminders/useReminderQueries';
import { useTablet } from '@/hooks/tablets/useTablet';

import { ReminderEditor } from './ReminderEditor';

type ReminderFormScreenProps = StaticScreenProps<{ tabletId: string; reminderId?: string }>;

export function ReminderFormScreen({ route }: ReminderFormScreenProps): ReactNode {
  const { tabletId, reminderId } = route.params;
  const tabletQuery = useTablet(tabletId);
  const remindersQuery = useReminderList(tabletId);
  // The first copy is kept, so that a refetch cannot replace or close a form that is being edited.
  const [reminder, setReminder] = useState<ReminderRead>();
  const fetchedReminder = remindersQuery.data?.find(({ id }) => id === reminderId);
  if (fetchedReminder && !reminder) setReminder(fetchedReminder);

  if (tabletQuery.data && (reminder || !reminderId)) {
    return <ReminderEditor tablet={tabletQuery.data} reminder={reminder} />;
  }
  return (
    <DetailPage title={reminderId ? 'Edit reminder' : 'New reminder'}>
      <QueryState query={tabletQuery}>
        {() => (
          <QueryState query={remindersQuery}>
            {() => <EmptyState icon={AlarmClockOff} message="This reminder has been deleted." />}
          </QueryState>
        )}
      </QueryState>
    </DetailPage>
  );
}
