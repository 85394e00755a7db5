import { nameKey } from "@/domain/input/text-rule";
import { reunitePowders } from "@/infrastructure/sqlite/catalogues/former-powders";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { addColumns } from "@/infrastructure/sqlite/migrations/steps/add-columns";
import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";

const NAMES_A_PIECE = 100;

export const JOB_TABLES = `
  CREATE TABLE job (
    isDemo INTEGER NOT NULL, id TEXT NOT NULL, name TEXT NOT NULL,
    customer TEXT NOT NULL DEFAULT '', orderNumber TEXT NOT NULL DEFAULT '',
    powderId TEXT, areaM2 REAL, targetFilmUm REAL,
    powderIdFrom INTEGER, areaM2From INTEGER, targetFilmUmFrom INTEGER,
    turn INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (isDemo, id)
  );
  CREATE INDEX jobByTurn ON job (isDemo, turn);
  CREATE INDEX runByPowderName ON run (isDemo, powderId, powderName) WHERE powderId NOT NULL;
  ${addColumns("run", "jobId jobName", "TEXT")}
  ${addColumns("run", "rack", "INTEGER")}
  ${addColumns("run", "customer orderNumber lot operator", "TEXT NOT NULL DEFAULT ''")}
  ${addColumns(
    "run",
    `colourChange chargedToNext colourChangeMs colourChangeKg colourChangeCost
     goodParts costedParts partsCost partsAtLeast`,
    "NUMERIC NOT NULL DEFAULT 0",
  )}
`;

/** Spellings of one name become one job, under the spelling that was used last. */
export async function gatherJobs(sql: SqlDriver): Promise<number> {
  const spellings = await sql.rows<{ isDemo: number; job: string; last: number }>(
    "SELECT isDemo, job, max(id) AS last FROM run WHERE job > '' GROUP BY isDemo, job",
    [],
  );
  for (const { isDemo, job, last } of spellings.splice(0, NAMES_A_PIECE)) {
    const id = nameKey(job) || null;
    const own = "UPDATE run SET job = '', jobId = ? WHERE isDemo = ? AND job = ?";
    await sql.run(own, [id, isDemo, job]);
    if (id === null) continue;
    await sql.run(
      `INSERT INTO job (isDemo, id, name, turn) VALUES (?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET name = excluded.name, turn = excluded.turn WHERE excluded.turn > turn`,
      [isDemo, id, job, last],
    );
  }
  if (spellings.length === 0) for (const isDemo of [0, 1]) await reunitePowders(sql, isDemo);
  return spellings.length;
}

const OWN_RUNS = "FROM run WHERE run.isDemo = job.isDemo AND jobId = job.id";

const lastGiven = (figure: string): string => `(${figure}, ${figure}From) = (
  SELECT iif(json_valid(weighIn), weighIn ->> '${figure}', NULL) AS given, run.id ${OWN_RUNS}
    AND given NOT NULL ORDER BY streamAt DESC)`;

const racksOf = (row: string, side: "<" | ">"): string =>
  `isDemo = ${row}.isDemo AND jobId = ${row}.jobId AND NOT colourChange
   AND (streamAt, id) ${side} (${row}.streamAt, ${row}.id)`;

const LEAVE = `UPDATE run SET rack = rack - 1 WHERE NOT old.colourChange AND ${racksOf("old", ">")};`;

const ENTER = `
  UPDATE run SET rack = rack + 1 WHERE NOT new.colourChange AND ${racksOf("new", ">")};
  UPDATE run SET rack = iif(new.jobId IS NULL OR new.colourChange, NULL, 1 + ifnull(
    (SELECT rack FROM run WHERE ${racksOf("new", "<")} ORDER BY streamAt DESC, id DESC), 0))
  WHERE id = new.id;`;

const unlearn = (figure: string): string => `
  UPDATE job SET ${figure} = NULL, ${figure}From = NULL,
    turn = (SELECT max(turn) + 1 FROM job WHERE isDemo = old.isDemo)
  WHERE isDemo = old.isDemo AND id = old.jobId AND ${figure}From = old.id AND old.jobId IS NOT new.jobId;`;

// Triggers number the racks, since runs are added, moved and deleted in many places.
export const NUMBERED_RACKS = `
  DROP INDEX runByJob;
  ALTER TABLE run DROP job;
  CREATE INDEX runByJob ON run (isDemo, jobId, endedAt) WHERE jobId NOT NULL;
  CREATE INDEX runInJobOrder ON run (isDemo, jobId, streamAt) WHERE jobId NOT NULL;
  CREATE INDEX runInGroupOrder ON run (isDemo, groupId, streamAt) WHERE groupId NOT NULL;
  CREATE INDEX runChargedToNext ON run (isDemo, streamAt) WHERE chargedToNext;
  CREATE INDEX colourChangeByEnd ON run (isDemo, endedAt) WHERE colourChange = 1;

  UPDATE run SET jobName = name, rack = place FROM (
    SELECT run.id AS runId, name,
      row_number() OVER (PARTITION BY run.isDemo, jobId ORDER BY streamAt, run.id) AS place
    FROM run JOIN job ON job.isDemo = run.isDemo AND job.id = jobId
  ) WHERE id = runId;
  UPDATE job SET ${lastGiven("areaM2")}, ${lastGiven("targetFilmUm")},
    powderId = (SELECT run.powderId ${OWN_RUNS} AND run.powderId NOT NULL ORDER BY streamAt DESC);

  CREATE TRIGGER rackAdded AFTER INSERT ON run BEGIN ${ENTER} END;
  CREATE TRIGGER rackDeleted AFTER DELETE ON run BEGIN ${LEAVE} END;
  CREATE TRIGGER rackMoved AFTER UPDATE OF jobId, colourChange, streamAt ON run
  WHEN (old.jobId, old.colourChange, old.streamAt) IS NOT (new.jobId, new.colourChange, new.streamAt)
  BEGIN ${LEAVE} ${ENTER} ${["powderId", "areaM2", "targetFilmUm"].map(unlearn).join("")} END;
  ${REWRITE_FIGURES}
`;
