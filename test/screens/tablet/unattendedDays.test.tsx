import { act } from '@testing-library/react-native';

import { DAY_MS, getLocalDate, getLocalTime, HOUR_MS } from '@/domain/time';
import { TabletRoot } from '@/navigation/TabletRoot';
import { activeScreenAtom } from '@/stores/activeScreen';
import { isSocketConnectedAtom } from '@/stores/connection';
import { recentPhotosAtom } from '@/stores/photos';
import { reminderScheduleAtom } from '@/stores/reminderAtoms';

import { buildPhotos } from '../../api/media';
import { mockRoute } from '../../api/server';
import { buildOccurrence, buildSchedule } from '../../builders/reminders';
import { createTestTablet } from '../../support/createTestTablet';
import { BROKEN_CAPTION, listMountedCaptions, playSlides } from '../../support/slides';

const DAY_COUNT = Number(process.env.UNATTENDED_DAY_COUNT ?? 3);
const START_TIME = Date.parse('2027-01-11T12:00:00-05:00');
/** The clock jumps an hour at a time, and the timers then run for this long. */
const TIMER_DURATION_PER_HOUR_MS = 20_000;

const FIRST_DOSE_TIME = Date.parse('2027-01-11T23:00:00-05:00');

function buildDailyDoses() {
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) => {
    const dueAt = FIRST_DOSE_TIME + dayIndex * DAY_MS;
    return buildOccurrence({ dueAt, localDate: getLocalDate(dueAt, 'America/New_York') });
  });
}

/** Leaves a whole tablet untouched, while the family replaces one photo every hour. */
async function recordHourlySamples() {
  const app = await createTestTablet({ settings: { slide_interval_s: 5, shuffle: false } });
  const { services, store } = app;
  const keptPhotos = buildPhotos('lake', BROKEN_CAPTION, 'farm');
  await app.setTime(START_TIME - HOUR_MS);
  await store.set(reminderScheduleAtom, buildSchedule(buildDailyDoses()));
  mockRoute('post', '/tablets/:tabletId/reminder-reports');
  store.set(isSocketConnectedAtom, true);
  app.render(<TabletRoot />);

  const samples = [];
  for (let hourIndex = 0; hourIndex < DAY_COUNT * 24; hourIndex += 1) {
    const now = START_TIME + hourIndex * HOUR_MS;
    const items = [...buildPhotos(`hour-${hourIndex}`), ...keptPhotos];
    await act(() => store.set(recentPhotosAtom, { items, total_count: items.length }));
    await app.setTime(now);
    await playSlides(TIMER_DURATION_PER_HOUR_MS, 2000);
    samples.push({
      localTime: getLocalTime(now, 'America/New_York'),
      screenName: store.get(activeScreenAtom),
      captions: listMountedCaptions(),
      timerCount: jest.getTimerCount(),
      listenerCount: services.socket.listenerCount,
      cachedFileCount: services.cachedUris.size,
      storedItemCount: services.storage.items.size,
    });
  }
  return samples;
}

let samples: Awaited<ReturnType<typeof recordHourlySamples>>;

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  samples = await recordHourlySamples();
}, DAY_COUNT * 80_000);
afterAll(() => void jest.useRealTimers());

test.each([
  ['21:00', 'night'],
  ['23:00', 'reminder'],
  ['00:00', 'night'],
  ['06:00', 'night'],
  ['07:00', 'slideshow'],
])('at %s each day the screen is %s', (localTime, expectedScreen) => {
  const screenNames = samples
    .filter((sample) => sample.localTime === localTime)
    .map(({ screenName }) => screenName);

  expect(screenNames).toEqual(Array(DAY_COUNT).fill(expectedScreen));
});

test('the slideshow always shows one or two working photos', () => {
  const slideshowSamples = samples.filter(({ screenName }) => screenName === 'slideshow');

  expect(slideshowSamples).toHaveLength(DAY_COUNT * 14);
  for (const { captions } of slideshowSamples) {
    expect([1, 2]).toContain(captions.length);
    expect(captions).not.toContain(BROKEN_CAPTION);
  }
});

test.each(['timerCount', 'listenerCount', 'cachedFileCount', 'storedItemCount'] as const)(
  '%s does not grow after the first day',
  (measure) => {
    const values = samples.map((sample) => sample[measure]);

    // A day's minimum leaves out requests and fades in progress, but not anything leaked.
    expect(Math.min(...values.slice(-24))).toBeLessThanOrEqual(Math.min(...values.slice(0, 24)));
  },
);
