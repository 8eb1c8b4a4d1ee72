import type { Page } from '@playwright/test';

import {
  addApprovedCaller,
  callFromTablet,
  connectCall,
  createMorningReminder,
  test,
} from '../support/callFixtures';
import { CHECK_IN_TIME, scheduleCheckIn } from '../support/care';
import { getTabletScreen, pressButton } from '../support/device';
import { expect } from '../support/fixtures';
import { captureScreen, captureText } from './capture';

const LONGEST_NAME = 'Maria Guadalupe Fernández-Wojciechowski de la Santa Cruz III';

/** Suspends the timers that would end the current state while it is being captured. */
function suspendLongTimers(page: Page): Promise<void> {
  return page.evaluate(() => {
    const startTimer = window.setTimeout.bind(window);
    const setShortTimeout = (handler: TimerHandler, delayMs = 0) =>
      startTimer(handler, delayMs >= 2000 ? 600_000 : delayMs);
    Object.assign(window, { setTimeout: setShortTimeout });
  });
}

test('a ring that is declined', async ({ phone, tablet }) => {
  await Promise.all([phone, tablet].map(suspendLongTimers));
  await pressButton(phone, 'Call');
  await captureText(phone, 'Ringing…', 'call-ringing');
  await captureText(tablet, 'Dana is calling', 'call-incoming');
  await pressButton(tablet, 'Not now');
  await captureText(phone, "can't talk right now", 'call-declined');
  await captureText(tablet, 'Call ended', 'call-ended');
});

test('a connected call and its log entry', async ({ family, phone, tablet, setTime }) => {
  await createMorningReminder(family);
  await connectCall(phone, tablet);
  await captureText(phone, /^Connected/, 'call-connected');
  await captureText(tablet, 'Talking with Dana', 'call-connected');
  await pressButton(phone, 'Mute');
  await pressButton(phone, 'Turn camera off');
  await captureText(tablet, 'camera and microphone are off', 'call-camera-off');
  await setTime('2027-03-01T09:00:00-05:00');
  await captureText(tablet, 'Blood pressure pill', 'call-reminder');
  await suspendLongTimers(phone);
  await tablet.close();
  await captureText(phone, 'Reconnecting…', 'call-reconnecting');
  await pressButton(phone, 'End call');
  await captureText(phone, 'Call ended', 'call-ended');
  await pressButton(phone, 'Call again');
  await captureText(phone, 'Tablet offline', 'call-offline');
  await pressButton(phone, 'Close');
  await phone.getByRole('button', { name: /^Call log/ }).click();
  await captureText(phone, 'Dana called', 'call-log');
});

test('a ring under a reminder banner', async ({ family, phone, tablet, setTime }) => {
  await createMorningReminder(family);
  await Promise.all([phone, tablet].map(suspendLongTimers));
  await pressButton(phone, 'Call');
  await expect(tablet.getByText('Dana is calling')).toBeVisible();
  await setTime('2027-03-01T09:00:00-05:00');
  await captureText(tablet, 'Blood pressure pill', 'call-incoming-reminder');
});

test('a check-in banner, and a call that reconnects', async ({
  family,
  phone,
  tablet,
  setTime,
}) => {
  await family.owner.request('PATCH', '/account', { display_name: LONGEST_NAME });
  await scheduleCheckIn(family);
  await connectCall(phone, tablet);
  await pressButton(phone, 'Mute');
  await pressButton(phone, 'Turn camera off');
  await setTime(CHECK_IN_TIME);
  await captureText(tablet, 'When you have finished talking', 'call-check-in-banner');
  await suspendLongTimers(tablet);
  await phone.close();
  await captureText(tablet, 'Reconnecting…', 'call-reconnecting');
});

test('a call whose media is slow to arrive', async ({ phone, tablet }) => {
  await tablet.evaluate('RTCPeerConnection.prototype.getStats = async () => new Map()');
  await pressButton(phone, 'Call');
  await expect(tablet.getByText('Dana is calling')).toBeVisible();
  await Promise.all([phone, tablet].map(suspendLongTimers));
  await captureText(tablet, 'Connecting…', 'call-connecting');
});

test('a call that is cut off', async ({ phone, tablet }) => {
  await connectCall(phone, tablet);
  await phone.close();
  await expect(tablet.getByText('Reconnecting…')).toBeVisible();
  await suspendLongTimers(tablet);
  await expect(tablet.getByText('The call was cut off')).toBeVisible({ timeout: 45_000 });
  await captureScreen(tablet, 'call-cut-off');
});

test('a call from an offline tablet', async ({ tablet }) => {
  await suspendLongTimers(tablet);
  await tablet.context().setOffline(true);
  await callFromTablet(tablet, 'Dana');
  await captureText(tablet, "I can't reach Dana", 'call-unreachable');
});

test('Call family', async ({ family, tablet, createAccount, openMemberPhone }) => {
  const caller = await createAccount(LONGEST_NAME);
  await addApprovedCaller(family, await createAccount('Marcus'));
  await addApprovedCaller(family, caller);
  const phone = await openMemberPhone(caller);
  await pressButton(tablet, 'Call family');
  await captureText(tablet, 'Marcus', 'call-family');
  for (const name of ['Lily', 'Pastor Jim', 'Grace', 'Tomás']) {
    await addApprovedCaller(family, await createAccount(name));
  }
  await captureText(tablet, 'More people', 'call-family-many');
  await pressButton(tablet, 'Home');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();

  await Promise.all([phone, tablet].map(suspendLongTimers));
  await callFromTablet(tablet, LONGEST_NAME);
  await captureText(tablet, 'Calling Maria', 'call-outgoing');
  await captureText(phone, 'Ruth is calling', 'call-incoming');
  await pressButton(phone, 'Decline');
  await captureText(tablet, "I've told Maria", 'call-request-sent');
});

test('the empty log, the night warning and a denied permission', async ({ phone, setTime }) => {
  await phone.getByRole('button', { name: /^Call log/ }).click();
  await captureText(phone, 'No calls yet', 'call-log-empty');
  await pressButton(phone, 'Back');
  await setTime('2027-03-01T23:00:00-05:00');
  await expect(phone.getByText(/11:0\d PM/)).toBeVisible();
  await pressButton(phone, 'Call');
  await captureText(phone, 'may be asleep', 'call-night');
  await phone.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
  });
  await pressButton(phone, 'Call anyway');
  await captureText(phone, 'Allow your camera', 'call-permission-denied');
});
