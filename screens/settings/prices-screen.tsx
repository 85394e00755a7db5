import type { ReactNode } from "react";
import { type FormField, numberField, useForm } from "@/components/forms";
import { PriceInputs, priceFields } from "@/components/settings/price-inputs";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, AppText, Page, Panel, TextField, useToaster } from "@/design-system";
import { POWDER_RULES } from "@/domain/input/field-rules";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

/** With a currency, it confirms every price in it, the powders' too, and only then switches. */
export function PricesScreen({ route }: ScreenProps<"Prices">): ReactNode {
  const { t } = useWording();
  const workspace = useWorkspace();
  const navigation = useAppNavigation();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const stored = useSignal(workspace.prices);
  const switching = route.params?.currency !== undefined;
  const currency = route.params?.currency ?? stored.currency;
  const powders = useSignal(workspace.powders).filter(
    (powder) => switching && powder.pricePerKg !== null,
  );

  const form = useForm(priceFields({ ...stored, currency }));
  const powderForm = useForm<Record<string, FormField<number | null>>>(
    Object.fromEntries(
      powders.map(({ id, pricePerKg }) => [
        id,
        numberField(POWDER_RULES.pricePerKg, pricePerKg, currency),
      ]),
    ),
  );
  const leave = useLeaveGuard(form.dirty || powderForm.dirty);

  async function save(): Promise<void> {
    const [prices, powderPrices] = [form.submit(), powderForm.submit()];
    if (!prices || !powderPrices) return;
    const saved = await attempt(() =>
      workspace.prices.update({ ...prices, currency }, powderPrices),
    );
    if (!saved) return;
    toast(t("settings.prices.saved"));
    leave();
  }

  const currencyName = t(`settings.costs.currencies.${currency}`);
  return (
    <Page
      narrow
      title={t(switching ? "settings.prices.confirmTitle" : "settings.prices.title")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <ActionButton
          label={t(switching ? "settings.prices.confirm" : "common.save")}
          busy={busy}
          onPress={save}
        />
      }
    >
      <AppText variant="caption">
        {switching
          ? t("settings.prices.confirmBody", { currency: currencyName })
          : t("settings.prices.frozen")}
      </AppText>
      <Panel>
        <PriceInputs field={form.field} powderHint={t("settings.prices.powderHint")} />
      </Panel>
      {powders.length > 0 && (
        <Panel label={t("settings.powders.title")}>
          {powders.map(({ id, name }) => (
            <TextField key={id} label={name} {...powderForm.field(id)} />
          ))}
        </Panel>
      )}
    </Page>
  );
}
