import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { useAtomValue } from 'jotai';

import type { MessageRead } from '@/apis/generated';
import { useMessageRuntime } from '@/hooks/messages/useMessageRuntime';
import { RecipientHomeScreen } from '@/screens/tablet/home/RecipientHomeScreen';
import { NewMessageScreen } from '@/screens/tablet/messages/NewMessageScreen';
import { RecentMessagesScreen } from '@/screens/tablet/messages/RecentMessagesScreen';
import { activeScreenAtom } from '@/stores/activeScreen';
import {
  hasNewMessageAtom,
  hasUnseenMessagesAtom,
  inboxAtom,
  playVideoMessagesAtom,
} from '@/stores/tabletMessages';

import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildMessage } from '../../builders/messages';
import { createTestTablet } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

const SEEN_PATH = '/tablets/:tabletId/messages/:messageId/seen';
const SEEN = { seen_at: '2027-01-11T14:40:30Z' };
const VIDEO = { kind: 'video', media_key: 'video-key' } as const;

function Tablet() {
  useMessageRuntime();
  const activeScreen = useAtomValue(activeScreenAtom);
  if (activeScreen === 'newMessage') return <NewMessageScreen />;
  return activeScreen === 'recentMessages' ? <RecentMessagesScreen /> : <RecipientHomeScreen />;
}

async function receiveMessages(...inbox: MessageRead[]) {
  mockRoute('get', '/tablets/:tabletId/inbox', inbox);
  const app = await createTestTablet();
  app.render(<Tablet />);
  await waitFor(() => expect(app.store.get(inboxAtom)).toHaveLength(inbox.length));
  return app;
}

test('new messages show oldest first', async () => {
  await receiveMessages(buildMessage({ body: 'Newer' }), buildMessage({ body: 'Older' }));
  expect(await screen.findByText('Older')).toBeOnTheScreen();
  await pressButton('Close');
  expect(await screen.findByText('Newer')).toBeOnTheScreen();
});

test('a link is neither shown nor read aloud', async () => {
  const { services } = await receiveMessages(
    buildMessage({ body: 'See https://example.com/a?b=1' }),
  );
  expect(await screen.findByText('See (a link)')).toBeOnTheScreen();
  await waitFor(() =>
    expect(services.speechSynthesis.speak).toHaveBeenCalledWith(
      expect.stringMatching(/See \(a link\)$/),
    ),
  );
});

test('closing a message reports it seen once', async () => {
  const seenReports = mockRoute('put', SEEN_PATH);
  await receiveMessages(buildMessage());
  await pressButton('Close');
  await waitFor(() => expect(seenReports).toHaveLength(1));
});

test('a message that nobody touches returns to Home and stays new', async () => {
  const app = await receiveMessages(buildMessage());
  await screen.findByText('See you at noon');
  await app.setTime('2027-01-11T14:44:00Z');
  expect(await screen.findByRole('button', { name: 'Messages, New' })).toBeOnTheScreen();
});

test('a message closed while offline is not new after a restart', async () => {
  mockRoute('put', SEEN_PATH, buildErrorResponse(429, 'rate_limited'));
  const { services } = await receiveMessages(buildMessage());
  await pressButton('Close');
  await screen.findByText('Monday morning');
  const { store } = await createTestTablet({ services });
  expect([store.get(inboxAtom).length, store.get(hasNewMessageAtom)]).toEqual([1, false]);
});

test('a one-tap reply names the message that it answers', async () => {
  const requests = mockRoute('post', '/tablets/:tabletId/messages', buildMessage());
  const message = buildMessage();
  await receiveMessages(message);
  await pressButton('Call me');
  await waitFor(() =>
    expect(requests).toMatchObject([{ quick_reply: 'call_me', reply_to_id: message.id }]),
  );
});

test('a video does not start until its announcement ends', async () => {
  const app = await createTestTablet();
  let endSpeech = () => {};
  app.services.speechSynthesis.speak.mockReturnValue(new Promise((end) => (endSpeech = end)));
  await app.store.set(inboxAtom, [buildMessage(VIDEO)]);
  app.render(<NewMessageScreen />);
  await waitFor(() => expect(app.services.speechSynthesis.speak).toHaveBeenCalled());
  expect(screen.queryByTestId('video-player')).toBeNull();
  await act(async () => endSpeech());
  expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
});

test('a video that fails says where to find it later', async () => {
  await receiveMessages(buildMessage(VIDEO));
  fireEvent(await screen.findByTestId('video-player'), 'error');
  expect(screen.getByText(/It will be in Messages/)).toBeOnTheScreen();
});

test('a video that failed stays new after Close', async () => {
  await receiveMessages(buildMessage(VIDEO));
  fireEvent(await screen.findByTestId('video-player'), 'error');
  await pressButton('Close');
  expect(await screen.findByText('New')).toBeOnTheScreen();
});

test('recent messages replay from Home, newest first', async () => {
  await receiveMessages(
    buildMessage({ ...SEEN, body: 'Newer' }),
    buildMessage({ ...SEEN, body: 'Older' }),
  );
  await pressButton('Messages');
  expect(screen.getByText('Newer')).toBeOnTheScreen();
  await pressButton('Next');
  expect(screen.getByText('Older')).toBeOnTheScreen();
});

test('playing videos goes from one to the next and skips text', async () => {
  const { store } = await receiveMessages(
    buildMessage({ ...SEEN, ...VIDEO, body: 'Recital' }),
    buildMessage(SEEN),
    buildMessage({ ...SEEN, ...VIDEO, body: 'Birthday' }),
  );
  await act(async () => store.set(playVideoMessagesAtom));
  const player = await screen.findByTestId('video-player');
  await act(async () => fireEvent(player, 'end'));
  expect(await screen.findByText('Birthday')).toBeOnTheScreen();
});

describe('a message opened from Home', () => {
  async function openUnseenMessage(fields: Partial<MessageRead>, ...newerMessages: MessageRead[]) {
    mockRoute('put', SEEN_PATH);
    const app = await receiveMessages(...newerMessages, buildMessage(fields));
    await screen.findByRole('button', { name: 'Close' });
    await app.setTime('2027-01-11T14:44:00Z');
    await pressButton('Messages, New');
    return app;
  }

  test.each([
    ['error', true],
    ['load', false],
  ])('after the %s event of its photo, being unseen is %s', async (eventName, isExpected) => {
    const { store } = await openUnseenMessage({ kind: 'photo', media_key: 'photo-key' });
    await act(async () => fireEvent(screen.UNSAFE_getByType(Image), eventName));
    expect(store.get(hasUnseenMessagesAtom)).toBe(isExpected);
  });

  test.each([
    ['error', true],
    ['end', false],
  ])('after the %s event of its video, being unseen is %s', async (eventName, isExpected) => {
    const { store } = await openUnseenMessage(VIDEO);
    const player = await screen.findByTestId('video-player');
    await act(async () => fireEvent(player, eventName));
    expect(store.get(hasUnseenMessagesAtom)).toBe(isExpected);
  });

  test('it comes before newer messages that have been seen', async () => {
    await openUnseenMessage({ body: 'Unseen' }, buildMessage({ ...SEEN, body: 'Newer' }));
    expect(screen.getByText('Unseen')).toBeOnTheScreen();
  });

  test('the last one has Close where the others have Next', async () => {
    await openUnseenMessage({});
    await pressButton('Close');
    expect(screen.getByText('Monday morning')).toBeOnTheScreen();
  });
});

test.each([
  ['2027-01-11T14:40:00Z', 'A message from Dana.'],
  ['2027-01-11T03:00:00Z', 'A message from Dana, sent yesterday.'],
  ['2027-01-06T15:00:00Z', 'A message from Dana, sent on Wednesday, January 6.'],
])('a message created at %s is announced as "%s"', async (created_at, expectedHeading) => {
  const { services } = await receiveMessages(buildMessage({ created_at }));
  await waitFor(() =>
    expect(services.speechSynthesis.speak).toHaveBeenCalledWith(
      `${expectedHeading} See you at noon`,
    ),
  );
});

test('a text too long for its card continues after More', async () => {
  await receiveMessages(buildMessage({ body: `${'word '.repeat(30)}ending` }));
  const layout = { width: 700, height: 120 };
  fireEvent(await screen.findByTestId('paged-text'), 'layout', { nativeEvent: { layout } });
  expect(screen.queryByText(/ending/)).toBeNull();
  await pressButton('More');
  expect(screen.getByText(/ending/)).toBeOnTheScreen();
});
