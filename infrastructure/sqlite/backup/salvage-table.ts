import { causeOf } from "@/core/errors";
import {
  copyPiece,
  type Key,
  type KeyRange,
  ROWS_A_PIECE,
  readFirstKey,
  realRows,
} from "@/infrastructure/sqlite/backup/row-copy";
import { isDamage } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";
import type { TableShape } from "@/infrastructure/sqlite/housekeeping/table-shapes";

const LONGEST_LEAP = 2 ** 50;

/** Any other failure, such as a full disk, ends the repair: it must not pass for a loss. */
export function unlessDamaged<T>(work: Promise<T>): Promise<T | "damaged"> {
  return work.catch((error: unknown) => {
    if (isDamage(error) || /constraint failed/.test(causeOf(error))) return "damaged" as const;
    throw error;
  });
}

/** Keys ever further past `key`: along its last column first, and then along each earlier one. */
function* leapsFrom(key: Key): Generator<Key> {
  for (let length = key.length; length > 0; length -= 1) {
    const [start, value] = [key.slice(0, length - 1), key[length - 1] ?? null];
    yield [...start, value];
    if (typeof value !== "number") continue;
    for (let leap = 1; leap <= LONGEST_LEAP; leap *= 2) yield [...start, value + leap];
  }
}

/** Copies every real row that SQLite can reach. Resolves to whether that was all of them. */
export async function salvageTable(
  sql: SqlDriver,
  shape: TableShape,
  onPiece: () => Promise<void>,
): Promise<boolean> {
  const only = (shape.json ?? []).map((column) => `json_valid(coalesce("${column}", 0))`);

  // In a garbled page the keys may be out of order, and lead round in a circle.
  const visited = new Set<string>();
  function isRepeat(place: KeyRange | Key | null): boolean {
    const name = JSON.stringify(place);
    return place !== null && visited.size === visited.add(name).size;
  }

  /** A piece that meets damage is rolled back whole, so pieces shrink. Gives what it could not copy. */
  async function copyUpToDamage(range: KeyRange): Promise<KeyRange | null> {
    let rest: KeyRange | null = range;
    for (let rows = ROWS_A_PIECE; rest && rows >= 1; await onPiece()) {
      const next: KeyRange | null | "damaged" = await unlessDamaged(
        copyPiece(sql, shape, rest, { rows, only }),
      );
      if (next === "damaged" || isRepeat(next)) rows /= 2;
      else rest = next;
    }
    return rest;
  }

  const findRow = (after: Key | null): Promise<Key | null | "damaged"> =>
    unlessDamaged(readFirstKey(sql, "main", shape, { after, before: null }));

  /** Gives the key from which to go on. Blank at the table's end. */
  async function passDamage(after: Key | null): Promise<Key | null> {
    // A row whose key can be read is no real one, or is damaged further in.
    const next = await findRow(after);
    if (next !== "damaged" && !isRepeat(next)) return next;
    let beyond: { leap: Key; row: Key } | undefined;
    for (const leap of leapsFrom(after ?? shape.key.map(() => 0))) {
      const row = await findRow(leap);
      if (row === "damaged" || isRepeat(leap)) continue;
      if (row) beyond = { leap, row };
      break;
    }
    // The leap may have passed good rows, which are reached from the far side.
    await copyUpToDamage({ after, before: beyond?.row ?? null, backwards: true });
    return beyond?.leap ?? null;
  }

  let rest = await copyUpToDamage({ after: null, before: null });
  while (rest) {
    const after = await passDamage(rest.after);
    rest = after && (await copyUpToDamage({ after, before: null }));
  }
  const missing = `SELECT count(*) - (SELECT count(*) FROM copy.${shape.name})
    FROM main.${shape.name} AS source NOT INDEXED WHERE ${realRows(shape).join(" AND ")}`;
  return (await unlessDamaged(queryNumber(sql, missing))) === 0;
}
