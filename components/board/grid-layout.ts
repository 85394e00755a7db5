import type { BoardForm } from "@/components/board/board-layout";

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
function tabletColumns(count: number, window: Room, scale: number): number {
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

/** A tablet's tiles share the room's height; where they cannot stay legible in it, the board scrolls. */
export function tileSizeFor(
  count: number,
  form: BoardForm,
  room: Room,
  window: Room & { fontScale: number },
): TileSize {
  const share = (length: number, parts: number): number =>
    Math.floor((length - (parts - 1) * TILE_GAP) / parts);
  const scale = Math.max(1, window.fontScale);
  const least = TILE.leastHeight * scale;
  switch (form) {
    case "phone":
    case "shortPhone": {
      if (scale >= ONE_COLUMN_FROM_SCALE) return { width: room.width, height: least };
      const height = form === "phone" ? TILE.phoneHeight * scale : least;
      return { width: share(room.width, 2), height };
    }
    case "phoneOnItsSide": {
      const columns = Math.floor((room.width + TILE_GAP) / (TILE.leastWidth * scale + TILE_GAP));
      return { width: share(room.width, Math.max(1, columns)), height: least };
    }
    case "tablet": {
      const columns = tabletColumns(count, window, scale);
      const fitted = Math.min(TILE.mostHeight, share(room.height, Math.ceil(count / columns)));
      return { width: share(room.width, columns), height: Math.max(least, fitted) };
    }
  }
}
