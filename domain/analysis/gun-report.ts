import { sumOf } from "@/core/numbers";
import { costPer, isWeighed, poolRuns, type RunPool } from "@/domain/analysis/pool";
import type { GunFacts, RunFacts, RunWithGuns } from "@/domain/analysis/run-facts";
import { byName } from "@/domain/catalogue/name-order";
import type { Purse } from "@/domain/costs/costs";
import type { NamedRef } from "@/domain/recording/run";

const HOUR_MS = 3_600_000;

export type GunSummary = NamedRef & {
  runIds: number[];
  powderKg: number;
  countedMs: number;
  /** The weighed racks that it coated by itself: the only ones that tell guns apart. */
  alone: RunPool;
  costPerHour: Purse;
  costAtLeast: boolean;
  /** Sessions without any price, which its cost per hour leaves out. */
  uncosted: number;
};

/** Guns linked by the racks that they shared. All those racks give them one figure. */
export type Crew = { guns: NamedRef[]; pool: RunPool };

export type GunReport = { guns: GunSummary[]; crews: Crew[] };

type Stint = { run: RunFacts; gun: GunFacts };

function summarise(device: NamedRef, stints: readonly Stint[]): GunSummary {
  const costs = stints.map(({ run, gun }) => ({
    currency: run.currency,
    cost: gun.cost,
    hours: gun.countedMs / HOUR_MS,
  }));
  const alone = stints.filter(({ run, gun }) => gun.coated && !run.shared && isWeighed(run));
  return {
    ...device,
    runIds: stints.map(({ run }) => run.id),
    powderKg: sumOf(stints, ({ gun }) => gun.powderKg),
    countedMs: sumOf(stints, ({ gun }) => gun.countedMs),
    alone: poolRuns(alone.map(({ run }) => run)),
    costPerHour: costPer(costs, (cost) => cost.hours),
    costAtLeast: stints.some(({ gun }) => gun.cost !== null && gun.costAtLeast),
    uncosted: costs.filter(({ cost }) => cost === null).length,
  };
}

// Pooling each gun's shared racks by itself would show who missed a good rack as a worse gun.
function crewsOf(runs: readonly RunWithGuns[], guns: readonly NamedRef[]): Crew[] {
  let crews: { ids: Set<string>; runs: RunFacts[] }[] = [];
  for (const { run, guns: took } of runs) {
    if (!run.shared) continue;
    const ids = took.filter((gun) => gun.coated).map((gun) => gun.device.id);
    const [found, ...joining] = crews.filter((crew) => ids.some((id) => crew.ids.has(id)));
    const crew = found ?? { ids: new Set<string>(), runs: [] };
    for (const id of [...ids, ...joining.flatMap((other) => [...other.ids])]) crew.ids.add(id);
    for (const one of [run, ...joining.flatMap((other) => other.runs)]) crew.runs.push(one);
    crews = found ? crews.filter((other) => !joining.includes(other)) : [...crews, crew];
  }
  return crews.map((crew) => ({
    guns: guns.filter(({ id }) => crew.ids.has(id)).map(({ id, name }) => ({ id, name })),
    pool: poolRuns(crew.runs),
  }));
}

/** Runs come oldest first, so a gun goes by its latest name. */
export function gunReport(runs: readonly RunWithGuns[]): GunReport {
  const byGun = new Map<string, { device: NamedRef; stints: Stint[] }>();
  for (const { run, guns } of runs) {
    for (const gun of guns) {
      const known = byGun.get(gun.device.id) ?? { device: gun.device, stints: [] };
      known.device = gun.device;
      known.stints.push({ run, gun });
      byGun.set(gun.device.id, known);
    }
  }
  const guns = [...byGun.values()].map((gun) => summarise(gun.device, gun.stints)).sort(byName);
  return { guns, crews: crewsOf(runs, guns) };
}
