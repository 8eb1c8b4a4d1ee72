import type { CheckInRead } from '@/apis/generated';
import { formatAnswer } from '@/domain/checkIn/answerLabels';
import type { CheckInQuestion } from '@/domain/checkIn/questions';

const CHECK_IN: CheckInRead = {
  date: '2027-01-11',
  meds_taken: false,
  meals: 0,
  mood: null,
  pain: 0,
  activity: null,
  unsure_questions: ['mood'],
  answered_at: '2027-01-11T14:16:00Z',
};

it.each<[CheckInQuestion, string]>([
  ['medication', 'Not taken'],
  ['meals', '0'],
  ['pain', '0 of 10'],
  ['mood', 'Not sure'],
  ['activity', 'No answer'],
])('formats the %s answer as "%s"', (question, expectedText) => {
  expect(formatAnswer(CHECK_IN, question)).toBe(expectedText);
});
