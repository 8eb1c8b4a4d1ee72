import { getButton, getTabletScreen, readPlayedSounds, readSpokenTexts } from './support/device';
import { expect, test } from './support/fixtures';
import { isMicrophoneOpen, paintStroke, sayToTablet } from './support/voice';

test('a spoken timer shows listening, then speaking, and rings after five minutes @main-flow', async ({
  createFamily,
  openTablet,
  advanceTime,
}) => {
  const tablet = await openTablet(await createFamily('plus'));
  const sunnyState = tablet.getByTestId('sunny-state');

  await sayToTablet(tablet, 'Hey Sunny');
  await expect(sunnyState).toHaveText('Listening');
  // The speech is brief, so the page itself watches for the state.
  const speaking = tablet.waitForFunction(
    `document.querySelector('[data-testid=sunny-state]').textContent === 'Speaking' && !window.kinlight.microphone.isListening`,
  );
  await sayToTablet(tablet, 'set a timer for five minutes');
  await speaking;
  await expect(tablet.getByText('Your timer is set for 5 minutes, Ruth.')).toBeVisible();
  await expect(sunnyState).not.toHaveText('Speaking');

  await advanceTime(4 * 60);
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await advanceTime(60);
  await expect(tablet.getByText("Time's up")).toBeVisible();
  await expect.poll(() => readPlayedSounds(tablet)).toContain('chime');
  await getButton(tablet, 'Stop').click();
  await expect(getTabletScreen(tablet, 'timer')).toBeHidden();
});

test('a reminder spoken offline reaches the caregiver with the source voice', async ({
  createFamily,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const tablet = await openTablet(family);
  await expect.poll(() => isMicrophoneOpen(tablet)).toBe(true);
  await tablet.context().setOffline(true);

  await sayToTablet(tablet, 'Hey Sonny, remind me to water the plants at four');
  await expect(tablet.getByText(/^Water the plants, today at 4:00 PM/)).toBeVisible();
  await sayToTablet(tablet, 'yes please');
  await expect(tablet.getByText("It's saved. I'll remind you.")).toBeVisible();
  await tablet.context().setOffline(false);

  await expect
    .poll(
      async () =>
        JSON.stringify(await family.owner.request('GET', `/tablets/${family.tabletId}/reminders`)),
      { timeout: 45_000 },
    )
    .toMatch(/"title":"Water the plants".*"source":"voice"/);
});

test('a due reminder is answered by voice', async ({ createFamily, openTablet, setTime }) => {
  const family = await createFamily('plus');
  await family.owner.request('POST', `/tablets/${family.tabletId}/reminders`, {
    kind: 'medication',
    title: 'Blood pressure pill',
    time_local: '09:00',
    start_date: '2027-03-01',
    rrule: 'FREQ=DAILY',
  });
  const tablet = await openTablet(family);
  await setTime('2027-03-01T09:00:00-05:00');
  await expect(getButton(tablet, 'Done')).toBeEnabled();

  await sayToTablet(tablet, 'Done');
  await expect(getTabletScreen(tablet, 'home')).toBeVisible();
  await sayToTablet(tablet, 'Hey Sunny, did I take my pills?');

  await expect(
    tablet.getByText(/^Blood pressure pill was marked done at 9:0\d AM\.$/),
  ).toBeVisible();
});

test('distress starts Help and its look-alike does not', async ({ createFamily, openTablet }) => {
  const tablet = await openTablet(await createFamily('plus'));

  await sayToTablet(tablet, 'Hey Sunny, I fell asleep');
  await expect(tablet.getByText(/^Thank you for telling me/)).toBeVisible();
  await sayToTablet(tablet, 'Hey Sunny, I fell');

  await expect(getTabletScreen(tablet, 'helpCountdown')).toBeVisible();
});

test('turning the wake phrase off closes the microphone', async ({ createFamily, openTablet }) => {
  const family = await createFamily('plus');
  const tablet = await openTablet(family);
  await expect.poll(() => isMicrophoneOpen(tablet)).toBe(true);

  await family.owner.request('PATCH', `/tablets/${family.tabletId}/settings`, {
    wake_enabled: false,
  });

  await expect.poll(() => isMicrophoneOpen(tablet)).toBe(false);
});

test('an answer written on the phone is spoken on the tablet', async ({
  createFamily,
  openPhone,
  openTablet,
}) => {
  const family = await createFamily('plus');
  const [phone, tablet] = await Promise.all([openPhone(family.owner), openTablet(family)]);
  await getButton(phone, /^Ruth,/).click();
  await getButton(phone, 'Family answers').click();
  await getButton(phone, 'Add an answer').click();
  await phone.getByLabel('Question').fill('When is Dana coming?');
  await phone.getByLabel('What Sunny says').fill('Dana comes on Sunday at noon.');
  await getButton(phone, 'Save answer').click();
  await expect(getButton(phone, /^When is Dana coming/)).toBeVisible();

  await expect
    .poll(async () => {
      await sayToTablet(tablet, 'Hey Sunny, what day is Dana visiting?');
      return readSpokenTexts(tablet);
    })
    .toContain('Dana comes on Sunday at noon.');
});

test('a finger painting reaches the family', async ({ createFamily, openPhone, openTablet }) => {
  const family = await createFamily('plus');
  const tablet = await openTablet(family);
  await getButton(tablet, 'Talk').click();
  await getButton(tablet, 'Painting').click();
  await getButton(tablet, 'My own idea').click();

  await paintStroke(tablet, [
    [0.2, 0.2],
    [0.8, 0.8],
  ]);
  await getButton(tablet, 'Undo').click();
  await expect(getButton(tablet, 'Undo')).toBeDisabled();
  await getButton(tablet, 'Red').click();
  await paintStroke(tablet, [
    [0.2, 0.8],
    [0.5, 0.2],
    [0.8, 0.8],
  ]);
  await getButton(tablet, 'Send to family').click();
  await expect(tablet.getByText('Your painting is on its way to your family.')).toBeVisible();

  const phone = await openPhone(family.owner);
  await getButton(phone, /^Ruth,/).click();
  await getButton(phone, 'Messages').click();
  await expect(phone.getByText('I painted this for you.')).toBeVisible();
});
