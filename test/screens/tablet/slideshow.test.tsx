import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import type { PhotoRead, SettingsRead } from '@/apis/generated';
import { PhotoViewerScreen } from '@/screens/tablet/photos/PhotoViewerScreen';
import { SlideshowScreen } from '@/screens/tablet/slideshow/SlideshowScreen';
import { batteryAtom } from '@/stores/device';
import { recentPhotosAtom } from '@/stores/photos';

import { buildPhotos } from '../../api/media';
import { createTestTablet } from '../../support/createTestTablet';
import { BROKEN_CAPTION, listMountedCaptions, playSlides } from '../../support/slides';

const INTERVAL_MS = 10_000;

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.useRealTimers());

async function renderPhotos(
  element: ReactElement,
  photos: PhotoRead[],
  settings?: Partial<SettingsRead>,
) {
  const app = await createTestTablet({ settings: { shuffle: false, ...settings } });
  const syncPhotos = (items: PhotoRead[]) =>
    app.store.set(recentPhotosAtom, { items, total_count: items.length });
  await syncPhotos(photos);
  app.render(element);
  await playSlides(4000);
  return { ...app, syncPhotos };
}

describe('slideshow', () => {
  test('it asks to be plugged in when the battery is low', async () => {
    const { store } = await renderPhotos(<SlideshowScreen />, buildPhotos('lake'));

    act(() => store.set(batteryAtom, { percent: 9, isCharging: false }));

    expect(screen.getByText('Please plug me in')).toBeOnTheScreen();
  });

  test('its clock names the day after midnight as Home does', async () => {
    const { setTime } = await renderPhotos(<SlideshowScreen />, buildPhotos('lake'));

    await setTime('2027-01-12T02:00:00-05:00');

    expect(screen.getByText('Tuesday, before dawn')).toBeOnTheScreen();
  });

  test('the next photo replaces the current one after the interval', async () => {
    await renderPhotos(<SlideshowScreen />, buildPhotos('lake', 'farm', 'cabin'));

    await playSlides(INTERVAL_MS);

    expect(listMountedCaptions()).toEqual(['farm']);
  });

  test('the current photo stays up while the next one loads', async () => {
    await renderPhotos(<SlideshowScreen />, buildPhotos('lake', 'farm', 'cabin'));

    await act(() => jest.advanceTimersByTimeAsync(INTERVAL_MS));

    expect(listMountedCaptions()).toEqual(['lake', 'farm']);
  });

  test('a broken photo is skipped without waiting another interval', async () => {
    await renderPhotos(<SlideshowScreen />, buildPhotos('lake', BROKEN_CAPTION, 'cabin'));

    await playSlides(INTERVAL_MS);

    expect(listMountedCaptions()).toEqual(['cabin']);
  });

  test('a photo that never loads is skipped', async () => {
    await renderPhotos(<SlideshowScreen />, buildPhotos('lake', 'farm', 'cabin'));

    for (const durationMs of [INTERVAL_MS, 15_000, 1]) {
      await act(() => jest.advanceTimersByTimeAsync(durationMs));
    }

    expect(listMountedCaptions()).toEqual(['lake', 'cabin']);
  });

  test('a sync does not restart it', async () => {
    const photos = buildPhotos('lake', 'farm', 'cabin');
    const { syncPhotos } = await renderPhotos(<SlideshowScreen />, photos);
    await playSlides(INTERVAL_MS);

    await act(() => syncPhotos([...photos, ...buildPhotos('beach')]));
    await playSlides(INTERVAL_MS);

    expect(listMountedCaptions()).toEqual(['cabin']);
  });

  test('a deleted photo is replaced before its interval ends', async () => {
    const photos = buildPhotos('lake', 'farm');
    const { syncPhotos } = await renderPhotos(<SlideshowScreen />, photos);

    await act(() => syncPhotos(photos.slice(1)));
    await playSlides(3000);

    expect(listMountedCaptions()).toEqual(['farm']);
  });

  test('the clock shows when no photo loads, even if it is turned off', async () => {
    await renderPhotos(<SlideshowScreen />, buildPhotos(BROKEN_CAPTION), { show_clock: false });

    expect(screen.getByText('Monday morning')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  test('it advances by itself', async () => {
    await renderPhotos(<PhotoViewerScreen />, buildPhotos('lake', 'farm', 'cabin'));

    await playSlides(INTERVAL_MS);

    expect(screen.getByText('farm')).toBeOnTheScreen();
  });

  test('a photo that the recipient stepped to stays up', async () => {
    await renderPhotos(<PhotoViewerScreen />, buildPhotos('lake', 'farm', 'cabin'));

    fireEvent.press(screen.getByRole('button', { name: 'Next' }));
    await playSlides(2 * INTERVAL_MS);

    expect(listMountedCaptions()).toEqual(['farm']);
  });

  test('Back skips a broken photo in the same direction', async () => {
    await renderPhotos(<PhotoViewerScreen />, buildPhotos('lake', 'farm', 'cabin', BROKEN_CAPTION));

    fireEvent.press(screen.getByRole('button', { name: 'Back' }));
    await playSlides(2000);

    expect(listMountedCaptions()).toEqual(['cabin']);
  });

  test('it explains itself when there are no photos', async () => {
    await renderPhotos(<PhotoViewerScreen />, []);

    expect(screen.getByText('Photos from your family will show here.')).toBeOnTheScreen();
  });
});
