import type { Page } from '@playwright/test';

import { advanceDeviceClock, getTabletScreen, pressButton } from '../support/device';
import { expect, test, type TestFamily } from '../support/fixtures';
import { addTrack } from '../support/media';
import { changeSettings, openTabletPage, postMessage } from '../support/messages';
import { captureScreen } from './capture';

const LONGEST_HOME_MESSAGE =
  'The eye doctor moved your appointment to Wednesday afternoon, so Marcus will drive you instead of me. Bring your new glasses and the blue folder from the kitchen. We will all have dinner afterwards!';

async function scheduleReminders(family: TestFamily, doseTitle: string, nextTitle: string) {
  const path = `/tablets/${family.tabletId}/reminders`;
  const reminders = [
    { kind: 'medication', title: doseTitle, time_local: '09:00' },
    { kind: 'routine', title: nextTitle, time_local: '11:00' },
  ];
  for (const reminder of reminders) {
    await family.owner.request('POST', path, { ...reminder, rrule: 'FREQ=DAILY' });
  }
}

async function confirmDose(tablet: Page): Promise<void> {
  await pressButton(tablet, 'Done');
  await expect(tablet.getByText(/^done at/)).toBeVisible();
}

test('Home on a Plus tablet', async ({ api, createFamily, openTablet, setTime }) => {
  const family = await createFamily('plus');
  await addTrack(api, family, 'Ode to Joy');
  await changeSettings(family, { home_message: 'Lunch with Sam Sunday' });
  await scheduleReminders(family, 'Morning pills', 'Walk');
  await setTime('2027-03-01T09:02:00-05:00');
  const tablet = await openTablet(family);
  await confirmDose(tablet);

  await pressButton(tablet, 'Finish setup');
  for (const step of ['permissions', 'sound', 'voice', 'alarms', 'pinning', 'safety']) {
    await captureScreen(tablet, `checklist-${step}`);
    await pressButton(tablet, step === 'safety' ? 'Finish' : 'Next');
  }
  await captureScreen(tablet, 'home');

  await postMessage(family, { body: 'Thinking of you' });
  await pressButton(tablet, 'Close');
  await captureScreen(tablet, 'home-with-messages');

  await setTime('2027-03-01T23:00:00-05:00');
  await expect(getTabletScreen(tablet, 'night')).toBeVisible();
  await captureScreen(tablet, 'night');
});

test('Home with everything at once', async ({ api, createFamily, openTablet, setTime }) => {
  const family = await createFamily('plus');
  await addTrack(api, family, 'Ode to Joy');
  await changeSettings(family, { home_message: LONGEST_HOME_MESSAGE });
  await scheduleReminders(
    family,
    'Hydrochlorothiazide 25 mg with a full glass of water',
    'Physical therapy exercises',
  );
  await setTime('2027-03-01T09:02:00-05:00');
  const tablet = await openTablet(family);
  await confirmDose(tablet);
  await postMessage(family, { body: 'Thinking of you' });
  await expect(getTabletScreen(tablet, 'newMessage')).toBeVisible();
  await setTime('2027-03-01T10:48:00-05:00');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await tablet.evaluate('window.kinlight.device.setBattery({ percent: 9, isCharging: false })');
  await tablet.context().setOffline(true);
  await expect(tablet.getByText('No internet')).toBeVisible();
  await captureScreen(tablet, 'home-crowded');

  await tablet.getByTestId('reminder-summary').click();
  await captureScreen(tablet, 'home-reminders');
  await pressButton(tablet, 'Home');
  await tablet.getByRole('button', { name: /^From Dana/ }).click();
  await captureScreen(tablet, 'home-message');

  await tablet.evaluate('window.kinlight.device.setBattery({ percent: 9, isCharging: true })');
  await pressButton(tablet, 'Help');
  await advanceDeviceClock(tablet, 6);
  await expect(getTabletScreen(tablet, 'help')).toBeVisible();
  await advanceDeviceClock(tablet, 61);
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await captureScreen(tablet, 'home-with-help-banner');
  await tablet.setViewportSize({ width: 960, height: 600 });
  await expect(tablet.getByTestId('home-message')).toBeVisible();
  await expect(tablet.getByRole('button', { name: 'Finish setup' })).toBeVisible();
});

test('Home on a new free tablet', async ({ createFamily, openTablet }) => {
  const tablet = await openTablet(await createFamily('free'));
  await expect(tablet.getByText('54° Cloudy')).toBeVisible();
  await captureScreen(tablet, 'home-free');
});

test('tablet settings', async ({ createFamily, openPhone }) => {
  const family = await createFamily('plus');
  await changeSettings(family, {
    home_message: 'Lunch with Sam Sunday',
    home_message_ends_on: '2027-03-07',
  });
  const phone = await openPhone(family.owner);
  await openTabletPage(phone, 'Settings');
  await expect(phone.getByText(/^54° in/)).toBeAttached();
  await captureScreen(phone, 'settings');

  await phone.getByText('Emergency number').scrollIntoViewIfNeeded();
  await captureScreen(phone, 'settings-sunny');

  for (const [name, buttonName] of [
    ['home-message', 'Edit the home message'],
    ['night', 'Night mode'],
    ['emergency-number', 'Emergency number, 911'],
  ] as const) {
    await pressButton(phone, buttonName);
    await captureScreen(phone, `settings-${name}`);
    await pressButton(phone, 'Save');
  }
});
