import type { HeldPiece, OwnedSpan, StreamReader } from "@/domain/ports/stream-reader";
import type { Block, BlockHead, GunEvent, GunSpan } from "@/domain/stream/stream";
import type { Database } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

const HEAD = "serial, fromAt, toAt, fromMs, toMs, wallShiftMs, readings, sprays";
const EVENT_KINDS: readonly GunEvent["kind"][] = ["setpoints", "flow", "resume", "unknownGap"];

type SpanTable = "block" | "heldPowder" | "session";

/**
 * The rows that begin within `span`, and the last that begins before it, by a range of the index.
 * A gun's rows do not overlap, so no other can touch it. `span` names a row with a `GunSpan`'s columns.
 */
function near(table: SpanTable): string {
  const ofGun = (row: string): string =>
    `${row}.serial = span.serial ${table === "session" ? "" : `AND ${row}.isDemo = span.isDemo`}`;
  return `${ofGun(table)} AND ${table}.fromAt <= span.toAt AND ${table}.fromAt >= coalesce((
    SELECT max(earlier.fromAt) FROM ${table} AS earlier
    WHERE ${ofGun("earlier")} AND earlier.fromAt < span.fromAt), span.fromAt)`;
}

export const touches = (table: SpanTable): string =>
  `${near(table)} AND ${table}.toAt >= span.fromAt`;

/** Makes `span` of two parameters: `isDemo`, and a JSON list of spans. */
export const SPANS = `WITH span AS MATERIALIZED (
  SELECT ? AS isDemo, value ->> 'serial' AS serial, value ->> 'fromAt' AS fromAt, value ->> 'toAt' AS toAt
  FROM json_each(?))`;

const select = (table: SpanTable, columns: string): string =>
  `${SPANS} SELECT ${columns.replace(/\w+/g, `${table}.$&`)}
   FROM span CROSS JOIN ${table} WHERE ${touches(table)} ORDER BY ${table}.fromAt`;

const OWNED = `${SPANS}
  SELECT session.serial, session.fromAt, session.toAt, runId, session.endedAt IS NULL AS open
  FROM span CROSS JOIN session
  WHERE ${near("session")} AND (session.toAt >= span.fromAt OR session.endedAt IS NULL)
  ORDER BY session.fromAt, session.toAt`;

export const BAG_TOUCHES = `bag.isDemo = span.isDemo AND bag.serial = span.serial
  AND bag.fromAt <= span.toAt AND bag.toAt >= span.fromAt`;

const BAGGED = `${SPANS}
  SELECT bag.serial, bag.fromAt, bag.toAt FROM span CROSS JOIN bagSpan AS bag WHERE ${BAG_TOUCHES}`;

/** A JSON list of the events within `span`, and of each kind the last one before it. */
export const EVENTS_OF_SPAN = `
  SELECT json_group_array(json_set(detail, '$.kind', kind, '$.at', at, '$.offsetMs', offsetMs)
    ORDER BY at, kinds.key)
  FROM json_each('${JSON.stringify(EVENT_KINDS)}') AS kinds CROSS JOIN gunEvent AS event
  WHERE event.isDemo = span.isDemo AND event.serial = span.serial AND kind = kinds.value
    AND at <= span.toAt AND at >= coalesce((
      SELECT max(at) FROM gunEvent AS earlier
      WHERE earlier.isDemo = span.isDemo AND earlier.serial = span.serial
        AND earlier.kind = kinds.value AND earlier.at <= span.fromAt), 0)`;

const EVENTS = `${SPANS} SELECT (${EVENTS_OF_SPAN}) AS events FROM span`;

const withFlags = <Head extends BlockHead>(rows: Head[]): Head[] =>
  rows.map((row) => ({ ...row, sprays: Boolean(row.sprays) }));

/** `read` is the database's, or runs its work within a transaction that is under way. */
export function createStreamReader(read: Database["read"], isDemo: number): StreamReader {
  const rowsIn = <Row>(query: string, span: GunSpan): Promise<Row[]> =>
    read((sql) => sql.rows<Row>(query, [isDemo, JSON.stringify([span])]));
  return {
    heads: (span) => rowsIn<BlockHead>(select("block", HEAD), span).then(withFlags),
    blocks: (span, limit) => read((sql) => readBlocks(sql, isDemo, span, limit)),
    held: (span) =>
      rowsIn<HeldPiece>(select("heldPowder", "serial, fromAt, toAt, wallAt, powder"), span),
    bagged: (span) => rowsIn<GunSpan>(BAGGED, span),
    async owned(span) {
      const rows = await rowsIn<OwnedSpan>(OWNED, span);
      return rows.map((row) => ({ ...row, open: Boolean(row.open) }));
    },
    async events(span) {
      const rows = await rowsIn<{ events: string }>(EVENTS, span);
      return rows.flatMap(({ events }) => JSON.parse(events));
    },
  };
}

/** `offsets` narrows them to those that touch a range of the gun's own offsets. */
export async function readBlocks(
  sql: SqlDriver,
  isDemo: number,
  { serial, fromAt, toAt }: GunSpan,
  limit: number,
  offsets = { fromMs: -Number.MAX_SAFE_INTEGER, toMs: Number.MAX_SAFE_INTEGER },
): Promise<Block[]> {
  // Plain parameters let the index give the order, so that a page reads no more than its own blocks.
  const rows = await sql.rows<Block>(
    `SELECT ${HEAD}, hex(outline) AS outline, hex(packed) AS packed FROM block
     WHERE isDemo = ? AND serial = ? AND fromAt <= ? AND toAt >= ? AND toMs >= ? AND fromMs <= ?
       AND fromAt >= coalesce((
         SELECT max(fromAt) FROM block WHERE isDemo = ? AND serial = ? AND fromAt <= ?), ?)
     ORDER BY fromAt LIMIT ?`,
    [
      isDemo,
      serial,
      toAt,
      fromAt,
      offsets.fromMs,
      offsets.toMs,
      isDemo,
      serial,
      fromAt,
      fromAt,
      limit,
    ],
  );
  return withFlags(rows);
}
