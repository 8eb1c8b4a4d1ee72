import { matchesSearch } from '@/domain/search';
import { searchTablets } from '@/domain/tablets/attention';
import { searchTimezones } from '@/domain/tablets/timezones';

import { buildListedTablet } from '../api/accounts';

test.each([
  ["Pat O'Brien", 'o\u2019brien'],
  ['Pat O\u2019Brien', 'obrien'],
  ['Mary Ann', 'mary-ann'],
  ['Mrs Lee', 'Mrs. Lee '],
  ['Ruth Alder', 'Alder, Ruth'],
])('"%s" matches the search "%s"', (text, searchText) => {
  expect(matchesSearch(text, searchText)).toBe(true);
});

test.each([
  ['Seattle', 'America/Los_Angeles'],
  ['St. Louis', 'America/Chicago'],
  ['EDT', 'America/New_York'],
])('the zone search "%s" finds %s', (searchText, expectedTimezone) => {
  expect(searchTimezones(['UTC'], 'UTC', searchText)).toEqual([expectedTimezone]);
});

test.each([
  ['mary b', ['Mary B.']],
  ['boston', ['Mary B.', 'Mary C.']],
])('the tablet search "%s" finds %j', (searchText, expectedNames) => {
  const tablets = ['Mary B.', 'Mary C.'].map((recipient_name) =>
    buildListedTablet({ recipient_name, weather_city: 'Boston' }),
  );
  const matches = searchTablets(tablets, searchText);
  expect(matches.map((tablet) => tablet.recipient_name)).toEqual(expectedNames);
});

test.each([
  ['Room 39', true],
  ['Room 391', true],
  ['Room 239', false],
])('a number matches only at the start of one: "39" in "%s" is %s', (text, isExpected) => {
  expect(matchesSearch(text, '39')).toBe(isExpected);
});
