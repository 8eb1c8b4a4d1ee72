import { buildOccurrence } from '../../../builders/reminders';
import { continueDialog, getReply, NOW } from '../../../support/dialog';

const ONCE = 'FREQ=DAILY;COUNT=1';

test.each([
  [['Remind me to call Dana at five thirty'], 'Call Dana', '2027-01-11', '17:30', ONCE],
  [['Remind me in 20 minutes to check the oven'], 'Check the oven', '2027-01-11', '10:20', ONCE],
  [['Remind me at 8 to lock up'], 'Lock up', '2027-01-11', '20:00', ONCE],
  [['Remind me tomorrow at 8 to lock up'], 'Lock up', '2027-01-12', '08:00', ONCE],
  [['Remind me at 9 a.m. to water my fern'], 'Water your fern', '2027-01-12', '09:00', ONCE],
  [['Remind me on the 20th at 1 to pay rent'], 'Pay rent', '2027-01-20', '13:00', ONCE],
  [['Remind me on Friday at half past two to vote'], 'Vote', '2027-01-15', '14:30', ONCE],
  [['Remind me to walk for 20 minutes at 4'], 'Walk for 20 minutes', '2027-01-11', '16:00', ONCE],
  [['Remind me every morning at 8 to stretch'], 'Stretch', '2027-01-12', '08:00', 'FREQ=DAILY'],
  [
    ['Remind me on Tuesdays and Fridays at 2 to swim'],
    'Swim',
    '2027-01-12',
    '14:00',
    'FREQ=WEEKLY;BYDAY=TU,FR',
  ],
  [['Remind me to walk tomorrow', 'nine thirty'], 'Walk', '2027-01-12', '09:30', ONCE],
  [['Remind me at 3', 'call Sam'], 'Call Sam', '2027-01-11', '15:00', ONCE],
  [['New reminder', 'feed the cat', 'noon'], 'Feed the cat', '2027-01-11', '12:00', ONCE],
  [['Remind me at four forty-five to eat'], 'Eat', '2027-01-11', '16:45', ONCE],
  [['Remind me at ten to five to eat'], 'Eat', '2027-01-11', '16:50', ONCE],
  [['Remind me at twenty past six to eat'], 'Eat', '2027-01-11', '18:20', ONCE],
  [['Remind me at four oh five to eat'], 'Eat', '2027-01-11', '16:05', ONCE],
  [['Remind me to eat at 6 tomorrow morning'], 'Eat', '2027-01-12', '06:00', ONCE],
  [['Remind me tonight at midnight to eat'], 'Eat', '2027-01-12', '00:00', ONCE],
  [['Remind me at 1 tonight to eat'], 'Eat', '2027-01-12', '01:00', ONCE],
  [['Remind me on the twentieth at 1 to eat'], 'Eat', '2027-01-20', '13:00', ONCE],
  [['Remind me to call June at 3'], 'Call June', '2027-01-11', '15:00', ONCE],
  [['Remind me to sit in the sun at 3'], 'Sit in the sun', '2027-01-11', '15:00', ONCE],
  [['Remind me at 3 about my ride at 5'], 'Your ride at 5', '2027-01-11', '15:00', ONCE],
  [['Remind me at 3 that I have bingo'], 'You have bingo', '2027-01-11', '15:00', ONCE],
  [['Remind me to remind Sam at 3'], 'Remind Sam', '2027-01-11', '15:00', ONCE],
])('%j is saved as %s on %s at %s', (utterances, title, startDate, timeLocal, rrule) => {
  expect(getReply([...utterances, 'yes']).effect).toEqual({
    type: 'create_reminder',
    draft: { title, startDate, timeLocal, rrule },
  });
});

test("tomorrow is the tablet's tomorrow, not the device's", () => {
  const context = { timezone: 'Pacific/Auckland' };

  expect(getReply(['Remind me tomorrow at 9 am to walk', 'yes'], context).effect).toMatchObject({
    draft: { startDate: '2027-01-13', timeLocal: '09:00' },
  });
});

test('a reminder is read back before anything is saved', () => {
  const { text, effect } = getReply('Remind me to walk at 4');

  expect([text, effect]).toEqual([
    'Walk, today at 4:00 PM. Should I save that reminder?',
    undefined,
  ]);
});

test.each(['No', "That's not right", 'Bananas', 'Yes, but make it 5'])(
  '"%s" after the readback saves nothing',
  (answer) => {
    expect(getReply(['Remind me to walk at 4', answer]).effect).toBeUndefined();
  },
);

test('a time that passes during the readback is not saved', () => {
  const readback = getReply('Remind me in 1 minute to stir');

  expect(continueDialog(readback, 'yes', { now: NOW + 90_000 }).effect).toBeUndefined();
});

test.each([
  ['Remind me today at 9 am to eat', /already passed/],
  ['Remind me to drink every 2 hours', /can't repeat/],
  ['Remind me at 9 and at 5 to feed the cat', /can't repeat/],
  ['Remind me every day at 8 until Friday to stretch', /can't repeat/],
  ['Remind me on Easter at 9 to call Sam', /can't work out that day/],
  ['Cancel my pill reminder', /can't change reminders. Dana/],
])('"%s" is refused', (utterance, expectedText) => {
  expect(getReply(utterance)).toEqual({ text: expect.stringMatching(expectedText) });
});

describe('on a tablet with medication reminders', () => {
  const context = { occurrences: [buildOccurrence()] };

  test('a second reminder to take medication is left to the caregiver', () => {
    expect(getReply('Remind me to take my pills at 3', context).text).toMatch(/Please ask Dana/);
  });

  test('an errand about medication is read back', () => {
    expect(getReply('Remind me to pick up my pills at 3', context).question?.kind).toBe(
      'reminder_confirmation',
    );
  });
});
