import { buildTabletListRows } from '@/domain/tablets/attention';
import { pairingCodeSchema } from '@/domain/tablets/schemas';
import { describePresence } from '@/domain/tablets/status';
import { listStatusBadges } from '@/domain/tablets/statusBadges';

import { buildListedTablet, buildSummary } from '../../api/accounts';

const NOW = Date.parse('2027-01-11T14:41:00Z');

test('an offline tablet needs attention although it has no alert', () => {
  const online = buildListedTablet();
  const offline = buildListedTablet({ is_online: false });
  const expectedRows = [
    { title: 'Needs attention', tabletCount: 1 },
    offline,
    { title: 'No alerts', tabletCount: 1 },
    online,
  ];
  expect(buildTabletListRows([online, offline])).toEqual(expectedRows);
});

test('a caller is never told that a tablet has no alerts', () => {
  const tablet = buildListedTablet({ role: 'caller', summary: null });
  expect(buildTabletListRows([tablet])).toEqual([
    { title: 'Family and friends', tabletCount: 1 },
    tablet,
  ]);
});

test.each([
  [{ paired_at: null }, /^No tablet linked$/],
  [{ last_seen_at: '2027-01-11T13:10:00Z' }, /^Offline since 8:10 AM/],
  [{ last_seen_at: '2027-01-11T04:59:00Z' }, /^Offline since yesterday$/],
])('an offline tablet with %j is described as %s', (overrides, expectedText) => {
  const tablet = buildListedTablet({ is_online: false, ...overrides });
  expect(describePresence(tablet, NOW)).toMatch(expectedText);
});

test('reminder progress has the done tone only when nothing is outstanding', () => {
  const tones = [2, 3].map((done_count) => {
    const summary = buildSummary({ done_count, due_count: 3 });
    return listStatusBadges(buildListedTablet({ summary }), NOW)[0]?.tone;
  });
  expect(tones).toEqual(['neutral', 'done']);
});

test.each(['acde3467', ' ACDE-3467 ', 'acde 3467', 'ACDE–3467'])(
  'the pairing code %j is normalized',
  (code) => expect(pairingCodeSchema.parse(code)).toBe('ACDE3467'),
);

test.each([
  ['2027-01-05T12:00:00Z', ['Plus ended']],
  ['2027-01-04T12:00:00Z', []],
])('a Plus that ended at %s has the badges %j', (plus_expires_at, expectedLabels) => {
  const badges = listStatusBadges(buildListedTablet({ tier: 'free', plus_expires_at }), NOW);
  expect(badges.map(({ label }) => label)).toEqual(expectedLabels);
});
