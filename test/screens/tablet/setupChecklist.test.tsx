import { screen, waitFor } from '@testing-library/react-native';

import { SetupChecklistScreen } from '@/screens/tablet/checklist/SetupChecklistScreen';
import type { Device } from '@/services/device/types';
import { refreshDeviceStatusAtom } from '@/stores/device';
import { isSetupPendingAtom, setupStepIndexAtom } from '@/stores/setupChecklist';

import { createTestTablet } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

async function showStep(stepIndex: number, operatingSystem: Device['operatingSystem'] = 'android') {
  const app = await createTestTablet({ device: { paired_at: '2027-01-11T14:00:00Z' } });
  app.services.device.operatingSystem = operatingSystem;
  app.services.device.setPermission('camera', 'undetermined');
  await app.store.set(refreshDeviceStatusAtom);
  app.store.set(setupStepIndexAtom, stepIndex);
  app.render(<SetupChecklistScreen />);
  return app;
}

test('a granted permission is checked off', async () => {
  await showStep(0);
  await pressButton('Allow camera');
  expect(await screen.findByText('Camera on')).toBeOnTheScreen();
});

test('the sound test chimes and speaks', async () => {
  const { services } = await showStep(1);
  await pressButton('Play sound');
  await waitFor(() => expect(services.speechSynthesis.speak).toHaveBeenCalled());
  expect(services.sounds.playSound).toHaveBeenCalledWith('chime');
});

test('Android is sent to its exact alarm setting', async () => {
  const { services } = await showStep(3);
  await pressButton('Open settings');
  expect(services.device.openedSettingsPages).toEqual(['exact_alarms']);
});

test("an iPad gets Guided Access in place of Android's steps", async () => {
  await showStep(3, 'ios');
  expect(screen.getByText('Start Guided Access')).toBeOnTheScreen();
});

test('finishing takes the checklist off Home', async () => {
  const { store } = await showStep(5);
  expect(store.get(isSetupPendingAtom)).toBe(true);
  await pressButton('Finish');
  await waitFor(() => expect(store.get(isSetupPendingAtom)).toBe(false));
});
