import { buildThreadRows } from '@/domain/messages/thread';

import { buildMessage, buildOutboxEntry } from '../../builders/messages';

const TIMEZONE = 'America/New_York';

test("separates days at midnight in the tablet's zone", () => {
  const evening = buildMessage({ created_at: '2027-01-11T04:59:00Z' });
  const morning = buildMessage({ created_at: '2027-01-11T05:00:00Z' });
  const keys = buildThreadRows([morning, evening], [], TIMEZONE).map(({ key }) => key);
  expect(keys).toEqual(['2027-01-10', evening.id, '2027-01-11', morning.id]);
});

test('shows a message once when it is both stored and still in the outbox', () => {
  const message = buildMessage();
  const rows = buildThreadRows([message], [buildOutboxEntry({ id: message.id })], TIMEZONE);
  expect(rows.map(({ type }) => type)).toEqual(['day', 'message']);
});

test('puts an unsent message from an earlier day last, without a second separator', () => {
  const entry = buildOutboxEntry({ createdAt: Date.parse('2027-01-09T14:00:00Z') });
  const rows = buildThreadRows([buildMessage()], [entry], TIMEZONE);
  expect(rows.map(({ type }) => type)).toEqual(['day', 'message', 'pending']);
});
