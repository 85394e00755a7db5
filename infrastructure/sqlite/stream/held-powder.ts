import type { Span } from "@/core/span";
import type { HeldSource } from "@/domain/ports/held-source";
import type { HeldPiece } from "@/domain/ports/stream-reader";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

const WITHIN = "FROM heldPowder WHERE isDemo = ? AND wallAt >= ? AND wallAt < ?";

export const readHeld = (sql: SqlDriver, isDemo: number, span: Span): Promise<HeldPiece[]> =>
  sql.rows(`SELECT serial, fromAt, toAt, wallAt, powder ${WITHIN} ORDER BY +fromAt`, [
    isDemo,
    span.fromMs,
    span.toMs,
  ]);

export function createHeldSource({ database, isDemo }: WorkspaceTables): HeldSource {
  async function read(
    figure: string,
    span: Span,
    serials?: readonly string[],
  ): Promise<number | null> {
    const guns = serials ? JSON.stringify(serials) : null;
    const [row] = await database.read((sql) =>
      sql.rows<{ figure: number | null }>(
        `SELECT ${figure} AS figure ${WITHIN}
           AND (? IS NULL OR serial IN (SELECT value FROM json_each(?)))`,
        [isDemo, span.fromMs, span.toMs, guns, guns],
      ),
    );
    return row?.figure ?? null;
  }
  return {
    pieces: (span) => database.read((sql) => readHeld(sql, isDemo, span)),
    powder: async (span, serials) => (await read("sum(powder)", span, serials)) ?? 0,
    lastAt: (span, serials) => read("max(wallAt)", span, serials),
  };
}
