import type { BrowserContextOptions, Locator, Page } from '@playwright/test';

import type { ReminderCreate, ReminderRead, ReminderStatusRead } from '@/apis/generated';

import { getButton } from './device';
import { expect, test as base, type TestFamily } from './fixtures';

export const DOSE_TITLE = 'Blood pressure pill';
export const DUE_TIME = '2027-03-01T09:00:00-05:00';

interface ReminderFixtures {
  family: TestFamily;
  /** Creates a daily medication at 9:00 AM, unless `fields` say otherwise. */
  addReminder(fields?: Partial<ReminderCreate>): Promise<ReminderRead>;
  /** Opens Ruth's tablet, and waits until it has stored the current schedule. */
  openSyncedTablet(): Promise<Page>;
  /** Opens Dana's phone on Ruth's reminders. */
  openReminders(options?: BrowserContextOptions): Promise<Page>;
}

export const test = base.extend<ReminderFixtures>({
  family: async ({ createFamily }, use) => use(await createFamily('plus')),

  addReminder: ({ family }, use) =>
    use((fields) =>
      family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
        kind: 'medication',
        title: DOSE_TITLE,
        time_local: '09:00',
        rrule: 'FREQ=DAILY',
        ...fields,
      }),
    ),

  openSyncedTablet: ({ family, openTablet }, use) =>
    use(async () => {
      const tablet = await openTablet(family);
      const path = `/tablets/${family.tabletId}/reminder-status`;
      await expect(tablet.getByText(/Ruth/).first()).toBeVisible();
      await expect
        .poll(() => family.owner.request<ReminderStatusRead>('GET', path))
        .toMatchObject({ is_tablet_synced: true });
      return tablet;
    }),

  openReminders: ({ family, openPhone }, use) =>
    use(async (options) => {
      const phone = await openPhone(family.owner, options);
      await phone.getByRole('button', { name: /^Ruth,/ }).click();
      await getButton(phone, 'Reminders').click();
      return phone;
    }),
});

/** The phone's row for the reminder `title`. */
export function getReminderRow(phone: Page, title = DOSE_TITLE): Locator {
  return phone.getByRole('button', { name: `${title},` });
}
