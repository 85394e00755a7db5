import type { JobList } from "@/domain/jobs/job";
import type { RunRecord } from "@/domain/runs/run";

/** What the operator may say about a run before it starts. `job` is a name, known or new. */
export type RackPlan = Pick<RunRecord, "lot" | "operator" | "colourChange" | "chargedToNext"> & {
  job: string;
  powderId: string | null;
  beforeKg: number | null;
  /** Only in a correction. A new run takes its job's. */
  orderNumber?: string;
};

type Names = Pick<JobList, "named">;

export const BLANK_PLAN: RackPlan = {
  job: "",
  powderId: null,
  lot: "",
  operator: "",
  colourChange: false,
  chargedToNext: false,
  beforeKg: null,
};

export function planOf(run: RunRecord): RackPlan {
  const { lot, operator, colourChange, chargedToNext } = run;
  const named = { job: run.job?.name ?? "", powderId: run.powder?.id ?? null };
  return { ...BLANK_PLAN, ...named, lot, operator, colourChange, chargedToNext };
}

/**
 * Another job brings its powder, except to a colour change, which clears out the former one.
 * A lot goes with its powder.
 */
export function changePlan(plan: RackPlan, changes: Partial<RackPlan>, jobs: Names): RackPlan {
  const given = Object.entries(changes).filter(([name, to]) => name in plan && to !== undefined);
  const next: RackPlan = { ...plan, ...Object.fromEntries(given) };
  const job = next.colourChange ? undefined : jobs.named(next.job);
  const arrives = job && (plan.colourChange || job !== jobs.named(plan.job));
  const powderId = arrives && changes.powderId === undefined ? job.powderId : next.powderId;
  return {
    ...next,
    powderId,
    lot: changes.lot ?? (powderId === plan.powderId ? plan.lot : ""),
    chargedToNext: next.colourChange && next.chargedToNext,
  };
}

/** A corrected run keeps its order within its job, and takes another job's. */
export function orderUnder(plan: RackPlan, jobName: string, jobs: Names): string {
  const job = jobs.named(jobName);
  return (job === jobs.named(plan.job) ? plan.orderNumber : job?.orderNumber) ?? "";
}

/** What carries over to the next rack: neither the weight before coating, nor a powder that was cleared out. */
export function planAfter(run: RunRecord | null | undefined, jobs: Names): RackPlan {
  if (!run) return BLANK_PLAN;
  const cleared = run.colourChange && { powderId: null, lot: "" };
  return changePlan({ ...planOf(run), ...cleared }, { colourChange: false }, jobs);
}

/** It clears out the last run's powder. It has a job from the start only if another one is planned. */
export function colourChangeBetween(last: RunRecord | null, next: RackPlan, jobs: Names): RackPlan {
  const former = last ? planOf(last) : BLANK_PLAN;
  const job = last?.job && jobs.named(next.job)?.id === last.job.id ? "" : next.job;
  return { ...former, job, operator: next.operator, colourChange: true, chargedToNext: true };
}
