import type { ReactNode } from "react";
import { LiveTotals } from "@/components/runs/live-totals";
import { MainAction } from "@/components/runs/main-action";
import { runTitle } from "@/components/runs/run-title-view";
import { StopNote } from "@/components/runs/stop-note";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { AppText, Column, useWindowClass } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { useSecondTap } from "@/screens/hooks/use-second-tap";
import { showBoard, useAppNavigation } from "@/screens/routes";
import { RackPlanRow } from "@/screens/runs/rack-plan-row";
import { RunNotices } from "@/screens/runs/run-notices";
import { useOpenRun, useOpenRunOfGun } from "@/screens/runs/use-open-run";
import { useRackPlan } from "@/screens/runs/use-rack-plan";
import { useRunControls } from "@/screens/runs/use-run-controls";

type Props = { deviceId: string };

const isShared = ({ record }: OpenRun): boolean =>
  record.group !== null || record.sessions.length > 1;

/** A shared run's totals stay away, since here they would pass for this gun's. */
export function SessionStatus({ deviceId }: Props): ReactNode {
  const navigation = useAppNavigation();
  const run = useOpenRunOfGun(deviceId);
  // A gun that was off at Start has no open session, yet the run waits for it.
  const waitingRun = useOpenRun(({ gunsBack }) => gunsBack.includes(deviceId));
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
export function SessionButtons({ deviceId }: Props): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const { groups } = useWorkspace();
  const controls = useRunControls();
  const rack = useRackPlan(deviceId);
  const run = useOpenRunOfGun(deviceId);
  const [justTapped, noteTap] = useSecondTap();
  const across = useWindowClass() !== "phone";
  const align = across ? "right" : "center";

  const arrange = (aside: ReactNode, label: string, onPress: () => void): ReactNode => (
    <MainAction
      label={label}
      variant={run && isShared(run) ? "outline" : "primary"}
      disabled={justTapped}
      onPress={() => {
        noteTap();
        onPress();
      }}
    >
      <Column grow={across}>{aside}</Column>
    </MainAction>
  );

  if (!run) {
    return arrange(<RackPlanRow rack={rack} />, t("runs.start"), () =>
      controls.start({ deviceIds: [deviceId] }, rack),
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
