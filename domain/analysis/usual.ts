import { median } from "@/core/numbers";
import { groupBy } from "@/domain/analysis/grouping";
import type { RackFacts } from "@/domain/analysis/run-facts";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import type { AnalysisSource } from "@/domain/ports/analysis-source";
import type { RunRecord } from "@/domain/runs/run";

const LATEST_RACKS = 20;
const FEWEST_RACKS = 3;
/** A few racks can agree by luck, so no rack is unusual within this many points. */
const LEAST_MARGIN = 5;
/** Two standard deviations, in median deviations. */
const MARGIN_IN_DEVIATIONS = 2 * 1.4826;

/** What a job's sound racks were like. Medians, so that one bad rack moves nothing. */
export type Usual = Pick<RackFacts, "passPct" | "idleShare" | "lot" | "settings"> & {
  racks: number;
  /** In points of first pass. */
  margin: number;
  parts: number | null;
  estimate: boolean;
  /** The latest of them that had the usual settings. */
  exampleId: number;
  /** The one halfway back: what has changed since, the usual does not show yet. */
  halfwayId: number;
};

/** `overstated` reads high, but with data missing, which raises a first pass. */
export type Standing = "low" | "usual" | "high" | "overstated";

/** `racks` come latest first, which also breaks a tie for the most common. */
function usualOf(racks: readonly RackFacts[]): Usual | null {
  const middle = (figure: (rack: RackFacts) => number): number => median(racks.map(figure)) ?? 0;
  const commonest = (label: "settings" | "lot"): RackFacts | undefined =>
    groupBy(racks, (rack) => rack[label]).sort((a, b) => b.length - a.length)[0]?.[0];
  const example = commonest("settings");
  if (!example || racks.length < FEWEST_RACKS) return null;
  const passPct = middle((rack) => rack.passPct);
  const deviation = middle((rack) => Math.abs(rack.passPct - passPct));
  return {
    racks: racks.length,
    passPct,
    margin: Math.max(LEAST_MARGIN, MARGIN_IN_DEVIATIONS * deviation),
    idleShare: middle((rack) => rack.idleShare),
    parts: median(racks.map((rack) => rack.parts).filter((parts) => parts > 0)),
    estimate: middle((rack) => rack.estimate) > 0.5,
    lot: commonest("lot")?.lot ?? "",
    settings: example.settings,
    exampleId: example.id,
    halfwayId: (racks[Math.floor(racks.length / 2)] ?? example).id,
  };
}

/** Of the job's racks that ended before this instant, or of its latest. */
export const readUsual = async (
  source: AnalysisSource,
  jobId: string,
  toMs: number | null,
): Promise<Usual | null> => usualOf(await source.racks({ jobId, toMs, sound: true }, LATEST_RACKS));

/** The powder that a rack of this job takes, weighed or not. */
export async function readUsualPowder(
  source: AnalysisSource,
  jobId: string,
): Promise<number | null> {
  const racks = await source.racks({ jobId, whole: true }, LATEST_RACKS);
  return racks.length < FEWEST_RACKS ? null : median(racks.map((rack) => rack.powderKg));
}

/** Blank for a rack that is still being sprayed, or whose weights cannot be true. */
export function standingOf(run: RunRecord, usual: Usual | null): Standing | null {
  const { efficiencyPct, plausible, atMost } = runEfficiency(run);
  if (!usual || efficiencyPct === null || !plausible || run.endedAt === null) return null;
  const above = efficiencyPct - usual.passPct;
  if (above < -usual.margin) return "low";
  // With data missing, the true figure may be any lower one.
  if (above <= usual.margin) return atMost ? null : "usual";
  return atMost ? "overstated" : "high";
}
