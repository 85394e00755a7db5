import type { ChartView } from "@/components/analysis/chart-view";
import { bucketLabel } from "@/components/analysis/period-view";
import type { Wording } from "@/components/wording";
import type { FigureProps, SharePart } from "@/design-system";
import type { EfficiencyReport } from "@/domain/analysis/efficiency-report";
import { CAUTIONS, type RunPool } from "@/domain/analysis/pool";

type OverviewView = {
  stats: (FigureProps & { label: string })[];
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

function lostFigure({ counts, lostCost, lostKg }: RunPool, { format }: Wording): FigureProps {
  if (counts.weighed === 0) return format.figure("mass", null);
  const priced = counts.unpriced < counts.weighed;
  const bounded = counts.atMost > 0 || (priced && counts.unpriced > 0);
  const figure = priced
    ? { value: format.moneyByCurrency(lostCost) }
    : format.figure("mass", lostKg);
  return { ...figure, prefix: format.boundOf("atLeast", figure.value, bounded) };
}

export function overviewView(pool: RunPool, wording: Wording): OverviewView {
  const { t, format } = wording;
  const share = (label: string, tone: SharePart["tone"], kg: number | null): SharePart => ({
    label,
    tone,
    amount: kg ?? 0,
    value: format.amount("mass", kg),
  });
  const shares = [
    share(t("efficiency.onParts"), "efficiency", pool.onPartsKg),
    share(t("efficiency.reclaimed"), "air", pool.reclaimedKg),
    share(t("efficiency.lost"), "loss", pool.lostKg),
  ];
  // Rounded down, so that it reads 100 only when all of it was weighed.
  const weighedPct = pool.weighedPct === null ? null : Math.floor(pool.weighedPct + 1e-9);
  return {
    stats: [
      { label: t("efficiency.firstPass"), ...pooledFigure(pool, pool.efficiencyPct, wording) },
      { label: t("efficiency.withReclaim"), ...pooledFigure(pool, pool.utilisationPct, wording) },
      { label: t("efficiency.lost"), ...lostFigure(pool, wording) },
      {
        label: t("analysis.efficiency.weighed"),
        value: format.figure("percent", weighedPct).value,
        unit: weighedPct === null ? undefined : t("analysis.efficiency.ofPowder"),
      },
    ],
    shares: pool.counts.weighed > 0 ? shares : [],
    notes: CAUTIONS.filter((caution) => pool.counts[caution] > 0).map((caution) =>
      t(`analysis.caution.${caution}`, { count: pool.counts[caution] }),
    ),
  };
}

/** Blank until a run is weighed. */
export function trendView({ period, trend }: EfficiencyReport, wording: Wording): ChartView | null {
  const { t, format } = wording;
  const values = trend.map((bucket) => bucket.efficiencyPct);
  const known = values.filter((value) => value !== null);
  if (known.length === 0) return null;
  const [low, high] = [Math.min(...known), Math.max(...known)];
  const name = t("efficiency.firstPass");
  const title = t(`analysis.by.${period.grain}`, { what: name });
  return {
    kind: "line",
    title,
    summary: t("analysis.efficiency.trend", {
      title,
      low: format.amount("percent", low),
      high: format.amount("percent", high),
    }),
    unit: format.unit("percent"),
    categories: trend.map(({ fromMs }) => bucketLabel(period.grain, fromMs, wording)),
    series: [{ name, tone: "efficiency", values }],
    // Whole tens with room to spare, so that a point or two of noise does not look like a swing.
    range: [
      Math.max(0, Math.floor(low / 10 - 0.3) * 10),
      Math.min(100, Math.ceil(high / 10 + 0.3) * 10),
    ],
  };
}
