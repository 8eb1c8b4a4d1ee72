import { buildMeetingFormValues, createMeetingFormSchema } from '@/domain/meetings/meetingForm';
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
  ['Zoom id 823 4567 8901 pw garden', '82345678901', 'garden'],
  ['Meeting ID: 234 567 890 123 45', '23456789012345', undefined],
  ['823 4567 8901', '82345678901', undefined],
  ['meet.example.com/j/82345678901?pwd=abc.1', '82345678901', 'abc.1'],
  ['https://meet.example.com/Lunch! no password needed', 'Lunch', undefined],
  ['https://meet.example.com/Lunch, the password is: tulip', 'Lunch', 'tulip'],
  ['Meeting ID: 823 4567 8901 10 am Sunday', '82345678901', undefined],
  ['Meeting ID: 823 4567 8901\nPasscode:\n\nOne tap mobile', '82345678901', undefined],
  ['Meeting ID: 823 4567 8901, Passcode: 4455, see you then', '82345678901', '4455'],
])('%j gives its ID and passcode', (invitation, meetingId, passcode) => {
  expect(parseInvitation(invitation)).toEqual({ meetingId, passcode });
});

test('text that names no meeting gives nothing', () => {
  expect(parseInvitation('See you on Sunday at 3!')).toBeNull();
});

test('a link typed into the ID field gives its ID and passcode', () => {
  const values = {
    ...buildMeetingFormValues(undefined, 'UTC', 0),
    title: 'Lunch',
    meeting_id: 'https://meet.example.com/j/82345678901?pwd=abc.1',
  };
  expect(createMeetingFormSchema('UTC').parse(values)).toMatchObject({
    meeting_id: '82345678901',
    passcode: 'abc.1',
  });
});
