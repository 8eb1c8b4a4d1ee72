import { splitIntoGroups } from '../splitIntoGroups';

const OPTIONAL_TILES = [
  'callFamily',
  'photos',
  'companion',
  'music',
  'classes',
  'recentMessages',
  'setupChecklist',
] as const;

type OptionalTile = (typeof OPTIONAL_TILES)[number];

export type HomeTileName = OptionalTile | 'help';

export type TileAvailability = Record<OptionalTile, boolean>;

/**
 * Returns the grid's rows, without the last optional tiles if they need more than `maxRowCount`.
 * Help is always present and always covers the bottom right corner.
 */
export function buildTileRows(
  availability: TileAvailability,
  maxRowCount: number,
): HomeTileName[][] {
  const availableTiles = OPTIONAL_TILES.filter((name) => availability[name]);
  const tiles: HomeTileName[] = [...availableTiles.slice(0, maxRowCount * 2 - 1), 'help'];
  const columnCount = tiles.length > Math.min(3, maxRowCount) ? 2 : 1;
  return splitIntoGroups(tiles, columnCount);
}
