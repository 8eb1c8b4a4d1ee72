import { matchTopic, toWordSet } from '@/domain/voice/vocabulary';

const TOPIC_WORDS = toWordSet('time clock');

test('a topic matches among function words in any order', () => {
  expect(matchTopic(TOPIC_WORDS).test('the time could you please tell me')).toBe(true);
});

test('a topic does not match beside another subject', () => {
  expect(matchTopic(TOPIC_WORDS).test('what time is the concert')).toBe(false);
});

test.each([
  ['what is the time in new delhi', true],
  ['what time is the concert in new delhi', false],
])('with a location allowed, "%s" gives %s', (text, expectedResult) => {
  expect(matchTopic(TOPIC_WORDS, { allowsLocation: true }).test(text)).toBe(expectedResult);
});
