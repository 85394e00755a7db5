import type { ReactNode } from "react";
import { gunNames, runTitle } from "@/components/runs/run-title-view";
import { useWording } from "@/components/wording";
import { Banner } from "@/design-system";
import type { GroupRuns } from "@/domain/batch/group-runs";
import { RadioNotices } from "@/screens/devices/radio-notices";
import { useAppNavigation } from "@/screens/routes";
import { InterruptionNotice } from "@/screens/runs/run-notices";

export function BoardNotices({ runs }: { runs: GroupRuns }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  return (
    <>
      <RadioNotices />
      {runs.own && <InterruptionNotice run={runs.own} />}
      {runs.others.map(({ run: { record }, deviceIds }) => {
        const held = record.sessions.filter((session) => deviceIds.includes(session.device.id));
        const onPress = (): void => navigation.navigate("Run", { runId: record.id });
        return (
          <Banner
            key={record.id}
            icon="call-made"
            title={t("groups.board.elsewhere", {
              count: held.length,
              guns: gunNames(held, wording),
              run: runTitle(record, wording),
            })}
            actions={[{ label: t("groups.board.openRun"), onPress }]}
          />
        );
      })}
    </>
  );
}
