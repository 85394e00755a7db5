import type { WaitingRack } from "@/domain/jobs/weighing-queue";
import type { RackSource } from "@/domain/ports/rack-source";
import type { WorkspaceTables } from "@/infrastructure/sqlite/connection/database";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import type { SqlRow } from "@/infrastructure/sqlite/connection/upsert";
import { fields, plain, ref } from "@/infrastructure/sqlite/runs/columns";
import { readRuns } from "@/infrastructure/sqlite/runs/run-rows";

const TELLS = "isDemo = ? AND NOT (colourChange AND jobId IS NULL)";
const OF_GROUP = `SELECT id FROM run WHERE groupId = ? AND ${TELLS} ORDER BY streamAt DESC, id DESC`;
const OF_GUN = `SELECT runId FROM session CROSS JOIN run ON run.id = runId
  WHERE serial = ? AND fromAt NOT NULL AND ${TELLS} ORDER BY fromAt DESC, session.id DESC`;

const OF_JOB = `WHERE isDemo = ? AND jobId = ? AND NOT colourChange AND +endedAt NOT NULL
  ORDER BY streamAt DESC LIMIT 12`;

const RECENT_POWDERS = `
  SELECT powderId FROM (SELECT id, powderId FROM run WHERE +isDemo = ? ORDER BY id DESC LIMIT 300)
  WHERE powderId NOT NULL GROUP BY powderId ORDER BY max(id) DESC`;

const OF_LONE_GUN =
  "groupId IS NULL AND EXISTS (SELECT 1 FROM session WHERE runId = run.id AND +serial = ?)";

const awaitingWeightAt = (place: string): string => `
  SELECT * FROM (
    SELECT id, jobId, jobName, rack, startedAt, streamAt FROM run
    WHERE isDemo = ? AND ${place} AND endedAt >= ? AND +needsWeight ORDER BY endedAt DESC LIMIT 50
  ) ORDER BY streamAt`;

const WAITING = fields<WaitingRack>({ id: plain(), job: ref(), rack: plain(), startedAt: plain() });

export function createRackSource({ database, isDemo }: WorkspaceTables): RackSource {
  const rows = <Row = SqlRow>(query: string, ...values: SqlValue[]): Promise<Row[]> =>
    database.read((sql) => sql.rows<Row>(query, [isDemo, ...values]));

  return {
    async lastOf(place) {
      const [last, id] = "groupId" in place ? [OF_GROUP, place.groupId] : [OF_GUN, place.serial];
      const where = `WHERE id = (${last} LIMIT 1)`;
      return (await database.read((sql) => readRuns(sql, where, [id, isDemo])))[0] ?? null;
    },

    ofJob: (jobId) => database.read((sql) => readRuns(sql, OF_JOB, [isDemo, jobId])),

    async lastStartOf(jobId) {
      const query =
        "SELECT startedAt FROM run WHERE isDemo = ? AND jobId = ? ORDER BY streamAt DESC LIMIT 1";
      return (await rows<{ startedAt: number }>(query, jobId))[0]?.startedAt ?? null;
    },

    async numberOf(runId) {
      const query = "SELECT rack FROM run WHERE isDemo = ? AND id = ?";
      return (await rows<{ rack: number | null }>(query, runId))[0]?.rack ?? null;
    },

    recentPowders: async () => (await rows(RECENT_POWDERS)).map((row) => String(row.powderId)),

    async awaitingWeight(place, fromMs) {
      const [there, id] =
        "groupId" in place ? ["groupId = ?", place.groupId] : [OF_LONE_GUN, place.serial];
      return (await rows(awaitingWeightAt(there), id, fromMs)).map(WAITING.get);
    },
  };
}
