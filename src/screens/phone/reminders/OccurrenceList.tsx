import { useAtomValue } from 'jotai';
import { Fragment, useState, type ReactNode } from 'react';

import type { OccurrenceRead, TabletRead } from '@/apis/generated';
import { SectionLabel } from '@/components/SectionLabel';
import { getOccurrenceKey } from '@/domain/reminders/occurrences';
import { describeOccurrence } from '@/domain/reminders/occurrenceStatus';
import { describeRule } from '@/domain/reminders/repeatRule';
import { formatTime, getDayPeriod } from '@/domain/time';
import { useReminderList } from '@/hooks/reminders/useReminderQueries';
import { currentMinuteAtom } from '@/stores/clock';

import { OccurrenceSheet } from './OccurrenceSheet';
import { ReminderRow } from './ReminderRow';

interface OccurrenceListProps {
  tablet: TabletRead;
  occurrences: OccurrenceRead[];
}

/** One day's occurrences, under a heading for each part of the day. */
export function OccurrenceList({ tablet, occurrences }: OccurrenceListProps): ReactNode {
  const now = useAtomValue(currentMinuteAtom);
  const reminders = useReminderList(tablet.id).data;
  const [openKey, setOpenKey] = useState<string | null>(null);
  const periods = occurrences.map(({ due_at }) => getDayPeriod(due_at, tablet.timezone));

  return occurrences.map((occurrence, index) => {
    const key = getOccurrenceKey(occurrence.reminder_id, occurrence.local_date);
    const reminder = reminders?.find(({ id }) => id === occurrence.reminder_id);
    const status = describeOccurrence(occurrence, tablet, now);
    return (
      <Fragment key={key}>
        {periods[index] !== periods[index - 1] && <SectionLabel>{periods[index]}</SectionLabel>}
        <ReminderRow
          kind={occurrence.kind}
          title={occurrence.title}
          details={[
            formatTime(occurrence.due_at, tablet.timezone),
            occurrence.done_by_name
              ? `marked by ${occurrence.done_by_name}`
              : reminder && describeRule(reminder.rrule, reminder.start_date),
            reminder?.source === 'voice' && 'by voice',
          ]}
          status={status}
          onPress={() => setOpenKey(key)}
        />
        {key === openKey && (
          <OccurrenceSheet
            tablet={tablet}
            occurrence={occurrence}
            status={status}
            isEditable={reminder !== undefined}
            onClose={() => setOpenKey(null)}
          />
        )}
      </Fragment>
    );
  });
}
