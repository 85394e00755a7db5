import type { Signal } from "@/core/signal";
import { nameKey } from "@/domain/input/text-rule";

/** The figures of a job that its racks take into their weigh-ins. */
export const JOB_FIGURES = ["areaM2", "targetFilmUm"] as const;
/** What a job lacks of these, it takes from the first rack that has it, and follows on that rack. */
export const LEARNT = [...JOB_FIGURES, "powderId"] as const;
/** The id of the run that each was taken from. */
type Sources = Record<`${(typeof LEARNT)[number]}From`, number | null>;
export const NO_SOURCES: Sources = { areaM2From: null, targetFilmUmFrom: null, powderIdFrom: null };

/** A part that the shop coats for a customer. The first run under a new name makes one. */
export type JobDetails = {
  id: string;
  name: string;
  customer: string;
  /** Of the order in hand. Each run keeps the one that it was recorded under. */
  orderNumber: string;
  powderId: string | null;
  /** Of one part. */
  areaM2: number | null;
  targetFilmUm: number | null;
};

export type Job = JobDetails & Sources;

export type JobList = Signal<readonly Job[]> & {
  find(id: string): Job | undefined;
  /** Capitals and spacing do not tell names apart. */
  named(name: string): Job | undefined;
};

/** All jobs, in memory, the one used last first. */
export type Jobs = JobList & {
  /**
   * Its runs take its name and customer. With `correctRuns`, completed runs that have its former
   * order number, area or target, or none, take the new one; open runs always do. `fromMs` spares
   * the runs that ended before it, such as those of an earlier order.
   */
  save(job: JobDetails, options?: { correctRuns: boolean; fromMs?: number | null }): Promise<void>;
  /** Refused with `jobHasRuns`. */
  remove(id: string): Promise<void>;
};

/** The job of this name, or the one that a run would make. Its id is the same until it is stored. */
export function jobCalled(jobs: Pick<JobList, "find" | "named">, name: string): Job | null {
  let id = nameKey(name);
  if (id === "") return null;
  const known = jobs.named(name);
  if (known) return known;
  // A job that was renamed has kept the id of its first name.
  while (jobs.find(id)) id += "+";
  return {
    id,
    name: name.trim(),
    customer: "",
    orderNumber: "",
    powderId: null,
    areaM2: null,
    targetFilmUm: null,
    ...NO_SOURCES,
  };
}
