import { sumOf } from "@/core/numbers";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";

/** A cost for each hour or square metre. `atLeast`: data or a price is missing behind it. */
export type Rate = { currency: Currency; cost: number; atLeast: boolean };

/** Σ cost ÷ Σ amount, for each currency by itself. */
export function ratesOf<Item extends { currency: Currency }>(
  items: readonly Item[],
  of: Record<"cost" | "amount" | "atLeast", (item: Item) => number>,
): Rate[] {
  return CURRENCIES.flatMap((currency) => {
    const own = items.filter((item) => item.currency === currency);
    const [amount, atLeast] = [sumOf(own, of.amount), sumOf(own, of.atLeast) > 0];
    return amount > 0 ? { currency, cost: sumOf(own, of.cost) / amount, atLeast } : [];
  });
}
