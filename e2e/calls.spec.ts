import type { CallPage } from '@/apis/generated';
import { AUTO_ANSWER_DELAY_MS } from '@/domain/calls/timeouts';

import {
  addApprovedCaller,
  callFromTablet,
  connectCall,
  createMorningReminder,
  test,
} from './support/callFixtures';
import {
  expectDevicesReleased,
  expectMediaBothWays,
  readAttachTimes,
  readStats,
} from './support/calls';
import { getTabletScreen, pressButton, readPlayedSounds, readSpokenTexts } from './support/device';
import { expect } from './support/fixtures';

test('an approved call connects with no touch on the tablet @main-flow', async ({
  phone,
  tablet,
}) => {
  await connectCall(phone, tablet);
  await expect(tablet.getByText('Talking with Dana')).toBeVisible();
});

test('the ring sounds and speaks the name of the caller', async ({ phone, tablet }) => {
  await pressButton(phone, 'Call');
  await expect.poll(() => readSpokenTexts(tablet)).toContain('Dana is calling');
  expect(await readPlayedSounds(tablet)).toContain('ringtone');
});

test('a call at night warns the caller, then wakes the dark tablet @main-flow', async ({
  family,
  phone,
  tablet,
  setTime,
}) => {
  const settings = { night_start: '21:00', night_end: '07:00' };
  await family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, settings);
  await setTime('2027-03-01T23:00:00-05:00');
  await expect(getTabletScreen(tablet, 'night')).toBeVisible();
  await expect(phone.getByText(/11:0\d PM/)).toBeVisible();

  await pressButton(phone, 'Call');
  await expect(phone.getByText('Ruth may be asleep')).toBeVisible();
  await pressButton(phone, 'Call anyway');

  await expect(getTabletScreen(tablet, 'call')).toBeVisible();
  await expectMediaBothWays(phone, tablet);
});

test('the tablet gives no track to the connection before the ring ends', async ({
  phone,
  tablet,
}) => {
  const dialedAt = Date.now();
  await connectCall(phone, tablet);
  const attachDelays = (await readAttachTimes(tablet)).map((time) => time - dialedAt);
  expect(attachDelays).toHaveLength(2);
  expect(Math.min(...attachDelays)).toBeGreaterThanOrEqual(AUTO_ANSWER_DELAY_MS);
});

test.describe('during the ring', () => {
  // The tablet's timers are paused, so that the ring lasts until the test advances them.
  test.beforeEach(async ({ phone, tablet }) => {
    await expect(getTabletScreen(tablet, 'home')).toBeVisible();
    const installedAt = Date.now();
    await tablet.clock.install({ time: installedAt });
    await tablet.clock.pauseAt(installedAt + 20_000);
    await pressButton(phone, 'Call');
    await expect
      .poll(() => readStats(phone, 'transport'))
      .toMatchObject([{ dtlsState: 'connected' }]);
  });

  test('the connection is up and carries no media', async ({ phone, tablet }) => {
    await tablet.clock.runFor(AUTO_ANSWER_DELAY_MS - 1);
    const sentStats = await readStats(tablet, 'outbound-rtp');
    expect(sentStats.filter(({ bytesSent }) => bytesSent !== 0)).toEqual([]);

    await tablet.clock.resume();
    await expectMediaBothWays(phone, tablet);
  });

  test('"Not now" declines the call and no media follows', async ({ phone, tablet }) => {
    await pressButton(tablet, 'Not now');
    await tablet.clock.runFor(2 * AUTO_ANSWER_DELAY_MS);

    await expect(phone.getByText("Ruth can't talk right now")).toBeVisible();
    expect(await readAttachTimes(tablet)).toEqual([]);
    await expectDevicesReleased(tablet);
  });

  test('hanging up stops the tablet from answering', async ({ phone, tablet }) => {
    await pressButton(phone, 'End call');
    await expect(tablet.getByText('Call ended')).toBeVisible();
    await tablet.clock.runFor(2 * AUTO_ANSWER_DELAY_MS);

    await expect(getTabletScreen(tablet, 'home')).toBeVisible();
    expect(await readAttachTimes(tablet)).toEqual([]);
    await expectDevicesReleased(tablet);
  });
});

test('End on the tablet releases both cameras and logs the call', async ({
  family,
  phone,
  tablet,
}) => {
  await connectCall(phone, tablet);
  await pressButton(tablet, 'End');

  await expect(phone.getByText('Call ended')).toBeVisible();
  await expectDevicesReleased(phone);
  await expectDevicesReleased(tablet);
  const log = await family.owner.request<CallPage>('GET', `/tablets/${family.tabletId}/calls`);
  expect(log.items).toMatchObject([{ state: 'ended', end_reason: 'hung_up' }]);
});

test('a reminder during a call is a banner whose Done leaves the call running', async ({
  family,
  phone,
  tablet,
  setTime,
}) => {
  await createMorningReminder(family);
  await connectCall(phone, tablet);
  await setTime('2027-03-01T09:00:00-05:00');

  await pressButton(tablet, 'Done');

  await expect(tablet.getByTestId('reminder-banner')).toBeHidden();
  await expectMediaBothWays(phone, tablet);
});

test('the tablet says that the caller turned off their camera', async ({ phone, tablet }) => {
  await connectCall(phone, tablet);
  await pressButton(phone, 'Turn camera off');
  await expect(tablet.getByText("Dana's camera is off")).toBeVisible();
});

test('of two callers at once, one connects and one is told the tablet is busy', async ({
  family,
  phone,
  tablet,
  createAccount,
  openMemberPhone,
}) => {
  const caller = await createAccount('Lily');
  await addApprovedCaller(family, caller);
  const phones = [phone, await openMemberPhone(caller)];

  await Promise.all(phones.map((page) => pressButton(page, 'Call')));

  const readResult = (page: typeof phone) =>
    page.getByText(/^Connected|on another call/).innerText();
  const results = await Promise.all(phones.map(readResult));
  expect(results.filter((text) => text === 'Ruth is on another call')).toHaveLength(1);
  await expectMediaBothWays(
    phones[results.findIndex((text) => text.startsWith('Connected'))]!,
    tablet,
  );
});

test('removing a member ends their live call', async ({
  family,
  tablet,
  createAccount,
  openMemberPhone,
}) => {
  const caller = await createAccount('Lily');
  const memberPath = await addApprovedCaller(family, caller);
  await connectCall(await openMemberPhone(caller), tablet);

  await family.owner.request('DELETE', memberPath);

  await expectDevicesReleased(tablet);
});

test('a preview without a camera sends the drawn video', async ({ phone, tablet }) => {
  await phone.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Requested device not found', 'NotFoundError'));
  });
  await connectCall(phone, tablet);
  await expect(tablet.getByText('Talking with Dana')).toBeVisible();
});

test("turning off a member's auto-answer ends their live call", async ({
  family,
  tablet,
  createAccount,
  openMemberPhone,
}) => {
  const caller = await createAccount('Lily');
  const memberPath = await addApprovedCaller(family, caller);
  const phone = await openMemberPhone(caller);
  await connectCall(phone, tablet);

  await family.owner.request('PATCH', memberPath, { auto_answer: false });

  await expect(phone.getByText('Call ended')).toBeVisible();
  await expectDevicesReleased(tablet);
});

test('a caller is told that the tablet is offline', async ({ phone }) => {
  await pressButton(phone, 'Call');
  await expect(phone.getByText('Tablet offline')).toBeVisible();
});

test('Call family rings the phone and connects when it is answered', async ({ phone, tablet }) => {
  await callFromTablet(tablet, 'Dana');
  await pressButton(phone, 'Answer');
  await expect(phone.getByText(/^Connected/)).toBeVisible();
  await expectMediaBothWays(phone, tablet);
});

test('Call family sends a call request when the app is closed', async ({
  family,
  tablet,
  openPhone,
}) => {
  await callFromTablet(tablet, 'Dana');
  await expect.poll(() => readSpokenTexts(tablet)).toContain("I've told Dana you'd like to talk");

  const phone = await openPhone(family.owner);
  await phone.getByRole('tab', { name: /Alerts/ }).click();
  await expect(phone.getByRole('button', { name: /Call back/ })).toBeVisible();
});
