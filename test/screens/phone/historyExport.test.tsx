import { screen } from '@testing-library/react-native';

import { mockAccountRoutes } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { pressButton } from '../../support/interactions';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

test("an export that is too large shows the server's reason", async () => {
  const reason = "That's too much for one file. Choose fewer days.";
  mockAccountRoutes();
  mockRoute(
    'get',
    '/history-export',
    buildErrorResponse(422, 'invalid_input', { day_count: reason }),
  );
  await renderPhoneScreen('AccountOverview', undefined);
  await pressButton('Export history');
  await pressButton('Share file');
  expect(await screen.findByText(reason)).toBeOnTheScreen();
});
