import type { ChartView } from "@/components/analysis/chart-view";
import { bucketLabel, bucketTitle } from "@/components/analysis/period-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { FigureProps, SharePart } from "@/design-system";
import type { EfficiencyReport } from "@/domain/analysis/efficiency-report";
import { CAUTIONS, type RunPool } from "@/domain/analysis/pool";

type StatView = FigureProps & { label: string; detail?: string };

type OverviewView = {
  /** Empty where no reclaim is known. */
  net: StatView[];
  stats: StatView[];
  /** Empty until a run is weighed. */
  shares: SharePart[];
  notes: string[];
};

/** A pooled percentage, which reads "at most" where powder went unrecorded. */
export function pooledFigure(pool: RunPool, pct: number | null, wording: Wording): FigureProps {
  const bounded = pct !== null && pool.counts.atMost > 0;
  return {
    ...wording.format.figure("percent", pct, 1),
    prefix: bounded ? wording.t("format.atMost") : undefined,
  };
}

/** Whole tens with room to spare, so that a point or two of noise does not look like a swing. */
export const paddedRange = (percentages: readonly number[]): [number, number] => [
  Math.max(0, Math.floor(Math.min(100, ...percentages) / 10 - 0.3) * 10),
  Math.min(100, Math.ceil(Math.max(0, ...percentages) / 10 + 0.3) * 10),
];

/** Without any known reclaim, nobody knows what was lost: only what missed the parts. */
function lossOf(pool: RunPool, { t, format }: Wording): StatView {
  const { counts, reclaimedKg } = pool;
  const name = reclaimedKg === null ? "overspray" : "lost";
  const label = t(`efficiency.${name}`);
  if (counts.weighed === 0) return { label, ...format.figure("mass", null) };
  const priced = counts.unpriced < counts.weighed;
  const bounded = counts.atMost + counts.noReclaim > 0 || (priced && counts.unpriced > 0);
  const figure = priced
    ? { value: format.moneyByCurrency(pool[`${name}Cost`]) }
    : format.figure("mass", pool[`${name}Kg`]);
  return { label, ...figure, detail: format.boundOf("atLeast", figure.value, bounded) };
}

function weighedOf({ weighedPct, estimatedPct }: RunPool, { t, format }: Wording): StatView {
  // Rounded down, so that it reads 100 only when all of it was weighed.
  const whole = weighedPct === null ? null : Math.floor(weighedPct + 1e-9);
  const share = format.amount("percent", estimatedPct, 0);
  return {
    label: t("analysis.efficiency.weighed"),
    value: format.figure("percent", whole).value,
    unit: whole === null ? undefined : t("analysis.efficiency.ofPowder"),
    detail: estimatedPct ? t("analysis.efficiency.estimated", { share }) : undefined,
  };
}

function netOf(pool: RunPool, { t, format }: Wording): StatView[] {
  const { netCost, netCostPerPart: rates } = pool;
  if (!netCost) return [];
  const perPart = format.moneyByCurrency(
    Object.fromEntries(rates.map(({ currency, cost }) => [currency, cost])),
  );
  const bounded = rates.some((rate) => rate.atLeast);
  const whole = {
    label: t("efficiency.netCost"),
    value: format.moneyByCurrency(netCost),
    prefix: format.boundOf("atLeast", format.moneyByCurrency(netCost), pool.costAtLeast),
    detail: t("efficiency.beforeReclaim", { cost: format.moneyByCurrency(pool.cost) }),
  };
  const each = {
    label: t("efficiency.netPerPart"),
    value: perPart,
    prefix: format.boundOf("atLeast", perPart, bounded),
  };
  return rates.length > 0 ? [whole, each] : [whole];
}

export function overviewView(pool: RunPool, wording: Wording): OverviewView {
  const { t, format } = wording;
  const { counts, reclaimedKg } = pool;
  const share = (
    name: "onParts" | "reclaimed" | "lost" | "overspray",
    tone: SharePart["tone"],
  ): SharePart => ({
    label: t(`efficiency.${name}`),
    tone,
    amount: pool[`${name}Kg`] ?? 0,
    value: format.amount("mass", pool[`${name}Kg`]),
  });
  const shares = [
    share("onParts", "efficiency"),
    ...(reclaimedKg === null ? [] : [share("reclaimed", "air"), share("lost", "loss")]),
    ...(reclaimedKg === null || counts.noReclaim > 0 ? [share("overspray", "neutral")] : []),
  ];
  const percentage = (label: string, pct: number | null): StatView => {
    const { prefix, ...figure } = pooledFigure(pool, pct, wording);
    return { label, ...figure, detail: prefix };
  };
  return {
    net: netOf(pool, wording),
    stats: [
      percentage(t("efficiency.firstPass"), pool.efficiencyPct),
      percentage(t("efficiency.withReclaim"), pool.utilisationPct),
      lossOf(pool, wording),
      weighedOf(pool, wording),
    ],
    shares: counts.weighed > 0 ? shares : [],
    notes: CAUTIONS.filter((caution) => counts[caution] > 0).map((caution) =>
      t(`analysis.caution.${caution}`, { count: counts[caution] }),
    ),
  };
}

/** Blank until a run is weighed. */
export function trendView({ period, trend }: EfficiencyReport, wording: Wording): ChartView | null {
  const { t, format } = wording;
  const values = trend.map(({ pool }) => pool.efficiencyPct);
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return null;
  const name = t("efficiency.firstPass");
  const title = t(`analysis.by.${period.grain}`, { what: name });
  return {
    kind: "line",
    title,
    summary: t("analysis.efficiency.trend", {
      title,
      low: format.amount("percent", Math.min(...known)),
      high: format.amount("percent", Math.max(...known)),
    }),
    unit: format.unit("percent"),
    categories: trend.map(({ fromMs }) => bucketLabel(period.grain, fromMs, wording)),
    series: [{ name, tone: "efficiency", values }],
    points: trend.map(({ pool: { efficiencyPct, counts }, ...runs }) =>
      efficiencyPct === null
        ? null
        : {
            name: bucketTitle(period.grain, runs.fromMs, wording),
            value: dotted(
              format.atMost(format.amount("percent", efficiencyPct), counts.atMost > 0),
              t("analysis.efficiency.weighedRuns", { count: counts.weighed }),
              counts.doubtful > 0 && t("analysis.marker.doubtful"),
            ),
            runs,
          },
    ),
    range: paddedRange(known),
  };
}
