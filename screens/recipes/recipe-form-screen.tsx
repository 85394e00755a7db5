import { type ReactNode, useState } from "react";
import { useForm } from "@/components/forms";
import { recipeFields } from "@/components/recipes/recipe-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { ActionButton, AppText, Page, Panel, Row, TextField, useToaster } from "@/design-system";
import type { Recipe } from "@/domain/catalogue/entries";
import type { Setpoints } from "@/domain/guns/gun";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { type ScreenProps, useAppNavigation } from "@/screens/routes";

export function RecipeFormScreen({ route }: ScreenProps<"RecipeForm">): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { recipes, presets } = useWorkspace();
  const { askAndDelete } = useDeletion();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  // As they were on opening, so that a saved recipe does not clash with its own name on the way out.
  const [book] = useState(presets.get);
  const stored = book.recipes.find(({ id }) => id === route.params?.recipeId);
  const form = useForm(recipeFields(stored, book));
  const leave = useLeaveGuard(form.dirty);

  async function save(): Promise<void> {
    const values = form.submit();
    if (!values || !(await attempt(() => recipes.save({ ...stored, ...values })))) return;
    toast(t("recipes.saved", { name: values.name }));
    leave();
  }

  async function remove({ id, name }: Recipe): Promise<void> {
    const question = {
      title: t("recipes.remove.title", { name }),
      message: t("recipes.remove.body"),
    };
    if (!(await askAndDelete(question, () => recipes.remove(id)))) return;
    toast(t("recipes.remove.done", { name }));
    leave();
  }

  const input = (field: keyof Setpoints): ReactNode => (
    <TextField grow label={t(`devices.setpoint.${field}`)} {...form.field(field)} />
  );

  return (
    <Page
      narrow
      title={t(stored ? "recipes.edit" : "recipes.add")}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={<ActionButton label={t("common.save")} busy={busy} onPress={save} />}
    >
      <Panel>
        <TextField label={t("recipes.name")} {...form.field("name")} />
        <Row align="flex-start">
          {input("kV")}
          {input("mA")}
        </Row>
        <Row align="flex-start">
          {input("powderFlowPct")}
          {input("airFlowM3h")}
        </Row>
      </Panel>
      <AppText variant="caption" tone="muted">
        {t("recipes.changesNoGun")}
      </AppText>
      {stored && (
        <ActionButton
          variant="danger"
          icon="delete"
          label={t("recipes.remove.action")}
          onPress={() => remove(stored)}
        />
      )}
    </Page>
  );
}
