import { screen, waitFor } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

import { OnboardingNavigator } from '@/screens/onboarding/OnboardingNavigator';
import { authTokenAtom } from '@/stores/session';

import { ACCOUNT } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { fillField, pressButton } from '../../support/interactions';
import { createTestApp } from '../../support/render';

async function submitEmail(email: string) {
  const app = await createTestApp(null);
  app.render(<OnboardingNavigator />);
  await pressButton("I'm family or a caregiver");
  await fillField('E-mail address', email);
  await pressButton('Send code');
  return app;
}

test('an address is trimmed and lowercased before the code is requested', async () => {
  const requests = mockRoute('post', '/auth/code');
  await submitEmail('  Dana@Example.com ');
  await screen.findByText('Check your e-mail');
  expect(requests).toEqual([{ email: 'dana@example.com' }]);
});

test('a malformed address is refused without a request', async () => {
  const requests = mockRoute('post', '/auth/code');
  await submitEmail('dana@example');
  expect(await screen.findByText('Enter an address like name@example.com.')).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a network failure is reported and keeps the address', async () => {
  mockRoute('post', '/auth/code', HttpResponse.error());
  await submitEmail('dana@example.com');
  await screen.findByText(/couldn't reach Kinlight/, {}, { timeout: 10_000 });
  expect(screen.getByDisplayValue('dana@example.com')).toBeOnTheScreen();
});

describe('code entry', () => {
  beforeEach(() => void mockRoute('post', '/auth/code'));

  test('a pasted code with a space signs in without a tap', async () => {
    const requests = mockRoute('post', '/auth/verify', { token: 'new-token', account: ACCOUNT });
    const { store } = await submitEmail(ACCOUNT.email);
    await fillField('Sign-in code', '123 456');
    await waitFor(() => expect(store.get(authTokenAtom)).toBe('new-token'));
    expect(requests).toEqual([{ email: ACCOUNT.email, code: '123456' }]);
  });

  test('a wrong code can be followed by the right one', async () => {
    const refusal = buildErrorResponse(422, 'invalid_sign_in_code', { code: 'Try again.' });
    mockRoute('post', '/auth/verify', refusal);
    const { store } = await submitEmail(ACCOUNT.email);
    await fillField('Sign-in code', '000000');
    await screen.findByText('Try again.');

    mockRoute('post', '/auth/verify', { token: 'new-token', account: ACCOUNT });
    await fillField('Sign-in code', '123456');

    await waitFor(() => expect(store.get(authTokenAtom)).toBe('new-token'));
  });

  test('a new code can be requested', async () => {
    await submitEmail(ACCOUNT.email);
    await screen.findByText('Check your e-mail');
    const requests = mockRoute('post', '/auth/code');
    await pressButton('Send a new code');
    await screen.findByText('We sent a new code.');
    expect(requests).toEqual([{ email: ACCOUNT.email }]);
  });
});
