import { buildTileRows } from '@/domain/home/tiles';

const ALL_TILES = {
  callFamily: true,
  photos: true,
  companion: true,
  music: true,
  classes: true,
  recentMessages: true,
  setupChecklist: false,
};

test('an odd tile count leaves Help a row of its own', () => {
  expect(buildTileRows(ALL_TILES, 4).at(-1)).toEqual(['help']);
});

test('a short grid drops the last tiles and keeps Help', () => {
  expect(buildTileRows(ALL_TILES, 2)).toEqual([
    ['callFamily', 'photos'],
    ['companion', 'help'],
  ]);
});

test('three tiles fill the grid as one column', () => {
  const tiles = { ...ALL_TILES, callFamily: false, companion: false, music: false, classes: false };
  expect(buildTileRows(tiles, 4)).toEqual([['photos'], ['recentMessages'], ['help']]);
});
