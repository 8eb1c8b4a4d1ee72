import { parseInvitation } from '@/domain/meetings/parseInvitation';

test('a full invitation gives its topic, ID and typed passcode', () => {
  const invitation = [
    'Dana is inviting you to a scheduled meeting.',
    'Topic: Sunday catch-up',
    'https://meet.example.com/j/82345678901?pwd=encoded.1',
    'Meeting ID: 823 4567 8901',
    'Passcode: garden',
  ].join('\r\n');

  expect(parseInvitation(invitation)).toEqual({
    title: 'Sunday catch-up',
    meetingId: '82345678901',
    passcode: 'garden',
  });
});

test.each([
  ['https://meet.example.com/j/82345678901?pwd=abc.1', '82345678901', 'abc.1'],
  ['Join us at https://meet.example.com/Ruth%20Family.', 'Ruth Family', undefined],
  ['Meeting number (access code): 2551 234 5678\nMeeting password: Xy12', '25512345678', 'Xy12'],
  ['meeting id 823-4567-8901, password is rose.', '82345678901', 'rose'],
])('%j gives its ID and passcode', (invitation, meetingId, passcode) => {
  expect(parseInvitation(invitation)).toEqual({ meetingId, passcode });
});

test('text that names no meeting gives nothing', () => {
  expect(parseInvitation('See you on Sunday at 3!')).toBeNull();
});
