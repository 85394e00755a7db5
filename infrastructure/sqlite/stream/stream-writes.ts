import type { HeldChange, RecordingWrite } from "@/domain/ports/recording-store";
import type { Block, GunSpan } from "@/domain/stream/stream";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { SPANS, touches } from "@/infrastructure/sqlite/stream/stream-reader";

// Rows travel as one JSON parameter: each bound value and each statement is a call into native code.
// The OFFSET has each row parsed once, without a temporary table. OR FAIL spares the statement's
// own journal, since a failure rolls the whole transaction back.
const PUT_BLOCKS = `
  WITH list AS (SELECT jsonb(value) AS value FROM json_each(?) LIMIT -1 OFFSET 0)
  INSERT OR FAIL INTO block
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
    value ->> 6, value ->> 7, unhex(value ->> 8), substr(unhex(?), value ->> 9, value ->> 10)
  FROM list WHERE TRUE
  ON CONFLICT DO UPDATE SET toAt = excluded.toAt, toMs = excluded.toMs,
    readings = excluded.readings, sprays = excluded.sprays,
    outline = excluded.outline, packed = excluded.packed`;
const PUT_EVENTS = `
  INSERT OR REPLACE INTO gunEvent
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value -> 4 FROM json_each(?)`;
const PUT_HELD = `
  INSERT OR REPLACE INTO heldPowder
  SELECT ?, value ->> 'serial', value ->> 'fromAt', value ->> 'toAt', value ->> 'wallAt', value ->> 'powder'
  FROM json_each(?)`;
const REMOVE_HELD = `${SPANS}
  DELETE FROM heldPowder WHERE (isDemo, serial, fromAt) IN (
    SELECT heldPowder.isDemo, heldPowder.serial, heldPowder.fromAt FROM span CROSS JOIN heldPowder
    WHERE ${touches("heldPowder")} AND heldPowder.fromAt < span.toAt AND heldPowder.toAt > span.fromAt)`;
const SWEEP = `${SPANS}
  DELETE FROM block WHERE rowid IN (
    SELECT span.id FROM (
      SELECT block.rowid AS id, block.isDemo, block.serial, block.fromAt, block.toAt
      FROM span CROSS JOIN block WHERE ${touches("block")}
    ) AS span
    WHERE NOT EXISTS (SELECT 1 FROM session WHERE ${touches("session")})
      AND NOT EXISTS (SELECT 1 FROM heldPowder WHERE ${touches("heldPowder")}))`;

/** Runs a statement whose parameters are `isDemo` and a JSON list, unless the list is empty. */
export async function runOnList(
  sql: SqlDriver,
  statement: string,
  isDemo: number,
  list: readonly unknown[],
): Promise<void> {
  if (list.length > 0) await sql.run(statement, [isDemo, JSON.stringify(list)]);
}

/** The packed readings are most of a write. They travel beside the JSON, so nothing parses them. */
export async function putBlocks(
  sql: SqlDriver,
  isDemo: number,
  blocks: readonly Block[],
): Promise<void> {
  if (blocks.length === 0) return;
  let digits = "";
  const rows = blocks.map((block) => {
    const firstByte = digits.length / 2 + 1;
    digits += block.packed;
    return [
      block.serial,
      block.fromAt,
      block.toAt,
      block.fromMs,
      block.toMs,
      block.wallShiftMs,
      block.readings,
      block.sprays,
      block.outline,
      firstByte,
      block.packed.length / 2,
    ];
  });
  await sql.run(PUT_BLOCKS, [JSON.stringify(rows), isDemo, digits]);
}

export function putEvents(
  sql: SqlDriver,
  isDemo: number,
  events: RecordingWrite["events"],
): Promise<void> {
  const rows = events.map(({ serial, event: { kind, at, offsetMs, ...detail } }) => [
    serial,
    kind,
    at,
    offsetMs,
    detail,
  ]);
  return runOnList(sql, PUT_EVENTS, isDemo, rows);
}

export async function changeHeld(
  sql: SqlDriver,
  isDemo: number,
  change: HeldChange,
): Promise<void> {
  await runOnList(sql, REMOVE_HELD, isDemo, change.remove);
  await runOnList(sql, PUT_HELD, isDemo, change.add);
}

/** Drops the blocks that touch the spans and hold nothing of a session or of unassigned powder. */
export const sweepBlocks = (
  sql: SqlDriver,
  isDemo: number,
  spans: readonly GunSpan[],
): Promise<void> => runOnList(sql, SWEEP, isDemo, spans);
