import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { CheckInUpdate } from '@/apis/generated/types.gen';

import type { ApiServer } from './apiServer';
import type { TestAccount, TestFamily } from './fixtures';

/** Ten minutes after the tests' start time. */
export const CHECK_IN_TIME = '2027-03-01T09:00:00-05:00';

export async function scheduleCheckIn(family: TestFamily, questions?: string[]): Promise<void> {
  await family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
    kind: 'checkin',
    title: 'Daily check-in',
    time_local: '09:00',
    rrule: 'FREQ=DAILY',
    questions,
  });
}

export async function storeCheckIn(
  api: ApiServer,
  family: TestFamily,
  date: string,
  answers: Partial<CheckInUpdate>,
): Promise<void> {
  const instant = `${date}T08:15:00-05:00`;
  const body = { ...answers, started_at: instant, answered_at: instant };
  await api.request(
    'PUT',
    `/tablets/${family.tabletId}/check-ins/${date}`,
    body,
    family.deviceToken,
  );
}

export async function storeHelpRequest(api: ApiServer, family: TestFamily): Promise<void> {
  const path = `/tablets/${family.tabletId}/help-requests/${randomUUID()}`;
  await api.request('PUT', path, { requested_at: CHECK_IN_TIME }, family.deviceToken);
}

export async function openCheckIns(phone: Page): Promise<void> {
  await phone.getByRole('button', { name: /^Ruth,/ }).click();
  await phone.getByRole('button', { name: /^Check-ins/ }).click();
}

export function openAlerts(phone: Page): Promise<void> {
  return phone.getByRole('tab', { name: /^Alerts/ }).click();
}

/** Newest first. */
export async function listMailSubjects(api: ApiServer, account: TestAccount): Promise<string[]> {
  const query = new URLSearchParams({ to: account.email });
  const mails = await api.request<{ subject: string }[]>('GET', `/dev/mail?${query}`);
  return mails.map(({ subject }) => subject);
}
