import { pooledFigure } from "@/components/analysis/overview-view";
import type { RunsLink } from "@/components/analysis/runs-link";
import type { Wording } from "@/components/wording";
import type { FigureProps } from "@/design-system";
import type { BreakdownRow } from "@/domain/analysis/efficiency-report";
import type { Crew, GunReport, GunSummary } from "@/domain/analysis/gun-report";
import { poolRuns, type RunPool } from "@/domain/analysis/pool";
import type { Rate } from "@/domain/analysis/rates";
import type { RunFilter } from "@/domain/history/history-filter";

const NAMED_IN_CREW = 4;

export type PoolRowView = {
  key: string;
  label: string;
  facts: string[];
  figure: FigureProps;
  ratio: number | null;
  /** One weight for several guns. */
  shared: boolean;
  link: RunsLink;
};

export function costPerHourText({ cost, currency, atLeast }: Rate, wording: Wording): string {
  const { t, format } = wording;
  return format.atLeast(
    t("analysis.guns.perHour", { cost: format.money(cost, currency) }),
    atLeast,
  );
}

export const flowPerPctText = (flowGs: number, { t, format }: Wording): string =>
  t("analysis.guns.perPct", { flow: format.amount("powderFlow", flowGs, 2) });

/** "€1.73/m²", net of the reclaim where one is known. */
export function areaFacts({ netCostPerM2, netCost }: RunPool, { t, format }: Wording): string[] {
  return netCostPerM2.map(({ cost, currency, atLeast }) => {
    const money = format.money(format.toShown("areaPrice", cost), currency);
    const text = t("analysis.efficiency.perArea", { cost: money, unit: format.unit("area") });
    return format.atLeast(netCost ? t("efficiency.net", { cost: text }) : text, atLeast);
  });
}

/** "4 runs, 3 weighed" */
export function runsText({ runs: all, counts }: RunPool, { t }: Wording): string {
  const runs = t("analysis.runs", { count: all });
  const count = counts.weighed;
  const partly = count === 0 ? "noneWeighed" : "someWeighed";
  return count === all ? runs : t(`analysis.efficiency.${partly}`, { runs, count });
}

function rowOf(link: RunsLink, pool: RunPool, facts: string[], wording: Wording): PoolRowView {
  const markers = (["estimate", "doubtful"] as const)
    .filter((marker) => pool.counts[marker] > 0)
    .map((marker) => wording.t(`analysis.marker.${marker}`));
  return {
    key: JSON.stringify(link),
    label: link.title,
    facts: [...facts, ...markers],
    figure: pooledFigure(pool, pool.plausiblePct, wording),
    ratio: pool.plausiblePct === null ? null : pool.plausiblePct / 100,
    shared: false,
    link,
  };
}

export function breakdownRow(
  { subject, runs: sums }: BreakdownRow,
  by: "job" | "powder",
  wording: Wording,
): PoolRowView {
  const { t, format } = wording;
  const pool = poolRuns(sums);
  const title = subject?.name ?? t(`analysis.efficiency.none.${by}`);
  const runs =
    by === "job" ? { jobId: subject?.id, noJob: !subject } : { powderId: subject?.id ?? "" };
  const facts = [
    runsText(pool, wording),
    format.amount("mass", pool.powderKg),
    ...areaFacts(pool, wording),
  ];
  return rowOf({ title, ...runs }, pool, facts, wording);
}

function gunRow(gun: GunSummary, wording: Wording): PoolRowView {
  const { t, format } = wording;
  const count = gun.alone.counts.weighed;
  const facts = [
    t("analysis.runs", { count: gun.runs }),
    format.amount("mass", gun.powderKg),
    ...gun.costPerHour.map((rate) => costPerHourText(rate, wording)),
    ...(gun.flowPerPct === null ? [] : [flowPerPctText(gun.flowPerPct, wording)]),
    ...(gun.lowFlowMs > 0
      ? [t("analysis.guns.lowFor", { time: format.duration(gun.lowFlowMs) })]
      : []),
    count > 0 ? t("analysis.guns.aloneCount", { count }) : t("analysis.guns.neverAlone"),
  ];
  return rowOf({ title: gun.name, recordedBy: gun.id }, gun.alone, facts, wording);
}

export function crewName({ guns }: Crew, { t }: Wording): string {
  const names = guns.map((gun) => gun.name);
  return names.length > NAMED_IN_CREW
    ? t("analysis.guns.crewOfMany", { first: names[0] ?? "", count: names.length - 1 })
    : t("analysis.guns.crew", { guns: names.join(", ") });
}

export const crewRuns = ({ guns }: Crew): RunFilter => ({ sharedBy: guns.map((gun) => gun.id) });

function crewRow(crew: Crew, wording: Wording): PoolRowView {
  const { pool } = crew;
  // Their own powder: an unticked gun's is in the run, and not in the weight.
  const facts = [runsText(pool, wording), wording.format.amount("mass", pool.weighedKg)];
  const link = { title: crewName(crew, wording), ...crewRuns(crew) };
  return { ...rowOf(link, pool, facts, wording), shared: true };
}

/** A gun's own figure comes from the racks that it coated alone. Shared racks have rows of their own. */
export function gunRows({ guns, crews }: GunReport, wording: Wording): PoolRowView[] {
  return [
    ...crews.map((crew) => crewRow(crew, wording)),
    ...guns.map((gun) => gunRow(gun, wording)),
  ];
}
