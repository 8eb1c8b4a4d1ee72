import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { DeviceStatusRead, SettingsRead, TabletRead } from '@/apis/generated';

import { mockOwnedTablet } from '../../api/phoneTablet';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildSettings, FREE_FEATURES } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const SETTINGS_PATH = '/tablets/:tabletId/settings';
const DEVICE_STATUS: DeviceStatusRead = {
  battery_level: 80,
  is_charging: true,
  permissions: { camera: 'granted', microphone: 'granted', notifications: 'granted' },
  voice_mode: 'wake_phrase',
};

async function openSettings(settings?: Partial<SettingsRead>, tablet?: Partial<TabletRead>) {
  mockOwnedTablet(tablet);
  mockRoute('get', SETTINGS_PATH, buildSettings(settings));
  await renderPhoneScreen('TabletSettings', { tabletId: TABLET_ID });
  await screen.findByText('Slideshow');
}

async function saveHomeMessage(text: string) {
  await pressButton('Edit the home message');
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await pressButton('Save');
}

test('a switch saves only its own setting', async () => {
  const requests = mockRoute('patch', SETTINGS_PATH, buildSettings({ shuffle: false }));
  await openSettings();
  fireEvent.press(screen.getByRole('switch', { name: 'Shuffle' }));
  await waitFor(() => expect(requests).toEqual([{ shuffle: false }]));
  await screen.findByRole('switch', { name: 'Shuffle', checked: false });
});

test('a switch that could not be saved reverts and says so', async () => {
  mockRoute('patch', SETTINGS_PATH, buildErrorResponse(403, 'forbidden'));
  await openSettings();
  fireEvent.press(screen.getByRole('switch', { name: 'Shuffle' }));
  expect(await screen.findByText(/^Not saved\./)).toBeOnTheScreen();
  await waitFor(() => expect(screen.getByRole('switch', { name: 'Shuffle' })).toBeChecked());
});

test('a home message over the limit is refused and kept', async () => {
  await openSettings();
  await saveHomeMessage('x'.repeat(201));
  expect(await screen.findByText('Use 200 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('x'.repeat(201))).toBeOnTheScreen();
});

test("a new home message does not inherit the last one's past end date", async () => {
  const requests = mockRoute('patch', SETTINGS_PATH, buildSettings({ home_message: 'New' }));
  await openSettings({ home_message: 'Old', home_message_ends_on: '2027-01-10' });
  await saveHomeMessage('New');
  await screen.findByText('Shown until you change it');
  expect(requests).toEqual([{ home_message: 'New', home_message_ends_on: null }]);
});

test('equal night times read as off', async () => {
  await openSettings({ night_start: '21:00:00', night_end: '21:00:00' });
  expect(screen.getByText('Off')).toBeOnTheScreen();
});

test('warns about a denied permission', async () => {
  const permissions = { ...DEVICE_STATUS.permissions, microphone: 'denied' } as const;
  await openSettings({}, { device_status: { ...DEVICE_STATUS, permissions } });
  expect(screen.getByText(/microphone isn't allowed/)).toBeOnTheScreen();
});

test('says why the tablet works by tap only', async () => {
  await openSettings({}, { device_status: { ...DEVICE_STATUS, voice_mode: 'unsupported' } });
  expect(screen.getByText(/Sunny works by tap only/)).toBeOnTheScreen();
});

test('says why the weather is hidden', async () => {
  mockRoute('get', '/tablets/:tabletId/weather', { status: 'unknown_city', weather: null });
  await openSettings();
  expect(await screen.findByText(/can't find the city/)).toBeOnTheScreen();
});

test('the wake phrase is locked on the free tier', async () => {
  await openSettings({}, { tier: 'free', features: FREE_FEATURES });
  await pressButton('Wake phrase');
  expect(await screen.findByText('Upgrade to unlock')).toBeOnTheScreen();
});
