import type { ReactNode } from "react";
import { type Form, type FormField, numberField } from "@/components/forms";
import { useWording } from "@/components/wording";
import { TextField } from "@/design-system";
import type { Prices } from "@/domain/costs/prices";
import { PRICE_RULES } from "@/domain/input/field-rules";

type PriceFields = Record<keyof typeof PRICE_RULES, FormField<number | null>>;

export function priceFields(prices: Prices): PriceFields {
  const field = (name: keyof PriceFields): FormField<number | null> =>
    numberField(PRICE_RULES[name], prices[name], prices.currency);
  return {
    powderPerKg: field("powderPerKg"),
    airPerM3: field("airPerM3"),
    energyPerKWh: field("energyPerKWh"),
    recoveryPct: field("recoveryPct"),
  };
}

type Props = { field: Form<PriceFields>["field"]; powderHint?: string };

export function PriceInputs({ field, powderHint }: Props): ReactNode {
  const { t } = useWording();
  return (
    <>
      <TextField
        label={t("settings.prices.powderPerKg")}
        hint={powderHint}
        {...field("powderPerKg")}
      />
      <TextField label={t("settings.prices.airPerM3")} {...field("airPerM3")} />
      <TextField label={t("settings.prices.energyPerKWh")} {...field("energyPerKWh")} />
      <TextField
        label={t("settings.prices.recoveryPct")}
        hint={t("settings.prices.recoveryHint")}
        {...field("recoveryPct")}
      />
    </>
  );
}
