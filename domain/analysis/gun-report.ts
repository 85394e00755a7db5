import { cappedPct, quotient, sumOf } from "@/core/numbers";
import { type Period, piecesOf } from "@/domain/analysis/periods";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import { type Rate, ratesOf } from "@/domain/analysis/rates";
import type { GUN_SUMS, GunFacts, RunFacts } from "@/domain/analysis/run-facts";
import type { NamedRef } from "@/domain/catalogue/entries";
import { byName } from "@/domain/catalogue/name-order";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

const HOUR_MS = 3_600_000;

export type GunSummary = NamedRef & {
  runs: number;
  powderKg: number;
  /** The weighed racks that it coated by itself: the only ones that tell guns apart. */
  alone: RunPool;
  costPerHour: Rate[];
  /** Sessions without any price, which its cost per hour leaves out. */
  uncosted: number;
  /** Grams a second of spraying, for each percent of its powder setpoint. */
  flowPerPct: number | null;
  lowFlowMs: number;
  /** Of its spraying time. */
  lowFlowPct: number | null;
};

/** Guns linked by the racks that they shared. All those racks give them one figure. */
export type Crew = { guns: NamedRef[]; pool: RunPool };

export type GunReport = {
  guns: GunSummary[];
  crews: Crew[];
  /** Its runs used more than one powder, whose prices may explain a cost per hour. */
  severalPowders: boolean;
};

type Racks = readonly RunFacts<"coaters" | "shared" | "powder">[];

function summaryOf(gun: NamedRef, own: readonly GunFacts[], racks: Racks): GunSummary {
  const sum = (name: (typeof GUN_SUMS)[number]): number => sumOf(own, (one) => one[name]);
  return {
    ...gun,
    runs: sum("runs"),
    powderKg: sum("powderKg"),
    alone: poolRuns(racks.filter((rack) => !rack.shared && rack.coaters.includes(gun.id))),
    // The rate is over counted time, so only a missing price lowers it, and not a gap.
    costPerHour: ratesOf(own, {
      cost: (one) => one.cost,
      amount: (one) => one.costedMs / HOUR_MS,
      atLeast: (one) => one.unpriced,
    }),
    uncosted: sum("uncosted"),
    flowPerPct: quotient(sum("steadyKg") * 1000, sum("steadyPctMs") / 1000),
    lowFlowMs: sum("lowFlowMs"),
    lowFlowPct: cappedPct(sum("lowFlowMs"), sum("sprayingMs")),
  };
}

// Pooling each gun's shared racks by itself would show who missed a good rack as a worse session.
function crewsOf(guns: readonly NamedRef[], shared: Racks): Crew[] {
  const crewOf = new Map<string, Set<string>>();
  for (const { coaters } of shared) {
    const crew = new Set(coaters.flatMap((serial) => [...(crewOf.get(serial) ?? [serial])]));
    for (const serial of crew) crewOf.set(serial, crew);
  }
  return [...new Set(guns.flatMap(({ id }) => crewOf.get(id) ?? []))].map((crew) => ({
    guns: guns.filter(({ id }) => crew.has(id)),
    pool: poolRuns(shared.filter((rack) => rack.coaters.some((serial) => crew.has(serial)))),
  }));
}

export function gunReport(facts: readonly GunFacts[], racks: Racks): GunReport {
  const recorded = facts.filter((one) => one.runs > 0);
  const guns = [...new Map(recorded.map(({ gun }) => [gun.id, gun])).values()].sort(byName);
  const own = ({ id }: NamedRef): GunFacts[] => recorded.filter((one) => one.gun.id === id);
  const shared = racks.filter((rack) => rack.shared);
  return {
    guns: guns.map((gun) => summaryOf(gun, own(gun), racks)),
    crews: crewsOf(guns, shared),
    severalPowders: new Set(racks.map((rack) => rack.powder?.id)).size > 1,
  };
}

export async function readGunReport(
  source: AnalysisSource,
  period: Period,
  jobId?: string,
): Promise<GunReport> {
  const spans = jobId === undefined ? piecesOf(period) : [{ ...period, jobId }];
  const racks = await source.runs(spans, ["coaters", "shared", "powder"]);
  const currencies = new Set(racks.map((rack) => rack.currency));
  return gunReport(await source.guns(spans, [...currencies]), racks);
}
