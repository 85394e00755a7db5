export const CURRENCIES = ["EUR", "USD"] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Metric unit prices. A blank one reads "No price set", never 0. */
export type Prices = {
  currency: Currency;
  powderPerKg: number | null;
  airPerM3: number | null;
  energyPerKWh: number | null;
};

export const NO_PRICES: Prices = {
  currency: "EUR",
  powderPerKg: null,
  airPerM3: null,
  energyPerKWh: null,
};

/** A powder's own price stands in for the default one. */
export function pricesWithPowder(
  prices: Prices,
  powder: { pricePerKg: number | null } | undefined,
): Prices {
  return { ...prices, powderPerKg: powder?.pricePerKg ?? prices.powderPerKg };
}
