import { getReply, NOW } from '../../../support/dialog';

const RICE_TIMER = { id: 'rice', label: 'the rice', durationS: 1200, endsAt: NOW + 600_000 };
const TEA_TIMER = { id: 'tea', label: '', durationS: 180, endsAt: NOW + 45_000 };

test('a timer takes its duration and label from the request', () => {
  expect(getReply('Set a timer for 90 minutes for the roast')).toEqual({
    effect: { type: 'set_timer', label: 'the roast', durationS: 5400 },
    text: 'Your timer for the roast is set for 1 hour and 30 minutes, Ruth.',
  });
});

test('a timer can end at a clock time', () => {
  expect(getReply('Set a timer for 11:30 am').effect).toMatchObject({ durationS: 5400 });
});

test('a missing duration is asked for, and a bare number means minutes', () => {
  expect(getReply(['Start a timer', 'ten']).effect).toMatchObject({ durationS: 600 });
});

test('the duration is asked for only once', () => {
  expect(getReply(['Start a timer', 'purple'])).toEqual({
    text: "I didn't catch how long, so I haven't set a timer.",
  });
});

test('a timer of more than a day is refused', () => {
  expect(getReply('Set a timer for 25 hours').effect).toBeUndefined();
});

test('a fourth timer is refused', () => {
  const timers = [RICE_TIMER, TEA_TIMER, RICE_TIMER];

  expect(getReply('Timer for 2 minutes', { timers }).effect).toBeUndefined();
});

test('the time left is given for each timer, soonest first', () => {
  expect(getReply('How much longer?', { timers: [RICE_TIMER, TEA_TIMER] }).text).toBe(
    'Your timer for 3 minutes has 45 seconds left. Your timer for the rice has 10 minutes left.',
  );
});

test.each([
  [['Cancel the rice timer'], ['rice']],
  [['Cancel the timer', '3 minutes'], ['tea']],
  [['Cancel all my timers'], ['tea', 'rice']],
])('%j cancels %j', (utterances, ids) => {
  expect(getReply(utterances, { timers: [RICE_TIMER, TEA_TIMER] }).effect).toEqual({
    type: 'cancel_timers',
    ids,
  });
});

test('canceling with no timer says so', () => {
  expect(getReply('Cancel my timer')).toEqual({ text: "You don't have a timer running." });
});

test('an alarm for 6 that is set at night rings in the morning', () => {
  const now = Date.parse('2027-01-11T22:00:00-05:00');

  expect(getReply('Set an alarm for 6', { now }).effect).toMatchObject({ durationS: 8 * 3600 });
});

test('a repeating alarm is refused, and not set once', () => {
  expect(getReply('Set an alarm for 7 am every day')).toEqual({
    text: expect.stringMatching(/can't repeat/),
  });
});
