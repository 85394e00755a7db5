import type { Span } from "@/core/span";
import type { RunFacts, RunWithGuns } from "@/domain/analysis/run-facts";
import type { Prices } from "@/domain/costs/prices";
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
  /** The runs that ended in the span, oldest first. */
  runs(span: Span): Promise<RunFacts[]>;
  /** The same runs, handed over one by one: a year of their guns is too much to hold at once. */
  eachRunWithGuns(span: Span, take: (run: RunWithGuns) => void): Promise<void>;
};
