import { randomUUID } from 'node:crypto';

import { getButton } from '../support/device';
import { expect, test } from '../support/fixtures';
import { paintStroke, sayToTablet } from '../support/voice';
import { captureScreen, captureText } from './capture';
import { LONGEST_REPLY } from './tabletSteps';

test('Sunny', async ({ createFamily, openTablet, advanceTime }) => {
  const tablet = await openTablet(await createFamily('plus'));
  await sayToTablet(tablet, 'Hey Sunny');
  await captureScreen(tablet, 'sunny-listening');
  await sayToTablet(tablet, 'Hey Sunny, set a timer for five minutes');
  await captureScreen(tablet, 'sunny-timer-set');
  await getButton(tablet, 'Trivia').click();
  await expect(tablet.getByTestId('sunny-state')).toHaveText('Listening');
  await captureScreen(tablet, 'sunny-trivia');
  await getButton(tablet, 'Type').click();
  await tablet.getByLabel('Your message to Sunny').fill('How many pills should I take?');
  await captureScreen(tablet, 'sunny-typing');
  await getButton(tablet, 'Send').click();
  await expect(getButton(tablet, 'I need help')).toBeEnabled();
  await captureScreen(tablet, 'sunny-dosing-refusal');
  await tablet.evaluate(
    `window.kinlight.companion.replies.push('${LONGEST_REPLY}', new Promise(() => {}))`,
  );
  await sayToTablet(tablet, 'Hey Sunny, I used to grow roses');
  await expect(getButton(tablet, 'Tell me more')).toBeEnabled();
  await captureScreen(tablet, 'sunny-longest-reply');
  await getButton(tablet, 'Tell me more').click();
  await captureScreen(tablet, 'sunny-thinking');
  await advanceTime(5 * 60);
  await expect(getButton(tablet, 'Stop')).toBeVisible();
  await captureScreen(tablet, 'timer');
});

test('painting', async ({ createFamily, openTablet }) => {
  const tablet = await openTablet(await createFamily('plus'));
  await sayToTablet(tablet, "Hey Sunny, let's paint");
  await expect(getButton(tablet, 'Sailboat')).toBeVisible();
  await captureScreen(tablet, 'painting-guides');
  await getButton(tablet, 'Sailboat').click();
  await paintStroke(
    tablet,
    Array.from({ length: 40 }, (_, index) => [
      0.06 + index * 0.022,
      0.84 - Math.sin(index * 0.62) * 0.03,
    ]),
  );
  await getButton(tablet, 'Next step').click();
  await expect(getButton(tablet, 'Next step')).toBeEnabled();
  await captureScreen(tablet, 'painting');
  await tablet.evaluate(
    "HTMLCanvasElement.prototype.toDataURL = () => { throw new Error('Canvas export failed'); }",
  );
  while (await getButton(tablet, 'Next step').isVisible()) {
    await getButton(tablet, 'Next step').click();
  }
  await getButton(tablet, 'Send to family').click();
  await captureText(tablet, "I couldn't send it", 'painting-failed');
});

test('family answers', async ({ createFamily, openPhone }) => {
  const { owner, tabletId } = await createFamily('plus');
  const phone = await openPhone(owner);
  await getButton(phone, /^Ruth,/).click();
  await getButton(phone, 'Family answers').click();
  await expect(phone.getByText('No answers yet')).toBeVisible();
  await captureScreen(phone, 'family-answers-empty');

  for (const answer of [
    {
      question: 'Where is the cat? '.repeat(6),
      answer: 'Biscuit is asleep on your bed. '.repeat(7),
    },
    { question: 'Where are my glasses?', answer: 'They are in the blue dish beside your chair.' },
    { question: 'When is Dana coming?', answer: 'On Sunday at noon.', ends_on: '2027-03-07' },
  ]) {
    await owner.request('PUT', `/tablets/${tabletId}/family-answers/${randomUUID()}`, answer);
  }
  await expect(getButton(phone, /^When is Dana coming/)).toBeVisible();
  await captureScreen(phone, 'family-answers');
  await getButton(phone, /^When is Dana coming/).click();
  await phone.getByLabel('Question').fill('How many pills do I take?');
  await getButton(phone, 'Save answer').click();
  await captureScreen(phone, 'family-answer-form');
});
