// Runs once per platform (see jest.config.js), through the production adapters.
import './support/nativeModules';
import '../index';

import Bugsnag from '@bugsnag/expo';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure, render, screen, waitFor } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';
import { getItemAsync } from 'expo-secure-store';
import { createElement } from 'react';
import { Dimensions } from 'react-native';

import type { Session } from '@/stores/session';

import { mockAccountRoutes } from './api/accounts';
import { buildErrorResponse, mockRoute } from './api/server';
import { buildDevice, buildSettings } from './support/createTestTablet';
import { pressButton } from './support/interactions';
import { ACCOUNT_SESSION, DEVICE_SESSION } from './support/render';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));

const [RootComponent] = jest.mocked(registerRootComponent).mock.lastCall!;

function launchApp(session: Session | null) {
  const credentials = session && JSON.stringify({ session, token: 'test-token' });
  jest.mocked(getItemAsync).mockResolvedValue(credentials);
  render(createElement(RootComponent));
}

function launchPhone() {
  mockAccountRoutes();
  launchApp(ACCOUNT_SESSION);
}

/** The clock is real, so the tablet is past its setup checklist and has no night hours. */
function launchTablet() {
  mockRoute('get', '/device', buildDevice({ paired_at: '2020-01-01T12:00:00Z' }));
  const settings = { home_message: 'Lunch with Sam', night_start: '07:00:00' };
  mockRoute('get', '/tablets/:tabletId/settings', buildSettings(settings));
  launchApp(DEVICE_SESSION);
}

async function launchPairing() {
  const pairing = {
    code: 'ACDE3467',
    pairing_secret: 'secret',
    expires_at: '2027-01-11T14:56:00Z',
  };
  mockRoute('post', '/pairings', pairing);
  mockRoute('post', '/pairings/token', buildErrorResponse(409, 'pairing_pending'));
  launchApp(null);
  await pressButton(/Set up this tablet/);
}

Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });
// The first render also loads React Native's components, which is slow without Jest's cache.
configure({ asyncUtilTimeout: 45_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test('a signed-in phone lists its tablets', async () => {
  launchPhone();
  expect(await screen.findByText('Ruth')).toBeOnTheScreen();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('a paired tablet shows Home', async () => {
  launchTablet();
  expect(await screen.findByText(/Lunch with Sam/)).toBeOnTheScreen();
  expect(Bugsnag.notify).not.toHaveBeenCalled();
});

test('a new tablet shows its pairing code', async () => {
  await launchPairing();
  expect(await screen.findByText('ACDE-3467')).toBeOnTheScreen();
});

test.each([
  ['a phone', 'PORTRAIT_UP', launchPhone],
  ['a paired tablet', 'LANDSCAPE', launchTablet],
  ['the pairing screen', 'LANDSCAPE', launchPairing],
] as const)('%s requests the orientation %s', async (_name, expectedLock, launch) => {
  await launch();
  await waitFor(() => expect(lockAsync).toHaveBeenLastCalledWith(OrientationLock[expectedLock]));
});
