import { pooledFigure } from "@/components/analysis/overview-view";
import type { Wording } from "@/components/wording";
import type { FigureProps } from "@/design-system";
import type { BreakdownRow } from "@/domain/analysis/efficiency-report";
import type { Subject } from "@/domain/analysis/grouping";
import type { Crew, GunReport, GunSummary } from "@/domain/analysis/gun-report";
import type { RunPool } from "@/domain/analysis/pool";
import type { Rate } from "@/domain/analysis/rates";

export const DIMENSIONS = ["recipe", "job", "powder", "gun"] as const;
export type Dimension = (typeof DIMENSIONS)[number];

const NAMED_IN_CREW = 4;

/** Where a row or a link leads. */
export type RunsLink = { title: string; runIds?: readonly number[]; recordedBy?: string };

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

export function subjectName(
  subject: Subject,
  dimension: Exclude<Dimension, "gun">,
  { t }: Wording,
): string {
  if (subject.kind === "named") return subject.name;
  return t(
    subject.kind === "mixed"
      ? "analysis.efficiency.mixed"
      : `analysis.efficiency.none.${dimension}`,
  );
}

export function costPerHourText({ cost, currency, atLeast }: Rate, wording: Wording): string {
  const { t, format } = wording;
  return format.atLeast(
    t("analysis.guns.perHour", { cost: format.money(cost, currency) }),
    atLeast,
  );
}

function costPerAreaText({ cost, currency, atLeast }: Rate, { t, format }: Wording): string {
  const money = format.money(format.toShown("areaPrice", cost), currency);
  const text = t("analysis.efficiency.perArea", { cost: money, unit: format.unit("area") });
  return format.atLeast(text, atLeast);
}

function poolFacts(pool: RunPool, wording: Wording): string[] {
  const { t, format } = wording;
  const runs = t("analysis.runs", { count: pool.runIds.length });
  const count = pool.counts.weighed;
  const partly = count === 0 ? "noneWeighed" : "someWeighed";
  return [
    count === pool.runIds.length ? runs : t(`analysis.efficiency.${partly}`, { runs, count }),
    format.amount("mass", pool.powderKg),
    ...pool.costPerM2.map((rate) => costPerAreaText(rate, wording)),
  ];
}

function rowOf(
  key: string,
  label: string,
  pool: RunPool,
  facts: string[],
  wording: Wording,
): PoolRowView {
  const markers = (["estimate", "doubtful"] as const)
    .filter((marker) => pool.counts[marker] > 0)
    .map((marker) => wording.t(`analysis.marker.${marker}`));
  return {
    key,
    label,
    facts: [...facts, ...markers],
    figure: pooledFigure(pool, pool.efficiencyPct, wording),
    ratio: pool.efficiencyPct === null ? null : pool.efficiencyPct / 100,
    shared: false,
    link: { title: label, runIds: pool.runIds },
  };
}

export function breakdownRows(
  rows: readonly BreakdownRow[],
  dimension: Exclude<Dimension, "gun">,
  wording: Wording,
): PoolRowView[] {
  return rows.map(({ subject, pool }) => {
    const label = subjectName(subject, dimension, wording);
    return rowOf(subject.key, label, pool, poolFacts(pool, wording), wording);
  });
}

function gunRow(gun: GunSummary, wording: Wording): PoolRowView {
  const { t, format } = wording;
  const count = gun.alone.counts.weighed;
  const facts = [
    t("analysis.runs", { count: gun.runs }),
    format.amount("mass", gun.powderKg),
    ...gun.costPerHour.map((rate) => costPerHourText(rate, wording)),
    count > 0 ? t("analysis.guns.aloneCount", { count }) : t("analysis.guns.neverAlone"),
  ];
  const row = rowOf(`gun ${gun.id}`, gun.name, gun.alone, facts, wording);
  return { ...row, link: { title: gun.name, recordedBy: gun.id } };
}

function crewRow({ guns, pool }: Crew, wording: Wording): PoolRowView {
  const { t } = wording;
  const names = guns.map((gun) => gun.name);
  const label =
    names.length > NAMED_IN_CREW
      ? t("analysis.guns.crewOfMany", { first: names[0] ?? "", count: names.length - 1 })
      : t("analysis.guns.crew", { guns: names.join(", ") });
  const row = rowOf(`crew ${guns[0]?.id}`, label, pool, poolFacts(pool, wording), wording);
  return { ...row, shared: true };
}

/** A gun's own figure comes from the racks that it coated alone. Shared racks have rows of their own. */
export function gunRows({ guns, crews }: GunReport, wording: Wording): PoolRowView[] {
  return [
    ...crews.map((crew) => crewRow(crew, wording)),
    ...guns.map((gun) => gunRow(gun, wording)),
  ];
}
