import type { Span } from "@/core/span";
import { isWeighed, poolRuns, type RunPool } from "@/domain/analysis/pool";
import { type Rate, RateSum } from "@/domain/analysis/rates";
import type { GunFacts, RunFacts, RunWithGuns } from "@/domain/analysis/run-facts";
import type { NamedRef } from "@/domain/catalogue/entries";
import { byName } from "@/domain/catalogue/name-order";
import type { AnalysisSource } from "@/domain/ports/analysis-source";

const HOUR_MS = 3_600_000;

export type GunSummary = NamedRef & {
  runIds: number[];
  powderKg: number;
  /** The weighed racks that it coated by itself: the only ones that tell guns apart. */
  alone: RunPool;
  costPerHour: Rate[];
  /** Sessions without any price, which its cost per hour leaves out. */
  uncosted: number;
};

/** Guns linked by the racks that they shared. All those racks give them one figure. */
export type Crew = { guns: NamedRef[]; pool: RunPool };

export type GunReport = { guns: GunSummary[]; crews: Crew[] };

/** One gun's sums so far. `crew` is the one list of shared racks that all its crew point to. */
type GunSum = Pick<GunSummary, "runIds" | "powderKg" | "uncosted"> & {
  gun: NamedRef;
  alone: RunFacts[];
  perHour: RateSum;
  crew: RunFacts[] | null;
};

function emptySum(gun: NamedRef): GunSum {
  const perHour = new RateSum();
  return { gun, runIds: [], powderKg: 0, uncosted: 0, alone: [], perHour, crew: null };
}

/** Runs come oldest first, so a gun goes by its latest name. */
function addSession(sum: GunSum, run: RunFacts, session: GunFacts): void {
  sum.gun = session.gun;
  sum.runIds.push(run.id);
  sum.powderKg += session.powderKg;
  if (session.cost === null) sum.uncosted += 1;
  // The rate is over counted time, so only a missing price lowers it, and not a gap.
  else sum.perHour.add(run.currency, session.cost, session.countedMs / HOUR_MS, run.unpriced);
  if (session.coated && !run.shared && isWeighed(run)) sum.alone.push(run);
}

// Pooling each gun's shared racks by itself would show who missed a good rack as a worse session.
function addSharedRack(run: RunFacts, coaters: readonly GunSum[], all: Map<string, GunSum>): void {
  const crew = coaters.find((sum) => sum.crew)?.crew ?? [];
  for (const coater of coaters) {
    const former = coater.crew;
    coater.crew = crew;
    if (!former || former === crew) continue;
    for (const earlier of former) crew.push(earlier);
    for (const mate of all.values()) if (mate.crew === former) mate.crew = crew;
  }
  crew.push(run);
}

function crewsOf(sums: readonly GunSum[]): Crew[] {
  return [...new Set(sums.flatMap(({ crew }) => (crew ? [crew] : [])))].map((crew) => ({
    guns: sums.filter((sum) => sum.crew === crew).map((sum) => sum.gun),
    pool: poolRuns(crew),
  }));
}

/** Adds up runs, oldest first, and keeps none of their guns' facts. */
export class GunComparison {
  private readonly byId = new Map<string, GunSum>();

  add({ run, guns }: RunWithGuns): void {
    const coaters: GunSum[] = [];
    for (const session of guns) {
      let sum = this.byId.get(session.gun.id);
      if (!sum) {
        sum = emptySum(session.gun);
        this.byId.set(session.gun.id, sum);
      }
      addSession(sum, run, session);
      if (session.coated) coaters.push(sum);
    }
    if (run.shared) addSharedRack(run, coaters, this.byId);
  }

  report(): GunReport {
    const sums = [...this.byId.values()].sort((a, b) => byName(a.gun, b.gun));
    return {
      guns: sums.map(({ gun, alone, perHour, crew, ...totals }) => ({
        ...gun,
        ...totals,
        alone: poolRuns(alone),
        costPerHour: perHour.rates(),
      })),
      crews: crewsOf(sums),
    };
  }
}

export async function readGunReport(source: AnalysisSource, span: Span): Promise<GunReport> {
  const comparison = new GunComparison();
  await source.eachRunWithGuns(span, (run) => comparison.add(run));
  return comparison.report();
}
