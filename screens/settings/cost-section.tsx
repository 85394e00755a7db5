import type { ReactNode } from "react";
import { pricesSummary } from "@/components/settings/settings-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ListRow, Panel, SelectField } from "@/design-system";
import { CURRENCIES, type Currency } from "@/domain/costs/prices";
import { useAppNavigation } from "@/screens/routes";
import { useWhileIdle } from "@/screens/settings/use-while-idle";

export function CostSection(): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const whileIdle = useWhileIdle();
  const prices = useSignal(workspace.prices);
  const powders = useSignal(workspace.powders);
  const recipes = useSignal(workspace.recipes);

  // The currency changes only together with the prices that are confirmed in it.
  function choose(currency: Currency): void {
    if (currency !== prices.currency) whileIdle(() => navigation.navigate("Prices", { currency }));
  }

  return (
    <>
      <Panel label={t("settings.costs.label")}>
        <SelectField
          label={t("settings.costs.currency")}
          options={CURRENCIES.map((value) => ({
            value,
            label: t(`settings.costs.currencies.${value}`),
          }))}
          value={prices.currency}
          onChange={choose}
          doneLabel={t("common.done")}
        />
        <ListRow
          icon="payments"
          title={t("settings.costs.prices")}
          detail={pricesSummary(prices, wording)}
          onPress={() => navigation.navigate("Prices")}
        />
        <ListRow
          icon="grain"
          title={t("settings.costs.powders")}
          detail={t("settings.costs.powderCount", { count: powders.length })}
          onPress={() => navigation.navigate("Powders")}
        />
      </Panel>
      <ListRow
        icon="palette"
        title={t("settings.costs.recipes")}
        detail={t("settings.costs.recipeCount", { count: recipes.length })}
        onPress={() => navigation.navigate("Recipes")}
      />
    </>
  );
}
