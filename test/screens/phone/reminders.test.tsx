import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { OccurrenceRead, TabletRead } from '@/apis/generated';

import { buildListedTablet, FREE_TIER, TABLET_PATH } from '../../api/accounts';
import { buildErrorResponse, mockRoute } from '../../api/server';
import { buildOccurrenceRead, buildReminderRead, REMINDER_ID } from '../../builders/reminders';
import { TABLET_ID } from '../../support/render';
import { renderPhoneScreen } from '../../support/renderPhoneScreen';

const REMINDER_PATH = `${TABLET_PATH}/reminders/${REMINDER_ID}`;

async function renderReminders({
  occurrence = {} as Partial<OccurrenceRead>,
  tablet = {} as Partial<TabletRead>,
  reminder = buildReminderRead(),
  isSynced = true,
} = {}) {
  mockRoute('get', TABLET_PATH, buildListedTablet(tablet));
  mockRoute('get', `${TABLET_PATH}/reminders`, [reminder]);
  mockRoute('get', `${TABLET_PATH}/reminder-occurrences`, [buildOccurrenceRead(occurrence)]);
  const status = { is_tablet_synced: isSynced, resume_date: null };
  mockRoute('get', `${TABLET_PATH}/reminder-status`, status);
  mockRoute('post', '/reminders/preview', { occurrences: ['2027-01-12T14:00:00Z'] });
  const { queryClient } = await renderPhoneScreen('Reminders', { tabletId: TABLET_ID });
  await screen.findByText(/ · (daily|custom repeat)$/);
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

async function openNewForm(title: string, tablet: Partial<TabletRead> = {}) {
  await renderReminders({ tablet });
  await pressControl('Add reminder');
  fireEvent.changeText(await screen.findByLabelText('Title'), title);
  await screen.findByText('Tomorrow at 9:00 AM');
}

test.each<[Partial<OccurrenceRead>, string]>([
  [{ state: 'done', acted_at: '2027-01-11T14:02:00Z' }, 'Done 9:02'],
  [{ state: 'missed', missed_reason: 'no_answer' }, 'Missed'],
  [{ state: 'missed', missed_reason: 'not_confirmed' }, 'Not confirmed'],
  [{ state: 'pending' }, 'Due now'],
  [{ state: 'pending', due_at: '2027-01-11T20:00:00Z' }, 'Upcoming'],
  [{ state: 'paused' }, 'Paused'],
])('%j reads "%s"', async (occurrence, expectedLabel) => {
  await renderReminders({ occurrence });

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('the phone warns while the tablet lacks the latest changes', async () => {
  await renderReminders({ isSynced: false });

  expect(await screen.findByText(/It may still prompt/)).toBeOnTheScreen();
});

test('a failed status request withdraws "has the latest changes"', async () => {
  mockRoute('put', `${REMINDER_PATH}/occurrences/2027-01-11/done`);
  await renderReminders();
  mockRoute('get', `${TABLET_PATH}/reminder-status`, buildErrorResponse(429, 'rate_limited'));

  await pressControl(/^Blood pressure pill,/);
  await pressControl('Mark as done');
  await pressControl("Yes, it's done");

  await screen.findByText(/may be out of date/);
  expect(screen.queryByText(/has the latest changes/)).toBeNull();
});

test('a dose that was due while no tablet was linked says so', async () => {
  await renderReminders({
    occurrence: { state: 'missed', missed_reason: 'not_confirmed', is_tablet_unlinked: true },
  });

  await pressControl(/^Blood pressure pill,/);

  expect(await screen.findByText(/Not confirmed: no tablet was linked/)).toBeOnTheScreen();
});

test('a dose is marked done only after a confirmation', async () => {
  const requestBodies = mockRoute('put', `${REMINDER_PATH}/occurrences/2027-01-11/done`);
  await renderReminders();
  await pressControl(/^Blood pressure pill,/);

  await pressControl('Mark as done');
  await screen.findByText('Mark as done?');
  const countBeforeConfirmation = requestBodies.length;
  await pressControl("Yes, it's done");

  await waitFor(() => expect(screen.queryByText('Mark as done')).not.toBeOnTheScreen());
  expect([countBeforeConfirmation, requestBodies.length]).toEqual([0, 1]);
});

test('chosen weekdays are saved as a weekly rule', async () => {
  const requestBodies = mockRoute('post', `${TABLET_PATH}/reminders`, buildReminderRead());
  await openNewForm(' Vitamin D ');
  await pressControl('Weekly', 'radio');
  await pressControl('Thursday', 'checkbox');
  await pressControl('Monday', 'checkbox');

  await pressControl('Save reminder');

  await screen.findByText('Reminder saved.');
  expect(requestBodies).toMatchObject([{ title: 'Vitamin D', rrule: 'FREQ=WEEKLY;BYDAY=MO,TH' }]);
});

test('each invalid field says what it needs', async () => {
  await openNewForm('');
  await pressControl('Every few days', 'radio');
  fireEvent.changeText(screen.getByLabelText('Every how many days'), '1.5');

  await pressControl('Save reminder');

  expect(await screen.findByText('Give the reminder a title.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a whole number from 2 to 365.')).toBeOnTheScreen();
});

test('a refused save shows the reason and keeps what was typed', async () => {
  const refusal = buildErrorResponse(422, 'invalid_input', { time_local: 'Choose a later one.' });
  mockRoute('post', `${TABLET_PATH}/reminders`, refusal);
  await openNewForm('Eye doctor');

  await pressControl('Save reminder');

  expect(await screen.findByText('Choose a later one.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Eye doctor')).toBeOnTheScreen();
});

test('the check-in kind asks a free tablet to upgrade', async () => {
  await openNewForm('Daily check-in', FREE_TIER);

  await pressControl('Check-in', 'radio');

  expect(await screen.findByText('Upgrade to unlock')).toBeOnTheScreen();
});

test('editing keeps a rule that the form cannot express', async () => {
  const reminder = buildReminderRead({ rrule: 'FREQ=MONTHLY;BYDAY=1FR' });
  const requestBodies = mockRoute('patch', REMINDER_PATH, reminder);
  await renderReminders({ reminder });
  await pressControl(/^Blood pressure pill,/);
  await pressControl('Edit reminder');
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Monthly injection');

  await pressControl('Save reminder');

  await screen.findByText('Reminder saved.');
  expect(requestBodies).toMatchObject([{ title: 'Monthly injection', rrule: reminder.rrule }]);
});
