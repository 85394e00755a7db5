import type { SessionStory } from "@/components/timeline/story";
import type { Band } from "@/components/timeline/trace-shapes";
import { instantAt } from "@/components/timeline/viewport";
import type { Span } from "@/core/span";
import type { FlowPoint } from "@/domain/samples/flow-slots";
import { INTERVAL_CAP_MS } from "@/domain/samples/tally";

const TOTAL_COLUMNS = 240;

/** One gun among the others. */
export type Lane = { story: SessionStory; points: readonly FlowPoint[] };

/** Filled from zero. */
export const flowBands = (points: readonly FlowPoint[]): Band[] =>
  points.map(({ fromMs, toMs, powderGs }) => ({ fromMs, toMs, min: 0, max: powderGs }));

/** Blank where the gun has no data. */
export function flowAt(points: readonly FlowPoint[], at: number, reachMs = 0): number | null {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((points[middle]?.fromMs ?? 0) <= at + reachMs) low = middle + 1;
    else high = middle;
  }
  const [point, next] = [points[low - 1], points[low]];
  if (!point) return null;
  const goesOn = next !== undefined && next.fromMs - point.toMs <= INTERVAL_CAP_MS;
  return goesOn || at <= point.toMs + reachMs ? point.powderGs : null;
}

/** The flow of these guns together, wherever any of them has data. */
export function totalBands(lanes: readonly Lane[], whole: Span): Band[] {
  const bands: Band[] = [];
  const edge = (column: number): number => instantAt(whole, column / TOTAL_COLUMNS);
  for (let column = 0; column < TOTAL_COLUMNS; column += 1) {
    const at = edge(column + 0.5);
    let max: number | null = null;
    for (const { points } of lanes) {
      const flow = flowAt(points, at);
      if (flow !== null) max = (max ?? 0) + flow;
    }
    if (max !== null) bands.push({ fromMs: edge(column), toMs: edge(column + 1), min: 0, max });
  }
  return bands;
}

/** Free space takes samples from the oldest on, and a repair may lose some. */
export function samplesKept(lanes: readonly Lane[]): "all" | "some" | "none" {
  const lacks = ({ story: { sampled }, points }: Lane): boolean =>
    sampled !== null &&
    (points[0]?.fromMs !== sampled.fromMs || points.at(-1)?.toMs !== sampled.toMs);
  if (!lanes.some(lacks)) return "all";
  return lanes.some(({ points }) => points.length > 0) ? "some" : "none";
}
