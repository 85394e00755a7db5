export { BarChart, LineChart } from "./chart";
export type { ChartSeries } from "./chart-layout";
export { DotStrip } from "./dot-strip";
