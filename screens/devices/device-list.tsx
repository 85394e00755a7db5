import { Fragment, type ReactNode, useState } from "react";
import { KnownGunRow } from "@/components/devices/known-gun-row";
import { deviceSections } from "@/components/devices/known-gun-view";
import { CardGrid } from "@/components/guns/card-grid";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { SectionLabel } from "@/design-system";
import type { Device } from "@/domain/catalogue/entries";
import { DeviceSheet } from "@/screens/devices/device-sheet";
import { useDeviceActions } from "@/screens/devices/use-device-actions";
import { useAppNavigation } from "@/screens/routes";

export function DeviceList({ devices }: { devices: readonly Device[] }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { fleet, presets } = useWorkspace();
  const { clock } = useServices();
  const book = useSignal(presets);
  const { toggleFavourite, forget } = useDeviceActions();
  const [sheet, setSheet] = useState<{ id: string; renaming: boolean } | null>(null);
  const inSheet = devices.find(({ id }) => id === sheet?.id);
  // A forgotten gun's sheet must not open again when it is paired anew.
  if (sheet && !inSheet) setSheet(null);

  return (
    <>
      {deviceSections(devices).map((section) => (
        <Fragment key={section.key}>
          <SectionLabel>{t(`devices.${section.key}`)}</SectionLabel>
          <CardGrid>
            {section.devices.map((device) => (
              <KnownGunRow
                key={device.id}
                device={device}
                gun={fleet.gun(device.id)}
                clock={clock}
                book={book}
                onOpen={() => navigation.navigate("LiveControl", { deviceId: device.id })}
                onMore={() => setSheet({ id: device.id, renaming: false })}
                onRename={() => setSheet({ id: device.id, renaming: true })}
                onFavourite={() => toggleFavourite(device)}
                onForget={() => forget(device)}
              />
            ))}
          </CardGrid>
        </Fragment>
      ))}
      {sheet && inSheet && (
        <DeviceSheet device={inSheet} renaming={sheet.renaming} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
