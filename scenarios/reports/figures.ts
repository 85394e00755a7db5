import { runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage, sessionUsage } from "@/domain/runs/figures";
import { forEachRun, forEachSession } from "@/scenarios/reports/part";

export const sessionFigures = forEachSession((run, session) => {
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
});

export const runFigures = forEachRun((run) => {
  const { powderKg, costs, spanMs, incomplete } = runUsage(run);
  const {
    depositedKg,
    efficiencyPct,
    utilisationPct,
    lostKg,
    costPerPart,
    costPerM2,
    filmUm,
    netCost,
  } = runEfficiency(run);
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
    netCost,
    durationS: spanMs / 1000,
    incomplete,
  };
});
