import type { ReactNode } from "react";
import { LiveTotals } from "@/components/recording/live-totals";
import { MainAction } from "@/components/recording/main-action";
import { StopNote } from "@/components/recording/stop-note";
import { runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { AppText, Column, useWindowClass } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { RackPlanRow } from "@/screens/racks/rack-plan-row";
import { useRackPlan } from "@/screens/racks/use-rack-plan";
import { RunNotices } from "@/screens/recording/run-notices";
import { UnrecordedStrip } from "@/screens/recording/unrecorded-strip";
import { useOpenRun, useOpenRunOfGun } from "@/screens/recording/use-open-run";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { showBoard, useAppNavigation } from "@/screens/routes";

type Props = { serial: string };

const isShared = ({ record }: OpenRun): boolean =>
  record.group !== null || record.sessions.length > 1;

/** A shared run's totals stay away, since here they would pass for this gun's. */
export function SessionStatus({ serial }: Props): ReactNode {
  const navigation = useAppNavigation();
  const run = useOpenRunOfGun(serial);
  // A gun that was off at Start has no open session, yet the run waits for it.
  const waitingRun = useOpenRun(({ gunsBack }) => gunsBack.includes(serial));
  return (
    <>
      <RunNotices run={run ?? waitingRun} />
      {run && !isShared(run) && (
        <LiveTotals
          run={run}
          onPress={() => navigation.navigate("Run", { runId: run.record.id })}
        />
      )}
    </>
  );
}

/** Start and Stop for this gun alone. A shared run is stopped where all its guns can be seen. */
export function SessionButtons({ serial }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const { groups } = useWorkspace();
  const controls = useRunControls();
  const rack = useRackPlan({ serial });
  const run = useOpenRunOfGun(serial);
  const across = useWindowClass() !== "phone";
  const align = across ? "right" : "center";

  const arrange = (aside: ReactNode, label: string, onPress: () => void): ReactNode => (
    <MainAction
      label={label}
      variant={run && isShared(run) ? "outline" : "primary"}
      onPress={onPress}
    >
      <Column grow={across}>{aside}</Column>
    </MainAction>
  );

  if (!run) {
    const start = (fromAt?: number): unknown => controls.start({ serials: [serial], fromAt }, rack);
    return (
      <>
        <UnrecordedStrip serials={[serial]} onStartFrom={start} />
        {arrange(<RackPlanRow rack={rack} />, t("runs.start"), () => start())}
      </>
    );
  }
  const { id: runId, group } = run.record;
  if (!isShared(run)) {
    return arrange(<StopNote guns={1} align={align} />, t("runs.stop"), () => controls.stop(runId));
  }
  return arrange(
    <AppText variant="mono" tone="muted" align={align}>
      {t("live.shared.note", { name: group?.name ?? runTitle(run.record, wording) })}
    </AppText>,
    t("live.shared.open"),
    () =>
      group && groups.find(group.id)
        ? showBoard(navigation, group.id)
        : navigation.navigate("Run", { runId }),
  );
}
