import { getMoodLabel, getPainLabel } from '@/domain/checkIn/answerLabels';
import {
  ACTIVITIES,
  type CheckInQuestion,
  MOOD_SCORES,
  PAIN_SCORES,
} from '@/domain/checkIn/questions';
import { parseSpokenAnswer } from '@/domain/checkIn/spokenAnswers';

describe('parseSpokenAnswer', () => {
  it.each<[CheckInQuestion, string, unknown]>([
    ['medication', 'Yes, I did.', true],
    ['medication', 'Yes, I took them this morning, thank you', true],
    ['medication', 'I have not', false],
    ['medication', 'No, I haven’t', false],
    ['medication', 'not yet', false],
    ['medication', "I don't remember", null],
    ['medication', 'I think I took them', null],
    ['meals', 'Two', 2],
    ['meals', 'I had 3 meals', 3],
    ['meals', 'breakfast and lunch', 2],
    ['meals', 'nothing yet', 0],
    ['mood', 'not too bad', 3],
    ['mood', "I don't feel very good", 2],
    ['mood', 'really good', 5],
    ['pain', 'seven out of ten', 7],
    ['pain', 'no pain', 0],
    ['pain', 'not a lot', 2],
    ['pain', 'no more', 0],
    ['pain', "eight, it's bad", 8],
    ['pain', 'three, not too bad', 3],
    ['activity', 'I walked to the store', 'A walk'],
    ['activity', 'Not sure', null],
  ])('reads the %s answer "%s" as %s', (question, transcript, expectedValue) => {
    expect(parseSpokenAnswer(question, transcript)).toEqual({ [question]: expectedValue });
  });

  it.each<[CheckInQuestion, string]>([
    ['medication', 'yes, no, wait'],
    ['medication', 'what time is it'],
    ['medication', 'I have a question'],
    ['medication', 'have I taken my pills'],
    ['medication', 'no, put it on the table'],
    ['meals', 'Hey Sunny, set a timer for two minutes'],
    ['mood', 'good morning'],
    ['mood', 'and the weather for the rest of the week looks terrible'],
    ['meals', 'seven'],
    ['meals', 'two or three'],
    ['meals', "I didn't have lunch"],
    ['mood', "I'm not sad"],
    ['meals', 'I skipped breakfast'],
    ['pain', 'eleven'],
    ['pain', 'not an eight'],
    ['pain', 'no more than five'],
    ['pain', 'terrible for three days'],
    ['activity', "I didn't go for a walk"],
    ['mood', ''],
  ])('does not guess the %s answer from "%s"', (question, transcript) => {
    expect(parseSpokenAnswer(question, transcript)).toBeUndefined();
  });

  it.each(MOOD_SCORES)('accepts the label of mood %d', (mood) => {
    expect(parseSpokenAnswer('mood', getMoodLabel(mood))).toEqual({ mood });
  });

  it.each(PAIN_SCORES)('accepts the label of pain %d', (pain) => {
    expect(parseSpokenAnswer('pain', getPainLabel(pain))).toEqual({ pain });
  });

  it.each(ACTIVITIES)('accepts the activity label "%s"', (activity) => {
    expect(parseSpokenAnswer('activity', activity)).toEqual({ activity });
  });
});
