export const CURRENCIES = ["EUR", "USD"] as const;
export type Currency = (typeof CURRENCIES)[number];

/** Metric unit prices. A blank one reads "No price set", never 0. */
export type Prices = {
  currency: Currency;
  powderPerKg: number | null;
  airPerM3: number | null;
  energyPerKWh: number | null;
  /** The share of overspray that the booth recovers. Blank is unknown, and 0 is none. */
  recoveryPct: number | null;
};

export const NO_PRICES: Prices = {
  currency: "EUR",
  powderPerKg: null,
  airPerM3: null,
  energyPerKWh: null,
  recoveryPct: null,
};

type OwnRecovery = { recoveryPct?: number };

/** A powder's own price stands in for the default one. Its recovery comes first, then the group's. */
export function pricesWithPowder(
  prices: Prices,
  powder: (OwnRecovery & { pricePerKg: number | null }) | undefined,
  group?: OwnRecovery,
): Prices {
  return {
    ...prices,
    powderPerKg: powder?.pricePerKg ?? prices.powderPerKg,
    recoveryPct: powder?.recoveryPct ?? group?.recoveryPct ?? prices.recoveryPct,
  };
}
