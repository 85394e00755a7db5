import { spanOf } from "@/domain/recording/run-spans";
import { SessionFold } from "@/domain/recording/session-fold";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import { fitsIn, type Quarters, spreadUsage } from "@/domain/samples/spread-usage";
import { quarterOf, type Tally } from "@/domain/samples/tally";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { createStreamReader } from "@/infrastructure/sqlite/stream/stream-reader";
import { runOnList } from "@/infrastructure/sqlite/stream/stream-writes";

const ROWS = `SELECT ? AS isDemo, value ->> 0 AS quarter, value ->> 1 AS runId, value ->> 2 AS powder,
  value ->> 3 AS air, value ->> 4 AS energy, value ->> 5 AS countedMs FROM json_each(?)`;
const PUT = `INSERT INTO quarterUsage ${ROWS} WHERE TRUE ON CONFLICT DO UPDATE SET
  powder = excluded.powder, air = excluded.air, energy = excluded.energy, countedMs = excluded.countedMs`;
const SUBTRACT = `UPDATE quarterUsage AS used SET
    powder = used.powder - part.powder, air = used.air - part.air,
    energy = used.energy - part.energy, countedMs = used.countedMs - part.countedMs
  FROM (${ROWS}) AS part
  WHERE (used.isDemo, used.quarter, used.runId) = (part.isDemo, part.quarter, part.runId)`;
const DROP_EMPTY =
  "DELETE FROM quarterUsage WHERE runId = ? AND max(powder, air, energy, countedMs) = 0";

const rowsOf = (runId: number, quarters: Quarters): number[][] =>
  [...quarters].map(([at, used]) => [
    at,
    runId,
    used.powder,
    used.air,
    used.energy,
    used.countedMs,
  ]);

export const putQuarters = (
  sql: SqlDriver,
  isDemo: number,
  runId: number,
  quarters: Quarters,
): Promise<void> => runOnList(sql, PUT, isDemo, rowsOf(runId, quarters));

export async function readQuarters(sql: SqlDriver, runId: number): Promise<Quarters> {
  const rows = await sql.rows<Tally & { quarter: number }>(
    "SELECT quarter, powder, air, energy, countedMs, 0 AS sprayingMs FROM quarterUsage WHERE runId = ?",
    [runId],
  );
  return new Map(rows.map(({ quarter, ...used }) => [quarter, used]));
}

/**
 * Roll-ups are kept per run, so a session's part of them is counted again from its samples. It is
 * estimated if they are gone, or if an earlier estimate has left too little in a quarter-hour.
 */
export async function subtractSessionUsage(
  sql: SqlDriver,
  isDemo: number,
  run: RunRecord,
  session: SessionRecord,
): Promise<void> {
  const span = spanOf(session);
  if (!span) return;
  const reader = createStreamReader((work) => work(sql), isDemo);
  // From its own first sample, so that each interval falls in the quarter-hour that it was booked to.
  const start = { startedAt: session.firstSampleAt ?? 0, streamAt: span.fromAt };
  const fold = await new SessionFold(start, session.flowFactor).addStored(reader, span);
  const held = await readQuarters(sql, run.id);
  const isExact = fold.totals(session).samples === session.samples && fitsIn(fold.quarters, held);
  const isOwn = (at: number): boolean =>
    at >= quarterOf(start.startedAt) && at <= quarterOf(session.lastSampleAt ?? 0);
  const part = isExact ? fold.quarters : spreadUsage(session.tally, held, isOwn);
  await runOnList(sql, SUBTRACT, isDemo, rowsOf(run.id, part));
  await sql.run(DROP_EMPTY, [run.id]);
}
