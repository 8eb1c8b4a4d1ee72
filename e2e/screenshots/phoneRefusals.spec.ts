import { addApprovedCaller, connectCall, test } from '../support/callFixtures';
import { pressButton } from '../support/device';
import { expect } from '../support/fixtures';
import { scheduleMeeting } from '../support/meetings';
import { captureScreen, captureText } from './capture';

test('a caregiver who loses approval', async ({
  family,
  phone,
  createAccount,
  openMemberPhone,
}) => {
  const caregiver = await createAccount('Marcus');
  const contactPath = await addApprovedCaller(family, caregiver, 'caregiver');
  await scheduleMeeting(
    { ...family, owner: caregiver },
    { starts_at: '2027-03-07T15:00:00-05:00' },
  );
  await family.owner.request('PATCH', contactPath, { auto_answer: false });
  await pressButton(phone, 'Meetings');
  await captureText(phone, /^A meeting is on hold/, 'meetings-on-hold');

  const caregiverPhone = await openMemberPhone(caregiver);
  await pressButton(caregiverPhone, 'Meetings');
  await captureText(caregiverPhone, 'On hold', 'meetings-unapproved');
  await pressButton(caregiverPhone, 'Back');
  await pressButton(caregiverPhone, 'Contacts');
  await captureText(caregiverPhone, /auto-answer/i, 'contacts-unapproved');
});

test('a server without a meeting service or classes', async ({ api, phone }) => {
  await phone.route(`${api.url}/tablets/*/meetings`, async (route) => {
    const response = await route.fetch();
    const overrides = { is_meeting_service_configured: false, classes_url: null };
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await pressButton(phone, 'Meetings');
  await captureText(phone, /no meeting service is set up/, 'meetings-unconfigured');
});

test('a tablet with denied permissions', async ({ phone, tablet }) => {
  await tablet.evaluate(`for (const kind of ['camera', 'microphone', 'notifications']) {
    window.kinlight.device.setPermission(kind, 'denied');
  }`);
  await tablet.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () =>
      Promise.reject(new DOMException('Permission denied', 'NotAllowedError'));
    document.dispatchEvent(new Event('visibilitychange'));
  });
  await captureText(phone, /camera isn't allowed/, 'tablet-home-permissions');
  await pressButton(phone, 'Call');
  await captureText(phone, "The tablet's camera is blocked", 'call-camera-blocked');
});

test('a call that finds the tablet busy, and one that is dropped', async ({
  family,
  phone,
  tablet,
  createAccount,
  openMemberPhone,
}) => {
  const caller = await createAccount('Lily');
  const contactPath = await addApprovedCaller(family, caller);
  const callerPhone = await openMemberPhone(caller);
  await connectCall(phone, tablet);
  await pressButton(callerPhone, 'Call');
  await captureText(callerPhone, 'Ruth is on another call', 'call-busy');
  await family.owner.request('PATCH', contactPath, { auto_answer: false });
  await pressButton(callerPhone, 'Call again');
  await captureText(callerPhone, "Calls aren't turned on for you", 'call-not-approved');
  await tablet.close();
  await expect(phone.getByText('Call dropped')).toBeVisible({ timeout: 45_000 });
  await captureScreen(phone, 'call-dropped');
});
