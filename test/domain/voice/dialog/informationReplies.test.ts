import { HOUR_MS } from '@/domain/time';
import type { Weather } from '@/domain/weather';

import { buildOccurrence, DUE_AT } from '../../../builders/reminders';
import { getReply, NOW } from '../../../support/dialog';

const WEATHER: Weather = {
  city: 'Albany',
  unit: 'fahrenheit',
  observed_at: new Date(NOW).toISOString(),
  temperature: 34,
  condition: 'cloudy',
  is_day: true,
  days: [
    { date: '2027-01-11', condition: 'cloudy', high: 38, low: 25, precipitation_probability: null },
    { date: '2027-01-12', condition: 'snow', high: 30, low: 20, precipitation_probability: 80 },
  ],
};

describe('time, date and weather', () => {
  test.each([
    ['Got the time?', "It's 10:00 AM."],
    ["What's the time in Albany?", "It's 10:00 AM."],
    ["What's the time in Lisbon?", "I can't do that. I only know the time here."],
    ['What time is it where Sam lives?', "I can't do that. I only know the time here."],
    ['What time will it be in two hours?', "I can't work that out. Right now, it's 10:00 AM."],
    ['What day is it in Australia?', "I can't do that. I only know the date here."],
    ['Leeds weather, please', "I can't do that. I only know the weather in Albany."],
    ['Which day of the week is this?', 'Today is Monday, January 11, 2027.'],
    ["What's the day?", 'Today is Monday, January 11, 2027.'],
    ['Is it Tuesday?', 'Today is Monday, January 11, 2027.'],
    ['Tomorrow is what day?', 'Tomorrow is Tuesday, January 12, 2027.'],
    ["What's the date a week from today?", 'That will be Monday, January 18, 2027.'],
    ["What's the date in forty-two days?", 'That will be Monday, February 22, 2027.'],
    ['What day is February twenty-third?', 'That will be Tuesday, February 23, 2027.'],
    ['What month is next?', "I can't work out that date."],
    [
      "What's the temperature in Celsius?",
      "I can't do that. I only know the temperature in Fahrenheit.",
    ],
    [
      'Is it cold?',
      "It's 34 degrees right now. Today in Albany: cloudy, with a high of 38 and a low of 25.",
    ],
    [
      'Will it snow tomorrow?',
      'Tomorrow in Albany: snow, with a high of 30 and a low of 20. The chance of snow is 80 percent.',
    ],
    ['When will it snow?', 'The next snow in Albany is expected tomorrow.'],
    ['Is it raining in Leeds?', "I can't do that. I only know the weather in Albany."],
    ["What's the weather on March 3?", "I can't see the weather for that day."],
  ])('"%s" gets "%s"', (utterance, expectedText) => {
    expect(getReply(utterance, { weather: WEATHER }).text).toBe(expectedText);
  });

  test('missing weather is admitted', () => {
    expect(getReply('Is it cold?').text).toBe("I can't get the weather right now.");
  });
});

describe('the schedule', () => {
  const walk = buildOccurrence({ kind: 'routine', title: 'Walk', dueAt: NOW + HOUR_MS });
  const dentist = buildOccurrence({
    kind: 'appointment',
    title: 'Dentist',
    dueAt: NOW + 28 * HOUR_MS,
  });
  const context = {
    occurrences: [buildOccurrence(), walk, dentist],
    meetings: [{ title: 'Book club', starts_at: '2027-01-11T20:00:00Z' }],
  };

  test.each([
    [
      ["What's on today?"],
      'For the rest of today, you have Walk at 11:00 AM and Book club at 3:00 PM.',
    ],
    [["What's on tomorrow?"], 'Tomorrow, you have Dentist at 2:00 PM.'],
    [["What's on this week?", 'Friday'], "I don't see anything planned on Friday, January 15."],
    [['Am I busy on December 1?'], "I can't see the schedule for that day. Dana may know."],
    [
      ['When is my next appointment?'],
      'Book club is today at 3:00 PM. Dentist is tomorrow at 2:00 PM.',
    ],
    [['When do I see the dentist?'], 'Dentist is tomorrow at 2:00 PM.'],
    [
      ['When is my haircut appointment?'],
      "I don't see one by that name. Book club is today at 3:00 PM. Dentist is tomorrow at 2:00 PM.",
    ],
    [['Check my calendar for the twelfth'], 'Tomorrow, you have Dentist at 2:00 PM.'],
    [['What did I have today?'], 'So far today, you had Blood pressure pill at 9:00 AM.'],
  ])('%j gets "%s"', (utterances, expectedText) => {
    expect(getReply(utterances, context).text).toBe(expectedText);
  });

  test.each([
    ['this morning', 'This morning, you have Walk at 11:00 AM.'],
    ['before lunch', 'Today before lunch, you have Walk at 11:00 AM.'],
    ['after two', 'Today after 2:00 PM, you have Book club at 3:00 PM.'],
    ['after 8', "I don't see anything planned today after 8:00 PM."],
    ['between 2 and 4', 'Today between 2:00 PM and 4:00 PM, you have Book club at 3:00 PM.'],
    ['from ten to one', 'Today between 10:00 AM and 1:00 PM, you have Walk at 11:00 AM.'],
    ["at three o'clock", 'Today around 3:00 PM, you have Book club at 3:00 PM.'],
    ['in the next two hours', 'Today up to 12:00 PM, you have Walk at 11:00 AM.'],
    ['before 9:30 am', 'Today before 9:30 AM, you had Blood pressure pill at 9:00 AM.'],
    ['tomorrow morning', "I don't see anything planned tomorrow morning."],
    ['tomorrow after 8', 'Tomorrow after 8:00 AM, you have Dentist at 2:00 PM.'],
    ['tomorrow evening after 8', "I don't see anything planned tomorrow after 8:00 PM."],
  ])('the range "%s" gets "%s"', (range, expectedText) => {
    expect(getReply(`What's on my calendar ${range}?`, context).text).toBe(expectedText);
  });

  test.each(['tomorrow and Friday', 'on Friday the 12th', 'after Friday'])(
    '"%s" is not taken for one day',
    (days) => {
      expect(getReply(`What's on my calendar ${days}?`, context).question?.kind).toBe('day');
    },
  );

  test('a holiday is not taken for today', () => {
    expect(getReply('Check my plans for Thanksgiving', context).question?.kind).toBe('day');
  });

  test('a full day still names its appointment', () => {
    const occurrences = [walk, walk, walk, walk, walk, { ...dentist, dueAt: NOW + 6 * HOUR_MS }];

    expect(getReply("What's on today?", { occurrences }).text).toMatch(
      /Dentist at 4:00 PM and 2 more/,
    );
  });

  test('a tablet that has not synced does not call the day empty', () => {
    expect(getReply("What's on today?", { occurrences: null }).text).toMatch(/can't see/);
  });
});

describe('"Did I take my pills?"', () => {
  test.each([
    [
      { state: 'done', actedAt: DUE_AT + 120_000 },
      'Blood pressure pill was marked done at 9:02 AM.',
    ],
    [
      { state: 'missed' },
      "Blood pressure pill, from 9:00 AM, is not marked done. If you're not sure, please ask Dana.",
    ],
    [
      { dueAt: NOW + HOUR_MS },
      'Nothing is marked done yet. Blood pressure pill comes up at 11:00 AM.',
    ],
    [
      { localDate: '2027-01-10', dueAt: DUE_AT - 24 * HOUR_MS, state: 'done' },
      "I have no record of that. If you're not sure, please ask Dana.",
    ],
  ] as const)('with the record %j gets "%s"', (record, expectedText) => {
    const occurrences = [buildOccurrence(record)];

    expect(getReply('Did I take my pills?', { occurrences }).text).toBe(expectedText);
  });

  test('after midnight, the bedtime dose still counts', () => {
    const dueAt = Date.parse('2027-01-10T23:30:00-05:00');
    const occurrences = [buildOccurrence({ localDate: '2027-01-10', dueAt, state: 'done' })];

    expect(getReply('Did I take my pills?', { occurrences, now: dueAt + HOUR_MS }).text).toBe(
      'Blood pressure pill was marked done at 11:30 PM yesterday.',
    );
  });

  test('the record is not offered as an answer about a drug that it does not name', () => {
    const occurrences = [buildOccurrence({ state: 'done' })];

    expect(getReply('Did I take my insulin?', { occurrences }).text).toMatch(
      /^I don't see insulin by name\..*please ask Dana\.$/,
    );
  });

  test('a later dose is named after the one that is done', () => {
    const occurrences = [
      buildOccurrence({ state: 'done' }),
      buildOccurrence({ title: 'Evening pill', dueAt: NOW + 8 * HOUR_MS }),
    ];

    expect(getReply('Did I take my evening pill?', { occurrences }).text).toMatch(
      /Evening pill comes up at 6:00 PM\.$/,
    );
  });
});
