import { randomUUID } from 'node:crypto';

import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { delay, http, HttpResponse } from 'msw';
import { AccessibilityInfo } from 'react-native';

import type { AlertRead } from '@/apis/generated';
import { invalidateResource } from '@/apis/queryClient';
import { HelpAlertOverlay } from '@/screens/phone/alerts/HelpAlertOverlay';
import { hasNetworkAtom } from '@/stores/connection';

import { buildListedTablet, buildSummary, mockAccountRoutes } from '../../api/accounts';
import { mockOwnedTablet } from '../../api/phoneTablet';
import { apiServer, buildApiUrl, buildErrorResponse, mockRoute } from '../../api/server';
import { buildAlert } from '../../builders/alerts';
import { pressButton } from '../../support/interactions';
import { ACCOUNT_SESSION, createTestApp, TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const ACKNOWLEDGEMENT_PATH = '/alerts/:alertId/acknowledgement';
const ACKNOWLEDGED = { acknowledged_at: '2027-01-11T14:20:00Z', acknowledged_by_name: 'Marcus' };
const HELP_ALERT = buildAlert({ kind: 'help', title: 'Ruth asked for help' });
const REFUSAL = buildErrorResponse(429, 'rate_limited');

function mockAlerts(openAlerts: AlertRead[], earlierAlerts: AlertRead[] = []) {
  mockRoute('get', '/alerts/summary', { open_count: openAlerts.length, top_alerts: openAlerts });
  apiServer.use(
    http.get(buildApiUrl('/alerts'), ({ request }) => {
      const query = new URL(request.url).searchParams;
      const items = (query.get('is_open') === 'true' ? openAlerts : earlierAlerts).filter(
        ({ tablet_id }) => !query.has('tablet_id') || query.get('tablet_id') === tablet_id,
      );
      return HttpResponse.json({ items, next_cursor: null });
    }),
  );
}

describe('the Alerts tab', () => {
  it('says when there is nothing new', async () => {
    mockAlerts([]);

    await renderPhoneScreen('AlertList', undefined);

    expect(await screen.findByText('No new alerts')).toBeOnTheScreen();
  });

  it('lists Help above a newer alert', async () => {
    mockAlerts([buildAlert(), HELP_ALERT]);

    await renderPhoneScreen('AlertList', undefined);

    await waitFor(() => expect(screen.getAllByTestId(/^alert-/)).toHaveLength(2));
    expect(screen.getAllByTestId(/^alert-/)[0]).toHaveTextContent(/Ruth asked for help/);
  });

  it('lists Help first when newer alerts fill the first page', async () => {
    mockAlerts([HELP_ALERT]);
    apiServer.use(
      http.get(buildApiUrl('/alerts'), async ({ request }) => {
        if (request.url.includes('cursor=')) await delay('infinite');
        return HttpResponse.json({ items: [buildAlert()], next_cursor: 'next' });
      }),
    );

    await renderPhoneScreen('AlertList', undefined);

    await screen.findByTestId('alert-help');
    expect(screen.getAllByTestId(/^alert-/)[0]).toHaveTextContent(/Ruth asked for help/);
  });

  it('shows the age of an alert instead of repeating its time', async () => {
    mockAlerts([buildAlert()]);

    await renderPhoneScreen('AlertList', undefined);

    expect(await screen.findByText('Ruth · 26 min ago')).toBeOnTheScreen();
  });

  it('shows who is on it after an acknowledgement', async () => {
    const alert = buildAlert();
    mockAlerts([alert]);
    await renderPhoneScreen('AlertList', undefined);
    await screen.findByText(alert.title);
    mockRoute('post', ACKNOWLEDGEMENT_PATH, { ...alert, ...ACKNOWLEDGED });
    mockAlerts([], [{ ...alert, ...ACKNOWLEDGED }]);

    await pressButton("I'm on it");

    expect(await screen.findByText('Marcus is on it')).toBeOnTheScreen();
  });

  it.each([
    ['reminder_missed', 'Reminders'],
    ['check_in_concern', 'Check-ins'],
  ] as const)('opens the day that a %s alert is about', async (kind, linkLabel) => {
    mockAlerts([buildAlert({ kind, local_date: '2027-01-10' })]);
    mockOwnedTablet();
    for (const resource of ['reminders', 'reminder-occurrences', 'check-ins'])
      mockRoute('get', `/tablets/:tabletId/${resource}`, []);
    mockRoute('get', '/tablets/:tabletId/reminder-status', { is_tablet_synced: true });
    await renderPhoneScreen('AlertList', undefined);

    await pressButton(linkLabel);

    expect(await screen.findByRole('button', { name: 'Sunday, January 10' })).toBeSelected();
  });

  it('warns that the list may be stale when a refresh fails', async () => {
    mockAlerts([]);
    const app = await renderPhoneScreen('AlertList', undefined);
    await screen.findByText('No new alerts');

    mockRoute('get', '/alerts', REFUSAL);
    await act(() => invalidateResource(app.queryClient, 'alerts'));

    expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.queryByText('No new alerts')).not.toBeOnTheScreen();
  });

  it('stops saying that there is nothing new when the phone goes offline', async () => {
    mockAlerts([]);
    const app = await renderPhoneScreen('AlertList', undefined);
    await screen.findByText('No new alerts');

    await act(async () => app.store.set(hasNetworkAtom, false));

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
    expect(screen.queryByText('No new alerts')).not.toBeOnTheScreen();
  });
});

it("a tablet's home opens the alerts of that tablet alone", async () => {
  mockAccountRoutes([buildListedTablet({ summary: buildSummary({ open_alert_count: 1 }) })]);
  mockAlerts([buildAlert({ tablet_id: randomUUID(), title: 'Battery low' }), buildAlert()]);
  await renderPhoneScreen('TabletHome', { tabletId: TABLET_ID });

  await pressButton('See 1 alert');

  expect(await screen.findByText('Heart pill missed')).toBeOnTheScreen();
  expect(screen.queryByText('Battery low')).not.toBeOnTheScreen();
});

describe('alert settings', () => {
  async function toggleBatterySwitch() {
    mockRoute('get', '/alert-preferences', { muted_email_kinds: ['plus_ending'] });
    await renderPhoneScreen('AlertPreferences', undefined);
    fireEvent.press(await screen.findByRole('switch', { name: 'Battery low' }));
  }

  it('mutes one kind and keeps the others', async () => {
    const expectedBody = { muted_email_kinds: ['plus_ending', 'battery_low'] };
    const updates = mockRoute('put', '/alert-preferences', expectedBody);

    await toggleBatterySwitch();

    await waitFor(() => expect(updates).toEqual([expectedBody]));
  });

  it('puts the switch back when the save fails', async () => {
    mockRoute('put', '/alert-preferences', REFUSAL);

    await toggleBatterySwitch();

    await screen.findByText(/Too many/);
    await waitFor(() => expect(screen.getByRole('switch', { name: 'Battery low' })).toBeChecked());
  });
});

describe('a Help alert while the app is open', () => {
  async function showOverlay() {
    mockAlerts([HELP_ALERT]);
    const app = await createTestApp(ACCOUNT_SESSION);
    app.render(
      <NavigationContainer>
        <HelpAlertOverlay />
      </NavigationContainer>,
    );
    await screen.findByTestId('help-alert');
    return app;
  }

  it('covers the screen and sounds', async () => {
    const { services } = await showOverlay();

    await waitFor(() => expect(services.sounds.playSound).toHaveBeenCalledWith('chime'));
  });

  it('is announced to a screen reader', async () => {
    await showOverlay();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(HELP_ALERT.title);
  });

  it('closes when another caregiver is on it', async () => {
    const app = await showOverlay();

    mockAlerts([]);
    await act(() => invalidateResource(app.queryClient, 'alerts'));

    await waitFor(() => expect(screen.queryByTestId('help-alert')).not.toBeOnTheScreen());
  });

  it('stays and says why when the acknowledgement fails', async () => {
    mockRoute('post', ACKNOWLEDGEMENT_PATH, REFUSAL);
    await showOverlay();

    await pressButton("I'm on it");

    expect(await screen.findByText(/Too many/)).toBeOnTheScreen();
  });

  it('returns two minutes after it is put off', async () => {
    const app = await showOverlay();
    await pressButton('Remind me in 2 minutes');
    expect(screen.queryByTestId('help-alert')).not.toBeOnTheScreen();

    await app.setTime('2027-01-11T14:43:00Z');

    expect(screen.getByTestId('help-alert')).toBeOnTheScreen();
  });
});
