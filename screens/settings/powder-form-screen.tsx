import { type ReactNode, useState } from "react";
import { numberField, textField, useForm } from "@/components/forms";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, Page, Panel, SwitchRow, TextField, useToaster } from "@/design-system";
import { POWDER_RULES } from "@/domain/input/field-rules";
import { nameRule } from "@/domain/input/text-rule";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function PowderFormScreen({ route }: ScreenProps<"PowderForm">): ReactNode {
  const { t } = useWording();
  const { powders, prices } = useWorkspace();
  const navigation = useAppNavigation();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const { askAndDelete } = useDeletion();
  // As they stood on opening: once saved, a new powder would find its own name taken.
  const [known] = useState(powders.get);
  const powder = known.find(({ id }) => id === route.params?.powderId);
  const taken = known.filter((other) => other !== powder).map(({ name }) => name);

  const form = useForm({
    name: textField(nameRule(taken), powder?.name ?? ""),
    pricePerKg: numberField(
      POWDER_RULES.pricePerKg,
      powder?.pricePerKg ?? null,
      useSignal(prices).currency,
    ),
    densityGcm3: numberField(POWDER_RULES.densityGcm3, powder?.densityGcm3 ?? null),
  });
  const [toWaste, setToWaste] = useState(powder?.recoveryPct === 0);
  const leave = useLeaveGuard(form.dirty || toWaste !== (powder?.recoveryPct === 0));

  async function save(): Promise<void> {
    const values = form.submit();
    const own = { id: powder?.id, recoveryPct: toWaste ? 0 : undefined };
    if (!values || !(await attempt(() => powders.save({ ...values, ...own })))) return;
    toast(t("settings.powders.saved"));
    leave();
  }

  async function erase(id: string, name: string): Promise<void> {
    const question = {
      title: t("settings.powders.eraseTitle", { name }),
      message: t("settings.powders.eraseBody"),
    };
    if (!(await askAndDelete(question, () => powders.remove(id)))) return;
    toast(t("settings.powders.erased", { name }));
    leave();
  }

  return (
    <Page
      narrow
      title={t(powder ? "settings.powders.editTitle" : "settings.powders.newTitle")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={<ActionButton label={t("common.save")} busy={busy} onPress={save} />}
    >
      <Panel>
        <TextField label={t("settings.powders.name")} {...form.field("name")} />
        <TextField
          label={t("settings.powders.price")}
          hint={t("settings.powders.priceHint")}
          {...form.field("pricePerKg")}
        />
        <TextField
          label={t("settings.powders.density")}
          hint={t("settings.powders.densityHint")}
          {...form.field("densityGcm3")}
        />
        <SwitchRow
          label={t("settings.prices.toWaste")}
          detail={t("settings.prices.toWasteHint")}
          checked={toWaste}
          onChange={setToWaste}
        />
      </Panel>
      {powder && (
        <ActionButton
          variant="danger"
          icon="delete"
          label={t("settings.powders.erase")}
          onPress={() => erase(powder.id, powder.name)}
        />
      )}
    </Page>
  );
}
