import type { ReactNode } from "react";
import { setupText } from "@/components/batch/setup-view";
import { textField, useForm } from "@/components/forms";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import {
  ActionButton,
  AppText,
  IconButton,
  ListRow,
  Sheet,
  TextField,
  useConfirm,
  useToaster,
} from "@/design-system";
import { heldNow } from "@/domain/batch/group-actions";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { BatchAction } from "@/domain/batch/plan";
import type { BoothSetup, GunGroup } from "@/domain/catalogue/entries";
import { nameRule } from "@/domain/input/text-rule";
import { useGunNames, useGuns } from "@/screens/groups/use-members";
import { useSetupsOf } from "@/screens/groups/use-setups";
import { useAttempt } from "@/screens/hooks/use-attempt";
import { useDeletion } from "@/screens/hooks/use-deletion";
import { useDiscardQuestion } from "@/screens/hooks/use-discard-question";

type Props = { group: GunGroup; onPick(action: BatchAction): void; onClose(): void };

export function SetupsSheet({ group, onPick, onClose }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const workspace = useWorkspace();
  const confirm = useConfirm();
  const toast = useToaster();
  const mayDiscard = useDiscardQuestion();
  const { busy, attempt } = useAttempt();
  const { askAndDelete } = useDeletion();
  const nameOf = useGunNames();
  const held = useGunStates(useGuns(group.serials), sameLinkAndSetpoints).map(heldNow);
  const setups = useSetupsOf(group.id);
  // A badge shows only the name, so a setup may not share one with a recipe.
  const taken = [...setups, ...useSignal(workspace.recipes)].map(({ name }) => name);
  const form = useForm({ name: textField(nameRule(taken), "") });
  const absent = group.serials.filter((_, index) => !held[index]).map(nameOf);
  const noneConnected = absent.length === held.length;

  async function store(name: string, id?: string): Promise<boolean> {
    const saved = await attempt(() => workspace.saveSetup({ id, name, groupId: group.id }));
    if (saved) toast(t("batch.setups.saved", { name }));
    return saved;
  }

  async function saveNew(): Promise<void> {
    const typed = noneConnected ? null : form.submit();
    if (typed && (await store(typed.name))) form.reset();
  }

  async function overwrite({ id, name }: BoothSetup): Promise<void> {
    const agreed = await confirm({
      title: t("batch.setups.overwriteTitle", { name }),
      message: t("batch.setups.overwriteBody"),
      confirmLabel: t("batch.setups.overwrite"),
      cancelLabel: t("common.cancel"),
    });
    if (agreed) await store(name, id);
  }

  function remove({ id, name }: BoothSetup): void {
    const title = t("batch.setups.deleteTitle", { name });
    const message = t("batch.setups.deleteBody");
    void askAndDelete({ title, message }, () => workspace.setups.remove(id));
  }

  async function leave(then: () => void): Promise<void> {
    if (!form.dirty || (await mayDiscard())) then();
  }

  const absence = noneConnected
    ? t("batch.setups.noneConnected")
    : t("batch.setups.absent", { guns: absent.join(", ") });

  return (
    <Sheet
      open
      eyebrow={group.name}
      title={t("batch.setups.title")}
      closeLabel={t("common.close")}
      onClose={() => leave(onClose)}
      footer={
        <>
          <TextField
            label={t("batch.setups.name")}
            hint={absent.length > 0 ? absence : undefined}
            onSubmit={saveNew}
            {...form.field("name")}
          />
          <ActionButton
            label={t("batch.setups.save")}
            busy={busy}
            disabled={noneConnected}
            onPress={saveNew}
          />
        </>
      }
    >
      <AppText variant="caption" tone="muted">
        {t("batch.setups.about")}
      </AppText>
      {setups.map((setup) => (
        <ListRow
          key={setup.id}
          title={setup.name}
          detail={setupText(setup, group.serials, wording)}
          onPress={() => leave(() => onPick({ kind: "setup", setup }))}
          actions={
            <>
              <IconButton
                booth
                icon="save-as"
                label={t("batch.setups.overwriteNamed", { name: setup.name })}
                disabled={noneConnected}
                onPress={() => overwrite(setup)}
              />
              <IconButton
                booth
                icon="delete-outline"
                label={t("batch.setups.deleteNamed", { name: setup.name })}
                onPress={() => remove(setup)}
              />
            </>
          }
        />
      ))}
    </Sheet>
  );
}
