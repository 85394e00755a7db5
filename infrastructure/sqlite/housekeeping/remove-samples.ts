import { type Effort, paceOf } from "@/domain/backup/effort";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import type { GunSpan } from "@/domain/stream/stream";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import { queryNumber } from "@/infrastructure/sqlite/housekeeping/holdings";
import { giveBackRoom, writePiece } from "@/infrastructure/sqlite/housekeeping/room";
import { sweepBlocks } from "@/infrastructure/sqlite/stream/stream-writes";

const BLOCKS_A_PIECE = 500;
/** Sixteen guns' readings of this long take about half a megabyte. */
const PIECE_MS = 3_600_000;

const REMOVE_OLD = `DELETE FROM block
  WHERE rowid >= ? AND rowid < ? AND +isDemo = ? AND toAt + wallShiftMs < ? AND toAt < ?`;

/** Drops the readings from before an instant, but for those of a run that was still open then. */
export async function removeSamples(
  { database, isDemo }: WorkspaceTables,
  before: number,
  effort: Effort,
): Promise<void> {
  const numberOf = (query: string): Promise<number | null> =>
    database.read((sql) => queryNumber(sql, query));
  const firstKeptAt = await numberOf(`SELECT min(streamAt) - ${INTERVAL_CAP_MS} FROM run
    WHERE isDemo = ${isDemo} AND (endedAt IS NULL OR endedAt >= ${before})`);
  const limits = [isDemo, before, firstKeptAt ?? Number.MAX_SAFE_INTEGER];
  const first = (await numberOf("SELECT min(rowid) FROM block")) ?? 1;
  const last = (await numberOf("SELECT max(rowid) FROM block")) ?? 0;
  const pace = paceOf(effort, 0, 0.5);
  for (let from = first; from <= last; from += BLOCKS_A_PIECE) {
    pace((from - first) / (last - first + 1));
    await writePiece(database, (sql) =>
      sql.run(REMOVE_OLD, [from, from + BLOCKS_A_PIECE, ...limits]),
    );
  }
  await giveBackRoom(database, paceOf(effort, 0.5));
}

/** Drops the readings that deleted sessions leave without an owner. */
export async function removeOrphans(
  { database, isDemo }: WorkspaceTables,
  spans: readonly GunSpan[],
): Promise<void> {
  const end = Math.max(...spans.map(({ toAt }) => toAt));
  for (let at = Math.min(...spans.map(({ fromAt }) => fromAt)); at <= end; at += PIECE_MS) {
    const piece = spans
      .map((span) => ({
        ...span,
        fromAt: Math.max(span.fromAt, at),
        toAt: Math.min(span.toAt, at + PIECE_MS),
      }))
      .filter(({ fromAt, toAt }) => fromAt <= toAt);
    await writePiece(database, (sql) => sweepBlocks(sql, isDemo, piece));
  }
  await giveBackRoom(database);
}
