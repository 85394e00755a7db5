import type { Countable, Uncounted } from "@/domain/backup/backups";

export type TableRule = {
  /** A set-up backup holds the first kind alone, so none of them may refer to the second. */
  part: "setup" | "history";
  /** What a restore's question and a repair's report call its rows. */
  told?: { count?: Countable; some?: Uncounted };
  /** Columns that name a row of another table without a foreign key, and that table. */
  follows?: Record<string, string>;
  /** For rows that follow from others: what a repair runs on `copy` to have them made again. */
  rebuild?: string;
  /** SQLite does not check these, so a repair does. */
  json?: readonly string[];
};

const REWRITE_RUNS = "INSERT OR IGNORE INTO copy.staleRun SELECT id FROM copy.run;";
const REINDEX_RUNS = `DELETE FROM copy.runText; DELETE FROM copy.textTail;
  UPDATE copy.run SET searchText = ''; ${REWRITE_RUNS}`;
const JOBS_FROM_RUNS = `INSERT OR IGNORE INTO copy.job (isDemo, id, name, customer, orderNumber, turn)
  SELECT 0, jobId, jobName, customer, orderNumber, max(id) FROM copy.run
  WHERE jobId NOT NULL GROUP BY jobId; ${REWRITE_RUNS}`;

/**
 * Every table, each after those that it follows. A row is real if its `isDemo` is 0, and the rows
 * that it follows, by `follows` or by ON DELETE CASCADE, are real. Each table needs one or the other.
 */
export const TABLES: Record<string, TableRule> = {
  setting: { part: "setup", told: { some: "settings" }, json: ["value"] },
  gun: { part: "setup", told: { count: "guns" } },
  gunGroup: { part: "setup", told: { count: "groups" }, json: ["serials"] },
  recipe: { part: "setup", told: { count: "recipes" } },
  boothSetup: { part: "setup", told: { count: "setups" }, json: ["setpoints"] },
  powder: { part: "setup", told: { count: "powders" } },
  bagTest: { part: "setup", told: { some: "bagTests" } },
  job: { part: "setup", told: { count: "jobs", some: "jobDetails" }, rebuild: JOBS_FROM_RUNS },
  run: { part: "history", told: { count: "runs" }, json: ["weighIn", "coaters"] },
  session: { part: "history" },
  staleRun: { part: "history", follows: { id: "run" } },
  gunFigures: { part: "history", rebuild: REWRITE_RUNS },
  runText: { part: "history", rebuild: REINDEX_RUNS },
  textSlice: { part: "history", rebuild: REINDEX_RUNS },
  textTail: { part: "history", rebuild: REINDEX_RUNS },
  quarterUsage: { part: "history", told: { some: "charts" } },
  block: { part: "history", told: { some: "samples" } },
  gunEvent: { part: "history", told: { some: "marks" }, json: ["detail"] },
  heldPowder: { part: "history", told: { some: "unassigned" } },
  bagSpan: { part: "history", told: { some: "bagTests" } },
  streamHead: { part: "history", told: { some: "samples" }, json: ["head"] },
};

/** A file that damage kept from being upgraded is repaired in its own format, which may have these. */
export const RETIRED_TABLES: Record<string, TableRule> = {
  device: { part: "setup", told: { count: "guns" } },
  mark: { part: "history", told: { some: "marks" }, json: ["detail"] },
  sample: { part: "history", told: { some: "samples" }, follows: { sessionId: "session" } },
};
