import type { Span } from "@/core/span";
import { bucketsOf, type Period } from "@/domain/analysis/periods";
import { addMoney, costsOf, type MoneyByCurrency } from "@/domain/costs/costs";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";
import type { AnalysisSource, PricedUsage } from "@/domain/ports/analysis-source";
import type { Quantities } from "@/domain/samples/tally";

type UsageSum = Quantities & {
  /** Something was recorded, even if it was all zeros. */
  recorded: boolean;
  cost: Record<"powder" | "air" | "energy" | "total", MoneyByCurrency>;
  /** The currencies whose cost is a lower bound, for missing data or a missing price. */
  atLeast: readonly Currency[];
  /** Something was used that has no price. */
  unpriced: boolean;
  /** It holds a run with missing data, so every figure is a lower bound. */
  incomplete: boolean;
  open: boolean;
};

export type PeriodUsage = { period: Period; buckets: (Span & UsageSum)[]; total: UsageSum };

const NOTHING_USED: UsageSum = {
  recorded: false,
  powderKg: 0,
  airM3: 0,
  energyKWh: 0,
  cost: { powder: {}, air: {}, energy: {}, total: {} },
  atLeast: [],
  unpriced: false,
  incomplete: false,
  open: false,
};

function addUsage(sum: UsageSum, { used, prices, incomplete, open }: PricedUsage): UsageSum {
  const costs = costsOf(used, prices);
  const plus = (kind: keyof UsageSum["cost"]): MoneyByCurrency =>
    addMoney(sum.cost[kind], costs.currency, costs[kind]);
  // A run without any price belongs to no currency, so each one's total lacks it.
  const understates = (currency: Currency): boolean =>
    (incomplete || costs.unpriced) && (currency === costs.currency || costs.total === null);
  return {
    recorded: true,
    powderKg: sum.powderKg + used.powderKg,
    airM3: sum.airM3 + used.airM3,
    energyKWh: sum.energyKWh + used.energyKWh,
    cost: {
      powder: plus("powder"),
      air: plus("air"),
      energy: plus("energy"),
      total: plus("total"),
    },
    atLeast: CURRENCIES.filter((one) => sum.atLeast.includes(one) || understates(one)),
    unpriced: sum.unpriced || costs.unpriced,
    incomplete: sum.incomplete || incomplete,
    open: sum.open || open,
  };
}

export async function readUsage(source: AnalysisSource, period: Period): Promise<PeriodUsage> {
  const spans = bucketsOf(period);
  const rows = await source.usage(spans);
  return {
    period,
    buckets: spans.map((span, index) => ({
      ...span,
      ...rows.filter((row) => row.bucket === index).reduce(addUsage, NOTHING_USED),
    })),
    total: rows.reduce(addUsage, NOTHING_USED),
  };
}
