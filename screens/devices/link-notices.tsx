import type { ReactNode } from "react";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { Banner } from "@/design-system";
import type { PairedGun } from "@/domain/guns/paired-gun";
import { useAttempt } from "@/screens/hooks/use-attempt";

const namesOf = (guns: readonly PairedGun[]): string => guns.map(({ name }) => name).join(", ");

/** The guns that the app does not dial until the user says so. */
export function LinkNotices({ serials }: { serials?: readonly string[] }): ReactNode {
  const { t } = useWording();
  const { fleet, pairedGuns } = useWorkspace();
  const { busy, attempt } = useAttempt();
  const shown = useSignal(pairedGuns).filter(({ id }) => serials?.includes(id) ?? true);
  const unbonded = useSignal(fleet.unbonded);
  const { serials: releasedSerials } = useSignal(fleet.released);
  const released = shown.filter(({ id }) => releasedSerials.includes(id));
  const takeBack = (): void => void attempt(() => fleet.takeBack(released.map(({ id }) => id)));

  return (
    <>
      {(["bondRefused", "bondLost"] as const).map((kind) => {
        const guns = shown.filter(({ id }) =>
          unbonded.some(({ serial, fault }) => serial === id && fault === kind),
        );
        return (
          guns.length > 0 && (
            <Banner
              key={kind}
              icon="lock"
              tone="loss"
              title={t(`devices.unlinked.${kind}.title`)}
              message={`${namesOf(guns)}. ${t(`devices.unlinked.${kind}.body`)}`}
              actions={[{ label: t("devices.unlinked.retry"), onPress: fleet.retryBonds }]}
            />
          )
        );
      })}
      {released.length > 0 && (
        <Banner
          icon="link-off"
          title={t("devices.release.title")}
          message={t("devices.release.body", { names: namesOf(released), count: released.length })}
          actions={[{ label: t("devices.release.takeBack"), busy, onPress: takeBack }]}
        />
      )}
    </>
  );
}
