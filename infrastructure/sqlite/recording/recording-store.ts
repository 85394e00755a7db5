import type {
  LeftOver,
  RecordingStore,
  RunWrite,
  StreamHead,
} from "@/domain/ports/recording-store";
import { Refusal } from "@/domain/refusal";
import type { RunRecord } from "@/domain/runs/run";
import { putBagTest } from "@/infrastructure/sqlite/bag-test/bag-tests";
import type { Database, WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { chargeColourChanges } from "@/infrastructure/sqlite/runs/jobs";
import { readOpenRuns, readRuns, writeRun } from "@/infrastructure/sqlite/runs/run-rows";
import { putQuarters, readQuarters } from "@/infrastructure/sqlite/samples/quarter-usage";
import { readHeld } from "@/infrastructure/sqlite/stream/held-powder";
import { createStreamReader } from "@/infrastructure/sqlite/stream/stream-reader";
import {
  changeHeld,
  putBlocks,
  putEvents,
  sweepBlocks,
} from "@/infrastructure/sqlite/stream/stream-writes";

export type IdSource = RecordingStore["nextId"];

/** No spell of unrecorded spraying is shown as longer than this after a restart. */
const LONGEST_SPELL_MS = 24 * 3_600_000;

/** Ids are handed out in memory so that Start need not wait for the disk; one source per database. */
export async function loadIdSource(database: Database): Promise<IdSource> {
  const rows = await database.read((sql) =>
    sql.rows<{ name: "run" | "session"; seq: number }>("SELECT name, seq FROM sqlite_sequence", []),
  );
  const last = { run: 0, session: 0 };
  for (const row of rows) last[row.name] = row.seq;
  return (kind) => ++last[kind];
}

// As JSONB, each row is parsed once for all its cells.
const UPDATE_TOTALS = `
  WITH totals AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
  UPDATE session SET
    lastSampleAt = value ->> 1, samples = value ->> 2, powder = value ->> 3, air = value ->> 4,
    energy = value ->> 5, countedMs = value ->> 6, sprayingMs = value ->> 7,
    lowFlowMs = value ->> 8, unknownGap = value ->> 9, toAt = value ->> 10
  FROM totals WHERE session.id = value ->> 0`;

function writeTotals(sql: SqlDriver, { sessions }: RunRecord): Promise<void> {
  const rows = sessions.map((session) => [
    session.id,
    session.lastSampleAt,
    session.samples,
    session.tally.powder,
    session.tally.air,
    session.tally.energy,
    session.tally.countedMs,
    session.tally.sprayingMs,
    session.lowFlowMs,
    session.unknownGap,
    session.span?.toAt,
  ]);
  return sql.run(UPDATE_TOTALS, [JSON.stringify(rows)]);
}

/** Its rack number follows from other runs. */
const ownText = (run: RunRecord | undefined): string => JSON.stringify({ ...run, rack: null });

async function putRun(sql: SqlDriver, isDemo: number, write: RunWrite): Promise<void> {
  await (write.totalsOnly ? writeTotals(sql, write.run) : writeRun(sql, isDemo, write.run));
  await putQuarters(sql, isDemo, write.run.id, write.quarters);
}

async function readHead(sql: SqlDriver, isDemo: number): Promise<StreamHead | null> {
  const query = "SELECT head FROM streamHead WHERE isDemo = ?";
  const [row] = await sql.rows<{ head: string }>(query, [isDemo]);
  if (row) return JSON.parse(row.head);
  // After an upgrade or a repair, the streams go on from their last readings, taken as wall-clock time.
  const last = "SELECT max(toAt) AS at FROM block WHERE isDemo = ?";
  const at = (await sql.rows<{ at: number | null }>(last, [isDemo]))[0]?.at;
  return at ? { clock: { at, wallAt: at }, tails: {}, runs: {} } : null;
}

const putHead = (sql: SqlDriver, isDemo: number, head: StreamHead): Promise<void> =>
  sql.run("INSERT OR REPLACE INTO streamHead VALUES (?, ?)", [isDemo, JSON.stringify(head)]);

export const loadLeftOver = ({ database, isDemo }: WorkspaceTables): Promise<LeftOver> =>
  database.read(async (sql) => {
    const head = await readHead(sql, isDemo);
    const toMs = head?.clock.wallAt ?? 0;
    const recently = { fromMs: toMs - LONGEST_SPELL_MS, toMs: toMs + LONGEST_SPELL_MS };
    const recentlyHeld = await readHeld(sql, isDemo, recently);
    return { head, openRuns: await readOpenRuns(sql, isDemo), recentlyHeld };
  });

export function createRecordingStore(
  { database, isDemo }: WorkspaceTables,
  nextId: IdSource,
): RecordingStore {
  const readRun = async (sql: SqlDriver, id: number): Promise<RunRecord | undefined> =>
    (await readRuns(sql, "WHERE id = ? AND isDemo = ?", [id, isDemo]))[0];

  return {
    nextId,
    reader: createStreamReader(database.read, isDemo),
    commit: ({ blocks, events, held, runs, head }) =>
      database.write(async (sql) => {
        await putBlocks(sql, isDemo, blocks);
        await putEvents(sql, isDemo, events);
        for (const change of held) await changeHeld(sql, isDemo, change);
        for (const run of runs) await putRun(sql, isDemo, run);
        if (head) await putHead(sql, isDemo, head);
      }),
    mend: ({ before, after, held, bagTest }) =>
      database.write(async (sql) => {
        for (const run of before) {
          const stored = await readRun(sql, run.id);
          if (ownText(stored) !== ownText(run)) throw new Refusal("changedMeanwhile");
          await sql.run("DELETE FROM run WHERE id = ?", [run.id]);
        }
        await changeHeld(sql, isDemo, held);
        if (bagTest) await putBagTest(sql, isDemo, bagTest);
        for (const write of after) await putRun(sql, isDemo, write);
        for (const run of before) await chargeColourChanges(sql, isDemo, run);
        const stored: RunRecord[] = [];
        for (const { run } of after) stored.push((await readRun(sql, run.id)) ?? run);
        return stored;
      }),
    loadRun: (runId) =>
      database.read(async (sql) => {
        const run = await readRun(sql, runId);
        return run ? { run, totalsOnly: false, quarters: await readQuarters(sql, runId) } : null;
      }),
    sweep: (spans) => database.write((sql) => sweepBlocks(sql, isDemo, spans)),
  };
}
