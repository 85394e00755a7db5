import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { dotted } from "@/components/wording/dotted";
import { useWorkspace } from "@/composition/react";
import {
  ActionButton,
  AppText,
  Row,
  Sheet,
  SwitchRow,
  TextField,
  useToaster,
} from "@/design-system";
import type { PairedGun } from "@/domain/guns/paired-gun";
import { useGunActions } from "@/screens/devices/use-gun-actions";
import { useNameForm } from "@/screens/devices/use-name-form";
import { useAttempt } from "@/screens/hooks/use-attempt";

type Props = { gun: PairedGun; renaming: boolean; onClose: () => void };

/** All that a swipe offers, without the swipe. */
export function GunSheet({ gun, renaming, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { pairedGuns } = useWorkspace();
  const { toggleFavourite, forget } = useGunActions();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const form = useNameForm(gun, onClose);
  const { id: serial, firmware } = gun;

  async function rename(): Promise<void> {
    if (!form.dirty) return onClose();
    const name = form.submit();
    if (name === null || !(await attempt(() => pairedGuns.update(gun.id, { name })))) return;
    toast(t("devices.actions.renamed", { name }));
    onClose();
  }

  return (
    <Sheet
      open
      title={gun.name}
      closeLabel={t("common.close")}
      onClose={form.close}
      footer={
        <Row gap="s">
          <ActionButton
            grow
            variant="danger"
            label={t("devices.actions.forget")}
            onPress={() => forget(gun)}
          />
          <ActionButton
            grow
            label={t(form.dirty ? "devices.actions.rename" : "common.done")}
            busy={busy}
            onPress={rename}
          />
        </Row>
      }
    >
      <TextField {...form.input} autoFocus={renaming} onSubmit={rename} />
      <SwitchRow
        label={t("devices.actions.favourite")}
        detail={t("devices.actions.favouriteDetail")}
        checked={gun.favourite}
        onChange={() => toggleFavourite(gun)}
      />
      <AppText variant="mono" tone="muted">
        {dotted(
          t("devices.actions.serial", { serial }),
          firmware && t("devices.actions.firmware", { firmware }),
        )}
      </AppText>
    </Sheet>
  );
}
