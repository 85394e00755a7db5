import type { Span } from "@/core/span";
import type { HeldSource } from "@/domain/ports/held-source";
import type { HeldPiece } from "@/domain/ports/stream-reader";
import { QUARTER_MS } from "@/domain/samples/tally";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

const WITHIN = "FROM heldPowder WHERE isDemo = ? AND wallAt >= ? AND wallAt < ?";

export const readHeld = (sql: SqlDriver, isDemo: number, span: Span): Promise<HeldPiece[]> =>
  sql.rows(`SELECT serial, fromAt, toAt, wallAt, powder ${WITHIN} ORDER BY +fromAt`, [
    isDemo,
    span.fromMs,
    span.toMs,
  ]);

export const createHeldSource = ({ database, isDemo }: WorkspaceTables): HeldSource => ({
  pieces: (span) => database.read((sql) => readHeld(sql, isDemo, span)),
  quarters: ({ fromMs, toMs }, serials) =>
    database.read((sql) => {
      const guns = serials ? JSON.stringify(serials) : null;
      return sql.rows(
        `SELECT min(wallAt) AS wallAt, total(powder) AS powder ${WITHIN}
           AND (? IS NULL OR serial IN (SELECT value FROM json_each(?)))
         GROUP BY wallAt / ${QUARTER_MS}`,
        [isDemo, fromMs, toMs, guns, guns],
      );
    }),
});
