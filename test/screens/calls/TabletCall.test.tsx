import { act, fireEvent, screen } from '@testing-library/react-native';

import type { DeviceRead } from '@/apis/generated';
import { AUTO_ANSWER_DELAY_MS, PHONE_DELIVERY_TIMEOUT_MS } from '@/domain/calls/timeouts';
import { SECOND_MS } from '@/domain/time';
import { SHORT_NOTICE_DURATION_MS, useCallRuntime } from '@/hooks/calls/useCallRuntime';
import { CallFamilyScreen } from '@/screens/tablet/calls/CallFamilyScreen';
import { TabletCallScreen } from '@/screens/tablet/calls/TabletCallScreen';
import { audioOwnerAtom } from '@/stores/audio';
import { isCallActiveAtom } from '@/stores/call';

import { emitRing, listRequestPayloads, mockCallRequests } from '../../api/calls';
import { createTestTablet, FREE_FEATURES, OWNER_ID } from '../../support/createTestTablet';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function CallScreens() {
  useCallRuntime();
  return (
    <>
      <CallFamilyScreen />
      <TabletCallScreen />
    </>
  );
}

async function renderTablet(device?: Partial<DeviceRead>) {
  const app = await createTestTablet({ device });
  mockCallRequests(app);
  app.render(<CallScreens />);
  return app;
}

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function pressAfterTapGuard(name: string) {
  await advanceTime(SECOND_MS);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function buildContacts(...names: string[]): DeviceRead['contacts'] {
  return names.map((display_name, index) => ({
    account_id: OWNER_ID.slice(0, -1) + index,
    display_name,
    role: 'caller',
    auto_answer: display_name !== 'Unapproved',
  }));
}

test('a ring sounds, names the caller and takes the audio', async () => {
  const app = await renderTablet();
  await emitRing(app, 'Lily');
  expect(app.services.sounds.playSound).toHaveBeenCalledWith('ringtone', { isLooping: true });
  expect(app.services.speechSynthesis.speak).toHaveBeenCalledWith('Lily is calling');
  expect(app.store.get(audioOwnerAtom)).toBe('call');
});

test('the ringtone stops when the call answers itself', async () => {
  const app = await renderTablet();
  await emitRing(app, 'Lily');
  await advanceTime(AUTO_ANSWER_DELAY_MS);
  expect(screen.getByText('Talking with Lily')).toBeOnTheScreen();
  expect(app.services.sounds.stopSound).toHaveBeenCalledWith('ringtone');
});

test('the screen and the audio are released after End', async () => {
  const app = await renderTablet();
  await emitRing(app, 'Lily');
  await advanceTime(AUTO_ANSWER_DELAY_MS);
  await pressAfterTapGuard('End');
  await advanceTime(SHORT_NOTICE_DURATION_MS);
  expect(app.store.get(isCallActiveAtom)).toBe(false);
  expect(app.store.get(audioOwnerAtom)).toBeNull();
});

test('a new ring replaces a call that the server has already ended', async () => {
  const app = await renderTablet();
  await emitRing(app, 'Lily');
  await emitRing(app, 'Marcus', 'call-2');
  expect(app.services.videoCall.sessions.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('unpairing during a call releases the camera', async () => {
  const app = await renderTablet();
  await emitRing(app, 'Lily');
  screen.unmount();
  expect(app.services.videoCall.sessions[0]?.isClosed).toBe(true);
});

test('says that it told a contact whose app is closed', async () => {
  await renderTablet();
  await pressAfterTapGuard('Call Dana');
  await advanceTime(PHONE_DELIVERY_TIMEOUT_MS);
  expect(screen.getByText("I've told Dana you'd like to talk")).toBeOnTheScreen();
});

test('offline, says that it cannot reach the contact', async () => {
  const app = await renderTablet();
  app.services.socket.request.mockRejectedValue(new Error('the socket is disconnected'));
  await pressAfterTapGuard('Call Dana');
  expect(screen.getByText("I can't reach Dana right now")).toBeOnTheScreen();
});

test('a tap in the first second of Call family calls nobody', async () => {
  const app = await renderTablet();
  fireEvent.press(screen.getByRole('button', { name: 'Call Dana' }));
  expect(listRequestPayloads(app, 'call:ring')).toEqual([]);
});

test('a member without auto-answer is not offered', async () => {
  await renderTablet({ contacts: buildContacts('Dana', 'Unapproved') });
  expect(screen.getAllByRole('button', { name: /^Call / })).toHaveLength(1);
});

test('the free tier offers nobody', async () => {
  await renderTablet({ tier: 'free', features: FREE_FEATURES });
  expect(screen.getByText('No one to call yet')).toBeOnTheScreen();
});

test('contacts beyond six tiles are on the next page', async () => {
  await renderTablet({ contacts: buildContacts('A', 'B', 'C', 'D', 'E', 'F', 'Grace') });
  await pressAfterTapGuard('More people');
  expect(screen.getByRole('button', { name: 'Call Grace' })).toBeOnTheScreen();
});
