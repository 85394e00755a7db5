import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, useToaster } from "@/design-system";
import type { GunGroup } from "@/domain/catalogue/entries";
import { useAttempt } from "@/screens/hooks/use-attempt";

/** A gun talks to one device at a time, so this one lets go before another can take over. */
export function ReleaseButton({ group: { name, serials } }: { group: GunGroup }): ReactNode {
  const { t } = useWording();
  const { fleet } = useWorkspace();
  const toast = useToaster();
  const { busy, attempt } = useAttempt();
  const released = useSignal(fleet.released).serials;
  const allReleased = serials.every((serial) => released.includes(serial));

  async function toggle(): Promise<void> {
    if (allReleased) return fleet.takeBack(serials);
    await fleet.release(serials);
    toast(t("devices.release.done", { name }));
  }

  return (
    <ActionButton
      variant="outline"
      icon={allReleased ? "link" : "link-off"}
      label={t(allReleased ? "devices.release.takeBack" : "devices.release.action")}
      busy={busy}
      onPress={() => attempt(toggle)}
    />
  );
}
