import type { Wording } from "@/components/wording";
import type { SharePart } from "@/design-system";
import { missingForFilm } from "@/domain/efficiency/deposit";
import { type RunEfficiency, runEfficiency } from "@/domain/efficiency/run-efficiency";
import { runUsage } from "@/domain/runs/figures";
import type { RunRecord } from "@/domain/runs/run";

type ResultTile = {
  label: string;
  value: string;
  unit?: string;
  /** "at least" or "at most". */
  prefix?: string;
  detail?: string;
};

type RunResultView = {
  /** Empty until there is an efficiency. */
  shares: SharePart[];
  /** Only the figures that the weigh-in has enough for. */
  tiles: ResultTile[];
  /** The mean film against its target. */
  film: { text: string; onTarget: boolean } | null;
  /** Why the figures need care, a sentence each. */
  notes: string[];
};

/** A mass, with its worth where the powder has a price. */
function massAndCost(run: RunRecord, kg: number, cost: number | null, wording: Wording): string {
  const { t, format } = wording;
  const mass = format.amount("mass", kg);
  if (cost === null) return mass;
  return t("efficiency.massAndCost", { mass, cost: format.money(cost, run.prices.currency) });
}

function sharesOf(run: RunRecord, result: RunEfficiency, wording: Wording): SharePart[] {
  const { t, format } = wording;
  const { depositedKg, reclaimedKg, lostKg } = result;
  if (result.efficiencyPct === null || depositedKg === null || lostKg === null) return [];
  const weighed = (kg: number | null): Pick<SharePart, "amount" | "value"> => ({
    amount: kg ?? 0,
    value: format.amount("mass", kg),
  });
  // Weights that cannot all be true leave the loss unknown, which is not the same as none.
  const lost = result.plausible
    ? format.atLeast(massAndCost(run, lostKg, result.lostCost, wording), result.atMost)
    : t("format.blank");
  const onParts: SharePart = {
    label: t("efficiency.onParts"),
    tone: "efficiency",
    ...weighed(depositedKg),
  };
  const rest = { amount: lostKg, value: lost };
  if (reclaimedKg === null) {
    return [onParts, { label: t("efficiency.overspray"), tone: "neutral", ...rest }];
  }
  const { amount, value: mass } = weighed(reclaimedKg);
  const value = result.reclaimEstimated ? t("efficiency.estimatedMass", { mass }) : mass;
  return [
    onParts,
    { label: t("efficiency.reclaimed"), tone: "air", amount, value },
    { label: t("efficiency.lost"), tone: "loss", ...rest },
  ];
}

function tilesOf(run: RunRecord, result: RunEfficiency, { t, format }: Wording): ResultTile[] {
  const { incomplete, costs } = runUsage(run);

  function costTile(label: string, cost: number | null, lowerBound: boolean): ResultTile {
    if (cost === null) return { label, value: t("format.blank"), detail: t("format.noPrice") };
    const value = format.money(cost, costs.currency);
    return { label, prefix: format.boundOf("atLeast", value, lowerBound), value };
  }

  const tiles: ResultTile[] = [];
  const understated = incomplete || costs.unpriced;
  if (result.credit && result.netCost !== null) {
    tiles.push(costTile(t("efficiency.netCost"), result.netCost, understated));
    if (result.goodParts !== null) {
      tiles.push(costTile(t("efficiency.netPerPart"), result.netCostPerPart, understated));
    }
  }
  if (result.goodParts !== null) {
    tiles.push(costTile(t("efficiency.perPart"), result.costPerPart, understated));
  }
  if (result.costPerM2 !== null) {
    const label = t("efficiency.perArea", { unit: format.unit("area") });
    tiles.push(costTile(label, format.toShown("areaPrice", result.costPerM2), understated));
  }
  if (result.filmUm !== null) {
    tiles.push({ label: t("efficiency.film"), ...format.figure("film", result.filmUm) });
  }
  if (result.utilisationPct !== null) {
    tiles.push({
      label: t("efficiency.withReclaim"),
      prefix: result.atMost ? t("format.atMost") : undefined,
      ...format.figure("percent", result.utilisationPct),
    });
  }
  return tiles;
}

function filmOf(run: RunRecord, result: RunEfficiency, wording: Wording): RunResultView["film"] {
  const { t, format } = wording;
  const { filmUm, excessKg, excessCost } = result;
  const { targetFilmUm } = run.weighIn;
  if (filmUm === null || excessKg === null || targetFilmUm === null) return null;
  // A deposit above the powder sprayed would put a price on powder that was never used.
  if (result.over100) return null;
  const target = format.amount("film", targetFilmUm);
  if (format.amount("film", filmUm) === target) {
    return { text: t("efficiency.target.on", { target }), onTarget: true };
  }
  const excess = massAndCost(run, excessKg, excessCost, wording);
  const text =
    filmUm > targetFilmUm
      ? t("efficiency.target.over", { target, excess })
      : t("efficiency.target.under", { target });
  return { text, onTarget: false };
}

/** Why a film that was asked for is absent. */
function filmNote(
  { weighIn, colourChange }: RunRecord,
  weighed: boolean,
  { t }: Wording,
): string[] {
  const estimating = weighIn.method === "film" && weighIn.filmUm !== null;
  const wanted = weighed && (weighIn.areaM2 ?? weighIn.targetFilmUm) !== null;
  const missing = missingForFilm(weighIn).map((name) => t(`efficiency.weighIn.fields.${name}`));
  if (colourChange || missing.length === 0 || !(estimating || wanted)) return [];
  const note = estimating ? "estimateNeeds" : "filmNeeds";
  return [t(`efficiency.note.${note}`, { fields: missing.join(", ") })];
}

export function runResultView(run: RunRecord, wording: Wording): RunResultView {
  const result = runEfficiency(run);
  const weighed = result.efficiencyPct !== null;
  const cautions = (["estimate", "shared", "atMost"] as const).filter(
    (caution) => weighed && result[caution],
  );
  const shrunk = run.deleted.sessions > 0 && (weighed || run.weighIn.parts !== null);
  const share = wording.format.amount("percent", run.prices.recoveryPct);
  return {
    shares: sharesOf(run, result, wording),
    tiles: tilesOf(run, result, wording),
    film: filmOf(run, result, wording),
    notes: [
      ...filmNote(run, weighed, wording),
      ...cautions.map((note) => wording.t(`efficiency.note.${note}`)),
      ...(result.reclaimEstimated ? [wording.t("efficiency.note.recovery", { share })] : []),
      ...(shrunk ? [wording.t("efficiency.note.deleted")] : []),
    ],
  };
}
