import { Fragment, type ReactNode, useState } from "react";
import { KnownGunRow } from "@/components/devices/known-gun-row";
import { gunSections } from "@/components/devices/known-gun-view";
import { useWording } from "@/components/wording";
import { useServices, useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { CardGrid, SectionLabel } from "@/design-system";
import type { PairedGun } from "@/domain/guns/paired-gun";
import { GunSheet } from "@/screens/devices/gun-sheet";
import { useGunActions } from "@/screens/devices/use-gun-actions";
import { useAppNavigation } from "@/screens/routes";

export function GunList({ pairedGuns }: { pairedGuns: readonly PairedGun[] }): ReactNode {
  const { t } = useWording();
  const navigation = useAppNavigation();
  const { fleet, presets } = useWorkspace();
  const { clock } = useServices();
  const book = useSignal(presets);
  const { toggleFavourite, forget } = useGunActions();
  const [sheet, setSheet] = useState<{ id: string; renaming: boolean } | null>(null);
  const inSheet = pairedGuns.find(({ id }) => id === sheet?.id);
  // A forgotten gun's sheet must not open again when it is paired anew.
  if (sheet && !inSheet) setSheet(null);

  return (
    <>
      {gunSections(pairedGuns).map((section) => (
        <Fragment key={section.key}>
          <SectionLabel>{t(`devices.${section.key}`)}</SectionLabel>
          <CardGrid>
            {section.pairedGuns.map((gun) => (
              <KnownGunRow
                key={gun.id}
                pairedGun={gun}
                gun={fleet.gun(gun.id)}
                clock={clock}
                book={book}
                onOpen={() => navigation.navigate("LiveControl", { serial: gun.id })}
                onMore={() => setSheet({ id: gun.id, renaming: false })}
                onRename={() => setSheet({ id: gun.id, renaming: true })}
                onFavourite={() => toggleFavourite(gun)}
                onForget={() => forget(gun)}
              />
            ))}
          </CardGrid>
        </Fragment>
      ))}
      {sheet && inSheet && (
        <GunSheet gun={inSheet} renaming={sheet.renaming} onClose={() => setSheet(null)} />
      )}
    </>
  );
}
