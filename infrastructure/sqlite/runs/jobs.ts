import { JOB_FIGURES, LEARNT } from "@/domain/jobs/job";
import type { RunRecord } from "@/domain/runs/run";
import type { SqlDriver } from "@/infrastructure/sqlite/connection/driver";
import { renameRuns } from "@/infrastructure/sqlite/runs/search-text";

export const nextTurn = (isDemo: number): string =>
  `(SELECT ifnull(max(turn), 0) + 1 FROM job WHERE isDemo = ${isDemo})`;

const withSource = (name: string): string[] => [name, `${name}From`];

const learn = (name: string): string[] =>
  withSource(name).map(
    (column) =>
      `${column} = iif(${name} IS NULL OR ${name}From = excluded.${name}From, excluded.${column}, ${column})`,
  );

/** Makes the run's job if it is new, and gives a job what it lacks and the rack has. */
export async function noteJob(sql: SqlDriver, isDemo: number, run: RunRecord): Promise<void> {
  if (!run.job) return;
  const given = { ...run.weighIn, powderId: run.powder?.id ?? null };
  await sql.run(
    `INSERT INTO job (isDemo, id, name, customer, orderNumber, turn, ${LEARNT.flatMap(withSource)})
     VALUES (?, ?, ?, ?, ?, ${nextTurn(isDemo)}, ${LEARNT.map(() => "?, ?")})
     ON CONFLICT DO UPDATE SET turn = excluded.turn, ${LEARNT.flatMap(learn)}`,
    [
      ...[isDemo, run.job.id, run.job.name, run.customer, run.orderNumber],
      ...LEARNT.flatMap((name) => [run.colourChange ? null : given[name], run.id]),
    ],
  );
}

/** A figure that a job took from one rack is corrected on any of its racks. Call it before the write. */
export async function noteRetyped(
  sql: SqlDriver,
  isDemo: number,
  before: RunRecord,
  run: RunRecord,
): Promise<void> {
  if (!run.job || run.job.id !== before.job?.id || before.colourChange) return;
  for (const figure of JOB_FIGURES) {
    if ([null, before.weighIn[figure]].includes(run.weighIn[figure])) continue;
    const learnt = `isDemo = ? AND id = ? AND ${figure}From NOT NULL`;
    await sql.run(`UPDATE job SET ${figure}From = ? WHERE ${learnt}`, [run.id, isDemo, run.job.id]);
  }
}

/** The nearest rack of any of some guns, found from each gun's own sessions. */
const nearestRack = (side: "<" | ">", order: "DESC" | "ASC", columns: string): string => `
  SELECT ${columns} FROM json_each(?) AS gun CROSS JOIN run AS rack ON rack.id = (
    SELECT runId FROM session CROSS JOIN run AS other ON other.id = runId
    WHERE serial = gun.value AND fromAt ${side} ? AND other.streamAt ${side} ?
      AND other.isDemo = ? AND NOT other.colourChange
    ORDER BY fromAt ${order} LIMIT 1)
  ORDER BY rack.streamAt ${order} LIMIT 1`;

const CHARGED = "jobId, jobName, customer, orderNumber";

const CHARGE = `
  UPDATE run SET (${CHARGED}) = (SELECT ${CHARGED} FROM run AS payer WHERE payer.id = payerId)
  FROM (SELECT ifnull(
    (SELECT id FROM run WHERE id = ? AND streamAt = ? AND NOT colourChange),
    (${nearestRack(">", "ASC", "rack.id")})) AS payerId)
  WHERE payerId NOT NULL AND chargedToNext AND isDemo = ? AND streamAt <= ?
    AND streamAt > ifnull((${nearestRack("<", "DESC", "rack.streamAt")}), -1e18)
    AND EXISTS (SELECT 1 FROM session WHERE runId = run.id AND +serial IN (SELECT value FROM json_each(?)))`;

/** Gives the colour changes up to this run, which was just written or deleted, to the rack that follows them. */
export async function chargeColourChanges(
  sql: SqlDriver,
  isDemo: number,
  run: RunRecord,
): Promise<void> {
  const serials = JSON.stringify(run.sessions.map(({ gun }) => gun.id));
  const place = [serials, run.streamAt, run.streamAt, isDemo];
  await renameRuns(sql, CHARGE, [
    run.id,
    run.streamAt,
    ...place,
    isDemo,
    run.streamAt,
    ...place,
    serials,
  ]);
}
