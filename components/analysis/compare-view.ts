import { costPerHourText } from "@/components/analysis/breakdown-view";
import type { ChartView } from "@/components/analysis/chart-view";
import { shortNames } from "@/components/guns/short-names";
import type { Wording } from "@/components/wording";
import type { ChartSeries } from "@/design-system/charts";
import type { GunReport, GunSummary } from "@/domain/analysis/gun-report";
import type { RunPool } from "@/domain/analysis/pool";
import type { Rate } from "@/domain/analysis/rates";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";

export type Comparison = { chart: ChartView; notes: string[] };

type CompareView = {
  /** Blank until a run is weighed. */
  efficiency: Comparison | null;
  /** One for each currency. */
  costs: Comparison[];
};

const NOTES = ["shared", "parts", "atLeast", "uncosted"] as const;
type Note = (typeof NOTES)[number];

const notesOf = (applies: Partial<Record<Note, boolean>>, { t }: Wording): string[] =>
  NOTES.filter((note) => applies[note]).map((note) => t(`analysis.guns.${note}Note`));

const AXIS_NAME_LENGTH = 12;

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
    categories: shortNames(
      guns.map((gun) => gun.name),
      AXIS_NAME_LENGTH,
    ),
    summary: t("analysis.guns.summary", { title: chart.title, entries: entries.join("; ") }),
  };
}

function byEfficiency({ guns, crews }: GunReport, wording: Wording): Comparison | null {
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
  const chart = gunChart(
    guns,
    { title: t("analysis.guns.efficiency"), unit: format.unit("percent"), series },
    (gun) => [
      ...worded(gun.alone),
      ...worded(sharedBy(gun)).map((figure) => t("analysis.guns.sharedFigure", { figure })),
    ],
    wording,
  );
  const weighedAlone = guns.filter((gun) => gun.alone.counts.weighed > 0);
  const applies = { shared: crews.length > 0, parts: weighedAlone.length > 1 };
  return { chart, notes: notesOf(applies, wording) };
}

function byCost(
  guns: readonly GunSummary[],
  currency: Currency,
  title: string,
  wording: Wording,
): Comparison {
  const { t, format } = wording;
  const ratesOf = (gun: GunSummary): Rate[] =>
    gun.costPerHour.filter((rate) => rate.currency === currency);
  const values = guns.map((gun) => ratesOf(gun)[0]?.cost ?? null);
  const hatched = guns.map((gun) => ratesOf(gun).some((rate) => rate.atLeast));
  const chart = gunChart(
    guns,
    {
      title,
      unit: t("analysis.guns.perHour", { cost: format.currencySign(currency) }),
      series: [{ name: title, tone: "powder", values, hatched }],
    },
    (gun) => ratesOf(gun).map((rate) => costPerHourText(rate, wording)),
    wording,
  );
  const uncosted = guns.some((gun) => gun.uncosted > 0);
  return { chart, notes: notesOf({ atLeast: hatched.includes(true), uncosted }, wording) };
}

export function compareView(report: GunReport, wording: Wording): CompareView {
  const { t } = wording;
  const rates = report.guns.flatMap((gun) => gun.costPerHour);
  const currencies = CURRENCIES.filter((one) => rates.some((rate) => rate.currency === one));
  const titleOf = (currency: Currency): string =>
    currencies.length > 1
      ? t("analysis.guns.costPerHourIn", { currency })
      : t("analysis.guns.costPerHour");
  return {
    efficiency: byEfficiency(report, wording),
    costs: currencies.map((currency) => byCost(report.guns, currency, titleOf(currency), wording)),
  };
}
