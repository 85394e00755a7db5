import type { NamedRef } from "@/domain/catalogue/entries";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

// Each hops along an index from one id to the next: DISTINCT would read the whole history.
const GUNS = `
  WITH RECURSIVE gun (found) AS (
    SELECT min(serial) FROM gunFigures WHERE isDemo = ?
    UNION ALL
    SELECT (SELECT min(serial) FROM gunFigures WHERE isDemo = ? AND serial > found)
    FROM gun WHERE found NOT NULL
  )
  SELECT serial AS id, gunName AS name FROM gun CROSS JOIN session ON serial = found AND runId = (
    SELECT runId FROM gunFigures WHERE isDemo = ? AND serial = found AND endedAt < ? ORDER BY endedAt DESC
  )`;

const GROUPS = `
  WITH RECURSIVE found (gunGroup) AS (
    SELECT min(groupId) FROM run WHERE isDemo = ? AND groupId NOT NULL
    UNION ALL
    SELECT (SELECT min(groupId) FROM run WHERE isDemo = ? AND groupId > gunGroup)
    FROM found WHERE gunGroup NOT NULL
  )
  SELECT gunGroup AS id, (
    SELECT groupName FROM run WHERE isDemo = ? AND groupId = gunGroup ORDER BY endedAt DESC LIMIT 1
  ) AS name FROM found WHERE gunGroup NOT NULL`;

/** The guns that ended a run before `toMs`, each under the name that it had in the last. */
export const readGunNames = (
  sql: SqlDriver,
  isDemo: number,
  toMs = Number.MAX_SAFE_INTEGER,
): Promise<NamedRef[]> => sql.rows(GUNS, [isDemo, isDemo, isDemo, toMs]);

export const readGroupNames = (sql: SqlDriver, isDemo: number): Promise<NamedRef[]> =>
  sql.rows(GROUPS, [isDemo, isDemo, isDemo]);
