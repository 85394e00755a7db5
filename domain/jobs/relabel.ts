import type { NamedRef, Powder } from "@/domain/catalogue/entries";
import { JOB_FIGURES, type Job, type JobDetails, type JobList, jobCalled } from "@/domain/jobs/job";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { RunEdit, RunLabel, RunRecord } from "@/domain/runs/run";

export type Lists = {
  jobs: Pick<JobList, "find" | "named">;
  powders: { find(id: string): Powder | undefined };
};

type Labels = Pick<RunRecord, RunLabel | "weighIn">;
type Labelled = Labels & Pick<RunRecord, "id">;

export const UNLABELLED: Omit<Labels, "weighIn"> = {
  job: null,
  customer: "",
  orderNumber: "",
  colourChange: false,
  chargedToNext: false,
  powder: null,
  lot: "",
  operator: "",
};

const refOf = (entry: NamedRef | null | undefined): NamedRef | null =>
  entry ? { id: entry.id, name: entry.name } : null;

function withJob(run: Labelled, job: Job | null, { jobs }: Lists): Labelled {
  const former = run.job && jobs.find(run.job.id);
  const weighIn = { ...run.weighIn };
  for (const figure of JOB_FIGURES) {
    const typedHere = !former || former[`${figure}From`] === run.id;
    weighIn[figure] = job?.[figure] ?? (typedHere ? weighIn[figure] : null);
  }
  const { customer = "", orderNumber = "" } = job ?? {};
  return { ...run, job: refOf(job), customer, orderNumber, weighIn };
}

function withPowder(run: Labelled, powderId: string | null, { powders }: Lists): Labelled {
  const powder = powderId === null ? undefined : powders.find(powderId);
  const typedHere = !run.powder || powders.find(run.powder.id)?.densityGcm3 === null;
  const densityGcm3 = powder?.densityGcm3 ?? (typedHere ? run.weighIn.densityGcm3 : null);
  return { ...run, powder: refOf(powder), weighIn: { ...run.weighIn, densityGcm3 } };
}

/**
 * A run's labels under a plan. Another job or powder replaces all that the run took from the former
 * one; a figure that was typed on the run stays where the new one has none. It never touches prices.
 */
export function relabel(run: Labelled, plan: RackPlan, lists: Lists): Labels {
  const { job: name, powderId, beforeKg: _, ...own } = plan;
  const wanted = jobCalled(lists.jobs, name);
  // A colour change may have passed from job to job without taking their figures.
  const sameJob = wanted?.id === run.job?.id && !run.colourChange;
  const named = sameJob ? run : withJob(run, wanted, lists);
  const samePowder = powderId === (run.powder?.id ?? null);
  const { job, customer, orderNumber, powder, weighIn } = samePowder
    ? named
    : withPowder(named, powderId, lists);
  return { ...own, job, customer, orderNumber: own.orderNumber ?? orderNumber, powder, weighIn };
}

/** What a run of the job takes from an edit of it. A value of the run's own stays. */
export function followJob(run: RunRecord, before: JobDetails, job: JobDetails): RunEdit {
  const take = <Value>(own: Value, former: Value, now: Value): Value =>
    former !== now && (own === former || own === null || own === "") ? now : own;
  const weighIn = { ...run.weighIn };
  for (const one of JOB_FIGURES) weighIn[one] = take(weighIn[one], before[one], job[one]);
  const orderNumber = take(run.orderNumber, before.orderNumber, job.orderNumber);
  return { job: refOf(job), customer: job.customer, orderNumber, weighIn };
}
