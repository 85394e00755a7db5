import type { Span } from "@/core/span";
import type {
  GunFacts,
  RackFacts,
  RunFacts,
  RunLabels,
  TrialFacts,
} from "@/domain/analysis/run-facts";
import type { Currency, Prices } from "@/domain/costs/prices";
import type { RunFilter } from "@/domain/history/history-filter";
import type { Quantities } from "@/domain/samples/tally";

/** What was used in one bucket by the runs that have these prices. */
export type PricedUsage = {
  bucket: number;
  used: Quantities;
  prices: Prices;
  /** One of those runs has missing data. */
  incomplete: boolean;
  /** One of those runs is still open. */
  open: boolean;
};

/** Stored runs, a period at a time. A read costs the same however long the history around it. */
export type AnalysisSource = {
  /** By the instants of the samples. Buckets begin and end on quarter-hours. */
  usage(buckets: readonly Span[]): Promise<PricedUsage[]>;
  /** The completed runs of each span, or other filter, summed by these labels and their currency; oldest first. */
  runs<Label extends keyof RunLabels>(
    spans: readonly RunFilter[],
    by: readonly Label[],
  ): Promise<RunFacts<Label>[]>;
  /** The completed runs of many short spans in one read, summed by span and currency. */
  byBucket(buckets: readonly Span[]): Promise<RunFacts[]>;
  /** The sound racks, summed by job and settings. */
  trials(filter: RunFilter): Promise<TrialFacts[]>;
  /** The completed runs that ended last, the latest first. */
  racks(filter: RunFilter, limit: number): Promise<RackFacts[]>;
  /** Each gun's part of the runs that ended in each span, under the name that it had last. */
  guns(
    spans: readonly (Span & { jobId?: string })[],
    currencies: readonly Currency[],
  ): Promise<GunFacts[]>;
};
