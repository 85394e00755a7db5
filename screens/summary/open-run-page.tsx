import type { ReactNode } from "react";
import { LiveTotals } from "@/components/recording/live-totals";
import { MainAction } from "@/components/recording/main-action";
import { StopNote } from "@/components/recording/stop-note";
import { costView } from "@/components/runs/cost-view";
import { runSubtitle, runTitle } from "@/components/runs/run-title-view";
import { CostRows } from "@/components/summary/cost-breakdown";
import { TimePanel } from "@/components/summary/time-panel";
import { useWording } from "@/components/wording";
import { useSignal } from "@/core/react/use-signal";
import { ListRow, Page, TwoPane } from "@/design-system";
import type { OpenRun } from "@/domain/recording/recorder";
import { RunNotices } from "@/screens/recording/run-notices";
import { useRunControls } from "@/screens/recording/use-run-controls";
import { type OpenTimeline, useAppNavigation } from "@/screens/routes";
import { RunFlags } from "@/screens/summary/run-flags";
import { RunGuns } from "@/screens/summary/run-guns";
import { RunLabelRow } from "@/screens/summary/run-label-row";
import { TracePreview } from "@/screens/timeline/trace-preview";

export function OpenRunPage({ run }: { run: OpenRun }): ReactNode {
  const wording = useWording();
  const { t } = wording;
  const navigation = useAppNavigation();
  const controls = useRunControls();
  const { record, silent } = useSignal(run.live);
  const openTimeline: OpenTimeline = (at) =>
    navigation.navigate("Timeline", { runId: record.id, ...at });
  return (
    <Page
      title={runTitle(record, wording)}
      subtitle={runSubtitle(record, wording)}
      back={{ label: t("common.back"), onPress: navigation.goBack }}
      footer={
        <MainAction label={t("runs.stop")} onPress={() => controls.stop(record.id)}>
          <StopNote guns={record.sessions.length} />
        </MainAction>
      }
    >
      <RunNotices run={run} />
      <LiveTotals run={run} />
      <TwoPane
        splitOnTablet
        first={
          <>
            <CostRows
              view={costView(record, wording)}
              onSetPrice={() => navigation.navigate("Prices")}
            />
            <RunFlags run={record} onOpen={openTimeline} />
            <TracePreview run={record} onOpen={openTimeline} />
            <TimePanel run={record} />
          </>
        }
        second={
          <>
            <RunLabelRow run={record} />
            {!record.colourChange && (
              <ListRow
                icon="scale"
                title={t("runs.summary.weighIn")}
                onPress={() => navigation.navigate("WeighIn", { runId: record.id })}
              />
            )}
            <RunGuns run={record} onOpen={openTimeline} silent={silent} />
          </>
        }
      />
    </Page>
  );
}
