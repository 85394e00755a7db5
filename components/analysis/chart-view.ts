import type { ChartSeries } from "@/design-system/charts";
import type { RunFilter } from "@/domain/history/history-filter";

/** All that a chart draws, in the displayed unit. */
export type ChartView = {
  kind: "bar" | "line";
  title: string;
  /** The same in a sentence, for assistive technology. */
  summary: string;
  unit: string;
  categories: string[];
  series: ChartSeries[];
  /** What a tap on each category shows, and the runs that it leads to. */
  points: ({ name: string; value: string; runs: RunFilter } | null)[];
  range?: [number, number];
  everyLabel?: boolean;
};
