import { costPerHourTexts } from "@/components/analysis/breakdown-view";
import type { ChartView } from "@/components/analysis/chart-view";
import type { Wording } from "@/components/wording";
import type { ChartSeries } from "@/design-system/charts";
import type { GunReport, GunSummary } from "@/domain/analysis/gun-report";
import type { RunPool } from "@/domain/analysis/pool";
import { CURRENCIES } from "@/domain/costs/prices";

export type CompareView = {
  /** Blank until a run is weighed. */
  efficiency: ChartView | null;
  efficiencyNotes: string[];
  /** One for each currency. */
  costs: ChartView[];
  costNotes: string[];
};

const NAME_END = 5;

/** Guns' names tend to differ at the end, so a long one loses its middle. */
function axisName(name: string): string {
  const letters = [...name];
  if (letters.length <= 2 * NAME_END + 2) return name;
  return `${letters.slice(0, NAME_END).join("")}…${letters.slice(-NAME_END).join("")}`;
}

function gunChart(
  guns: readonly GunSummary[],
  chart: Pick<ChartView, "title" | "unit" | "series" | "range">,
  figuresOf: (gun: GunSummary) => string[],
  { t }: Wording,
): ChartView {
  const entries = guns.map((gun) =>
    t("analysis.guns.entry", {
      name: gun.name,
      figures: figuresOf(gun).join(", ") || t("format.blank"),
    }),
  );
  return {
    ...chart,
    kind: "bar",
    everyLabel: true,
    categories: guns.map((gun) => axisName(gun.name)),
    summary: t("analysis.guns.summary", { title: chart.title, entries: entries.join("; ") }),
  };
}

function efficiencyChart({ guns, crews }: GunReport, wording: Wording): ChartView | null {
  const { t, format } = wording;
  const sharedBy = (gun: GunSummary): RunPool | undefined =>
    crews.find((crew) => crew.guns.some(({ id }) => id === gun.id))?.pool;
  const worded = (pool?: RunPool): string[] =>
    pool && pool.efficiencyPct !== null
      ? [format.atMost(format.amount("percent", pool.efficiencyPct), pool.counts.atMost > 0)]
      : [];
  const both: ChartSeries[] = [
    {
      name: t("analysis.guns.alone"),
      tone: "efficiency",
      values: guns.map((gun) => gun.alone.efficiencyPct),
    },
    {
      name: t("analysis.guns.shared"),
      tone: "neutral",
      values: guns.map((gun) => sharedBy(gun)?.efficiencyPct ?? null),
      hatched: guns.map(() => true),
    },
  ];
  const series = both.filter(({ values }) => values.some((value) => value !== null));
  if (series.length === 0) return null;
  return gunChart(
    guns,
    { title: t("analysis.guns.efficiency"), unit: format.unit("percent"), series },
    (gun) => [
      ...worded(gun.alone),
      ...worded(sharedBy(gun)).map((figure) => t("analysis.guns.sharedFigure", { figure })),
    ],
    wording,
  );
}

function costCharts({ guns }: GunReport, wording: Wording): ChartView[] {
  const { t, format } = wording;
  const currencies = CURRENCIES.filter((one) => guns.some((gun) => one in gun.costPerHour));
  return currencies.map((currency) => {
    const title =
      currencies.length > 1
        ? t("analysis.guns.costPerHourIn", { currency })
        : t("analysis.guns.costPerHour");
    const values = guns.map((gun) => gun.costPerHour[currency] ?? null);
    const hatched = guns.map((gun) => gun.costAtLeast);
    return gunChart(
      guns,
      {
        title,
        unit: t("analysis.guns.perHour", { cost: format.currencySign(currency) }),
        series: [{ name: title, tone: "powder", values, hatched }],
      },
      (gun) =>
        costPerHourTexts(
          { ...gun, costPerHour: { [currency]: gun.costPerHour[currency] } },
          wording,
        ),
      wording,
    );
  });
}

export function compareView(report: GunReport, wording: Wording): CompareView {
  const { t } = wording;
  const { guns, crews } = report;
  const note = (key: "shared" | "parts" | "atLeast" | "uncosted", applies: boolean): string[] =>
    applies ? [t(`analysis.guns.${key}Note`)] : [];
  return {
    efficiency: efficiencyChart(report, wording),
    efficiencyNotes: [
      ...note("shared", crews.length > 0),
      ...note("parts", guns.filter((gun) => gun.alone.counts.weighed > 0).length > 1),
    ],
    costs: costCharts(report, wording),
    costNotes: [
      ...note(
        "atLeast",
        guns.some((gun) => gun.costAtLeast),
      ),
      ...note(
        "uncosted",
        guns.some((gun) => gun.uncosted > 0),
      ),
    ],
  };
}
