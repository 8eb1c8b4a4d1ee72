import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { MessageRead, TabletRead } from '@/apis/generated';
import { createCallState } from '@/domain/calls/callState';
import { callStateAtom } from '@/stores/call';
import { outboxAtom } from '@/stores/outbox';

import { mockAccountRoutes } from '../../api/accounts';
import { mockOwnedTablet } from '../../api/phoneTablet';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildMessage, buildOutboxEntry } from '../../builders/messages';
import { FREE_FEATURES } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const MESSAGES_PATH = '/tablets/:tabletId/messages';

async function openThread(items: MessageRead[] | Response = [], tablet?: Partial<TabletRead>) {
  mockOwnedTablet(tablet);
  mockRoute('get', MESSAGES_PATH, Array.isArray(items) ? { items, next_cursor: null } : items);
  const app = await renderPhoneScreen('Messages', { tabletId: TABLET_ID });
  await screen.findByText('Messages with Ruth');
  return app;
}

function typeMessage(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

test('tells a sent message from a seen one', async () => {
  await openThread([buildMessage(), buildMessage({ seen_at: '2027-01-11T14:41:00Z' })]);
  expect(await screen.findByText('9:40 AM · Sent')).toBeOnTheScreen();
  expect(screen.getByText('9:40 AM · Seen')).toBeOnTheScreen();
});

test('a message can be queued while the thread cannot be loaded', async () => {
  await openThread(buildErrorResponse(429, 'rate_limited'));
  typeMessage('  On my way ');
  await pressButton('Send');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();
  expect(screen.getByText('On my way')).toBeOnTheScreen();
});

test('text over the limit is kept and cannot be sent', async () => {
  await openThread();
  typeMessage('x'.repeat(503));
  expect(screen.getByText(/^Too long by 3\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('attaching on the free tier shows the upgrade prompt', async () => {
  await openThread([], { tier: 'free', features: FREE_FEATURES });
  await pressButton('Add a photo or video');
  expect(await screen.findByText('Upgrade to unlock')).toBeOnTheScreen();
});

test('removing an attachment deletes its staged file', async () => {
  const { services } = await openThread();
  services.mediaPicker.pickVisualMedia.mockResolvedValue([
    { uri: 'file:///photo.jpg', kind: 'image', name: 'photo.jpg' },
  ]);
  await pressButton('Add a photo or video');
  await pressButton('Take a photo');
  await pressButton('Remove attachment');
  await waitFor(() => expect(services.stagedFileNames.size).toBe(0));
});

test('a refused message shows the reason and can be tried again', async () => {
  const { store } = await openThread();
  const entry = buildOutboxEntry({ status: 'refused', refusalReason: 'Storage is full.' });
  await act(() => store.set(outboxAtom, [entry]));
  expect(await screen.findByText('Not sent. Storage is full.')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('Sending')).toBeOnTheScreen();
});

test('deletes a message after confirmation', async () => {
  await openThread([buildMessage()]);
  await pressButton('A message from Dana. See you at noon');
  mockRoute('delete', `${MESSAGES_PATH}/:messageId`);
  mockRoute('get', MESSAGES_PATH, { items: [], next_cursor: null });
  await pressButton('Delete message');
  await pressButton('Delete');
  expect(await screen.findByText('Say hello')).toBeOnTheScreen();
});

test('says that messages wait while it is night for the recipient', async () => {
  await openThread([], { timezone: 'Asia/Tokyo' });
  expect(screen.getByText(/^It's night for Ruth/)).toBeOnTheScreen();
});

test('a call stops an open video', async () => {
  const { store } = await openThread([buildMessage({ kind: 'video', media_key: 'video-key' })]);
  fireEvent.press(await screen.findByRole('button', { name: /video.* from Dana/i }));
  await screen.findByTestId('video-player');
  const call = createCallState({
    id: 'call',
    tabletId: TABLET_ID,
    side: 'phone',
    direction: 'incoming',
    peerName: 'Ruth',
  });
  act(() => store.set(callStateAtom, call));
  expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
});

test('Back closes the attachment menu before it leaves the thread', async () => {
  mockAccountRoutes();
  await renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });
  mockRoute('get', MESSAGES_PATH, { items: [], next_cursor: null });
  await pressButton('Messages');
  await pressButton('Add a photo or video');
  await pressButton('Back');
  expect(screen.queryByText('Take a photo')).toBeNull();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
