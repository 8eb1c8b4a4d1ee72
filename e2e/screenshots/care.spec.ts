import { addDays } from '@/domain/time';

import {
  CHECK_IN_TIME,
  openAlerts,
  openCheckIns,
  scheduleCheckIn,
  storeCheckIn,
  storeHelpRequest,
} from '../support/care';
import { getTabletScreen, pressButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { captureScreen } from './capture';

const LONGEST_NAME = 'Wilhelmina Featherstonehaugh-Montgomery de la Cruz Rodriguez';
const MOODS = [4, 4, 3, null, 4, 5, 4, 3, 2, 3, 4, 4, 1, 3];
const PAINS = [2, 3, 2, null, 0, 2, 3, 5, 7, 6, 2, 2, 4, 4];

test('tablet check-in', async ({ createFamily, openTablet, setTime }) => {
  const family = await createFamily('plus');
  await scheduleCheckIn(family);
  await setTime(CHECK_IN_TIME);
  const tablet = await openTablet(family);
  const answers = {
    medication: 'Yes',
    meals: 'Two',
    mood: 'Good',
    pain: 'Some',
    activity: 'A walk',
  };
  for (const [question, name] of Object.entries(answers)) {
    await expect(tablet.getByRole('button', { name, exact: true })).toBeEnabled();
    await captureScreen(tablet, `check-in-${question}`);
    await pressButton(tablet, name);
  }
  await expect(tablet.getByText('Thank you, Ruth')).toBeVisible();
  await captureScreen(tablet, 'check-in-thanks');
});

test('tablet Help', async ({ createFamily, openTablet, openPhone, setTime }) => {
  const family = await createFamily('plus');
  await family.owner.request('PATCH', '/account', { display_name: LONGEST_NAME });
  await scheduleCheckIn(family, ['mood']);
  const tablet = await openTablet(family);
  const endButton = tablet.getByRole('button', { name: "I'm OK" });
  await expect(tablet.getByText('Daily check-in')).toBeVisible();

  await tablet.context().setOffline(true);
  await pressButton(tablet, 'Help');
  await expect(tablet.getByRole('button', { name: 'Cancel' })).toBeEnabled();
  await captureScreen(tablet, 'help-countdown');
  await expect(endButton).toBeEnabled();
  await captureScreen(tablet, 'help-unreachable');
  await tablet.context().setOffline(false);
  await expect(tablet.getByText('Trying to reach your family')).toBeVisible();
  await captureScreen(tablet, 'help-trying');
  await pressButton(await openPhone(family.owner), "I'm on it");
  await expect(tablet.getByText('has seen this')).toBeVisible();
  await captureScreen(tablet, 'help-seen');

  await setTime('2027-03-01T08:58:00-05:00');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await captureScreen(tablet, 'help-banner-home');
  await setTime(CHECK_IN_TIME);
  await expect(tablet.getByRole('button', { name: 'Good' })).toBeEnabled();
  await captureScreen(tablet, 'help-banner-check-in');
});

test('phone check-ins', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('plus');
  const phone = await openPhone(family.owner);
  await openCheckIns(phone);
  await expect(phone.getByText('No recent check-ins')).toBeVisible();
  await captureScreen(phone, 'check-ins-empty');

  for (const [age, mood] of MOODS.entries()) {
    if (mood === null) continue;
    const answers = { mood, pain: PAINS[age], meals: 2, activity: 'A walk', meds_taken: age !== 1 };
    await storeCheckIn(api, family, addDays('2027-03-01', -age), answers);
  }
  await expect(phone.getByRole('img', { name: /^February 16: mood/ })).toBeVisible();
  await captureScreen(phone, 'check-ins');
  await pressButton(phone, 'Friday, February 26');
  await captureScreen(phone, 'check-ins-gap');
  const partialAnswers = { meds_taken: false, unsure_questions: ['pain' as const] };
  await storeCheckIn(api, family, '2027-02-26', partialAnswers);
  await expect(phone.getByLabel('Pain: Not sure')).toBeVisible();
  await captureScreen(phone, 'check-ins-partial');
});

test('phone check-ins on the free tier', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('plus');
  const phone = await openPhone(family.owner);
  await openCheckIns(phone);
  await api.request('POST', `/dev/tablets/${family.tabletId}/tier`, { tier: 'free' });
  await expect(phone.getByRole('heading', { name: 'Upgrade to unlock' })).toBeVisible();
  await captureScreen(phone, 'check-ins-locked');
});

test('phone alerts', async ({ api, createFamily, openPhone, openTablet }) => {
  const family = await createFamily('plus');
  await openTablet(family);
  const phone = await openPhone(family.owner, { timezoneId: 'America/Los_Angeles' });
  await openAlerts(phone);
  await expect(phone.getByText('No new alerts')).toBeVisible();
  await captureScreen(phone, 'alerts-empty');

  await storeCheckIn(api, family, '2027-03-01', { mood: 1, pain: 10, meds_taken: false });
  await storeHelpRequest(api, family);
  await expect(phone.getByRole('button', { name: 'Call now' })).toBeEnabled();
  await captureScreen(phone, 'help-alert');
  await family.owner.request('PATCH', `/tablets/${family.tabletId}`, {
    recipient_name: LONGEST_NAME,
  });
  await pressButton(phone, 'Remind me in 2 minutes');
  await captureScreen(phone, 'alerts');
  await phone.getByTestId('alert-help').getByRole('button', { name: "I'm on it" }).click();
  await expect(phone.getByText('Dana is on it')).toBeVisible();
  await captureScreen(phone, 'alerts-acknowledged');

  await pressButton(phone, 'Alert settings');
  await expect(phone.getByRole('switch', { name: 'Battery low' })).toBeVisible();
  await captureScreen(phone, 'alert-settings');
  await storeHelpRequest(api, family);
  await expect(phone.getByRole('button', { name: 'Call now' })).toBeEnabled();
  await captureScreen(phone, 'help-alert-longest');
});
