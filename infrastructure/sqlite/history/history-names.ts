import type { NamedRef } from "@/domain/catalogue/entries";
import type { RecordedNames } from "@/domain/ports/run-history";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";

// Each hops along an index from one id to the next: DISTINCT would read the whole history.
const GUNS = `
  WITH RECURSIVE gun (found) AS (
    SELECT min(serial) FROM session
    UNION ALL
    SELECT (SELECT min(serial) FROM session WHERE serial > found) FROM gun WHERE found NOT NULL
  )
  SELECT found AS id, gunName AS name FROM gun
  CROSS JOIN session ON session.id = (
    SELECT id FROM session WHERE serial = found ORDER BY runEndedAt DESC LIMIT 1
  )
  CROSS JOIN run ON run.id = runId WHERE isDemo = ?`;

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

export async function readRecordedNames(sql: SqlDriver, isDemo: number): Promise<RecordedNames> {
  return {
    guns: await sql.rows<NamedRef>(GUNS, [isDemo]),
    groups: await sql.rows<NamedRef>(GROUPS, [isDemo, isDemo, isDemo]),
  };
}
