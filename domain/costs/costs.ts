import { sumOf } from "@/core/numbers";
import type { Currency, Prices } from "@/domain/costs/prices";
import type { Quantities } from "@/domain/samples/tally";

export type Costs = {
  currency: Currency;
  powder: number | null;
  air: number | null;
  energy: number | null;
  /** The sum of those that have a price; blank when none has. */
  total: number | null;
  /** Something was used that has no price, so the total is a lower bound. */
  unpriced: boolean;
};

/** Currencies are never added or converted. */
export type MoneyByCurrency = Partial<Record<Currency, number>>;

export const priced = (quantity: number | null, price: number | null): number | null =>
  quantity === null || price === null ? null : quantity * price;

export function costsOf(used: Quantities, prices: Prices): Costs {
  const powder = priced(used.powderKg, prices.powderPerKg);
  const air = priced(used.airM3, prices.airPerM3);
  const energy = priced(used.energyKWh, prices.energyPerKWh);
  const known = [powder, air, energy].filter((cost) => cost !== null);
  return {
    currency: prices.currency,
    powder,
    air,
    energy,
    total: known.length === 0 ? null : sumOf(known, (cost) => cost),
    unpriced:
      (powder === null && used.powderKg > 0) ||
      (air === null && used.airM3 > 0) ||
      (energy === null && used.energyKWh > 0),
  };
}

export function addMoney(
  money: MoneyByCurrency,
  currency: Currency,
  amount: number | null,
): MoneyByCurrency {
  return amount === null ? money : { ...money, [currency]: (money[currency] ?? 0) + amount };
}
