import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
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
import type { Device } from "@/domain/catalogue/entries";
import { useDeviceActions } from "@/screens/devices/use-device-actions";
import { useNameForm } from "@/screens/devices/use-name-form";
import { useAttempt } from "@/screens/hooks/use-attempt";

type Props = { device: Device; renaming: boolean; onClose: () => void };

/** All that a swipe offers, without the swipe. */
export function DeviceSheet({ device, renaming, onClose }: Props): ReactNode {
  const { t } = useWording();
  const { devices } = useWorkspace();
  const { toggleFavourite, forget } = useDeviceActions();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const form = useNameForm(device, onClose);
  const { id: serial, firmware } = device;

  async function rename(): Promise<void> {
    if (!form.dirty) return onClose();
    const name = form.submit();
    if (name === null || !(await attempt(() => devices.update(device.id, { name })))) return;
    toast(t("devices.actions.renamed", { name }));
    onClose();
  }

  return (
    <Sheet
      open
      title={device.name}
      closeLabel={t("common.close")}
      onClose={form.close}
      footer={
        <Row gap="s">
          <ActionButton
            grow
            variant="danger"
            label={t("devices.actions.forget")}
            onPress={() => forget(device)}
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
        checked={device.favourite}
        onChange={() => toggleFavourite(device)}
      />
      <AppText variant="mono" tone="muted">
        {t("devices.actions.serial", { serial })}
        {firmware && ` · ${t("devices.actions.firmware", { firmware })}`}
      </AppText>
    </Sheet>
  );
}
