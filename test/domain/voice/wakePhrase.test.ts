import { extractWakeCommand } from '@/domain/voice/wakePhrase';

test.each([
  'Hey Sunny',
  'hey sonny',
  'Hay, Sunny!',
  'hey Sunday',
  'OK Sunnie',
  'a sunny',
  'Sunny?',
])('"%s" wakes Sunny', (transcript) => {
  expect(extractWakeCommand(transcript)).toBe('');
});

test('a command in the same breath is returned as it was said', () => {
  expect(extractWakeCommand('and then, hey Sonny, call Dana')).toBe('call Dana');
});

test.each([
  'It will be sunny later',
  'Sunny and warm today',
  'a sunny day',
  'See you Sunday',
  'they sunned',
])('"%s" does not wake Sunny', (transcript) => {
  expect(extractWakeCommand(transcript)).toBeNull();
});
