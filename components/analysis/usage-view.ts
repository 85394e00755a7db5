import type { ChartView } from "@/components/analysis/chart-view";
import { bucketLabel, bucketName, bucketTitle } from "@/components/analysis/period-view";
import { joinFigure, type Wording } from "@/components/wording";
import type { FigureProps } from "@/design-system";
import type { ChartSeries } from "@/design-system/charts";
import type { PeriodUsage } from "@/domain/analysis/usage";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";

const QUANTITIES = [
  { field: "powderKg", kind: "mass", tone: "powder" },
  { field: "airM3", kind: "airVolume", tone: "air" },
  { field: "energyKWh", kind: "energy", tone: "energy" },
] as const;

type UsageCard = { label: string; total: FigureProps; detail: string; chart: ChartView };

type UsageView = {
  cards: UsageCard[];
  /** Nothing has a price, so there is no chart of cost. */
  noPrice: boolean;
  notes: string[];
};

type CardParts = Pick<UsageCard, "total" | "detail"> & {
  unit: string;
  series: ChartSeries;
  textOf(bucket: PeriodUsage["total"]): string;
};

function cardOf({ period, buckets }: PeriodUsage, parts: CardParts, wording: Wording): UsageCard {
  const { t } = wording;
  const { total, detail, unit, series, textOf } = parts;
  const title = t(`analysis.by.${period.grain}`, { what: series.name });
  const spoken = [total.prefix, joinFigure({ unit: "", ...total })].filter(Boolean).join(" ");
  return {
    label: series.name,
    total,
    detail,
    chart: {
      kind: "bar",
      title,
      summary: t("analysis.usage.summary", { title, total: spoken, detail }),
      unit: t(`analysis.by.${period.grain}`, { what: unit }),
      categories: buckets.map(({ fromMs }) => bucketLabel(period.grain, fromMs, wording)),
      series: [series],
      points: buckets.map(({ fromMs, toMs, ...bucket }, index) =>
        series.values[index] === null
          ? null
          : {
              name: bucketTitle(period.grain, fromMs, wording),
              value: textOf(bucket),
              runs: { usedIn: { fromMs, toMs } },
            },
      ),
    },
  };
}

function quantityParts(
  { period, buckets, total }: PeriodUsage,
  { field, kind, tone }: (typeof QUANTITIES)[number],
  wording: Wording,
): CardParts {
  const { t, format } = wording;
  const peak = buckets.reduce((most, bucket) => (bucket[field] > most[field] ? bucket : most));
  const when = bucketName(period.grain, peak.fromMs, wording);
  const amount = format.amount(kind, peak[field]);
  return {
    total: format.figure(kind, total[field]),
    detail: peak[field] > 0 ? t("analysis.usage.peak", { amount, when }) : "",
    unit: format.unit(kind),
    textOf: (bucket) => format.atLeast(format.amount(kind, bucket[field]), bucket.incomplete),
    series: {
      name: t(`analysis.usage.${field}`),
      tone,
      values: buckets.map((one) => (one.recorded ? format.toShown(kind, one[field]) : null)),
    },
  };
}

function costParts(
  usage: PeriodUsage,
  currency: Currency,
  name: string,
  wording: Wording,
): CardParts {
  const { t, format } = wording;
  const { cost, atLeast } = usage.total;
  const money = (kind: keyof typeof cost): string => {
    const amount = cost[kind][currency];
    return amount === undefined ? t("analysis.usage.withoutPrice") : format.money(amount, currency);
  };
  return {
    total: {
      value: money("total"),
      prefix: format.boundOf("atLeast", money("total"), atLeast.includes(currency)),
    },
    detail: t("analysis.usage.items", {
      powder: money("powder"),
      air: money("air"),
      energy: money("energy"),
    }),
    unit: format.currencySign(currency),
    textOf: (bucket) =>
      format.atLeast(
        format.money(bucket.cost.total[currency] ?? null, currency),
        bucket.atLeast.includes(currency),
      ),
    series: {
      name,
      tone: "neutral",
      values: usage.buckets.map((bucket) => bucket.cost.total[currency] ?? null),
      hatched: usage.buckets.map((bucket) => bucket.atLeast.includes(currency)),
    },
  };
}

export function usageView(usage: PeriodUsage, wording: Wording): UsageView {
  const { t } = wording;
  const { total } = usage;
  const currencies = CURRENCIES.filter((currency) => total.cost.total[currency] !== undefined);
  const several = currencies.length > 1;
  const noPrice = currencies.length === 0;
  const costName = (currency: Currency): string =>
    several ? t("analysis.usage.costIn", { currency }) : t("analysis.usage.cost");
  const applies = {
    incomplete: total.incomplete,
    unpriced: total.unpriced && !noPrice,
    open: total.open,
    currencies: several,
    midnight: true,
  };
  return {
    cards: [
      ...QUANTITIES.map((quantity) => quantityParts(usage, quantity, wording)),
      ...currencies.map((currency) => costParts(usage, currency, costName(currency), wording)),
    ].map((parts) => cardOf(usage, parts, wording)),
    noPrice,
    notes: (["incomplete", "unpriced", "open", "currencies", "midnight"] as const)
      .filter((note) => applies[note])
      .map((note) => t(`analysis.usage.${note}`)),
  };
}
