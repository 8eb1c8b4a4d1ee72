import { deriveTrackTitle, findTrack, formatTrackTime } from '@/domain/music/tracks';

test.each([
  ['03 - Moon_River.mp3', 'Moon River'],
  ['01 At Last.m4a', 'At Last'],
  ['12. Mr. Sandman.flac', 'Mr. Sandman'],
  ['16 Tons.mp3', '16 Tons'],
  ['.mp3', 'Untitled song'],
  [`${'a'.repeat(100)}.wav`, 'a'.repeat(80)],
])('the title of %s is %s', (fileName, expectedTitle) => {
  expect(deriveTrackTitle(fileName)).toBe(expectedTitle);
});

test.each([
  ['moon river', 'Moon River'],
  ['cant help falling', 'Can’t Help Falling in Love'],
  ['moo', undefined],
])('the query "%s" finds %s', (query, expectedTitle) => {
  const tracks = ['Blue Moon', 'Moon River', 'Can’t Help Falling in Love'].map((title) => ({
    title,
  }));

  expect(findTrack(tracks, query)?.title).toBe(expectedTitle);
});

test('a duration is formatted as minutes and seconds', () => {
  expect(formatTrackTime(187.9)).toBe('3:07');
});
