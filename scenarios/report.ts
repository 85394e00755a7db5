import { format } from "date-fns/format";
import { sumOf } from "@/core/numbers";
import { type Grain, PERIOD_UNITS, periodAt } from "@/domain/analysis/periods";
import { readUsage } from "@/domain/analysis/usage";
import { addMoney, type MoneyByCurrency } from "@/domain/costs/costs";
import { poolEfficiency, type Weighed } from "@/domain/efficiency/pooled-efficiency";
import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import type { RunRecord, SessionRecord } from "@/domain/runs/run";
import type { VirtualShop } from "@/test-support/virtual-shop";

/** The story's names for things, and what became of its commands. */
export type Played = {
  shop: VirtualShop;
  serials: ReadonlyMap<string, string>;
  runIds: Map<string, number | null>;
  commands: Record<string, Record<string, "applied" | "notApplied">>;
};

type Figures = Record<string, number | string | null>;

export type Report = {
  sessions: Record<string, Figures>;
  runs: Record<string, Figures>;
  commands: Played["commands"];
  setpoints: Record<string, { kV: number; mA: number }>;
  total: { powderKg: number; efficiencyPct: number | null; cost: MoneyByCurrency };
  powderKgByHour: Record<string, number>;
  powderKgByDay: Record<string, number>;
};

function sessionReport(run: RunRecord, session: SessionRecord): Figures {
  const { countedMs, missingMs, powderKg, airM3, energyKWh, costs } = sessionUsage(run, session);
  const share = runEfficiency(run).sessions[session.id];
  return {
    state: session.state,
    samples: session.samples,
    countedS: countedMs / 1000,
    missingS: missingMs / 1000,
    powderKg,
    airM3,
    energyKWh,
    currency: costs.currency,
    powderCost: costs.powder,
    airCost: costs.air,
    energyCost: costs.energy,
    depositedKg: share?.depositedKg ?? null,
    efficiencyPct: share?.efficiencyPct ?? null,
  };
}

function runReport(run: RunRecord): Figures {
  const { powderKg, costs } = runUsage(run);
  const { depositedKg, efficiencyPct, utilisationPct, lostKg, costPerPart, costPerM2, filmUm } =
    runEfficiency(run);
  return {
    powderKg,
    totalCost: costs.total,
    depositedKg,
    efficiencyPct,
    utilisationPct,
    lostKg,
    costPerPart,
    costPerM2,
    filmUm,
  };
}

function totalOf(runs: RunRecord[]): Report["total"] {
  const weighed: Weighed[] = runs.map(runEfficiency);
  const completed = runs.filter((run) => run.endedAt !== null).map((run) => runUsage(run).costs);
  return {
    powderKg: sumOf(runs, (run) => runUsage(run).powderKg),
    efficiencyPct: poolEfficiency(weighed).efficiencyPct,
    cost: completed.reduce((money, costs) => addMoney(money, costs.currency, costs.total), {}),
  };
}

/** The buckets with powder, from every chart that the runs' samples fall in. */
async function chartedPowder(
  shop: VirtualShop,
  runs: RunRecord[],
  grain: Grain,
  keyPattern: string,
): Promise<Record<string, number>> {
  const starts = new Set<number>();
  for (const { firstSampleAt, lastSampleAt } of runs.flatMap((run) => run.sessions)) {
    if (firstSampleAt === null || lastSampleAt === null) continue;
    for (let at = firstSampleAt; at <= lastSampleAt; at = periodAt(PERIOD_UNITS[grain], at).toMs) {
      starts.add(periodAt(PERIOD_UNITS[grain], at).fromMs);
    }
  }
  const charted: Record<string, number> = {};
  for (const start of [...starts].sort((a, b) => a - b)) {
    const { buckets } = await readUsage(
      shop.workspace.analysis,
      periodAt(PERIOD_UNITS[grain], start),
    );
    for (const { fromMs, powderKg } of buckets) {
      if (powderKg > 0) charted[format(fromMs, keyPattern)] = powderKg;
    }
  }
  return charted;
}

export async function reportOn({ shop, serials, runIds, commands }: Played): Promise<Report> {
  const stored: [string, RunRecord][] = [];
  for (const [name, runId] of runIds) {
    const run = runId === null ? null : await shop.workspace.runs.get(runId);
    if (run) stored.push([name, run]);
  }
  const runs = stored.map(([, run]) => run);
  return {
    sessions: Object.fromEntries(
      stored.flatMap(([name, run]) =>
        run.sessions.map((one) => [`${name}/${one.gun.name}`, sessionReport(run, one)]),
      ),
    ),
    runs: Object.fromEntries(stored.map(([name, run]) => [name, runReport(run)])),
    commands,
    setpoints: Object.fromEntries(
      [...serials].map(([name, serial]) => {
        const { kV, mA } = shop.booth.gun(serial).setpoints();
        return [name, { kV, mA }];
      }),
    ),
    total: totalOf(runs),
    powderKgByHour: await chartedPowder(shop, runs, "hour", "yyyy-MM-dd'T'HH':00'xxx"),
    powderKgByDay: await chartedPowder(shop, runs, "day", "yyyy-MM-dd"),
  };
}
