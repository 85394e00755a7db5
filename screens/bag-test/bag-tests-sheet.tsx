import type { ReactNode } from "react";
import { useGunStates } from "@/components/guns/use-gun-states";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { useSignal } from "@/core/react/use-signal";
import { ActionButton, AppText, Chip, Sheet } from "@/design-system";
import { equalFlow } from "@/domain/bag-test/equal-flow";
import { sameLinkAndSetpoints } from "@/domain/batch/gun-states";
import type { BatchAction } from "@/domain/batch/plan";
import { BagTestRow } from "@/screens/bag-test/bag-test-row";
import { useGunNames, useGuns } from "@/screens/groups/use-members";

type ChipProps = { serials: readonly string[]; selecting: boolean; onPress(): void };

/** Until one of these guns has been tested, the board offers it only for a selection. */
export function BagTestChip({ serials, selecting, onPress }: ChipProps): ReactNode {
  const { t } = useWording();
  const tested = useSignal(useWorkspace().bagTests).some(({ serial }) => serials.includes(serial));
  return (
    (tested || selecting) && (
      <Chip icon="shopping-bag" label={t("bagTest.title")} onPress={onPress} />
    )
  );
}

type Props = { serials: readonly string[]; onPropose(action: BatchAction): void; onClose(): void };

export function BagTestsSheet({ serials, onPropose, onClose }: Props): ReactNode {
  const { t, format } = useWording();
  const nameOf = useGunNames();
  const states = useGunStates(useGuns(serials), sameLinkAndSetpoints);
  const equal = equalFlow(
    useSignal(useWorkspace().bagTests),
    serials.map((serial, index) => ({ serial, setpoints: states[index]?.setpoints ?? null })),
  );

  function propose(): void {
    if (!equal) return;
    const label = t("bagTest.equal.label", { flow: format.amount("powderFlow", equal.flowGs) });
    onPropose({ kind: "each", label, setpoints: equal.setpoints });
  }

  return (
    <Sheet
      open
      eyebrow={t("runs.guns", { count: serials.length })}
      title={t("bagTest.title")}
      closeLabel={t("common.close")}
      onClose={onClose}
      footer={equal && <ActionButton label={t("bagTest.equal.open")} onPress={propose} />}
    >
      {serials.map((serial) => (
        <BagTestRow key={serial} serial={serial} name={nameOf(serial)} onLeave={onClose} />
      ))}
      {serials.length > 1 && serials.some((serial) => !equal?.setpoints[serial]) && (
        <AppText tone="muted">{t(`bagTest.equal.${equal ? "onlyTested" : "needsTwo"}`)}</AppText>
      )}
    </Sheet>
  );
}
