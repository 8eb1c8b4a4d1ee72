import { parseDuration } from '@/domain/voice/parseDuration';

test.each([
  ['forty-five seconds', 45],
  ['a 12-minute timer', 720],
  ['7min', 420],
  ['two and a half minutes', 150],
  ['half an hour', 1800],
  ['an hour and a half', 5400],
  ['a quarter of an hour', 900],
  ['three quarters of an hour', 2700],
  ['an hour and a quarter', 4500],
  ['a timer for to minutes', 120],
  ['a 5m timer', 300],
  ['1.5 hours', 5400],
  ['one hour and twenty minutes', 4800],
  ['an hour and ten', 4200],
  ['2 hrs 15', 8100],
  ['two minutes thirty', 150],
  ['a couple of minutes', 120],
  ['a hundred and twenty seconds', 120],
  ['a second timer for 3 minutes', 180],
])('"%s" lasts %d seconds', (utterance, expectedDurationS) => {
  expect(parseDuration(utterance)).toBe(expectedDurationS);
});

test.each(['a timer for 10', 'a timer for 5 pm', 'zero minutes', 'a few minutes'])(
  '"%s" has no duration',
  (utterance) => {
    expect(parseDuration(utterance)).toBeNull();
  },
);
