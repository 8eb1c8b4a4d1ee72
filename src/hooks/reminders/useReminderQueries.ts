import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  previewReminder,
  type OccurrenceRead,
  type ReminderRead,
  type ReminderStatusRead,
} from '@/apis/generated';
import {
  getReminderStatusOptions,
  listOccurrencesOptions,
  listRemindersOptions,
} from '@/apis/generated/@tanstack/react-query.gen';
import { PREVIEW_DATE_COUNT } from '@/domain/reminders/preview';
import type { ReminderTiming } from '@/domain/reminders/reminderForm';
import { SECOND_MS, toInstant } from '@/domain/time';

export function useReminderList(tabletId: string): UseQueryResult<ReminderRead[], unknown> {
  return useQuery(listRemindersOptions({ path: { tablet_id: tabletId } }));
}

export function useDayOccurrences(
  tabletId: string,
  localDate: string,
): UseQueryResult<OccurrenceRead[], unknown> {
  return useQuery(
    listOccurrencesOptions({ path: { tablet_id: tabletId }, query: { local_date: localDate } }),
  );
}

export function useReminderStatus(tabletId: string): UseQueryResult<ReminderStatusRead, unknown> {
  return useQuery(getReminderStatusOptions({ path: { tablet_id: tabletId } }));
}

/** The first occurrences of `timing` from the start of `today`, with one spare for today's own. */
export function useRuleInstants(
  timing: ReminderTiming,
  timezone: string,
  today: string,
): UseQueryResult<string[], unknown> {
  const body = {
    ...timing,
    timezone,
    occurrence_count: PREVIEW_DATE_COUNT + 1,
    starts_after: new Date(toInstant(today, '00:00', timezone) - SECOND_MS).toISOString(),
  };
  return useQuery({
    queryKey: ['previewReminder', body],
    queryFn: async ({ signal }) => (await previewReminder({ body, signal })).data.occurrences,
    placeholderData: keepPreviousData,
  });
}
