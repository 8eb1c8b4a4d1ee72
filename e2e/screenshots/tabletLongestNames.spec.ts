import { addApprovedCaller, createMorningReminder, test as base } from '../support/callFixtures';
import { pressButton } from '../support/device';
import { changeSettings, postMessage } from '../support/messages';
import { captureWithButton, captureWithText, showHelpBanner } from './tabletSteps';

const RECIPIENT_NAME = 'Wilhelmina Featherstonehaugh-Montgomery de la Cruz Rodriguez';
const OWNER_NAME = 'Maria Guadalupe Fernández-Wojciechowski de la Santa Cruz III';
const LONGEST_BODY = 'We had a wonderful weekend at the lake and everyone asked after you. '
  .repeat(8)
  .slice(0, 500);

const test = base.extend({
  family: async ({ family }, use) => {
    const { owner, tabletId } = family;
    await owner.request('PATCH', '/account', { display_name: OWNER_NAME });
    await owner.request('PATCH', `/tablets/${tabletId}`, { recipient_name: RECIPIENT_NAME });
    await use(family);
  },
});

test('the longest names on Home and in messages', async ({ family, tablet, advanceTime }) => {
  await createMorningReminder(family);
  await changeSettings(family, { home_message: LONGEST_BODY.slice(0, 200) });
  await captureWithText(tablet, 'wonderful weekend', 'home-longest-names');
  await tablet.getByTestId('home-message').click();
  await captureWithButton(tablet, 'Home', 'home-message-longest-name');

  await postMessage(family, { body: LONGEST_BODY });
  await pressButton(tablet, 'Close');
  await pressButton(tablet, 'Messages');
  await captureWithButton(tablet, 'Thank you', 'message-longest-name');
  await showHelpBanner(tablet, advanceTime);
  await captureWithButton(tablet, 'Thank you', 'help-banner-message-longest');
  await pressButton(tablet, 'Thank you');
  await captureWithText(tablet, 'Your reply is on its way', 'message-replied');
});

test('the longest name among six contacts', async ({ family, tablet, createAccount }) => {
  for (const name of ['Marcus', 'Lily', 'Pastor Jim', 'Grace', 'Tomás']) {
    await addApprovedCaller(family, await createAccount(name));
  }
  await pressButton(tablet, 'Call family');
  await captureWithText(tablet, 'Tomás', 'call-family-longest-name');
});
