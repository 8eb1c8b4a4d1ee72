import { act, fireEvent, renderHook, screen, waitFor } from '@testing-library/react-native';

import type { PhotoRead } from '@/apis/generated';
import { MediaError } from '@/domain/media/errors';
import { useUploadQueueRuntime } from '@/hooks/media/useUploadQueueRuntime';
import { isSocketConnectedAtom } from '@/stores/connection';

import { mockAccountRoutes, TABLET_PATH } from '../../api/accounts';
import { buildPhotos, mockPhotoList, PHOTOS_PATH } from '../../api/media';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildSettings } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';
import { ACCOUNT_SESSION, createTestApp, TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

async function renderLibrary(photos: PhotoRead[] = [], pickedNames = ['lake.heic']) {
  mockPhotoList(photos);
  const createdPhotos = mockRoute('post', PHOTOS_PATH, buildPhotos('created')[0]);
  const app = await createTestApp(ACCOUNT_SESSION);
  app.services.mediaPicker.pickVisualMedia.mockResolvedValue(
    pickedNames.map((name) => ({ uri: `file:///${name}`, kind: 'image', name })),
  );
  renderHook(useUploadQueueRuntime, { wrapper: app.Providers });
  await renderPhoneScreen('Photos', { tabletId: TABLET_ID }, app);
  return { ...app, ...app.services.mediaStaging, createdPhotos };
}

function buildRefusal(status: number, code: string) {
  return { status, body: JSON.stringify({ code, detail: code }) };
}

describe('adding photos', () => {
  test('each picked photo is added, and its staged copy deleted', async () => {
    const { createdPhotos, services } = await renderLibrary([], ['a.jpg', 'b.jpg']);

    await pressButton('Choose photos');

    await waitFor(() => expect(createdPhotos).toHaveLength(2));
    await waitFor(() => expect(services.stagedFileNames.size).toBe(0));
  });

  test('an unreadable file is named and does not stop the others', async () => {
    const { createdPhotos, stageFile } = await renderLibrary([], ['a.jpg', 'b.jpg']);
    stageFile.mockRejectedValueOnce(new MediaError('file_unreadable'));

    await pressButton('Add photos');

    expect(await screen.findByText(/^b\.jpg: That file is damaged/)).toBeOnTheScreen();
    await waitFor(() => expect(createdPhotos).toHaveLength(1));
  });

  test('a failed upload is sent when the connection returns', async () => {
    const { createdPhotos, uploadFile, store } = await renderLibrary();
    uploadFile.mockRejectedValueOnce(new Error('Network unreachable'));
    await pressButton('Add photos');
    await screen.findByText('1 photo not sent yet');

    act(() => store.set(isSocketConnectedAtom, true));

    await waitFor(() => expect(createdPhotos).toHaveLength(1));
  });

  test('a full server disk keeps the photo queued', async () => {
    const { uploadFile, services } = await renderLibrary();
    uploadFile.mockResolvedValue(buildRefusal(507, 'server_storage_full'));

    await pressButton('Add photos');

    expect(await screen.findByText(/We'll keep trying/)).toBeOnTheScreen();
    expect(services.stagedFileNames.size).toBe(1);
  });

  test('a refused photo can be sent again', async () => {
    const { createdPhotos, uploadFile } = await renderLibrary();
    uploadFile.mockResolvedValueOnce(buildRefusal(413, 'media_quota_exceeded'));
    await pressButton('Add photos');
    await screen.findByText(/storage is full/);

    await pressButton('Try again');

    await waitFor(() => expect(createdPhotos).toHaveLength(1));
  });

  test('removing a refused photo deletes its staged copy', async () => {
    const { uploadFile, services } = await renderLibrary();
    uploadFile.mockResolvedValue(buildRefusal(422, 'file_unreadable'));
    await pressButton('Add photos');

    await pressButton('Remove');

    await waitFor(() => expect(services.stagedFileNames.size).toBe(0));
  });
});

describe('editing photos', () => {
  test('a caption that fails to save stays in its field', async () => {
    const [photo] = buildPhotos('lake');
    await renderLibrary([photo!]);
    const refusal = buildErrorResponse(422, 'invalid_input', { caption: 'Use fewer characters.' });
    mockRoute('patch', `${PHOTOS_PATH}/${photo!.id}`, refusal);
    await pressButton('Photo 1, lake');

    fireEvent.changeText(screen.getByLabelText('Caption'), 'Sam at the lake');
    await pressButton('Save caption');

    expect(await screen.findByText('Use fewer characters.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Sam at the lake');
  });

  test('a photo that is tapped twice is not deleted', async () => {
    const photos = buildPhotos('lake', 'farm');
    await renderLibrary(photos);
    const deletions = mockRoute('post', `${PHOTOS_PATH}/delete`);
    await pressButton('Select');

    for (const name of [/lake/, /farm/, /lake/])
      fireEvent.press(screen.getByRole('checkbox', { name }));
    await pressButton('Delete 1 photo');
    await pressButton('Delete');

    await waitFor(() => expect(deletions).toEqual([{ photo_ids: [photos[1]?.id] }]));
    await screen.findByRole('button', { name: 'Select' });
  });
});

describe('arranging photos', () => {
  async function startArranging(shuffle = false) {
    mockAccountRoutes();
    mockRoute('get', `${TABLET_PATH}/settings`, buildSettings({ shuffle }));
    const photos = buildPhotos('lake', 'farm', 'cabin');
    mockPhotoList(photos);
    const updates = mockRoute('patch', `${PHOTOS_PATH}/:photoId`, photos[0]);
    await renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });
    await pressButton('Photos');
    await pressButton('Arrange');
    return updates;
  }

  test('one move follows another without leaving the mode', async () => {
    const updates = await startArranging();

    for (const [source, target] of [
      [/cabin/, /lake/],
      [/lake/, /farm/],
    ] as const) {
      await pressButton(source);
      await pressButton(target);
      await screen.findByText('Tap a photo to move it.');
    }

    expect(updates).toEqual([{ position: 0 }, { position: 1 }]);
  });

  test('a second tap on the picked photo cancels its move', async () => {
    const updates = await startArranging();

    await pressButton(/farm/);
    await pressButton(/farm/);

    expect(screen.getByText('Tap a photo to move it.')).toBeOnTheScreen();
    expect(updates).toEqual([]);
  });

  test('shuffle, which ignores the order, can be turned off there', async () => {
    const updates = mockRoute(
      'patch',
      `${TABLET_PATH}/settings`,
      buildSettings({ shuffle: false }),
    );
    await startArranging(true);

    await pressButton('Turn off shuffle');

    await waitFor(() => expect(updates).toEqual([{ shuffle: false }]));
  });

  test('Back leaves the mode before it leaves the screen', async () => {
    await startArranging();

    await pressButton('Back');

    expect(screen.getByRole('button', { name: 'Arrange' })).toBeOnTheScreen();
  });
});
