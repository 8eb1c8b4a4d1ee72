import { NavigationContainer } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { ApiRefusalError } from '@/common/errors';
import { PhoneCallHost } from '@/screens/phone/calls/PhoneCallHost';
import { startCallAtom } from '@/stores/call';
import { isSocketConnectedAtom } from '@/stores/connection';

import { emitRing, listRequestPayloads, mockCallRequests } from '../../api/calls';
import { ACCOUNT_SESSION, createTestApp, TABLET_ID, type TestApp } from '../../support/render';
import { pressButton } from '../../support/interactions';

async function renderPhone() {
  const app = await createTestApp(ACCOUNT_SESSION);
  mockCallRequests(app);
  app.render(
    <NavigationContainer>
      <PhoneCallHost />
    </NavigationContainer>,
  );
  return app;
}

function callRuth({ store }: TestApp) {
  return act(async () => store.set(startCallAtom, { tablet_id: TABLET_ID }, 'Ruth'));
}

async function renderConnectedCall() {
  const app = await renderPhone();
  await emitRing(app, 'Ruth');
  await pressButton('Answer');
  return { app, session: app.services.videoCall.sessions[0]! };
}

test.each([
  ['busy', 'Ruth is on another call'],
  ['unreachable', 'Tablet offline'],
  ['declined', "Ruth can't talk right now"],
  ['permission_denied', "The tablet's camera is blocked"],
  ['connection_failed', 'Call failed'],
] as const)('a call that ends with %s shows "%s"', async (end_reason, expectedTitle) => {
  const app = await renderPhone();
  mockCallRequests(app, { end_reason });
  await callRuth(app);
  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test.each([
  ['forbidden', "Calls aren't turned on for you"],
  ['upgrade_required', 'Upgrade to unlock'],
  ['rate_limited', 'Try again a little later'],
])('a ring refused with %s shows "%s" and no retry', async (code, expectedTitle) => {
  const app = await renderPhone();
  app.services.socket.request.mockRejectedValue(new ApiRefusalError({ code, detail: code }));
  await callRuth(app);
  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Call again' })).toBeNull();
});

test('a call started while the socket connects rings once it has', async () => {
  const app = await renderPhone();
  act(() => app.store.set(isSocketConnectedAtom, false));
  await callRuth(app);
  expect(listRequestPayloads(app, 'call:ring')).toHaveLength(0);
  await act(async () => app.services.socket.emit('connect'));
  expect(listRequestPayloads(app, 'call:ring')).toHaveLength(1);
});

test('a denied permission offers the system settings', async () => {
  const app = await renderPhone();
  app.services.videoCall.script.capture = null;
  await callRuth(app);
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('Mute turns off the microphone and tells the tablet', async () => {
  const { app, session } = await renderConnectedCall();
  await pressButton('Mute');
  expect(session.mediaFlags).toEqual({ isMicrophoneOn: false, isCameraOn: true });
  expect(listRequestPayloads(app, 'call:signal').at(-1)).toMatchObject({
    signal: { is_microphone_on: false },
  });
});

test('Flip selects the rear camera', async () => {
  const { session } = await renderConnectedCall();
  await pressButton('Flip camera');
  expect(session.cameraFacing).toBe('environment');
});

test('stalled media shows Reconnecting', async () => {
  const { session } = await renderConnectedCall();
  act(() => session.listener.onFlowChange(false));
  expect(screen.getByText('Reconnecting…')).toBeOnTheScreen();
});

test('Decline closes the ring without a notice', async () => {
  const app = await renderPhone();
  await emitRing(app, 'Ruth');
  await pressButton('Decline');
  expect(listRequestPayloads(app, 'call:end')).toEqual([{ call_id: 'call-1', reason: 'declined' }]);
  expect(screen.queryByRole('heading')).toBeNull();
});

test('a ring from another tablet is refused as busy and leaves the call', async () => {
  const { app, session } = await renderConnectedCall();
  await emitRing(app, 'Sam', 'call-2');
  expect(listRequestPayloads(app, 'call:end')).toEqual([{ call_id: 'call-2', reason: 'busy' }]);
  expect(session.isClosed).toBe(false);
});

test('an ended call shows how long it lasted', async () => {
  const { app } = await renderConnectedCall();
  await app.setTime(app.services.clock.getTime() + 247_000);
  await pressButton('End call');
  expect(screen.getByText('Ruth · 4 min')).toBeOnTheScreen();
});

test('an app in the background does not confirm a ring', async () => {
  const app = await renderPhone();
  const { currentState } = AppState;
  AppState.currentState = 'background';
  await emitRing(app, 'Ruth');
  AppState.currentState = currentState;
  expect(listRequestPayloads(app, 'call:ringing')).toEqual([]);
});
