import type { BagTest } from "@/domain/bag-test/bag-test";
import type { GunSpan } from "@/domain/stream/stream";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { upsert } from "@/infrastructure/sqlite/connection/upsert";

const ALL = `SELECT serial, testedAt, coalesce(keptAt, 0) AS keptAt, reportedKg, bagKg, gsPerPct
  FROM bagTest LEFT JOIN bagSpan USING (isDemo, serial, turn, testedAt)
  WHERE isDemo = ? ORDER BY serial, turn`;

export const loadBagTests = ({ database, isDemo }: WorkspaceTables): Promise<readonly BagTest[]> =>
  database.read((sql) => sql.rows<BagTest>(ALL, [isDemo]));

export async function putBagTest(
  sql: SqlDriver,
  isDemo: number,
  { test, span }: { test: BagTest; span: GunSpan },
): Promise<void> {
  const { keptAt, ...result } = test;
  const [{ turn = 0 } = {}] = await sql.rows<{ turn: number }>(
    "SELECT coalesce(max(turn), 0) + 1 AS turn FROM bagTest WHERE isDemo = ? AND serial = ?",
    [isDemo, test.serial],
  );
  await upsert(sql, "bagTest", [{ isDemo, turn, ...result }]);
  await upsert(sql, "bagSpan", [{ isDemo, turn, testedAt: test.testedAt, keptAt, ...span }]);
}

const DELETE = "DELETE FROM bagTest WHERE isDemo = ? AND serial = ? AND testedAt = ? AND bagKg = ?";

/** Its span stays: that powder went into a bag, whatever the bag weighed. */
export async function deleteBagTest(
  { database, isDemo }: WorkspaceTables,
  { serial, testedAt, bagKg }: BagTest,
): Promise<void> {
  await database.write((sql) => sql.run(DELETE, [isDemo, serial, testedAt, bagKg]));
}
