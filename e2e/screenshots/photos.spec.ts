import { getTabletScreen } from '../support/device';
import { expect, test } from '../support/fixtures';
import {
  addPhotos,
  addTrack,
  chooseFiles,
  createPictureFile,
  openLibrary,
  waitForSlide,
} from '../support/media';
import { captureScreen } from './capture';

const LONGEST_CAPTION =
  'Your great-granddaughter Wilhelmina and her mother Marguerite at the Massachusetts balloon festival.';
const LONGEST_TITLE =
  'Brandenburg Concerto No. 3 in G major, third movement, Academy of Ancient Music.';
const CAPTIONS = ['Sunset at the lake', 'Our week on Cape Cod', '', LONGEST_CAPTION, ''];
const SETTINGS = { idle_delay_s: 600, slide_interval_s: 60, shuffle: false, show_clock: true };

test('phone photos', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('plus');
  const phone = await openPhone(family.owner);
  await openLibrary(phone, 'Photos');
  await expect(phone.getByRole('heading', { name: 'No photos yet' })).toBeVisible();
  await captureScreen(phone, 'photos-empty');

  await addPhotos(api, family, [...CAPTIONS, '', '', '', '', '', '']);
  await expect(phone.getByTestId('photo-grid').getByText('11 photos')).toBeVisible();
  await captureScreen(phone, 'photos');

  await phone.getByRole('button', { name: LONGEST_CAPTION }).click();
  await captureScreen(phone, 'photo-sheet');
  await phone.getByRole('button', { name: 'Move' }).click();
  await captureScreen(phone, 'photos-move');
  await phone.getByRole('button', { name: 'Turn off shuffle' }).click();
  await phone.getByRole('button', { name: 'To start' }).click();
  await expect(phone.getByText('Tap a photo to move it.')).toBeVisible();
  await captureScreen(phone, 'photos-arrange');
  await phone.getByRole('button', { name: 'Done' }).click();

  await phone.getByRole('button', { name: 'Select' }).click();
  await phone.getByRole('checkbox', { name: /Cape Cod/ }).click();
  await captureScreen(phone, 'photos-select');
  await phone.getByRole('button', { name: 'Cancel' }).click();

  await phone.route(`${api.url}/media`, (route) => route.abort());
  await chooseFiles(phone, 'Add photos', [createPictureFile(1), createPictureFile(2)]);
  await expect(phone.getByText('2 photos not sent yet')).toBeVisible();
  await captureScreen(phone, 'photos-not-sent');
});

test('phone music', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('plus');
  const phone = await openPhone(family.owner);
  await openLibrary(phone, 'Music');
  await expect(phone.getByText('No songs yet')).toBeVisible();
  await captureScreen(phone, 'music-empty');

  for (const title of ['Moon River', LONGEST_TITLE]) await addTrack(api, family, title);
  const file = { name: 'At Last.wma', mimeType: 'audio/x-ms-wma', buffer: Buffer.from('wma') };
  await chooseFiles(phone, 'Add songs', [file]);
  await expect(phone.getByText("Couldn't add At Last.wma")).toBeVisible();
  await captureScreen(phone, 'music');

  await phone.getByRole('button', { name: 'Moon River' }).click();
  await captureScreen(phone, 'music-sheet');
  await phone.getByRole('button', { name: 'Delete song' }).click();
  await captureScreen(phone, 'music-delete');
  await phone.getByRole('button', { name: 'Cancel' }).click();
  await phone.getByRole('button', { name: 'Close' }).click();

  await phone.getByRole('button', { name: 'Remove' }).click();
  await api.request('POST', `/dev/tablets/${family.tabletId}/tier`, { tier: 'free' });
  await expect(phone.getByText('Upgrade to unlock')).toBeVisible();
  await captureScreen(phone, 'music-locked');
});

test('tablet photos and slideshow', async ({ api, createFamily, openTablet, advanceTime }) => {
  const family = await createFamily('plus');
  await family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, SETTINGS);
  const photos = await addPhotos(api, family, CAPTIONS.slice(0, 4));
  const tablet = await openTablet(family);

  await expect(tablet.getByText('Good morning, Ruth')).toBeVisible();
  await tablet.getByRole('button', { name: 'Photos' }).click();
  await waitForSlide(tablet, 'Sunset at the lake');
  await captureScreen(tablet, 'photos');
  await tablet.getByRole('button', { name: 'Back' }).click();
  await waitForSlide(tablet, LONGEST_CAPTION);
  await captureScreen(tablet, 'photos-longest');

  await tablet.getByRole('button', { name: 'Home' }).click();
  await advanceTime(600);
  await expect(getTabletScreen(tablet, 'slideshow')).toBeVisible();
  await waitForSlide(tablet, 'Sunset at the lake');
  await captureScreen(tablet, 'slideshow');

  await family.owner.request('POST', `/tablets/${family.tabletId}/photos/delete`, {
    photo_ids: photos.slice(0, 3).map(({ id }) => id),
  });
  await waitForSlide(tablet, LONGEST_CAPTION);
  await tablet.context().setOffline(true);
  await expect(tablet.getByText('No internet')).toBeVisible();
  await captureScreen(tablet, 'slideshow-offline');
});

test('tablet music', async ({ api, createFamily, openTablet }) => {
  const family = await createFamily('plus');
  for (const title of ['Moon River', LONGEST_TITLE]) await addTrack(api, family, title);
  const tablet = await openTablet(family);

  await tablet.getByRole('button', { name: 'Music' }).click();
  await expect(tablet.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
  await captureScreen(tablet, 'music');

  await tablet.getByRole('button', { name: 'Pause' }).click();
  await tablet.getByRole('button', { name: 'Next' }).click();
  await tablet.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(tablet, 'music-longest');
});
