import type { TracePoint, TraceRequest } from "@/domain/ports/run-archive";
import { marksOf } from "@/domain/recording/marks";
import type { Mark } from "@/domain/runs/run";
import { withFactor, withoutBagged } from "@/domain/samples/correction";
import { SAMPLE_CHANNELS, type Sample } from "@/domain/samples/sample";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";
import { columnsOf, unpack } from "@/domain/stream/block";
import type { Block, GunSpan } from "@/domain/stream/stream";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import {
  createStreamReader,
  EVENTS_OF_SPAN,
  readBlocks,
  touches,
} from "@/infrastructure/sqlite/stream/stream-reader";

const PAGE_BLOCKS = 5;
const ALL = -1;
const SAMPLE_REACH_MS = 2 * INTERVAL_CAP_MS;

/** A session's span, with the offsets of its first and last sample. */
type Place = GunSpan & {
  isDemo: number;
  zeroMs: number;
  firstMs: number;
  lastMs: number;
  flowFactor: number;
  bagged: readonly GunSpan[];
};

async function placeOf(sql: SqlDriver, sessionId: number): Promise<Place | undefined> {
  const [place] = await sql.rows<Omit<Place, "bagged">>(
    `SELECT (SELECT isDemo FROM run WHERE run.id = runId) AS isDemo, serial, fromAt, toAt, zeroMs, flowFactor,
       firstSampleAt - startedAt AS firstMs, lastSampleAt - startedAt AS lastMs
     FROM session WHERE id = ? AND fromAt NOT NULL`,
    [sessionId],
  );
  if (!place) return undefined;
  const bagged = await createStreamReader((work) => work(sql), place.isDemo).bagged(place);
  return { ...place, bagged };
}

/** The blocks that touch a range of the session's offsets. */
function blocksOf(
  sql: SqlDriver,
  place: Place,
  from: number,
  to: number,
  limit: number,
): Promise<Block[]> {
  const offsets = { fromMs: place.zeroMs + from, toMs: place.zeroMs + to };
  return readBlocks(sql, place.isDemo, place, limit, offsets);
}

const samplesOf = (block: Block, { fromAt, toAt, zeroMs, flowFactor, bagged }: Place): Sample[] =>
  unpack(block)
    .filter(({ at }) => at >= fromAt && at <= toAt)
    .map((sample) => withFactor(withoutBagged(sample, bagged), flowFactor))
    .map(({ offsetMs, voltage, current, powder, air, power }) => ({
      offsetMs: offsetMs - zeroMs,
      voltage,
      current,
      powder,
      air,
      power,
    }));

/** One page of a session's samples, in order. */
export async function readSamples(
  sql: SqlDriver,
  sessionId: number,
  afterOffsetMs: number,
  limit: number,
): Promise<Sample[]> {
  const place = await placeOf(sql, sessionId);
  const samples: Sample[] = [];
  let fromMs = Math.max(0, afterOffsetMs + 1);
  while (place && fromMs <= place.lastMs && samples.length < limit) {
    const blocks = await blocksOf(sql, place, fromMs, place.lastMs, PAGE_BLOCKS);
    for (const block of blocks) {
      if (samples.length >= limit) break;
      samples.push(...samplesOf(block, place).filter(({ offsetMs }) => offsetMs >= fromMs));
    }
    fromMs = (blocks[PAGE_BLOCKS - 1]?.toMs ?? Infinity) - place.zeroMs + 1;
  }
  return samples.slice(0, limit);
}

export async function readSampleAt(
  sql: SqlDriver,
  sessionId: number,
  offsetMs: number,
): Promise<Sample | null> {
  const place = await placeOf(sql, sessionId);
  if (!place) return null;
  const block = (await blocksOf(sql, place, offsetMs - SAMPLE_REACH_MS, offsetMs, ALL)).pop();
  const samples = block ? samplesOf(block, place) : [];
  return samples.filter((sample) => sample.offsetMs <= offsetMs).pop() ?? null;
}

export async function readTrace(sql: SqlDriver, request: TraceRequest): Promise<TracePoint[]> {
  const place = await placeOf(sql, request.sessionId);
  if (!place) return [];
  const { column, scale } = SAMPLE_CHANNELS[request.measure];
  const [startMs, endMs] = [Math.ceil(request.fromMs), Math.floor(request.toMs)];
  const stepMs = Math.max(1, Math.ceil((endMs - startMs + 1) / request.points));
  const [fromMs, toMs] = [Math.max(startMs, place.firstMs), Math.min(endMs, place.lastMs)];
  const points: TracePoint[] = [];
  let point: TracePoint | undefined;
  let slotEndsMs = -Infinity;
  for (const block of await blocksOf(sql, place, fromMs, toMs, ALL)) {
    const unpacked = columnsOf(block);
    const gaps = unpacked("gap");
    const values = place.bagged.some(
      (span) => span.fromAt <= block.toAt && span.toAt > block.fromAt,
    )
      ? unpack(block).map((sample) => withoutBagged(sample, place.bagged)[column])
      : unpacked(column);
    let offsetMs = block.fromMs - place.zeroMs;
    for (let index = 0; index < block.readings; index += 1) {
      offsetMs += gaps[index] ?? 0;
      if (offsetMs < fromMs || offsetMs > toMs) continue;
      const value = values[index] ?? 0;
      if (!point || offsetMs >= slotEndsMs) {
        point = { fromMs: offsetMs, toMs: offsetMs, min: value, max: value };
        points.push(point);
        slotEndsMs = offsetMs - ((offsetMs - startMs) % stepMs) + stepMs;
      }
      point.toMs = offsetMs;
      if (value < point.min) point.min = value;
      else if (value > point.max) point.max = value;
    }
  }
  const factor = column === "powder" ? place.flowFactor : 1;
  const measured = (value: number): number => (value * factor) / scale;
  return points.map((one) => ({ ...one, min: measured(one.min), max: measured(one.max) }));
}

type MarksRow = Pick<Place, "fromAt" | "toAt" | "zeroMs" | "firstMs"> &
  Record<"events" | "blocks", string> & { id: number };

// One statement for all the sessions, since each statement is five calls into native code.
const MARKS = `
  WITH span AS MATERIALIZED (
    SELECT (SELECT isDemo FROM run WHERE run.id = runId) AS isDemo, id, serial, fromAt, toAt, zeroMs,
      firstSampleAt - startedAt AS firstMs
    FROM session WHERE id IN (SELECT value FROM json_each(?)) AND fromAt NOT NULL)
  SELECT id, fromAt, toAt, zeroMs, firstMs, (${EVENTS_OF_SPAN}) AS events, (
    SELECT json_group_array(json_object('fromMs', fromMs, 'toMs', toMs) ORDER BY block.fromAt)
    FROM block WHERE ${touches("block")}
  ) AS blocks FROM span`;

export async function readMarks(sql: SqlDriver, sessionIds: readonly number[]): Promise<Mark[][]> {
  const rows = await sql.rows<MarksRow>(MARKS, [JSON.stringify(sessionIds)]);
  return sessionIds.map((sessionId) => {
    const row = rows.find(({ id }) => id === sessionId);
    return row ? marksOf(row, row.firstMs, JSON.parse(row.events), JSON.parse(row.blocks)) : [];
  });
}
