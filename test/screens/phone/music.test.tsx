import { fireEvent, screen } from '@testing-library/react-native';

import { buildTracks, TRACKS_PATH } from '../../api/media';
import { mockRoute } from '../../api/server';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

async function openTrack() {
  const track = buildTracks('Moon River')[0]!;
  mockRoute('get', TRACKS_PATH, [track]);
  await renderPhoneScreen('Music', { tabletId: TABLET_ID });
  fireEvent.press(await screen.findByRole('button', { name: 'Moon River' }));
  return track;
}

test('a renamed song shows its new title', async () => {
  const track = { ...(await openTrack()), title: 'Our song' };
  const updates = mockRoute('patch', `${TRACKS_PATH}/${track.id}`, track);
  mockRoute('get', TRACKS_PATH, [track]);

  fireEvent.changeText(screen.getByLabelText('Title'), ' Our song ');
  fireEvent.press(screen.getByRole('button', { name: 'Save title' }));

  expect(await screen.findByRole('button', { name: 'Our song' })).toBeOnTheScreen();
  expect(updates).toEqual([{ title: 'Our song' }]);
});

test('a blank title is refused', async () => {
  await openTrack();

  fireEvent.changeText(screen.getByLabelText('Title'), ' ');
  fireEvent.press(screen.getByRole('button', { name: 'Save title' }));

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

test('deleting the last song explains the hidden Music tile', async () => {
  const track = await openTrack();
  mockRoute('delete', `${TRACKS_PATH}/${track.id}`);
  mockRoute('get', TRACKS_PATH, []);

  fireEvent.press(screen.getByRole('button', { name: 'Delete song' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Delete' }));

  expect(await screen.findByText(/hides its Music tile until you add a song/)).toBeOnTheScreen();
});
