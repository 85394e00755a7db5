import { readLatestRuns } from "@/domain/history/read-runs";
import type { RunHistory } from "@/domain/ports/run-history";
import { type Experience, experienceOf, isQuotable, isTrusted } from "@/domain/quote/quote";
import type { RunRecord } from "@/domain/runs/run";

/** The shop's own figures are those of its latest runs within a year. */
const SHOP_RACKS = 90;
const SHOP_CHANGES = 30;
const YEAR_MS = 365 * 86_400_000;

/** A job, a run that has none, or with neither a new part. */
export type QuoteSubject = { jobId?: string; runId?: number };

export type QuoteBasis = {
  racks: Experience;
  /** The subject's racks that have no part count, lack data, or hold what cannot be true. */
  leftOut: number;
  /** The subject's latest rack. */
  latest: RunRecord | undefined;
  /** The job's own, or else the shop's. */
  changes: Experience;
};

export async function readQuoteBasis(
  history: RunHistory,
  { jobId, runId }: QuoteSubject,
  now: number,
): Promise<QuoteBasis> {
  const fromMs = now - YEAR_MS;
  const isNew = jobId === undefined && runId === undefined;
  const runs = isNew
    ? await readLatestRuns(history, { fromMs, sound: true }, SHOP_RACKS)
    : await readLatestRuns(history, { jobId, runId });
  const racks = runs.filter((run) => !run.colourChange);
  const taken = racks.filter(isNew ? isTrusted : isQuotable);
  const ownChanges = runs.filter((run) => run.colourChange && isTrusted(run));
  const changes =
    ownChanges.length > 0
      ? ownChanges
      : await readLatestRuns(history, { fromMs, colourChange: true }, SHOP_CHANGES);
  return {
    racks: experienceOf(taken),
    leftOut: racks.length - taken.length,
    latest: isNew ? undefined : racks[0],
    changes: experienceOf(changes.filter(isTrusted)),
  };
}
