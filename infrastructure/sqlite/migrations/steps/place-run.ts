import type { StreamReader } from "@/domain/ports/stream-reader";
import { type SettingsChange, settingsHeld } from "@/domain/runs/settings-held";
import type { Sample } from "@/domain/samples/sample";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { replay } from "@/domain/stream/replay";
import type { GunEvent, GunSpan } from "@/domain/stream/stream";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { setpointsCell } from "@/infrastructure/sqlite/runs/run-columns";
import { createStreamReader } from "@/infrastructure/sqlite/stream/stream-reader";
import { putEvents } from "@/infrastructure/sqlite/stream/stream-writes";

/** With its first sample, and its span by the wall clock. */
type OldSession = GunSpan & Sample & { id: number; isDemo: number; total: number; ended: number };
type OldMark = { kind: string; offsetMs: number } & SettingsChange;

const SESSIONS = `
  SELECT session.id, isDemo, serial, session.powder AS total, session.endedAt NOT NULL AS ended,
    session.startedAt + offsetMs AS fromAt, session.startedAt + lastMs AS toAt,
    offsetMs, voltage, current, sample.powder, sample.air, power
  FROM (
    SELECT *, (SELECT min(offsetMs) FROM sample WHERE sessionId = id) AS firstMs,
      (SELECT max(offsetMs) FROM sample WHERE sessionId = id) AS lastMs
    FROM session WHERE runId = ?
  ) AS session
  JOIN run ON run.id = runId
  JOIN sample ON sessionId = session.id AND offsetMs = firstMs`;

const MEASURES = ["voltage", "current", "powder", "air", "power"] as const;

/** The end of the sessions that lie in the way of this one, or just before it. */
async function takenUntil(
  reader: StreamReader,
  { serial, fromAt, toAt }: GunSpan,
): Promise<number> {
  const around = { serial, fromAt: fromAt - INTERVAL_CAP_MS, toAt: toAt + INTERVAL_CAP_MS };
  const owners = (await reader.owned(around)).filter((owner) => owner.toAt >= around.fromAt);
  return Math.max(...owners.map((owner) => owner.toAt));
}

/** Next rack stored its sample twice. In a stream, the two sessions share it. */
async function firstPlace(
  reader: StreamReader,
  session: OldSession,
  lastAt: number,
): Promise<number> {
  let carried = false;
  if (session.offsetMs === 0 && Number.isFinite(lastAt)) {
    await replay(reader, { serial: session.serial, fromAt: lastAt, toAt: lastAt }, (last) => {
      carried = MEASURES.every((measure) => last[measure] === session[measure]);
    });
  }
  return carried ? lastAt : Math.max(session.fromAt, lastAt + 1);
}

async function placeSession(sql: SqlDriver, session: OldSession, fromAt: number): Promise<void> {
  const { id, serial, isDemo } = session;
  const zeroMs = fromAt - session.offsetMs;
  const rows = await sql.rows<{ detail: string }>(
    "SELECT detail FROM mark WHERE sessionId = ? AND json_valid(detail) ORDER BY rowid",
    [id],
  );
  const marks = rows.map((row): OldMark => JSON.parse(row.detail));
  const events = marks
    .filter((mark) => mark.kind !== "dropout")
    .map(({ powderSoFar: _, ...mark }) => {
      const at = zeroMs + mark.offsetMs;
      return { serial, event: { ...mark, at, offsetMs: at } as GunEvent };
    });
  await putEvents(sql, isDemo, events);
  const changes = marks.filter((mark) => mark.kind === "setpoints");
  const held = session.ended ? settingsHeld(changes, session.total) : null;
  await sql.run("UPDATE session SET fromAt = ?, toAt = ?, zeroMs = ?, setpoints = ? WHERE id = ?", [
    fromAt,
    fromAt + session.toAt - session.fromAt,
    zeroMs,
    setpointsCell(held && held !== "mixed" ? held.setpoints : null),
    id,
  ]);
  await sql.run("DELETE FROM mark WHERE sessionId = ?", [id]);
}

/**
 * Gives a run's sessions their spans in the guns' streams: at their wall-clock time, or after all
 * others where a clock that was set back has put two runs on top of each other.
 */
export async function placeRun(sql: SqlDriver, runId: number): Promise<void> {
  const sessions = await sql.rows<OldSession>(SESSIONS, [runId]);
  const reader = createStreamReader((work) => work(sql), sessions[0]?.isDemo ?? 0);
  const ends = await Promise.all(sessions.map((session) => takenUntil(reader, session)));
  if (sessions.every(({ fromAt }, index) => (ends[index] ?? 0) - fromAt <= INTERVAL_CAP_MS)) {
    for (const [index, session] of sessions.entries()) {
      await placeSession(sql, session, await firstPlace(reader, session, ends[index] ?? -Infinity));
    }
    return;
  }
  const [{ shiftMs = 0 } = {}] = await sql.rows<{ shiftMs: number }>(
    `SELECT (SELECT max(toAt) FROM session) + 1 - min(startedAt) AS shiftMs FROM session WHERE runId = ?`,
    [runId],
  );
  await sql.run("UPDATE run SET streamAt = startedAt + ? WHERE id = ?", [shiftMs, runId]);
  for (const session of sessions) await placeSession(sql, session, session.fromAt + shiftMs);
}
