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

/** Returns the grid's rows. Help is always present and always covers the bottom right corner. */
export function buildTileRows(availability: TileAvailability): HomeTileName[][] {
  const tiles: HomeTileName[] = [...OPTIONAL_TILES.filter((name) => availability[name]), 'help'];
  const columnCount = tiles.length > 3 ? 2 : 1;
  return Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_, rowIndex) =>
    tiles.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}
