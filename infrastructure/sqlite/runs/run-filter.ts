import type { RunFilter } from "@/domain/history/history-filter";
import type { SqlValue } from "@/infrastructure/sqlite/connection/driver";

const WITH_GUN = "SELECT 1 FROM session WHERE runId = run.id AND serial = ?";
const REACHED_AT = `max(startedAt, (SELECT max(ifnull(lastSampleAt, 0)) FROM session WHERE runId = run.id))`;

/** Each filter's one condition, with a `?` for its value. One that admits few runs needs an index. */
const conditions = (end: string): Record<keyof RunFilter, string> => ({
  // Without `likely`, SQLite takes dates to be so narrow that it passes over the other indexes.
  fromMs: `likely(${end} >= ?)`,
  toMs: `likely(${end} < ?)`,
  serial: `EXISTS (${WITH_GUN})`,
  groupId: "groupId = ?",
  jobId: "jobId = ?",
  needsWeight: "needsWeight = ?",
  runIds: "+id IN (SELECT value FROM json_each(?))",
  recordedBy: `EXISTS (${WITH_GUN} AND samples > 0)`,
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
  for (const [name, condition] of Object.entries(conditions(open ? REACHED_AT : "endedAt"))) {
    const value = filter[name as keyof RunFilter] ?? false;
    if (value === false) continue;
    terms.push(condition);
    values.push(value === true ? 1 : typeof value === "object" ? JSON.stringify(value) : value);
  }
  return [terms.join(" AND "), values];
}
