import { matchesSearch } from '@/domain/search';
import { searchTimezones } from '@/domain/tablets/timezones';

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
