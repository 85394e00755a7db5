import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { search } from "@/domain/input/search";
import type { Job } from "@/domain/jobs/job";

const SUGGESTED_JOBS = 5;

const searchedText = (job: Job): string => `${job.name} ${job.customer} ${job.orderNumber}`;

/** The jobs that match the typing; once it names a job in full, the other recent ones follow. */
export function suggestedJobs(jobs: readonly Job[], typed: string, named: Job | undefined): Job[] {
  const matching = search(jobs, typed, searchedText, SUGGESTED_JOBS + 1);
  const recent = named ? jobs.slice(0, SUGGESTED_JOBS + 1) : [];
  return [...new Set([...matching, ...recent])]
    .filter((job) => job !== named)
    .slice(0, SUGGESTED_JOBS);
}

/** "Acme · PO-1182 · 0.50 m² · 80 µm"; empty for a job with only a name. */
export const jobDetailsText = (job: Job, { format }: Wording): string =>
  dotted(
    job.customer,
    job.orderNumber,
    job.areaM2 !== null && format.amount("area", job.areaM2),
    job.targetFilmUm !== null && format.amount("film", job.targetFilmUm),
  );
