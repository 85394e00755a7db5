import type { ChartSeries } from "@/design-system/charts";

/** All that a chart draws, in the displayed unit. */
export type ChartView = {
  kind: "bar" | "line";
  title: string;
  /** The same in a sentence, for assistive technology. */
  summary: string;
  unit: string;
  categories: string[];
  series: ChartSeries[];
  range?: [number, number];
  everyLabel?: boolean;
};
