import type { TracePoint, TraceRequest } from "@/domain/ports/run-archive";
import { SAMPLE_CHANNELS, type Sample } from "@/domain/samples/sample";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

const SAMPLES_OF_SESSION =
  "SELECT offsetMs, voltage, current, powder, air, power FROM sample WHERE sessionId = ?";

/** One page of a session's samples, in order. */
export function readSamples(
  sql: SqlDriver,
  sessionId: number,
  afterOffsetMs: number,
  limit: number,
): Promise<Sample[]> {
  return sql.rows<Sample>(`${SAMPLES_OF_SESSION} AND offsetMs > ? ORDER BY offsetMs LIMIT ?`, [
    sessionId,
    afterOffsetMs,
    limit,
  ]);
}

export async function readSampleAt(
  sql: SqlDriver,
  sessionId: number,
  offsetMs: number,
): Promise<Sample | null> {
  const [sample] = await sql.rows<Sample>(
    `${SAMPLES_OF_SESSION} AND offsetMs <= ? ORDER BY offsetMs DESC LIMIT 1`,
    [sessionId, offsetMs],
  );
  return sample ?? null;
}

export async function readTrace(sql: SqlDriver, request: TraceRequest): Promise<TracePoint[]> {
  const { column, scale } = SAMPLE_CHANNELS[request.measure];
  const [fromMs, toMs] = [Math.ceil(request.fromMs), Math.floor(request.toMs)];
  const stepMs = Math.max(1, Math.ceil((toMs - fromMs + 1) / request.points));
  // A range of the key for each point: grouping by an expression would sort every sample first.
  const [row] = await sql.rows<{ slots: string }>(
    `WITH RECURSIVE slot (startMs) AS (
       SELECT ${fromMs} UNION ALL SELECT startMs + ${stepMs} FROM slot WHERE startMs + ${stepMs} <= ${toMs}
     )
     SELECT json_group_array(json((
       SELECT json_array(min(offsetMs), max(offsetMs), min(${column}), max(${column}))
       FROM sample
       WHERE sessionId = ? AND offsetMs BETWEEN startMs AND min(startMs + ${stepMs - 1}, ${toMs})
     ))) AS slots FROM slot`,
    [request.sessionId],
  );
  const slots: [number | null, number, number, number][] = JSON.parse(row?.slots ?? "[]");
  return slots.flatMap(([first, last, min, max]) =>
    first === null ? [] : { fromMs: first, toMs: last, min: min / scale, max: max / scale },
  );
}
