export const TILE_GAP = 8;

const TILE = { leastWidth: 156, leastHeight: 134, mostHeight: 520, phoneHeight: 164 };
/** Wider than this, a tile reads no better. */
const USEFUL_WIDTH = 240;
/** What the title, the totals, the buttons and the tabs take of a tablet's height, roughly. */
const CHROME_HEIGHT = 340;
const SIDE_MARGINS = 36;
/** With text this large, half a phone is too narrow for a tile's readings. */
const ONE_COLUMN_FROM_SCALE = 1.25;

type Room = { width: number; height: number };

/** From the window and not the room left, so that a notice that comes or goes moves no tile to another row. */
export function columnsFor(
  count: number,
  window: Room & { fontScale?: number },
  phone: boolean,
): number {
  const scale = Math.max(1, window.fontScale ?? 1);
  if (phone) return scale < ONE_COLUMN_FROM_SCALE ? 2 : 1;
  const most = Math.max(
    2,
    Math.floor((window.width - SIDE_MARGINS) / (TILE.leastWidth * scale + TILE_GAP)),
  );
  const score = (columns: number): number => {
    const rows = Math.ceil(count / columns);
    const width = Math.min(window.width / columns, USEFUL_WIDTH);
    const height = (window.height - CHROME_HEIGHT) / rows;
    return Math.min(width, height) - (rows * columns - count) * 2;
  };
  const options = Array.from({ length: most - 1 }, (_, index) => index + 2);
  return options.reduce((best, columns) => (score(columns) > score(best) ? columns : best));
}

export type TileSize = { width: number; height: number };

/** Tiles share the room's height; where they cannot stay legible in it, the board scrolls. */
export function tileSizeFor(
  count: number,
  columns: number,
  room: { width: number; height: number | null },
  fontScale: number,
): TileSize {
  const share = (length: number, parts: number): number =>
    Math.floor((length - (parts - 1) * TILE_GAP) / parts);
  const scale = Math.max(1, fontScale);
  const fitted =
    room.height === null
      ? (columns > 1 ? TILE.phoneHeight : TILE.leastHeight) * scale
      : Math.min(TILE.mostHeight, share(room.height, Math.ceil(count / columns)));
  return { width: share(room.width, columns), height: Math.max(TILE.leastHeight * scale, fitted) };
}
