import { expect, test } from './support/fixtures';
import { chooseFiles, createSongFile, openLibrary } from './support/media';

test('a song added on the phone plays on the tablet with one tap', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await openLibrary(phone, 'Music');

  await chooseFiles(phone, 'Choose songs', [createSongFile('01 - Ode_to_Joy.wav')]);
  await tablet.getByRole('button', { name: 'Music' }).click();

  await expect(tablet.getByText('Ode to Joy')).toBeVisible();
  await expect(tablet.getByRole('progressbar')).toHaveAttribute('aria-valuenow', /^[1-9]/);
});

test('a file that is not music is refused with the reason', async ({ createFamily, openPhone }) => {
  const phone = await openPhone((await createFamily('plus')).owner);
  await openLibrary(phone, 'Music');

  const file = { name: 'lyrics.mp3', mimeType: 'audio/mpeg', buffer: Buffer.from('La la la') };
  await chooseFiles(phone, 'Add songs', [file]);

  await expect(phone.getByText("Couldn't add lyrics.mp3")).toBeVisible();
  await expect(phone.getByText(/won't play on the tablet/)).toBeVisible();
});
