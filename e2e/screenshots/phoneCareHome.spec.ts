import type { AlertSummaryRead } from '@/apis/generated';

import { ApiServer } from '../support/apiServer';
import { openAlerts, storeHelpRequest } from '../support/care';
import { getButton, pressButton } from '../support/device';
import {
  test as base,
  expect,
  START_TIME,
  type TestAccount,
  type TestFamily,
} from '../support/fixtures';
import { openTabletHome } from '../support/onboarding';
import { captureScreen } from './capture';

const TABLET_COUNT = 400;
const FIRST_NAMES = ['Alma', 'Walter', 'José', 'Edith', 'Harold', 'Mei', 'Óscar', 'Doris'];

// A server of its own, as these tablets would raise hundreds of alerts during other tests.
const test = base.extend({
  api: async ({}, use) => {
    const server = await ApiServer.launch({ databaseSuffix: 'care_home', startTime: START_TIME });
    await use(server);
    await server.stop();
  },
});

async function addResidents(api: ApiServer, owner: TestAccount): Promise<TestFamily[]> {
  const residents: TestFamily[] = [];
  for (let index = 0; index < TABLET_COUNT; index += 1) {
    const recipient_name = `Room ${index + 1} ${FIRST_NAMES[index % FIRST_NAMES.length]}`;
    const body = { owner_email: owner.email, recipient_name, tier: 'plus' };
    const tablet = await api.request<{ tablet_id: string; token: string }>(
      'POST',
      '/dev/tablets',
      body,
    );
    residents.push({ owner, tabletId: tablet.tablet_id, deviceToken: tablet.token });
  }
  return residents;
}

test('a care home with 400 tablets', async ({ api, createAccount, openPhone, advanceTime }) => {
  const [manager, nurse] = [await createAccount('Priya'), await createAccount('Tom')];
  const residents = await addResidents(api, manager);
  const phone = await openPhone(manager);
  await expect(phone.getByText('Needs attention · 400')).toBeVisible();
  await phone.getByLabel('Search tablets').fill('oscar 39');
  await expect(getButton(phone, /^Room 399 Óscar,/)).toBeVisible();
  await captureScreen(phone, 'care-home-search');
  await phone.getByLabel('Search tablets').fill('Zelda');
  await captureScreen(phone, 'care-home-search-empty');
  await pressButton(phone, 'Clear search');
  await expect(getButton(phone, /^Room \d/).nth(1)).toHaveAccessibleName(/^Room 2 /);

  await phone.getByRole('tab', { name: 'Account' }).click();
  await pressButton(phone, 'Delete my account and data');
  await getButton(phone, 'Delete my account').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'care-home-delete-account');
  await pressButton(phone, 'Back');
  await pressButton(phone, 'People on many tablets');
  await phone.getByLabel('E-mail address').fill(nurse.email);
  await pressButton(phone, 'Send invitation');
  await phone.getByRole('checkbox', { name: 'All tablets' }).click();
  await captureScreen(phone, 'care-home-bulk');
  await pressButton(phone, 'Send invitation');
  await expect(phone.getByText('Invited to 400 tablets.')).toBeVisible();

  const nursePhone = await openPhone(nurse);
  await expect(getButton(nursePhone, /^Accept/)).toBeVisible();
  await captureScreen(nursePhone, 'care-home-invitation');
  await getButton(nursePhone, /^Accept/).click();
  await expect(nursePhone.getByText('Needs attention · 400')).toBeVisible();
  await Promise.all([nursePhone.close(), phone.close()]);

  // One resident asks for help, and then every tablet is reported offline.
  await storeHelpRequest(api, residents[217]!);
  await advanceTime(20 * 60);
  await expect
    .poll(() => manager.request<AlertSummaryRead>('GET', '/alerts/summary'), { timeout: 120_000 })
    .toMatchObject({ open_count: TABLET_COUNT + 1 });
  const alertedPhone = await openPhone(manager);
  await pressButton(alertedPhone, 'Remind me in 2 minutes');
  await captureScreen(alertedPhone, 'care-home-tablets');
  await openAlerts(alertedPhone);
  await expect(alertedPhone.getByTestId('alert-help')).toBeInViewport();
  await captureScreen(alertedPhone, 'care-home-alerts');

  await alertedPhone.getByRole('tab', { name: 'Tablets' }).click();
  await getButton(alertedPhone, /^Room 218 Walter,/).hover();
  await alertedPhone.mouse.wheel(0, 30_000);
  await expect(alertedPhone.getByLabel('Search tablets')).not.toBeInViewport();
  await alertedPhone.getByRole('tab', { name: 'Tablets' }).click();
  await expect(alertedPhone.getByLabel('Search tablets')).toBeInViewport();
  await openTabletHome(alertedPhone, 'Room 218 Walter');
  await pressButton(alertedPhone, 'See 2 alerts');
  await expect(alertedPhone.getByTestId('alert-help').last()).toBeVisible();
  await captureScreen(alertedPhone, 'care-home-tablet-alerts');
});
