import { COST_ITEMS } from "@/components/runs/cost-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Powder } from "@/domain/catalogue/entries";
import type { Currency, Prices } from "@/domain/costs/prices";

/** One line for each of the three prices. */
export function pricesSummary(prices: Prices, { t, format }: Wording): string {
  return COST_ITEMS.map(({ per, price }) =>
    t("settings.prices.summary", {
      name: t(`settings.prices.named.${price}`),
      price: format.pricePerUnit(per, prices[price], prices.currency),
    }),
  ).join("\n");
}

export function powderSummary(powder: Powder, currency: Currency, { t, format }: Wording): string {
  const price =
    powder.pricePerKg === null
      ? t("settings.powders.defaultPrice")
      : format.pricePerUnit("powderPrice", powder.pricePerKg, currency);
  if (powder.densityGcm3 === null) return price;
  return dotted(price, format.amount("density", powder.densityGcm3));
}
