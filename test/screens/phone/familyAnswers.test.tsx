import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildListedTablet } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { FREE_FEATURES } from '../../support/createTestTablet';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';
import { pressButton } from '../../support/interactions';

const LIST_PATH = `/tablets/${TABLET_ID}/family-answers`;
const ANSWER = {
  id: '5d0f6a52-3c1d-4e8a-9f10-000000000001',
  question: 'When is Dana coming?',
  answer: 'On Sunday.',
  ends_on: null,
};

function renderAnswers(answers: object[], tablet = buildListedTablet()) {
  mockRoute('get', `/tablets/${TABLET_ID}`, tablet);
  mockRoute('get', LIST_PATH, answers);
  return renderPhoneScreen('FamilyAnswers', { tabletId: TABLET_ID });
}

async function submitAnswer(question: string) {
  await pressButton('Add the first answer');
  fireEvent.changeText(await screen.findByLabelText('Question'), question);
  fireEvent.changeText(screen.getByLabelText('What Sunny says'), ANSWER.answer);
  await pressButton('Save answer');
}

test('a saved answer appears in the list', async () => {
  await renderAnswers([]);
  await screen.findByText('No answers yet');
  const requestBodies = mockRoute('put', `${LIST_PATH}/:id`, ANSWER);
  mockRoute('get', LIST_PATH, [ANSWER]);

  await submitAnswer(` ${ANSWER.question} `);

  expect(await screen.findByRole('button', { name: /^When is Dana/ })).toBeOnTheScreen();
  expect(requestBodies).toEqual([
    { question: ANSWER.question, answer: ANSWER.answer, ends_on: null },
  ]);
});

test('a failed save says why and keeps the text', async () => {
  await renderAnswers([]);
  mockRoute('put', `${LIST_PATH}/:id`, buildErrorResponse(409, 'family_answer_limit'));

  await submitAnswer(ANSWER.question);

  expect(await screen.findByText(/up to 50 answers/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(ANSWER.question)).toBeOnTheScreen();
});

test('an answer is deleted after a confirmation', async () => {
  await renderAnswers([ANSWER]);
  const requestBodies = mockRoute('delete', `${LIST_PATH}/${ANSWER.id}`);
  await pressButton(/^When is Dana/);

  await pressButton('Delete answer');
  await pressButton('Delete');

  await waitFor(() => expect(screen.queryByText('Edit answer')).toBeNull());
  expect(requestBodies).toHaveLength(1);
});

test('an answer past its last day is marked as ended', async () => {
  await renderAnswers([{ ...ANSWER, ends_on: '2027-01-10' }]);

  expect(await screen.findByText('Ended Sun, Jan 10')).toBeOnTheScreen();
});

test('a free tablet shows the upgrade prompt', async () => {
  await renderAnswers([], buildListedTablet({ tier: 'free', features: FREE_FEATURES }));

  expect(await screen.findByText('Upgrade to unlock')).toBeOnTheScreen();
});
