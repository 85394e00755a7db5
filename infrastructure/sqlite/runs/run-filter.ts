import type { RunFilter } from "@/domain/history/history-filter";
import { QUARTER_MS } from "@/domain/samples/tally";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";
import { holdsWords, searchWords } from "@/infrastructure/sqlite/runs/search-text";

const WITH_GUN = "SELECT 1 FROM session WHERE runId = run.id AND serial = ?";
const COATERS = "SELECT 1 FROM json_each(coaters) WHERE value";
const REACHED_AT = `max(startedAt, (SELECT max(ifnull(lastSampleAt, 0)) FROM session WHERE runId = run.id))`;

/** Each filter's one condition, with a `?` for its value. One that admits few runs needs an index. */
const conditions = (
  isDemo: number,
  end: string,
  wide: "+" | "",
): Record<keyof RunFilter, string> => ({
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
  sound: "sound = ?",
  search: holdsWords(isDemo, end !== REACHED_AT),
  customers: "customer IN (SELECT value FROM json_each(?))",
  orderNumber: "orderNumber = ?",
  colourChange: "colourChange = ?",
  racksOnly: "colourChange <> ?",
});

/** These admit few runs, so their index is the one to walk. */
export const isNarrow = ({ search, jobId }: RunFilter): boolean => Boolean(search || jobId);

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
  const all = conditions(isDemo, open ? REACHED_AT : "endedAt", isNarrow(filter) ? "+" : "");
  for (const [name, condition] of Object.entries(all)) {
    const value = asked[name as keyof RunFilter] ?? false;
    if (value === false) continue;
    terms.push(condition);
    values.push(value === true ? 1 : typeof value === "object" ? JSON.stringify(value) : value);
  }
  return [terms.join(" AND "), values];
}
