import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { act, screen, waitFor } from '@testing-library/react-native';

import { TabletRoot } from '@/navigation/TabletRoot';
import { recentPhotosAtom } from '@/stores/photos';
import { tabletProfileAtom, tabletSettingsAtom } from '@/stores/tablet';

import { buildPhotos, mockRecentPhotos } from '../api/media';
import { mockRoute } from '../api/server';
import { buildOccurrence, buildSchedule, DUE_AT } from '../builders/reminders';
import { buildDevice, buildSettings, createTestTablet } from '../support/createTestTablet';
import { createTestApp, TABLET_ID } from '../support/render';

const SOURCE_DIRECTORY = join(__dirname, '../../src');
const DOSE = buildOccurrence();
const PHOTOS = buildPhotos('lake');

/** Read from the source, so that a new key is covered without being listed here. */
const STORAGE_KEYS = readdirSync(SOURCE_DIRECTORY, { recursive: true, encoding: 'utf8' })
  .filter((path) => /\.tsx?$/.test(path))
  .map((path) => readFileSync(join(SOURCE_DIRECTORY, path), 'utf8'))
  .flatMap((source) => [...source.matchAll(/createPersistedAtom(?:<.*>)?\(\s*'(\w+)'/g)])
  .map(([, key]) => key ?? '');

async function restartWithItems(items: [string, string][]) {
  mockRoute('get', '/device', buildDevice());
  mockRoute('get', `/tablets/${TABLET_ID}/settings`, buildSettings({ volume: 35 }));
  mockRoute('get', `/tablets/${TABLET_ID}/reminder-schedule`, buildSchedule([DOSE]));
  mockRecentPhotos(PHOTOS);
  const { services } = await createTestTablet();
  services.clock.setTime(DUE_AT);
  for (const [key, item] of items) services.storage.items.set(key, item);
  const app = await createTestApp(null, services);
  app.render(<TabletRoot />);
  await act(async () => {});
  return app;
}

test('the stored keys are found', () => {
  expect(STORAGE_KEYS).toEqual(expect.arrayContaining(['session', 'reminderSchedule', 'timers']));
});

test.each(['{"trunc', '\u0000\ufffd', '1e300', '[null]', '{"key":{}}'])(
  'with %j in every key, the tablet syncs again and shows the due reminder',
  async (item) => {
    const { store, services } = await restartWithItems(STORAGE_KEYS.map((key) => [key, item]));

    expect(await screen.findByText(DOSE.title)).toBeOnTheScreen();
    await waitFor(() => {
      expect(store.get(tabletProfileAtom)).toEqual(buildDevice());
      expect(store.get(tabletSettingsAtom).volume).toBe(35);
      expect(store.get(recentPhotosAtom)?.items).toEqual(PHOTOS);
    });
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  },
);

test('a damaged time zone name is synced again', async () => {
  const profile = JSON.stringify(buildDevice({ timezone: 'America/New_Yprk' }));

  const { store } = await restartWithItems([['profile', profile]]);

  await waitFor(() => expect(store.get(tabletProfileAtom)).toEqual(buildDevice()));
});
