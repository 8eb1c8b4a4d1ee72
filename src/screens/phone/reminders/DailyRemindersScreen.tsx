import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useAtomValue } from 'jotai';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { ActionButton } from '@/components/ActionButton';
import { DetailPage } from '@/components/DetailPage';
import { EmptyState } from '@/components/EmptyState';
import { QueryState } from '@/components/QueryState';
import { WeekStrip } from '@/components/WeekStrip';
import { formatLocalDate, getLocalDate } from '@/domain/time';
import { useDayOccurrences } from '@/hooks/reminders/useReminderQueries';
import { useTablet } from '@/hooks/tablets/useTablet';
import { currentMinuteAtom } from '@/stores/clock';

import { OccurrenceList } from './OccurrenceList';
import { ReminderNotices } from './ReminderNotices';
import { ReminderOptions } from './ReminderOptions';

export function DailyRemindersScreen({
  route,
}: StaticScreenProps<{ tabletId: string; localDate?: string | null }>): ReactNode {
  const { tabletId, localDate = null } = route.params;
  const navigation = useNavigation();
  const tabletQuery = useTablet(tabletId);
  const openForm = (): void => navigation.navigate('ReminderForm', { tabletId });

  return (
    <DetailPage
      title="Reminders"
      tabletId={tabletId}
      action={{ icon: Plus, label: 'Add reminder', onPress: openForm }}
    >
      <QueryState query={tabletQuery}>
        {(tablet) => <DayView tablet={tablet} initialDate={localDate} onAdd={openForm} />}
      </QueryState>
    </DetailPage>
  );
}

interface DayViewProps {
  tablet: TabletRead;
  initialDate: string | null;
  onAdd: () => void;
}

function DayView({ tablet, initialDate, onAdd }: DayViewProps): ReactNode {
  const today = getLocalDate(useAtomValue(currentMinuteAtom), tablet.timezone);
  // Null follows today across midnight.
  const [chosenDate, setChosenDate] = useState(initialDate === today ? null : initialDate);
  const selectedDate = chosenDate ?? today;
  const occurrencesQuery = useDayOccurrences(tablet.id, selectedDate);
  const dayName = chosenDate ? `on ${formatLocalDate(chosenDate, 'dddd, MMMM D')}` : 'today';

  return (
    <>
      <WeekStrip
        selectedDate={selectedDate}
        today={today}
        onSelect={(date) => setChosenDate(date === today ? null : date)}
      />
      {chosenDate && (
        <ActionButton
          label={`${formatLocalDate(chosenDate, 'MMMM D')} · Back to today`}
          variant="secondary"
          isCompact
          onPress={() => setChosenDate(null)}
        />
      )}
      <ReminderNotices tablet={tablet} query={occurrencesQuery} />
      <QueryState query={occurrencesQuery}>
        {(occurrences) =>
          occurrences.length > 0 ? (
            <OccurrenceList tablet={tablet} occurrences={occurrences} />
          ) : (
            <EmptyState
              icon={AlarmClock}
              iconColor="yellow"
              message={`${tablet.recipient_name} has no reminders ${dayName}.`}
              action={{ label: 'Add a reminder', onPress: onAdd }}
            />
          )
        }
      </QueryState>
      <ReminderOptions tablet={tablet} today={today} />
    </>
  );
}
