import type { RunFilter } from "@/domain/history/history-filter";
import { QUARTER_MS } from "@/domain/samples/tally";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { HOLDS_WORDS, searchedRuns, searchWords } from "@/infrastructure/sqlite/runs/search-text";

const WITH_GUN = "SELECT 1 FROM session WHERE runId = run.id AND serial = ?";
const COATERS = "SELECT 1 FROM json_each(coaters) WHERE value";
const REACHED_AT = `max(startedAt, (SELECT max(ifnull(lastSampleAt, 0)) FROM session WHERE runId = run.id))`;

/** Each filter's one condition, with a `?` for its value. One that admits few runs needs an index. */
const conditions = (end: string, wide: "+" | ""): Record<keyof RunFilter, string> => ({
  // Without `likely`, SQLite takes dates to be so narrow that it passes over the other indexes.
  fromMs: `likely(${end} >= ?)`,
  toMs: `likely(${end} < ?)`,
  serial: `EXISTS (${WITH_GUN})`,
  groupId: `${wide}groupId = ?`,
  jobId: "jobId = ?",
  needsWeight: `${wide}needsWeight = ?`,
  noJob: "(jobId IS NULL) = ?",
  settings: "settings = ?",
  whole: "(settings > '' AND NOT incomplete) = ?",
  sharedBy: `shared AND EXISTS (${COATERS} IN (SELECT value FROM json_each(?)))`,
  weighedAlone: `NOT shared AND EXISTS (${COATERS} = ?)`,
  usedIn: `id IN (SELECT runId FROM (SELECT ? AS span) CROSS JOIN quarterUsage AS used
    ON used.isDemo IN (0, 1) AND quarter >= (span ->> 'fromMs') / ${QUARTER_MS}
    AND quarter < (span ->> 'toMs') / ${QUARTER_MS})`,
  recordedBy: `EXISTS (${WITH_GUN} AND samples > 0)`,
  runId: "id = ?",
  powderId: "ifnull(powderId, '') = ?",
  sound: `${wide}sound = ?`,
  search: HOLDS_WORDS,
  customers: "customer IN (SELECT value FROM json_each(?))",
  orderNumber: "orderNumber = ?",
  colourChange: "colourChange = ?",
  racksOnly: "colourChange <> ?",
});

/** The WHERE clause, and its values, for the open or the completed runs that a filter admits. */
export function whereRuns(
  isDemo: number,
  state: "open" | "completed",
  filter: RunFilter,
): [where: string, values: SqlValue[]] {
  const open = state === "open";
  const terms = [`WHERE isDemo = ? AND ${open ? "endedAt IS NULL" : "+endedAt NOT NULL"}`];
  const values: SqlValue[] = [isDemo];
  const asked = { ...filter, search: filter.search ? searchWords(filter.search) : null };
  // A job has few runs, so its index is the one to walk.
  const all = conditions(open ? REACHED_AT : "endedAt", filter.jobId ? "+" : "");
  for (const [name, condition] of Object.entries(all)) {
    const value = asked[name as keyof RunFilter] ?? false;
    if (value === false) continue;
    terms.push(condition);
    values.push(value === true ? 1 : typeof value === "object" ? JSON.stringify(value) : value);
  }
  return [terms.join(" AND "), values];
}

// A gun is no column of `run`, so its own rows are the index that leads to its runs.
const OF_GUN = `(SELECT isDemo, endedAt, runId AS id, powderKg AS gunKg, cost AS gunCost
  FROM gunFigures WHERE serial = ?)`;

/** The FROM and WHERE clauses, their values, and the ORDER BY under which a LIMIT reads least. */
type Admitted = [clauses: string, values: SqlValue[], newestFirst: string];

/** The completed runs that a filter admits, by way of the best index. */
export function admittedRuns(isDemo: number, { serial, ...filter }: RunFilter): Admitted {
  const { search, jobId } = filter;
  const searched = search && !jobId ? searchedRuns(isDemo, search, filter) : null;
  const [run, words] = searched ?? ["run", []];
  const rest = searched ? { ...filter, search: null } : filter;
  const [where, values] = whereRuns(isDemo, "completed", rest);
  const order = `ORDER BY ${searched ? "slice DESC," : ""} endedAt DESC, id DESC`;
  if (!serial) return [`FROM ${run} ${where}`, [...words, ...values], order];
  const tables = search || jobId ? `${run} CROSS JOIN ${OF_GUN}` : `${OF_GUN} CROSS JOIN run`;
  const clauses = `FROM ${tables} USING (isDemo, endedAt, id) ${where}`;
  return [clauses, [...words, serial, ...values], order];
}
