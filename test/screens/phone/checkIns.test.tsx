import { hasNetworkAtom } from '@/stores/connection';
import { fireEvent, screen, act } from '@testing-library/react-native';

import type { CheckInRead } from '@/apis/generated';

import { mockOwnedTablet } from '../../api/phoneTablet';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { FREE_FEATURES } from '../../support/createTestTablet';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const PATH = '/tablets/:tabletId/check-ins';
const YESTERDAY: CheckInRead = {
  date: '2027-01-10',
  meds_taken: true,
  meals: 2,
  mood: 4,
  pain: 2,
  activity: 'A walk',
  unsure_questions: [],
  answered_at: '2027-01-10T14:16:00Z',
};

function renderCheckIns() {
  return renderPhoneScreen('CheckIns', { tabletId: TABLET_ID });
}

describe('check-ins on the phone', () => {
  it('shows the answers of the chosen day', async () => {
    mockOwnedTablet();
    mockRoute('get', PATH, [YESTERDAY]);
    await renderCheckIns();

    fireEvent.press(await screen.findByRole('button', { name: 'Sunday, January 10' }));

    expect(await screen.findByLabelText('Mood: Good')).toBeOnTheScreen();
  });

  it('warns that the answers may be out of date while the phone is offline', async () => {
    mockOwnedTablet();
    mockRoute('get', PATH, [YESTERDAY]);
    const { store } = await renderCheckIns();
    await screen.findByTestId('check-in-chart');

    await act(async () => store.set(hasNetworkAtom, false));

    expect(screen.getByText(/may be out of date/)).toBeOnTheScreen();
  });

  it("takes today from the tablet's time zone", async () => {
    mockOwnedTablet({ timezone: 'Pacific/Auckland' });
    mockRoute('get', PATH, [YESTERDAY]);

    await renderCheckIns();

    expect(await screen.findByLabelText('January 12: no answer')).toBeOnTheScreen();
  });

  it('says that an offline tablet may still send answers', async () => {
    mockOwnedTablet({ is_online: false });
    mockRoute('get', PATH, [YESTERDAY]);

    await renderCheckIns();

    expect(await screen.findByText(/offline, so some may still arrive/)).toBeOnTheScreen();
  });

  it('offers Retry when the check-ins cannot be loaded', async () => {
    mockOwnedTablet();
    mockRoute('get', PATH, buildErrorResponse(429, 'rate_limited'));

    await renderCheckIns();

    expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });

  it('offers the upgrade on the free tier', async () => {
    mockOwnedTablet({ tier: 'free', features: FREE_FEATURES });

    await renderCheckIns();

    expect(await screen.findByText('Upgrade to unlock')).toBeOnTheScreen();
  });
});
