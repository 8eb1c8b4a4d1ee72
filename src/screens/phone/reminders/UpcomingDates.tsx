import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';

import type { TabletRead } from '@/apis/generated';
import { getErrorMessage } from '@/common/errors';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { buildPreview } from '@/domain/reminders/preview';
import {
  reminderTimingSchema,
  type ReminderFormValues,
  type ReminderTiming,
} from '@/domain/reminders/reminderForm';
import { formatRelativeDate, formatTime, getLocalDate } from '@/domain/time';
import { useDayOccurrences, useRuleInstants } from '@/hooks/reminders/useReminderQueries';
import { currentMinuteAtom } from '@/stores/clock';

interface PreviewContext {
  tablet: TabletRead;
  reminderId: string | undefined;
}

/** The next three dates of the reminder as it stands in the form. */
export function UpcomingDates({
  values,
  ...context
}: PreviewContext & { values: ReminderFormValues }): ReactNode {
  const timing = reminderTimingSchema.safeParse(values).data;
  return (
    <Card color="yellowTint" className="gap-1.5" testID="upcoming-dates">
      <AppText variant="label">Coming up</AppText>
      {values.enabled && timing ? (
        <PreviewLines timing={timing} {...context} />
      ) : (
        <AppText>
          {values.enabled ? 'Finish the choices above to see dates.' : 'Nothing, while it is off.'}
        </AppText>
      )}
    </Card>
  );
}

function PreviewLines({
  tablet,
  reminderId,
  timing,
}: PreviewContext & { timing: ReminderTiming }): ReactNode {
  const { timezone } = tablet;
  const now = useAtomValue(currentMinuteAtom);
  const today = getLocalDate(now, timezone);
  const { data: ruleInstants, error } = useRuleInstants(timing, timezone, today);
  const todayQuery = useDayOccurrences(tablet.id, today);

  if (error) return <AppText>{getErrorMessage(error)}</AppText>;
  if (!ruleInstants || todayQuery.isPending) return <Skeleton className="h-[78px]" />;
  const savedOccurrence = todayQuery.data?.find(({ reminder_id }) => reminder_id === reminderId);
  const { instants, note } = buildPreview(ruleInstants, savedOccurrence, now, timezone);
  return (
    <>
      {instants.length === 0 && <AppText>No more dates.</AppText>}
      {instants.map((instant) => (
        <AppText key={instant}>
          {formatRelativeDate(getLocalDate(instant, timezone), today)} at{' '}
          {formatTime(instant, timezone)}
        </AppText>
      ))}
      {note && <Notice tone="upcoming" message={note} />}
    </>
  );
}
