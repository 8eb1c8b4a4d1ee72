import { act, screen } from '@testing-library/react-native';

import { PhoneRoot } from '@/navigation/PhoneRoot';

import { buildListedTablet, mockAccountRoutes } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { fillField, pressButton } from '../../support/interactions';
import { ACCOUNT_SESSION, createTestApp } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

async function openSetup() {
  mockAccountRoutes();
  const app = await createTestApp(ACCOUNT_SESSION);
  app.render(<PhoneRoot />);
  await pressButton('Add a tablet');
  return app;
}

async function openScanner() {
  const app = await openSetup();
  await fillField('Their name', ' Ruth ');
  await pressButton('On a tablet');
  await screen.findByLabelText('QR code scanner');
  return app;
}

test('setup says that Kinlight does not call emergency services', async () => {
  await openSetup();
  expect(screen.getByText(/does not call emergency services or detect falls/)).toBeOnTheScreen();
});

test('setup needs a name', async () => {
  await openSetup();
  await pressButton('On a tablet');
  expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
});

test('leaving setup with typed text asks first', async () => {
  await openSetup();
  await fillField('Their name', 'Ruth');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByDisplayValue('Ruth')).toBeOnTheScreen();
});

test('the time zone is found by city', async () => {
  mockRoute('get', '/timezones', ['America/Sao_Paulo', 'Europe/Oslo']);
  await openSetup();
  await pressButton(/^Time zone/);
  await fillField('Search by city', 'são paulo');
  await pressButton('Sao Paulo (America)');
  expect(screen.getByLabelText('Time zone, Sao Paulo (America)')).toBeOnTheScreen();
});

test('a code seen in several camera frames is claimed once', async () => {
  const requests = mockRoute('post', '/tablets/claim', buildListedTablet());
  const { services } = await openScanner();
  await act(async () => [1, 2, 3].forEach(() => services.qrCamera.scanCode('ACDE3467')));
  await screen.findByRole('button', { name: 'Reminders' });
  expect(requests).toEqual([expect.objectContaining({ code: 'ACDE3467', recipient_name: 'Ruth' })]);
});

test('an unrelated QR code is refused without a request', async () => {
  const requests = mockRoute('post', '/tablets/claim', buildListedTablet());
  const { services } = await openScanner();
  await act(async () => services.qrCamera.scanCode('https://example.com/menu'));
  expect(screen.getByText("That isn't a Kinlight code.")).toBeOnTheScreen();
  expect(requests).toEqual([]);
});

test('a refused code shows the reason and stays in the field', async () => {
  const refusal = buildErrorResponse(422, 'invalid_pairing_code', { code: 'It has expired.' });
  mockRoute('post', '/tablets/claim', refusal);
  await openScanner();
  await fillField('Or type the code', 'acde 3467');
  await pressButton('Connect');
  await screen.findByText('It has expired.');
  expect(screen.getByDisplayValue('acde 3467')).toBeOnTheScreen();
});

test('a denied camera leaves the typed code available', async () => {
  const app = await createTestApp(ACCOUNT_SESSION);
  app.services.qrCamera.isDenied = true;
  await renderPhoneScreen('PairTablet', { details: buildListedTablet() }, app);
  expect(screen.getByRole('button', { name: 'Allow camera' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Or type the code')).toBeOnTheScreen();
});
