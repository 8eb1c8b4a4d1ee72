import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { JOINED_MESSAGE } from '@/domain/meetings/pageScripts';
import { ClassesScreen } from '@/screens/tablet/classes/ClassesScreen';
import { RecipientHomeScreen } from '@/screens/tablet/home/RecipientHomeScreen';
import { MeetingScreen } from '@/screens/tablet/meeting/MeetingScreen';
import { audioOwnerAtom } from '@/stores/audio';
import { activeMeetingAtom, meetingScheduleAtom } from '@/stores/meetings';

import { buildMeeting } from '../../builders/meetings';
import { createTestTablet, FREE_FEATURES } from '../../support/createTestTablet';

const MEETING = buildMeeting();

async function createTabletWithSchedule(options?: Parameters<typeof createTestTablet>[0]) {
  const app = await createTestTablet(options);
  await app.store.set(meetingScheduleAtom, {
    meetings: [MEETING],
    is_meeting_service_configured: true,
    classes_url: 'https://classes.example.com/',
  });
  return app;
}

function firePageEvent(eventName: string, payload?: string) {
  return act(async () => fireEvent(screen.getByTestId('embedded-page'), eventName, payload));
}

test('a free tablet opens no meeting', async () => {
  const app = await createTabletWithSchedule({ device: { features: FREE_FEATURES } });

  expect(app.store.get(activeMeetingAtom)).toBeNull();
});

test('Home names a meeting before it opens', async () => {
  const app = await createTabletWithSchedule();
  await app.setTime('2027-01-11T14:00:00Z');

  app.render(<RecipientHomeScreen />);

  expect(screen.getByRole('button', { name: 'Next: Catch-up, at 9:42 AM.' })).toBeOnTheScreen();
});

test('a joined meeting does not time out', async () => {
  const app = await createTabletWithSchedule();
  app.render(<MeetingScreen />);
  await firePageEvent('message', JOINED_MESSAGE);

  await app.setTime('2027-01-11T14:50:00Z');

  expect(screen.getByTestId('embedded-page')).toBeOnTheScreen();
});

test('a meeting page that failed is loaded again', async () => {
  const app = await createTabletWithSchedule();
  app.render(<MeetingScreen />);
  await firePageEvent('error');
  expect(screen.queryByTestId('embedded-page')).toBeNull();

  await app.setTime('2027-01-11T14:41:10Z');

  expect(screen.getByTestId('embedded-page')).toBeOnTheScreen();
});

test('the failure notice closes by itself', async () => {
  const app = await createTabletWithSchedule();
  app.render(<MeetingScreen />);

  await app.setTime('2027-01-11T14:44:00Z');

  await waitFor(() => expect(app.store.get(activeMeetingAtom)).toBeNull());
});

test('a class page that fails gives a calm notice', async () => {
  const app = await createTabletWithSchedule();
  app.render(<ClassesScreen />);

  await firePageEvent('error');

  expect(screen.getByText("Classes aren't available")).toBeOnTheScreen();
});

test('a playing class owns the audio, which keeps it open', async () => {
  const app = await createTabletWithSchedule();
  app.render(<ClassesScreen />);
  await firePageEvent('load', 'https://classes.example.com/yoga');

  await firePageEvent('message', 'kinlight:playing');

  expect(app.store.get(audioOwnerAtom)).toBe('class');
});

test('an interrupted class resumes on its own page', async () => {
  const app = await createTabletWithSchedule();
  const { unmount } = app.render(<ClassesScreen />);
  await firePageEvent('load', 'https://classes.example.com/yoga');
  unmount();

  app.render(<ClassesScreen />);

  expect(screen.getByTestId('embedded-page')).toHaveProp('url', 'https://classes.example.com/yoga');
});
