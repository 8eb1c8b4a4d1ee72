import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import type { ReminderRead, TabletRead } from '@/apis/generated';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import type { StatusTone } from '@/components/StatusPill';
import { describeRule } from '@/domain/reminders/repeatRule';
import { formatLocalDate, formatLocalTime } from '@/domain/time';
import { useReminderList, useReminderStatus } from '@/hooks/reminders/useReminderQueries';
import { useTablet } from '@/hooks/tablets/useTablet';

import { ReminderNotices } from './ReminderNotices';
import { ReminderRow } from './ReminderRow';

function describeStatus(
  reminder: ReminderRead,
  tablet: TabletRead | undefined,
  resumeDate: string | null | undefined,
): { label: string; tone: StatusTone } {
  if (!reminder.enabled) return { label: 'Off', tone: 'neutral' };
  if (!reminder.next_local_date) return { label: 'Ended', tone: 'neutral' };
  if (reminder.kind === 'checkin' && tablet?.features.includes('check_ins') === false) {
    return { label: 'Needs Plus', tone: 'dark' };
  }
  if (resumeDate && reminder.next_local_date < resumeDate)
    return { label: 'Paused', tone: 'neutral' };
  return { label: formatLocalDate(reminder.next_local_date, '[Next] MMM D'), tone: 'upcoming' };
}

export function AllRemindersScreen({ route }: StaticScreenProps<{ tabletId: string }>): ReactNode {
  const { tabletId } = route.params;
  const navigation = useNavigation();
  const tablet = useTablet(tabletId).data;
  const resumeDate = useReminderStatus(tabletId).data?.resume_date;
  const remindersQuery = useReminderList(tabletId);
  const openForm = (reminderId?: string): void =>
    navigation.navigate('ReminderForm', { tabletId, reminderId });

  return (
    <DetailPage
      title="All reminders"
      tabletId={tabletId}
      action={{ icon: Plus, label: 'Add reminder', onPress: () => openForm() }}
    >
      {tablet && <ReminderNotices tablet={tablet} query={remindersQuery} />}
      <QueryState query={remindersQuery}>
        {(reminders) =>
          reminders.length === 0 ? (
            <EmptyState
              icon={AlarmClock}
              iconColor="yellow"
              message="Reminders fill the tablet's screen, chime and are read aloud."
              action={{ label: 'Add a reminder', onPress: () => openForm() }}
            />
          ) : (
            reminders.map((reminder) => (
              <ReminderRow
                key={reminder.id}
                kind={reminder.kind}
                title={reminder.title}
                details={[
                  formatLocalTime(reminder.time_local),
                  describeRule(reminder.rrule, reminder.start_date),
                  reminder.source === 'voice' && 'by voice',
                ]}
                status={describeStatus(reminder, tablet, resumeDate)}
                onPress={() => openForm(reminder.id)}
              />
            ))
          )
        }
      </QueryState>
    </DetailPage>
  );
}
