import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { ActionButton, AppText, Panel } from "@/design-system";

/** Stands where a chart of cost would be. */
export function NoPrices({
  label,
  onSetPrices,
}: {
  label: string;
  onSetPrices(): void;
}): ReactNode {
  const { t } = useWording();
  return (
    <Panel grow hatched label={label}>
      <AppText variant="heading">{t("format.noPrice")}</AppText>
      <AppText>{t("analysis.usage.noPriceBody")}</AppText>
      <ActionButton
        compact
        variant="outline"
        label={t("analysis.usage.setPrices")}
        onPress={onSetPrices}
      />
    </Panel>
  );
}
