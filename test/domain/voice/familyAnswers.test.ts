import { familyAnswerFormSchema, findFamilyAnswer } from '@/domain/voice/familyAnswers';

const ANSWERS = [
  'When is Dana coming?',
  'Where are my glasses?',
  'Where are my reading glasses?',
].map((question) => ({ id: question, question, answer: 'An answer.', ends_on: null }));

test.each([
  ["What day's Dana visiting?", 'When is Dana coming?'],
  ['Is Dana coming today?', 'When is Dana coming?'],
  ['When will Dana be here?', 'When is Dana coming?'],
  ['Where did I put my spectacles?', 'Where are my glasses?'],
  ['Have you seen my reading glasses?', 'Where are my reading glasses?'],
])('"%s" is the question "%s"', (utterance, expectedQuestion) => {
  expect(findFamilyAnswer(utterance, ANSWERS, 2)?.question).toBe(expectedQuestion);
});

test.each(['When is Sam coming?', 'Why is Dana coming?', 'I bought six lovely wine glasses'])(
  '"%s" has no family answer',
  (utterance) => {
    expect(findFamilyAnswer(utterance, ANSWERS, 2)).toBeUndefined();
  },
);

test.each([
  ['How many pills do I take?', /never answers questions about medicine/],
  ['Did I take my pills?', /from the day's reminders/],
  ['What is it?', /names a person, place or thing/],
])('the form explains why "%s" would never be answered', (question, expectedMessage) => {
  const { error } = familyAnswerFormSchema.safeParse({ question, answer: 'Yes.', ends_on: null });

  expect(error?.issues[0]?.message).toMatch(expectedMessage);
});
