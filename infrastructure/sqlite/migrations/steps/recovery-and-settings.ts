import { addColumns } from "@/infrastructure/sqlite/migrations/steps/add-columns";
import { REWRITE_FIGURES } from "@/infrastructure/sqlite/migrations/steps/stale-runs";

const SUM = "NUMERIC NOT NULL DEFAULT 0";

export const RECOVERY_AND_SETTINGS = `
  ${["run", "gunGroup", "powder"].map((table) => addColumns(table, "recoveryPct", "REAL")).join("")}
  ${addColumns("run", "settings", "TEXT NOT NULL DEFAULT ''")}
  ${addColumns(
    "run",
    `estimateKg doubtfulKg doubtfulOnPartsKg reclaimEstimated oversprayKg oversprayCost noReclaimKg
     credit areaCredit partsCredit passPct passSquares parts rejects filmKg targetKg idleShare
     costAtLeast`,
    SUM,
  )}
  ${addColumns("gunFigures", "sprayingMs lowFlowMs steadyKg steadyPctMs", SUM)}
  -- All that a period's trials add up, so that they need not read the wide rows.
  CREATE INDEX soundRunByEnd ON run (
    isDemo, endedAt, sound, jobId, jobName, settings,
    weighedKg, onPartsKg, passPct, passSquares, parts, rejects, filmKg, targetKg
  ) WHERE sound = 1;
  -- A period's jobs, and then each one's runs. The first's condition always holds, and the second
  -- begins with the key, so that SQLite takes neither for a query that has a better index.
  CREATE INDEX jobKeyByEnd ON run (isDemo, endedAt, currency || ifnull(jobId, '')) WHERE currency > '';
  CREATE INDEX runByJobKey ON run (
    currency || ifnull(jobId, ''), isDemo, endedAt,
    startedAt, powderKg, cost, costed, credit, incomplete, costAtLeast
  );
  ${REWRITE_FIGURES}
`;
