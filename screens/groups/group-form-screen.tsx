import { type ReactNode, useState } from "react";
import { numberField, textField, useForm } from "@/components/forms";
import { MemberOrder } from "@/components/groups/member-order";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { ActionButton, AppText, Page, TextField, TwoPane } from "@/design-system";
import type { GunGroup } from "@/domain/catalogue/entries";
import { PRICE_RULES } from "@/domain/input/field-rules";
import { nameRule } from "@/domain/input/text-rule";
import { MemberPicker } from "@/screens/groups/member-picker";
import { ReleaseButton } from "@/screens/groups/release-button";
import { useGunNames } from "@/screens/groups/use-members";
import { useSetupsOf } from "@/screens/groups/use-setups";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useLeaveGuard } from "@/screens/hooks/use-leave-guard";
import { useOpenRunOfGroup } from "@/screens/recording/use-open-run";
import { type ScreenProps, showBoard, showTab, useAppNavigation } from "@/screens/routes";

export function GroupFormScreen({ route }: ScreenProps<"GroupForm">): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { groups, deleteGroup } = useWorkspace();
  const { askAndDelete } = useDeletion();
  const { busy, attempt } = useAttempt();
  const nameOf = useGunNames();
  // As they were on opening, so that the form does not answer to its own save or delete.
  const [known] = useState(groups.get);
  const stored = known.find((group) => group.id === route.params?.groupId);
  const setups = useSetupsOf(stored?.id);
  const recording = useOpenRunOfGroup(stored?.id) !== undefined;
  const taken = known.filter((group) => group !== stored).map((group) => group.name);
  const form = useForm({
    name: textField(nameRule(taken), stored?.name ?? ""),
    recoveryPct: numberField(PRICE_RULES.recoveryPct, stored?.recoveryPct ?? null),
  });
  const [serials, setSerials] = useState(stored?.serials ?? []);
  const [submitted, setSubmitted] = useState(false);
  const leave = useLeaveGuard(form.dirty || serials.join() !== (stored?.serials ?? []).join());

  async function save(): Promise<void> {
    setSubmitted(true);
    const typed = form.submit();
    if (!typed || serials.length === 0) return;
    await attempt(async () => {
      const { id } = await groups.save({
        id: stored?.id,
        name: typed.name,
        serials,
        recoveryPct: typed.recoveryPct ?? undefined,
      });
      leave(stored ? undefined : () => showBoard(navigation, id));
    });
  }

  async function remove({ id, name }: GunGroup): Promise<void> {
    const count = setups.length;
    const question = {
      title: t("groups.form.deleteTitle", { name }),
      message: count > 0 ? t("groups.form.deleteSetups", { count }) : t("groups.form.deleteBody"),
    };
    if (await askAndDelete(question, () => deleteGroup(id))) {
      leave(() => showTab(navigation, "Groups", { screen: "GroupList", pop: true }));
    }
  }

  return (
    <Page
      title={t(stored ? "groups.form.editTitle" : "groups.create")}
      back={{ label: t("common.cancel"), icon: "close", onPress: navigation.goBack }}
      footer={<ActionButton label={t("common.save")} busy={busy} onPress={save} />}
    >
      <TwoPane
        first={
          <>
            <TextField
              label={t("groups.form.name")}
              placeholder={t("groups.form.namePlaceholder")}
              {...form.field("name")}
            />
            <MemberPicker
              groupId={stored?.id}
              ids={serials}
              error={submitted && serials.length === 0 ? t("groups.form.noMembers") : undefined}
              onChange={setSerials}
            />
          </>
        }
        second={
          <>
            <MemberOrder ids={serials} nameOf={nameOf} onChange={setSerials} />
            {stored && (
              <TextField
                label={t("settings.prices.recoveryPct")}
                hint={t("settings.prices.groupRecoveryHint")}
                {...form.field("recoveryPct")}
              />
            )}
            {stored && stored.serials.length > 0 && <ReleaseButton group={stored} />}
            {stored && (
              <ActionButton
                variant="danger"
                icon="delete-outline"
                label={t("groups.form.delete")}
                disabled={recording}
                onPress={() => remove(stored)}
              />
            )}
            {recording && (
              <AppText variant="caption" tone="muted" align="center">
                {t("common.refused.openSession")}
              </AppText>
            )}
          </>
        }
      />
    </Page>
  );
}
