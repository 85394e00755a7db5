import { COST_ITEMS } from "@/components/runs/cost-view";
import type { Wording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import type { Powder } from "@/domain/catalogue/entries";
import type { Currency, Prices } from "@/domain/costs/prices";

/** One line for each of the three prices, and one for a recovery share. */
export function pricesSummary(prices: Prices, { t, format }: Wording): string {
  const lines = COST_ITEMS.map(({ per, price }) =>
    t("settings.prices.summary", {
      name: t(`settings.prices.named.${price}`),
      price: format.pricePerUnit(per, prices[price], prices.currency),
    }),
  );
  const share = format.amount("percent", prices.recoveryPct);
  const recovery = prices.recoveryPct === null ? [] : [t("settings.prices.recovery", { share })];
  return [...lines, ...recovery].join("\n");
}

export function powderSummary(powder: Powder, currency: Currency, { t, format }: Wording): string {
  const price =
    powder.pricePerKg === null
      ? t("settings.powders.defaultPrice")
      : format.pricePerUnit("powderPrice", powder.pricePerKg, currency);
  return dotted(
    price,
    powder.densityGcm3 !== null && format.amount("density", powder.densityGcm3),
    powder.recoveryPct === 0 && t("settings.prices.toWaste"),
  );
}
