import { BlockWriter } from "@/domain/stream/block";
import { NO_CONDITION } from "@/domain/stream/stream";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { placeRun } from "@/infrastructure/sqlite/migrations/steps/place-run";
import { putBlocks } from "@/infrastructure/sqlite/stream/stream-writes";

const SAMPLES_A_PIECE = 30_000;
const PAGES_A_PIECE = 2000;

type Next = {
  id: number;
  runId: number | null;
  isDemo: number;
  serial: string;
  zeroMs: number | null;
  wallShiftMs: number;
  /** Its first sample is packed already, as the last of the session before. */
  sharedAt: number | null;
};

const NEXT = `
  SELECT first.id, run.id AS runId, isDemo, serial, zeroMs, session.startedAt - zeroMs AS wallShiftMs,
    (SELECT toAt FROM block
     WHERE block.isDemo = run.isDemo AND block.serial = session.serial AND fromAt <= session.fromAt
     ORDER BY fromAt DESC LIMIT 1) AS sharedAt
  FROM (SELECT sessionId AS id FROM sample LIMIT 1) AS first
  LEFT JOIN session ON session.id = first.id LEFT JOIN run ON run.id = runId`;

const SAMPLES = `
  SELECT json_group_array(json_array(offsetMs, voltage, current, powder, air, power)) AS list
  FROM (SELECT * FROM sample WHERE sessionId = ? ORDER BY offsetMs LIMIT ?)`;

const FINISH = `
  DROP TRIGGER samplesFollowSession;
  DROP TABLE sample;
  DROP TABLE mark;
  ALTER TABLE session DROP lastWallAt;`;

/** Moves up to `most` of a session's samples into blocks, and gives how many. */
async function packSome(sql: SqlDriver, session: Next, most: number): Promise<number> {
  const { id, isDemo, serial, zeroMs, wallShiftMs, sharedAt } = session;
  const [row] = await sql.rows<{ list: string }>(SAMPLES, [id, most]);
  const rows: [number, number, number, number, number, number][] = JSON.parse(row?.list ?? "[]");
  await sql.run("DELETE FROM sample WHERE sessionId = ? AND offsetMs <= ?", [
    id,
    rows[rows.length - 1]?.[0] ?? 0,
  ]);
  // Samples that damage has left without a session cannot be placed.
  if (zeroMs === null) return rows.length;
  const writer = new BlockWriter(serial);
  for (const [offsetMs, voltage, current, powder, air, power] of rows) {
    const at = zeroMs + offsetMs;
    if (at === sharedAt) continue;
    const measured = { voltage, current, powder, air, power };
    writer.add({ ...measured, at, offsetMs: at, wallShiftMs, condition: NO_CONDITION });
  }
  await putBlocks(sql, isDemo, writer.takeBlocks());
  return rows.length;
}

/** Each piece deletes the rows that it packs, so the blocks fill their pages and the file does not grow. */
export async function packSamples(sql: SqlDriver): Promise<number> {
  const nextSession = async (): Promise<Next | undefined> => (await sql.rows<Next>(NEXT, []))[0];
  for (let left = SAMPLES_A_PIECE; left > 0; ) {
    let session = await nextSession();
    if (session?.runId && session.zeroMs === null) {
      await placeRun(sql, session.runId);
      session = await nextSession();
    }
    if (!session) return sql.script(FINISH).then(() => 0);
    left -= await packSome(sql, session, left);
  }
  const [row] = await sql.rows<{ sessions: number | null }>(
    "SELECT (SELECT max(sessionId) FROM sample) - (SELECT min(sessionId) FROM sample) AS sessions",
    [],
  );
  return (row?.sessions ?? 0) + 1;
}

/** Gives back the room that packing has freed. */
export async function shrinkFile(sql: SqlDriver): Promise<number> {
  await sql.script(`PRAGMA incremental_vacuum(${PAGES_A_PIECE})`);
  const [row] = await sql.rows<{ pages: number }>(
    "SELECT freelist_count AS pages FROM pragma_freelist_count, pragma_auto_vacuum WHERE auto_vacuum = 2",
    [],
  );
  return row?.pages ?? 0;
}
