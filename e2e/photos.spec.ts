import { getButton, pressButton } from './support/device';
import { expect, test } from './support/fixtures';
import {
  addPhotos,
  chooseFiles,
  countCachedPhotos,
  createPictureFile,
  getPhotoTiles,
  openLibrary,
  waitForSlide,
} from './support/media';

test('a photo picked and captioned on the phone shows on the tablet', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openLibrary(phone, 'Photos');

  await chooseFiles(phone, 'Choose photos', [createPictureFile(0)]);
  await getPhotoTiles(phone).click();
  await phone.getByRole('textbox', { name: 'Caption' }).fill('Sam, your grandson');
  await phone.getByRole('button', { name: 'Save caption' }).click();

  await tablet.getByRole('button', { name: 'Photos' }).click();
  await waitForSlide(tablet, 'Sam, your grandson');
});

test('uploads that fail are sent once each after a restart', async ({
  api,
  createFamily,
  openPhone,
}) => {
  const phone = await openPhone((await createFamily('free')).owner);
  await openLibrary(phone, 'Photos');
  await phone.route(`${api.url}/media`, (route) => route.abort('connectionreset'));
  await chooseFiles(phone, 'Add photos', [createPictureFile(0), createPictureFile(1)]);
  await expect(phone.getByText('2 photos not sent yet')).toBeVisible();

  await phone.unrouteAll();
  await phone.reload();
  await openLibrary(phone, 'Photos');

  await expect(phone.getByTestId('photo-grid').getByText('2 photos')).toBeVisible();
  await expect(phone.getByText(/Adding|not sent/)).toBeHidden();
  await expect(getPhotoTiles(phone)).toHaveCount(2);
});

test('a moved photo takes the spot that was tapped', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('free');
  await addPhotos(api, family, ['The lake', 'Cape Cod', 'The farm']);
  const phone = await openPhone(family.owner);
  await openLibrary(phone, 'Photos');

  await phone.getByRole('button', { name: 'Photo 3, The farm' }).click();
  await phone.getByRole('button', { name: 'Move' }).click();
  await phone.getByRole('button', { name: 'Photo 1, The lake' }).click();

  await expect(phone.getByRole('button', { name: 'Photo 1, The farm' })).toBeVisible();
  await expect(phone.getByRole('button', { name: 'Photo 3, Cape Cod' })).toBeVisible();
});

test('a photo moves to either end with one tap', async ({ api, createFamily, openPhone }) => {
  const family = await createFamily('free');
  await addPhotos(api, family, ['The lake', 'Cape Cod', 'The farm']);
  const phone = await openPhone(family.owner);
  await openLibrary(phone, 'Photos');
  await pressButton(phone, 'Arrange');

  await pressButton(phone, 'Photo 1, The lake');
  await pressButton(phone, 'To end');
  await expect(phone.getByText('Tap a photo to move it.')).toBeVisible();
  await pressButton(phone, 'Photo 2, The farm');
  await pressButton(phone, 'To start');

  await expect(getButton(phone, 'Photo 1, The farm')).toBeVisible();
  await expect(getButton(phone, 'Photo 3, The lake')).toBeVisible();
});

test("deleted photos leave the tablet's disk", async ({
  api,
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('free');
  await addPhotos(api, family, ['The lake', 'Cape Cod', 'The farm']);
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openLibrary(phone, 'Photos');
  await expect.poll(() => countCachedPhotos(tablet)).toBe(3);

  await phone.getByRole('button', { name: 'Select' }).click();
  await phone.getByRole('checkbox', { name: /The lake/ }).click();
  await phone.getByRole('checkbox', { name: /The farm/ }).click();
  await phone.getByRole('button', { name: 'Delete 2 photos' }).click();
  await phone.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(getPhotoTiles(phone)).toHaveAccessibleName('Photo 1, Cape Cod');
  await expect.poll(() => countCachedPhotos(tablet)).toBe(1);
});
