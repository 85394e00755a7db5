import { type ReactNode, useState } from "react";
import { ButtonRow } from "@/components/batch/button-row";
import type { Tuner } from "@/components/live/tuner";
import { MainActions } from "@/components/recording/main-action";
import { StopNote } from "@/components/recording/stop-note";
import { useWording } from "@/components/wording";
import { useDeviceFeatures, useWorkspace } from "@/composition/react";
import { ActionButton, type ActionButtonProps, Column, Row, useWindowClass } from "@/design-system";
import type { BatchAction } from "@/domain/batch/plan";
import type { RackPlan } from "@/domain/jobs/rack-plan";
import type { OpenRun } from "@/domain/recording/recorder";
import { RunAgainSheet } from "@/screens/live/run-again-sheet";
import { RackPlanRow } from "@/screens/racks/rack-plan-row";
import { RackSheet } from "@/screens/racks/rack-sheet";
import { RunAgainChip } from "@/screens/racks/run-again";
import { useNamesItsWork } from "@/screens/racks/use-names-its-work";
import { useRackWork } from "@/screens/racks/use-rack-work";
import { UnrecordedStrip } from "@/screens/recording/unrecorded-strip";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { WeighButton } from "@/screens/weighing/weigh-button";

type Props = { serial: string; run: OpenRun | null; tuner: Tuner };

/** Start and Stop for one gun. The board's other ways with racks join them once the shop has a job or a powder. */
export function LoneGunRacks({ serial, run, tuner }: Props): ReactNode {
  const { t } = useWording();
  const { recorder } = useWorkspace();
  const { haptics } = useDeviceFeatures();
  const controls = useRunControls();
  const across = useWindowClass() !== "phone";
  const namesItsWork = useNamesItsWork();
  const [planning, setPlanning] = useState(false);
  const [offer, setOffer] = useState<BatchAction | null>(null);
  const serials = [serial];
  const rack = useRackWork({ serial }, { serials }, run, setOffer);
  const start = (fromAt?: number): unknown => controls.start({ serials, fromAt }, rack);

  function startColourChange(next: RackPlan): void {
    rack.startColourChange(next);
    setPlanning(false);
  }

  function startNextRack(runId: number, plan: RackPlan): void {
    recorder.nextRack(runId, plan);
    haptics.confirm();
    rack.change(null);
    rack.offerSetpoints(plan);
    setPlanning(false);
  }

  const main: ActionButtonProps = run
    ? { label: t("runs.stop"), onPress: () => controls.stop(run.record.id) }
    : { label: t("runs.start"), onPress: () => start() };
  const colourChange: ActionButtonProps = {
    variant: "outline",
    label: t("jobs.colourChange.title"),
    disabled: run?.record.colourChange,
    onPress: () => startColourChange(rack.plan),
  };
  const nextRack: ActionButtonProps = {
    variant: "outline",
    label: t("groups.board.nextRack"),
    onPress: () => setPlanning(true),
  };
  const aside = (
    <Row gap="s" grow={across}>
      <Column grow>
        {run ? (
          <StopNote guns={1} align={across ? "right" : "center"} />
        ) : (
          <RackPlanRow rack={rack} />
        )}
      </Column>
      <RunAgainChip iconOnly job={rack.job} serials={serials} onPreview={setOffer} />
      {namesItsWork && <WeighButton iconOnly place={{ serial }} />}
    </Row>
  );

  return (
    <>
      {!run && <UnrecordedStrip serials={serials} onStartFrom={start} />}
      <MainActions
        actions={
          namesItsWork ? (
            <ButtonRow buttons={[colourChange, ...(run ? [nextRack] : []), main]} />
          ) : (
            <ActionButton {...main} />
          )
        }
      >
        {aside}
      </MainActions>
      {run && planning && (
        <RackSheet
          title={nextRack.label}
          confirmLabel={t("groups.next.confirm")}
          plan={rack.plan}
          onColourChange={run.record.colourChange ? undefined : startColourChange}
          onConfirm={(plan) => startNextRack(run.record.id, plan)}
          onClose={() => setPlanning(false)}
        />
      )}
      {offer && !planning && (
        <RunAgainSheet
          serial={serial}
          action={offer}
          onApply={tuner.apply}
          onClose={() => setOffer(null)}
        />
      )}
    </>
  );
}
