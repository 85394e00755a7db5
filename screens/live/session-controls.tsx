import type { ReactNode } from "react";
import type { Tuner } from "@/components/live/tuner";
import { LiveTotals } from "@/components/recording/live-totals";
import { MainAction } from "@/components/recording/main-action";
import { runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { useWorkspace } from "@/composition/react";
import { AppText, useWindowClass } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { LoneGunRacks } from "@/screens/live/lone-gun-racks";
import { RunNotices } from "@/screens/recording/run-notices";
import { useOpenRun, useOpenRunOfGun } from "@/screens/recording/use-open-run";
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

/** A shared run is stopped where all its guns can be seen. */
export function SessionButtons({ serial, tuner }: Props & { tuner: Tuner }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const { groups } = useWorkspace();
  const run = useOpenRunOfGun(serial);
  const across = useWindowClass() !== "phone";
  if (!run || !isShared(run))
    return <LoneGunRacks serial={serial} run={run ?? null} tuner={tuner} />;

  const { id: runId, group } = run.record;
  return (
    <MainAction
      label={t("live.shared.open")}
      variant="outline"
      onPress={() =>
        group && groups.find(group.id)
          ? showBoard(navigation, group.id)
          : navigation.navigate("Run", { runId })
      }
    >
      <AppText grow={across} variant="mono" tone="muted" align={across ? "right" : "center"}>
        {t("live.shared.note", { name: group?.name ?? runTitle(run.record, wording) })}
      </AppText>
    </MainAction>
  );
}
