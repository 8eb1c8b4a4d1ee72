import { act, renderHook, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { usePhotoRuntime } from '@/hooks/photos/usePhotoRuntime';
import { hasNetworkAtom } from '@/stores/connection';
import { availablePhotosAtom } from '@/stores/photos';

import { buildPhotos, mockRecentPhotos, PHOTOS_PATH } from '../../api/media';
import { apiServer, buildApiUrl } from '../../api/server';
import { createTestServices } from '../../services';
import { createTestTablet } from '../../support/createTestTablet';

async function startRuntime(services = createTestServices()) {
  const { store, Providers } = await createTestTablet({ services });
  const { unmount } = renderHook(usePhotoRuntime, { wrapper: Providers });
  return {
    services,
    unmount,
    setNetwork: (hasNetwork: boolean) => act(async () => store.set(hasNetworkAtom, hasNetwork)),
    waitForCachedKeys: (expectedKeys: string[]) =>
      waitFor(() =>
        expect([...services.cachedUris.keys()].sort()).toEqual([...expectedKeys].sort()),
      ),
    waitForCaptions: (expectedCaptions: string[]) =>
      waitFor(() =>
        expect(store.get(availablePhotosAtom).map(({ caption }) => caption)).toEqual(
          expectedCaptions,
        ),
      ),
  };
}

test('the cache ends up holding exactly the recent photos', async () => {
  const services = createTestServices();
  services.cachedUris.set('deleted', 'file:///deleted.jpg').set('lake', 'file:///lake.jpg');
  mockRecentPhotos(buildPhotos('lake', 'farm'));

  await (await startRuntime(services)).waitForCachedKeys(['lake', 'farm']);

  expect(services.photoCache.downloadFile).toHaveBeenCalledTimes(1);
});

test('the cache holds at most 200 photos', async () => {
  const keys = Array.from({ length: 201 }, (_, index) => `photo-${index}`);
  mockRecentPhotos(buildPhotos(...keys));

  await (await startRuntime()).waitForCachedKeys(keys.slice(0, 200));
});

test('offline, only the photos on disk are available', async () => {
  const services = createTestServices();
  const downloadFile = services.photoCache.downloadFile.getMockImplementation()!;
  services.photoCache.downloadFile.mockImplementation((key) =>
    key === 'lake' ? Promise.reject(new Error('No space left on device')) : downloadFile(key),
  );
  mockRecentPhotos(buildPhotos('lake', 'farm'));
  const runtime = await startRuntime(services);
  await runtime.waitForCachedKeys(['farm']);

  await runtime.setNetwork(false);

  await runtime.waitForCaptions(['farm']);
});

test('the photos are available after a restart without the server', async () => {
  mockRecentPhotos(buildPhotos('lake'));
  const firstRun = await startRuntime();
  await firstRun.waitForCachedKeys(['lake']);
  firstRun.unmount();
  apiServer.resetHandlers();

  const secondRun = await startRuntime(firstRun.services);
  await secondRun.setNetwork(false);

  await secondRun.waitForCaptions(['lake']);
});

test('online, every page of a collection larger than the cache is available', async () => {
  const photos = buildPhotos('lake', 'farm', 'cabin');
  mockRecentPhotos(photos.slice(0, 1), photos.length);
  apiServer.use(
    http.get(buildApiUrl(PHOTOS_PATH), ({ request }) => {
      const index = Number(new URL(request.url).searchParams.get('cursor') ?? -1) + 1;
      const nextCursor = index < photos.length - 1 ? index : null;
      return HttpResponse.json({ items: [photos[index]], total_count: 3, next_cursor: nextCursor });
    }),
  );

  await (await startRuntime()).waitForCaptions(['lake', 'farm', 'cabin']);
});
