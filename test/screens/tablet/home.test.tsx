import { act, screen, waitFor } from '@testing-library/react-native';

import type { Weather } from '@/domain/weather';
import { RecipientHomeScreen } from '@/screens/tablet/home/RecipientHomeScreen';
import { hasNetworkAtom } from '@/stores/connection';
import { batteryAtom } from '@/stores/device';
import { reminderScheduleAtom } from '@/stores/reminderAtoms';
import { tabletProfileAtom } from '@/stores/tablet';
import { syncedWeatherAtom } from '@/stores/weather';

import { buildOccurrence, buildSchedule, DUE_AT } from '../../builders/reminders';
import { buildDevice, createTestTablet, FREE_FEATURES } from '../../support/createTestTablet';
import { pressButton } from '../../support/interactions';

const WEATHER: Weather = {
  city: 'Albany, New York',
  unit: 'fahrenheit',
  observed_at: '2027-01-11T14:30:00Z',
  temperature: 54,
  condition: 'cloudy',
  is_day: true,
  days: [],
};

async function showHome(options?: Parameters<typeof createTestTablet>[0]) {
  const app = await createTestTablet(options);
  app.render(<RecipientHomeScreen />);
  return app;
}

function listTileLabels() {
  const tiles = screen.getAllByRole('button').slice(1); // The first button is the clock.
  return tiles.map((tile) => tile.props.accessibilityLabel);
}

test.each([
  ['2027-01-11T14:41:00Z', 'Monday morning'],
  ['2027-01-12T03:00:00Z', 'Monday night'],
  ['2027-01-12T07:00:00Z', 'Tuesday, before dawn'],
])("names the day in the tablet's zone at %s", async (instant, expectedText) => {
  const app = await showHome();
  await app.setTime(instant);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('a free tablet has no Plus tiles', async () => {
  await showHome({ device: { tier: 'free', features: FREE_FEATURES } });
  expect(listTileLabels()).toEqual(['Photos', 'Help']);
});

test('Help stays mounted when other tiles come and go, so that a press is not lost', async () => {
  const app = await showHome({ device: { features: FREE_FEATURES } });
  const helpTile = screen.getByRole('button', { name: 'Help' });

  await act(() =>
    app.store.set(tabletProfileAtom, buildDevice({ paired_at: '2027-01-11T14:00:00Z' })),
  );

  expect(helpTile).toBeOnTheScreen();
});

test('Photos and Talk are hidden at night', async () => {
  const app = await showHome();
  expect(listTileLabels()).toEqual(expect.arrayContaining(['Photos', 'Talk']));
  await app.setTime('2027-01-12T04:00:00Z');
  expect(screen.queryAllByRole('button', { name: /Photos|Talk/ })).toEqual([]);
});

test('setup is offered only on the first day after pairing', async () => {
  const app = await showHome({ device: { paired_at: '2027-01-11T14:00:00Z' } });
  expect(listTileLabels()).toContain('Finish setup');
  await app.setTime('2027-01-12T14:00:00Z');
  expect(listTileLabels()).not.toContain('Finish setup');
});

test('the home message goes at the end of its last day', async () => {
  const settings = { home_message: 'Lunch today', home_message_ends_on: '2027-01-11' };
  const app = await showHome({ settings });
  await app.setTime('2027-01-12T04:59:00Z');
  expect(screen.getByText('Lunch today')).toBeOnTheScreen();
  await app.setTime('2027-01-12T05:00:00Z');
  expect(screen.queryByText('Lunch today')).toBeNull();
});

test('a tap reads the home message aloud', async () => {
  const settings = { home_message: 'Lunch today', home_message_author_name: 'Dana' };
  const { services } = await showHome({ settings });
  await pressButton('From Dana: Lunch today');
  await waitFor(() =>
    expect(services.speechSynthesis.speak).toHaveBeenCalledWith('From Dana. Lunch today'),
  );
});

test('weather older than two hours is hidden', async () => {
  const app = await showHome();
  await act(() => app.store.set(syncedWeatherAtom, WEATHER));
  expect(screen.getByText('54° Cloudy')).toBeOnTheScreen();
  await app.setTime('2027-01-11T16:31:00Z');
  expect(screen.queryByText('54° Cloudy')).toBeNull();
});

test("names the day of a next reminder that is not today's", async () => {
  const app = await showHome();
  const occurrence = buildOccurrence({ localDate: '2027-01-12', dueAt: DUE_AT + 86_400_000 });
  await act(() => app.store.set(reminderScheduleAtom, buildSchedule([occurrence])));
  expect(screen.getByText('tomorrow at 9:00 AM')).toBeOnTheScreen();
});

test('shows a pause with its end date', async () => {
  const app = await showHome();
  const schedule = buildSchedule([], { resume_date: '2027-01-15' });
  await act(() => app.store.set(reminderScheduleAtom, schedule));
  expect(screen.getByText('until Fri, Jan 15')).toBeOnTheScreen();
});

test('says when there is no internet', async () => {
  const app = await showHome();
  act(() => app.store.set(hasNetworkAtom, false));
  expect(screen.getByText('No internet. Your reminders still work.')).toBeOnTheScreen();
});

test.each([
  [{ percent: 19, isCharging: false }, true],
  [{ percent: 20, isCharging: false }, false],
  [{ percent: 5, isCharging: true }, false],
  [{ percent: null, isCharging: false }, false],
])('with battery %j, asking to be plugged in is %s', async (battery, isExpected) => {
  const app = await showHome();
  act(() => app.store.set(batteryAtom, battery));
  expect(screen.queryByText('Please plug me in') !== null).toBe(isExpected);
});

describe('the reminder summary', () => {
  async function openSummary() {
    const app = await showHome();
    const occurrence = buildOccurrence({ localDate: '2027-01-12', dueAt: DUE_AT + 86_400_000 });
    await act(() => app.store.set(reminderScheduleAtom, buildSchedule([occurrence])));
    await pressButton(/^Next: /);
    return app;
  }

  test('a tap reads it aloud', async () => {
    const { services } = await openSummary();
    expect(services.speechSynthesis.speak).toHaveBeenCalledWith(
      'Next: Blood pressure pill, tomorrow at 9:00 AM.',
    );
  });

  test('its page closes by itself', async () => {
    const app = await openSummary();
    await app.setTime('2027-01-11T14:43:00Z');
    expect(screen.getByText('Monday morning')).toBeOnTheScreen();
  });
});
