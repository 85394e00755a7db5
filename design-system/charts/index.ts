export { BarChart, LineChart, loadPlot } from "./chart";
export type { ChartSeries } from "./chart-layout";
export { DotStrip } from "./dot-strip";
