import { CURRENCIES, type Currency } from "@/domain/costs/prices";

/** A cost for each hour or square metre. `atLeast`: data or a price is missing behind it. */
export type Rate = { currency: Currency; cost: number; atLeast: boolean };

/** Σ cost ÷ Σ amount, for each currency by itself. */
export class RateSum {
  private readonly sums = CURRENCIES.map((currency) => ({
    currency,
    cost: 0,
    amount: 0,
    atLeast: false,
  }));

  add(currency: Currency, cost: number, amount: number, atLeast: boolean): void {
    const sum = this.sums[CURRENCIES.indexOf(currency)];
    if (!sum) return;
    sum.cost += cost;
    sum.amount += amount;
    sum.atLeast ||= atLeast;
  }

  rates(): Rate[] {
    return this.sums
      .filter(({ amount }) => amount > 0)
      .map(({ currency, cost, amount, atLeast }) => ({ currency, cost: cost / amount, atLeast }));
  }
}
